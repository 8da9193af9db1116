import { HOUR_MS } from '@domain/durations';
import { expandRange, doRangesOverlap, type TimeRange } from '@domain/time/timeRange';
import type { AssessedHour } from './assessHours';
import { calculateMaxReadings, LIMITED_VARIABLES, type Limits } from './limits';
import type { SampledHour } from './sampleHours';

export type FishingWindow = TimeRange & { hours: SampledHour[] };

export const WINDOW_HOUR_COUNT = 3;

const MAX_WINDOW_COUNT = 4;

/** Prevents several variants of one morning from filling the list. */
const MIN_WINDOW_GAP_MS = 5 * HOUR_MS;

const LIGHT_POINTS = { dawn: 2, dusk: 2, day: 0, night: -2 };
const SOLUNAR_POINTS = { major: 2, minor: 1 };
const MOVING_TIDE_POINTS = 2;
/** Awarded in full for no wind and no waves, and falling to zero as a reading nears its limit. */
const CALM_POINTS = 3;

function countActivityPoints({ light, solunarPeriod, movingTide }: SampledHour): number {
  const solunarPoints = solunarPeriod ? SOLUNAR_POINTS[solunarPeriod] : 0;
  return LIGHT_POINTS[light] + solunarPoints + (movingTide ? MOVING_TIDE_POINTS : 0);
}

function calculateScore({ hours }: FishingWindow, limits: Limits): number {
  const maxReadings = calculateMaxReadings(hours);
  const limitFractions = LIMITED_VARIABLES.map(
    ({ name, limitName }) => (maxReadings[name] ?? Infinity) / limits[limitName],
  );
  const activityPoints = hours.reduce((sum, hour) => sum + countActivityPoints(hour), 0);
  return activityPoints / hours.length + CALM_POINTS * (1 - Math.max(...limitFractions));
}

function listEligibleWindows(allHours: readonly AssessedHour[]): FishingWindow[] {
  return allHours.flatMap(({ startMs }, index) => {
    const hours = allHours.slice(index, index + WINDOW_HOUR_COUNT);
    const endMs = startMs + WINDOW_HOUR_COUNT * HOUR_MS;
    const isContiguous = hours[WINDOW_HOUR_COUNT - 1]?.endMs === endMs;
    const isEligible = isContiguous && hours.every(({ status }) => status === 'withinLimits');
    return isEligible ? { startMs, endMs, hours } : [];
  });
}

/** Returns the best few windows in the ordered `hours`, best first. Ties are ordered by time. */
export function rankWindows(hours: readonly AssessedHour[], limits: Limits): FishingWindow[] {
  const candidates = listEligibleWindows(hours)
    .map((window) => ({ window, score: calculateScore(window, limits) }))
    .sort((a, b) => b.score - a.score || a.window.startMs - b.window.startMs);

  const bestWindows: FishingWindow[] = [];
  for (const { window } of candidates) {
    const rangeWithGap = expandRange(window, MIN_WINDOW_GAP_MS);
    if (!bestWindows.some((other) => doRangesOverlap(other, rangeWithGap)))
      bestWindows.push(window);
  }
  return bestWindows.slice(0, MAX_WINDOW_COUNT);
}
