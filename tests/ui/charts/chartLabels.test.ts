import { positionLabel, removeOverlappingLabels } from '@/ui/charts/chartLabels';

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
