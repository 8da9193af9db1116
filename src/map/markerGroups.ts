import { isInBounds, type Position } from '@domain/geo';
import type { MapRegion } from '@/services/mapView';
import type { IconName } from '@/ui/Icon';
import type { DiscColor } from '@/ui/theme';
import { createBoxAllocator, convertToMapPoint, type LabelBox, type MapPoint } from './labelLayout';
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

// Sizes are in points.
export const DISC_SIZE = 28;
export const SELECTED_PIN_SIZE = { width: 48, height: 54 };
/** `offset` is from the center of the disc to the bottom of its name. */
export const NAME_SIZE = { height: 18, maxWidth: 150, padding: 4, offset: DISC_SIZE / 2 + 2 };
const NAME_CHARACTER_WIDTH = 7;
const OVERLAP_DISTANCE = 32;
// Includes the badges at the lower corners.
const DISC_BOX = { width: 42, height: 36, offsetY: -4 };

// Each name is one more native bitmap.
const MAX_NAME_COUNT = 20;

/**
 * Adds each group to the nearest earlier group of another kind that overlaps it in `region`. The
 * selected group counts as the earliest, and also covers groups of its own kind.
 */
export function stackMarkerGroups(
  groups: readonly MarkerGroup[],
  region: MapRegion,
): MarkerStack[] {
  const anchors: { point: MapPoint; stack: MarkerStack }[] = [];
  const selectedGroups = groups.filter(({ isSelected }) => isSelected);
  for (const group of new Set([...selectedGroups, ...groups])) {
    const point = convertToMapPoint(group.position, region);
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

function getNameBox({ position, name = '' }: Pick<MarkerGroup, 'position' | 'name'>): LabelBox {
  const { height, maxWidth, padding, offset } = NAME_SIZE;
  const width = Math.min(maxWidth, name.length * NAME_CHARACTER_WIDTH + 2 * padding);
  return { position, width, height, offsetY: offset + height / 2 };
}

/** Returns the space of a pin at `position`, and of `name` above it. */
export function getNamedPinBoxes(position: Position, name: string): LabelBox[] {
  return [
    { position, ...SELECTED_PIN_SIZE, offsetY: SELECTED_PIN_SIZE.height / 2 },
    { ...getNameBox({ position, name }), offsetY: SELECTED_PIN_SIZE.height + NAME_SIZE.height / 2 },
  ];
}

/**
 * `namedGroups` is those of the drawn `groups` whose name covers no marker, no earlier group's name
 * and none of `obstacles`. `boxes` is the space of all markers and of those names.
 */
export function placeMarkerNames(
  groups: readonly MarkerGroup[],
  region: MapRegion,
  obstacles: readonly LabelBox[],
): { namedGroups: MarkerGroup[]; boxes: LabelBox[] } {
  const bounds = getRegionBounds(region);
  const discBoxes = groups.map(({ position }) => ({ position, ...DISC_BOX }));
  const reserveBox = createBoxAllocator(region, [...obstacles, ...discBoxes]);
  const namedGroups = groups
    .filter(({ name, position }) => name && isInBounds(position, bounds))
    .filter((group) => reserveBox(getNameBox(group)))
    .slice(0, MAX_NAME_COUNT);
  return { namedGroups, boxes: [...discBoxes, ...namedGroups.map(getNameBox)] };
}
