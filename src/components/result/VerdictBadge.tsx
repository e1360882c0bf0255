import type { ReactElement } from 'react';

import type { Method, StackAnalysis } from '../../types/analysis';
import { METHODS } from '../../utils/analyze-stack';
import { METHOD_ABBREVIATIONS, METHOD_NAMES } from '../../utils/format-result';
import { Badge } from '../ui/Badge';

interface VerdictBadgeProps {
  passes: boolean;
  label: string;
  accessibleLabel?: string;
}

interface MethodBadgeProps {
  method: Method;
  passes: boolean;
}

export function describeVerdict(method: Method, passes: boolean): string {
  return `${METHOD_NAMES[method]} ${passes ? 'passes' : 'fails'}`;
}

/** A verdict is never colour alone: it has an icon and a word. */
export function VerdictBadge({ passes, ...labels }: VerdictBadgeProps): ReactElement {
  return <Badge tone={passes ? 'pass' : 'fail'} icon={passes ? 'check' : 'close'} {...labels} />;
}

export function MethodBadge({ method, passes }: MethodBadgeProps): ReactElement {
  return (
    <VerdictBadge
      passes={passes}
      label={METHOD_ABBREVIATIONS[method]}
      accessibleLabel={describeVerdict(method, passes)}
    />
  );
}

export function describeVerdicts({ results }: StackAnalysis): string {
  return METHODS.map((method) => describeVerdict(method, results[method].passes)).join(', ');
}
