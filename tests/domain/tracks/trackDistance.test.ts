import {
  addJitter,
  buildTrack,
  createCircleCourse,
  createReversingCourse,
  createSTurnCourse,
  createZigzagCourse,
  movePoint,
} from '@tests/support/syntheticTracks';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { METERS_PER_NM } from '@domain/geo';
import { calculateTrackDistanceNm } from '@domain/tracks/trackDistance';

const MAX_ANCHOR_DISTANCE_NM = 0.05;

function expectDistance(points, expectedNm, tolerance = 0.02) {
  expect(Math.abs(calculateTrackDistanceNm(points) / expectedNm - 1)).toBeLessThan(tolerance);
}

function addOutliers(points, indexes, offsetM) {
  return points.map((point, index) =>
    indexes.includes(index) ? movePoint(point, 0, offsetM) : point,
  );
}

/** Joins straight legs, each given as `[speedKt, minutes]`. */
function buildLegs(...legs) {
  return legs.reduce((points, [speedKt, minutes]) => {
    const origin = points.at(-1);
    const leg = buildTrack({
      speedKt,
      durationMs: minutes * MINUTE_MS,
      origin,
      startMs: origin?.timeMs,
    });
    return [...points.slice(0, -1), ...leg];
  }, []);
}

describe.each([
  { model: 'uniform', seconds: 30, seedCount: 40 },
  { model: 'gaussian', seconds: 30, seedCount: 40 },
  { model: 'uniform', seconds: 5, seedCount: 3 },
  { model: 'gaussian', seconds: 1, seedCount: 1 },
  { model: 'gaussian', seconds: 120, seedCount: 20 },
])('with 10 m of $model jitter and a fix every $seconds s', ({ model, seconds, seedCount }) => {
  function buildNoisyTracks(options) {
    const points = buildTrack({ ...options, intervalMs: seconds * SECOND_MS });
    return Array.from({ length: seedCount }, (_, seed) => addJitter(points, { model, seed }));
  }

  test('an hour at anchor adds under 0.05 nm', () => {
    for (const points of buildNoisyTracks({ speedKt: 0 })) {
      expect(calculateTrackDistanceNm(points)).toBeLessThan(MAX_ANCHOR_DISTANCE_NM);
    }
  });

  test.each([2, 7, 60])('an hour at %d knots measures within 2%%', (speedKt) => {
    for (const points of buildNoisyTracks({ speedKt })) expectDistance(points, speedKt);
  });

  test.each([2, 60])('a 20-minute gap at %d knots loses no distance', (speedKt) => {
    for (const points of buildNoisyTracks({ speedKt })) {
      const keptCount = Math.floor(points.length / 3);
      expectDistance([...points.slice(0, keptCount), ...points.slice(-keptCount)], speedKt);
    }
  });
});

describe.each([
  ['the first point', [0]],
  ['the second point', [1]],
  ['the last point', [120]],
  ['three consecutive points', [50, 51, 52]],
  ['alternating points', [10, 12, 14]],
  ['the first point and a later one', [0, 30]],
])('with outliers at %s', (_name, indexes) => {
  test.each([100, 500, 5000, 1_000_000])(
    'an error of %d m at anchor adds no distance',
    (offsetM) => {
      expect(
        calculateTrackDistanceNm(addOutliers(buildTrack({ speedKt: 0 }), indexes, offsetM)),
      ).toBe(0);
    },
  );

  test.each([
    [2, 500],
    [20, 2000],
    [60, 10_000],
  ])('at %d knots, an error of %d m adds no distance', (speedKt, offsetM) => {
    expectDistance(addOutliers(buildTrack({ speedKt }), indexes, offsetM), speedKt, 0.01);
  });
});

test('ten minutes of fixes 50 km off add no distance', () => {
  const indexes = Array.from({ length: 20 }, (_, index) => 50 + index);
  expectDistance(addOutliers(buildTrack({ speedKt: 20 }), indexes, 50_000), 20);
});

test.each([
  ['drifts at 0.3 knots', { speedKt: 0.3 }],
  ['trolling passes with U-turns', { speedKt: 2, course: createReversingCourse(926) }],
  ['right-angle turns at speed', { speedKt: 30, course: createZigzagCourse(926) }],
  ['crossings of the antimeridian', { speedKt: 20, origin: { lat: 52, lon: -179.9 } }],
])('%s measure within 2%%', (_name, options) => {
  expectDistance(buildTrack(options), options.speedKt);
});

describe.each([
  ['circles', createCircleCourse],
  ['S-turns', createSTurnCourse],
])('trolling in %s at 2 knots', (_name, createCourse) => {
  const buildTurns = (radiusM) => buildTrack({ speedKt: 2, course: createCourse(radiusM) });

  test.each([40, 50, 100, 300])(
    'a radius of %d m with no jitter measures within 1%%',
    (radiusM) => {
      expectDistance(buildTurns(radiusM), 2, 0.01);
    },
  );

  test.each([
    [100, 'uniform'],
    [200, 'gaussian'],
  ])('a radius of %d m with 10 m of %s jitter measures within 2%%', (radiusM, model) => {
    for (let seed = 0; seed < 40; seed++) {
      expectDistance(addJitter(buildTurns(radiusM), { model, seed }), 2);
    }
  });
});

test('circling a buoy at a distance of 30 m is not a stop', () => {
  const points = buildTrack({ speedKt: 2, course: createCircleCourse(30) });
  expectDistance(addJitter(points, { model: 'gaussian', seed: 1, amplitudeM: 3 }), 2);
});

test('an hour of swinging 25 m to each side of the anchor adds under 0.05 nm', () => {
  const points = buildTrack({ speedKt: 0 }).map((point, index) =>
    movePoint(point, 25 * Math.sin(index / 2), 0),
  );
  expect(calculateTrackDistanceNm(points)).toBeLessThan(MAX_ANCHOR_DISTANCE_NM);
});

test('the first four minutes at the dock add no distance', () => {
  const points = buildTrack({ speedKt: 0, durationMs: 4 * MINUTE_MS });
  expect(calculateTrackDistanceNm(addJitter(points, { model: 'uniform', seed: 1 }))).toBe(0);
});

describe.each([0.5, 2, 60])('a short clean track at %d knots', (speedKt) => {
  test.each([2, 3, 5, 12, 25])('of %d points measures within 0.5%%', (pointCount) => {
    const points = buildTrack({ speedKt }).slice(0, pointCount);
    expectDistance(points, (speedKt * (pointCount - 1)) / 120, 0.005);
  });
});

test.each([
  { speedsKt: [5, 25] },
  { speedsKt: [25, 5, 5] },
  { speedsKt: [60, 46, 34, 38, 34, 36, 24, 28] },
])('legs at $speedsKt knots lose neither end as an outlier', ({ speedsKt }) => {
  const points = buildLegs(...speedsKt.map((speedKt) => [speedKt, 0.5]));
  expectDistance(points, speedsKt.reduce((sum, speedKt) => sum + speedKt) / 120, 0.005);
});

test('a gap between two turns counts as a straight line', () => {
  const [first, second, ...laterPoints] = buildTrack({ speedKt: 0 });
  const [third, last] = laterPoints.slice(-2);
  const points = [
    movePoint(first, 80, -60),
    second,
    movePoint(third, 0, 9800),
    movePoint(last, 80, 9860),
  ];
  expectDistance(points, 10_000 / METERS_PER_NM, 0.005);
});

test('short runs between stops count in full', () => {
  const points = buildLegs([30, 1], [0, 20], [30, 0.5], [0, 20], [30, 1.5]);
  expectDistance(addJitter(points, { model: 'uniform', seed: 1 }), 1.5);
});

test('duplicate and unordered points do not change the distance', () => {
  const points = buildTrack({ speedKt: 20 });
  expect(calculateTrackDistanceNm([...points, ...points].reverse())).toBe(
    calculateTrackDistanceNm(points),
  );
});

test('a point with a NaN coordinate is ignored', () => {
  expectDistance(addOutliers(buildTrack({ speedKt: 20 }), [5], NaN), 20);
});

test('two points measure a straight line', () => {
  expectDistance(buildTrack({ speedKt: 20, intervalMs: 60 * MINUTE_MS }), 20);
});

test.each([0, 1])('%d points measure 0 nm', (pointCount) => {
  expect(calculateTrackDistanceNm(buildTrack({ speedKt: 20 }).slice(0, pointCount))).toBe(0);
});
