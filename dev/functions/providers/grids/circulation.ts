import { DAY_MS } from '@domain/durations';
import type { Position } from '@domain/geo';

const { PI, ceil, cos, exp, hypot, round, sin, tanh } = Math;

// The Loop Current and the Gulf Stream, downstream, as [lat, lon].
// prettier-ignore
const STREAM_PATH = [
  [17.5, -82], [19, -85], [21.5, -86], [23.5, -86.9], [25.3, -87.7], [26.6, -87.1], [26.8, -85.9],
  [25.6, -84.9], [24.2, -84], [23.8, -82.4], [24.2, -80.7], [25.3, -79.7], [27.5, -79.6],
  [30, -79.7], [31.6, -78.9], [33, -76.9], [35, -74.8], [36.6, -73], [37.4, -70.6], [37.3, -68.4],
  [38.6, -66.2], [38.9, -63.8], [38, -61.6], [39.4, -58.5], [40.5, -53],
] as const;
const STREAM_RADIUS_DEG = 0.55;
const STREAM_SPEED_KT = 3.2;

// `polarity` is 1 for a warm, clockwise eddy and -1 for a cold, counterclockwise one.
const EDDIES = [
  { lat: 39.05, lon: -71.75, radiusDeg: 0.7, polarity: 1 }, // Its edge crosses Hudson Canyon.
  { lat: 40, lon: -66.8, radiusDeg: 0.6, polarity: 1 },
  { lat: 35.4, lon: -70.4, radiusDeg: 0.8, polarity: -1 },
  { lat: 31, lon: -76.2, radiusDeg: 0.7, polarity: -1 },
  { lat: 27.7, lon: -84.3, radiusDeg: 0.4, polarity: 1 }, // West of Tampa Bay.
  { lat: 25.2, lon: -86.3, radiusDeg: 0.8, polarity: 1 },
  { lat: 26.2, lon: -90.6, radiusDeg: 1.2, polarity: 1 },
  { lat: 28, lon: -88, radiusDeg: 0.5, polarity: -1 },
  { lat: 24, lon: -94.5, radiusDeg: 1, polarity: -1 },
  { lat: 32.4, lon: -119.2, radiusDeg: 0.7, polarity: 1 },
  { lat: 36.4, lon: -124, radiusDeg: 0.8, polarity: -1 },
  { lat: 19.6, lon: -157.2, radiusDeg: 0.6, polarity: -1 },
];
const EDDY_SPEED_KT = 3;
const EDDY_ROTATION_RAD = 4;

// A Gaussian is negligible beyond this squared distance in radii.
const MAX_SQUARED_DISTANCE = 9;

// Each divides 360°, so the fields are continuous at the antimeridian.
const VORTEX_DIAMETERS_DEG = [0.36, 0.6, 1, 1.6, 2.25];
const VORTEX_ROTATION_RAD = 1.5;

const STREAM_SEGMENTS = STREAM_PATH.slice(1).flatMap(([endLat, endLon], pathIndex) => {
  const [startLat, startLon] = STREAM_PATH[pathIndex]!;
  const segmentCount = ceil(hypot(endLat - startLat, endLon - startLon) / STREAM_RADIUS_DEG);
  const northDeg = (endLat - startLat) / segmentCount;
  const eastDeg = (endLon - startLon) / segmentCount;
  return Array.from({ length: segmentCount }, (_, index) => ({
    lat: startLat + (index + 0.5) * northDeg,
    lon: startLon + (index + 0.5) * eastDeg,
    northDeg,
    eastDeg,
  }));
});

/** `anomaly` is about 1 in the stream and in warm eddies, -1 in cold eddies and 0 elsewhere. */
export function calculateCirculation({ lat, lon }: Position) {
  let eastKt = 0;
  let northKt = 0;
  for (const segment of STREAM_SEGMENTS) {
    const weight = calculateGaussian(lat - segment.lat, lon - segment.lon, STREAM_RADIUS_DEG);
    if (weight === 0) continue;
    const speedKtPerDeg = (STREAM_SPEED_KT * weight) / (STREAM_RADIUS_DEG * PI ** 0.5);
    eastKt += speedKtPerDeg * segment.eastDeg;
    northKt += speedKtPerDeg * segment.northDeg;
  }
  let anomaly = addFront(hypot(eastKt, northKt) / STREAM_SPEED_KT, 0.3);

  for (const eddy of EDDIES) {
    const weight = calculateGaussian(lat - eddy.lat, lon - eddy.lon, eddy.radiusDeg);
    if (weight === 0) continue;
    const speedKtPerDeg = (eddy.polarity * EDDY_SPEED_KT * weight) / eddy.radiusDeg;
    eastKt += speedKtPerDeg * (lat - eddy.lat);
    northKt -= speedKtPerDeg * (lon - eddy.lon);
    anomaly += 0.7 * eddy.polarity * addFront(weight, 0.35);
  }
  return { eastKt, northKt, anomaly };
}

/** Steepens `value`, in [0, 1], around `threshold`, as at the boundary of two water masses. */
export function addFront(value: number, threshold: number): number {
  return 0.5 * value + 0.25 * (1 + tanh((value / threshold - 1) * 6));
}

/**
 * Returns where the water at `position` came from. Sampling a smooth field there draws it out into
 * meanders, filaments and spirals that change from day to day.
 */
export function calculateAdvectedPosition(position: Position, timeMs: number): Position {
  let origin = position;
  for (const eddy of EDDIES) {
    const radiusDeg = 1.2 * eddy.radiusDeg;
    const weight = calculateGaussian(origin.lat - eddy.lat, origin.lon - eddy.lon, radiusDeg);
    if (weight === 0) continue;
    origin = rotatePosition(origin, eddy, eddy.polarity * EDDY_ROTATION_RAD * weight);
  }
  for (const diameterDeg of VORTEX_DIAMETERS_DEG) {
    origin = applyVortexLattice(origin, diameterDeg, timeMs);
  }
  return origin;
}

// Each square of the lattice holds one vortex, whose rotation falls to zero at its rim.
function applyVortexLattice(position: Position, diameterDeg: number, timeMs: number): Position {
  const lat = round(position.lat / diameterDeg) * diameterDeg;
  const lon = round(position.lon / diameterDeg) * diameterDeg;
  const squaredDistance =
    ((position.lat - lat) ** 2 + (position.lon - lon) ** 2) / (diameterDeg / 2) ** 2;
  if (squaredDistance >= 1) return position;

  const pseudorandomPhase = 9000 * sin((lon * PI) / 180 + lat * diameterDeg);
  const angleRad = VORTEX_ROTATION_RAD * sin(pseudorandomPhase + timeMs / (5 * DAY_MS));
  return rotatePosition(position, { lat, lon }, angleRad * (1 - squaredDistance) ** 2);
}

function rotatePosition(position: Position, center: Position, angleRad: number): Position {
  const northDeg = position.lat - center.lat;
  const eastDeg = position.lon - center.lon;
  return {
    lat: center.lat + eastDeg * sin(angleRad) + northDeg * cos(angleRad),
    lon: center.lon + eastDeg * cos(angleRad) - northDeg * sin(angleRad),
  };
}

function calculateGaussian(northDeg: number, eastDeg: number, radiusDeg: number): number {
  const squaredDistance = (northDeg * northDeg + eastDeg * eastDeg) / (radiusDeg * radiusDeg);
  return squaredDistance > MAX_SQUARED_DISTANCE ? 0 : exp(-squaredDistance);
}
