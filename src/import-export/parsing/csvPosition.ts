import { parseCoordinateText } from '@domain/coordinateText';
import { InputError } from '@domain/InputError';
import type { CombinedColumn, CsvLayout, SeparateColumns } from './csvHeader';
import { AXIS_NAMES, createCoordinateError, readDegrees, type Axis } from './readDegrees';
import type { WaypointPosition } from './waypoints';

const WHOLE_DEGREES_PATTERN = /^\D{0,3}\d{1,3}\D{0,3}$/;
const MINUTES_PATTERN = /^[0-5]?\d([.,]\d+)?['′’]? ?[NSEW]?$/i;
const HEMISPHERE_WORD_PATTERN = /^(north|south|east|west)$/i;
const DIRECTION_PATTERN = /^[+−–-]|(?<![a-z])[NSEW](?![a-z])/i;
// A map link is written by a program, so its positive longitude is east.
const EXPLICIT_EAST_PATTERN = /^(https?|geo):|.\+\d|(?<![a-z])E(?![a-z])/i;

export function getCell(cells: string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index]?.trim() ?? '');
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
    ? [minutesText, getAngleCell(cells, seconds)]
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

function readSeparateColumns(cells: string[], columns: SeparateColumns): WaypointPosition {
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
): WaypointPosition {
  const text = getCell(cells, index);
  const needsLabel = isLonFirst && !/[a-z]/i.test(text);
  const position = parseCoordinateText(needsLabel ? `lon ${text}` : text);
  if (!position) throw createCoordinateError('position', text);
  return { ...position, isLonUnsigned: position.lon > 0 && !EXPLICIT_EAST_PATTERN.test(text) };
}

/** An unquoted separator shifts the later cells: "27,5,-82,5" would be read as 27° N, 5° E. */
function hasShiftedCells(cells: string[], { position, titles }: CsvLayout): boolean {
  if (cells.length <= titles.length) return false;
  const hasWholeLat =
    'lat' in position &&
    position.lat.minutes === undefined &&
    WHOLE_DEGREES_PATTERN.test(getCell(cells, position.lat.degrees));
  return hasWholeLat || cells.slice(titles.length).some((cell) => cell.trim());
}

/** Throws `InputError` if the position of the row `cells` is missing, invalid or ambiguous. */
export function readCsvPosition(cells: string[], layout: CsvLayout): WaypointPosition {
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
