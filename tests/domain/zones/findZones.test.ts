import { runStepsSync } from '@domain/steps';
import {
  findZones,
  listPathCellKeys,
  listZonesAlongPath,
  listZonesInBounds,
} from '@domain/zones/findZones';
import { buildOutline, buildRectangle, createCellLookup } from '@tests/support/zones';

// From east to west: a bay, a barrier island 0.5 nm wide, then three adjoining zones.
const LATS = { south: 27, north: 28 };
const BAY = buildOutline('GMZ830', { ...LATS, west: -82.7, east: -82.5 });
const NEARSHORE = buildOutline('GMZ853', { ...LATS, west: -83, east: -82.71 });
const OUTER = buildOutline('GMZ873', { ...LATS, west: -85, east: -83 });
const OFFSHORE = buildOutline('GMZ057', { ...LATS, west: -87, east: -85 });

const getCell = createCellLookup([BAY, NEARSHORE, OUTER, OFFSHORE]);
const listIds = (zones) => zones.map(({ zoneId }) => zoneId);

function findZoneIds(lat, lon, getZoneCell = getCell) {
  const { zone, neighbors } = findZones({ lat, lon }, getZoneCell);
  return listIds([zone, ...neighbors]);
}

test.each([
  ['1.1 nm from a boundary', -82.979, ['GMZ853']],
  ['0.9 nm from a boundary', -82.983, ['GMZ853', 'GMZ873']],
  ['just across that boundary', -83.001, ['GMZ873', 'GMZ853']],
  ['off a barrier island', -82.712, ['GMZ853', 'GMZ830']],
  ['on a barrier island', -82.702, ['GMZ830', 'GMZ853']],
  ['beside the edge of its cell', -84.99, ['GMZ873', 'GMZ057']],
])('a position %s (%d) has the zones %j', (_description, lon, expectedIds) => {
  expect(findZoneIds(27.5, lon)).toEqual(expectedIds);
});

test('a position just outside a simplified shoreline is in the zone', () => {
  expect(findZones({ lat: 27.5, lon: -82.495 }, getCell)).toEqual({
    zone: { zoneId: 'GMZ830', name: 'Waters of GMZ830' },
    isNearby: false,
    neighbors: [],
  });
});

test('a position 5 nm up a river gets the nearest zone, marked as nearby', () => {
  expect(findZones({ lat: 27.5, lon: -82.4 }, getCell)).toMatchObject({
    zone: { zoneId: 'GMZ830' },
    isNearby: true,
  });
});

test('a position 11 nm inland has no zone', () => {
  expect(findZones({ lat: 27.5, lon: -82.29 }, getCell).zone).toBeNull();
});

test('a position beyond the coverage has no zone, and needs no cell', () => {
  expect(findZones({ lat: 43, lon: 5 }, () => undefined).zone).toBeNull();
});

test('the zone of a position whose cell is unavailable is unknown', () => {
  expect(findZones({ lat: 27.5, lon: -82.9 }, () => undefined)).toBeUndefined();
});

test('a zone in the hole of another is the only zone there', () => {
  const hole = { south: 27.3, west: -84.2, north: 27.7, east: -83.8 };
  const outer = { ...OUTER, rings: [...OUTER.rings, buildRectangle(hole)] };

  const ids = findZoneIds(27.5, -84, createCellLookup([outer, buildOutline('GMZ001', hole)]));

  expect(ids).toEqual(['GMZ001']);
});

test('a neighbor across the antimeridian is found', () => {
  const getAleutianCell = createCellLookup([
    buildOutline('PKZ411', { south: 54, west: 172, north: 58, east: 180 }),
    buildOutline('PKZ412', { south: 54, west: -180, north: 58, east: -171 }),
  ]);

  expect(findZoneIds(56, 179.99, getAleutianCell)).toEqual(['PKZ411', 'PKZ412']);
});

describe('a path', () => {
  const path = [
    { lat: 27.5, lon: -82.6 },
    { lat: 27.6, lon: -85.5 },
  ];

  test('lists the zones between its waypoints in order', () => {
    expect(listIds(listZonesAlongPath(path, getCell))).toEqual(
      listIds([BAY, NEARSHORE, OUTER, OFFSHORE]),
    );
  });

  test('needs each cell that it crosses once', () => {
    expect(listPathCellKeys(path).map(({ west }) => west)).toEqual([-85, -90]);
  });

  test('has unknown zones if one cell is unavailable', () => {
    const getEasternCell = (key) => (key.west === -85 ? getCell(key) : undefined);

    expect(listZonesAlongPath(path, getEasternCell)).toBeUndefined();
  });
});

test.each([
  ['inside one zone', { south: 27.4, west: -84.2, north: 27.6, east: -84 }, ['GMZ873']],
  [
    'that ends just short of a zone',
    { south: 27.4, west: -82.99, north: 27.6, east: -82.9 },
    ['GMZ853', 'GMZ873'],
  ],
  ['that surrounds a zone', { south: 26, west: -82.9, north: 29, east: -82 }, ['GMZ830', 'GMZ853']],
])('an area %s lists its zones', (_description, bounds, expectedIds) => {
  expect(listIds(runStepsSync(listZonesInBounds(bounds, getCell)))).toEqual(expectedIds);
});
