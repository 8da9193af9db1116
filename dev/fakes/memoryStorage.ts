import { MAX_INLINE_VALUE_LENGTH, type KeyValueStorage } from '@/services/storage';

// Android cannot read a row that exceeds its cursor window.
const MAX_VALUE_SIZE_BYTES = 2 * 1024 * 1024;

type MemoryStorage = KeyValueStorage & {
  /** While true, storing a value fails. Reading and removing still work. */
  setFull(isFull: boolean): void;
  /** Simulates a killed process: after `keyCount` more keys, storing and removing both fail. */
  interruptAfter(keyCount: number): void;
  /** Ends the effect of `interruptAfter`. */
  resumeWrites(): void;
  /** The bytes that iOS would have written, including each rewrite of its manifest. */
  getWrittenByteCount(): number;
};

const encoder = new TextEncoder();

/** The manifest holds every key, with its value if that is small and with null otherwise. */
function formatManifestEntry(key: string, value: string | undefined): string {
  if (value === undefined) return '';
  const inlineValue = value.length <= MAX_INLINE_VALUE_LENGTH ? value : null;
  return `${JSON.stringify(key)}:${JSON.stringify(inlineValue)},`.replaceAll('/', '\\/');
}

/** As on iOS, a multi-key write is not atomic. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  let isStorageFull = false;
  let remainingKeyCount = Infinity;
  let writtenByteCount = 0;
  let manifestLength = 0;

  /** An undefined `value` removes the key. Returns true if the manifest must be rewritten. */
  function writeValue(key: string, value: string | undefined): boolean {
    const sizeBytes = encoder.encode(value).length;
    if (sizeBytes > MAX_VALUE_SIZE_BYTES) {
      throw new Error(`${key} has ${sizeBytes} bytes; the limit is ${MAX_VALUE_SIZE_BYTES}`);
    }
    if (isStorageFull && value !== undefined) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    if (remainingKeyCount <= 0) throw new Error(`The write of ${key} was interrupted`);
    remainingKeyCount -= 1;

    const previousEntry = formatManifestEntry(key, values.get(key));
    const entry = formatManifestEntry(key, value);
    manifestLength += entry.length - previousEntry.length;
    if (value === undefined) return values.delete(key);
    values.set(key, value);
    if (value.length <= MAX_INLINE_VALUE_LENGTH) return true;
    writtenByteCount += sizeBytes;
    return entry !== previousEntry;
  }

  async function writeValues(entries: [string, string | undefined][]): Promise<void> {
    const manifestChanges = entries.map(([key, value]) => writeValue(key, value));
    if (manifestChanges.includes(true)) writtenByteCount += manifestLength;
  }

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => writeValues([[key, value]]),
    removeItem: (key) => writeValues([[key, undefined]]),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiSet: writeValues,
    multiRemove: (keys) => writeValues(keys.map((key) => [key, undefined])),
    setFull(isFull) {
      isStorageFull = isFull;
    },
    interruptAfter(keyCount) {
      remainingKeyCount = keyCount;
    },
    resumeWrites() {
      remainingKeyCount = Infinity;
    },
    getWrittenByteCount: () => writtenByteCount,
  };
}
