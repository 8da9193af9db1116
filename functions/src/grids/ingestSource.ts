import * as logger from 'firebase-functions/logger';

import { splitIntoChunks } from '@domain/arrays';
import { getDatedTileKey, HISTORY_LAYERS } from '@domain/conditions/keys';
import { TILE_VARIABLES } from '@domain/conditions/payloads';
import { getTimeSlice } from '@domain/conditions/tileSampling';
import type { Bounds } from '@domain/geo';

import { checkWatermark, isWatermarkStale } from '../alerts';
import type { GridSource, GridSourceId } from '../providers/gridSource';
import type { KeyedTile } from '../providers/tiles/tileBuilder';
import {
  addToComposite,
  calculateMedianTimeMs,
  COMPOSITE_DAY_COUNT,
  isCompositeLayer,
} from './composite';
import type { GridStore, TileResult, Watermark } from './gridStore';

/** A fallback runs only while all of its preferred sources, which have its cadence, are stale. */
const PREFERRED_SOURCE_IDS: Partial<Record<GridSourceId, GridSourceId[]>> = {
  erddapSst: ['mur'],
  rtofsSst: ['mur', 'erddapSst'],
  erddapChlorophyll: ['viirsChlorophyll'],
  erddapClarity: ['viirsClarity'],
};

const CONCURRENT_READ_COUNT = 20;

type Ingestion = {
  sourceId: GridSourceId;
  source: GridSource;
  store: GridStore;
  areas: readonly Bounds[];
  /** The function's timeout. No run starts in its second half. */
  timeoutMs: number;
  getTimeMs(): number;
};

/**
 * Stores the runs of `source` that are newer than its watermark. A failed run changes no tile and
 * is logged as an error, as is a stale watermark.
 */
export async function ingestSource(ingestion: Ingestion): Promise<void> {
  const { sourceId, source, store, getTimeMs } = ingestion;
  const getAge = (watermark?: Watermark) => ({
    storedAt: watermark?.storedAt,
    cadenceMs: source.cadenceMs,
    nowMs: getTimeMs(),
  });

  const preferredIds = PREFERRED_SOURCE_IDS[sourceId] ?? [];
  const preferredWatermarks = await Promise.all(preferredIds.map((id) => store.readWatermark(id)));
  if (!preferredWatermarks.map(getAge).every(isWatermarkStale)) return;

  const watermarks = [await store.readWatermark(sourceId), ...preferredWatermarks];
  try {
    await storeNewRuns(ingestion, Math.max(...watermarks.map((item) => item?.runMs ?? 0)));
  } catch (error) {
    logger.error(`Listing the runs of ${sourceId} failed`, error);
  }

  checkWatermark(sourceId, getAge(await store.readWatermark(sourceId)));
}

async function storeNewRuns(ingestion: Ingestion, storedRunMs: number): Promise<void> {
  const { sourceId, source, areas, timeoutMs, getTimeMs } = ingestion;
  const deadlineMs = getTimeMs() + timeoutMs / 2;
  const runTimesMs = (await source.listRunTimesMs(getTimeMs()))
    .filter((runMs) => runMs > storedRunMs)
    .sort((first, second) => (source.kind === 'model' ? second - first : first - second));

  for (const runMs of runTimesMs) {
    if (getTimeMs() > deadlineMs) return;
    try {
      const tiles = await source.fetchRun(runMs, areas);
      if (!tiles) continue;
      await storeRun(ingestion, runMs, tiles);
      if (source.kind === 'model') return;
    } catch (error) {
      logger.error(`Run ${new Date(runMs).toISOString()} of ${sourceId} failed`, error);
    }
  }
}

async function storeRun(ingestion: Ingestion, runMs: number, tiles: KeyedTile[]): Promise<void> {
  const { sourceId, store, getTimeMs } = ingestion;
  if (!tiles.some(hasValues)) throw new Error(`All ${tiles.length} tiles are empty`);
  await store.writeTiles(iterateResults(ingestion, runMs, tiles));
  // Written last, so that an interrupted run is repeated.
  await store.writeWatermark(sourceId, { runMs, storedAt: getTimeMs() });
  logger.info(`Stored run ${new Date(runMs).toISOString()} of ${sourceId}`);
}

function hasValues({ key, tile }: KeyedTile): boolean {
  return getTimeSlice(tile, TILE_VARIABLES[key.layer][0])?.some(Number.isFinite) ?? false;
}

async function* iterateResults(ingestion: Ingestion, runMs: number, tiles: KeyedTile[]) {
  for (const batch of splitIntoChunks(tiles, CONCURRENT_READ_COUNT)) {
    const results = await Promise.all(batch.map((item) => createResult(ingestion, runMs, item)));
    for (const result of results) {
      yield result;
      if (!HISTORY_LAYERS.includes(result.key.layer)) continue;
      yield { ...result, key: getDatedTileKey(result.key, result.payload.timesMs[0]!) };
    }
  }
}

async function createResult(
  { source, store }: Ingestion,
  runMs: number,
  { key, tile }: KeyedTile,
): Promise<TileResult> {
  if (!isCompositeLayer(key.layer)) {
    return { key, source: source.name, issuedAt: runMs, payload: tile };
  }
  const composite = addToComposite(key.layer, await store.readTile(key), tile);
  return {
    key,
    source: `${source.name}, ${COMPOSITE_DAY_COUNT}-day composite`,
    issuedAt: calculateMedianTimeMs(composite),
    payload: composite,
  };
}
