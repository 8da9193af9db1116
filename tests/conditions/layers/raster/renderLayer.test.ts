import { normalizeLon } from '@domain/geo';
import { buildEntryLookup } from '@tests/support/conditionsEntries';
import { createViewTiles, readOverlayColor } from '@tests/support/layerTiles';
import { sampleForecast } from '@/conditions/calculations/forecast';
import { locateMarinePoint, sampleSstF } from '@/conditions/calculations/marinePoint';
import { sampleOceanColor } from '@/conditions/calculations/waterColor';
import { getScaleFraction, TRANSPARENT_INDEX } from '@/conditions/layers/colorScale';
import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';
import { createPalette, getColorRamp, sampleRamp } from '@/conditions/layers/palettes';
import { listFrames } from '@/conditions/layers/raster/frames';
import { encodeIndexedPng } from '@/conditions/layers/raster/indexedPng';
import { createLandMask } from '@/conditions/layers/raster/landMask';
import { renderLayer } from '@/conditions/layers/raster/renderLayer';
import { findTileAt } from '@/conditions/layers/viewTiles';
import { createRegion } from '@/map/regions';

const TILE_CORNER_REGION = createRegion({ lat: 26, lon: -80 }, 1);

// Out of 255. A pixel's center is up to half a pixel from the cell's, and the palette has 255 steps.
const MAX_CHANNEL_ERROR = 5;

function renderRasters(layer, tiles, region, sstTiles = []) {
  const scene = { layer, tiles, scale: layer.scale, timeMs: 0 };
  return listFrames(region).map((frame) => renderLayer(scene, createLandMask(frame, sstTiles)));
}

function renderOverlays(layer, tiles, region, sstTiles = []) {
  const palette = createPalette(getColorRamp(layer.id, 'day'));
  return renderRasters(layer, tiles, region, sstTiles).map((raster) => ({
    png: encodeIndexedPng(raster, palette),
    bounds: raster.frame.bounds,
  }));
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
    ['at 60°N', { lat: 60, lon: -146.25 }],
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
        getColorRamp(layerId, 'day'),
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

  const [{ frame, pixels }] = renderRasters(layer, tiles, TILE_CORNER_REGION);

  const steps = pixels.map((pixel, index) => {
    const westPixel = index % frame.width === 0 ? pixel : pixels[index - 1];
    const northPixel = pixels[index - frame.width] ?? pixel;
    return Math.max(Math.abs(pixel - westPixel), Math.abs(pixel - northPixel));
  });
  expect(pixels.includes(TRANSPARENT_INDEX)).toBe(false);
  expect(new Set(steps)).toEqual(new Set([0, 1]));
});

test('the two images at the antimeridian meet without crossing it', () => {
  const [western, eastern] = listFrames(createRegion({ lat: 52, lon: 179.8 }, 1));

  expect([western.bounds.east, eastern.bounds.west]).toEqual([180, -180]);
  expect(western.height).toBe(eastern.height);
});

test('a value below the scale gets the first color, not transparency', () => {
  const tiles = createViewTiles('sst', TILE_CORNER_REGION, () => ({ sstF: 29 }));

  const overlays = renderOverlays(OCEAN_LAYERS.sst, tiles, TILE_CORNER_REGION);

  const [firstColor] = getColorRamp('sst', 'day');
  expect(readOverlayColor(overlays, { lat: 26, lon: -80 }).slice(0, 3)).toEqual(firstColor);
});

test('the square of a missing tile is transparent', () => {
  const [, ...tiles] = createViewTiles('waves', TILE_CORNER_REGION, () => ({ waveHeightFt: 3 }));

  const overlays = renderOverlays(OCEAN_LAYERS.waves, tiles, TILE_CORNER_REGION);

  expect(isColored(overlays, { lat: 25.98, lon: -80.02 })).toBe(false);
  expect(isColored(overlays, { lat: 25.98, lon: -79.98 })).toBe(true);
});

describe('with land west of 80.1°W', () => {
  const region = TILE_CORNER_REGION;
  const sstTiles = createViewTiles('sst', region, ({ lon }) => (lon < -80.1 ? {} : { sstF: 75 }));
  const waveTiles = createViewTiles('waves', region, ({ lon }) =>
    lon < -79.8 ? {} : { waveHeightFt: 3 },
  );
  const windTiles = createViewTiles('weather', region, () => ({ windEastKt: 9, windNorthKt: 0 }));
  const onshore = { lat: 26.1, lon: -80.12 };
  const nearshore = { lat: 26.1, lon: -80.08 };

  test.each([
    ['sst', sstTiles],
    ['waves', waveTiles],
    ['wind', windTiles],
  ])('%s ends at the shore', (layerId, tiles) => {
    const layer = OCEAN_LAYERS[layerId];

    const overlays = renderOverlays(layer, tiles, region, layer.id === 'sst' ? [] : sstTiles);

    expect(isColored(overlays, nearshore)).toBe(true);
    expect(isColored(overlays, onshore)).toBe(false);
  });

  test('waves stay in their own cells while the land mask is missing', () => {
    const overlays = renderOverlays(OCEAN_LAYERS.waves, waveTiles, region);

    expect(isColored(overlays, { lat: 26.1, lon: -79.8 })).toBe(true);
    expect(isColored(overlays, onshore)).toBe(false);
  });
});
