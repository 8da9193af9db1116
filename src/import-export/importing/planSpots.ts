import { str as calculateCrc32 } from 'crc-32';
import type { RecordFields } from '@domain/records/collections';
import { forEachInSteps, scaleSteps, type Steps } from '@domain/steps';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords } from '@/store/records';
import {
  joinLines,
  joinNoteParts,
  MAX_NAME_LENGTH,
  truncateText,
  type Waypoint,
} from '../parsing/entries';
import { ANY_NAME_KEY, createDuplicateIndex } from './duplicateIndex';
import { truncateNote, type PlannedItems } from './importItems';

const ID_STEPS_PER_DEGREE = 100_000;

/** What a duplicate repeats: a saved spot, or an earlier waypoint of the file, which has a label. */
type Original = { name: string; label?: string };

/** Plotters change the case of names. Punctuation counts, because "A-1" and "A+1" can differ. */
function getNameKey({
  name,
  isNameGenerated,
}: {
  name: string;
  isNameGenerated?: boolean;
}): string {
  return isNameGenerated ? ANY_NAME_KEY : name.toLowerCase();
}

function getSpotId(waypoint: Waypoint): string {
  const latSteps = Math.round(waypoint.lat * ID_STEPS_PER_DEGREE);
  const lonSteps = Math.round(waypoint.lon * ID_STEPS_PER_DEGREE);
  return `import_${latSteps}_${lonSteps}_${calculateCrc32(getNameKey(waypoint))}`;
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
  const originals = createDuplicateIndex<Original>();

  function classifyWaypoint(waypoint: Waypoint): void {
    const { label, name } = waypoint;
    const id = getSpotId(waypoint);
    const nameKey = getNameKey(waypoint);
    // The id also finds a spot that was renamed or moved after an earlier import.
    const importedSpot = getRecord(store, 'spots', id);
    const original = importedSpot ?? originals.findValue(nameKey, waypoint);

    if (original) {
      plan.duplicates.push({ label, name, reason: formatDuplicateReason(original) });
      if (importedSpot) originals.addValue(nameKey, waypoint, importedSpot);
    } else {
      plan.items.push({ collection: 'spots', id, fields: buildSpotFields(plan, waypoint, nowMs) });
      originals.addValue(nameKey, waypoint, waypoint);
    }
  }

  const indexingSteps = forEachInSteps(getRecords(store, 'spots'), (spot) =>
    originals.addValue(getNameKey(spot), spot, spot),
  );
  yield* scaleSteps(indexingSteps, 0, 0.5);
  yield* scaleSteps(forEachInSteps(waypoints, classifyWaypoint), 0.5, 1);
}
