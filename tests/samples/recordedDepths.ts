import { gunzipSync } from 'node:zlib';
import { exportElevationImage } from '@tests/support/elevationImages';
import { readSampleBytes } from './readSample';

export const OCRACOKE_EXPORT_PATH = 'depth/ncei-export-ocracoke-hatteras-3s.tiff';

const CELLS_PER_DEGREE = 240;
const RECORDED_SQUARE_NAMES = ['27_-83', '27_-84', '38_-73', '38_-74', '39_-73', '39_-74'];

/** A file has rows of differences from south to north. */
function readSquare(name) {
  const bytes = gunzipSync(readSampleBytes(`depth/global-mosaic-15s-${name}.gz`));
  const elevationsM = new Int16Array(Uint8Array.from(bytes).buffer);
  for (let index = 0; index < elevationsM.length; index++) {
    if (index % CELLS_PER_DEGREE > 0) elevationsM[index] += elevationsM[index - 1];
  }
  return elevationsM;
}

/** Answers `url` with recorded values of the mosaic off Tampa Bay and New Jersey, and 0 elsewhere. */
export function exportRecordedMosaic(url) {
  const squares = new Map(RECORDED_SQUARE_NAMES.map((name) => [name, readSquare(name)]));
  const getCellIndex = (degrees) => Math.floor((degrees - Math.floor(degrees)) * CELLS_PER_DEGREE);
  return exportElevationImage(url, ({ lat, lon }) => {
    const elevationsM = squares.get(`${Math.floor(lat)}_${Math.floor(lon)}`);
    return elevationsM?.[getCellIndex(lat) * CELLS_PER_DEGREE + getCellIndex(lon)] ?? 0;
  });
}
