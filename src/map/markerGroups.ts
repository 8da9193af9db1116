import { normalizeLon, type Position } from '@domain/geo';
import type { MapRegion } from '@/services/mapView';
import type { IconName } from '@/ui/Icon';
import type { ThemeColor } from '@/ui/theme/themes';
import { convertLatToMercatorY } from '@domain/mercator';

export type MarkerGlyph = { icon: IconName; color: ThemeColor };

export type MarkerChoice = MarkerGlyph & { title: string; subtitle?: string; onPress(): void };

/** One item, or a cluster of items of one kind. */
export type MarkerGroup = MarkerGlyph & {
  id: string;
  /** The plural name of the items, such as "catches". */
  kind: string;
  label: string;
  position: Position;
  items: readonly Position[];
  /** Returns one choice per item. */
  listChoices(): MarkerChoice[];
};

/** The group that is drawn, followed by the groups of other kinds that it would cover. */
export type MarkerStack = [MarkerGroup, ...MarkerGroup[]];

// About 36 points.
const OVERLAP_WIDTH_FRACTION = 0.095;

/** Adds each group to the nearest earlier group of another kind that overlaps it in `region`. */
export function stackMarkerGroups(
  groups: readonly MarkerGroup[],
  region: MapRegion,
): MarkerStack[] {
  const anchors: { lon: number; y: number; stack: MarkerStack }[] = [];
  for (const group of groups) {
    const { lat, lon } = group.position;
    const y = convertLatToMercatorY(lat);
    let nearestStack: MarkerStack | undefined;
    let nearestDistanceDeg = region.lonSpan * OVERLAP_WIDTH_FRACTION;
    for (const anchor of anchors) {
      if (anchor.stack[0].kind === group.kind) continue;
      const distanceDeg = Math.hypot(normalizeLon(anchor.lon - lon), anchor.y - y);
      if (distanceDeg < nearestDistanceDeg) {
        nearestStack = anchor.stack;
        nearestDistanceDeg = distanceDeg;
      }
    }
    if (nearestStack) nearestStack.push(group);
    else anchors.push({ lon, y, stack: [group] });
  }
  return anchors.map(({ stack }) => stack);
}
