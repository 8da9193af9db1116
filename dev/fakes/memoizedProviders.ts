import { getCacheId } from '@domain/conditions/keys';
import { HOUR_MS } from '@domain/durations';
import { floorToMultiple } from '@domain/numbers';
import { getProvider, type ProviderResult } from '@functions/providers/provider';
import {
  createFakeProviders,
  type FakeProviders,
  type ServedKey,
} from '../functions/providers/createFakeProviders';

const resultsById: Record<string, Promise<unknown>> = {};

/** The fake providers, of which the slow ones share their results among all devices in a process. */
export function createMemoizedProviders(getTimeMs: () => number): FakeProviders {
  const getHourMs = () => floorToMultiple(getTimeMs(), HOUR_MS);
  const hourlyProviders = createFakeProviders(getHourMs);

  function fetchMemoized<Key extends ServedKey>(key: Key) {
    const resultId = `${getCacheId(key)} ${getHourMs()}`;
    resultsById[resultId] ??= getProvider(hourlyProviders, key)(key);
    return resultsById[resultId] as Promise<ProviderResult<Key['type']>>;
  }

  return {
    ...createFakeProviders(getTimeMs),
    tile: fetchMemoized,
    depth: fetchMemoized,
    tideExtremes: fetchMemoized,
    tideCurve: fetchMemoized,
    currentEvents: fetchMemoized,
  };
}
