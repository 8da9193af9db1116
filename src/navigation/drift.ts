import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  METERS_PER_NM,
  movePosition,
  RADIANS_PER_DEGREE,
  type Position,
  type TimedPosition,
} from '@domain/geo';

const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
const SAMPLE_WINDOW_MS = 5 * MINUTE_MS;
const SEGMENT_DURATION_MS = 45 * SECOND_MS;
// A single segment can include the end of a run under power.
const MIN_SEGMENT_COUNT = 2;
const MAX_DRIFT_SPEED_KT = 3;
// A shorter displacement is GPS noise.
const MIN_DISPLACEMENT_NM = 15 / METERS_PER_NM;
// A segment belongs to the drift if their velocities differ by less than the larger of these.
const VELOCITY_TOLERANCE = { fraction: 0.5, minKt: 0.3 };

// A drift applies for this long after it was measured, and within this distance of its end.
const DRIFT_LIFETIME_MS = 20 * MINUTE_MS;
const DRIFT_RADIUS_NM = 1.5;

// Long enough to stop the boat and get the lines down before the mark.
const LEAD_DURATION_MS = 3 * MINUTE_MS;

/** `directionDeg` is the direction of travel, in degrees true. */
type Velocity = { speedKt: number; directionDeg: number };

/** `isActive` is false once the boat has stopped drifting. */
export type Drift = Velocity & { end: TimedPosition; isActive: boolean };

function measureVelocity(from: TimedPosition, to: TimedPosition): Velocity {
  return {
    speedKt: (calculateDistanceNm(from, to) * HOUR_MS) / (to.timeMs - from.timeMs),
    directionDeg: calculateBearingDeg(from, to),
  };
}

/** Splits `velocity` into its components along and across the direction of `reference`. */
function resolveVelocity({ speedKt, directionDeg }: Velocity, reference: Velocity) {
  const angleRad = (directionDeg - reference.directionDeg) * RADIANS_PER_DEGREE;
  return { alongKt: speedKt * Math.cos(angleRad), acrossKt: speedKt * Math.sin(angleRad) };
}

function isSimilarVelocity(velocity: Velocity, reference: Velocity): boolean {
  const { alongKt, acrossKt } = resolveVelocity(velocity, reference);
  const { fraction, minKt } = VELOCITY_TOLERANCE;
  const differenceKt = Math.hypot(alongKt - reference.speedKt, acrossKt);
  return differenceKt <= Math.max(minKt, reference.speedKt * fraction);
}

/** Averages the latest of `samples` for as long as their motion is slow and steady. */
function measureDrift(samples: readonly TimedPosition[], end: TimedPosition): Drift | null {
  let start = end;
  let segmentCount = 0;
  for (const sample of [...samples].reverse()) {
    const durationMs = start.timeMs - sample.timeMs;
    if (durationMs < SEGMENT_DURATION_MS) continue;
    const segment = measureVelocity(sample, start);
    const hasGap = durationMs > 2 * SEGMENT_DURATION_MS;
    const isSteady = segmentCount === 0 || isSimilarVelocity(segment, measureVelocity(start, end));
    if (hasGap || !isSteady || segment.speedKt > MAX_DRIFT_SPEED_KT) break;
    start = sample;
    segmentCount += 1;
  }
  if (segmentCount < MIN_SEGMENT_COUNT) return null;
  if (calculateDistanceNm(start, end) < MIN_DISPLACEMENT_NM) return null;
  return { ...measureVelocity(start, end), end, isActive: true };
}

function isDriftApplicable({ end }: Drift, fix: TimedPosition): boolean {
  const ageMs = Math.abs(fix.timeMs - end.timeMs);
  return ageMs <= DRIFT_LIFETIME_MS && calculateDistanceNm(end, fix) <= DRIFT_RADIUS_NM;
}

/** Idling back to the start is slow and steady too, but faster than the drift and against it. */
function isReturnRun(velocity: Velocity, drift: Drift): boolean {
  return velocity.speedKt > drift.speedKt && resolveVelocity(velocity, drift).alongKt < 0;
}

/**
 * Returns a function that takes each fix and returns the present drift, or the last one while the
 * boat returns to its start. The result changes identity at most once per `SAMPLE_INTERVAL_MS`.
 */
export function createDriftTracker(): (fix: TimedPosition) => Drift | null {
  let samples: TimedPosition[] = [];
  let drift: Drift | null = null;

  return (fix) => {
    const intervalMs = fix.timeMs - (samples.at(-1)?.timeMs ?? -Infinity);
    if (Math.abs(intervalMs) < SAMPLE_INTERVAL_MS) return drift;
    samples = [...samples, fix].filter(
      ({ timeMs }) => timeMs <= fix.timeMs && fix.timeMs - timeMs <= SAMPLE_WINDOW_MS,
    );

    const previous = drift && isDriftApplicable(drift, fix) ? { ...drift, isActive: false } : null;
    const measured = measureDrift(samples, fix);
    drift = !measured || (previous && isReturnRun(measured, previous)) ? previous : measured;
    return drift;
  };
}

/** Returns where to stop so that `drift` crosses `mark`, unless it was measured far from there. */
export function calculateDriftStart(drift: Drift, mark: Position): Position | undefined {
  if (calculateDistanceNm(drift.end, mark) > DRIFT_RADIUS_NM) return undefined;
  const leadDistanceNm = (drift.speedKt * LEAD_DURATION_MS) / HOUR_MS;
  return movePosition(mark, drift.directionDeg + 180, leadDistanceNm);
}
