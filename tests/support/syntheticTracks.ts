import { HOUR_MS, SECOND_MS } from '@domain/durations';
import { METERS_PER_NM, NM_PER_DEGREE_LAT, normalizeLon } from '@domain/geo';

const METERS_PER_DEGREE = NM_PER_DEGREE_LAT * METERS_PER_NM;

export const TRACK_START_MS = Date.UTC(2026, 5, 15, 12);

/** Returns a deterministic generator of numbers in (0, 1), by the Park-Miller method. */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 1_234_567_891) % modulus;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

export function movePoint(point, eastM, northM) {
  const lonScale = Math.cos((point.lat * Math.PI) / 180);
  const lon = normalizeLon(point.lon + eastM / METERS_PER_DEGREE / lonScale);
  return { ...point, lat: point.lat + northM / METERS_PER_DEGREE, lon };
}

// A course maps the distance traveled to [east, north], all in meters.
const followLine = (distanceM) => [-0.8 * distanceM, 0.6 * distanceM];

export const createCircleCourse = (radiusM) => (distanceM) => [
  radiusM * Math.sin(distanceM / radiusM),
  radiusM * Math.cos(distanceM / radiusM),
];

/** Alternates left and right half circles. */
export const createSTurnCourse = (radiusM) => (distanceM) => {
  const turnIndex = Math.floor(distanceM / radiusM / Math.PI);
  const angleRad = distanceM / radiusM - turnIndex * Math.PI;
  return [
    radiusM * (2 * turnIndex + 1 - Math.cos(angleRad)),
    radiusM * Math.sin(distanceM / radiusM),
  ];
};

/** Turns 90° after each leg. */
export const createZigzagCourse = (legM) => (distanceM) => [
  distanceM / Math.SQRT2,
  Math.abs((distanceM % (2 * legM)) - legM) / Math.SQRT2,
];

/** Turns 180° after each leg. */
export const createReversingCourse = (legM) => (distanceM) => [
  0,
  Math.abs((distanceM % (2 * legM)) - legM),
];

export function buildTrack({
  speedKt,
  durationMs = HOUR_MS,
  intervalMs = 30 * SECOND_MS,
  course = followLine,
  origin = { lat: 27.6, lon: -82.8 },
  startMs = TRACK_START_MS,
}) {
  return Array.from({ length: Math.floor(durationMs / intervalMs) + 1 }, (_, index) => {
    const elapsedMs = index * intervalMs;
    const [eastM, northM] = course((speedKt * METERS_PER_NM * elapsedMs) / HOUR_MS);
    return movePoint({ ...origin, timeMs: startMs + elapsedMs }, eastM, northM);
  });
}

/** Each model returns one coordinate's error, for an amplitude of 1. */
const JITTER_MODELS = {
  none: () => 0,
  uniform: (random) => 2 * random() - 1,
  gaussian: (random) => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random()),
};

export function addJitter(points, { model, seed, amplitudeM = 10 }) {
  const random = createRandom(seed);
  const drawErrorM = () => amplitudeM * JITTER_MODELS[model](random);
  return points.map((point) => movePoint(point, drawErrorM(), drawErrorM()));
}
