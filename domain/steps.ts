const DEFAULT_ITEMS_PER_STEP = 500;

/** A long calculation that yields its completed fraction wherever it can be paused. */
export type Steps<Result> = Generator<number, Result, void>;

type ProgressListener = (fraction: number) => void;

export type ProgressOptions = { onProgress?: ProgressListener; signal?: AbortSignal };

export function* repeatInSteps(
  count: number,
  visitIndex: (index: number) => void,
  itemsPerStep = DEFAULT_ITEMS_PER_STEP,
): Steps<void> {
  for (let start = 0; start < count; start += itemsPerStep) {
    const end = Math.min(start + itemsPerStep, count);
    for (let index = start; index < end; index++) visitIndex(index);
    yield end / count;
  }
}

export function forEachInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  itemsPerStep?: number,
): Steps<void> {
  return repeatInSteps(items.length, (index) => visitItem(items[index]!), itemsPerStep);
}

/** Maps the progress of `steps` to the part of a longer calculation from `start` to `end`. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield start * (1 - step.value) + end * step.value;
  return step.value;
}

/** Reports `fraction`, then lets the event loop render it and handle touches. */
export function reportProgress(fraction: number, onProgress?: ProgressListener): Promise<void> {
  onProgress?.(fraction);
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function runStepsSync<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs `steps` without blocking the UI. Resolves to null if `signal` aborts. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  { onProgress, signal }: ProgressOptions,
): Promise<Result | null> {
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    await reportProgress(step.value, onProgress);
  }
  return null;
}
