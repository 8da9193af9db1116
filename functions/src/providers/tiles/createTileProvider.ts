import { DATASETS } from '../erddap/datasets';
import { fetchErddapResults } from '../erddap/fetchErddapResults';
import type { HttpClient } from '../httpClient';
import { isCycleCurrent } from '../nomads/cycles';
import { FORECAST_MODELS } from '../nomads/models';
import type { Provider, ProviderResult } from '../provider';

/** Creates the on-demand provider of every tile layer. */
export function createTileProvider(
  httpClient: HttpClient,
  getTimeMs: () => number,
): Provider<'tile'> {
  return {
    async *fetchResults(key, previous, options = {}) {
      const nowMs = getTimeMs();
      if (previous && isCurrentNomadsResult(previous, nowMs)) yield previous;
      else yield* fetchErddapResults(httpClient, key, previous, nowMs, options);
    },
    getQueueName: (key) => DATASETS[key.layer][0].host,
  };
}

// The schedule stores these tiles. They are finer than the PacIOOS fallback and include gusts.
function isCurrentNomadsResult({ source, issuedAt }: ProviderResult<'tile'>, nowMs: number) {
  return (
    FORECAST_MODELS.some((model) => model.source === source) && isCycleCurrent(issuedAt, nowMs)
  );
}
