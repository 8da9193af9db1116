import type { TileVariable } from '@domain/conditions/payloads';
import { sampleTile, sampleVelocity } from '@domain/conditions/tileSampling';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { floorToMultiple } from '@domain/numbers';
import type { TimeRange } from '@domain/time/timeRange';
import type { MarinePoint, TileSource } from './marinePoint';

/** A value is absent on land, in a data gap, and outside the forecast's time range. */
export type ForecastStep = {
  timeMs: number;
  waveHeightFt?: number;
  wavePeriodS?: number;
  waveFromDeg?: number;
  windKt?: number;
  windFromDeg?: number;
  gustKt?: number;
  airTemperatureF?: number;
  pressureHpa?: number;
  /** Any precipitation, as liquid water. */
  rainInPerH?: number;
  cloudCoverPercent?: number;
  /** The model's maximum of 13 nm means that distance or more. */
  airVisibilityNm?: number;
  /** Never false: the model misses single storms, so the lack of a signal rules nothing out. */
  isThunderPossible?: true;
};

type PressureTrend = 'rising' | 'falling' | 'steady';

export const FORECAST_STEP_MS = 3 * HOUR_MS;

export const FORECAST_DURATION_MS = 7 * DAY_MS;

/** The atmosphere's daily cycle alone changes the pressure by about this much per step. */
const MAX_STEADY_CHANGE_HPA = 1;

function sampleSource(source: TileSource | undefined, variable: TileVariable, timeMs: number) {
  return source && sampleTile(source.tile, variable, source.position, timeMs);
}

export function floorToStep(timeMs: number): number {
  return floorToMultiple(timeMs, FORECAST_STEP_MS);
}

export function sampleForecast(
  { waves, weather }: Pick<MarinePoint, 'waves' | 'weather'>,
  timeMs: number,
): ForecastStep {
  const wind = weather && sampleVelocity(weather.tile, 'wind', weather.position, timeMs);
  const gustKt = sampleSource(weather, 'gustKt', timeMs);
  return {
    timeMs,
    waveHeightFt: sampleSource(waves, 'waveHeightFt', timeMs),
    wavePeriodS: sampleSource(waves, 'wavePeriodS', timeMs),
    waveFromDeg: sampleSource(waves, 'waveFromDeg', timeMs),
    windKt: wind?.speedKt,
    windFromDeg: wind?.fromDeg,
    // The model computes gusts separately, and they can fall below the sustained wind.
    gustKt: gustKt === undefined ? undefined : Math.max(gustKt, wind?.speedKt ?? 0),
    airTemperatureF: sampleSource(weather, 'airTemperatureF', timeMs),
    pressureHpa: sampleSource(weather, 'pressureHpa', timeMs),
    rainInPerH: sampleSource(weather, 'rainInPerH', timeMs),
    cloudCoverPercent: sampleSource(weather, 'cloudCoverPercent', timeMs),
    airVisibilityNm: sampleSource(weather, 'airVisibilityNm', timeMs),
    // The interpolated signal is nonzero if an adjacent cell has it at either enclosing step.
    isThunderPossible: sampleSource(weather, 'thunderSignal', timeMs) ? true : undefined,
  };
}

/** Lists the times of the model's 3-hour steps in `range`, which are also the slider's. */
export function listStepTimesMs({ startMs, endMs }: TimeRange): number[] {
  const firstStepMs = Math.ceil(startMs / FORECAST_STEP_MS) * FORECAST_STEP_MS;
  const stepCount = Math.ceil((endMs - firstStepMs) / FORECAST_STEP_MS);
  return Array.from({ length: stepCount }, (_, index) => firstStepMs + index * FORECAST_STEP_MS);
}

/** Omits the steps that have neither wind nor waves. */
export function listForecastSteps(point: MarinePoint, range: TimeRange): ForecastStep[] {
  return listStepTimesMs(range)
    .map((timeMs) => sampleForecast(point, timeMs))
    .filter((step) => step.windKt !== undefined || step.waveHeightFt !== undefined);
}

/** Returns the trend over the 3-hour step that contains `timeMs`. */
export function calculatePressureTrend(
  { weather }: MarinePoint,
  timeMs: number,
): PressureTrend | undefined {
  const startHpa = sampleSource(weather, 'pressureHpa', floorToStep(timeMs));
  const endHpa = sampleSource(weather, 'pressureHpa', floorToStep(timeMs) + FORECAST_STEP_MS);
  if (startHpa === undefined || endHpa === undefined) return undefined;
  if (Math.abs(endHpa - startHpa) <= MAX_STEADY_CHANGE_HPA) return 'steady';
  return endHpa > startHpa ? 'rising' : 'falling';
}
