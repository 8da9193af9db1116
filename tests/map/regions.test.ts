import { isInBounds } from '@domain/geo';
import {
  fitRegionToPositions,
  getBoundsRegion,
  getRegionBounds,
  getViewCenter,
} from '@/map/regions';

const ALEUTIAN_REGION = { lat: 52, lon: -179, latSpan: 2, lonSpan: 4 };
const KODIAK = { lat: 57.8, lon: -152.4 };

describe('bounds', () => {
  test('east exceeds 180 across the antimeridian', () => {
    expect(getRegionBounds(ALEUTIAN_REGION)).toEqual({
      south: 51,
      north: 53,
      west: 179,
      east: 183,
    });
  });

  test('bounds convert back to the same region', () => {
    expect(getBoundsRegion(getRegionBounds(ALEUTIAN_REGION))).toEqual(ALEUTIAN_REGION);
  });
});

test('the middle of a view from 0° to 60° north is at 35.26°', () => {
  expect(getViewCenter({ lat: 30, lon: 0, latSpan: 60, lonSpan: 40 }).lat).toBeCloseTo(35.26);
});

describe('fitRegionToPositions', () => {
  test('returns null for no positions', () => {
    expect(fitRegionToPositions([])).toBeNull();
  });

  test('gives one position the minimum span', () => {
    expect(fitRegionToPositions([KODIAK], 0.1).lonSpan).toBe(0.1);
  });

  test('contains every position', () => {
    const positions = [KODIAK, { lat: 21.3, lon: -157.9 }, { lat: 27.6, lon: -82.8 }];
    const bounds = getRegionBounds(fitRegionToPositions(positions));

    expect(positions.filter((position) => isInBounds(position, bounds))).toEqual(positions);
  });

  test('takes the short way across the antimeridian', () => {
    const region = fitRegionToPositions([
      { lat: 52, lon: 179 },
      { lat: 52, lon: -177 },
    ]);

    expect(region).toMatchObject({ lon: -179, lonSpan: expect.closeTo(5.6) });
  });
});
