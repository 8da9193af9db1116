import lookUpTimeZone from '@photostructure/tz-lookup';
import { DAY_MS, SECOND_MS } from '../durations';
import { normalizeLon, type Position } from '../geo';
import { clampNumber, floorToMultiple } from '../numbers';

type ZoneCache = {
  wallClockFormat: Intl.DateTimeFormat;
  abbreviationFormat?: Intl.DateTimeFormat;
  offsetsByIntervalIndex: Map<number, number>;
};

// No zone changes its offset and changes it back within this interval.
const CACHE_INTERVAL_MS = 7 * DAY_MS;

const SEARCH_RADII_DEG = [0.5, 1, 1.5, 2, 3];
const SEARCH_ANGLES_RAD = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    const wallClockFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
      hour12: false,
    });
    cache = { wallClockFormat, offsetsByIntervalIndex: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

// Reads only the digits of `format`, because separators and parts differ between Intl engines.
function readUtcOffsetMs(timeMs: number, cache: ZoneCache): number {
  const fields = cache.wallClockFormat.format(timeMs).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = fields;
  // With `hour12: false`, some engines write midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockMs - floorToMultiple(timeMs, SECOND_MS);
}

function getIntervalStartOffsetMs(intervalIndex: number, cache: ZoneCache): number {
  let offsetMs = cache.offsetsByIntervalIndex.get(intervalIndex);
  if (offsetMs === undefined) {
    offsetMs = readUtcOffsetMs(intervalIndex * CACHE_INTERVAL_MS, cache);
    cache.offsetsByIntervalIndex.set(intervalIndex, offsetMs);
  }
  return offsetMs;
}

/** Returns local time minus UTC. Intl is slow, so it is skipped in intervals with one offset. */
export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const intervalIndex = Math.floor(timeMs / CACHE_INTERVAL_MS);
  const startOffsetMs = getIntervalStartOffsetMs(intervalIndex, cache);
  const endOffsetMs = getIntervalStartOffsetMs(intervalIndex + 1, cache);
  return startOffsetMs === endOffsetMs ? startOffsetMs : readUtcOffsetMs(timeMs, cache);
}

function isNauticalZone(timeZone: string): boolean {
  return timeZone.startsWith('Etc/');
}

/**
 * Returns the IANA zone at `position`. Boats keep the time of the coast, so a nautical zone such as
 * `Etc/GMT+6` is returned only if no civil zone lies within the search radii.
 */
export function getTimeZoneAt({ lat, lon }: Position): string {
  const ownZone = lookUpTimeZone(lat, normalizeLon(lon));
  if (!isNauticalZone(ownZone)) return ownZone;
  for (const radiusDeg of SEARCH_RADII_DEG) {
    for (const angleRad of SEARCH_ANGLES_RAD) {
      const nearbyLat = clampNumber(lat + radiusDeg * Math.sin(angleRad), -90, 90);
      const zone = lookUpTimeZone(nearbyLat, normalizeLon(lon + radiusDeg * Math.cos(angleRad)));
      if (!isNauticalZone(zone)) return zone;
    }
  }
  return ownZone;
}

/** Returns an abbreviation such as "EDT", or undefined if `phoneTimeZone` shows the same time. */
export function getZoneLabel(
  timeMs: number,
  timeZone: string,
  phoneTimeZone: string,
): string | undefined {
  if (getUtcOffsetMs(timeMs, timeZone) === getUtcOffsetMs(timeMs, phoneTimeZone)) return undefined;
  const cache = getZoneCache(timeZone);
  cache.abbreviationFormat ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour: 'numeric',
    timeZoneName: 'short',
  });
  return cache.abbreviationFormat.format(timeMs).split(/\s/).at(-1);
}
