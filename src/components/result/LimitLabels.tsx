import type { ReactElement } from 'react';

import type { Stack } from '../../types/model';
import type { GapScale } from '../../utils/chart-layout';
import { formatEntered, formatFixed } from '../../utils/format-number';
import { formatAllowedGap } from '../../utils/format-result';
import { type AxisLabel, AxisLabels } from './AxisLabels';

interface LimitLabelsProps {
  stack: Stack;
  scale: GapScale;
  /** If given, its label replaces the "Allowed gap" caption in the middle of the band. */
  meanGap?: number;
}

/** Labels the ends of the allowed band. */
export function LimitLabels({
  stack,
  scale: { band, getPosition },
  meanGap,
}: LimitLabelsProps): ReactElement {
  const { gapMin, gapMax, decimals } = stack;
  const labels: AxisLabel[] = [];
  let fallbackText = `Allowed gap ${formatAllowedGap(stack, decimals)}`;
  if (meanGap === undefined) {
    labels.push({ key: 'caption', text: 'Allowed gap', position: (band.min + band.max) / 2 });
  } else {
    const text = formatFixed(meanGap, decimals);
    labels.push({ key: 'mean', text, position: getPosition(meanGap) });
    fallbackText += ` · mean ${text}`;
  }
  if (gapMin !== null) {
    const text = `${formatEntered(gapMin, decimals)}${gapMax === null ? ' min' : ''}`;
    labels.push({ key: 'min', text, position: band.min, isEmphasized: true });
  }
  if (gapMax !== null) {
    const text = `${formatEntered(gapMax, decimals)}${gapMin === null ? ' max' : ''}`;
    labels.push({ key: 'max', text, position: band.max, isEmphasized: true });
  }
  return <AxisLabels labels={labels} fallbackText={fallbackText} />;
}
