import { isShelteredWater } from '@domain/coastline/exposure';
import type { Position } from '@domain/geo';
import { interpolateLinear } from '@domain/numbers';
import type { TimeRange } from '@domain/time/timeRange';
import { floorToStep, FORECAST_STEP_MS, sampleForecast, type ForecastStep } from './forecast';
import type { MarinePoint } from './marinePoint';

/** The forecast at one instant, or the worst of a period. */
export type Weather = {
  windKt?: number;
  /** The direction of `windKt`. */
  windFromDeg?: number;
  gustKt?: number;
  waveHeightFt?: number;
  /** The period and direction of `waveHeightFt`. */
  wavePeriodS?: number;
  waveFromDeg?: number;
  /** True if the waves are those of open water outside, to which no limit applies. */
  isSheltered: boolean;
  /** False rules nothing out: the model misses single storms. */
  isThunderPossible: boolean;
  isFogPossible: boolean;
  /** True if a value to which a limit applies is missing at any time. */
  isIncomplete: boolean;
};

export const THUNDER_TEXT = 'Thunderstorms possible';
export const FOG_TEXT = 'Fog or low visibility';

/** Heavy rain or snow can also reduce the visibility this far. */
const MAX_FOG_VISIBILITY_NM = 1;

/** Returns `first` on a tie. A missing value is lower than any other. */
function selectByHigherValue(
  first: Weather,
  second: Weather,
  name: 'windKt' | 'gustKt' | 'waveHeightFt',
) {
  return (second[name] ?? -1) > (first[name] ?? -1) ? second : first;
}

function selectByHigherWaves(first: Weather, second: Weather): Weather {
  if (first.isSheltered === second.isSheltered)
    return selectByHigherValue(first, second, 'waveHeightFt');
  return first.isSheltered ? second : first;
}

export function combineWorstWeather(first: Weather, second: Weather): Weather {
  const { windKt, windFromDeg } = selectByHigherValue(first, second, 'windKt');
  const { waveHeightFt, wavePeriodS, waveFromDeg, isSheltered } = selectByHigherWaves(
    first,
    second,
  );
  return {
    windKt,
    windFromDeg,
    gustKt: selectByHigherValue(first, second, 'gustKt').gustKt,
    waveHeightFt,
    wavePeriodS,
    waveFromDeg,
    isSheltered,
    isThunderPossible: first.isThunderPossible || second.isThunderPossible,
    isFogPossible: first.isFogPossible || second.isFogPossible,
    isIncomplete: first.isIncomplete || second.isIncomplete,
  };
}

/** Sorts weather with thunder last, and weather with fog before it. */
export function compareByHazards(first: Weather, second: Weather): number {
  if (first.isThunderPossible !== second.isThunderPossible) return first.isThunderPossible ? 1 : -1;
  if (first.isFogPossible !== second.isFogPossible) return first.isFogPossible ? 1 : -1;
  return 0;
}

function interpolateValue(start: number | undefined, end: number | undefined, fraction: number) {
  if (start === undefined || end === undefined) return undefined;
  return interpolateLinear(start, end, fraction);
}

export function hasFog({ airVisibilityNm = Infinity }: ForecastStep): boolean {
  return airVisibilityNm <= MAX_FOG_VISIBILITY_NM;
}

/**
 * Returns a function that finds the worst weather at `position` in a range. It reads each 3-hour
 * step from the tiles at most once, since a ranking asks for hundreds of overlapping ranges.
 */
export function createWeatherLookup(
  position: Position,
  point: MarinePoint,
): (range: TimeRange) => Weather {
  // `point` has no `isSheltered` without a waves tile, or on a river that counts as land.
  const isSheltered = point.isSheltered ?? isShelteredWater(position);
  const stepsByTime = new Map<number, ForecastStep>();

  function getStep(stepMs: number): ForecastStep {
    if (!stepsByTime.has(stepMs)) stepsByTime.set(stepMs, sampleForecast(point, stepMs));
    return stepsByTime.get(stepMs)!;
  }

  function interpolateWeather(timeMs: number): Weather {
    const previous = getStep(floorToStep(timeMs));
    const fraction = (timeMs - previous.timeMs) / FORECAST_STEP_MS;
    const next = fraction === 0 ? previous : getStep(previous.timeMs + FORECAST_STEP_MS);
    const { windFromDeg, wavePeriodS, waveFromDeg } = fraction < 0.5 ? previous : next;
    const windKt = interpolateValue(previous.windKt, next.windKt, fraction);
    const gustKt = interpolateValue(previous.gustKt, next.gustKt, fraction);
    const waveHeightFt = interpolateValue(previous.waveHeightFt, next.waveHeightFt, fraction);
    return {
      windKt,
      windFromDeg: windKt === undefined ? undefined : windFromDeg,
      gustKt,
      waveHeightFt,
      wavePeriodS,
      waveFromDeg,
      isSheltered,
      isThunderPossible: previous.isThunderPossible ?? next.isThunderPossible ?? false,
      isFogPossible: hasFog(previous) || hasFog(next),
      isIncomplete:
        windKt === undefined ||
        gustKt === undefined ||
        (waveHeightFt === undefined && !isSheltered),
    };
  }

  // Values are linear between steps, so each maximum is at a step or at an end of the range.
  return ({ startMs, endMs }) => {
    let worst = combineWorstWeather(interpolateWeather(startMs), interpolateWeather(endMs));
    const firstStepMs = floorToStep(startMs) + FORECAST_STEP_MS;
    for (let stepMs = firstStepMs; stepMs < endMs; stepMs += FORECAST_STEP_MS) {
      worst = combineWorstWeather(worst, interpolateWeather(stepMs));
    }
    return worst;
  };
}
