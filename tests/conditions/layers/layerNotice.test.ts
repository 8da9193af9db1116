import { DAY_MS, HOUR_MS } from '@domain/durations';
import { buildEntry } from '@tests/support/conditionsEntries';
import { createViewTiles } from '@tests/support/layerTiles';
import { formatEmptyTiles, formatFailure } from '@/conditions/layers/layerNotice';
import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';

const REGION = { lat: 27, lon: -83, latSpan: 1, lonSpan: 0.5 };

test.each(['offline', 'failed'])(
  'an uncached layer with the status %s is unavailable',
  (status) => {
    const request = { status, states: [{ status }] };

    expect(formatFailure(OCEAN_LAYERS.sst, { request, substitutes: [] }, 0)).toBe(
      'Offline – layer unavailable',
    );
  },
);

test.each(['serverError', 'unexpected'])('a failure of the kind %s is not offline', (failure) => {
  const request = { status: 'failed', states: [{ status: 'failed', failure }] };

  expect(formatFailure(OCEAN_LAYERS.sst, { request, substitutes: [] }, 0)).toBe(
    'Couldn’t load this layer',
  );
});

test('a partly cached view says that part of it is missing', () => {
  const states = [{ status: 'offline', entry: buildEntry({}) }, { status: 'offline' }];

  expect(
    formatFailure(
      OCEAN_LAYERS.sst,
      { request: { status: 'offline', states }, substitutes: [] },
      5 * HOUR_MS,
    ),
  ).toBe('Offline · Updated 5 h ago · Part of this area is missing');
});

test.each([
  ['coarser', true, 'Less detail'],
  ['finer', false, 'Part of this area is missing'],
])('a substitute of a %s level is dated and marked', (_, isCoarser, expectedNote) => {
  const request = { status: 'offline', states: [{ status: 'offline' }] };
  const substitutes = [{ isCoarser, entry: buildEntry({}) }];

  expect(formatFailure(OCEAN_LAYERS.sst, { request, substitutes }, 5 * HOUR_MS)).toBe(
    `Offline · Updated 5 h ago · ${expectedNote}`,
  );
});

test('a time after the end of a cached forecast is explained', () => {
  const tiles = createViewTiles('waves', REGION, () => ({ waveHeightFt: 2 }));
  expect(formatEmptyTiles({ layer: OCEAN_LAYERS.waves, tiles, timeMs: DAY_MS })).toBe(
    'No forecast for this time',
  );
});

test('tiles without values are explained', () => {
  const tiles = createViewTiles('chlorophyll', REGION, () => ({}));
  expect(formatEmptyTiles({ layer: OCEAN_LAYERS.chlorophyll, tiles })).toBe('No data in this area');
});
