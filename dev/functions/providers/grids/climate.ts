import { DAY_MS } from '@domain/durations';

const { PI, cos, exp, sin } = Math;

const YEAR_MS = 365.25 * DAY_MS;
const WARMEST_DAY_OF_YEAR = 225;

/** Returns a typical open-ocean temperature for the latitude and season. */
export function calculateNormalTemperatureF(lat: number, timeMs: number): number {
  const annualMeanF = 31 + 52 * exp(-(((lat * lat) / 2700) ** 1.7));
  const season = cos((2 * PI * (timeMs - WARMEST_DAY_OF_YEAR * DAY_MS)) / YEAR_MS);
  return annualMeanF + 9 * season * sin((lat * PI) / 90) ** 3;
}
