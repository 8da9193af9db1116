import { isInBounds, type Bounds, type Position, type TimedPosition } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { roundToDigits } from '@domain/numbers';
import type { Readings } from '@domain/records/catches';
import type { RecordFields } from '@domain/records/collections';
import { nameField, noteField, timeField } from '@domain/records/fields';
import { MAX_SPOT_DEPTH_FT } from '@domain/records/spots';
import { AXES, parseAxisText, type Axis, type ParsedPosition } from '@domain/text/coordinateText';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatCount, formatNumber } from '@domain/text/numberText';
import type { LocalDate } from '@domain/time/localDates';

// A 20 MB file can hold millions of entries, more than a phone can keep in memory.
const MAX_ENTRY_COUNT = 100_000;
const MAX_QUOTED_LENGTH = 40;

export const MAX_NAME_LENGTH = nameField.maxLength ?? Infinity;
export const MAX_NOTE_LENGTH = noteField.maxLength ?? Infinity;

const NUMERIC_PATTERN = /^[\d.e+-]{1,40}$/i;

// Wide enough to include inland lakes and the neighboring waters that US boats visit.
const US_REGION_BOUNDS: Record<string, Bounds> = {
  mainlandAndCaribbean: { south: 15, north: 52, west: -132, east: -60 },
  alaska: { south: 48, north: 75, west: 168, east: 233 },
  hawaii: { south: 15, north: 32, west: -180, east: -150 },
  marianas: { south: 10, north: 24, west: 141, east: 150 },
  americanSamoa: { south: -18, north: -10, west: -174, east: -165 },
};

type FileEntry = {
  /** Locates the entry in its file for the user, as in "Row 12". */
  label: string;
  name: string;
};

export type WaypointDetails = ParsedPosition & Partial<Omit<RecordFields<'spots'>, 'name'>>;

export type Waypoint = FileEntry & WaypointDetails & { isNameGenerated: boolean };

export type ImportedTrack = FileEntry & { note?: string; points: TimedPosition[] };

/** `zone` is an IANA name or a UTC offset in milliseconds. Without it, the time is local. */
export type WallClockTime = { date: LocalDate; timeOfDayMs: number; zone?: string | number };

/** One fish. If it has no position and `time` has no zone, `caughtAt` assumes US Eastern time. */
export type ParsedCatch = FileEntry &
  Partial<ParsedPosition> &
  Readings &
  Pick<
    RecordFields<'catches'>,
    | 'species'
    | 'caughtAt'
    | 'weightLb'
    | 'lengthIn'
    | 'bait'
    | 'technique'
    | 'notes'
    | 'disposition'
    | 'isPersonalBest'
  > & { time: WallClockTime; spotName?: string };

export type SkippedEntry = FileEntry & { reason: string };

export type ParsedEntries = {
  waypoints: Waypoint[];
  catches: ParsedCatch[];
  tracks: ImportedTrack[];
  skippedEntries: SkippedEntry[];
  warnings: string[];
};

export function createParsedEntries(): ParsedEntries {
  return { waypoints: [], catches: [], tracks: [], skippedEntries: [], warnings: [] };
}

export function countEntries({ waypoints, catches, skippedEntries }: ParsedEntries): number {
  return waypoints.length + catches.length + skippedEntries.length;
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount <= MAX_ENTRY_COUNT) return;
  throw new InputError(
    `This file has more than ${formatNumber(MAX_ENTRY_COUNT)} entries. Export only the area that you fish, or split the file.`,
  );
}

/** Calls `addEntry`. If that throws `InputError`, adds `entry` to the skipped entries instead. */
export function addOrSkipEntry(
  result: ParsedEntries,
  entry: FileEntry,
  addEntry: () => void,
): void {
  try {
    addEntry();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    result.skippedEntries.push({ ...entry, reason: error.message });
  }
  assertEntryCount(countEntries(result));
}

/** Adds a waypoint to `result`, or a skipped entry if `readDetails` gives no usable position. */
export function addWaypoint(
  result: ParsedEntries,
  entry: Partial<FileEntry>,
  readDetails: () => WaypointDetails,
): void {
  const numberedName = `Waypoint ${countEntries(result) + 1}`;
  const label = entry.label ?? numberedName;
  const name = joinLines(entry.name ?? '');
  addOrSkipEntry(result, { label, name }, () => {
    const details = readDetails();
    if (isNullPosition(details)) {
      throw new InputError('Its position is 0°, 0°, which means none was recorded.');
    }
    if (Math.abs(details.lon) > AXES.lon.maxDeg) {
      throw new InputError(`Longitude can’t be more than ${AXES.lon.maxDeg}°.`);
    }
    result.waypoints.push({
      ...details,
      label,
      name: name || numberedName,
      isNameGenerated: !name,
    });
  });
}

export function isNullPosition({ lat, lon }: Position): boolean {
  return lat === 0 && lon === 0;
}

export function hasPosition<Entry extends Partial<Position>>(
  entry: Entry,
): entry is Entry & Position {
  return entry.lat !== undefined && entry.lon !== undefined;
}

function isNearUsWaters(position: Position): boolean {
  return Object.values(US_REGION_BOUNDS).some((bounds) => isInBounds(position, bounds));
}

/** A position outside every US region usually comes from a misread column or a missing sign. */
export function findDistanceWarnings({ waypoints, catches }: ParsedEntries): string[] {
  const distantEntries = [...waypoints, ...catches.filter(hasPosition)].filter(
    (entry) => !entry.isLonUnsigned && !isNearUsWaters(entry),
  );
  const [first] = distantEntries;
  if (!first) return [];
  const isSwapped = isNearUsWaters({ lat: Math.abs(first.lon), lon: -Math.abs(first.lat) });
  const hintText = isSwapped
    ? 'Latitude and longitude seem to be swapped.'
    : 'Check the map before you import.';
  const countText = formatCount(distantEntries.length, 'position is', 'positions are');
  return [`${countText} far from US waters, starting with ${quoteText(first.name)}. ${hintText}`];
}

/** Plotters write 0 or a very large number when they have no sounding. */
export function normalizeDepthFt(depthFt: number): number | undefined {
  return depthFt > 0 && depthFt <= MAX_SPOT_DEPTH_FT ? roundToDigits(depthFt, 2) : undefined;
}

/** Returns undefined unless `timeMs` is after the Unix epoch and valid in a record. */
export function normalizeTimeMs(timeMs: number): number | undefined {
  return timeMs > 0 && timeMs <= (timeField.maxValue ?? Infinity) ? timeMs : undefined;
}

export function createValueError(valueName: string, text: string): InputError {
  return new InputError(
    text ? `${quoteText(text)} isn’t a ${valueName}.` : `The ${valueName} is missing.`,
  );
}

/** Reads a number as programs write it, or any form that search accepts. Throws `InputError`. */
export function readDegrees(text: string, axis: Axis): number {
  const number = NUMERIC_PATTERN.test(text) ? Number(text) : NaN;
  const degrees = Math.abs(number) <= AXES[axis].maxDeg ? number : parseAxisText(text, axis);
  if (degrees === null) throw createValueError(AXES[axis].name.toLowerCase(), text);
  return degrees;
}

/** Joins the trimmed, non-empty lines of `text`. */
export function joinLines(text: string, separator = ' '): string {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join(separator);
}

/** Joins the distinct, non-empty `parts` with line breaks. */
export function joinNoteParts(parts: OptionalText[]): string | undefined {
  return joinText(parts, '\n') || undefined;
}

/** Shortens `text` to `maxLength` UTF-16 code units, including an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A cut inside a surrogate pair would leave invalid Unicode.
  const start = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${start.trimEnd()}…`;
}

export function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}
