import type { TileLayer } from '@domain/conditions/keys';
import { TILE_VARIABLES, type Tile } from '@domain/conditions/payloads';
import { DAY_MS } from '@domain/durations';

export const COMPOSITE_DAY_COUNT = 7;

/** Clouds leave gaps in each image of such a layer, which earlier days fill. */
export function isCompositeLayer(layer: TileLayer): boolean {
  return TILE_VARIABLES[layer].some((variable) => variable === 'cellAgeDays');
}

/**
 * Returns the newest value of each cell in the last `COMPOSITE_DAY_COUNT` UTC days. `image` can be
 * older than `stored`, as when a source catches up with its fallback.
 */
export function addToComposite(layer: TileLayer, stored: Tile | undefined, image: Tile): Tile {
  const [variable] = TILE_VARIABLES[layer];
  const isCompatible = stored?.values.cellAgeDays && stored.cellSizeDeg === image.cellSizeDeg;
  const tiles = isCompatible ? [stored, image] : [image];
  const timeMs = Math.max(...tiles.flatMap((tile) => tile.timesMs));
  const values = new Float32Array(image.rowCount * image.columnCount).fill(NaN);
  const cellAgeDays = values.slice();

  for (const tile of tiles) {
    const tileAgeDays = Math.floor(timeMs / DAY_MS) - Math.floor(tile.timesMs[0]! / DAY_MS);
    tile.values[variable]?.forEach((value, index) => {
      const ageDays = tileAgeDays + (tile.values.cellAgeDays?.[index] ?? 0);
      const hasNewerValue = cellAgeDays[index]! < ageDays;
      if (Number.isNaN(value) || ageDays >= COMPOSITE_DAY_COUNT || hasNewerValue) return;
      values[index] = value;
      cellAgeDays[index] = ageDays;
    });
  }
  return { ...image, timesMs: [timeMs], values: { [variable]: values, cellAgeDays } };
}

/** The newest image is often almost entirely cloud, so its time would understate the age. */
export function calculateMedianTimeMs({ timesMs, values }: Tile): number {
  const agesDays = values.cellAgeDays?.filter(Number.isFinite).sort() ?? [];
  return timesMs[0]! - (agesDays[Math.floor(agesDays.length / 2)] ?? 0) * DAY_MS;
}
