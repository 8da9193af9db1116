import type { TileKey } from '@domain/conditions/keys';

import type { HttpClient } from '../httpClient';
import type { FetchOptions, ProviderResult } from '../provider';
import type { Dataset } from './dataset';
import { DATASETS } from './datasets';
import { fetchComposite, getCompositeSource } from './fetchComposite';
import { fetchNewestResult, isTileCurrent } from './fetchNewestResult';
import { coversTile, createDatasetTile } from './griddap';

type TileResult = ProviderResult<'tile'>;

/** Yields the tile of `key` from the best ERDDAP dataset, or `previous` if that is better. */
export async function* fetchErddapResults(
  httpClient: HttpClient,
  key: TileKey,
  previous: TileResult | null,
  nowMs: number,
  options: FetchOptions,
): AsyncGenerator<TileResult> {
  const datasets = listCandidateDatasets(key, previous, nowMs);
  if (datasets.length === 0) {
    yield createEmptyResult(key, nowMs);
    return;
  }

  const imageDataset = previous && datasets.find((dataset) => isSingleImage(dataset, previous));
  if (imageDataset && isTileCurrent(imageDataset, previous.payload, nowMs)) {
    yield await fetchComposite(httpClient, imageDataset, key, previous.payload, options);
    return;
  }

  const { dataset, result } = await fetchNewestResult(httpClient, datasets, key, nowMs);
  const replacesFallback =
    isTileCurrent(dataset, result.payload, nowMs) &&
    datasets.indexOf(dataset) < findDatasetIndex(datasets, previous);

  if (previous && !replacesFallback && !isUpdate(dataset, result, previous)) {
    yield previous;
  } else if (dataset.kind === 'image') {
    // A composite takes a minute or more. One cloudy day is better than nothing, but worse than
    // the stored composite.
    if (!previous) yield result;
    yield await fetchComposite(httpClient, dataset, key, result.payload, options);
  } else {
    yield result;
  }
}

// While the stored tile is current, a failed request does not lead to a less preferred dataset.
function listCandidateDatasets(key: TileKey, previous: TileResult | null, nowMs: number) {
  const datasets = DATASETS[key.layer].filter((dataset) => coversTile(dataset, key));
  const previousIndex = findDatasetIndex(datasets, previous);
  const previousDataset = datasets[previousIndex];
  const isPreviousCurrent =
    previous && previousDataset && isTileCurrent(previousDataset, previous.payload, nowMs);
  return isPreviousCurrent ? datasets.slice(0, previousIndex + 1) : datasets;
}

function findDatasetIndex(datasets: Dataset[], result: TileResult | null): number {
  return datasets.findIndex(
    (dataset) =>
      result?.source === dataset.source || result?.source === getCompositeSource(dataset),
  );
}

/** Returns whether `result` is the newest day of a composite that still lacks its earlier days. */
function isSingleImage(dataset: Dataset, result: TileResult): boolean {
  return dataset.kind === 'image' && result.source === dataset.source;
}

function isUpdate(dataset: Dataset, result: TileResult, previous: TileResult): boolean {
  const isNewer = result.payload.timesMs.at(-1)! > previous.payload.timesMs.at(-1)!;
  return isNewer || isSingleImage(dataset, previous);
}

function createEmptyResult(key: TileKey, nowMs: number): TileResult {
  const [dataset] = DATASETS[key.layer];
  return {
    source: dataset.source,
    issuedAt: nowMs,
    payload: createDatasetTile(dataset, key, [nowMs]),
  };
}
