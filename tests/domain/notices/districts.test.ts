import { COASTAL_REGIONS } from '@domain/coastalRegions';
import { findDistrictId, listDistrictIdsInBounds } from '@domain/notices/districts';

test.each([
  ['Sandy Hook', 40.47, -73.98, 1],
  ['Block Canyon', 39.85, -71.25, 1],
  ['Manasquan Inlet', 40.1, -74.03, 5],
  ['Cape Fear', 33.8, -78.1, 5],
  ['Myrtle Beach', 33.68, -78.88, 7],
  ['Dry Tortugas', 24.63, -82.87, 7],
  ['Steinhatchee', 29.67, -83.45, 7],
  ['St. Thomas', 18.33, -64.93, 7],
  ['St. Marks', 30.05, -84.19, 8],
  ['South Padre Island', 26.08, -97.07, 8],
  ['Cleveland', 41.52, -81.71, 9],
  ['Crescent City', 41.74, -124.19, 11],
  ['Brookings', 42.04, -124.27, 13],
  ['Guam', 13.45, 144.62, 14],
  ['Pago Pago', -14.28, -170.68, 14],
  ['Ketchikan', 55.33, -131.65, 17],
  ['Attu', 52.85, 173.2, 17],
])('%s (%d, %d) is in district %d', (_name, lat, lon, districtId) => {
  expect(findDistrictId({ lat, lon })).toBe(districtId);
});

test('every listed home region has a district', () => {
  expect(COASTAL_REGIONS.filter((region) => !findDistrictId(region))).toEqual([]);
});

test('a position far from US waters has no district', () => {
  expect(findDistrictId({ lat: -33.85, lon: 151.25 })).toBeUndefined();
});

test('an area on a boundary is in both districts', () => {
  expect(listDistrictIdsInBounds({ south: 29, west: -84.5, north: 30, east: -83 })).toEqual([7, 8]);
});

test('an area in western longitudes is in a district that crosses the antimeridian', () => {
  expect(listDistrictIdsInBounds({ south: 59, west: -153, north: 60, east: -151 })).toEqual([17]);
});
