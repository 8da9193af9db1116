import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { calculateBearingDeg, calculateDistanceNm } from '@domain/geo';
import { addJitter, buildTrack } from '@tests/support/syntheticTracks';
import { calculateDriftStart, createDriftTracker } from '@/navigation/drift';

const DRIFT_LEG = { speedKt: 1.2, courseDeg: 135, minutes: 4 };

/** Builds a fix per second along consecutive `legs`. */
function buildFixes(legs) {
  return legs.reduce((fixes, { speedKt, courseDeg, minutes }) => {
    const courseRad = (courseDeg * Math.PI) / 180;
    const legFixes = buildTrack({
      speedKt,
      durationMs: minutes * MINUTE_MS,
      intervalMs: SECOND_MS,
      course: (distanceM) => [distanceM * Math.sin(courseRad), distanceM * Math.cos(courseRad)],
      origin: fixes.at(-1),
      startMs: fixes.at(-1)?.timeMs,
    });
    return [...fixes, ...legFixes];
  }, []);
}

const trackFixes = (fixes) => fixes.map(createDriftTracker());
const trackLegs = (...legs) => trackFixes(buildFixes(legs)).at(-1);

function expectVelocity(drift, { speedKt, courseDeg }) {
  expect(Math.abs(drift.speedKt - speedKt)).toBeLessThan(0.15);
  expect(Math.abs(drift.directionDeg - courseDeg)).toBeLessThan(8);
}

test('a drift is measured through GPS noise', () => {
  const fixes = addJitter(buildFixes([DRIFT_LEG]), { model: 'uniform', seed: 1 });

  expectVelocity(trackFixes(fixes).at(-1), DRIFT_LEG);
});

test('a drift excludes the run that preceded it', () => {
  const drift = trackLegs(
    { speedKt: 20, courseDeg: 300, minutes: 3 },
    { ...DRIFT_LEG, minutes: 2 },
  );

  expectVelocity(drift, DRIFT_LEG);
});

test('a drift replaces a slow approach from the opposite direction', () => {
  const drift = trackLegs({ speedKt: 2.5, courseDeg: 315, minutes: 3 }, DRIFT_LEG);

  expectVelocity(drift, DRIFT_LEG);
});

test.each([
  ['at anchor', { ...DRIFT_LEG, speedKt: 0 }],
  ['while trolling', { ...DRIFT_LEG, speedKt: 6 }],
  ['in the first minute', { ...DRIFT_LEG, minutes: 1 }],
])('there is no drift %s', (_name, leg) => {
  expect(trackLegs(leg)).toBeNull();
});

test.each([2.5, 15])('the drift is kept during a return at %d knots', (speedKt) => {
  const drift = trackLegs(DRIFT_LEG, { speedKt, courseDeg: 315, minutes: 3 });

  expectVelocity(drift, DRIFT_LEG);
  expect(drift.isActive).toBe(false);
});

test('the drift is dropped once the boat has left the area', () => {
  expect(trackLegs(DRIFT_LEG, { speedKt: 30, courseDeg: 0, minutes: 5 })).toBeNull();
});

describe('the start of the next drift', () => {
  const mark = { lat: 27.602, lon: -82.8 };

  test('is three minutes of drift before the mark', () => {
    const start = calculateDriftStart(trackLegs(DRIFT_LEG), mark);

    expect(calculateBearingDeg(start, mark)).toBeCloseTo(135, 0);
    expect(calculateDistanceNm(start, mark)).toBeCloseTo(0.06);
  });

  test('is not offered for a mark 6 nm away', () => {
    expect(calculateDriftStart(trackLegs(DRIFT_LEG), { ...mark, lat: 27.7 })).toBeUndefined();
  });
});
