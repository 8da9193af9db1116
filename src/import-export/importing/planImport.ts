import { formatCount, formatNumber } from '@domain/text/numberText';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords } from '@/store/records';
import {
  ANTARCTIC_LAT,
  type ParsedWaypoints,
  type SkippedEntry,
  type Waypoint,
} from '../parsing/waypoints';
import { forEachInSteps, runSteps, scaleSteps, type ProgressOptions, type Steps } from '../steps';
import { createDuplicateIndex } from './duplicateIndex';
import {
  buildImportedSpot,
  getFullNote,
  getImportedSpotId,
  getNameKey,
  MAX_NOTE_LENGTH,
  type ImportedSpot,
} from './importedSpots';

export type ImportPlan = {
  newSpots: ImportedSpot[];
  duplicates: SkippedEntry[];
  invalidEntries: SkippedEntry[];
  warnings: string[];
};

/** What a duplicate repeats: a saved spot, or an earlier waypoint of the file, which has a label. */
type Original = { name: string; label?: string };

function describeOriginal({ name, label }: Original): string {
  return label ? `Repeats ${label.toLowerCase()}.` : `Already saved as “${name}”.`;
}

function findWarnings(waypoints: Waypoint[]): string[] {
  const warnings: string[] = [];
  const antarcticCount = waypoints.filter(({ lat }) => lat < ANTARCTIC_LAT).length;
  if (antarcticCount > 0) {
    warnings.push(
      `This file puts ${formatCount(antarcticCount, 'waypoint')} in the Antarctic. Check that latitude and longitude aren’t swapped.`,
    );
  }
  const longNoteCount = waypoints.filter(
    (waypoint) => (getFullNote(waypoint)?.length ?? 0) > MAX_NOTE_LENGTH,
  ).length;
  if (longNoteCount > 0) {
    warnings.push(
      `${formatCount(longNoteCount, 'note')} will be cut to ${formatNumber(MAX_NOTE_LENGTH)} characters.`,
    );
  }
  return warnings;
}

function* buildPlan(store: AppStore, parsed: ParsedWaypoints): Steps<ImportPlan> {
  const nowMs = store.services.clock.getTimeMs();
  const originals = createDuplicateIndex<Original>();
  const plan: ImportPlan = {
    newSpots: [],
    duplicates: [],
    invalidEntries: [...parsed.skippedEntries],
    warnings: [...parsed.warnings, ...findWarnings(parsed.waypoints)],
  };

  function classifyWaypoint(waypoint: Waypoint): void {
    const { label, name, lat, lon } = waypoint;
    const id = getImportedSpotId(waypoint);
    const nameKey = getNameKey(waypoint);
    // The id also finds a spot that was renamed or moved after an earlier import.
    const importedSpot = getRecord(store, 'spots', id);
    const original = importedSpot ?? originals.findValue(nameKey, waypoint);

    if (lat === 0 && lon === 0) {
      plan.invalidEntries.push({
        label,
        name,
        reason: 'Its position is 0°, 0°, which means none was recorded.',
      });
    } else if (original) {
      plan.duplicates.push({ label, name, reason: describeOriginal(original) });
      if (importedSpot) originals.addValue(nameKey, waypoint, importedSpot);
    } else {
      plan.newSpots.push(buildImportedSpot(id, waypoint, nowMs));
      originals.addValue(nameKey, waypoint, waypoint);
    }
  }

  const indexingSteps = forEachInSteps(getRecords(store, 'spots'), (spot) =>
    originals.addValue(getNameKey(spot), spot, spot),
  );
  yield* scaleSteps(indexingSteps, 0, 0.5);
  yield* scaleSteps(forEachInSteps(parsed.waypoints, classifyWaypoint), 0.5, 1);
  return plan;
}

/** Determines what importing `parsed` would add, without saving. Resolves to null if aborted. */
export function planImport(
  store: AppStore,
  parsed: ParsedWaypoints,
  options: ProgressOptions = {},
): Promise<ImportPlan | null> {
  return runSteps(buildPlan(store, parsed), options);
}
