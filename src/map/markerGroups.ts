import { isInBounds, normalizeLon, type Position } from '@domain/geo';
import { convertLatToMercatorY } from '@domain/mercator';
import type { MapRegion } from '@/services/mapView';
import type { IconName } from '@/ui/Icon';
import type { DiscColor } from '@/ui/theme/themes';
import { getRegionBounds } from './regions';

export type MarkerGlyph = { icon: IconName; color: DiscColor };

export type MarkerChoice = MarkerGlyph & { title: string; subtitle?: string; onPress(): void };

/** One item, or a cluster of items of one kind. */
export type MarkerGroup = MarkerGlyph & {
  id: string;
  /** The plural name of the items, such as "catches". */
  kind: string;
  label: string;
  /** Printed by the marker when there is room. */
  name?: string;
  /** The item that the user last opened, which is drawn over every other. */
  isSelected?: boolean;
  position: Position;
  items: readonly Position[];
  /** Returns one choice per item. */
  listChoices(): MarkerChoice[];
};

/** The group that is drawn, followed by the groups that it would cover. */
export type MarkerStack = [MarkerGroup, ...MarkerGroup[]];

/** Points from the view's central meridian eastward, and from the equator northward. */
type Point = { x: number; y: number };

/** `x` and `y` are those of the center. */
type Rectangle = Point & { width: number; height: number };

// Sizes are in points.
export const DISC_SIZE = 28;
/** `offset` is from the center of the disc to the bottom of its name. */
export const NAME_SIZE = { height: 18, maxWidth: 150, padding: 4, offset: DISC_SIZE / 2 + 2 };
const NAME_CHARACTER_WIDTH = 7;
const OVERLAP_DISTANCE = 32;
// The narrowest phone. A wider one has more room between the same markers.
const MIN_MAP_WIDTH = 360;

// Each name is one more native bitmap.
const MAX_NAME_COUNT = 20;

function projectPosition({ lat, lon }: Position, region: MapRegion): Point {
  const pointsPerDegree = MIN_MAP_WIDTH / region.lonSpan;
  return {
    x: normalizeLon(lon - region.lon) * pointsPerDegree,
    y: convertLatToMercatorY(lat) * pointsPerDegree,
  };
}

/**
 * Adds each group to the nearest earlier group of another kind that overlaps it in `region`. The
 * selected group counts as the earliest, and also covers groups of its own kind.
 */
export function stackMarkerGroups(
  groups: readonly MarkerGroup[],
  region: MapRegion,
): MarkerStack[] {
  const anchors: { point: Point; stack: MarkerStack }[] = [];
  const selectedGroups = groups.filter(({ isSelected }) => isSelected);
  for (const group of new Set([...selectedGroups, ...groups])) {
    const point = projectPosition(group.position, region);
    let nearestStack: MarkerStack | undefined;
    let nearestDistance = OVERLAP_DISTANCE;
    for (const anchor of anchors) {
      const topGroup = anchor.stack[0];
      if (topGroup.kind === group.kind && !topGroup.isSelected) continue;
      const distance = Math.hypot(anchor.point.x - point.x, anchor.point.y - point.y);
      if (distance < nearestDistance) {
        nearestStack = anchor.stack;
        nearestDistance = distance;
      }
    }
    if (nearestStack) nearestStack.push(group);
    else anchors.push({ point, stack: [group] });
  }
  return anchors.map(({ stack }) => stack);
}

function doRectanglesOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function estimateNameRectangle(name: string, { x, y }: Point): Rectangle {
  const { height, maxWidth, padding, offset } = NAME_SIZE;
  const width = Math.min(maxWidth, name.length * NAME_CHARACTER_WIDTH + 2 * padding);
  return { x, y: y + offset + height / 2, width, height };
}

/** Returns those of the drawn `groups` whose name covers no marker and no earlier group's name. */
export function selectNamedGroups(
  groups: readonly MarkerGroup[],
  region: MapRegion,
): Set<MarkerGroup> {
  const bounds = getRegionBounds(region);
  const namedGroups = new Set<MarkerGroup>();
  const occupiedRectangles = groups.map(({ position }): Rectangle => {
    return { ...projectPosition(position, region), width: OVERLAP_DISTANCE, height: DISC_SIZE };
  });
  for (const group of groups) {
    if (namedGroups.size === MAX_NAME_COUNT) break;
    if (!group.name || !isInBounds(group.position, bounds)) continue;
    const rectangle = estimateNameRectangle(group.name, projectPosition(group.position, region));
    const hasRoom = !occupiedRectangles.some((other) => doRectanglesOverlap(rectangle, other));
    if (!hasRoom) continue;
    occupiedRectangles.push(rectangle);
    namedGroups.add(group);
  }
  return namedGroups;
}
