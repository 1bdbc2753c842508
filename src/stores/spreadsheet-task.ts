import type { IncrementalTask } from '@/domain/spreadsheet/incremental-task';

export type ProgressListener = (progress: number) => void;

const SLICE_DURATION_MS = 40;

/**
 * Runs `task` and returns to the event loop between time slices, so that the screen keeps responding.
 * Rejects, without finishing the task, once `signal` is aborted.
 */
export async function runInTimeSlices<Result>(
  task: IncrementalTask<Result>,
  onProgress?: ProgressListener,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStartTime = performance.now();
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted) throw new Error(`Task aborted at progress ${step.value}`);
      sliceStartTime = performance.now();
    }
    step = task.next();
  }
  return step.value;
}
