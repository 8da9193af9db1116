import { str as calculateCrc32 } from 'crc-32';
import type { Position } from '@domain/geo';
import type { RecordFields } from '@domain/records/collections';
import { forEachInSteps, scaleSteps, type Steps } from '@domain/steps';
import { normalizePastedText } from '@domain/text/pastedText';
import { listSpotGroups } from '@/spots/spotList';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords } from '@/store/records';
import {
  joinLines,
  joinNoteParts,
  MAX_NAME_LENGTH,
  truncateText,
  type Waypoint,
} from '../parsing/entries';
import { truncateNote, type PlannedItems } from './importItems';

const ID_STEPS_PER_DEGREE = 100_000;
// About 5 m, which covers the rounding of a position that has passed through a plotter.
const TOLERANCE_DEG = 0.00005;
const CELL_SIZE_DEG = 0.001;

/** The name key of an unnamed waypoint, which matches an entry of any name. */
const ANY_NAME_KEY = '';

/** What a duplicate repeats: a saved spot, or an earlier waypoint of the file, which has a label. */
type Original = { name: string; label?: string };

function getCellIndex(degrees: number): number {
  return Math.round(degrees / CELL_SIZE_DEG);
}

function getNearbyCellIndexes(degrees: number): number[] {
  const first = getCellIndex(degrees - TOLERANCE_DEG);
  const last = getCellIndex(degrees + TOLERANCE_DEG);
  return first === last ? [first] : [first, last];
}

function isSamePosition(first: Position, second: Position): boolean {
  return (
    Math.abs(first.lat - second.lat) <= TOLERANCE_DEG &&
    Math.abs(first.lon - second.lon) <= TOLERANCE_DEG
  );
}

/** Finds an original by name and approximate position, in a time independent of the entry count. */
function createDuplicateIndex() {
  const entriesByCell = new Map<string, { position: Position; original: Original }[]>();

  function addOriginal(nameKey: string, position: Position, original: Original): void {
    const cell = `${getCellIndex(position.lat)},${getCellIndex(position.lon)}`;
    for (const key of [`${cell},${nameKey}`, `${cell},${ANY_NAME_KEY}`]) {
      const entries = entriesByCell.get(key);
      if (entries) entries.push({ position, original });
      else entriesByCell.set(key, [{ position, original }]);
    }
  }

  function findOriginal(nameKey: string, position: Position): Original | undefined {
    for (const row of getNearbyCellIndexes(position.lat)) {
      for (const column of getNearbyCellIndexes(position.lon)) {
        const entries = entriesByCell.get(`${row},${column},${nameKey}`);
        const match = entries?.find((entry) => isSamePosition(entry.position, position));
        if (match) return match.original;
      }
    }
    return undefined;
  }

  return { addOriginal, findOriginal };
}

/** Plotters change case and quotes. Other punctuation counts, since "A-1" and "A+1" can differ. */
function getNameKey({ name, isNameGenerated }: Original & Partial<Waypoint>): string {
  return isNameGenerated ? ANY_NAME_KEY : normalizePastedText(name).toLowerCase();
}

/** Every release must derive the same id. */
function getSpotId({ lat, lon, name, isNameGenerated }: Waypoint): string {
  const latSteps = Math.round(lat * ID_STEPS_PER_DEGREE);
  const lonSteps = Math.round(lon * ID_STEPS_PER_DEGREE);
  const nameHash = calculateCrc32(isNameGenerated ? '' : name.toLowerCase());
  return `import_${latSteps}_${lonSteps}_${nameHash}`;
}

function buildSpotFields(
  plan: PlannedItems,
  waypoint: Waypoint,
  nowMs: number,
): RecordFields<'spots'> {
  const { label, isNameGenerated, isLonUnsigned, name, note, group, createdAt, ...fields } =
    waypoint;
  return {
    ...fields,
    name: truncateText(name, MAX_NAME_LENGTH),
    note: truncateNote(plan, name.length > MAX_NAME_LENGTH ? joinNoteParts([name, note]) : note),
    group: group && truncateText(joinLines(group), MAX_NAME_LENGTH),
    createdAt: createdAt ?? nowMs,
  };
}

/** Returns a function that gives each group its first spelling, starting with `savedGroups`. */
function createGroupResolver(savedGroups: readonly string[]): (group: string) => string {
  const groupsByKey = new Map(savedGroups.map((group) => [group.toLowerCase(), group]));
  return (group) => {
    const resolvedGroup = groupsByKey.get(group.toLowerCase()) ?? group;
    groupsByKey.set(group.toLowerCase(), resolvedGroup);
    return resolvedGroup;
  };
}

function formatDuplicateReason({ name, label }: Original): string {
  return label ? `Repeats ${label.toLowerCase()}.` : `Already saved as “${name}”.`;
}

export function* planSpots(
  store: AppStore,
  plan: PlannedItems,
  waypoints: readonly Waypoint[],
): Steps<void> {
  if (waypoints.length === 0) return;
  const nowMs = store.services.clock.getTimeMs();
  const savedSpots = getRecords(store, 'spots');
  const resolveGroup = createGroupResolver(listSpotGroups(savedSpots));
  const index = createDuplicateIndex();

  function classifyWaypoint(waypoint: Waypoint): void {
    const { label, name } = waypoint;
    const id = getSpotId(waypoint);
    const nameKey = getNameKey(waypoint);
    // The id also finds a spot that was renamed or moved after an earlier import.
    const importedSpot = getRecord(store, 'spots', id);
    const original = importedSpot ?? index.findOriginal(nameKey, waypoint);

    if (original) {
      plan.duplicates.push({ label, name, reason: formatDuplicateReason(original) });
      if (importedSpot) index.addOriginal(nameKey, waypoint, importedSpot);
    } else {
      const fields = buildSpotFields(plan, waypoint, nowMs);
      fields.group &&= resolveGroup(fields.group);
      plan.items.push({ collection: 'spots', id, fields });
      index.addOriginal(nameKey, waypoint, waypoint);
    }
  }

  const indexingSteps = forEachInSteps(savedSpots, (spot) =>
    index.addOriginal(getNameKey(spot), spot, spot),
  );
  yield* scaleSteps(indexingSteps, 0, 0.5);
  yield* scaleSteps(forEachInSteps(waypoints, classifyWaypoint), 0.5, 1);
}
