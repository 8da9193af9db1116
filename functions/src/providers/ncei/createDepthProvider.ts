import { fromArrayBuffer } from 'geotiff';
import { isAreaCovered } from '@domain/conditions/coverage';
import {
  createEmptyDepthTile,
  getDepthTileBounds,
  roundStoredDepthFt,
} from '@domain/conditions/depthTiles';
import { getCacheId } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';
import type { Bounds } from '@domain/geo';
import { METERS_PER_FOOT } from '@domain/units';
import type { HttpClient } from '../httpClient';
import type { Provider } from '../provider';
import { fillMissingValues, listCoordinates, type SourceGrid } from '../tiles/tileBuilder';

// The similar service DEM_all fills large requests with zeros.
const EXPORT_URL =
  'https://gis.ngdc.noaa.gov/arcgis/rest/services/DEM_mosaics/DEM_global_mosaic/ImageServer/exportImage';

const MIN_ELEVATION_M = -11_000;
const MAX_ELEVATION_M = 9000;

function buildExportUrl({ originLat, originLon, cellSizeDeg, rowCount, columnCount }: Tile) {
  // The box runs along the outer edges of the cells.
  const west = originLon - cellSizeDeg / 2;
  const south = originLat - cellSizeDeg / 2;
  const edgesDeg = [west, south, west + columnCount * cellSizeDeg, south + rowCount * cellSizeDeg];
  const query = new URLSearchParams({
    bbox: edgesDeg.map((degrees) => degrees.toFixed(7)).join(),
    bboxSR: '4326',
    imageSR: '4326',
    size: `${columnCount},${rowCount}`,
    format: 'tiff',
    pixelType: 'F32',
    interpolation: 'RSP_BilinearInterpolation',
    f: 'image',
  });
  return `${EXPORT_URL}?${query}`;
}

/** Throws if `bytes` is not a GeoTIFF that covers `square`. */
async function parseDepthGrid(bytes: Uint8Array, square: Bounds): Promise<SourceGrid> {
  const image = await (await fromArrayBuffer(bytes.slice().buffer)).getImage();
  const [west = NaN, south = NaN, east = NaN, north = NaN] = image.getBoundingBox();
  const coversSquare =
    west <= square.west && south <= square.south && east >= square.east && north >= square.north;
  if (!coversSquare) {
    throw new Error(`Image ${image.getBoundingBox()} does not cover ${JSON.stringify(square)}`);
  }

  const noDataValue = image.getGDALNoData();
  function convertElevation(elevationM: number): number {
    // The service writes exactly 0 where it has no data, and geotiff does so for an omitted block.
    const isFillValue = elevationM === 0 || elevationM === noDataValue;
    const isPlausible = elevationM > MIN_ELEVATION_M && elevationM < MAX_ELEVATION_M;
    return isPlausible && !isFillValue ? roundStoredDepthFt(-elevationM / METERS_PER_FOOT) : NaN;
  }

  const cellHeightDeg = (north - south) / image.getHeight();
  const cellWidthDeg = (east - west) / image.getWidth();
  const elevationsM = await image.readRasters({ samples: [0], interleave: true });
  return {
    lats: listCoordinates(north - cellHeightDeg / 2, -cellHeightDeg, image.getHeight()),
    lons: listCoordinates(west + cellWidthDeg / 2, cellWidthDeg, image.getWidth()),
    values: { depthFt: Float32Array.from(elevationsM, convertElevation) },
  };
}

export function createDepthProvider(
  httpClient: HttpClient,
  getTimeMs: () => number,
): Provider<'depth'> {
  return async (key, signal) => {
    const square = getDepthTileBounds(key);
    // A stored tile never expires, so the coverage bounds the size of the cache.
    if (!isAreaCovered(square)) throw new Error(`${getCacheId(key)} is outside the covered waters`);

    const tile = createEmptyDepthTile(key);
    const bytes = await httpClient.getBytes(buildExportUrl(tile), signal);
    fillMissingValues(tile, await parseDepthGrid(bytes, square));
    if (!tile.values.depthFt?.some(Number.isFinite)) {
      throw new Error(`The image of ${getCacheId(key)} has no elevations`);
    }
    return { source: 'NOAA NCEI', issuedAt: getTimeMs(), payload: tile };
  };
}
