import { splitIntoChunks } from '@domain/arrays';
import type { KeyValueStorage } from '@/services/storage';

// AsyncStorage deduplicates the keys of concurrent reads in quadratic time.
const READ_BATCH_SIZE = 500;

/** Reads those of `allKeys` that start with `prefix`. `name` is the rest of the key. */
export async function readPrefixedValues(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  prefix: string,
): Promise<{ name: string; text: string }[]> {
  const keys = allKeys.filter((key) => key.startsWith(prefix));
  const values = [];
  for (const batch of splitIntoChunks(keys, READ_BATCH_SIZE)) {
    for (const [key, text] of await storage.multiGet(batch)) {
      if (text !== null) values.push({ name: key.slice(prefix.length), text });
    }
  }
  return values;
}
