import { calculateVelocity } from '@domain/conditions/tileSampling';
import type { Position } from '@domain/geo';
import { calculateWaves } from './grids/waveField';
import { calculateWeather } from './grids/weatherField';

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
