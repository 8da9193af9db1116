import { signUpInMemory } from '@dev/devices/memoryDevice';
import { createEmptyDepthTile } from '@domain/conditions/depthTiles';
import { conditionsKeySchema } from '@domain/conditions/keys';
import { DAY_MS } from '@domain/durations';
import { buildEntryLookup } from '@tests/support/conditionsEntries';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import {
  calculateDepth,
  findRequiredDepthKey,
  formatApproximateDepth,
  listPositionDepthKeys,
} from '@/conditions/calculations/depth';

const POSITION = { lat: 27.6, lon: -83.15 };

/** Each argument fills the tile of its level. With `undefined`, the device lacks that tile. */
function buildDepthLookup(fineFt, coarseFt) {
  const pairs = listPositionDepthKeys(POSITION).flatMap((key) => {
    const depthFt = key.level === 'fine' ? fineFt : coarseFt;
    const tile = createEmptyDepthTile(key, 4);
    tile.values.depthFt.fill(depthFt);
    return depthFt === undefined ? [] : [[key, tile]];
  });
  return buildEntryLookup(pairs);
}

test.each([
  ['the fine tile is preferred', 62, 70, 62],
  ['the coarse tile serves where the fine one is not saved', undefined, 70, 70],
  ['the coarse tile serves where the fine one has a gap', NaN, 70, 70],
  ['land in the fine tile has no depth', -2, 70, undefined],
  ['a gap in both tiles has no depth', NaN, NaN, undefined],
])('%s', (_, fineFt, coarseFt, expectedFt) => {
  expect(calculateDepth(POSITION, buildDepthLookup(fineFt, coarseFt))?.depthFt).toBe(expectedFt);
});

test.each([
  ['is not saved', 'fine', undefined],
  ['has a value', 'fine', 62],
  ['has a gap', 'coarse', NaN],
])('where the fine tile %s, the %s one is required', (_, expectedLevel, fineFt) => {
  expect(findRequiredDepthKey(POSITION, buildDepthLookup(fineFt)).level).toBe(expectedLevel);
});

test.each([
  [62, 'imperial', 'about 62 ft'],
  [1236, 'imperial', 'about 1,240 ft'],
  [62, 'metric', 'about 19 m'],
  [1, 'metric', 'about 0.3 m'],
])('%d ft in %s units is "%s"', (depthFt, units, expectedText) => {
  expect(formatApproximateDepth(depthFt, units)).toBe(expectedText);
});

test.each([
  { lat: 52, lon: 179.9 },
  { lat: 52, lon: 180 },
  { lat: -14.3, lon: -170.7 },
])('the server accepts both keys at %j', (position) => {
  const results = listPositionDepthKeys(position).map((key) => conditionsKeySchema.safeParse(key));
  expect(results.map(({ success }) => success)).toEqual([true, true]);
});

test('a position outside the covered waters needs no key', () => {
  expect(listPositionDepthKeys({ lat: 35, lon: -45 })).toEqual([]);
});

test('a saved tile is never requested again', async () => {
  const { store, services } = await signUpInMemory({ timeMs: Date.parse('2027-07-09T15:00Z') });
  await refreshConditions(store, listPositionDepthKeys(POSITION));
  const refreshKeys = jest.spyOn(services.remoteConditions, 'refreshKeys');
  services.clock.advanceTime(1000 * DAY_MS);

  const outcomes = await refreshConditions(store, listPositionDepthKeys(POSITION));

  expect(outcomes.map(({ status }) => status)).toEqual(['ready', 'ready']);
  expect(refreshKeys).not.toHaveBeenCalled();
});
