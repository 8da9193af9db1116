import { createEntryLookup } from '@/conditions/cache/conditionsState';

export function buildEntry(payload, overrides = {}) {
  return { source: 'Test source', issuedAt: 0, fetchedAt: 0, payload, ...overrides };
}

/** Creates the input of a conditions calculation from `[key, payload]` pairs. */
export function buildEntryLookup(pairs) {
  return createEntryLookup(
    pairs.map(([key]) => key),
    pairs.map(([, payload]) => ({ status: 'ready', entry: buildEntry(payload) })),
  );
}
