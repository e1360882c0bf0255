import { applyTimeout, TimeoutError } from './timeout';

type Write = () => Promise<void>;

interface Job {
  key: string;
  write: Write;
  resolve: (isSaved: boolean) => void;
}

interface WriteQueueListeners {
  /** A write failed or timed out, and every queued write was dropped. */
  onFailure: (isTimeout: boolean) => void;
  /** A write that had timed out has now succeeded. */
  onLateSuccess: () => void;
}

/** Resolves to false if the write failed or was dropped. It never rejects. */
export type EnqueueWrite = (key: string, write: Write) => Promise<boolean>;

/**
 * Runs writes in order. Each write stores the whole latest state for its `key`, so only the last
 * of consecutive waiting writes with one key runs, and fast taps cannot build a backlog.
 */
export function createWriteQueue({ onFailure, onLateSuccess }: WriteQueueListeners): EnqueueWrite {
  const jobs: Job[] = [];
  let status: 'idle' | 'writing' | 'stalled' = 'idle';

  function dropJobs(failedJobs: Job[], isTimeout: boolean): void {
    const droppedJobs = [...failedJobs, ...jobs.splice(0)];
    onFailure(isTimeout);
    droppedJobs.forEach(({ resolve }) => resolve(false));
  }

  /** The saved state is unknown until `operation` settles, so no other write may start. */
  function stallUntilSettled(operation: Promise<void>): void {
    status = 'stalled';
    void operation
      .then(onLateSuccess, () => undefined)
      .finally(() => {
        status = 'idle';
      });
  }

  async function runJobs(): Promise<void> {
    status = 'writing';
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const batch = [job];
      while (jobs[0]?.key === job.key) batch.push(...jobs.splice(0, 1));
      const operation = (batch.at(-1) ?? job).write();
      try {
        await applyTimeout(operation);
        batch.forEach(({ resolve }) => resolve(true));
      } catch (error) {
        const isTimeout = error instanceof TimeoutError;
        dropJobs(batch, isTimeout);
        if (isTimeout) return stallUntilSettled(operation);
      }
    }
    status = 'idle';
  }

  return (key, write) =>
    new Promise((resolve) => {
      jobs.push({ key, write, resolve });
      if (status === 'stalled') dropJobs([], true);
      if (status === 'idle') void runJobs();
    });
}
