import {
  calculateRange,
  calculateTicks,
  createScale,
  splitAtGaps,
} from '@/ui/charts/chartGeometry';

test.each([
  [-0.4, 2.7, [-1, 0, 1, 2, 3]],
  [0, 18, [0, 5, 10, 15, 20]],
  [0.11, 0.38, [0.1, 0.2, 0.3, 0.4]],
  [2, 2, [1.5, 2, 2.5]],
])('the ticks for %d to %d are %j', (min, max, expected) => {
  expect(calculateTicks({ min, max })).toEqual(expected);
});

test('missing values do not extend a range', () => {
  expect(calculateRange([3, NaN, 5])).toEqual({ min: 3, max: 5 });
});

test('a single value is drawn at the midpoint', () => {
  expect(createScale({ min: 7, max: 7 }, 0, 100)(7)).toBe(50);
});

test('a missing value splits a line', () => {
  const points = [1, 2, NaN, 4].map((y, x) => ({ x, y }));
  expect(splitAtGaps(points)).toEqual([points.slice(0, 2), points.slice(3)]);
});
