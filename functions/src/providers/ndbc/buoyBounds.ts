import { TILE_SIZES_DEG, type ConditionsKeyOf } from '@domain/conditions/keys';
import { normalizeLon, type Bounds } from '@domain/geo';

const MARGIN_DEG = 1;

/** Returns the key's square with a margin, so that a point at its edge finds its nearest buoy. */
export function getBuoyBounds({ south, west }: ConditionsKeyOf<'buoys'>): Bounds {
  const sizeDeg = TILE_SIZES_DEG.detail + 2 * MARGIN_DEG;
  const corner = { south: south - MARGIN_DEG, west: normalizeLon(west - MARGIN_DEG) };
  return { ...corner, north: corner.south + sizeDeg, east: corner.west + sizeDeg };
}
