import { DAY_MS, MINUTE_MS } from '../durations';
import type { ConditionsKey, ConditionsType } from './keys';

// Predictions change only when NOAA revises a station's constants.
const PREDICTION_MAX_AGE_MS = 90 * DAY_MS;

const MAX_AGES_MS: Record<ConditionsType, number> = {
  tideExtremes: PREDICTION_MAX_AGE_MS,
  tideCurve: PREDICTION_MAX_AGE_MS,
  currentEvents: PREDICTION_MAX_AGE_MS,
  marineZone: 7 * DAY_MS,
  tile: 60 * MINUTE_MS,
  marineForecast: 60 * MINUTE_MS,
  buoys: 30 * MINUTE_MS,
  waterLevel: 15 * MINUTE_MS,
  advisories: 10 * MINUTE_MS,
};

/** Returns whether a payload of `key` that was fetched at `fetchedAt` is due for a refresh. */
export function isOutdated(key: ConditionsKey, fetchedAt: number, nowMs: number): boolean {
  return nowMs - fetchedAt >= MAX_AGES_MS[key.type];
}
