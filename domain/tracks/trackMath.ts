import { METERS_PER_NM, NM_PER_DEGREE_LAT, normalizeLon, type Position } from '../geo';

const METERS_PER_DEGREE = NM_PER_DEGREE_LAT * METERS_PER_NM;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A planar approximation for nearby positions, which the filters compare many times per point. */
export function estimateDistanceM(from: Position, to: Position): number {
  const lonScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return (
    Math.hypot(to.lat - from.lat, normalizeLon(to.lon - from.lon) * lonScale) * METERS_PER_DEGREE
  );
}

/** Moves `origin` by the weighted sum of its offsets to `positions`. Safe at the antimeridian. */
export function blendPositions(
  origin: Position,
  positions: readonly Position[],
  getWeight: (index: number) => number,
): Position {
  let { lat, lon } = origin;
  positions.forEach((position, index) => {
    const weight = getWeight(index);
    lat += weight * (position.lat - origin.lat);
    lon += weight * normalizeLon(position.lon - origin.lon);
  });
  return { lat, lon: normalizeLon(lon) };
}

/** Returns the lower median, or 0 if `values` is empty. */
export function calculateMedian(values: readonly number[]): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) / 2)] ?? 0;
}
