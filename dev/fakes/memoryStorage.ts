import { MAX_INLINE_VALUE_LENGTH, type KeyValueStorage } from '@/services/storage';

// Android stores a row that exceeds its cursor window, but cannot read it.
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
  const oversizedKeys = new Set<string>();
  let isStorageFull = false;
  let remainingKeyCount = Infinity;
  let writtenByteCount = 0;
  let manifestLength = 0;

  /** An undefined `value` removes the key. Returns true if the manifest must be rewritten. */
  function writeValue(key: string, value: string | undefined): boolean {
    const sizeBytes = encoder.encode(value).length;
    if (isStorageFull && value !== undefined) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    if (remainingKeyCount <= 0) throw new Error(`The write of ${key} was interrupted`);
    remainingKeyCount -= 1;
    if (sizeBytes > MAX_VALUE_SIZE_BYTES) oversizedKeys.add(key);
    else oversizedKeys.delete(key);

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

  function readValue(key: string): string | null {
    if (oversizedKeys.has(key)) throw new Error(`Row ${key} is too big to fit into CursorWindow`);
    return values.get(key) ?? null;
  }

  return {
    getItem: async (key) => readValue(key),
    setItem: (key, value) => writeValues([[key, value]]),
    removeItem: (key) => writeValues([[key, undefined]]),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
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
