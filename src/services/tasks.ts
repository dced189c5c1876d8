/** Progress and cancellation for work that is proportional to the size of a ledger or file. */

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives a fraction in 0..1. */
  onProgress?: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  name = 'TaskCancelledError';
}

/** Call after each chunk of work. Yields to the event loop, then throws when the task was cancelled. */
export async function reportProgress(
  {signal, onProgress}: TaskOptions,
  fraction: number,
): Promise<void> {
  onProgress?.(fraction);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new TaskCancelledError('signal was aborted');
  }
}

/** Returns a function that adds `itemCount` finished items and reports their fraction of `totalCount`. */
export function createProgressCounter(
  options: TaskOptions,
  totalCount: number,
): (itemCount: number) => Promise<void> {
  let finishedCount = 0;
  return itemCount => {
    finishedCount += itemCount;
    return reportProgress(
      options,
      Math.min(finishedCount / Math.max(totalCount, 1), 1),
    );
  };
}
