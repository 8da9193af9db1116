import type { Firestore } from 'firebase-admin/firestore';

import type { TileKey, TileLayer } from '@domain/conditions/keys';

import { storeResult } from '../conditions/cacheStore';
import type { ProviderResult } from '../providers/provider';

const CYCLES_COLLECTION = 'forecastCycles';

export type ForecastStore = {
  /** Resolves to the newest cycle whose tiles are all stored, or to 0 if there is none. */
  readCycleMs(layer: TileLayer): Promise<number>;
  writeCycleMs(layer: TileLayer, cycleMs: number): Promise<void>;
  writeTile(key: TileKey, result: ProviderResult<'tile'>): Promise<void>;
};

export function createForecastStore(firestore: Firestore, getTimeMs: () => number): ForecastStore {
  const getCycleRef = (layer: TileLayer) => firestore.collection(CYCLES_COLLECTION).doc(layer);
  return {
    readCycleMs: async (layer) => (await getCycleRef(layer).get()).get('cycleMs') ?? 0,
    async writeCycleMs(layer, cycleMs) {
      await getCycleRef(layer).set({ cycleMs });
    },
    async writeTile(key, result) {
      await storeResult(firestore, key, result, getTimeMs());
    },
  };
}
