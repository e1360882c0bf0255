import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';

import type { StackAnalysis } from '../../types/analysis';
import type { StackSummary } from '../../types/model';
import { analyzeStack } from '../../utils/analyze-stack';
import { computeContributions, type Contribution } from '../../utils/contributions';
import { computeRejectRate, getTotalPpm } from '../../utils/reject-rate';
import { describeVerdicts } from '../result/VerdictBadge';
import { useChangeAnnouncement } from '../ui/announcements';

interface LoopResult extends StackSummary {
  analysis: StackAnalysis | null;
  rejectPpm: number;
  /** Shares of the worst case, in the order of `parts`. */
  contributions: Contribution[];
}

const LoopResultContext = createContext<LoopResult | null>(null);

/**
 * Computes everything that a stepper changes. The figures read it from the context, so that a tap
 * does not re-render the list between them and this provider.
 */
export function LoopResultProvider({
  stack,
  parts,
  children,
}: StackSummary & { children: ReactNode }): ReactElement {
  const result = useMemo(
    () => ({
      stack,
      parts,
      analysis: analyzeStack(stack, parts),
      rejectPpm: getTotalPpm(computeRejectRate(stack, parts)),
      contributions: computeContributions(parts, 'worstCase'),
    }),
    [stack, parts],
  );
  useChangeAnnouncement(result.analysis && describeVerdicts(result.analysis));
  return <LoopResultContext value={result}>{children}</LoopResultContext>;
}

export function useLoopResult(): LoopResult {
  const result = use(LoopResultContext);
  if (result === null)
    throw new Error('LoopResultContext is null: no LoopResultProvider is mounted.');
  return result;
}
