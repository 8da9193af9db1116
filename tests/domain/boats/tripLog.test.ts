import { hasHoursOverlap } from '@domain/boats/tripLog';

test.each([
  { startHours: 100, endHours: 108, expected: true },
  { startHours: 101, endHours: 102, expected: true },
  { startHours: 104, endHours: 108, expected: false },
  { startHours: 96, endHours: 100, expected: false },
  { startHours: 102, endHours: undefined, expected: false },
  { startHours: undefined, endHours: 102, expected: false },
])('$startHours to $endHours h overlaps 100 to 104 h: $expected', ({ expected, ...trip }) => {
  expect(hasHoursOverlap(trip, { startHours: 100, endHours: 104 })).toBe(expected);
});
