/** Shares one call of `load` among all callers for `maxAgeMs`. A rejection is not retained. */
export function memoizeLoader<Value>(
  load: () => Promise<Value>,
  maxAgeMs: number,
  getTimeMs: () => number,
): () => Promise<Value> {
  let entry: { promise: Promise<Value>; expiresAt: number } | null = null;
  return () => {
    if (!entry || entry.expiresAt <= getTimeMs()) {
      const promise = load().catch((error: unknown) => {
        entry = null;
        throw error;
      });
      entry = { promise, expiresAt: getTimeMs() + maxAgeMs };
    }
    return entry.promise;
  };
}
