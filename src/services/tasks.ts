/** Progress and cancellation for work that is proportional to the size of a ledger or file. */

const CHUNK_SIZE = 2000;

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

/** Returns options whose progress in 0..1 fills `start`..`end` of the progress of `options`. */
export function scaleProgress(
  {signal, onProgress}: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: fraction => onProgress?.(start + fraction * (end - start)),
  };
}

/** Passes `items` to `handleChunk` in order, and yields to the event loop between chunks. */
export async function forEachChunk<Item>(
  items: readonly Item[],
  options: TaskOptions,
  handleChunk: (chunk: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  const addProgress = createProgressCounter(options, items.length);
  for (let index = 0; index < items.length; index += CHUNK_SIZE) {
    if (index > 0) {
      await addProgress(CHUNK_SIZE);
    }
    await handleChunk(items.slice(index, index + CHUNK_SIZE), index);
  }
}

export function forEachItem<Item>(
  items: readonly Item[],
  options: TaskOptions,
  handleItem: (item: Item, index: number) => void,
): Promise<void> {
  return forEachChunk(items, options, (chunk, startIndex) =>
    chunk.forEach((item, index) => handleItem(item, startIndex + index)),
  );
}
