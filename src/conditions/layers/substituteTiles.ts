import type { TileKey, TileLevel } from '@domain/conditions/keys';
import { getTileBounds, listTileKeys } from '@domain/conditions/tileGrid';
import { calculateDistanceNm, type Bounds, type Position } from '@domain/geo';
import { getBoundsRegion } from '@/map/regions';
import type { AppStore } from '@/store/appStore';
import type { ConditionsEntry } from '../cache/conditionsState';
import { readCachedConditions, readCachedSizes } from '../cache/readCachedConditions';
import type { LoadedTile } from './viewTiles';

/** A cached tile of the other level, drawn inside the square of `missingKey`. */
export type SubstituteTile = LoadedTile & {
  missingKey: TileKey;
  level: TileLevel;
  entry: ConditionsEntry;
};

type Candidate = { key: TileKey; missingKey: TileKey; bounds: Bounds };

// Bounds the decoding, because a wide view can contain hundreds of detail tiles.
const MAX_SUBSTITUTE_COUNT = 20;

function listCandidates(missingKey: TileKey): Candidate[] {
  const square = getTileBounds(missingKey);
  const level = missingKey.level === 'detail' ? 'overview' : 'detail';
  return listTileKeys(missingKey.layer, level, square).map((key) => ({
    key: { ...key, date: missingKey.date },
    missingKey,
    bounds: level === 'detail' ? getTileBounds(key) : square,
  }));
}

/** Covers those of `keys` that have no file, nearest to `center` first, without using the network. */
export async function readSubstituteTiles(
  store: AppStore,
  keys: readonly TileKey[],
  center: Position,
): Promise<SubstituteTile[]> {
  const sizes = await readCachedSizes(store, keys);
  const candidates = keys.filter((_, index) => sizes[index] === 0).flatMap(listCandidates);
  const candidateKeys = candidates.map(({ key }) => key);
  const candidateSizes = await readCachedSizes(store, candidateKeys);

  const getDistanceNm = ({ bounds }: Candidate) =>
    calculateDistanceNm(center, getBoundsRegion(bounds));
  const cachedCandidates = candidates
    .filter((_, index) => candidateSizes[index] !== 0)
    .sort((first, second) => getDistanceNm(first) - getDistanceNm(second))
    .slice(0, MAX_SUBSTITUTE_COUNT);

  const cachedKeys = cachedCandidates.map(({ key }) => key);
  const getEntry = await readCachedConditions(store, cachedKeys);
  return cachedCandidates.flatMap(({ key, missingKey, bounds }) => {
    const entry = getEntry(key);
    return entry ? { tile: entry.payload, bounds, missingKey, level: key.level, entry } : [];
  });
}
