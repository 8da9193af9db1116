import { calculateDistanceNm } from '@domain/geo';
import { runStepsSync } from '@domain/steps';
import { createViewTiles, readOverlayColor, renderScene } from '@tests/support/layerTiles';
import { selectContourLevels } from '@/conditions/layers/depth/contourLevels';
import { traceContours } from '@/conditions/layers/depth/contours';
import { createDepthLandSource } from '@/conditions/layers/depth/depthLand';
import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';
import { createRegion } from '@/map/regions';

// Four tiles meet at the center, which is far from land.
const CENTER = { lat: 39, lon: -73 };
const REGION = createRegion(CENTER, 0.2);

function createDepthTiles(getDepthFt, region = REGION) {
  return createViewTiles('depth', region, (position) => ({ depthFt: getDepthFt(position) }));
}

function traceDepths(getDepthFt) {
  return runStepsSync(traceContours(createDepthTiles(getDepthFt), REGION, 'imperial'));
}

/** 60 ft at the center, and 10 ft deeper for every 0.025° to the east. */
const getSlopeFt = ({ lon }) => 60 + 400 * (lon - CENTER.lon);

/** A cone whose top is 43 ft deep, on a plain at 78 ft. */
const getHumpFt = (position) => Math.min(43 + 10 * calculateDistanceNm(position, CENTER), 78);

describe('contour levels', () => {
  test.each([
    ['a bay', 1, 16, 'imperial', '3 ft, 6 ft, 12 ft, 18 ft, 24 ft, 30 ft'],
    ['the shelf', 20, 280, 'imperial', '5 fm, 10 fm, 15 fm, 20 fm, 25 fm, 30 fm'],
    ['a canyon', 240, 7000, 'imperial', '40 fm, 50 fm, 100 fm, 250 fm, 500 fm, 750 fm, 1,000 fm'],
    ['the shelf', 20, 280, 'metric', '5 m, 10 m, 15 m, 20 m'],
  ])('suit %s from %d to %d ft in %s units', (_, min, max, units, expectedLabels) => {
    const labels = selectContourLevels({ min, max }, units).map(({ label }) => label);
    expect(labels.join(', ')).toContain(expectedLabels);
  });

  test.each([
    ['imperial', '100 fm', 600],
    ['metric', '200 m', 656.2],
  ])('in %s units put "%s" at %d ft', (units, label, expectedFt) => {
    const levels = selectContourLevels({ min: 240, max: 7000 }, units);
    expect(levels).toContainEqual({ label, depthFt: expect.closeTo(expectedFt, 1) });
  });
});

describe('contours', () => {
  test('cross the borders of tiles as one line', () => {
    const lines = traceDepths(getSlopeFt).lines.filter(({ depthFt }) => depthFt === 70);
    expect(lines).toHaveLength(1);
  });

  test('lie within a foot of their depth', () => {
    const { lines } = traceDepths(getHumpFt);

    const errorsFt = lines.flatMap(({ depthFt, points }) =>
      points.map((point) => Math.abs(getHumpFt(point) - depthFt)),
    );

    expect(lines.length).toBeGreaterThan(4);
    expect(Math.max(...errorsFt)).toBeLessThan(1);
  });

  test('close around a hump', () => {
    const { points } = traceDepths(getHumpFt).lines.find(({ depthFt }) => depthFt === 60);
    expect(points.at(-1)).toEqual(points[0]);
  });

  test('are labeled with the depth under the label', () => {
    const { labelCandidates: labels } = traceDepths(getSlopeFt);

    expect(labels.length).toBeGreaterThan(4);
    expect(labels.map(({ text }) => text)).toEqual(
      labels.map(({ position }) => `${Math.ceil(getSlopeFt(position))} ft`),
    );
  });

  test('do not outline a missing block as if it were a shoal', () => {
    const isMissing = (position) => calculateDistanceNm(position, CENTER) < 2;
    expect(traceDepths((position) => (isMissing(position) ? NaN : 82)).lines).toEqual([]);
  });
});

describe('the Depth layer', () => {
  function renderDepths(getDepthFt) {
    const layer = OCEAN_LAYERS.depth;
    return renderScene({ layer, tiles: createDepthTiles(getDepthFt), scale: layer.scale }, REGION);
  }

  test('lights the north-west side of a hump and shades the other', () => {
    const overlays = renderDepths(getHumpFt);

    const [, northWestGreen] = readOverlayColor(overlays, { lat: 39.02, lon: -73.02 });
    const [, southEastGreen] = readOverlayColor(overlays, { lat: 38.98, lon: -72.98 });

    expect(northWestGreen).toBeGreaterThan(southEastGreen);
  });

  test('leaves a missing block uncolored', () => {
    const overlays = renderDepths(({ lat }) => (lat > 39.05 ? NaN : 80));
    expect(readOverlayColor(overlays, { lat: 39.08, lon: -73 })[3]).toBe(0);
  });
});

describe('the land of fine tiles', () => {
  const LONS = { west: -73.1, east: -72.9 };

  test('ends where the depth passes through 0', () => {
    const listLand = createDepthLandSource(createDepthTiles(({ lon }) => 900 * (lon + 73.05)));
    expect(listLand(39.1, LONS)).toEqual([{ west: -73.1, east: expect.closeTo(-73.05, 4) }]);
  });

  test('excludes a missing block', () => {
    expect(createDepthLandSource(createDepthTiles(() => NaN))(39.1, LONS)).toEqual([]);
  });

  test('replaces the bundled coastline only inside the tiles', () => {
    const inlandFlorida = createRegion({ lat: 28.125, lon: -81.625 }, 0.01);
    const listLand = createDepthLandSource(createDepthTiles(() => 5, inlandFlorida));

    expect(listLand(28.1, { west: -82, east: -81.25 })).toEqual([
      { west: -82, east: -81.75 },
      { west: -81.5, east: -81.25 },
    ]);
  });
});
