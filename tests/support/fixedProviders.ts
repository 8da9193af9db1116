import { createProvider } from '@functions/providers/provider';

export const failingProvider = createProvider(() => Promise.reject(new Error('Provider timeout')));

/** Creates a provider that answers every key with `payload`. */
export function createFixedProvider(payload, issuedAt = 0) {
  return createProvider(async () => ({ source: 'Test source', issuedAt, payload }));
}
