import type { ConditionsKey, ConditionsKeyOf, ConditionsType } from '@domain/conditions/keys';
import type { ConditionsPayloads } from '@domain/conditions/payloads';

export type ProviderResult<Type extends ConditionsType> = {
  /** Provider name, as shown to the user. */
  source: string;
  /** Issue time of a forecast or observation time of a measurement. */
  issuedAt: number;
  payload: ConditionsPayloads[Type];
};

export type FetchOptions = {
  /** Given to a provider with no queue, which must pass it to each of its requests. */
  signal?: AbortSignal;
  /**
   * Awaited before each request that only improves a stored result. Resolves once no other key of
   * the queue is more urgent. If it rejects, the key is fetched again later.
   */
  waitForIdleQueue?(): Promise<void>;
};

export type Provider<Type extends ConditionsType> = {
  /**
   * Yields one or more results, each of which replaces the stored one. `previous` is the stored
   * result; yielding it again marks it as still current. Throws if the source fails.
   */
  fetchResults(
    key: ConditionsKeyOf<Type>,
    previous: ProviderResult<Type> | null,
    options?: FetchOptions,
  ): AsyncIterable<ProviderResult<Type>>;
  /** Defined by a slow provider, whose keys are fetched by the worker of the named queue. */
  getQueueName?(key: ConditionsKeyOf<Type>): string;
};

export type ConditionsProviders = { [Type in ConditionsType]: Provider<Type> };

export function getProvider(
  providers: ConditionsProviders,
  key: ConditionsKey,
): Provider<ConditionsType> {
  return providers[key.type] as Provider<ConditionsType>;
}

/** Creates a provider that has one result per key. */
export function createProvider<Type extends ConditionsType>(
  fetchResult: (key: ConditionsKeyOf<Type>, signal?: AbortSignal) => Promise<ProviderResult<Type>>,
  queueName?: string,
): Provider<Type> {
  return {
    async *fetchResults(key, _previous, options) {
      yield await fetchResult(key, options?.signal);
    },
    getQueueName: queueName === undefined ? undefined : () => queueName,
  };
}
