export const CONDITIONS_COLLECTION = 'conditionsCache';

/** Maximum number of keys in one `refreshConditions` call. */
export const MAX_REFRESH_KEY_COUNT = 24;

/** A ConditionsCache document. It exists only after a successful fetch. */
export type CacheDocument = {
  /** Provider name, as shown to the user. */
  source: string;
  /** Issue time of a forecast or observation time of a measurement. */
  issuedAt: number;
  fetchedAt: number;
  /** Output of `encodePayload`. */
  payload: Uint8Array;
};

/**
 * The result of `refreshConditions` for one key. `fetchedAt` is that of the stored document, which
 * can exist with any status, so that the client downloads only a document newer than its copy.
 */
export type RefreshResult = {
  /** With `pending`, a fetch is queued or in progress and the client repeats the call. */
  status: 'fresh' | 'pending' | 'failed';
  fetchedAt: number | null;
};
