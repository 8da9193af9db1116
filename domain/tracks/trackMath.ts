import {
  METERS_PER_NM,
  NM_PER_DEGREE_LAT,
  normalizeLon,
  RADIANS_PER_DEGREE,
  type Position,
} from '../geo';

const METERS_PER_DEGREE = NM_PER_DEGREE_LAT * METERS_PER_NM;

/** Meters east and north. */
export type Vector = { x: number; y: number };

/** A planar approximation for nearby positions, which the filters compare many times per point. */
export function estimateOffset(from: Position, to: Position): Vector {
  const lonScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return {
    x: normalizeLon(to.lon - from.lon) * lonScale * METERS_PER_DEGREE,
    y: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

export function addVectors(first: Vector, second: Vector): Vector {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function calculateLength({ x, y }: Vector): number {
  return Math.hypot(x, y);
}

export function estimateDistanceM(from: Position, to: Position): number {
  return calculateLength(estimateOffset(from, to));
}

export function estimatePathLengthM(positions: readonly Position[]): number {
  return positions.reduce(
    (totalM, position, index) =>
      totalM + estimateDistanceM(positions[index - 1] ?? position, position),
    0,
  );
}

/** Returns the counterclockwise angle from `from` to `to`, in [-π, π]. */
export function calculateAngleRad(from: Vector, to: Vector): number {
  return Math.atan2(from.x * to.y - from.y * to.x, from.x * to.x + from.y * to.y);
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
