import { findStation } from '@domain/conditions/stations';
import { getLocationTimeZone, selectTideStation } from '@/conditions/calculations/nearbyStations';

const KEYS_STATION = findStation('tide', '8724405');

test('a preferred tide station overrides the nearest one', () => {
  expect(selectTideStation(KEYS_STATION, '8724378').id).toBe('8724378');
});

test('a preferred tide station more than 50 nm away is ignored', () => {
  expect(selectTideStation(KEYS_STATION, '8533941').id).toBe(KEYS_STATION.id);
});

test.each([
  ['Eastport, Maine', 'America/New_York', { lat: 44.9046, lon: -66.9829 }],
  ['Hudson Canyon', 'America/New_York', { lat: 39.3, lon: -72 }],
  ['Denver', 'America/Denver', { lat: 39.74, lon: -104.99 }],
])('times at %s are shown in %s', (_, expectedZone, position) => {
  expect(getLocationTimeZone(position)).toBe(expectedZone);
});
