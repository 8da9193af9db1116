import { calculateDistanceNm } from '@domain/geo';
import { createRegion } from '@/map/regions';
import {
  calculateWidthNm,
  createFramingRegion,
  getAreaCenter,
  getFramedBounds,
  getRouteBounds,
  hasFineDepths,
  isAreaTooLarge,
} from '@/offline-areas/areaBounds';

const CENTER = { lat: 40, lon: -73 };

test('the frame is centered on the map', () => {
  const center = getAreaCenter(getFramedBounds(createRegion(CENTER, 2)));
  expect(center).toEqual({ lat: expect.closeTo(40, 5), lon: expect.closeTo(-73, 5) });
});

test('the frame is square on the water', () => {
  const bounds = getFramedBounds(createRegion(CENTER, 2));
  const eastWestNm = calculateDistanceNm(
    { lat: 40, lon: bounds.west },
    { lat: 40, lon: bounds.east },
  );
  expect(calculateWidthNm(bounds)).toBeCloseTo(eastWestNm, 1);
});

test.each([
  ['width of a tall', 2, 1.8],
  ['height of a wide', 0.5, 0.9],
])('the frame follows the %s map', (_, aspectRatio, expectedLonSpan) => {
  const { west, east } = getFramedBounds(createRegion(CENTER, 2, { aspectRatio }));
  expect(east - west).toBeCloseTo(expectedLonSpan);
});

test.each([
  [2.5, false],
  [2.52, true],
])('an area of %d° of latitude is too large: %s', (latSpan, expected) => {
  expect(isAreaTooLarge({ south: 0, west: 0, north: latSpan, east: latSpan })).toBe(expected);
});

test.each([4, 30, 80])(
  'framing from a view %d° wide starts with an area that can be saved',
  (lonSpan) => {
    const region = createFramingRegion(createRegion(CENTER, lonSpan));
    expect(isAreaTooLarge(getFramedBounds(region))).toBe(false);
  },
);

test.each([
  ['90 nm south', { lat: 38.5, lon: -73 }, true],
  ['280 nm east-southeast', { lat: 39, lon: -67 }, false],
])('the area of a run %s to %j has fine depths: %s', (_, destination, expected) => {
  expect(hasFineDepths(getRouteBounds([CENTER, destination]))).toBe(expected);
});
