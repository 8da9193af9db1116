import { decode } from 'fast-png';
import { listLandIntervals } from '@domain/coastline/land';
import { createEmptyDepthTile } from '@domain/conditions/depthTiles';
import { TILE_VARIABLES } from '@domain/conditions/payloads';
import { isInBounds, normalizeLon } from '@domain/geo';
import { runStepsSync } from '@domain/steps';
import { createEmptyTile, getTileAxes } from '@functions/providers/tiles/tileBuilder';
import { paintLayer } from '@/conditions/layers/paintLayer';
import { getColorRamp } from '@/conditions/layers/palettes';
import { getKeyBounds, listViewKeys } from '@/conditions/layers/viewTiles';
import { createOverlayRenderer } from '@/map/raster/overlayRenderer';
import { createPalette } from '@/map/raster/palette';

const CELL_SIZES_DEG = { sst: 0.01, chlorophyll: 0.0375, clarity: 0.015 };
const DEPTH_CELLS_PER_SIDE = 60;

/** Creates a tile valid at time 0. `getValues(position)` returns an empty object for land. */
function createFieldTile(key, getValues, cellSizeDeg = CELL_SIZES_DEG[key.layer] ?? 0.25) {
  const variables = TILE_VARIABLES[key.layer ?? key.type];
  const tile =
    key.type === 'depth'
      ? createEmptyDepthTile(key, DEPTH_CELLS_PER_SIDE)
      : createEmptyTile(key, { cellSizeDeg, timesMs: [0], variables });
  const { lats, lons } = getTileAxes(tile);
  const cells = lats.flatMap((lat) =>
    lons.map((lon) => getValues({ lat, lon: normalizeLon(lon) })),
  );
  for (const variable of variables) {
    tile.values[variable].set(cells.map((values) => values[variable] ?? NaN));
  }
  return tile;
}

export function createViewTiles(tileLayer, region, getValues, cellSizeDeg?) {
  return listViewKeys(tileLayer, region).map((key) => ({
    key,
    tile: createFieldTile(key, getValues, cellSizeDeg),
    bounds: getKeyBounds(key),
  }));
}

/** Returns the overlays of `scene` in the day theme, as `{png, bounds}`. */
export function renderScene(scene, region, { listLand = listLandIntervals, baseMap } = {}) {
  const water = { ramp: getColorRamp(scene.layer.colors, 'day'), opacity: 1 };
  const renderImages = createOverlayRenderer(region, listLand);
  const paintWater = (raster) => paintLayer(raster, scene);
  return runStepsSync(renderImages(createPalette(water, baseMap), paintWater));
}

function projectLat(lat) {
  return Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
}

/** Returns the [red, green, blue, alpha] that a Mercator map shows for overlays of `{png, bounds}`. */
export function readOverlayColor(overlays, position) {
  const { png, bounds } = overlays.find((overlay) => isInBounds(position, overlay.bounds));
  const { width, height, data, palette } = decode(png);
  const northY = projectLat(bounds.north);
  const x = (width * (position.lon - bounds.west)) / (bounds.east - bounds.west);
  const y = (height * (northY - projectLat(position.lat))) / (northY - projectLat(bounds.south));
  return palette[data[Math.floor(y) * width + Math.floor(x)]];
}
