import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type * as z from 'zod';

import { NO_VALUE } from '../../../utils/format-number';
import { formatEnteredSpan, formatPartSize } from '../../../utils/format-result';
import { getPartLimits } from '../../../utils/part-size';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { HeadlineValue } from '../../ui/HeadlineValue';
import { Notice } from '../../ui/Notice';
import { Caption } from '../../ui/Text';
import { layoutStyles } from '../../ui/layout-styles';
import type { Conversion, FillProps, FillValues } from './fill-types';

interface FillFormProps extends FillProps {
  title: string;
  schema: z.ZodType<Conversion, FillValues>;
  /** The starting value of every field but `basicSize`. */
  defaultValues: FillValues;
  children: ReactNode;
}

/** A step of the part editor that converts drawing notation, and shows the result before its use. */
export function FillForm({
  title,
  schema,
  defaultValues,
  stack: { decimals, unit },
  basicSizeText,
  draft,
  onDraftChange,
  onUse,
  onBack,
  children,
}: FillFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...defaultValues,
      ...draft,
      basicSize: basicSizeText || (draft?.basicSize ?? ''),
    },
    mode: 'onTouched',
  });
  const { data: conversion, error } = schema.safeParse(useWatch({ control: form.control }));
  const limits = conversion && getPartLimits(conversion.size);
  const crossesZero = limits !== undefined && limits.min <= 0 && (conversion?.basicSize ?? 0) > 0;
  const storeDraft = useEffectEvent(() => onDraftChange(form.getValues()));
  useEffect(() => () => storeDraft(), []);

  return (
    <FormScreen
      title={title}
      cancelAction={{ label: 'Back', onPress: onBack }}
      pinnedContent={
        // Use is not in the header, where a second tap would land on the part's Save.
        <View style={layoutStyles.row}>
          <View accessible style={layoutStyles.fill}>
            <Caption>Limits</Caption>
            <HeadlineValue
              variant="subtitle"
              value={limits ? formatEnteredSpan(limits, decimals) : NO_VALUE}
              suffix={limits && unit}
              color={limits ? 'text' : 'textMuted'}
            />
            <Caption>
              {conversion
                ? `Fills in ${formatPartSize(conversion.size, decimals)}`
                : error?.issues[0]?.message}
            </Caption>
          </View>
          <Button
            variant="primary"
            icon="check"
            label="Use"
            onPress={() => form.handleSubmit(onUse)()}
          />
        </View>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {crossesZero && (
        <Notice
          message={`The lower limit is not above 0. Check that the deviations are in ${unit}, not µm or thou.`}
        />
      )}
    </FormScreen>
  );
}
