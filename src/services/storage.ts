/** iOS keeps all values up to this length in one manifest, which it rewrites at each change. */
export const MAX_INLINE_VALUE_LENGTH = 1024;

/** The subset of AsyncStorage that the app uses. Multi-key writes are not atomic on iOS. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};
