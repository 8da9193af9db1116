import { z } from 'zod';
import type { Position } from './geo';
import { getInstantMs, getLocalDate, getTimeOfDayMs, type LocalDate } from './time/localDates';

/** What the camera's clock showed. Android never reports `utcOffsetMs`. */
export type PhotoTime = { date: LocalDate; timeOfDayMs: number; utcOffsetMs?: number };

export type PhotoMetadata = { time?: PhotoTime; position?: Position };

const DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

// A camera whose clock was never set reports a date in 1970.
const MIN_TIME_MS = Date.UTC(1971, 0, 1);

const gpsTagsSchema = z.object({
  GPSLatitude: z.number().min(-90).max(90),
  GPSLongitude: z.number().min(-180).max(180),
  GPSLatitudeRef: z.enum(['N', 'S']),
  GPSLongitudeRef: z.enum(['E', 'W']),
});

type ExifTags = Record<string, unknown>;

export function createPhotoTime(timeMs: number, timeZone: string): PhotoTime {
  return { date: getLocalDate(timeMs, timeZone), timeOfDayMs: getTimeOfDayMs(timeMs, timeZone) };
}

function parseExifTime({ DateTimeOriginal, OffsetTimeOriginal }: ExifTags): PhotoTime | undefined {
  const text = String(DateTimeOriginal);
  if (!DATE_TIME_PATTERN.test(text)) return undefined;
  const isoText = text.replace(DATE_TIME_PATTERN, '$1-$2-$3T$4');
  const wallClockMs = Date.parse(`${isoText}Z`);
  if (Number.isNaN(wallClockMs) || wallClockMs < MIN_TIME_MS) return undefined;

  const offsetText = String(OffsetTimeOriginal);
  const hasOffset = OFFSET_PATTERN.test(offsetText);
  const utcOffsetMs = hasOffset ? wallClockMs - Date.parse(isoText + offsetText) : undefined;
  return { ...createPhotoTime(wallClockMs, 'UTC'), utcOffsetMs };
}

/** Degrees are unsigned on iOS and signed on Android, which reports a removed position as 0, 0. */
function parseExifPosition(tags: ExifTags): Position | undefined {
  const gps = gpsTagsSchema.safeParse(tags).data;
  if (!gps || (gps.GPSLatitude === 0 && gps.GPSLongitude === 0)) return undefined;
  return {
    lat: Math.abs(gps.GPSLatitude) * (gps.GPSLatitudeRef === 'S' ? -1 : 1),
    lon: Math.abs(gps.GPSLongitude) * (gps.GPSLongitudeRef === 'W' ? -1 : 1),
  };
}

/** Reads the flat EXIF object of a picked photo. A missing or malformed value is omitted. */
export function parseExifTags(tags: ExifTags): PhotoMetadata {
  return { time: parseExifTime(tags), position: parseExifPosition(tags) };
}

/** `timeZone` applies if the photo has no offset of its own. */
export function getPhotoTimeMs(
  { date, timeOfDayMs, utcOffsetMs }: PhotoTime,
  timeZone: string,
): number {
  if (utcOffsetMs === undefined) return getInstantMs(date, timeOfDayMs, timeZone);
  return Date.parse(date) + timeOfDayMs - utcOffsetMs;
}
