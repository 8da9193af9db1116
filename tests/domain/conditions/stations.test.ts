import { conditionsKeySchema } from '@domain/conditions/keys';
import {
  findNearbyStations,
  findStation,
  isReferenceStation,
  listStations,
} from '@domain/conditions/stations';

test('a subordinate station names its reference station', () => {
  expect(findStation('tide', '8533941')).toEqual({
    id: '8533941',
    name: 'Cedar Run',
    lat: 39.6533,
    lon: -74.2567,
    referenceId: '8531680',
  });
});

test('an id of another kind is not found', () => {
  expect(findStation('current', '8533941')).toBeUndefined();
});

test('nearby stations are within the radius, nearest first', () => {
  const stations = findNearbyStations('tide', { lat: 27.76, lon: -82.62 }, 10);
  const distancesNm = stations.map((station) => station.distanceNm);
  expect(stations[0].id).toBe('8726520');
  expect(distancesNm).toEqual([...distancesNm].sort((first, second) => first - second));
  expect(distancesNm.at(-1)).toBeLessThanOrEqual(10);
});

test('an inland lake has no station within 50 nm', () => {
  expect(findNearbyStations('tide', { lat: 38.15, lon: -92.7 }, 50)).toEqual([]);
});

test('the search crosses the antimeridian', () => {
  const stations = findNearbyStations('tide', { lat: 51.4, lon: -179.9 }, 50);
  expect(stations.some((station) => station.lon > 0)).toBe(true);
});

test('every reference id belongs to a bundled reference station', () => {
  const referenceIds = listStations('tide').flatMap(({ referenceId }) => referenceId ?? []);
  expect(referenceIds.filter((id) => !isReferenceStation(findStation('tide', id)))).toEqual([]);
});

test('every bundled id is valid in a conditions key', () => {
  const invalidStations = [...listStations('tide'), ...listStations('current')].filter(
    ({ id: stationId }) =>
      !conditionsKeySchema.safeParse({ type: 'waterLevel', stationId }).success,
  );
  expect(invalidStations).toEqual([]);
});
