import type { ProviderResult } from '@domain/conditions/cacheDocument';
import type { TileKey } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';

import {
  readResult,
  storeScheduledResults,
  type StoreDependencies,
} from '../conditions/cacheStore';
import type { GridSourceId } from '../providers/gridSource';

const WATERMARKS_COLLECTION = 'ingestWatermarks';

/** The newest run of a source whose tiles are all stored. */
export type Watermark = { runMs: number; storedAt: number };

export type TileResult = { key: TileKey } & ProviderResult<'tile'>;

export type GridStore = {
  readWatermark(sourceId: GridSourceId): Promise<Watermark | undefined>;
  writeWatermark(sourceId: GridSourceId, watermark: Watermark): Promise<void>;
  readTile(key: TileKey): Promise<Tile | undefined>;
  writeTiles(results: AsyncIterable<TileResult>): Promise<void>;
};

export function createGridStore(dependencies: StoreDependencies): GridStore {
  const { firestore } = dependencies;
  const getWatermarkRef = (sourceId: GridSourceId) =>
    firestore.collection(WATERMARKS_COLLECTION).doc(sourceId);
  return {
    async readWatermark(sourceId) {
      const snapshot = await getWatermarkRef(sourceId).get();
      return snapshot.data() as Watermark | undefined;
    },
    async writeWatermark(sourceId, watermark) {
      await getWatermarkRef(sourceId).set(watermark);
    },
    readTile: async (key) => (await readResult(firestore, key))?.payload,
    writeTiles: (results) => storeScheduledResults(dependencies, results),
  };
}
