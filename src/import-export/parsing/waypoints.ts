import type { Position } from '@domain/geo';
import { InputError } from '@domain/InputError';

export type WaypointFormat = 'gpx' | 'csv';

export type WaypointPosition = Position & {
  /** `lon` is positive only because the file gives it neither a sign nor a hemisphere. */
  isLonUnsigned?: boolean;
};

type WaypointDetails = WaypointPosition & {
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

/** Adds a waypoint to `result`, or a skipped entry if `readDetails` throws `InputError`. */
export function addEntry(
  result: ParsedWaypoints,
  entry: FileEntry,
  readDetails: () => WaypointDetails,
): void {
  const { waypoints, skippedEntries } = result;
  const { label } = entry;
  const name = joinLines(entry.name);
  try {
    waypoints.push({
      ...readDetails(),
      label,
      name: name || `Waypoint ${waypoints.length + skippedEntries.length + 1}`,
      isNameGenerated: !name,
    });
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    skippedEntries.push({ label, name, reason: error.message });
  }
}
