import { sampleTile } from '@domain/conditions/tileSampling';
import {
  getNmPerDegreeLon,
  NM_PER_DEGREE_LAT,
  normalizeLon,
  RADIANS_PER_DEGREE,
  type Position,
} from '@domain/geo';
import { roundToDigits } from '@domain/numbers';
import { formatNumber } from '@domain/text/numberText';
import { convertToDisplay, formatQuantity, getUnitSymbol, type UnitSystem } from '@domain/units';
import { findTileAt, type LoadedTile } from '../viewTiles';
import { isSameAnalysis } from './sstMosaics';

/** The temperatures on the two sides of a break, `distanceNm` apart. */
export type BreakMeasurement = {
  coolF: number;
  warmF: number;
  distanceNm: number;
  warmSideDeg: number;
};

const MIN_STEP_NM = 1;
const MAX_STEPS_PER_SIDE = 5;

// A break ends where the temperature changes at less than this part of the rate at its center.
const EDGE_SLOPE_FRACTION = 0.5;

/** Measures straight across the break at `center`. Undefined without data or without a change. */
export function measureBreak(
  sstTiles: LoadedTile[],
  center: Position,
): BreakMeasurement | undefined {
  const centerTile = findTileAt(sstTiles, center);
  if (!centerTile) return undefined;
  const tiles = sstTiles.filter(({ tile }) => isSameAnalysis(tile, centerTile));
  const stepNm = Math.max(MIN_STEP_NM, Math.round(centerTile.cellSizeDeg * NM_PER_DEGREE_LAT));

  function sampleOffsetF(eastSteps: number, northSteps: number): number {
    const position = {
      lat: center.lat + (northSteps * stepNm) / NM_PER_DEGREE_LAT,
      lon: normalizeLon(center.lon + (eastSteps * stepNm) / getNmPerDegreeLon(center.lat)),
    };
    const tile = findTileAt(tiles, position);
    return (tile && sampleTile(tile, 'sstF', position)) ?? NaN;
  }

  const eastChangeF = (sampleOffsetF(1, 0) - sampleOffsetF(-1, 0)) / 2;
  const northChangeF = (sampleOffsetF(0, 1) - sampleOffsetF(0, -1)) / 2;
  const changePerStepF = Math.hypot(eastChangeF, northChangeF);
  if (!(changePerStepF > 0)) return undefined;

  const warmSideRad = Math.atan2(eastChangeF, northChangeF);
  const sampleAcrossF = (steps: number) =>
    sampleOffsetF(steps * Math.sin(warmSideRad), steps * Math.cos(warmSideRad));

  function countStepsToEdge(side: 1 | -1): number {
    const isSteepAfter = (steps: number) =>
      side * (sampleAcrossF(side * (steps + 1)) - sampleAcrossF(side * steps)) >=
      changePerStepF * EDGE_SLOPE_FRACTION;
    let stepCount = 1;
    while (stepCount < MAX_STEPS_PER_SIDE && isSteepAfter(stepCount)) stepCount++;
    return stepCount;
  }

  const warmStepCount = countStepsToEdge(1);
  const coolStepCount = countStepsToEdge(-1);
  const warmF = sampleAcrossF(warmStepCount);
  const coolF = sampleAcrossF(-coolStepCount);
  if (!(warmF > coolF)) return undefined;
  const distanceNm = (warmStepCount + coolStepCount) * stepNm;
  return { coolF, warmF, distanceNm, warmSideDeg: (warmSideRad / RADIANS_PER_DEGREE + 360) % 360 };
}

/** Returns text such as "3.1 °F in 2 nm". */
export function formatBreak(measurement: BreakMeasurement, units: UnitSystem): string {
  const { coolF, warmF, distanceNm } = measurement;
  // The change must equal the difference of the two temperatures as they are displayed.
  const roundForDisplay = (temperatureF: number) =>
    roundToDigits(convertToDisplay('temperature', temperatureF, units), 1);
  const displayChange = roundForDisplay(warmF) - roundForDisplay(coolF);
  const change = `${formatNumber(displayChange, 1, 1)} ${getUnitSymbol('temperature', units)}`;
  return `${change} in ${formatQuantity('distance', distanceNm, units)}`;
}
