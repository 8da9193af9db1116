import { HOUR_MS } from '@domain/durations';
import { findNearestMeasurement } from '@/conditions/calculations/buoys';

const NOW_MS = 10 * HOUR_MS;
const WAVES = { timeMs: NOW_MS, heightFt: 3 };
const FAR_BUOY = { stationId: 'far', lat: 27.5, lon: -83, waves: WAVES };

function findWaveStationId(buoys) {
  return findNearestMeasurement(buoys, 'waves', { lat: 27, lon: -83 }, NOW_MS)?.buoy.stationId;
}

function buildNearBuoy(waves) {
  return { stationId: 'near', lat: 27.1, lon: -83, waves };
}

test('the nearest station is selected', () => {
  expect(findWaveStationId([FAR_BUOY, buildNearBuoy(WAVES)])).toBe('near');
});

test('a station that lacks the measurement is skipped', () => {
  expect(findWaveStationId([FAR_BUOY, buildNearBuoy(undefined)])).toBe('far');
});

test('a measurement older than three hours is skipped', () => {
  const oldWaves = { ...WAVES, timeMs: NOW_MS - 4 * HOUR_MS };

  expect(findWaveStationId([FAR_BUOY, buildNearBuoy(oldWaves)])).toBe('far');
});

test('a station more than 60 nm away is skipped', () => {
  expect(findWaveStationId([{ ...FAR_BUOY, lat: 28.1 }])).toBeUndefined();
});

describe('across a barrier island', () => {
  const bayBuoy = { stationId: 'bay', lat: 39.85, lon: -74.11, waves: WAVES };
  const oceanBuoy = { stationId: 'ocean', lat: 39.77, lon: -73.77, waves: WAVES };
  const findAtSea = (buoys) =>
    findNearestMeasurement(buoys, 'waves', { lat: 39.85, lon: -74.07 }, NOW_MS);

  test('a farther station in the same water is preferred', () => {
    expect(findAtSea([bayBuoy, oceanBuoy])).toMatchObject({
      buoy: oceanBuoy,
      isInOtherWater: false,
    });
  });

  test('the only station is marked as being in other water', () => {
    expect(findAtSea([bayBuoy]).isInOtherWater).toBe(true);
  });
});
