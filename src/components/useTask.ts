import {useEffect, useRef, useState} from 'react';
import type {TaskOptions} from '../services/tasks';

export interface Task {
  /** In 0..1 while an operation runs, otherwise undefined. */
  progress: number | undefined;
  /** Rejects with `TaskCancelledError` after `cancelTask` or unmounting. */
  runTask<Result>(
    operation: (options: TaskOptions) => Promise<Result>,
  ): Promise<Result>;
  cancelTask(): void;
}

/** Tracks the progress of one long operation at a time. Starting another cancels the running one. */
export function useTask(): Task {
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask() {
    controllerRef.current?.abort();
  }

  async function runTask<Result>(
    operation: (options: TaskOptions) => Promise<Result>,
  ) {
    cancelTask();
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    try {
      return await operation({
        signal: controller.signal,
        // Whole percents bound the number of renders.
        onProgress: fraction => setProgress(Math.floor(fraction * 100) / 100),
      });
    } finally {
      if (controllerRef.current === controller) {
        setProgress(undefined);
      }
    }
  }

  return {progress, runTask, cancelTask};
}
