import * as logger from 'firebase-functions/logger';

import type { TileKey } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';

import type { HttpClient } from '../httpClient';
import { FORECAST_STEP_MS } from '../nomads/cycles';
import type { ProviderResult } from '../provider';
import type { Dataset } from './dataset';
import { fetchDatasetTile, formatTimeValue } from './griddap';

// The pressure trend compares the present with earlier steps.
const PAST_STEP_COUNT = 2;

type DatasetResult = { dataset: Dataset; result: ProviderResult<'tile'> };

/**
 * Fetches the newest data of the first of `datasets` that answers and is current. If all that
 * answer are outdated, returns the newest of them. Throws if none answers.
 */
export async function fetchNewestResult(
  httpClient: HttpClient,
  datasets: Dataset[],
  key: TileKey,
  nowMs: number,
): Promise<DatasetResult> {
  const errors: unknown[] = [];
  let newest: DatasetResult | undefined;
  for (const dataset of datasets) {
    try {
      const timeRange = getNewestTimeRange(dataset, nowMs);
      const payload = await fetchDatasetTile(httpClient, dataset, key, timeRange);
      const issuedAt = Math.min(getIssueTimeMs(dataset, payload), nowMs);
      const fetched = { dataset, result: { source: dataset.source, issuedAt, payload } };
      if (isTileCurrent(dataset, payload, nowMs)) return fetched;
      if (!newest || issuedAt > newest.result.issuedAt) newest = fetched;
    } catch (error) {
      logger.warn(`Fetching ${dataset.id} failed`, error);
      errors.push(error);
    }
  }
  if (newest) return newest;
  throw new AggregateError(errors, `Every ${key.layer} dataset failed: ${errors.join('; ')}`);
}

export function isTileCurrent(dataset: Dataset, tile: Tile, nowMs: number): boolean {
  return nowMs - getIssueTimeMs(dataset, tile) <= dataset.maxAgeMs;
}

// A forecast response does not name its model run, so the run time is derived from its last step.
function getIssueTimeMs(dataset: Dataset, tile: Tile): number {
  return tile.timesMs.at(-1)! - (dataset.kind === 'forecast' ? dataset.horizonMs : 0);
}

function getNewestTimeRange(dataset: Dataset, nowMs: number): string {
  if (dataset.kind !== 'forecast') return '(last)';
  const startMs = (Math.floor(nowMs / FORECAST_STEP_MS) - PAST_STEP_COUNT) * FORECAST_STEP_MS;
  return `${formatTimeValue(startMs)}:${dataset.timeStride}:(last)`;
}
