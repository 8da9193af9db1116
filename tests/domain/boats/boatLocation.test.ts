import { findBoatLocation } from '@domain/boats/boatLocation';
import { buildBoatFields, buildRecord, buildTripFields } from '@tests/support/recordFields';

const pinnedBoat = buildRecord(
  'boat-1',
  buildBoatFields({ lastLat: 27, lastLon: -82, lastLocatedAt: 2000, lastLocationSource: 'pin' }),
);
const buildTrip = (overrides) =>
  buildRecord('trip-1', buildTripFields({ endLat: 28, endLon: -83, ...overrides }));

test('a boat with no pin and no trip has no location', () => {
  expect(findBoatLocation(buildRecord('boat-1', buildBoatFields()), [])).toBeUndefined();
});

test('a trip that ended after the pin was set gives the location', () => {
  expect(findBoatLocation(pinnedBoat, [buildTrip({ endAt: 3000 })])).toEqual({
    lat: 28,
    lon: -83,
    timeMs: 3000,
    source: 'tripEnd',
  });
});

test.each([
  ['an earlier trip', { endAt: 1000 }],
  ['a later trip with no position', { endAt: 3000, endLat: undefined, endLon: undefined }],
  ['another boat’s trip', { endAt: 3000, boatId: 'boat-2' }],
])('%s leaves the pin', (_name, overrides) => {
  expect(findBoatLocation(pinnedBoat, [buildTrip(overrides)])).toEqual({
    lat: 27,
    lon: -82,
    timeMs: 2000,
    source: 'pin',
  });
});
