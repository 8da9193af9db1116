import { DEFAULT_COASTAL_REGION } from '@domain/coastalRegions';
import { HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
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
import type { ColumnRole } from './columnRoles';
import { parseDateCell, parseTimeCell, parseZoneCell } from './dateCells';
import { readConditions } from './readConditions';
import { readRowPosition } from './readRowPosition';
import { parseYesOrNo, type RowReader } from './rowReader';

const DEFAULT_TIME_OF_DAY_MS = 12 * HOUR_MS;
const MAX_FISH_PER_ROW = 500;
// Sheets often have 0 for a fish that was not measured.
const ZERO_PATTERN = /^0+([.,]0+)? ?[a-z"]*$/i;
const DISPOSITION_PATTERNS = {
  kept: /^(k|kept|keep|keeper|harvest(ed)?)\.?$/i,
  released: /^(r|rel|(catch (and|&) |tag(ged)? (and|&) )?released?|c ?& ?r)\.?$/i,
};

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

function readTime({ getValue, readOptionalValue, layout }: RowReader): WallClockTime {
  const { dateOrder, clock } = layout.formats;
  const dateCell = parseDateCell(getValue('date'), dateOrder);
  const { timeOfDayMs = DEFAULT_TIME_OF_DAY_MS, zone } =
    readOptionalValue('time', parseTimeCell) ?? dateCell;
  const columnZone = clock === 'utc' ? 0 : readOptionalValue('timeZone', parseZoneCell);
  return { date: dateCell.date, timeOfDayMs, zone: zone ?? columnZone };
}

function readOptionalPosition(reader: RowReader): ParsedPosition | undefined {
  const roles = ['position', 'lat', 'lon'] as const;
  if (!roles.some((role) => reader.getValue(role))) return undefined;
  const position = readRowPosition(reader);
  return isNullPosition(position) ? undefined : position;
}

function readFishCount({ getValue }: RowReader): number {
  const text = getValue('quantity');
  const count = text ? parseDecimalText(text.replace(/^x ?| ?(x|fish)$/i, '')) : 1;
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

function readWeightLb(reader: RowReader): number | undefined {
  const { getValue, readOptionalValue, parseMeasuredValue, keepInNote } = reader;
  const { weightUnit } = reader.layout.formats;
  if (hasMeasurement(reader, 'ounces')) {
    const [pounds, ounces] = [getValue('weight') || '0', getValue('ounces')].map((text) =>
      text.replace(/ ?(lbs?|oz)\.?$/i, ''),
    );
    const weightLb = readOptionalValue('ounces', () =>
      parseMeasuredValue('weight', `${pounds} lb ${ounces} oz`),
    );
    if (weightLb === undefined) keepInNote('weight');
    return weightLb;
  }
  if (!hasMeasurement(reader, 'weight')) return undefined;
  return readOptionalValue('weight', (text) =>
    weightUnit === 'lbOz'
      ? parseMeasuredValue('weight', text.replace(POUNDS_AND_OUNCES_PATTERN, '$1 lb $2 oz'), 'lb')
      : parseMeasuredValue('weight', text, weightUnit),
  );
}

function readLengthIn(reader: RowReader): number | undefined {
  if (!hasMeasurement(reader, 'length')) return undefined;
  return reader.readOptionalValue('length', (text) =>
    reader.parseMeasuredValue('length', text, reader.layout.formats.lengthUnit),
  );
}

function readDisposition({ readOptionalValue, layout }: RowReader): ParsedCatch['disposition'] {
  return readOptionalValue('disposition', (text) => {
    if (DISPOSITION_PATTERNS.kept.test(text)) return 'kept';
    if (DISPOSITION_PATTERNS.released.test(text)) return 'released';
    const isYes = parseYesOrNo(text);
    if (isYes === undefined) return undefined;
    return isYes === (layout.formats.yesMeaning === 'kept') ? 'kept' : 'released';
  });
}

/** Text that is too long for its field is also kept whole in the notes. */
function readName({ getValue, keepInNote }: RowReader, role: ColumnRole): string | undefined {
  const name = joinLines(getValue(role));
  if (name.length > MAX_NAME_LENGTH) keepInNote(role);
  return truncateText(name, MAX_NAME_LENGTH) || undefined;
}

/** Returns one catch for each fish in the row. Throws `InputError` if the row is unusable. */
export function readCatchRow(reader: RowReader): ParsedCatch[] {
  const species = readName(reader, 'species');
  if (!species) throw createValueError('species', '');
  const time = readTime(reader);
  const position = readOptionalPosition(reader);
  const fishCount = readFishCount(reader);
  const sizeScope = fishCount > 1 ? reader.layout.formats.sizeScope : 'each';
  if (sizeScope === 'total') {
    for (const role of ['quantity', 'weight', 'ounces'] as const) reader.keepInNote(role);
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
    disposition: readDisposition(reader),
    isPersonalBest: reader.readOptionalValue('personalBest', parseYesOrNo) ?? false,
    ...readConditions(reader),
    notes: reader.readNote(),
  };
  const otherFish: ParsedCatch = {
    ...firstFish,
    ...(sizeScope !== 'each' && { weightLb: undefined, lengthIn: undefined }),
    isPersonalBest: false,
  };
  return Array.from({ length: fishCount }, (_, index) =>
    index === 0 ? firstFish : { ...otherFish },
  );
}
