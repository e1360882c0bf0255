import type { ReactElement } from 'react';

import { AxisLabels } from './AxisLabels';

/** Labels a chart's mean line. `position` is a fraction of the chart's width. */
export function MeanLabel({ position }: { position: number }): ReactElement {
  return <AxisLabels labels={[{ key: 'mean', text: 'Mean', position }]} fallbackText="Mean" />;
}
