export const rejectFetch = () => Promise.reject(new Error('Provider timeout'));

/** Creates a provider that answers every key with `payload`. */
export function createFixedProvider(payload, issuedAt = 0) {
  return async () => ({ source: 'Test source', issuedAt, payload });
}
