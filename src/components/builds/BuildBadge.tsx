import type { ReactElement } from 'react';

import type { Verdict } from '../../types/analysis';
import { VerdictBadge } from '../result/VerdictBadge';
import { Badge } from '../ui/Badge';

/** `verdict` is null for an incomplete build. */
export function getBuildStatusLabel(verdict: Verdict | null): string {
  if (!verdict) return 'Incomplete';
  return verdict.passes ? 'In' : 'Out';
}

export function BuildBadge({ verdict }: { verdict: Verdict | null }): ReactElement {
  const label = getBuildStatusLabel(verdict);
  return verdict ? (
    <VerdictBadge passes={verdict.passes} label={label} />
  ) : (
    <Badge tone="warning" icon="alert-outline" label={label} />
  );
}
