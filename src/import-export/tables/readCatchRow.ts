import { DEFAULT_COASTAL_REGION } from '@domain/coastalRegions';
import { HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { ParsedPosition } from '@domain/text/coordinateText';
import { parseDecimalText } from '@domain/text/decimalText';
import { getInstantMs } from '@domain/time/localDates';
import { getLocationTimeZone } from '@domain/time/timeZones';
import {
  createValueError,
  isNullPosition,
  joinLines,
  MAX_NAME_LENGTH,
  quoteText,
  truncateText,
  type ParsedCatch,
  type WallClockTime,
} from '../parsing/entries';
import { POUNDS_AND_OUNCES_PATTERN } from './columnFormats';
import { INTEGER_PATTERN, type ColumnRole } from './columnRoles';
import { findTitleZone, parseDateCell, parseTimeCell, parseZoneCell } from './dateCells';
import { readConditions } from './readConditions';
import { readRowPosition } from './readRowPosition';
import { parseYesOrNo, type RowReader } from './rowReader';
import { findFormatColumns, type TableLayout } from './tableLayout';

const DEFAULT_TIME_OF_DAY_MS = 12 * HOUR_MS;
const MAX_FISH_PER_ROW = 500;
// Sheets often have 0 for a fish that was not measured.
const ZERO_PATTERN = /^0+([.,]0+)? ?[a-z"]*$/i;
// Captures the number of "8", "8.0 lb" or "5'".
const WHOLE_AMOUNT_PATTERN = /^(\d+)(?:[.,]0+)? ?(?:lbs?|#|ft|['′’])?\.?$/i;
const DISPOSITION_PATTERNS = {
  kept: /^(k|kept|keep|keeper|harvest(ed)?)\.?$/i,
  released: /^(r|rel|(catch (and|&) |tag(ged)? (and|&) )?released?|c ?& ?r)\.?$/i,
};

const SPLIT_SIZES = {
  weight: { subunitRole: 'ounces', formatName: 'weightUnit', unit: 'lb' },
  length: { subunitRole: 'inches', formatName: 'lengthUnit', unit: 'ft' },
} as const;

type Disposition = ParsedCatch['disposition'];

/** Returns the instant of `time`. If it has no zone, that of `position` applies. */
export function calculateCaughtAt(
  { date, timeOfDayMs, zone }: WallClockTime,
  position: Position,
): number {
  const timeMs =
    typeof zone === 'number'
      ? Date.parse(date) + timeOfDayMs - zone
      : getInstantMs(date, timeOfDayMs, zone ?? getLocationTimeZone(position));
  // East of Greenwich, the first hours of 1970 precede the epoch.
  return Math.max(timeMs, 0);
}

const getTitleZone = memoizeByIdentity((layout: TableLayout) => ({
  zone: findTitleZone(
    findFormatColumns(layout, 'clock')
      .map(({ title }) => title)
      .join(' '),
  ),
}));

/** A date that is only a day of the month is joined with the Year and Month columns. */
function readDateText({ getValue }: RowReader): string {
  const [year, month, date] = [getValue('year'), getValue('month'), getValue('date')];
  if (!/^\d{4}$/.test(year) || !/^\d\d?$/.test(date)) return date;
  return /^\d/.test(month) ? `${year}-${month}-${date}` : `${date} ${month} ${year}`;
}

function readTime(reader: RowReader): WallClockTime {
  const { getValue, readOptionalValue, layout } = reader;
  const { dateOrder, clock } = layout.formats;
  const dateCell = parseDateCell(readDateText(reader), dateOrder);
  const { timeOfDayMs = DEFAULT_TIME_OF_DAY_MS, zone } =
    readOptionalValue('time', (text) => parseTimeCell(`${text} ${getValue('dayPeriod')}`)) ??
    dateCell;
  const columnZone = clock === 'utc' ? 0 : readOptionalValue('timeZone', parseZoneCell);
  return {
    date: dateCell.date,
    timeOfDayMs,
    zone: zone ?? columnZone ?? getTitleZone(layout).zone,
  };
}

function readOptionalPosition(reader: RowReader): ParsedPosition | undefined {
  const roles = ['position', 'lat', 'lon'] as const;
  if (!roles.some((role) => reader.getValue(role))) return undefined;
  const position = readRowPosition(reader);
  return isNullPosition(position) ? undefined : position;
}

function parseFishCount(text: string): number {
  const count = parseDecimalText(text.replace(/^x ?| ?(x|fish)$/i, ''));
  if (count === null || !Number.isInteger(count) || count < 1 || count > MAX_FISH_PER_ROW) {
    throw new InputError(
      `The number of fish, ${quoteText(text)}, must be from 1 to ${MAX_FISH_PER_ROW}.`,
    );
  }
  return count;
}

function hasMeasurement({ getValue }: RowReader, role: ColumnRole): boolean {
  return getValue(role) !== '' && !ZERO_PATTERN.test(getValue(role));
}

/**
 * Reads a size, adding its column of ounces or inches to a whole number of pounds or feet. Beside
 * any other amount, that column repeats the same size in another unit.
 */
function readSize(
  reader: RowReader,
  role: keyof typeof SPLIT_SIZES,
  parseText: (text: string) => number | undefined,
): number | undefined {
  const { getValue, readOptionalValue, parseMeasuredValue, appendToNote, layout } = reader;
  const { subunitRole, formatName, unit } = SPLIT_SIZES[role];
  const hasAmount = hasMeasurement(reader, role);
  const wholeAmount = hasAmount
    ? (layout.formats[formatName] ?? unit) === unit &&
      WHOLE_AMOUNT_PATTERN.exec(getValue(role))?.[1]
    : '0';
  if (!wholeAmount || !hasMeasurement(reader, subunitRole)) {
    return hasAmount ? readOptionalValue(role, parseText) : undefined;
  }
  const size = readOptionalValue(subunitRole, (text) =>
    parseMeasuredValue(role, `${wholeAmount} ${unit} ${text}`),
  );
  if (size === undefined) appendToNote(role);
  return size;
}

function readWeightLb(reader: RowReader): number | undefined {
  const { parseMeasuredValue } = reader;
  const { weightUnit } = reader.layout.formats;
  return readSize(reader, 'weight', (text) =>
    weightUnit === 'lbOz'
      ? parseMeasuredValue('weight', text.replace(POUNDS_AND_OUNCES_PATTERN, '$1 lb $2 oz'), 'lb')
      : parseMeasuredValue('weight', text, weightUnit),
  );
}

function readLengthIn(reader: RowReader): number | undefined {
  return readSize(reader, 'length', (text) =>
    reader.parseMeasuredValue('length', text, reader.layout.formats.lengthUnit),
  );
}

function readDisposition({ readOptionalValue, layout }: RowReader): Disposition {
  return readOptionalValue('disposition', (text) => {
    if (DISPOSITION_PATTERNS.kept.test(text)) return 'kept';
    if (DISPOSITION_PATTERNS.released.test(text)) return 'released';
    const isYes = parseYesOrNo(text);
    if (isYes === undefined) return undefined;
    return isYes === (layout.formats.yesMeaning === 'kept') ? 'kept' : 'released';
  });
}

/** Returns one element for each fish in the row. Throws `InputError` for an invalid number of fish. */
function listDispositions(reader: RowReader): Disposition[] {
  const quantityText = reader.getValue('quantity');
  const [keptCount, releasedCount] = (['keptCount', 'releasedCount'] as const).map((role) =>
    reader.readOptionalValue(role, (text) =>
      INTEGER_PATTERN.test(text) ? parseInt(text, 10) : undefined,
    ),
  );
  if (keptCount === undefined && releasedCount === undefined) {
    return Array(parseFishCount(quantityText || '1')).fill(readDisposition(reader));
  }
  // If the table has only one of the two columns, its 0 is one fish with the other disposition.
  const { roles } = reader.layout;
  const hasBothColumns = roles.includes('keptCount') && roles.includes('releasedCount');
  const minCount = hasBothColumns && !quantityText ? 0 : parseFishCount(quantityText || '1');
  const fishCount = parseFishCount(
    String(Math.max(minCount, (keptCount ?? 0) + (releasedCount ?? 0))),
  );
  const firstReleasedIndex = keptCount ?? fishCount - (releasedCount ?? 0);
  return Array.from({ length: fishCount }, (_, index) =>
    index < firstReleasedIndex ? 'kept' : 'released',
  );
}

/** Text that is too long for its field is also kept whole in the notes. */
function readName({ getValue, appendToNote }: RowReader, role: ColumnRole): string | undefined {
  const name = joinLines(getValue(role));
  if (name.length > MAX_NAME_LENGTH) appendToNote(role);
  return truncateText(name, MAX_NAME_LENGTH) || undefined;
}

/** Returns one catch for each fish in the row. Throws `InputError` if the row is unusable. */
export function readCatchRow(reader: RowReader): ParsedCatch[] {
  const species = readName(reader, 'species');
  if (!species) throw createValueError('species', '');
  const time = readTime(reader);
  const position = readOptionalPosition(reader);
  const dispositions = listDispositions(reader);
  const sizeScope = dispositions.length > 1 ? reader.layout.formats.sizeScope : 'each';
  if (sizeScope === 'total') {
    for (const role of ['quantity', 'weight', 'ounces'] as const) reader.appendToNote(role);
  }

  const firstFish: ParsedCatch = {
    ...position,
    label: reader.label,
    name: species,
    species,
    time,
    caughtAt: calculateCaughtAt(
      time,
      position && !position.isLonUnsigned ? position : DEFAULT_COASTAL_REGION,
    ),
    weightLb: sizeScope === 'total' ? undefined : readWeightLb(reader),
    lengthIn: readLengthIn(reader),
    spotName: joinLines(reader.getValue('spot')) || undefined,
    bait: readName(reader, 'bait'),
    technique: readName(reader, 'technique'),
    isPersonalBest: reader.readOptionalValue('personalBest', parseYesOrNo) ?? false,
    ...readConditions(reader),
    notes: reader.readNote(),
  };
  const otherFish: ParsedCatch = {
    ...firstFish,
    ...(sizeScope !== 'each' && { weightLb: undefined, lengthIn: undefined }),
    isPersonalBest: false,
  };
  return dispositions.map((disposition, index) => ({
    ...(index === 0 ? firstFish : otherFish),
    disposition,
  }));
}
