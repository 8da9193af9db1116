import { DAY_MS, MINUTE_MS } from '@domain/durations';
import { findTrackEndAt, splitTrackAtGaps } from '@domain/tracks/trackParts';

const buildPoints = (minutes) =>
  minutes.map((minute) => ({ lat: 27, lon: -82, timeMs: minute * MINUTE_MS }));

test.each([
  ['an hour with no fix splits a track', [0, 1, 2, 62, 63], [3, 2]],
  ['five minutes with no fix do not split a track', [0, 1, 2, 7, 8], [5]],
  ['a track with a point every 15 minutes has no gaps', [0, 15, 30, 45], [4]],
])('%s', (_name, minutes, expectedLengths) => {
  expect(splitTrackAtGaps(buildPoints(minutes)).map(({ length }) => length)).toEqual(
    expectedLengths,
  );
});

describe('findTrackEndAt', () => {
  const points = buildPoints([0, 10, 20, 30]);

  test('returns the last point within the trip', () => {
    expect(findTrackEndAt(points, { startAt: 0, endAt: 25 * MINUTE_MS })).toBe(20 * MINUTE_MS);
  });

  test('trims nothing from a trip that ends after its track', () => {
    expect(findTrackEndAt(points, { startAt: 0, endAt: 31 * MINUTE_MS })).toBeUndefined();
  });

  test('follows a trip that was moved to another day', () => {
    const times = { startAt: 3 * DAY_MS, endAt: 3 * DAY_MS + 25 * MINUTE_MS };
    expect(findTrackEndAt(points, times)).toBe(20 * MINUTE_MS);
  });
});
