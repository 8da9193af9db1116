import { calculateDawnDuskIntervals, calculateNightIntervals } from '@domain/astronomy/daylight';
import { calculateSolunarPeriods, type SolunarPeriod } from '@domain/astronomy/solunar';
import type { AstronomyQuery } from '@domain/astronomy/sunMoonEvents';
import { HOUR_MS } from '@domain/durations';
import { getMidpointMs, isInRange, type TimeRange } from '@domain/time/timeRange';
import { floorToStep, sampleForecast } from '@/conditions/calculations/forecast';
import type { MarinePoint } from '@/conditions/calculations/marinePoint';
import type { TidePrediction } from '@/conditions/calculations/tides';
import { calculateMaxReadings, type HourReadings } from './limits';

/** One clock hour. Each reading is the hour's maximum. */
export type SampledHour = TimeRange &
  HourReadings & {
    light: 'dawn' | 'day' | 'dusk' | 'night';
    solunarPeriod?: SolunarPeriod['kind'];
    /** Absent around high and low water, on a weak tide, and without a prediction. */
    movingTide?: 'incoming' | 'outgoing';
  };

/** The tide is moving when its hourly change is at least this fraction of the largest one. */
const MIN_MOVING_TIDE_FRACTION = 0.4;

function splitIntoHours({ startMs, endMs }: TimeRange): TimeRange[] {
  return Array.from({ length: Math.floor((endMs - startMs) / HOUR_MS) }, (_, index) => ({
    startMs: startMs + index * HOUR_MS,
    endMs: startMs + (index + 1) * HOUR_MS,
  }));
}

// The forecast is interpolated between steps, so its maximum is at a step or an end of the hour.
function listSampleTimesMs({ startMs, endMs }: TimeRange): number[] {
  return [startMs, Math.max(startMs, floorToStep(endMs)), endMs];
}

function listMaxReadings(point: MarinePoint, ranges: TimeRange[]): HourReadings[] {
  const timesMs = [...new Set(ranges.flatMap(listSampleTimesMs))];
  const stepsByTime = new Map(timesMs.map((timeMs) => [timeMs, sampleForecast(point, timeMs)]));
  return ranges.map((range) =>
    calculateMaxReadings(listSampleTimesMs(range).map((timeMs) => stepsByTime.get(timeMs) ?? {})),
  );
}

function listMovingTides({ getHeightFt }: TidePrediction, ranges: TimeRange[]) {
  const changesFt = ranges.map(
    ({ startMs, endMs }) => (getHeightFt(endMs) ?? NaN) - (getHeightFt(startMs) ?? NaN),
  );
  const maxChangeFt = Math.max(0, ...changesFt.filter(Number.isFinite).map(Math.abs));
  const thresholdFt = maxChangeFt * MIN_MOVING_TIDE_FRACTION;
  return changesFt.map((changeFt): SampledHour['movingTide'] => {
    if (changeFt > thresholdFt) return 'incoming';
    return changeFt < -thresholdFt ? 'outgoing' : undefined;
  });
}

/** Samples every hour of the query's range. An hour is in a period if its midpoint is. */
export function sampleHours(
  query: AstronomyQuery,
  point: MarinePoint,
  prediction: TidePrediction | undefined,
): SampledHour[] {
  const ranges = splitIntoHours(query);
  const maxReadings = listMaxReadings(point, ranges);
  const movingTides = prediction ? listMovingTides(prediction, ranges) : [];
  const solunarPeriods = calculateSolunarPeriods(query);
  const dawnDuskIntervals = calculateDawnDuskIntervals(query);
  const nightIntervals = calculateNightIntervals(query);

  return ranges.map((range, index) => {
    const containsHour = (interval: TimeRange) => isInRange(getMidpointMs(range), interval);
    const dayOrNight = nightIntervals.some(containsHour) ? 'night' : 'day';
    return {
      ...range,
      ...maxReadings[index],
      light: dawnDuskIntervals.find(containsHour)?.kind ?? dayOrNight,
      solunarPeriod: solunarPeriods.find(containsHour)?.kind,
      movingTide: movingTides[index],
    };
  });
}
