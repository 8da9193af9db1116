import { buildTrack } from '@tests/support/syntheticTracks';
import { HOUR_MS } from '@domain/durations';
import { calculateDistanceNm, METERS_PER_NM } from '@domain/geo';
import { decodeTrack, encodeTrack } from '@domain/tracks/trackCodec';

const longTrack = buildTrack({ speedKt: 25, durationMs: 30 * HOUR_MS });

test('positions in every hemisphere survive a round trip', () => {
  const points = [
    { lat: 27.60001, lon: -82.8, timeMs: 1_780_000_000_000 },
    { lat: -45.5, lon: 179.99999, timeMs: 1_780_000_030_000 },
    { lat: 0, lon: -180, timeMs: 1_780_000_010_000 },
  ];
  expect(decodeTrack(encodeTrack(points))).toEqual(points);
});

test('an empty track survives a round trip', () => {
  expect(decodeTrack(encodeTrack([]))).toEqual([]);
});

test('rounding errors do not accumulate over 30 hours', () => {
  const lastPoint = decodeTrack(encodeTrack(longTrack)).at(-1);
  expect(calculateDistanceNm(lastPoint, longTrack.at(-1)) * METERS_PER_NM).toBeLessThan(1);
});

test('a track encoded in two parts has the text of the whole', () => {
  const firstText = encodeTrack(longTrack.slice(0, 100));
  const secondText = encodeTrack(longTrack.slice(100), longTrack[99]);
  expect(`${firstText} ${secondText}`).toBe(encodeTrack(longTrack));
});

test('a 30-hour track takes under 40 KB', () => {
  expect(encodeTrack(longTrack).length).toBeLessThan(40_000);
});

test('truncated text is an error', () => {
  expect(() => decodeTrack('1,2,3 4,5')).toThrow('malformed at point 1');
});
