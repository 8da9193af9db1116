import { InputError } from '@domain/InputError';
import { parseCoordinatePair, type Axis, type ParsedPosition } from '@domain/text/coordinateText';
import type { CombinedColumn, CsvLayout, SeparateColumns } from './csvHeader';
import { AXIS_NAMES, createCoordinateError, readDegrees } from './readDegrees';

const WHOLE_DEGREES_PATTERN = /^\D{0,3}\d{1,3}\D{0,3}$/;
const MINUTES_PATTERN = /^[0-5]?\d([.,]\d+)?['′’]? ?[NSEW]?$/i;
const HEMISPHERE_WORD_PATTERN = /^(north|south|east|west)$/i;
const DIRECTION_PATTERN = /^[+−–-]|(?<![a-z])[NSEW](?![a-z])/i;
const NEGATIVE_NUMBER_PATTERN = /^[−–-]\d/;
// Papa keeps the quotes of a cell that starts with a space, as in `Reef, "27.5"`.
const PADDED_QUOTES_PATTERN = /^ +"([^"]*)" *$/;

/** Also removes the apostrophe with which exports keep a spreadsheet from running a formula. */
export function getCell(cells: string[], index: number | undefined): string {
  const cell = index === undefined ? '' : (cells[index] ?? '');
  return cell
    .replace(PADDED_QUOTES_PATTERN, '$1')
    .trim()
    .replace(/^'(?=[=+@-])/, '');
}

function createMissingMinutesError(axis: Axis): InputError {
  return new InputError(`The ${AXIS_NAMES[axis]} has no minutes.`);
}

/** Undoes spreadsheet formats: "27.00" is whole, "(82.5)" is negative, and "West" is W. */
function getAngleCell(cells: string[], index: number | undefined): string {
  const text = getCell(cells, index);
  if (HEMISPHERE_WORD_PATTERN.test(text)) return text.charAt(0);
  return text.replace(/^\(([\d.,]+)\)$/, '-$1').replace(/^(-?\d{1,3})[.,]0+$/, '$1');
}

/** Without the mark, three digits would be read as thousandths of a minute. */
function markSeconds(text: string): string {
  return text.replace(/^\d{3}$/, '$&"');
}

/** Returns the cells that continue the degrees: the minutes, then the seconds. */
function getSubdivisionCells(cells: string[], columns: SeparateColumns, axis: Axis): string[] {
  const { degrees, minutes, seconds } = columns[axis];
  if (minutes === undefined) {
    return Array.from({ length: columns.untitledCount }, (_, offset) =>
      getAngleCell(cells, degrees + 1 + offset),
    );
  }
  const minutesText = getAngleCell(cells, minutes);
  const hasWholeDegrees = WHOLE_DEGREES_PATTERN.test(getAngleCell(cells, degrees));
  if (hasWholeDegrees && !minutesText) throw createMissingMinutesError(axis);
  // Some lists repeat the whole angle in a second column, titled "Lat (decimal minutes)".
  return hasWholeDegrees || MINUTES_PATTERN.test(minutesText)
    ? [minutesText, markSeconds(getAngleCell(cells, seconds))]
    : [];
}

/** Joins the cells of one latitude or longitude into text such as "82 30.5 W". */
function joinAxisCells(cells: string[], columns: SeparateColumns, axis: Axis): string {
  const { degrees, hemisphere, defaultHemisphere } = columns[axis];
  const degreesText = getAngleCell(cells, degrees);
  if (!degreesText) return '';

  const subdivisions = getSubdivisionCells(cells, columns, axis);
  const [minutesText, secondsText = ''] = subdivisions;
  if (!minutesText && /\d/.test(secondsText)) throw createMissingMinutesError(axis);

  const text = [degreesText, ...subdivisions, getAngleCell(cells, hemisphere)]
    .filter(Boolean)
    .join(' ');
  return defaultHemisphere && !DIRECTION_PATTERN.test(text) ? `${text} ${defaultHemisphere}` : text;
}

/** True if the cell after whole degrees looks like minutes, although its title doesn't say so. */
function hasUnrecognizedMinutes(cells: string[], columns: SeparateColumns, axis: Axis): boolean {
  const { degrees, minutes } = columns[axis];
  const otherAxis = axis === 'lat' ? columns.lon : columns.lat;
  const isNextColumnUsed =
    minutes !== undefined || columns.untitledCount > 0 || otherAxis.degrees === degrees + 1;
  return (
    !isNextColumnUsed &&
    WHOLE_DEGREES_PATTERN.test(getAngleCell(cells, degrees)) &&
    MINUTES_PATTERN.test(getCell(cells, degrees + 1))
  );
}

function readSeparateColumns(cells: string[], columns: SeparateColumns): ParsedPosition {
  if (
    hasUnrecognizedMinutes(cells, columns, 'lat') &&
    hasUnrecognizedMinutes(cells, columns, 'lon')
  ) {
    throw new InputError(
      'The minutes seem to be in their own columns. Title them Lat Min and Lon Min.',
    );
  }
  const lat = readDegrees(joinAxisCells(cells, columns, 'lat'), 'lat');
  const lonText = joinAxisCells(cells, columns, 'lon');
  const lon = readDegrees(lonText, 'lon');
  return { lat, lon, isLonUnsigned: lon > 0 && !DIRECTION_PATTERN.test(lonText) };
}

function readCombinedColumn(
  cells: string[],
  { index, isLonFirst }: CombinedColumn,
): ParsedPosition {
  const text = getCell(cells, index);
  const needsLabel = isLonFirst && !/[a-z]/i.test(text);
  const position = parseCoordinatePair(needsLabel ? `lon ${text}` : text);
  if (!position) throw createCoordinateError('position', text);
  return position;
}

/** An unquoted separator shifts the later cells: "27,5,-82,5" would be read as 27° N, 5° E. */
function hasShiftedCells(cells: string[], { position, titles }: CsvLayout): boolean {
  const extraCells = cells.slice(titles.length);
  if (extraCells.some((cell) => cell.trim())) return true;
  if ('index' in position || position.lat.minutes !== undefined) return false;

  const hasWholeLat = WHOLE_DEGREES_PATTERN.test(getCell(cells, position.lat.degrees));
  const isSignInNextCell =
    !DIRECTION_PATTERN.test(getCell(cells, position.lon.degrees)) &&
    position.lat.degrees < position.lon.degrees &&
    NEGATIVE_NUMBER_PATTERN.test(getCell(cells, position.lon.degrees + 1));
  return hasWholeLat && (extraCells.length > 0 || isSignInNextCell);
}

/** Throws `InputError` if the position of the row `cells` is missing, invalid or ambiguous. */
export function readCsvPosition(cells: string[], layout: CsvLayout): ParsedPosition {
  if (hasShiftedCells(cells, layout)) {
    throw new InputError(
      'It has more values than there are columns. Put quotes around values that contain a comma.',
    );
  }
  const { position } = layout;
  return 'index' in position
    ? readCombinedColumn(cells, position)
    : readSeparateColumns(cells, position);
}
