import { SECOND_MS } from '../durations';
import type { TimedPosition } from '../geo';
import { addVectors, calculateLength, type Vector } from './trackMath';

// Jitter lengthens a leg of 15 standard deviations by less than 0.5%.
const MIN_LENGTH_TO_JITTER_RATIO = 15;
// A smaller target needs longer chords, which flatten S-turns.
const TARGET_ERROR_RAD = 0.14;
const MAX_CHORD_DURATION_MS = 220 * SECOND_MS;

export type Leg = { from: TimedPosition; to: TimedPosition; offset: Vector };

/** `errorRad` is the standard deviation of `direction`, or 0 if that is the leg's own. */
export type Course = { leg: Leg; direction: Vector; errorRad: number };

/**
 * Estimates the boat's course during each leg. Jitter distorts the direction of a short leg, so
 * ever longer chords around that leg are summed until their direction is precise enough.
 */
export function estimateCourses(legs: readonly Leg[], jitterM: number): Course[] {
  // A chord ends at a long leg: a gap or a fast run says nothing about the course next to it.
  const shortLegs = legs.map((leg) =>
    calculateLength(leg.offset) < MIN_LENGTH_TO_JITTER_RATIO * jitterM ? leg : undefined,
  );

  return legs.map((leg, index) => {
    let course: Course = { leg, direction: leg.offset, errorRad: 0 };
    if (!shortLegs[index]) return course;

    let chord = leg.offset;
    let direction = { x: 0, y: 0 };
    for (let chordCount = 1; ; chordCount++) {
      const before = shortLegs[index - chordCount];
      const after = shortLegs[index + chordCount];
      if (!before || !after) return course;
      if (after.to.timeMs - before.from.timeMs > MAX_CHORD_DURATION_MS) return course;
      chord = addVectors(chord, addVectors(before.offset, after.offset));
      direction = addVectors(direction, chord);
      const errorRad = Math.atan2(jitterM * Math.sqrt(2 * chordCount), calculateLength(direction));
      course = { leg, direction, errorRad };
      if (errorRad <= TARGET_ERROR_RAD) return course;
    }
  });
}
