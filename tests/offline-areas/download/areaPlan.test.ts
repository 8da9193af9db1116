import { conditionsKeySchema, getCacheId, TILE_LAYERS, TILE_LEVELS } from '@domain/conditions/keys';
import { getTileKey } from '@domain/conditions/tileGrid';
import { normalizeLon } from '@domain/geo';
import { getZoneCellKey } from '@domain/zones/zoneCells';
import { listPositionDepthKeys } from '@/conditions/calculations/depth';
import { selectTideStation } from '@/conditions/calculations/nearbyStations';
import { getBuoysKey } from '@/conditions/calculations/requiredKeys';
import { getAreaCenter } from '@/offline-areas/areaBounds';
import { listAreaKeys } from '@/offline-areas/download/areaPlan';
import { AROUND_NEW_YORK, CANYON_RUN, START_MS } from '../areaDevice';

const OFFSHORE = { south: 39.5, west: -73.7, north: 40.2, east: -72.8 };
const ACROSS_ANTIMERIDIAN = { south: 51.1, west: 178.9, north: 52.3, east: 181.3 };
const MID_ATLANTIC = { south: 35, west: -50, north: 36, east: -49 };
const CEDAR_RUN_ID = '8533941';

function listPlanKeys(bounds, spots = [], nowMs = START_MS) {
  return listAreaKeys(bounds, spots, nowMs);
}

function listGridPoints({ south, west, north, east }) {
  const fractions = Array.from({ length: 18 }, (_, index) => index / 17);
  return fractions.flatMap((latFraction) =>
    fractions.map((lonFraction) => ({
      lat: south + (north - south) * latFraction,
      lon: normalizeLon(west + (east - west) * lonFraction),
    })),
  );
}

function listPointKeys(position) {
  return [
    ...TILE_LAYERS.flatMap((layer) =>
      TILE_LEVELS.map((level) => getTileKey(layer, level, position)),
    ),
    ...listPositionDepthKeys(position),
    getBuoysKey(position),
    getZoneCellKey(position),
  ];
}

describe.each([
  ['along a coast', CANYON_RUN],
  ['with every station outside it', OFFSHORE],
  ['across the antimeridian', ACROSS_ANTIMERIDIAN],
])('an area %s', (_, bounds) => {
  test('has every tile, depth, buoy and zone key that its points read', () => {
    const plannedIds = new Set(listPlanKeys(bounds).map(getCacheId));
    const requiredIds = listGridPoints(bounds).flatMap(listPointKeys).map(getCacheId);

    expect(requiredIds.filter((id) => !plannedIds.has(id))).toEqual([]);
  });

  test('has only keys that the server accepts', () => {
    const keys = listPlanKeys(bounds);
    expect(keys.filter((key) => !conditionsKeySchema.safeParse(key).success)).toEqual([]);
  });
});

test('an area with no station inside has the tide station of its center', () => {
  const { id } = selectTideStation(getAreaCenter(OFFSHORE));
  expect(listPlanKeys(OFFSHORE).map((key) => key.stationId)).toContain(id);
});

test('an offshore area has no bay station', () => {
  expect(listPlanKeys(OFFSHORE).map((key) => key.stationId)).not.toContain(CEDAR_RUN_ID);
});

test('the station chosen for a spot in the area is included', () => {
  const spot = { lat: 39.55, lon: -73.65, tideStationId: CEDAR_RUN_ID };
  expect(listPlanKeys(OFFSHORE, [spot]).map((key) => key.stationId)).toContain(CEDAR_RUN_ID);
});

test('the open ocean has no stations', () => {
  expect(listPlanKeys(MID_ATLANTIC).filter((key) => key.stationId)).toEqual([]);
});

test('predictions cover both years in the last week of December', () => {
  const keys = listPlanKeys(OFFSHORE, [], Date.parse('2027-12-26T12:00Z'));
  const years = keys.filter(({ type }) => type === 'tideExtremes').map(({ year }) => year);
  expect(new Set(years)).toEqual(new Set([2027, 2028]));
});

test('an area outside the covered waters has no tiles', () => {
  expect(listPlanKeys(MID_ATLANTIC).filter(({ type }) => type === 'tile')).toEqual([]);
});

test('an area wider than 100 nm has no fine depths', () => {
  const depthKeys = listPlanKeys(AROUND_NEW_YORK).filter(({ type }) => type === 'depth');
  expect(new Set(depthKeys.map(({ level }) => level))).toEqual(new Set(['coarse', 'overview']));
});

test('the forecast is requested first', () => {
  const kinds = listPlanKeys(CANYON_RUN).map(({ layer, type }) => layer ?? type);
  expect([...new Set(kinds)].slice(0, 2)).toEqual(['waves', 'weather']);
});
