import { DAY_MS, HOUR_MS } from '@domain/durations';
import { floorToMultiple } from '@domain/numbers';

const FORECAST_STEP_MS = 3 * HOUR_MS;

export const CYCLE_INTERVAL_MS = 6 * HOUR_MS;

// The last step that is needed is never published sooner after the cycle time.
const MIN_PUBLICATION_DELAY_MS = 4 * HOUR_MS;

// Long enough to outlast one missed cycle.
const MAX_CYCLE_AGE_MS = 18 * HOUR_MS;

const STEP_COUNT = (MAX_CYCLE_AGE_MS + 7 * DAY_MS) / FORECAST_STEP_MS + 1;

/**
 * The forecast hours that are stored of each RTOFS run, which starts at hour 1 and ends at 144.
 * Temperatures are a day apart, so that their differences exclude the afternoon's surface warming.
 */
export const RTOFS_FORECAST_HOURS = {
  currents: Array.from({ length: 48 }, (_, index) => 3 * (index + 1)),
  sstForecast: [1, 24, 48, 72, 96, 120, 144],
};

/** Returns the time of the newest GFS run that can be complete at `nowMs`. */
export function getLatestCycleMs(nowMs: number): number {
  return floorToMultiple(nowMs - MIN_PUBLICATION_DELAY_MS, CYCLE_INTERVAL_MS);
}

/** Lists the GFS cycles that can be complete at `nowMs` and cover 7 days from it, newest first. */
export function listCurrentCyclesMs(nowMs: number): number[] {
  const cyclesMs = [];
  let cycleMs = getLatestCycleMs(nowMs);
  for (; nowMs - cycleMs <= MAX_CYCLE_AGE_MS; cycleMs -= CYCLE_INTERVAL_MS) cyclesMs.push(cycleMs);
  return cyclesMs;
}

export function listStepTimesMs(cycleMs: number): number[] {
  return Array.from({ length: STEP_COUNT }, (_, index) => cycleMs + index * FORECAST_STEP_MS);
}
