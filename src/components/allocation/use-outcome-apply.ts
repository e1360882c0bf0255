import { useState } from 'react';

import { useStackActions } from '../../services/services-context';
import type { StackRecord, StackSummary } from '../../types/model';
import { useCloseScreen } from '../ui/navigation-hooks';
import { useExclusiveTask } from '../ui/use-exclusive-task';

interface OutcomeApply {
  /** The record to review. It stops following the store once Apply is pressed. */
  reviewedRecord: StackRecord;
  isApplying: boolean;
  /** Writes `outcome` in one transaction, and closes the screen if that succeeds. */
  applyOutcome: (outcome: StackSummary, label: string) => Promise<void>;
}

export function useOutcomeApply(record: StackRecord): OutcomeApply {
  const actions = useStackActions();
  const closeScreen = useCloseScreen();
  const { isRunning, runTask } = useExclusiveTask();
  const [frozenRecord, setFrozenRecord] = useState<StackRecord | null>(null);
  return {
    reviewedRecord: frozenRecord ?? record,
    isApplying: isRunning || frozenRecord !== null,
    applyOutcome: (outcome, label) =>
      runTask(async () => {
        setFrozenRecord(record);
        if (await actions.applyOutcome(outcome, label)) closeScreen();
        else setFrozenRecord(null);
      }),
  };
}
