import Papa from 'papaparse';
import { splitIntoChunks } from '@domain/arrays';
import { HOUR_MS } from '@domain/durations';
import { getUtcOffsetMs } from '@domain/time/timeZones';
import { convertToDisplay, getUnitSymbol, type Quantity, type UnitSystem } from '@domain/units';
import type { TextChunks } from './exportJob';

// Without it Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa's own pattern misses a formula that has leading spaces.
const FORMULA_PATTERN = /^(\s*[=+@-]|[\t\r])/;
const QUANTITY_FRACTION_DIGITS = 3;
const MAX_FRACTION_DIGITS = 6;
const ROWS_PER_CHUNK = 250;

type CellValue = string | number | boolean | undefined;

export type CsvColumn<Item> = {
  title: string;
  /** Converts the stored value to the user's unit, which the title then names. */
  quantity?: Quantity;
  getValue(item: Item): CellValue;
};

/** Spreadsheets read a time as text if it ends with an offset, so the offset has its own column. */
export function createTimeColumns<Item>(
  title: string,
  getTimeMs: (item: Item) => number | undefined,
  getTimeZone: (item: Item) => string,
): CsvColumn<Item>[] {
  const createGetter =
    (formatValue: (timeMs: number, offsetMs: number) => CellValue) => (item: Item) => {
      const timeMs = getTimeMs(item);
      return timeMs === undefined
        ? undefined
        : formatValue(timeMs, getUtcOffsetMs(timeMs, getTimeZone(item)));
    };
  return [
    { title: `${title} (local time)`, getValue: createGetter(formatLocalTime) },
    {
      title: `${title} UTC offset (h)`,
      getValue: createGetter((_timeMs, offsetMs) => offsetMs / HOUR_MS),
    },
  ];
}

/** Returns "2027-01-09 06:05:00". */
function formatLocalTime(timeMs: number, offsetMs: number): string {
  return new Date(timeMs + offsetMs).toISOString().slice(0, 19).replace('T', ' ');
}

/** Only strings are escaped as formulas, so a negative number must stay a number. */
function convertToCell(
  value: CellValue,
  quantity: Quantity | undefined,
  units: UnitSystem,
): string | number {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value !== 'number') return value ?? '';
  if (!quantity) return Number(value.toFixed(MAX_FRACTION_DIGITS));
  return Number(convertToDisplay(quantity, value, units).toFixed(QUANTITY_FRACTION_DIGITS));
}

function formatRows(rows: (string | number)[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function buildCsv<Item>(
  items: readonly Item[],
  columns: CsvColumn<Item>[],
  units: UnitSystem,
): TextChunks {
  const titles = columns.map(({ title, quantity }) =>
    quantity ? `${title} (${getUnitSymbol(quantity, units)})` : title,
  );
  const listCells = (item: Item) =>
    columns.map(({ getValue, quantity }) => convertToCell(getValue(item), quantity, units));
  return [
    () => BYTE_ORDER_MARK + formatRows([titles]),
    ...splitIntoChunks(items, ROWS_PER_CHUNK).map(
      (chunk) => () => formatRows(chunk.map(listCells)),
    ),
  ];
}
