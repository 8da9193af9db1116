import type { Axis } from '@domain/text/coordinateText';
import { normalizeSearchText } from '@domain/text/searchText';

/** The column indexes of one latitude or longitude. */
type AxisColumns = {
  /** Holds the whole angle, or only its degrees. */
  degrees: number;
  minutes?: number;
  seconds?: number;
  hemisphere?: number;
  /** The hemisphere that the header states, as in "Longitude (W)". */
  defaultHemisphere?: string;
};

export type SeparateColumns = Record<Axis, AxisColumns> & {
  /** The number of untitled columns after each axis, as a merged header cell leaves them. */
  untitledCount: number;
};

export type CombinedColumn = { index: number; isLonFirst: boolean };

export type CsvLayout = {
  titles: string[];
  position: SeparateColumns | CombinedColumn;
  nameIndex?: number;
  depthIndex?: number;
  noteIndexes: number[];
  /** Ranks the candidates for the header: a title such as "GPS numbers" has a low count. */
  recognizedCount: number;
};

const MAX_TITLE_LENGTH = 80;

// The patterns test normalized titles. Each list is in order of preference.
const LAT_PATTERN = /\blat(t?itude)?\b/;
const LON_PATTERN = /\b(lon|lng|long(?! name| desc)|longt?itude)\b/;
const AXIS_PATTERNS = {
  lat: [LAT_PATTERN, /^(y|n|north|n ?s)( (deg|min|sec|coord)\w*)?$/],
  lon: [LON_PATTERN, /^(x|w|west|e ?w)( (deg|min|sec|coord)\w*)?$/],
};
const PART_PATTERNS = [
  ['hemisphere', /\b(hem\w*|dir|direction|ref|n ?s|e ?w)\b/],
  ['degrees', /(?<!dec |decimal )\b(d|deg|degrees?)\b/],
  ['minutes', /\b(m|mins?|minutes?)\b/],
  ['seconds', /\b(s|secs?|seconds?)\b/],
] as const;
const BARE_PART_PATTERN = /^(m|mins?|minutes|s|secs?|seconds|hem\w*|dir)$/;
const HEMISPHERE_PATTERNS = { lat: /\b(n|s|north|south)\b/g, lon: /\b(e|w|east|west)\b/g };
const POSITION_PATTERNS = [
  /\blat\w* ?(and )?(lon|lng)|\b(lon|lng)\w* ?(and )?lat/,
  /\b(coord(inate)?s?|position|pos)\b/,
  /^(wkt|gps|(gps )?numbers|(gps )?location)$/,
];
const NAME_PATTERNS = [
  /^((waypoint|wpt|spot) ?)?name$/,
  /^(waypoint|wpt|wp|spot|title|label|mark|marker|site|reef|wreck|place)s?( ?name)?$/,
  /name\b/,
  / (waypoint|spot|mark|site)s?$/,
  /^(location|desc|description)$/,
  /^((waypoint|wpt|spot) )?(id|ident|number|no)$/,
];
const NOTE_PATTERN = /\b(notes?|comments?|cmt|desc|description|remarks?|details|memo)$/;
const DEPTH_PATTERN = /\bdepth\b/;

/** Also separates joined words: "LatDeg" and "LATDEG" become "lat deg". */
function normalizeTitle(title: string): string {
  if (title.length > MAX_TITLE_LENGTH) return '';
  return normalizeSearchText(title.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(
      /^(?:gps|dd|dec)?(lat|latitude|lon|long|longitude)(d|m|s|dd|dd?m|dms|dec|deg|min|sec|\d+)?$/,
      '$1 $2',
    )
    .trim();
}

/** Returns the indexes of the matching `titles`, in the order of `patterns`. */
function findColumns(titles: string[], patterns: RegExp[]): number[] {
  return patterns.flatMap((pattern) =>
    titles.flatMap((title, index) => (pattern.test(title) ? index : [])),
  );
}

function identifyPart(title = '') {
  return PART_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? 'angle';
}

function readTitleHemisphere(title: string, axis: Axis): string | undefined {
  const [word, ...otherWords] = title.match(HEMISPHERE_PATTERNS[axis]) ?? [];
  // "Lon (E/W)" and "Lon (west is negative)" describe the notation, not the values.
  const isNotation = otherWords.length > 0 || /\b(neg|minus|for)/.test(title);
  return isNotation ? undefined : word?.charAt(0).toUpperCase();
}

/** Returns the consecutive columns after `index` whose titles match `pattern`. */
function findFollowingColumns(titles: string[], index: number, pattern: RegExp): number[] {
  const indexes: number[] = [];
  for (let next = index + 1; next < titles.length && pattern.test(titles[next] ?? ''); next++) {
    indexes.push(next);
  }
  return indexes;
}

function findAxisColumns(titles: string[], axis: Axis): AxisColumns | undefined {
  const singleAxisTitles = titles.map((title) =>
    LAT_PATTERN.test(title) && LON_PATTERN.test(title) ? '' : title,
  );
  const indexes = findColumns(singleAxisTitles, AXIS_PATTERNS[axis]).flatMap((index) => [
    index,
    ...findFollowingColumns(titles, index, BARE_PART_PATTERN),
  ]);
  const findPart = (part: ReturnType<typeof identifyPart>, excludedIndex?: number) =>
    indexes.find((index) => index !== excludedIndex && identifyPart(titles[index]) === part);

  const wholeDegrees = findPart('minutes') === undefined ? undefined : findPart('degrees');
  const angle = indexes.find((index) => ['angle', 'degrees'].includes(identifyPart(titles[index])));
  // A single column holds the whole angle, even if its title is "Latitude (decimal minutes)".
  const degrees = wholeDegrees ?? angle ?? indexes[0];
  if (degrees === undefined) return undefined;
  return {
    degrees,
    minutes: findPart('minutes', degrees),
    seconds: findPart('seconds', degrees),
    hemisphere: findPart('hemisphere', degrees),
    defaultHemisphere: readTitleHemisphere(titles[degrees] ?? '', axis),
  };
}

function findPositionColumns(titles: string[]): CsvLayout['position'] | undefined {
  const lat = findAxisColumns(titles, 'lat');
  const lon = findAxisColumns(titles, 'lon');
  if (lat && lon) {
    const untitledCounts = [lat, lon].map(
      ({ degrees }) => findFollowingColumns(titles, degrees, /^$/).length,
    );
    return { lat, lon, untitledCount: Math.min(...untitledCounts) };
  }
  const [index] = findColumns(titles, POSITION_PATTERNS);
  if (index === undefined) return undefined;
  return { index, isLonFirst: /\b(lon|lng).*lat/.test(titles[index] ?? '') };
}

/** Returns the layout that `cells` describe, or undefined if they name no position columns. */
export function parseCsvHeader(cells: string[]): CsvLayout | undefined {
  const titles = cells.map(normalizeTitle);
  const position = findPositionColumns(titles);
  if (!position) return undefined;

  const positionIndexes =
    'index' in position ? [position.index] : [position.lat.degrees, position.lon.degrees];
  const nameIndex = findColumns(titles, NAME_PATTERNS).find(
    (index) => !positionIndexes.includes(index),
  );
  const noteIndexes = findColumns(titles, [NOTE_PATTERN]).filter((index) => index !== nameIndex);
  const [depthIndex] = findColumns(titles, [DEPTH_PATTERN]);
  const recognizedIndexes = [...positionIndexes, ...noteIndexes, nameIndex, depthIndex];
  return {
    titles: cells.map((cell) => cell.trim()),
    position,
    nameIndex,
    depthIndex,
    noteIndexes,
    recognizedCount: recognizedIndexes.filter((index) => index !== undefined).length,
  };
}
