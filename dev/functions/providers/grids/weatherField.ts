import { calculateVelocity } from '@domain/conditions/tileSampling';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { getLandFraction } from './landFraction';

const { PI, cos, exp, hypot, max, min, sin, sqrt } = Math;

const YEAR_MS = 365.25 * DAY_MS;
const WARMEST_DAY_OF_YEAR = 225;

/** Returns a typical open-ocean temperature for the latitude and season. */
export function calculateNormalTemperatureF(lat: number, timeMs: number): number {
  const annualMeanF = 31 + 52 * exp(-(((lat * lat) / 2700) ** 1.7));
  const season = cos((2 * PI * (timeMs - WARMEST_DAY_OF_YEAR * DAY_MS)) / YEAR_MS);
  return annualMeanF + 9 * season * sin((lat * PI) / 90) ** 3;
}

// A low passes from west to east at this interval, so every forecast has calm and rough days.
const SYSTEM_PERIOD_MS = 5.3 * DAY_MS;
const SYSTEM_WAVELENGTH_DEG = 36;

export function calculateWeather({ lat, lon }: Position, timeMs: number) {
  const systemPhase =
    2 * PI * (timeMs / SYSTEM_PERIOD_MS - lon / SYSTEM_WAVELENGTH_DEG) +
    lat / 9 +
    0.4 * sin(lat / 2.5);
  const intensity = ((1 + sin(systemPhase)) / 2) ** 2.5;
  // 1 at 15:00 local solar time.
  const diurnal = cos(2 * PI * (timeMs / DAY_MS + lon / 360 - 15 / 24));
  const variation = sin((lon * PI) / 3 + systemPhase + sin(lat)) * cos(lat * 0.8 - systemPhase);

  const speedKt = (6 + 17 * intensity + 1.5 * diurnal) * (1 + 0.12 * variation);
  const fromRad = systemPhase + 1.2 * PI + 0.2 * variation;
  const normalF = calculateNormalTemperatureF(lat, timeMs);
  // Rain falls only near the center of a low.
  const rainInPerH = max(intensity - 0.7, 0) * (0.8 + 0.5 * variation);
  return {
    windEastKt: -speedKt * sin(fromRad),
    windNorthKt: -speedKt * cos(fromRad),
    gustKt: 1.25 * speedKt + 1.5,
    airTemperatureF: normalF - 3 + 3 * diurnal - 4 * cos(fromRad),
    pressureHpa: 1016 - 8 * sin(systemPhase + 0.8) - 0.6 * diurnal,
    rainInPerH,
    cloudCoverPercent: min(15 + 130 * intensity + 15 * variation, 100),
    airVisibilityNm: 13 / (1 + 20 * rainInPerH),
    thunderSignal: Number(rainInPerH > 0.15 && diurnal > 0),
  };
}

const WIND_SEA_LAG_MS = 4 * HOUR_MS;
const SWELL_CYCLE_MS = 8.7 * DAY_MS;

/** Combines a sea that follows the wind with a swell, both reduced near land. */
export function calculateWaves(position: Position, timeMs: number) {
  const { windEastKt, windNorthKt } = calculateWeather(position, timeMs - WIND_SEA_LAG_MS);
  const wind = calculateVelocity(windEastKt, windNorthKt);
  const windSeaFt = 0.016 * wind.speedKt ** 2;
  const swellPhase = 2 * PI * (timeMs / SWELL_CYCLE_MS + position.lon / 45) + position.lat / 6;
  const swellFt = 1.7 + 0.7 * sin(swellPhase);

  const openWaterFt = hypot(windSeaFt, swellFt);
  return {
    waveHeightFt: openWaterFt * (1 - 0.85 * getLandFraction(position, 'shelf')),
    wavePeriodS: 2 + 1.8 * sqrt(openWaterFt) + 3 * (swellFt / openWaterFt) ** 4,
    waveFromDeg: wind.fromDeg,
  };
}

export type SeaState = ReturnType<typeof calculateSeaState>;

/** Samples the synthetic fields behind the tiles, so that text and buoys agree with the map. */
export function calculateSeaState(position: Position, timeMs: number) {
  const { windEastKt, windNorthKt, gustKt } = calculateWeather(position, timeMs);
  const { speedKt, fromDeg } = calculateVelocity(windEastKt, windNorthKt);
  const { waveHeightFt, wavePeriodS, waveFromDeg } = calculateWaves(position, timeMs);
  return {
    wind: { timeMs, speedKt, gustKt, fromDeg },
    waves: { timeMs, heightFt: waveHeightFt, periodS: wavePeriodS, fromDeg: waveFromDeg },
  };
}
