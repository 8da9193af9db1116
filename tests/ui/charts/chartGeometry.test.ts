import {
  calculateRange,
  calculateTicks,
  createScale,
  moveLabelOffLine,
  positionLabel,
  removeOverlappingLabels,
  splitAtGaps,
} from '@/ui/charts/chartGeometry';

const CHART_WIDTH = 300;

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

test('a label at the right edge stays inside the chart', () => {
  const { left, width } = positionLabel('12 pm', CHART_WIDTH, 0, CHART_WIDTH);
  expect(left + width).toBe(CHART_WIDTH);
});

test('overlapping axis labels are removed', () => {
  const labels = ['3 am', '6 am', '9 am'].map((text, index) =>
    positionLabel(text, 100 + index * 20, 0, CHART_WIDTH),
  );
  expect(removeOverlappingLabels(labels).map(({ text }) => text)).toEqual(['3 am', '9 am']);
});

test('labels at different heights do not overlap', () => {
  const labels = [0, 40].map((top) => positionLabel('2.1', 100, top, CHART_WIDTH));
  expect(removeOverlappingLabels(labels)).toEqual(labels);
});

test.each([
  { lineX: 110, expectedLeft: 110 },
  { lineX: 130, expectedLeft: 90 },
])('a label crossed at $lineX moves to the nearer side of the line', ({ lineX, expectedLeft }) => {
  const label = { text: '0.36', left: 100, top: 0, width: 40 };
  expect(moveLabelOffLine(label, lineX).left).toBe(expectedLeft);
});

test('a label beside a line does not move', () => {
  const label = { text: '0.36', left: 100, top: 0, width: 40 };
  expect(moveLabelOffLine(label, 150)).toEqual(label);
});
