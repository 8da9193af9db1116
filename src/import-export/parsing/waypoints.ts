import { InputError } from '@domain/InputError';
import type { ParsedPosition } from '@domain/text/coordinateText';
import { formatNumber } from '@domain/text/numberText';

// A 20 MB file can hold millions of entries, more than a phone can keep in memory.
const MAX_ENTRY_COUNT = 100_000;

/** A US position is south of this latitude if its latitude and longitude are swapped. */
export const ANTARCTIC_LAT = -60;

export type WaypointFormat = 'gpx' | 'csv';

type WaypointDetails = ParsedPosition & {
  note?: string;
  createdAt?: number;
  tideStationId?: string;
};

type FileEntry = {
  /** Locates the entry in its file for the user, as in "Row 12". */
  label: string;
  name: string;
};

export type Waypoint = FileEntry & WaypointDetails & { isNameGenerated: boolean };

export type SkippedEntry = FileEntry & { reason: string };

export type ParsedWaypoints = {
  waypoints: Waypoint[];
  skippedEntries: SkippedEntry[];
  warnings: string[];
};

function joinLines(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
}

/** Joins the distinct, non-empty `parts` with line breaks. */
export function joinNoteParts(parts: (string | undefined)[]): string | undefined {
  return [...new Set(parts)].filter(Boolean).join('\n') || undefined;
}

export function countEntries({ waypoints, skippedEntries }: ParsedWaypoints): number {
  return waypoints.length + skippedEntries.length;
}

/** Adds a waypoint to `result`, or a skipped entry if `readDetails` throws `InputError`. */
export function addEntry(
  result: ParsedWaypoints,
  entry: FileEntry,
  readDetails: () => WaypointDetails,
): void {
  const entryNumber = countEntries(result) + 1;
  if (entryNumber > MAX_ENTRY_COUNT) {
    throw new InputError(
      `This file has more than ${formatNumber(MAX_ENTRY_COUNT)} waypoints. Export only the area that you fish.`,
    );
  }
  const { label } = entry;
  const name = joinLines(entry.name);
  try {
    result.waypoints.push({
      ...readDetails(),
      label,
      name: name || `Waypoint ${entryNumber}`,
      isNameGenerated: !name,
    });
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    result.skippedEntries.push({ label, name, reason: error.message });
  }
}
