import { calculateVelocity } from '@domain/conditions/tileSampling';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';

import { getLandFraction } from './landFraction';
import { calculateWeather } from './weatherField';

const { PI, hypot, sin, sqrt } = Math;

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
