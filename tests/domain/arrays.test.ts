import { groupItems, splitIntoChunks } from '@domain/arrays';

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('splitIntoChunks splits %j into the pairs %j', (items, expectedChunks) => {
  expect(splitIntoChunks(items, 2)).toEqual(expectedChunks);
});

test('groupItems keeps the order of the groups and of their items', () => {
  const groups = groupItems(['tuna', 'cod', 'tarpon'], (name) => name[0]);
  expect([...groups.values()]).toEqual([['tuna', 'tarpon'], ['cod']]);
});

test('groupItems omits an item whose key is undefined', () => {
  expect(groupItems(['tuna'], () => undefined).size).toBe(0);
});
