import { type ReactElement, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useServices } from '../../services/services-context';
import type { PartFields, Stack } from '../../types/model';
import { formatEntered } from '../../utils/format-number';
import { FillStep } from './fill/FillStep';
import type { Conversion, FillSource, FillValues } from './fill/fill-types';
import { getBasicSize, getSizeFormValues, type PartFormValues, sizeSchema } from './part-schema';

interface FillStepControl {
  /** Replaces the part's fields while it is open. */
  fillStep: ReactElement | null;
  openFillStep: (source: FillSource) => void;
  closeFillStep: () => void;
  /** True just after the step has closed, when a tap in the header may be a second tap on Back. */
  hasJustClosed: () => boolean;
}

const DOUBLE_TAP_INTERVAL_MS = 500;

export function useFillStep(
  stack: Stack,
  form: UseFormReturn<PartFormValues, unknown, PartFields>,
  onFilled: () => void,
): FillStepControl {
  const { getCurrentTime } = useServices();
  const [source, setSource] = useState<FillSource | null>(null);
  const [drafts, setDrafts] = useState<Partial<Record<FillSource, FillValues>>>({});
  const closeTimeMs = useRef(-Infinity);

  function closeFillStep(): void {
    closeTimeMs.current = getCurrentTime().getTime();
    setSource(null);
  }

  function applyConversion({ size, basicSize }: Conversion): void {
    const texts = getSizeFormValues(size, stack.decimals);
    for (const name of ['nominal', 'plusTol', 'minusTol'] as const) {
      form.setValue(name, texts[name], { shouldDirty: true, shouldValidate: true });
    }
    form.setValue('lastFill', { basicSize, nominal: size.nominal }, { shouldDirty: true });
    onFilled();
    setSource(null);
  }

  function getBasicSizeText(): string {
    const { lastFill, nominal } = form.getValues();
    const basicSize = getBasicSize(lastFill, sizeSchema.shape.nominal.safeParse(nominal).data);
    return basicSize === null ? nominal : formatEntered(basicSize);
  }

  return {
    fillStep: source && (
      <FillStep
        source={source}
        stack={stack}
        basicSizeText={getBasicSizeText()}
        draft={drafts[source]}
        onDraftChange={(draft) => setDrafts((current) => ({ ...current, [source]: draft }))}
        onSourceChange={setSource}
        onUse={applyConversion}
        onBack={closeFillStep}
      />
    ),
    openFillStep: setSource,
    closeFillStep,
    hasJustClosed: () => getCurrentTime().getTime() - closeTimeMs.current < DOUBLE_TAP_INTERVAL_MS,
  };
}
