import { InputError } from '@domain/InputError';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import {
  AXES,
  parseCoordinatePair,
  type Axis,
  type ParsedPosition,
} from '@domain/text/coordinateText';
import { createValueError, readDegrees } from '../parsing/entries';
import { findTitleHemispheres, type ColumnFormats } from './columnFormats';
import type { ColumnRole } from './columnRoles';
import { WHOLE_NUMBER_PATTERN } from './positionColumns';
import type { RowReader } from './rowReader';
import type { TableLayout } from './tableLayout';

const HEMISPHERE_WORD_PATTERN = /^(north|south|east|west)$/i;
const DIRECTION_PATTERN = /^[+−–-]|(?<![a-z])([NSEW]|north|south|east|west)(?![a-z])/i;
const NEGATIVE_NUMBER_PATTERN = /^[−–-]\d/;
const DECIMAL_ANGLE_PATTERN = /^(\D{0,2}\d{1,3})[.,](\d+)(?=\D{0,2}$)/;
const DECIMAL_PAIR_PATTERN =
  /^([NSEW-]?\d{1,3}\.\d+ ?[NSEW]?)[,; ]+([NSEW-]?\d{1,3}\.\d+ ?[NSEW]?)$/;
const JOINED_ANGLE_PATTERN = /^(\D{0,2}\d{2,3})(\d\d(?:[.,]\d+)?)(?=\D{0,2}$)/;
const SUBMINUTE_DIGIT_COUNTS = { thousandths: 3, hundredths: 2 };
// A row can omit a few empty cells at its end. One that lacks more belongs to another table.
const MAX_OMITTED_CELL_COUNT = 4;

const getLatHemisphere = memoizeByIdentity(({ columns, roles }: TableLayout) =>
  findTitleHemispheres(
    columns[roles.indexOf('lat')]?.title.replace(/d\W*m\W*s/i, '') ?? '',
    /^(n|s|north|south)$/,
  ),
);

/** Undoes spreadsheet formats: "27.00" is whole, "(82.5)" and "82.5-" are negative, "West" is W. */
function getAngleValue({ getValue }: RowReader, role: ColumnRole): string {
  const text = getValue(role);
  if (!text || HEMISPHERE_WORD_PATTERN.test(text)) return text.charAt(0);
  return text.replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2').replace(/^(-?\d{1,3})[.,]0+$/, '$1');
}

/** Rewrites a number that holds minutes, such as 27.3612 or 2736.12, as "27 36.12". */
function unpackAngle(text: string, notation: ColumnFormats['angleNotation']): string {
  if (!notation || notation === 'degrees') return text;
  if (notation === 'joinedMinutes') return text.replace(JOINED_ANGLE_PATTERN, '$1 $2');
  return text
    .replace('°', '')
    .replace(DECIMAL_ANGLE_PATTERN, (_match, degrees: string, fraction: string) => {
      // A spreadsheet drops trailing zeros.
      const digits = fraction.padEnd(5, '0');
      return notation === 'packedMinutes'
        ? `${degrees} ${digits.slice(0, 2)}.${digits.slice(2)}`
        : `${degrees} ${digits.slice(0, 2)} ${digits.slice(2, 4)}.${digits.slice(4)}`;
    });
}

/** Returns the minutes and whatever subdivides them, as "36.050" or `36 50"`. */
function readMinutesText(reader: RowReader, axis: Axis): string {
  const minutes = getAngleValue(reader, `${axis}Minutes`);
  const subminutes = getAngleValue(reader, `${axis}Subminutes`);
  if (!minutes) throw new InputError(`The ${AXES[axis].name.toLowerCase()} has no minutes.`);
  if (!subminutes) return minutes;
  const { subminuteUnit = 'seconds' } = reader.layout.formats;
  // Without the mark, three digits would be read as thousandths of a minute.
  if (subminuteUnit === 'seconds') return `${minutes} ${subminutes.replace(/^\d{3}$/, '$&"')}`;
  const digitCount = SUBMINUTE_DIGIT_COUNTS[subminuteUnit];
  return `${minutes}.${subminutes.replace(/^\d+/, (digits) => digits.padStart(digitCount, '0'))}`;
}

/** Joins the cells of one latitude or longitude into text such as "82 30.5 W". */
function readAxisText(reader: RowReader, axis: Axis): string {
  const { roles, formats } = reader.layout;
  const degrees = getAngleValue(reader, axis);
  if (!degrees) return '';
  const hasParts = roles.includes(`${axis}Minutes`) || roles.includes(`${axis}Subminutes`);
  const angle = hasParts
    ? `${degrees} ${readMinutesText(reader, axis)}`
    : unpackAngle(degrees, formats.angleNotation);
  return `${angle} ${getAngleValue(reader, `${axis}Hemisphere`)}`.trim();
}

/** Without this check, "27,5,-82,5" would be 27° N, 5° E, and a route's counters would be a spot. */
function assertCellsAligned(reader: RowReader): void {
  const { cells } = reader.row;
  const { columns, roles } = reader.layout;
  if (cells.length < columns.length - MAX_OMITTED_CELL_COUNT) {
    throw new InputError(
      `It has ${cells.length} values for ${columns.length} columns, so it belongs to another list.`,
    );
  }
  const hasWholeLat =
    !roles.includes('latMinutes') && WHOLE_NUMBER_PATTERN.test(reader.getValue('lat'));
  const isSignInNextCell =
    roles.indexOf('lat') < roles.indexOf('lon') &&
    NEGATIVE_NUMBER_PATTERN.test(cells[roles.indexOf('lon') + 1] ?? '');
  if (hasWholeLat && (cells.length > columns.length || isSignInNextCell))
    throw createExtraCellsError();
}

export function createExtraCellsError(): InputError {
  return new InputError(
    'It has more values than there are columns. Put quotes around values that contain a comma.',
  );
}

function readSeparateColumns(reader: RowReader): ParsedPosition {
  const latText = readAxisText(reader, 'lat');
  const lonText = readAxisText(reader, 'lon');
  const lat = readDegrees(latText, 'lat');
  const lon = readDegrees(lonText, 'lon');
  const isSouth = getLatHemisphere(reader.layout)[0] === 'S' && !DIRECTION_PATTERN.test(latText);
  const isLonUnsigned = lon > 0 && !DIRECTION_PATTERN.test(lonText);
  if (isLonUnsigned && reader.layout.isCsv) assertCellsAligned(reader);
  return { lat: isSouth ? -lat : lat, lon, isLonUnsigned };
}

function readCombinedColumn({ getValue, layout }: RowReader): ParsedPosition {
  const text = getValue('position').replace(DECIMAL_PAIR_PATTERN, (_match, first, second) =>
    [first, second].map((angle) => unpackAngle(angle, layout.formats.angleNotation)).join(', '),
  );
  const needsLabel = layout.formats.positionOrder === 'lonFirst' && !/[a-z]/i.test(text);
  const position = parseCoordinatePair(needsLabel ? `lon ${text}` : text);
  if (!position) throw createValueError('position', text);
  return position;
}

/** Throws `InputError` if the position of the row is missing, invalid or ambiguous. */
export function readRowPosition(reader: RowReader): ParsedPosition {
  const { roles, formats } = reader.layout;
  const isCombined =
    roles.includes('position') && !(roles.includes('lat') && roles.includes('lon'));
  const position = isCombined ? readCombinedColumn(reader) : readSeparateColumns(reader);
  if (!position.isLonUnsigned || !formats.lonHemisphere) return position;
  const lon = formats.lonHemisphere === 'W' ? -position.lon : position.lon;
  return { lat: position.lat, lon, isLonUnsigned: false };
}
