import type { CacheDocument } from '@domain/conditions/cacheDocument';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { ConditionsPayloads } from '@domain/conditions/payloads';
import type { FailureKind } from '@/store/errors';

/** A cache document with its payload decoded. */
export type ConditionsEntry<Payload = unknown> = Omit<CacheDocument, 'payload' | 'version'> & {
  payload: Payload;
};

export type PayloadOf<Key extends ConditionsKey> = ConditionsPayloads[Key['type']];

/** `ready` means that the entry is up to date. With any other status an older one can exist. */
export type ConditionsStatus = 'loading' | 'offline' | 'failed' | 'ready';

export type ConditionsState<Payload = unknown> = {
  status: ConditionsStatus;
  entry?: ConditionsEntry<Payload>;
  /** Set if the request to the server failed, as opposed to the key's provider. */
  failure?: FailureKind;
};

/** The progress of a group of keys. `status` is `ready` only if that of every key is. */
export type ConditionsRequest<Payload = unknown> = {
  states: ConditionsState<Payload>[];
  status: ConditionsStatus;
  retry(): void;
};

/** The input of every calculation: the entries that were available at one instant. */
export type EntryLookup = <Key extends ConditionsKey>(
  key: Key,
) => ConditionsEntry<PayloadOf<Key>> | undefined;

export const INITIAL_STATE: ConditionsState = { status: 'loading' };

const STATUSES_BY_PRECEDENCE = ['loading', 'offline', 'failed'] as const;

export function combineStatuses(states: readonly { status: ConditionsStatus }[]): ConditionsStatus {
  const hasStatus = (status: ConditionsStatus) => states.some((state) => state.status === status);
  return STATUSES_BY_PRECEDENCE.find(hasStatus) ?? 'ready';
}

export function combineRequests(...requests: ConditionsRequest[]): ConditionsRequest {
  return {
    states: requests.flatMap(({ states }) => states),
    status: combineStatuses(requests),
    retry: () => requests.forEach((request) => request.retry()),
  };
}

/** `states` has the order of `keys`. */
export function createEntryLookup(
  keys: readonly ConditionsKey[],
  states: readonly ConditionsState[],
): EntryLookup {
  const entries = new Map(keys.map((key, index) => [getCacheId(key), states[index]?.entry]));
  return <Key extends ConditionsKey>(key: Key) =>
    entries.get(getCacheId(key)) as ConditionsEntry<PayloadOf<Key>> | undefined;
}
