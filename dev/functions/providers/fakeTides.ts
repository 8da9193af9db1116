import type { Station } from '@neaps/tide-database';
import { createTidePredictor } from '@neaps/tide-predictor';
import type { TideCurve, TideExtreme, WaterLevel } from '@domain/conditions/payloads';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { floorToMultiple } from '@domain/numbers';
import type { TimeRange } from '@domain/time/timeRange';
import { METERS_PER_FOOT } from '@domain/units';
import { CURVE_STEP_MINUTES } from '@functions/providers/coops/coopsParsers';
import { calculateWeather } from './grids/weatherField';
import { getNoaaStation } from './harmonicStations';

const STEP_MS = CURVE_STEP_MINUTES * MINUTE_MS;
const STANDARD_PRESSURE_HPA = 1013.25;
const INVERSE_BAROMETER_FT_PER_HPA = 0.033;

/** A subordinate station carries the constants and datums of its reference station. */
function createMllwPredictor({ id, datums, harmonic_constituents: constituents }: Station) {
  if (datums.MSL === undefined || datums.MLLW === undefined) {
    throw new Error(`Station ${id} lacks the MSL or MLLW datum`);
  }
  const offset = datums.MSL - datums.MLLW;
  return createTidePredictor(constituents, { offset, nodeCorrections: 'schureman' });
}

function convertToFeet(levelM: number): number {
  return Number((levelM / METERS_PER_FOOT).toFixed(3));
}

export function predictTideExtremes(
  stationId: string,
  { startMs, endMs }: TimeRange,
): TideExtreme[] {
  const station = getNoaaStation(stationId);
  // The margin covers extremes that a subordinate station's time offset moves into the period.
  const span = { start: new Date(startMs - DAY_MS), end: new Date(endMs + DAY_MS) };
  return createMllwPredictor(station)
    .getExtremesPrediction({ ...span, offsets: station.offsets })
    .map((extreme): TideExtreme => ({
      kind: extreme.high ? 'high' : 'low',
      timeMs: Math.round(extreme.time.getTime() / MINUTE_MS) * MINUTE_MS,
      heightFt: convertToFeet(extreme.level),
    }))
    .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Throws for a subordinate station, as CO-OPS does. */
export function predictTideCurve(stationId: string, { startMs, endMs }: TimeRange): TideCurve {
  const station = getNoaaStation(stationId);
  if (station.offsets) throw new Error(`Subordinate station ${stationId} has no curve`);
  const timeline = createMllwPredictor(station).getTimelinePrediction({
    start: new Date(startMs),
    end: new Date(endMs - STEP_MS),
    timeFidelity: STEP_MS / SECOND_MS,
  });
  return { startMs, stepMs: STEP_MS, heightsFt: timeline.map(({ level }) => convertToFeet(level)) };
}

/** Gives every reference station a gauge, which reads the tide plus the effect of air pressure. */
export function simulateWaterLevel(stationId: string, nowMs: number): WaterLevel | null {
  const station = getNoaaStation(stationId);
  if (station.offsets) return null;
  const timeMs = floorToMultiple(nowMs, STEP_MS);
  const { level } = createMllwPredictor(station).getWaterLevelAtTime({ time: new Date(timeMs) });
  const { pressureHpa } = calculateWeather(
    { lat: station.latitude, lon: station.longitude },
    timeMs,
  );
  const surgeFt = (STANDARD_PRESSURE_HPA - pressureHpa) * INVERSE_BAROMETER_FT_PER_HPA;
  return { timeMs, heightFt: convertToFeet(level) + surgeFt };
}
