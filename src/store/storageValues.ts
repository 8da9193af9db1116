import { splitIntoChunks } from '@domain/arrays';
import { MAX_INLINE_VALUE_LENGTH, type KeyValueStorage } from '@/services/storage';
import { StorageError } from './errors';

export const SESSION_KEY = 'device/session';
export const DEVICE_STATE_PREFIX = 'device/state/';

/**
 * Returns a key that is removed with the user's data. Startup reads only the suffixes `pages/` and
 * `state/`; `quarantine/`, `corruptionNotices/`, `records/` and `trackPoints/` are also reserved.
 */
export function getUserStorageKey(uid: string, suffix: string): string {
  return `users/${uid}/${suffix}`;
}

export function getUserStatePrefix(uid: string): string {
  return getUserStorageKey(uid, 'state/');
}

// AsyncStorage deduplicates the keys of concurrent reads in quadratic time.
const READ_BATCH_SIZE = 500;

// Android stores a value of more than 2 MB, and then fails every read of it.
const MAX_VALUE_LENGTH = 2_000_000;

/**
 * Returns JSON `text` padded, so that iOS replaces one file atomically instead of rewriting its
 * manifest. Throws `StorageError` if it is too long for Android.
 */
export function createStorageValue(text: string): string {
  if (text.length > MAX_VALUE_LENGTH) {
    throw new StorageError(`text has ${text.length} characters; the limit is ${MAX_VALUE_LENGTH}`);
  }
  return text.padEnd(MAX_INLINE_VALUE_LENGTH + 1);
}

/**
 * Reads those of `allKeys` that start with `prefix`. `name` is the rest of the key, and `text` is
 * empty if the storage has lost the value.
 */
export async function readPrefixedValues(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  prefix: string,
): Promise<{ name: string; text: string }[]> {
  const keys = allKeys.filter((key) => key.startsWith(prefix));
  const values = [];
  for (const batch of splitIntoChunks(keys, READ_BATCH_SIZE)) {
    // On iOS, a corrupt file fails the first read of its batch, and is null in the second.
    const items = await storage.multiGet(batch).catch(() => storage.multiGet(batch));
    for (const [key, text] of items)
      values.push({ name: key.slice(prefix.length), text: text ?? '' });
  }
  return values;
}
