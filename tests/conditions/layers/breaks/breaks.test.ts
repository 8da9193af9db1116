import { calculateDistanceNm, normalizeLon } from '@domain/geo';
import { runStepsSync } from '@domain/steps';
import { createViewTiles } from '@tests/support/layerTiles';
import { detectBreaks, findTappedBreak } from '@/conditions/layers/breaks/detectBreaks';
import { formatBreak, measureBreak } from '@/conditions/layers/breaks/measureBreak';
import { getRegionBounds } from '@/map/regions';

// Four tiles meet at its center.
const REGION = { lat: 40, lon: -72, latSpan: 1, lonSpan: 1 };

/** Rounds as the tile codec does. `getSstF` returns NaN for a missing cell. */
function createSstTiles(getSstF, region = REGION, cellSizeDeg?) {
  const getValues = (position) => ({ sstF: Math.round(getSstF(position) * 20) / 20 });
  return createViewTiles('sst', region, getValues, cellSizeDeg);
}

function detectLines(tiles, { sensitivity = 'high', region = REGION } = {}) {
  const sstTiles = tiles.map(({ tile }) => tile);
  return runStepsSync(detectBreaks(sstTiles, getRegionBounds(region), sensitivity));
}

/** Returns water that is `changeF` warmer south of 40.2°N, with most of the change within 2 nm. */
function createFront(changeF) {
  return ({ lat }) => 70 - (changeF / 2) * Math.tanh((lat - 40.2) * 60 * 2);
}

function getExtent({ points }, axis) {
  const values = points.map((point) => point[axis]);
  return [Math.min(...values), Math.max(...values)];
}

describe('detection', () => {
  test('a break lies on its front', () => {
    const [line] = detectLines(createSstTiles(createFront(3)));
    expect(getExtent(line, 'lat')).toEqual([expect.closeTo(40.2, 2), expect.closeTo(40.2, 2)]);
  });

  describe.each([
    ['sharp', 0.03],
    ['broad', 0.15],
  ])('a %s front', (_, halfWidthDeg) => {
    test.each([0, 0.3, 0.77, 1, -1, 4])('of slope %s is one line across tiles', (slope) => {
      const getOffsetDeg = ({ lat, lon }) => (lat - 40 - slope * (lon + 72)) / Math.hypot(1, slope);
      const getSstF = (position) => 70 + 2 * Math.tanh(getOffsetDeg(position) / halfWidthDeg);

      const lines = detectLines(createSstTiles(getSstF));

      expect(lines).toHaveLength(1);
      expect(calculateDistanceNm(lines[0].points[0], lines[0].points.at(-1))).toBeGreaterThan(45);
    });
  });

  test('a front continues across the antimeridian', () => {
    const region = { ...REGION, lon: -180 };

    const lines = detectLines(createSstTiles(createFront(3), region), { region });

    const offsetsDeg = lines[0].points.map(({ lon }) => normalizeLon(lon - 180));
    expect(Math.min(...offsetsDeg)).toBeLessThan(-0.45);
    expect(Math.max(...offsetsDeg)).toBeGreaterThan(0.45);
  });

  test('a strong front is found in overview tiles', () => {
    const region = { ...REGION, latSpan: 8, lonSpan: 5 };
    expect(detectLines(createSstTiles(createFront(8), region, 0.1), { region })).toHaveLength(1);
  });

  test('a weak front needs a higher sensitivity', () => {
    const tiles = createSstTiles(createFront(0.3));

    expect(detectLines(tiles, { sensitivity: 'medium' })).toEqual([]);
    expect(detectLines(tiles, { sensitivity: 'high' })).toHaveLength(1);
  });

  test.each([
    ['a coast', ({ lat, lon }) => (lon < -72.2 + 0.1 * Math.sin(lat * 30) ? NaN : 70)],
    ['a gap', ({ lat, lon }) => (Math.hypot(lat - 40.1, lon + 72.1) < 0.1 ? NaN : 70)],
    ['a row of missing cells', ({ lat }) => (Math.abs(lat - 40.2) < 0.005 ? NaN : 70)],
    ['an even slope over tile borders', ({ lat }) => 70 + 13 * (lat - 40)],
    ['a gentle even slope', ({ lat }) => 70 + 6.3 * (lat - 40)],
    ['an even slope up to a coast', ({ lat }) => (lat > 40.2 ? NaN : 70 + 30 * (lat - 40))],
  ])('%s is not a break', (_, getSstF) => {
    expect(detectLines(createSstTiles(getSstF))).toHaveLength(0);
  });

  test('the border between tiles of different days is not a break', () => {
    const [olderTile] = createSstTiles(() => 66);
    olderTile.tile.timesMs = [-1];
    const [, ...newerTiles] = createSstTiles(() => 70);

    expect(detectLines([olderTile, ...newerTiles])).toEqual([]);
  });

  test('the border between tiles of different sources is not a break', () => {
    const [fallbackTile] = createSstTiles(() => 66, REGION, 0.05);
    const [, ...preferredTiles] = createSstTiles(() => 70);

    expect(detectLines([fallbackTile, ...preferredTiles])).toEqual([]);
  });
});

describe('a tap', () => {
  const lines = [
    {
      points: [
        { lat: 40.2, lon: -72.3 },
        { lat: 40.2, lon: -71.7 },
      ],
    },
  ];

  test('near a line selects the nearest point on it', () => {
    expect(findTappedBreak(lines, { lat: 40.22, lon: -72.1 }, REGION)).toEqual({
      lat: 40.2,
      lon: expect.closeTo(-72.1),
    });
  });

  test('far from every line selects nothing', () => {
    expect(findTappedBreak(lines, { lat: 40.3, lon: -72.1 }, REGION)).toBeUndefined();
  });
});

describe('measurement', () => {
  /** Returns water that warms by 3.1 °F over `widthNm` toward the south, at a tile border. */
  function createRampTiles(widthNm) {
    const getFraction = (lat) => Math.min(Math.max(0.5 - ((lat - 40) * 60) / widthNm, 0), 1);
    return createSstTiles(({ lat }) => 68 + 3.1 * getFraction(lat));
  }

  test.each([
    [1, 'imperial', '3.1 °F in 2 nm'],
    [6, 'imperial', '3.1 °F in 6 nm'],
    [1, 'metric', '1.7 °C in 3.7 km'],
  ])('a front %d nm wide reads in %s units as "%s"', (widthNm, units, expected) => {
    expect(formatBreak(measureBreak(createRampTiles(widthNm), REGION), units)).toBe(expected);
  });

  test('sides that read 22.6 °C and 22.7 °C differ by 0.1 °C', () => {
    const measurement = { coolF: 72.6, warmF: 72.94, distanceNm: 2 };
    expect(formatBreak(measurement, 'metric')).toBe('0.1 °C in 3.7 km');
  });

  test('it gives the direction of the warm side', () => {
    expect(measureBreak(createRampTiles(2), REGION).warmSideDeg).toBeCloseTo(180);
  });

  test.each([
    ['uniform water', 70],
    ['land', NaN],
  ])('%s has none', (_, sstF) => {
    expect(
      measureBreak(
        createSstTiles(() => sstF),
        REGION,
      ),
    ).toBeUndefined();
  });
});
