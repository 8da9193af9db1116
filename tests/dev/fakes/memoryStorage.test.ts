import { createMemoryStorage } from '@dev/fakes/memoryStorage';

test('the storage fake stores a value above 2 MB of UTF-8 and cannot read it', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('key', 'é'.repeat(1024 * 1024 + 1));
  await expect(storage.getItem('key')).rejects.toThrow('too big');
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

describe('beside 100 kB of small values', () => {
  async function measureOverwriteBytes(valueLength) {
    const storage = createMemoryStorage();
    const items = Array.from({ length: 100 }, (_, index) => [`key-${index}`, 'x'.repeat(1000)]);
    await storage.multiSet([...items, ['key', 'a'.repeat(valueLength)]]);
    const initialByteCount = storage.getWrittenByteCount();
    await storage.setItem('key', 'b'.repeat(valueLength));
    return storage.getWrittenByteCount() - initialByteCount;
  }

  test('overwriting a value of 1,024 characters rewrites all of them', async () => {
    expect(await measureOverwriteBytes(1024)).toBeGreaterThan(100_000);
  });

  test('overwriting a longer value writes only that', async () => {
    expect(await measureOverwriteBytes(1025)).toBe(1025);
  });
});
