import { SECOND_MS } from '../durations';
import type { TimedPosition } from '../geo';

// One step is at most 1.1 m.
const STEPS_PER_DEGREE = 100_000;
const RADIX = 36;
const ORIGIN: TimedPosition = { lat: 0, lon: 0, timeMs: 0 };
const POINT_PATTERN = /^-?[0-9a-z]+(,-?[0-9a-z]+){2}$/;

function roundPoint({ lat, lon, timeMs }: TimedPosition): number[] {
  return [lat * STEPS_PER_DEGREE, lon * STEPS_PER_DEGREE, timeMs / SECOND_MS].map(Math.round);
}

/**
 * Writes each point as `lat,lon,seconds`, in base-36 differences from the previous point, with
 * spaces between points. A point takes about 10 characters. With `previousPoint`, the result
 * continues a text that ends with that point.
 */
export function encodeTrack(points: readonly TimedPosition[], previousPoint = ORIGIN): string {
  let previousRow = roundPoint(previousPoint);
  const pointTexts = points.map(roundPoint).map((row) => {
    const deltas = row.map((value, column) => (value - previousRow[column]!).toString(RADIX));
    previousRow = row;
    return deltas.join(',');
  });
  return pointTexts.join(' ');
}

/** Returns the part of `encodedPoints` before its first malformed point. */
export function findValidPrefix(encodedPoints: string): string {
  const pointTexts = encodedPoints.split(' ');
  const malformedIndex = pointTexts.findIndex((text) => !POINT_PATTERN.test(text));
  return malformedIndex === -1 ? encodedPoints : pointTexts.slice(0, malformedIndex).join(' ');
}

/** Throws if `encodedPoints` is not a result of `encodeTrack`. */
export function decodeTrack(encodedPoints: string): TimedPosition[] {
  if (encodedPoints === '') return [];
  let latSteps = 0;
  let lonSteps = 0;
  let seconds = 0;

  return encodedPoints.split(' ').map((text, index) => {
    if (!POINT_PATTERN.test(text)) throw new Error(`encodedPoints is malformed at point ${index}`);
    const [latDelta = 0, lonDelta = 0, secondsDelta = 0] = text
      .split(',')
      .map((digits) => parseInt(digits, RADIX));
    latSteps += latDelta;
    lonSteps += lonDelta;
    seconds += secondsDelta;
    return {
      lat: latSteps / STEPS_PER_DEGREE,
      lon: lonSteps / STEPS_PER_DEGREE,
      timeMs: seconds * SECOND_MS,
    };
  });
}
