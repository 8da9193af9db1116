import { reportProgress, scaleSteps, type ProgressOptions, type Steps } from '@domain/steps';

/** One part of a long task. `estimatedMs` sets only its share of the progress. */
export type Stage = { estimatedMs: number; runStage(options: ProgressOptions): Promise<void> };

/** Runs `stages` in order, reporting their combined progress, until `signal` aborts. */
export async function runStages(
  stages: readonly Stage[],
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  const totalMs = stages.reduce((sum, { estimatedMs }) => sum + estimatedMs, 0);
  let completedMs = 0;
  for (const { estimatedMs, runStage } of stages) {
    if (signal?.aborted) return;
    await runStage({
      onProgress: (fraction) => onProgress?.((completedMs + fraction * estimatedMs) / totalMs),
      signal,
    });
    completedMs += estimatedMs;
  }
}

/** Visits one item at a time, so that only one item's data is in memory, until `signal` aborts. */
export async function visitItems<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => Promise<void>,
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (signal?.aborted) return;
    await visitItem(item, index);
    await reportProgress((index + 1) / items.length, onProgress);
  }
}

/** Returns a stage that calls `visitItem`, which takes about `itemMs`, for each of `items`. */
export function createItemStage<Item>(
  items: readonly Item[],
  itemMs: number,
  visitItem: (item: Item, index: number) => Promise<void>,
): Stage {
  return {
    estimatedMs: items.length * itemMs,
    runStage: (options) => visitItems(items, visitItem, options),
  };
}

/** Returns the result of the steps of each item. Each item has an equal share of the progress. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  createSteps: (item: Item) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const steps = scaleSteps(createSteps(item), index / items.length, (index + 1) / items.length);
    results.push(yield* steps);
  }
  return results;
}
