import type { ProviderResult } from '@domain/conditions/cacheDocument';
import type {
  ConditionsKey,
  ConditionsKeyOf,
  ConditionsType,
  OnDemandType,
} from '@domain/conditions/keys';

export type { ProviderResult };

type KeyProvider<Key, Result> = (
  key: Key,
  signal?: AbortSignal,
  previous?: Result | null,
) => Promise<Result>;

/** Fetches one key, and rejects if the source fails. `previous` is the stored result. */
export type Provider<Type extends ConditionsType> = KeyProvider<
  ConditionsKeyOf<Type>,
  ProviderResult<Type>
>;

export type ConditionsProviders = { [Type in OnDemandType]: Provider<Type> };

export function getProvider<Key extends ConditionsKey>(
  providers: NoInfer<{ [Type in Key['type']]: Provider<Type> }>,
  key: Key,
): KeyProvider<Key, ProviderResult<Key['type']>> {
  // TypeScript cannot relate the provider of a generic key to that key.
  return providers[key.type as Key['type']] as never;
}
