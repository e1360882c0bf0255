import { useRef, useState } from 'react';

import { useStackActions } from '../../services/services-context';

interface ExclusiveTask {
  isRunning: boolean;
  runTask: (task: () => Promise<unknown>) => Promise<void>;
}

/** Runs one task at a time and ignores calls in between, so that a double tap acts once. */
export function useExclusiveTask(): ExclusiveTask {
  const { dismissToast } = useStackActions();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state update renders.
  const isRunningRef = useRef(false);
  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    // The toast of a failed attempt would be untrue once this retry succeeds.
    dismissToast();
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return { isRunning, runTask };
}
