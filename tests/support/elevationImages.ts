import { writeArrayBuffer } from 'geotiff';

/** Returns the GeoTIFF that NCEI's image service would send for `url`. */
export function exportElevationImage(url, getElevationM, tags = {}) {
  const query = new URL(url).searchParams;
  const [west, south, east, north] = query.get('bbox').split(',').map(Number);
  const [width, height] = query.get('size').split(',').map(Number);
  const cellWidthDeg = (east - west) / width;
  const cellHeightDeg = (north - south) / height;
  const elevationsM = new Float32Array(width * height).map((_, index) =>
    getElevationM({
      lat: north - (Math.floor(index / width) + 0.5) * cellHeightDeg,
      lon: west + ((index % width) + 0.5) * cellWidthDeg,
    }),
  );
  return new Uint8Array(
    writeArrayBuffer(elevationsM, {
      width,
      height,
      ModelPixelScale: [cellWidthDeg, cellHeightDeg, 0],
      ModelTiepoint: [0, 0, 0, west, north, 0],
      GeographicTypeGeoKey: 4326,
      ...tags,
    }),
  );
}

export function serveElevations(server, getElevationM, tags?) {
  server.setResponse('DEM_global_mosaic', (url) => ({
    body: exportElevationImage(url, getElevationM, tags),
  }));
}
