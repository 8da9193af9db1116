import type {
  CacheDocument,
  RefreshRequest,
  RefreshResult,
  VersionIndex,
} from '@domain/conditions/cacheDocument';
import type { ConditionsKey } from '@domain/conditions/keys';

export type RemoteConditions = {
  /** Has the server fetch each missing or outdated key. Results have the order of the keys. */
  refreshKeys(request: RefreshRequest): Promise<RefreshResult[]>;
  /** Resolves to an empty index if no schedule has stored the product. */
  readVersionIndex(productId: string): Promise<VersionIndex>;
  /** Resolves to null if the server has no document for `key`. */
  readDocument(key: ConditionsKey): Promise<CacheDocument | null>;
};
