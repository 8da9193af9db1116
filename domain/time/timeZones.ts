import { strToU8 } from 'fflate';
import { decompressJson } from '../compressedJson';
import { HOUR_MS, SECOND_MS } from '../durations';
import { normalizeLon, type Position } from '../geo';
import { floorToMultiple } from '../numbers';

/** A square in one zone, on the high seas (null), or split into its SW, SE, NW and NE quarters. */
export type ZoneTree = string | null | ZoneTree[];

/** Compressed trees in base 64, by `getZoneTreeId`. An absent tree is on the high seas. */
export type ZoneTreeFile = Record<string, string>;

type ZoneCache = {
  wallClockFormat: Intl.DateTimeFormat;
  abbreviationFormat?: Intl.DateTimeFormat;
  offsetsByEpochHour: Map<number, number>;
};

// No zone changes its offset and changes it back within the longest of these intervals.
const CACHE_INTERVALS_HOURS = [7 * 24, 24, 1];

export const ZONE_TREE_SIZE_DEG = 8;

const zoneCaches = new Map<string, ZoneCache>();
const zoneTrees = new Map<string, ZoneTree>();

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
    cache = { wallClockFormat, offsetsByEpochHour: new Map() };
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

function getHourOffsetMs(epochHour: number, cache: ZoneCache): number {
  let offsetMs = cache.offsetsByEpochHour.get(epochHour);
  if (offsetMs === undefined) {
    offsetMs = readUtcOffsetMs(epochHour * HOUR_MS, cache);
    cache.offsetsByEpochHour.set(epochHour, offsetMs);
  }
  return offsetMs;
}

/** Returns local time minus UTC. Intl is slow, so it is skipped in intervals with one offset. */
export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  for (const intervalHours of CACHE_INTERVALS_HOURS) {
    const startHour = floorToMultiple(timeMs / HOUR_MS, intervalHours);
    const offsetMs = getHourOffsetMs(startHour, cache);
    if (offsetMs === getHourOffsetMs(startHour + intervalHours, cache)) return offsetMs;
  }
  return readUtcOffsetMs(timeMs, cache);
}

export function getZoneTreeId(south: number, west: number): string {
  return `${south},${west}`;
}

function getZoneTree(treeId: string): ZoneTree {
  let tree = zoneTrees.get(treeId);
  if (tree === undefined) {
    // `require` defers the evaluation of the file until its first use.
    const file: ZoneTreeFile = require('../../assets/timeZones/trees.json');
    const encodedTree = file[treeId];
    tree = encodedTree ? decompressJson<ZoneTree>(strToU8(atob(encodedTree), true)) : null;
    zoneTrees.set(treeId, tree);
  }
  return tree;
}

/** `x` and `y` are fractions of the tree's square, from its south-west corner. */
function findTreeZone(tree: ZoneTree, x: number, y: number): string | null {
  if (!Array.isArray(tree)) return tree;
  const column = x < 0.5 ? 0 : 1;
  const row = y < 0.5 ? 0 : 1;
  return findTreeZone(tree[2 * row + column] ?? null, 2 * x - column, 2 * y - row);
}

/** The sign in the name of an `Etc` zone is the opposite of its offset. */
function getNauticalZone(lon: number): string {
  const offsetHours = Math.round(lon / 15);
  return offsetHours === 0
    ? 'UTC'
    : `Etc/GMT${offsetHours < 0 ? '+' : '-'}${Math.abs(offsetHours)}`;
}

/**
 * Returns the IANA zone in which times at `position` are shown. Boats keep the time of the nearest
 * coast, so a nautical zone such as `Etc/GMT+3` applies only from about 250 nm offshore.
 */
export function getLocationTimeZone(position: Position): string {
  const lon = normalizeLon(position.lon);
  const south = floorToMultiple(position.lat, ZONE_TREE_SIZE_DEG);
  const west = floorToMultiple(lon, ZONE_TREE_SIZE_DEG);
  const x = (lon - west) / ZONE_TREE_SIZE_DEG;
  const y = (position.lat - south) / ZONE_TREE_SIZE_DEG;
  return findTreeZone(getZoneTree(getZoneTreeId(south, west)), x, y) ?? getNauticalZone(lon);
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
