export const STORAGE_TIMEOUT_MS = 5000;

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Storage operation did not settle within ${timeoutMs} ms.`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` after `timeoutMs`. `operation` itself keeps running. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = STORAGE_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
