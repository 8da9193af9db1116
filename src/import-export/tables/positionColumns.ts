import { InputError } from '@domain/InputError';
import { parseCoordinatePair, type Axis } from '@domain/text/coordinateText';
import { findColumns, hasTitle, matchesMajority, type Column } from './table';

type AnglePart = 'Minutes' | 'Subminutes' | 'Hemisphere';

type PositionColumns = Partial<Record<Axis | `${Axis}${AnglePart}` | 'position', Column>>;

const AXES = ['lat', 'lon'] as const;

/** A US position is south of this latitude if its latitude and longitude are swapped. */
const ANTARCTIC_LAT = -60;

// These patterns test normalized titles. Each list is in order of preference.
const LAT_PATTERN = /\blat(t?itude)?\b/;
const LON_PATTERN = /\b(lon|lng|long(?! name| desc)|longt?itu[dt]e)\b/;
const AXIS_PATTERNS = {
  lat: [LAT_PATTERN, /^(y|n|north|n ?s)( (deg|min|sec|coord)\w*)?$/],
  lon: [LON_PATTERN, /^(x|w|west|e ?w)( (deg|min|sec|coord)\w*)?$/],
};
const DECIMAL_DEGREES_PATTERN = /\b(dd|dec|decimal)\b(?! m)/;
const PART_TITLE_PATTERNS = {
  Minutes: /\b(m|mins?|minutes?)\b/,
  Subminutes: /\b(s|secs?|seconds?|thousandths|hundredths)\b/,
};
const POSITION_PATTERNS = [
  /\blat\w* ?(and )?(lon|lng)|\b(lon|lng)\w* ?(and )?lat/,
  /\bcoord(inate)?s?\b/,
  /^(wkt|position|pos|numbers|gps( (position|pos|numbers?|location))?)$/,
];
// "Location" and "Rod Position" usually hold words, so the values of these columns decide.
const AMBIGUOUS_POSITION_PATTERNS = [/\b(position|pos)\b/, /^location$/];

// These patterns test values.
export const WHOLE_NUMBER_PATTERN = /^\D{0,3}\d{1,3}([.,]0+)?\D{0,3}$/;
const PART_VALUE_PATTERN = /^\d{1,3}([.,]\d+)?['′’"″”]? ?[NSEW]?$/i;
const HEMISPHERE_PATTERNS = { lat: /^(n|s|north|south)\.?$/i, lon: /^(e|w|east|west)\.?$/i };
const NUMBER_PAIR_PATTERN = /\d[.,°: -]+\d.{1,40}\d[.,°: -]+\d/;

function isAnglePartCandidate({ samples }: Column): boolean {
  return samples.length === 0 || matchesMajority(samples, PART_VALUE_PATTERN);
}

/** Finds the columns whose titles name `axis`, as "Lat Deg", "Lat Min" and "N/S" do. */
function findTitledColumns(columns: readonly Column[], axis: Axis): PositionColumns {
  const matches = findColumns(columns, AXIS_PATTERNS[axis]).filter(
    (column) => !(hasTitle(column, LAT_PATTERN) && hasTitle(column, LON_PATTERN)),
  );
  // "Lat (decimal minutes)" usually holds the whole angle, so the values decide as well.
  const findPart = (part: keyof typeof PART_TITLE_PATTERNS) =>
    matches.find(
      (column) => hasTitle(column, PART_TITLE_PATTERNS[part]) && isAnglePartCandidate(column),
    );
  const parts = {
    [`${axis}Minutes`]: findPart('Minutes'),
    [`${axis}Subminutes`]: findPart('Subminutes'),
    [`${axis}Hemisphere`]: matches.find(({ samples }) =>
      matchesMajority(samples, HEMISPHERE_PATTERNS[axis]),
    ),
  };

  const angleColumns = matches.filter((column) => !Object.values(parts).includes(column));
  if (angleColumns.length === 0) return { [axis]: matches[0] };
  // Where a list has two notations, the other one is rounded, sometimes to 60.000 minutes.
  const decimalColumn = angleColumns.find(
    (column) =>
      hasTitle(column, DECIMAL_DEGREES_PATTERN) &&
      column.samples.length >= angleColumns[0]!.samples.length,
  );
  return { ...parts, [axis]: decimalColumn ?? angleColumns[0] };
}

/**
 * Adds the parts that follow the degrees under a merged or a bare title such as "Min". A part must
 * follow both axes: a "Dir" or "Min" after only the longitude is a heading or a running time.
 */
function addFollowingParts(found: PositionColumns, columns: readonly Column[]): void {
  let previous = { lat: found.lat, lon: found.lon };

  function findNextColumn(axis: Axis, part: AnglePart): Column | undefined {
    const previousColumn = previous[axis];
    const column = previousColumn && columns[previousColumn.index + 1];
    if (!column || Object.values(found).includes(column)) return undefined;
    const isPart =
      part === 'Hemisphere'
        ? matchesMajority(column.samples, HEMISPHERE_PATTERNS[axis])
        : matchesMajority(previousColumn.samples, WHOLE_NUMBER_PATTERN) &&
          isAnglePartCandidate(column);
    return isPart ? column : undefined;
  }

  for (const part of ['Minutes', 'Subminutes', 'Hemisphere'] as const) {
    const [lat, lon] = AXES.map((axis) => found[`${axis}${part}`] ?? findNextColumn(axis, part));
    if (!lat || !lon || lat.samples.length + lon.samples.length === 0) continue;
    found[`lat${part}`] = lat;
    found[`lon${part}`] = lon;
    previous = { lat, lon };
  }
}

/** Returns the columns whose titles say that they hold the position. */
export function findPositionColumns(columns: readonly Column[]): PositionColumns {
  const found = { ...findTitledColumns(columns, 'lat'), ...findTitledColumns(columns, 'lon') };
  const { lat, lon, latHemisphere, lonHemisphere } = found;
  if (lat && lon) {
    const hasWholeDegrees = [lat, lon].some(({ samples }) =>
      matchesMajority(samples, WHOLE_NUMBER_PATTERN),
    );
    const positionColumns = hasWholeDegrees ? found : { lat, lon, latHemisphere, lonHemisphere };
    addFollowingParts(positionColumns, columns);
    return positionColumns;
  }
  const pairColumn = findColumns(columns, AMBIGUOUS_POSITION_PATTERNS).find(({ samples }) =>
    matchesMajority(samples, NUMBER_PAIR_PATTERN),
  );
  return { position: findColumns(columns, POSITION_PATTERNS)[0] ?? pairColumn };
}

/** Counts and depths can also be read as angles, but they are whole or have no sign. */
function isPlausiblePosition(text: string): boolean {
  try {
    const position = parseCoordinatePair(text);
    if (!position) return false;
    const { lat, lon, isLonUnsigned } = position;
    const hasFractions = !Number.isInteger(lat) && !Number.isInteger(lon);
    return hasFractions && (lat < 0 || !isLonUnsigned) && lat > ANTARCTIC_LAT;
  } catch (error) {
    if (error instanceof InputError) return false;
    throw error;
  }
}

export function arePlausiblePositions(texts: readonly string[]): boolean {
  return texts.length > 0 && texts.filter(isPlausiblePosition).length >= texts.length / 2;
}

/** Finds the position by its values. Returns no columns unless exactly one reading is plausible. */
export function inferPositionColumns(columns: readonly Column[]): PositionColumns {
  const readings: PositionColumns[] = [];
  for (const column of columns) {
    const lonFirstTexts = column.samples.map((sample) => `lon ${sample}`);
    if ([column.samples, lonFirstTexts].some(arePlausiblePositions))
      readings.push({ position: column });
    for (const lon of [columns[column.index - 1], columns[column.index + 1]]) {
      const texts = column.samples.map(
        (sample, index) => `lat ${sample}; lon ${lon?.samples[index]}`,
      );
      if (lon && arePlausiblePositions(texts)) readings.push({ lat: column, lon });
    }
  }
  return readings.length === 1 ? readings[0]! : {};
}
