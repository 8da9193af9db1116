import {
  addJitter,
  buildTrack,
  createSTurnCourse,
  movePoint,
} from '@tests/support/syntheticTracks';
import { HOUR_MS } from '@domain/durations';
import { summarizeLiveTrack } from '@domain/tracks/liveTrack';
import { calculateTrackDistanceNm } from '@domain/tracks/trackDistance';

function buildNoisyTrack(speedKt) {
  const points = buildTrack({ speedKt, durationMs: 4 * HOUR_MS, course: createSTurnCourse(900) });
  return addJitter(points, { model: 'uniform', seed: 1 });
}

test.each([0, 2, 25])('the live distance at %d knots agrees with the final one', (speedKt) => {
  const points = buildNoisyTrack(speedKt);
  expect(summarizeLiveTrack(points).distanceNm).toBeCloseTo(calculateTrackDistanceNm(points), 1);
});

test('a track that grew in steps has the same summary as one loaded at once', () => {
  const points = buildNoisyTrack(2);
  for (let count = 1; count < points.length; count += 17)
    summarizeLiveTrack(points.slice(0, count));

  expect(summarizeLiveTrack(points)).toEqual(summarizeLiveTrack(buildNoisyTrack(2)));
});

test.each([0, 119, 120, 480])('an outlier at index %d is not drawn', (outlierIndex) => {
  const points = buildNoisyTrack(6);
  points[outlierIndex] = movePoint(points[outlierIndex], 0, 1000);

  expect(summarizeLiveTrack(points).points).toEqual(points.toSpliced(outlierIndex, 1));
});
