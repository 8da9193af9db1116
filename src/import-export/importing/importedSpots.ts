import { str as calculateCrc32 } from 'crc-32';
import type { RecordFields } from '@domain/records/collections';
import { nameField, noteField } from '@domain/records/fields';
import { joinNoteParts, type Waypoint } from '../parsing/waypoints';
import { truncateText } from '../truncateText';
import { ANY_NAME_KEY } from './duplicateIndex';

export const MAX_NAME_LENGTH = nameField.maxLength ?? Infinity;
export const MAX_NOTE_LENGTH = noteField.maxLength ?? Infinity;

const ID_STEPS_PER_DEGREE = 100_000;

export type ImportedSpot = RecordFields<'spots'> & { id: string };

/** Plotters change the case of names. Punctuation counts, because "A-1" and "A+1" can differ. */
export function getNameKey({
  name,
  isNameGenerated,
}: {
  name: string;
  isNameGenerated?: boolean;
}): string {
  return isNameGenerated ? ANY_NAME_KEY : name.toLowerCase();
}

/** The id depends only on `waypoint`, so two offline phones that import it create one record. */
export function getImportedSpotId(waypoint: Waypoint): string {
  const latSteps = Math.round(waypoint.lat * ID_STEPS_PER_DEGREE);
  const lonSteps = Math.round(waypoint.lon * ID_STEPS_PER_DEGREE);
  return `import_${latSteps}_${lonSteps}_${calculateCrc32(getNameKey(waypoint))}`;
}

/** Returns the note before truncation. It starts with the whole name if that is too long. */
export function getFullNote({ name, note }: Waypoint): string | undefined {
  return name.length > MAX_NAME_LENGTH ? joinNoteParts([name, note]) : note;
}

export function buildImportedSpot(id: string, waypoint: Waypoint, nowMs: number): ImportedSpot {
  const { name, lat, lon, tideStationId, createdAt = nowMs } = waypoint;
  const note = getFullNote(waypoint);
  return {
    id,
    name: truncateText(name, MAX_NAME_LENGTH),
    lat,
    lon,
    note: note && truncateText(note, MAX_NOTE_LENGTH),
    tideStationId,
    createdAt,
  };
}
