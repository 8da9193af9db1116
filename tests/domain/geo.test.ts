import {
  calculateBearingDeg,
  calculateDistanceNm,
  isInBounds,
  normalizeLon,
  sortByDistance,
} from '@domain/geo';

test('one degree of latitude is 60 nm', () => {
  expect(calculateDistanceNm({ lat: 27, lon: -83 }, { lat: 28, lon: -83 })).toBeCloseTo(60, 0);
});

test('sorting by distance takes the shorter direction across the antimeridian', () => {
  const far = { lat: 52, lon: 179 };
  const near = { lat: 52, lon: -179.9 };
  expect(sortByDistance([far, near], { lat: 52, lon: 179.9 })).toEqual([near, far]);
});

test('sorting by distance allows for the shorter degrees of longitude in the north', () => {
  const north = { lat: 61, lon: -150 };
  const east = { lat: 60, lon: -148.5 };
  expect(sortByDistance([north, east], { lat: 60, lon: -150 })).toEqual([east, north]);
});

test('the bearing across the antimeridian takes the shorter direction', () => {
  expect(calculateBearingDeg({ lat: 0, lon: 179 }, { lat: 0, lon: -179 })).toBeCloseTo(90);
});

test.each([
  [-82.5, -82.5],
  [181, -179],
  [180, -180],
  [-181, 179],
])('longitude %d normalizes to %d', (lon, expected) => {
  expect(normalizeLon(lon)).toBe(expected);
});

test.each([
  [179, true],
  [-179, true],
  [-177, false],
  [177, false],
])('bounds across the antimeridian contain longitude %d: %s', (lon, expected) => {
  expect(isInBounds({ lat: 51, lon }, { south: 50, north: 52, west: 178, east: 182 })).toBe(
    expected,
  );
});
