import { listDepthKeys } from '@domain/conditions/depthTiles';
import { DEPTH_LEVELS } from '@domain/conditions/keys';
import { getTileBounds, listTileKeys } from '@domain/conditions/tileGrid';
import { calculateDistanceNm, type Bounds, type Position } from '@domain/geo';
import { getBoundsRegion } from '@/map/regions';
import type { AppStore } from '@/store/appStore';
import type { ConditionsEntry } from '../cache/conditionsState';
import { readCachedConditions, readCachedSizes } from '../cache/readCachedConditions';
import { getKeyBounds, type GridKey, type LoadedTile } from './viewTiles';

/** A coarser tile fills the whole square of `missingKey`, and a finer one only its own part. */
type Substitution = { missingKey: GridKey; bounds: Bounds; isCoarser: boolean };

/** A cached tile of another level. */
export type SubstituteTile = LoadedTile & Substitution & { entry: ConditionsEntry };

type Candidate = Substitution & { key: GridKey };

// Bounds the decoding, because a wide view can contain hundreds of detail tiles.
const MAX_SUBSTITUTE_COUNT = 20;

function listCandidates(missingKey: GridKey): Candidate[] {
  const square = getKeyBounds(missingKey);
  if (missingKey.type === 'depth') {
    const level = DEPTH_LEVELS[DEPTH_LEVELS.indexOf(missingKey.level) + 1];
    const keys = level ? listDepthKeys(level, square) : [];
    return keys.map((key) => ({ key, missingKey, bounds: square, isCoarser: true }));
  }
  const isCoarser = missingKey.level === 'detail';
  return listTileKeys(missingKey.layer, isCoarser ? 'overview' : 'detail', square).map((key) => ({
    key: { ...key, date: missingKey.date },
    missingKey,
    bounds: isCoarser ? square : getTileBounds(key),
    isCoarser,
  }));
}

/** Covers those of `keys` that have no file, nearest to `center` first, without using the network. */
export async function readSubstituteTiles(
  store: AppStore,
  keys: readonly GridKey[],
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
  return cachedCandidates.flatMap(({ key, ...substitution }) => {
    const entry = getEntry(key);
    return entry ? { ...substitution, tile: entry.payload, entry } : [];
  });
}
