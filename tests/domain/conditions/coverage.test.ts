import { COASTAL_REGIONS } from '@domain/coastalRegions';
import { isPositionCovered, isTileCovered, listCoveredTileKeys } from '@domain/conditions/coverage';
import { getCacheId, TILE_LEVELS } from '@domain/conditions/keys';
import { listTileKeys } from '@domain/conditions/tileGrid';

test.each([
  ['Eastport', 44.9, -66.98],
  ['Hudson Canyon', 39.5, -72.3],
  ['St. Croix', 17.75, -64.7],
  ['Bimini', 25.7, -79.3],
  ['Great Inagua', 20.95, -73.7],
  ['Cabo San Lucas', 22.85, -109.9],
  ['San Felipe', 31, -114.8],
  ['Isla Guadalupe', 28.9, -118.3],
  ['Hyder', 55.9, -130],
  ['Naknek', 58.7, -157.1],
  ['Attu', 52.8, 173.2],
  ['Nome', 64.5, -165.4],
  ['Utqiagvik', 71.3, -156.8],
  ['Kaktovik', 70.15, -143.6],
  ['Midway', 28.2, -177.4],
  ['Guam', 13.45, 144.6],
  ['Saipan', 15.2, 145.7],
  ['Pago Pago', -14.3, -170.7],
  ['Wake Island', 19.3, 166.6],
  ['Palmyra Atoll', 5.9, -162.1],
])('%s is covered', (_name, lat, lon) => {
  expect(isPositionCovered({ lat, lon })).toBe(true);
});

test.each([
  ['Bermuda', 32.3, -64.8],
  ['Costa Rica', 9.6, -84.7],
  ['Sydney', -33.85, 151.3],
])('%s is not covered', (_name, lat, lon) => {
  expect(isPositionCovered({ lat, lon })).toBe(false);
});

test('every home region is covered', () => {
  expect(COASTAL_REGIONS.filter((region) => !isPositionCovered(region))).toEqual([]);
});

test('the stored tiles are exactly those that the app counts as covered', () => {
  const world = { south: -90, west: -180, north: 90, east: 180 };
  const worldKeys = TILE_LEVELS.flatMap((level) => listTileKeys('sst', level, world));

  expect(listCoveredTileKeys('sst').map(getCacheId).sort()).toEqual(
    worldKeys.filter(isTileCovered).map(getCacheId).sort(),
  );
});
