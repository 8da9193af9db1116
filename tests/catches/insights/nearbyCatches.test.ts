import { buildCatchFields, buildRecord } from '@tests/support/recordFields';
import { findNearbyCatches } from '@/catches/insights/nearbyCatches';

const POSITION = { lat: 27.6, lon: -82.9 };

function findNearbyIds(overridesById) {
  const catches = Object.entries(overridesById).map(([id, overrides]) =>
    buildRecord(id, buildCatchFields({ ...POSITION, ...overrides })),
  );
  return findNearbyCatches(catches, POSITION).map(({ id }) => id);
}

test('keeps only the catches within one nautical mile', () => {
  expect(
    findNearbyIds({ near: { lat: 27.615 }, north: { lat: 27.62 }, east: { lon: -82.88 } }),
  ).toEqual(['near']);
});

test('lists the newest catch first', () => {
  expect(findNearbyIds({ older: { caughtAt: 1 }, newer: { caughtAt: 2 } })).toEqual([
    'newer',
    'older',
  ]);
});
