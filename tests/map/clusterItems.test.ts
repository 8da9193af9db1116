import { clusterItems } from '@/map/clusterItems';
import { createRegion } from '@/map/regions';

const CENTER = { lat: 27.6, lon: -82.8 };
const REGION = createRegion(CENTER, 1);

function createGridItems(sideCount) {
  return Array.from({ length: sideCount ** 2 }, (_, index) => ({
    lat: CENTER.lat - 0.5 + Math.floor(index / sideCount) / sideCount,
    lon: CENTER.lon - 0.5 + (index % sideCount) / sideCount,
  }));
}

test('leaves distant items at their own positions', () => {
  const items = [CENTER, { lat: 27.9, lon: -82.5 }];
  const positions = clusterItems(items, REGION, 50).map(({ position }) => position);

  expect(positions).toEqual(expect.arrayContaining(items));
});

test('omits items outside the view', () => {
  expect(clusterItems([{ lat: 40, lon: -73 }], REGION, 50)).toEqual([]);
});

test.each([1, 7, 50])('returns at most %i markers', (maxCount) => {
  expect(clusterItems(createGridItems(150), REGION, maxCount).length).toBeLessThanOrEqual(maxCount);
});

test('puts each visible item in exactly one marker', () => {
  const items = createGridItems(150);
  const members = clusterItems(items, REGION, 50).flatMap((cluster) => cluster.items);

  expect([members.length, new Set(members).size]).toEqual([items.length, items.length]);
});

test('includes both sides of the antimeridian', () => {
  const items = [
    { lat: 52, lon: 179 },
    { lat: 52, lon: -179 },
  ];

  expect(clusterItems(items, createRegion({ lat: 52, lon: 180 }, 4), 50)).toHaveLength(2);
});

test('meets a budget of one across the antimeridian', () => {
  const items = [
    { lat: 52, lon: 179 },
    { lat: 52, lon: -179 },
  ];

  expect(clusterItems(items, createRegion({ lat: 52, lon: 180 }, 4), 1)).toHaveLength(1);
});

test('groups at the zoom that fits the height of a narrow region', () => {
  const items = [CENTER, { ...CENTER, lat: CENTER.lat + 0.1 }];

  expect(clusterItems(items, { ...CENTER, latSpan: 10, lonSpan: 0.02 }, 50)).toHaveLength(1);
});

test('a dense field gives at most 20 clusters', () => {
  const clusters = clusterItems(createGridItems(150), REGION, 150);
  expect(clusters.filter(({ items }) => items.length > 1).length).toBeLessThanOrEqual(20);
});

test('the selected item is a marker of its own among others at its position', () => {
  const items = ['first', 'second', 'third'].map((id) => ({ ...CENTER, id }));
  const clusters = clusterItems(items, REGION, 50, 'second');

  expect(clusters.map((cluster) => cluster.items.map(({ id }) => id))).toEqual([
    ['second'],
    ['first', 'third'],
  ]);
});
