import { createMemoryStorage } from '@dev/fakes/memoryStorage';

test('the storage fake refuses a value above 2 MB of UTF-8', async () => {
  const value = 'é'.repeat(1024 * 1024 + 1);
  await expect(createMemoryStorage().setItem('key', value)).rejects.toThrow('the limit is 2097152');
});

test('an interrupted multiSet keeps its first keys', async () => {
  const storage = createMemoryStorage();
  storage.interruptAfter(1);

  await expect(
    storage.multiSet([
      ['first', '1'],
      ['second', '2'],
    ]),
  ).rejects.toThrow('interrupted');

  expect(await storage.getAllKeys()).toEqual(['first']);
});
