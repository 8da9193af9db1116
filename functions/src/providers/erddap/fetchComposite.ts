import * as logger from 'firebase-functions/logger';

import type { TileKey } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';
import { DAY_MS } from '@domain/durations';

import type { HttpClient } from '../httpClient';
import type { FetchOptions, ProviderResult } from '../provider';
import { fillMissingValues, getTileAxes } from '../tiles/tileBuilder';
import type { Dataset } from './dataset';
import {
  createDatasetTile,
  fetchDatasetTile,
  fetchRecentTimesMs,
  formatTimeValue,
} from './griddap';

const DAY_COUNT = 7;

export function getCompositeSource(dataset: Dataset): string {
  return `${dataset.source}, ${DAY_COUNT}-day composite`;
}

/**
 * Fills the gaps of `newestImage` from the preceding days, keeping the newest value of each cell.
 * The tile's time is that of the newest image. `issuedAt` is the time of the median value, because
 * the newest image is often almost entirely cloud.
 */
export async function fetchComposite(
  httpClient: HttpClient,
  dataset: Dataset,
  key: TileKey,
  newestImage: Tile,
  options: FetchOptions,
): Promise<ProviderResult<'tile'>> {
  const newestMs = newestImage.timesMs[0]!;
  const earlierImages = await fetchEarlierImages(httpClient, dataset, key, newestMs, options);
  const images = [newestImage, ...earlierImages];
  const composite = createDatasetTile(dataset, key, [newestMs]);

  let filledCount = 0;
  const cumulativeCounts = images.map((image) => {
    filledCount += fillMissingValues(composite, { ...image, ...getTileAxes(image) });
    return filledCount;
  });
  const medianImage = images[cumulativeCounts.findIndex((count) => count >= filledCount / 2)]!;
  return {
    source: getCompositeSource(dataset),
    issuedAt: medianImage.timesMs[0]!,
    payload: composite,
  };
}

// Newest first. Single requests fail often, so a failed day is skipped unless every day fails.
async function fetchEarlierImages(
  httpClient: HttpClient,
  dataset: Dataset,
  key: TileKey,
  newestMs: number,
  { waitForIdleQueue }: FetchOptions,
): Promise<Tile[]> {
  await waitForIdleQueue?.();
  const recentTimesMs = await fetchRecentTimesMs(httpClient, dataset, (DAY_COUNT - 1) * DAY_MS);
  const timesMs = recentTimesMs.reverse().filter((timeMs) => {
    const ageDays = Math.round((newestMs - timeMs) / DAY_MS);
    return ageDays >= 1 && ageDays < DAY_COUNT;
  });

  const images: Tile[] = [];
  for (const timeRange of timesMs.map(formatTimeValue)) {
    await waitForIdleQueue?.();
    try {
      images.push(await fetchDatasetTile(httpClient, dataset, key, timeRange));
    } catch (error) {
      logger.warn(`Fetching ${dataset.id} at ${timeRange} failed`, error);
    }
  }
  if (images.length === 0 && timesMs.length > 0) {
    throw new Error(`All ${timesMs.length} earlier days of ${dataset.id} failed`);
  }
  return images;
}
