import type { TideCurve, WaterLevel } from '@domain/conditions/payloads';
import { findStation, isReferenceStation } from '@domain/conditions/stations';
import { MINUTE_MS } from '@domain/durations';
import { floorToMultiple, roundToDigits } from '@domain/numbers';
import { getHarmonicCurve } from '@domain/tides/harmonics';
import { findTideConstants } from '@domain/tides/tideExtremes';
import type { TimeRange } from '@domain/time/timeRange';
import { CURVE_STEP_MINUTES } from '@functions/providers/coops/coopsParsers';
import { calculateWeather } from './grids/weatherField';

const STEP_MS = CURVE_STEP_MINUTES * MINUTE_MS;
const STANDARD_PRESSURE_HPA = 1013.25;
const INVERSE_BAROMETER_FT_PER_HPA = 0.033;

function findReferenceStation(stationId: string) {
  const station = findStation('tide', stationId);
  const constants = findTideConstants(stationId);
  if (!station || !constants || !isReferenceStation(station)) return undefined;
  return { ...station, getHeightFt: getHarmonicCurve(constants.harmonics).getValue };
}

/** Throws for a subordinate station, as CO-OPS does. */
export function predictTideCurve(stationId: string, { startMs, endMs }: TimeRange): TideCurve {
  const station = findReferenceStation(stationId);
  if (!station) throw new Error(`Station ${stationId} has no curve`);
  const heightsFt = Array.from({ length: (endMs - startMs) / STEP_MS }, (_, index) =>
    roundToDigits(station.getHeightFt(startMs + index * STEP_MS), 3),
  );
  return { startMs, stepMs: STEP_MS, heightsFt };
}

/** Gives every reference station a gauge, which reads the tide plus the effect of air pressure. */
export function simulateWaterLevel(stationId: string, nowMs: number): WaterLevel | null {
  const station = findReferenceStation(stationId);
  if (!station) return null;
  const timeMs = floorToMultiple(nowMs, STEP_MS);
  const { pressureHpa } = calculateWeather(station, timeMs);
  const surgeFt = (STANDARD_PRESSURE_HPA - pressureHpa) * INVERSE_BAROMETER_FT_PER_HPA;
  return { timeMs, heightFt: station.getHeightFt(timeMs) + surgeFt };
}
