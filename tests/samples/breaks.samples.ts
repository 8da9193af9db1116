import { decodeTile, encodeTile } from '@domain/conditions/tileCodec';
import { getTileBounds, listTileKeys } from '@domain/conditions/tileGrid';
import { calculateDistanceNm } from '@domain/geo';
import { formatCompassPoint } from '@domain/units';
import { DATASETS, parseNetcdfGrid } from '@functions/providers/erddap/createErddapSources';
import { createEmptyTile, fillMissingValues } from '@functions/providers/tiles/tileBuilder';
import { runStepsSync } from '@domain/steps';
import { detectBreaks } from '@/conditions/layers/breaks/detectBreaks';
import { measureBreak } from '@/conditions/layers/breaks/measureBreak';

import { readSampleBytes, readSampleJson } from './readSample';

function readMontereyGrid() {
  const field = { ...DATASETS.sst.field, landMaskName: undefined };
  const grid = parseNetcdfGrid(readSampleBytes('erddap/mur-sst-grid.nc'), field);
  return { ...grid, timesMs: [0], cellSizeDeg: 0.01 };
}

function readNewYorkBightGrid() {
  const { rows } = readSampleJson('erddap/mur-sst-mask-grid.json').table;
  const sstF = Float32Array.from(rows, ([, , , sstC, mask]) =>
    mask === 1 ? sstC * 1.8 + 32 : NaN,
  );
  const listAxis = (columnIndex) => [...new Set(rows.map((row) => row[columnIndex]))];
  return {
    timesMs: [0],
    lats: listAxis(1),
    lons: listAxis(2),
    values: { sstF },
    cellSizeDeg: 0.05,
  };
}

function getGridBounds({ lats, lons }) {
  return { south: lats[0], west: lons[0], north: lats.at(-1), east: lons.at(-1) };
}

/** Cuts `grid` into tiles and passes them through the codec. */
function createTiles(grid) {
  return listTileKeys('sst', 'detail', getGridBounds(grid)).map((key) => {
    const tile = createEmptyTile(key, { ...grid, variables: ['sstF'] });
    fillMissingValues(tile, grid);
    return { tile: decodeTile(encodeTile(tile)), bounds: getTileBounds(key) };
  });
}

function detectLines(grid, sensitivity) {
  const tiles = createTiles(grid).map(({ tile }) => tile);
  return runStepsSync(detectBreaks(tiles, getGridBounds(grid), sensitivity));
}

/** `getSstF` receives each recorded temperature of the water, and its latitude. */
function mapTemperatures(grid, getSstF) {
  const sstF = grid.values.sstF.map((value, index) =>
    Number.isNaN(value) ? NaN : getSstF(value, grid.lats[Math.floor(index / grid.lons.length)]),
  );
  return { ...grid, values: { sstF } };
}

describe.each([
  ['Monterey Bay', readMontereyGrid],
  ['the New York Bight', readNewYorkBightGrid],
])('MUR in %s', (_, readGrid) => {
  test('has no break at its coast or edges when its water is uniform', () => {
    const grid = mapTemperatures(readGrid(), () => 60);

    expect(grid.values.sstF.some(Number.isNaN)).toBe(true);
    expect(detectLines(grid, 'high')).toEqual([]);
  });

  test.each([-0.4, -0.1, 0.35])(
    'has the same breaks when moved %d° against the tiles',
    (shiftDeg) => {
      const grid = readGrid();
      const shiftedGrid = { ...grid, lons: grid.lons.map((lon) => lon + shiftDeg) };
      const listLats = (lines) =>
        lines.map(({ points }) => points.map(({ lat }) => lat.toFixed(4)));

      expect(listLats(detectLines(shiftedGrid, 'high'))).toEqual(
        listLats(detectLines(grid, 'high')),
      );
    },
  );
});

test('the smooth water of Monterey Bay has no break at medium sensitivity', () => {
  expect(detectLines(readMontereyGrid(), 'medium')).toEqual([]);
});

test('a 3 °F front added to Monterey Bay is one line that measures 3 °F up to the coast', () => {
  const grid = mapTemperatures(
    readMontereyGrid(),
    (sstF, lat) => sstF - 1.5 * Math.tanh((lat - 36.75) * 120),
  );
  const tiles = createTiles(grid);

  const lines = detectLines(grid, 'medium');

  expect(lines).toHaveLength(1);
  for (const point of lines[0].points) {
    const { warmF, coolF } = measureBreak(tiles, point);
    expect(point.lat).toBeCloseTo(36.75, 2);
    expect(warmF - coolF).toBeCloseTo(3, 0);
  }
});

test('the edge of the cold water along New Jersey is a break, with the warm side offshore', () => {
  const grid = readNewYorkBightGrid();

  const point = detectLines(grid, 'low')
    .flatMap(({ points }) => points)
    .find((position) => calculateDistanceNm(position, { lat: 40.35, lon: -73.87 }) < 3);

  expect(formatCompassPoint(measureBreak(createTiles(grid), point).warmSideDeg)).toMatch(/^E/);
});
