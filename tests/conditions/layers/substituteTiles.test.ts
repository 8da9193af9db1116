import { signUpInMemory } from '@dev/devices/memoryDevice';
import { getTileBounds, getTileKey } from '@domain/conditions/tileGrid';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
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
      { level, bounds: getTileBounds(KEYS.detail) },
    ]);
  },
);

test('a cached tile gets no substitute', async () => {
  expect(await readSubstitutes(KEYS.detail, [KEYS.detail, KEYS.overview])).toEqual([]);
});

test('a substitute is never downloaded', async () => {
  expect(await readSubstitutes(KEYS.detail, [])).toEqual([]);
});
