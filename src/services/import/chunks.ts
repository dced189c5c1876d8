import {createProgressCounter, type TaskOptions} from '../tasks';

const CHUNK_SIZE = 2000;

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
