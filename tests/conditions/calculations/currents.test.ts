import { HOUR_MS } from '@domain/durations';
import { calculateCurrentState } from '@/conditions/calculations/currents';

const EVENTS = [
  { kind: 'slack', timeMs: 0, speedKt: 0 },
  { kind: 'flood', timeMs: 3 * HOUR_MS, speedKt: 2, towardDeg: 40 },
  { kind: 'slack', timeMs: 6 * HOUR_MS, speedKt: 0.01 },
  { kind: 'ebb', timeMs: 9 * HOUR_MS, speedKt: 1, towardDeg: 200 },
  { kind: 'ebb', timeMs: 13 * HOUR_MS, speedKt: 3, towardDeg: 200 },
];

test.each([
  ['after slack', 1, { kind: 'flood', speedKt: expect.closeTo(1), towardDeg: 40 }],
  ['before slack', 5, { kind: 'flood', speedKt: expect.closeTo(1), towardDeg: 40 }],
  ['at slack', 6, { kind: 'slack', speedKt: 0, towardDeg: undefined }],
  ['between two ebb peaks', 11, { kind: 'ebb', speedKt: expect.closeTo(2), towardDeg: 200 }],
])('the current is interpolated %s', (_, hour, expectedState) => {
  expect(calculateCurrentState(EVENTS, hour * HOUR_MS)).toMatchObject(expectedState);
});

test('a station with no events has no state', () => {
  expect(calculateCurrentState([], 0)).toBeUndefined();
});
