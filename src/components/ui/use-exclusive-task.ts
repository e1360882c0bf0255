import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  runTask: (task: () => Promise<unknown>) => Promise<void>;
}

/** Runs one task at a time and ignores calls in between, so that a double tap acts once. */
export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state update renders.
  const isRunningRef = useRef(false);
  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return { isRunning, runTask };
}
