import { XMLParser } from 'fast-xml-parser';
import { HOUR_MS } from '@domain/durations';
import { calculateDistanceNm } from '@domain/geo';
import { calculateTrackDistanceNm } from '@domain/tracks/trackDistance';
import { readSampleText } from './readSample';

const MIN_SEGMENT_LENGTH_NM = 2;

function readSegments(fileName) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name) => ['trk', 'trkseg', 'trkpt'].includes(name),
  });
  return parser
    .parse(readSampleText(`gpx/${fileName}`))
    .gpx.trk.flatMap(({ trkseg = [] }) => trkseg)
    .map(({ trkpt = [] }) => trkpt.map(({ lat, lon }) => ({ lat: Number(lat), lon: Number(lon) })));
}

/** The chartplotters wrote no times, so the boat is given a constant speed. */
function addTimes(positions, speedKt) {
  let lengthNm = 0;
  const points = positions.map((position, index) => {
    if (index > 0) lengthNm += calculateDistanceNm(positions[index - 1], position);
    return { ...position, timeMs: (lengthNm / speedKt) * HOUR_MS };
  });
  return { points, lengthNm };
}

describe.each(['raymarine-tracks.gpx', 'lowrance-converted.gpx'])('%s', (fileName) => {
  test.each([6, 25])('each track at %d knots is within 2%% of its plotted length', (speedKt) => {
    const errors = readSegments(fileName)
      .map((positions) => addTimes(positions, speedKt))
      .filter(({ lengthNm }) => lengthNm >= MIN_SEGMENT_LENGTH_NM)
      .map(({ points, lengthNm }) => Math.abs(calculateTrackDistanceNm(points) / lengthNm - 1));

    expect(errors.length).toBeGreaterThan(3);
    expect(Math.max(...errors)).toBeLessThan(0.02);
  });
});
