import { calculateExposure, isShelteredWater } from '@domain/coastline/exposure';

test.each([
  ['Barnegat Bay', 39.85, -74.11],
  ['Old Tampa Bay', 27.95, -82.63],
  ['the middle of Tampa Bay', 27.75, -82.55],
  ['Puget Sound', 47.73, -122.44],
  ['the Hudson River, drawn as land', 41.3, -73.96],
])('%s is sheltered', (_name, lat, lon) => {
  expect(isShelteredWater({ lat, lon })).toBe(true);
});

test.each([
  ['the ocean off Island Beach', 39.85, -74.07],
  ['the mouth of Barnegat Inlet', 39.757, -74.09],
  ['the Columbia River bar', 46.25, -124.08],
  ['the San Francisco bar', 37.79, -122.55],
  ['Monterey Bay', 36.8, -121.82],
  ['Cape Cod Bay', 41.85, -70.3],
  ['the middle of the Gulf', 25.5, -90.5],
])('%s is not sheltered', (_name, lat, lon) => {
  expect(isShelteredWater({ lat, lon })).toBe(false);
});

test('lower Chesapeake Bay is neither sheltered nor open sea', () => {
  const position = { lat: 37.3, lon: -76.15 };

  expect([isShelteredWater(position), calculateExposure(position).isOpenSea]).toEqual([
    false,
    false,
  ]);
});
