import fc from 'fast-check';

import { conditionsKeySchema } from '@domain/conditions/keys';
import {
  getTileBounds,
  getTileBoundsWithMargin,
  getTileKey,
  listTileKeys,
} from '@domain/conditions/tileGrid';
import { isInBounds } from '@domain/geo';

function listCorners(level, bounds) {
  return listTileKeys('sst', level, bounds).map(({ south, west }) => [south, west]);
}

test.each([
  ['detail', 27.5, -82.9, 26, -84],
  ['overview', 27.5, -82.9, 20, -90],
  ['detail', -0.1, -0, -2, 0],
  ['detail', 90, 180, 88, -180],
])('the %s tile at %d, %d starts at %d, %d', (level, lat, lon, south, west) => {
  expect(getTileKey('sst', level, { lat, lon })).toMatchObject({ level, south, west });
});

test('every position has a valid key whose bounds contain it', () => {
  const position = fc.record({
    lat: fc.float({ min: -90, max: 90, noNaN: true }),
    lon: fc.float({ min: -180, max: 180, maxExcluded: true, noNaN: true }),
  });
  fc.assert(
    fc.property(position, fc.constantFrom('detail', 'overview'), (point, level) => {
      const key = conditionsKeySchema.parse(getTileKey('sst', level, point));
      return isInBounds(point, getTileBounds(key));
    }),
    { seed: 1 },
  );
});

test('tiles that only touch the edge of the bounds are not listed', () => {
  expect(listCorners('detail', { south: 26, west: -84, north: 28, east: -82 })).toEqual([
    [26, -84],
  ]);
});

test('bounds that cross the antimeridian list the tiles on both sides', () => {
  expect(listCorners('detail', { south: 51, west: 179, north: 51.5, east: 181 })).toEqual([
    [50, 178],
    [50, -180],
  ]);
});

test('bounds larger than the world list each tile once', () => {
  const bounds = { south: -100, west: -175, north: 100, east: 300 };

  expect(listCorners('overview', bounds)).toHaveLength(18 * 36);
});

test('a wave tile has a wider margin than one cell', () => {
  const position = { lat: 27, lon: -83 };

  expect(getTileBoundsWithMargin(getTileKey('weather', 'detail', position), 0.25).south).toBe(
    25.75,
  );
  expect(getTileBoundsWithMargin(getTileKey('waves', 'detail', position), 0.25).south).toBe(25.25);
});
