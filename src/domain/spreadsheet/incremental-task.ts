/** A computation that yields its progress, 0 to 1, between short units of work. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

const BATCH_SIZE = 1_000;

export function runTask<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` as the part of a larger task that spans `startProgress` to `endProgress`. */
export function* runSubtask<Result>(
  task: IncrementalTask<Result>,
  startProgress: number,
  endProgress: number,
): IncrementalTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield startProgress + step.value * (endProgress - startProgress);
    step = task.next();
  }
  return step.value;
}

/** Passes `items` to `processBatch` in order, and yields after each batch. */
export function* processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void,
): IncrementalTask<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
    yield Math.min(1, (startIndex + BATCH_SIZE) / items.length);
  }
}
