import { signUpInMemory } from '@dev/devices/memoryDevice';
import { getTileBounds, getTileKey } from '@domain/conditions/tileGrid';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { listPositionDepthKeys } from '@/conditions/calculations/depth';
import { readSubstituteTiles } from '@/conditions/layers/substituteTiles';

const HUDSON_CANYON = { lat: 39.55, lon: -72.45 };
const KEYS = {
  detail: getTileKey('currents', 'detail', HUDSON_CANYON),
  overview: getTileKey('currents', 'overview', HUDSON_CANYON),
};

async function readSubstitutes(requestedKey, cachedKeys) {
  const { store } = await signUpInMemory();
  await refreshConditions(store, cachedKeys);
  return readSubstituteTiles(store, [requestedKey], HUDSON_CANYON);
}

test.each([
  ['overview', 'detail'],
  ['detail', 'overview'],
])(
  'a cached %s tile replaces a missing %s tile where they overlap',
  async (level, missingLevel) => {
    expect(await readSubstitutes(KEYS[missingLevel], [KEYS[level]])).toMatchObject([
      { isCoarser: level === 'overview', bounds: getTileBounds(KEYS.detail) },
    ]);
  },
);

test('coarse depths fill the square of missing fine depths', async () => {
  const [fineKey, coarseKey] = listPositionDepthKeys(HUDSON_CANYON);
  expect(await readSubstitutes(fineKey, [coarseKey])).toMatchObject([
    { isCoarser: true, bounds: { south: 39.5, west: -72.5, north: 39.75, east: -72.25 } },
  ]);
});

test('a cached tile gets no substitute', async () => {
  expect(await readSubstitutes(KEYS.detail, [KEYS.detail, KEYS.overview])).toEqual([]);
});

test('a substitute is never downloaded', async () => {
  expect(await readSubstitutes(KEYS.detail, [])).toEqual([]);
});
