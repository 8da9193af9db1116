import { DAY_MS } from '@domain/durations';
import { addToComposite, calculateMedianTimeMs } from '@functions/grids/composite';
import { createTile } from '@tests/support/tiles';
import { findImageTimeMs } from '@/conditions/calculations/waterColor';

function createImage(dayIndex, row) {
  return createTile({ chlorophyllMgM3: [[row]] }, { timesMs: [dayIndex * DAY_MS] });
}

function composeImages(...images) {
  return images.reduce((stored, image) => addToComposite('chlorophyll', stored, image), undefined);
}

function listValues(tile) {
  return [...tile.values.chlorophyllMgM3];
}

const EARLIER_IMAGE = createImage(0, [1, 1, 1, NaN]);
const LATER_IMAGE = createImage(2, [2, NaN, NaN, NaN]);

test('each cell has its newest value', () => {
  expect(listValues(composeImages(EARLIER_IMAGE, LATER_IMAGE))).toEqual([2, 1, 1, NaN]);
});

test('the order in which images arrive does not matter', () => {
  expect(composeImages(LATER_IMAGE, EARLIER_IMAGE)).toEqual(
    composeImages(EARLIER_IMAGE, LATER_IMAGE),
  );
});

test.each([
  [6, 1],
  [7, NaN],
])('after %d cloudy days a cell is %d', (dayCount, expectedValue) => {
  const images = [createImage(0, [1]), createImage(3, [NaN]), createImage(dayCount, [NaN])];

  expect(listValues(composeImages(...images))).toEqual([expectedValue]);
});

test('a stored tile without cell ages is replaced', () => {
  const composite = addToComposite('chlorophyll', EARLIER_IMAGE, LATER_IMAGE);

  expect(listValues(composite)).toEqual([2, NaN, NaN, NaN]);
});

test('the time of a composite is that of its median cell', () => {
  expect(calculateMedianTimeMs(composeImages(EARLIER_IMAGE, LATER_IMAGE))).toBe(0);
});

test('the app finds the day on which each cell was imaged', () => {
  const composite = composeImages(EARLIER_IMAGE, LATER_IMAGE);

  expect(
    [0.4, 0.6].map((lon) => findImageTimeMs(composite, 'chlorophyllMgM3', { lat: 0, lon })),
  ).toEqual([2 * DAY_MS, 0]);
});
