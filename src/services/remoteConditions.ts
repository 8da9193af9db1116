import type { CacheDocument, RefreshResult } from '@domain/conditions/cacheDocument';
import type { ConditionsKey } from '@domain/conditions/keys';

export type RemoteConditions = {
  /** Asks the server to refresh each outdated key. Results have the order of `keys`. */
  refreshKeys(keys: ConditionsKey[]): Promise<RefreshResult[]>;
  /** Resolves to null if the server has no document for `key`. */
  readDocument(key: ConditionsKey): Promise<CacheDocument | null>;
};
