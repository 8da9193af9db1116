import { splitIntoChunks } from '@domain/arrays';
import type { TileKey } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';

import type { HttpClient } from '../providers/httpClient';
import { listCurrentCyclesMs } from '../providers/nomads/cycles';
import { fetchForecastRun } from '../providers/nomads/fetchForecastRun';
import { FORECAST_MODELS, type ForecastModel } from '../providers/nomads/models';
import {
  createEmptyTile,
  fillMissingValues,
  type SourceGrid,
} from '../providers/tiles/tileBuilder';
import type { ForecastStore } from './forecastStore';
import { listRegionTileKeys, type ForecastRegion } from './usWaters';

const CONCURRENT_WRITE_COUNT = 20;

type IngestionDependencies = {
  httpClient: HttpClient;
  store: ForecastStore;
  region: ForecastRegion;
  getTimeMs(): number;
};

/** Stores each model's newest complete cycle. One model's failure does not stop the other. */
export async function ingestForecasts(dependencies: IngestionDependencies): Promise<void> {
  const errors: unknown[] = [];
  for (const model of FORECAST_MODELS) {
    await ingestModel(dependencies, model).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Forecast ingestion failed: ${errors.join('; ')}`);
  }
}

async function ingestModel(dependencies: IngestionDependencies, model: ForecastModel) {
  const { httpClient, store, region, getTimeMs } = dependencies;
  const storedCycleMs = await store.readCycleMs(model.layer);
  for (const cycleMs of listCurrentCyclesMs(getTimeMs())) {
    if (cycleMs <= storedCycleMs) return;
    const grids = await fetchForecastRun(httpClient, {
      model,
      cycleMs,
      bounds: region.requestBounds,
    });
    if (grids) return storeRun(dependencies, model, cycleMs, grids);
  }
  throw new Error(`NOMADS has no current cycle of ${model.source}`);
}

async function storeRun(
  { store, region }: IngestionDependencies,
  model: ForecastModel,
  cycleMs: number,
  grids: SourceGrid[],
): Promise<void> {
  const storeTile = (key: TileKey) =>
    store.writeTile(key, {
      source: model.source,
      issuedAt: cycleMs,
      payload: extractTile(key, model, grids),
    });
  const keys = listRegionTileKeys(region, model.layer);
  for (const batch of splitIntoChunks(keys, CONCURRENT_WRITE_COUNT)) {
    await Promise.all(batch.map(storeTile));
  }
  // Written last, so that an interrupted run is repeated.
  await store.writeCycleMs(model.layer, cycleMs);
}

function extractTile(key: TileKey, model: ForecastModel, grids: SourceGrid[]): Tile {
  const tile = createEmptyTile(key, {
    cellSizeDeg: model.cellSizesDeg[key.level],
    timesMs: grids.flatMap((grid) => grid.timesMs),
    variables: model.fields.map((field) => field.variable),
  });
  grids.forEach((grid, timeIndex) => fillMissingValues(tile, grid, timeIndex));
  return tile;
}
