import { moveLabelOffLine, positionLabel, removeOverlappingLabels } from '@/ui/charts/chartLabels';

const CHART_WIDTH = 300;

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
