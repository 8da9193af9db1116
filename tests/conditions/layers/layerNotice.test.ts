import { DAY_MS, HOUR_MS } from '@domain/durations';
import { buildEntry } from '@tests/support/conditionsEntries';
import { createViewTiles } from '@tests/support/layerTiles';
import { describeEmptyTiles, describeFailure } from '@/conditions/layers/layerNotice';
import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';

const REGION = { lat: 27, lon: -83, latSpan: 1, lonSpan: 0.5 };

test('a partly cached view says that part of it is missing', () => {
  const states = [{ status: 'offline', entry: buildEntry({}) }, { status: 'offline' }];

  expect(describeFailure({ status: 'offline', states }, 5 * HOUR_MS)).toBe(
    'Offline · Updated 5 h ago · Part of this area is missing',
  );
});

test('a time after the end of a cached forecast is explained', () => {
  const tiles = createViewTiles('waves', REGION, () => ({ waveHeightFt: 2 }));
  expect(describeEmptyTiles(OCEAN_LAYERS.waves, tiles, DAY_MS)).toBe('No forecast for this time');
});

test('tiles without values are explained', () => {
  const tiles = createViewTiles('chlorophyll', REGION, () => ({}));
  expect(describeEmptyTiles(OCEAN_LAYERS.chlorophyll, tiles)).toBe('No data in this area');
});
