import { isOnLand } from '@domain/coastline/land';
import { normalizeLon } from '@domain/geo';
import { runStepsSync } from '@domain/steps';
import { buildEntryLookup } from '@tests/support/conditionsEntries';
import { createViewTiles, readOverlayColor, renderScene } from '@tests/support/layerTiles';
import { sampleForecast } from '@/conditions/calculations/forecast';
import { locateMarinePoint, sampleSstF } from '@/conditions/calculations/marinePoint';
import { sampleOceanColor } from '@/conditions/calculations/waterColor';
import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';
import { paintLayer } from '@/conditions/layers/paintLayer';
import { getColorRamp, getScaleFraction } from '@/conditions/layers/palettes';
import { findTileAt } from '@/conditions/layers/viewTiles';
import { listFrames } from '@/map/raster/frames';
import { EMPTY_INDEX, parseHexColor, sampleRamp } from '@/map/raster/palette';
import { createRegion } from '@/map/regions';
import { BASE_MAP_COLORS } from '@/services/mapView';

const TILE_CORNER_REGION = createRegion({ lat: 26, lon: -80 }, 1);

// Out of 255. A pixel's center is up to half a pixel from the cell's, and the ramp has 206 steps.
const MAX_CHANNEL_ERROR = 5;

function renderOverlays(layer, tiles, region, options?) {
  return renderScene({ layer, tiles, scale: layer.scale, timeMs: 0 }, region, options);
}

function isColored(overlays, position) {
  return readOverlayColor(overlays, position)[3] > 0;
}

/** Varies between 0 and 1 within a few degrees on both axes, continuously at the antimeridian. */
function calculatePattern({ lat, lon }) {
  return 0.5 + 0.3 * Math.sin(lat * 2) + 0.2 * Math.sin((lon * Math.PI) / 2);
}

describe.each([
  {
    layerId: 'waves',
    getValues: (pattern) => ({ waveHeightFt: 12 * pattern }),
    readSpotDetail: ({ point }) => sampleForecast(point, 0).waveHeightFt,
  },
  {
    layerId: 'wind',
    getValues: (pattern) => ({ windEastKt: 24 * pattern, windNorthKt: -18 * pattern }),
    readSpotDetail: ({ point }) => sampleForecast(point, 0).windKt,
  },
  {
    layerId: 'sst',
    getValues: (pattern) => ({ sstF: 50 + 36 * pattern }),
    readSpotDetail: ({ point }) => sampleSstF(point),
  },
  {
    layerId: 'chlorophyll',
    getValues: (pattern) => ({ chlorophyllMgM3: 0.03 * 600 ** pattern }),
    readSpotDetail: ({ tile, position }) => sampleOceanColor(tile, 'chlorophyllMgM3', position),
  },
  {
    layerId: 'clarity',
    getValues: (pattern) => ({ visibilityFt: 120 * pattern }),
    readSpotDetail: ({ tile, position }) => sampleOceanColor(tile, 'visibilityFt', position),
  },
])('$layerId', ({ layerId, getValues, readSpotDetail }) => {
  const layer = OCEAN_LAYERS[layerId];

  // Multiples of 0.75° are cell centers in every layer.
  test.each([
    ['at 25°N', { lat: 24.75, lon: -79.5 }],
    ['at 58°N', { lat: 58.5, lon: -146.25 }],
    ['across the antimeridian', { lat: 52.5, lon: -180 }],
  ])('has the legend color of the Spot Detail value %s', (_, center) => {
    const region = createRegion(center, 2.5);
    const tiles = createViewTiles(layer.tileLayer, region, (position) =>
      getValues(calculatePattern(position)),
    );
    const getEntry = buildEntryLookup(tiles.map(({ key, tile }) => [key, tile]));
    const positions = [
      { lat: center.lat - 0.75, lon: center.lon + 0.75 },
      { lat: center.lat, lon: center.lon + 0.75 },
      { lat: center.lat + 0.75, lon: normalizeLon(center.lon - 0.75) },
    ];

    const overlays = renderOverlays(layer, tiles, region);

    for (const position of positions) {
      const point = locateMarinePoint(position, getEntry);
      const value = readSpotDetail({ point, position, tile: findTileAt(tiles, position) });
      const expected = sampleRamp(
        getColorRamp(layer.colors, 'day'),
        getScaleFraction(layer.scale, value),
      );
      const drawn = readOverlayColor(overlays, position);
      const errors = expected.map((channel, index) => Math.abs(channel - drawn[index]));
      expect(Math.max(...errors)).toBeLessThanOrEqual(MAX_CHANNEL_ERROR);
    }
  });
});

test.each([
  ['sst', (pattern) => ({ sstF: 50 + 36 * pattern })],
  ['waves', (pattern) => ({ waveHeightFt: 12 * pattern })],
  ['clarity', (pattern) => ({ visibilityFt: 120 * pattern })],
])('%s has no gap or step where four tiles meet', (layerId, getValues) => {
  const layer = OCEAN_LAYERS[layerId];
  const tiles = createViewTiles(layer.tileLayer, TILE_CORNER_REGION, (position) =>
    getValues(calculatePattern(position)),
  );

  const [frame] = listFrames(TILE_CORNER_REGION, 200);
  const pixels = new Uint8ClampedArray(frame.width * frame.height);

  runStepsSync(paintLayer({ frame, pixels }, { layer, tiles, scale: layer.scale }));

  const steps = pixels.map((pixel, index) => {
    const westPixel = index % frame.width === 0 ? pixel : pixels[index - 1];
    const northPixel = pixels[index - frame.width] ?? pixel;
    return Math.max(Math.abs(pixel - westPixel), Math.abs(pixel - northPixel));
  });
  expect(pixels.includes(EMPTY_INDEX)).toBe(false);
  expect(new Set(steps)).toEqual(new Set([0, 1]));
});

test('the two images at the antimeridian meet without crossing it', () => {
  const [western, eastern] = listFrames(createRegion({ lat: 52, lon: 179.8 }, 1), 200);

  expect([western.bounds.east, eastern.bounds.west]).toEqual([180, -180]);
  expect(western.height).toBe(eastern.height);
});

test('a value below the scale gets the first color, not transparency', () => {
  const tiles = createViewTiles('sst', TILE_CORNER_REGION, () => ({ sstF: 29 }));

  const overlays = renderOverlays(OCEAN_LAYERS.sst, tiles, TILE_CORNER_REGION);

  const [firstColor] = getColorRamp(OCEAN_LAYERS.sst.colors, 'day');
  expect(readOverlayColor(overlays, { lat: 26, lon: -80 }).slice(0, 3)).toEqual(firstColor);
});

test('the square of a missing tile is transparent', () => {
  const [, ...tiles] = createViewTiles('waves', TILE_CORNER_REGION, () => ({ waveHeightFt: 3 }));

  const overlays = renderOverlays(OCEAN_LAYERS.waves, tiles, TILE_CORNER_REGION);

  expect(isColored(overlays, { lat: 25.98, lon: -80.02 })).toBe(false);
  expect(isColored(overlays, { lat: 25.98, lon: -79.98 })).toBe(true);
});

test('a cloud over open water is not filled in', () => {
  const tiles = createViewTiles('chlorophyll', TILE_CORNER_REGION, ({ lon }) =>
    lon > -79.8 ? {} : { chlorophyllMgM3: 1 },
  );

  const overlays = renderOverlays(OCEAN_LAYERS.chlorophyll, tiles, TILE_CORNER_REGION);

  expect(isColored(overlays, { lat: 26.1, lon: -79.76 })).toBe(false);
});

describe('at Fort Lauderdale, whose beach is at 80.10°W', () => {
  const region = TILE_CORNER_REGION;
  const onshore = { lat: 26.13, lon: -80.135 };
  const nearshore = { lat: 26.13, lon: -80.092 };

  test.each([
    ['sst', { sstF: 75 }],
    ['chlorophyll', { chlorophyllMgM3: 1 }],
    ['waves', { waveHeightFt: 3 }],
    ['currents', { currentEastKt: 1, currentNorthKt: 0 }],
  ])('%s ends at the shore, whatever the size of its cells', (layerId, values) => {
    const layer = OCEAN_LAYERS[layerId];
    const tiles = createViewTiles(layer.tileLayer, region, (cell) =>
      isOnLand(cell) ? {} : values,
    );

    const overlays = renderOverlays(layer, tiles, region);

    expect(isColored(overlays, nearshore)).toBe(true);
    expect(isColored(overlays, onshore)).toBe(false);
  });

  test('the offline base map colors the land, and the sea that has no data', () => {
    const baseMap = BASE_MAP_COLORS.day;

    const overlays = renderOverlays(OCEAN_LAYERS.sst, [], region, { baseMap });

    expect(readOverlayColor(overlays, onshore).slice(0, 3)).toEqual(
      parseHexColor(baseMap.offlineLand),
    );
    expect(readOverlayColor(overlays, nearshore).slice(0, 3)).toEqual(parseHexColor(baseMap.water));
  });
});
