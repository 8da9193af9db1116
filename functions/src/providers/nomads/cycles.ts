import { DAY_MS, HOUR_MS } from '@domain/durations';
import { floorToMultiple } from '@domain/numbers';

export const FORECAST_STEP_MS = 3 * HOUR_MS;

const CYCLE_INTERVAL_MS = 6 * HOUR_MS;

// The last step that is needed is never published sooner after the cycle time.
const MIN_PUBLICATION_DELAY_MS = 4 * HOUR_MS;

// Long enough to outlast one missed cycle.
const MAX_CYCLE_AGE_MS = 18 * HOUR_MS;

const STEP_COUNT = (MAX_CYCLE_AGE_MS + 7 * DAY_MS) / FORECAST_STEP_MS + 1;

/** Returns the time of the newest model run that can be complete at `nowMs`. */
export function getLatestCycleMs(nowMs: number): number {
  return floorToMultiple(nowMs - MIN_PUBLICATION_DELAY_MS, CYCLE_INTERVAL_MS);
}

/** A current cycle's steps cover `nowMs` to 7 days later. */
export function isCycleCurrent(cycleMs: number, nowMs: number): boolean {
  return nowMs - cycleMs <= MAX_CYCLE_AGE_MS;
}

/** Lists the current cycles that can be complete at `nowMs`, newest first. */
export function listCurrentCyclesMs(nowMs: number): number[] {
  const cyclesMs = [];
  let cycleMs = getLatestCycleMs(nowMs);
  for (; isCycleCurrent(cycleMs, nowMs); cycleMs -= CYCLE_INTERVAL_MS) cyclesMs.push(cycleMs);
  return cyclesMs;
}

export function listStepTimesMs(cycleMs: number): number[] {
  return Array.from({ length: STEP_COUNT }, (_, index) => cycleMs + index * FORECAST_STEP_MS);
}
