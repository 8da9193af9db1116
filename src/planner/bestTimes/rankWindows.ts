import { HOUR_MS } from '@domain/durations';
import { expandRange, doRangesOverlap, type TimeRange } from '@domain/time/timeRange';
import { calculateLimitFraction, type Limits } from '@/conditions/calculations/limits';
import {
  combineWorstWeather,
  compareByHazards,
  type Weather,
} from '@/conditions/calculations/weather';
import type { AssessedHour } from './assessHours';
import { hasFactor, type LogPattern, type MatchedPattern } from './logPatterns';
import type { SampledHour } from './sampleHours';

export type FishingWindow = TimeRange & {
  hours: SampledHour[];
  /** The worst of the window. */
  weather: Weather;
  /** Those that the middle hour matches. */
  patterns: LogPattern[];
};

export const WINDOW_HOUR_COUNT = 3;

const MAX_WINDOW_COUNT = 4;

/** Prevents several variants of one morning from filling the list. */
const MIN_WINDOW_GAP_MS = 5 * HOUR_MS;

const LIGHT_POINTS = { dawn: 2, dusk: 2, day: 0, night: -2 };
const SOLUNAR_POINTS = { major: 2, minor: 1 };
const MOVING_TIDE_POINTS = 2;
/** Awarded in full for no wind and no waves, and falling to zero as a reading nears its limit. */
const CALM_POINTS = 3;
/** A tide or a time from the user's own log outweighs dawn and a major period together. */
const PATTERN_POINTS = { tide: 5, timeOfDay: 5, moon: 2 };

/** A time of day in the log replaces the points for light, which could contradict it. */
function createScorer(limits: Limits, logPatterns: readonly LogPattern[]) {
  const hasTimePattern = hasFactor(logPatterns, 'timeOfDay');

  function countHourPoints({ light, solunarPeriod, movingTide }: SampledHour): number {
    const lightPoints = hasTimePattern ? 0 : LIGHT_POINTS[light];
    const tidePoints = movingTide ? MOVING_TIDE_POINTS : 0;
    return lightPoints + tidePoints + (solunarPeriod ? SOLUNAR_POINTS[solunarPeriod] : 0);
  }

  return ({ hours, weather, patterns }: FishingWindow): number => {
    const hourPoints = hours.reduce((sum, hour) => sum + countHourPoints(hour), 0) / hours.length;
    const patternPoints = patterns.reduce((sum, { factor }) => sum + PATTERN_POINTS[factor], 0);
    const calmPoints = CALM_POINTS * (1 - calculateLimitFraction(weather, limits));
    return hourPoints + patternPoints + calmPoints;
  };
}

function listEligibleWindows(
  allHours: readonly AssessedHour[],
  logPatterns: readonly MatchedPattern[],
): FishingWindow[] {
  return allHours.flatMap(({ startMs }, index) => {
    const hours = allHours.slice(index, index + WINDOW_HOUR_COUNT);
    const endMs = startMs + WINDOW_HOUR_COUNT * HOUR_MS;
    const isContiguous = hours[WINDOW_HOUR_COUNT - 1]?.endMs === endMs;
    if (!isContiguous || hours.some(({ status }) => status !== 'withinLimits')) return [];

    const weather = hours.map((hour) => hour.weather).reduce(combineWorstWeather);
    const patterns = logPatterns.filter(({ hourStartsMs }) => hourStartsMs.has(startMs + HOUR_MS));
    return { startMs, endMs, hours, weather, patterns };
  });
}

/** Returns the best few windows in the ordered `hours`, best first. Ties are ordered by time. */
export function rankWindows(
  hours: readonly AssessedHour[],
  limits: Limits,
  logPatterns: readonly MatchedPattern[] = [],
): FishingWindow[] {
  const calculateScore = createScorer(limits, logPatterns);
  const candidates = listEligibleWindows(hours, logPatterns)
    .map((window) => ({ window, score: calculateScore(window) }))
    .sort(
      (first, second) =>
        compareByHazards(first.window.weather, second.window.weather) ||
        second.score - first.score ||
        first.window.startMs - second.window.startMs,
    );

  const bestWindows: FishingWindow[] = [];
  for (const { window } of candidates) {
    const rangeWithGap = expandRange(window, MIN_WINDOW_GAP_MS);
    if (!bestWindows.some((other) => doRangesOverlap(other, rangeWithGap)))
      bestWindows.push(window);
  }
  return bestWindows.slice(0, MAX_WINDOW_COUNT);
}
