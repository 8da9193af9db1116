import type { KeyValueStorage } from '@/services/storage';

// Android cannot read a row that exceeds its cursor window.
const MAX_VALUE_SIZE_BYTES = 2 * 1024 * 1024;

type MemoryStorage = KeyValueStorage & {
  /** While true, storing a value fails. Reading and removing still work. */
  setFull(isFull: boolean): void;
  /** Simulates a killed process: after `keyCount` more keys, storing and removing both fail. */
  interruptAfter(keyCount: number): void;
  /** Ends the effect of `interruptAfter`. */
  resumeWrites(): void;
  getWrittenByteCount(): number;
};

/** As on iOS, a multi-key write is not atomic. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const encoder = new TextEncoder();
  let isStorageFull = false;
  let remainingKeyCount = Infinity;
  let writtenByteCount = 0;

  function countWrite(key: string): void {
    if (remainingKeyCount <= 0) throw new Error(`The write of ${key} was interrupted`);
    remainingKeyCount -= 1;
  }

  function setValue(key: string, value: string): void {
    const sizeBytes = encoder.encode(value).length;
    if (sizeBytes > MAX_VALUE_SIZE_BYTES) {
      throw new Error(`${key} has ${sizeBytes} bytes; the limit is ${MAX_VALUE_SIZE_BYTES}`);
    }
    if (isStorageFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    countWrite(key);
    values.set(key, value);
    writtenByteCount += sizeBytes;
  }

  function removeValue(key: string): void {
    countWrite(key);
    values.delete(key);
  }

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => setValue(key, value),
    removeItem: async (key) => removeValue(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiSet: async (entries) => entries.forEach(([key, value]) => setValue(key, value)),
    multiRemove: async (keys) => keys.forEach(removeValue),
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
