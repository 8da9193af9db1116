import { InputError } from '@domain/InputError';
import { normalizePastedText } from '@domain/text/pastedText';
import { normalizeSearchText } from '@domain/text/searchText';
import { assertEntryCount, joinLines, truncateText } from '../parsing/entries';

export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 256;

const MAX_CELL_COUNT = 3_000_000;
const MAX_TITLE_LENGTH = 80;
const SAMPLE_COUNT = 50;
const SHOWN_SAMPLE_COUNT = 2;
const MAX_SHOWN_SAMPLES_LENGTH = 44;
// Papa keeps the quotes of a cell that starts with a space, as in `Reef, "27.5"`.
const PADDED_QUOTES_PATTERN = /^ +"([^"]*)" *$/;
// Exports add this apostrophe to keep a spreadsheet from running a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+@-])/;
const RULE_PATTERN = /^[-=_*]*$/;
const PLACEHOLDER_PATTERN = /^([-–—?]*|#?n\/?a|null|nan|#[a-z/\d]+[!?])$/i;

/** `number` is the row's number in a spreadsheet, where empty rows also count. */
export type TableRow = { number: number; cells: string[] };

/** One sheet of a workbook, or a CSV file, which has no `sheetName`. Empty rows are omitted. */
export type Table = { sheetName?: string; rows: TableRow[]; cellCount: number };

export type Column = {
  index: number;
  /** Empty if the column has none. */
  title: string;
  /** The normalized forms of `title` that role patterns test. None if it repeats an earlier one. */
  titleKeys: string[];
  /** The first values of the column. */
  samples: string[];
};

export function createTable(sheetName?: string): Table {
  return { sheetName, rows: [], cellCount: 0 };
}

function cleanCell(cell: string): string {
  return (
    cell && cell.replace(PADDED_QUOTES_PATTERN, '$1').trim().replace(FORMULA_ESCAPE_PATTERN, '')
  );
}

/** Ignores a row that is empty or only a rule. Throws `InputError` if `table` outgrows its limits. */
export function addTableRow(table: Table, number: number, rawCells: string[]): void {
  const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
  if (cells.every((cell) => RULE_PATTERN.test(cell))) return;
  table.rows.push({ number, cells });
  table.cellCount += cells.length;
  assertEntryCount(table.rows.length - HEADER_SEARCH_ROW_COUNT);
  if (table.cellCount > MAX_CELL_COUNT) {
    throw new InputError('This file has too many cells. Remove the columns that you don’t need.');
  }
}

/** Returns the cell at `index`, or an empty string if it is a placeholder such as "n/a" or "-". */
export function getCellValue({ cells }: TableRow, index: number): string {
  const cell = cells[index] ?? '';
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

export function countColumns(rows: readonly TableRow[]): number {
  return rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
}

/** "LatDeg" and "LATDEG" become "lat deg", and "Fish #" becomes "fish number". */
export function normalizeTitle(title: string): string {
  if (title.length > MAX_TITLE_LENGTH) return '';
  return normalizeSearchText(
    title.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/#(['’]?s\b)?/g, ' number '),
  )
    .replace(
      /^(?:gps|dd|dec)?(lat|latitude|lon|long|longitude)(d|m|s|dd|dd?m|dms|dec|deg|min|sec|\d+)?$/,
      '$1 $2',
    )
    .trim();
}

function listSamples(rows: readonly TableRow[], index: number): string[] {
  const samples: string[] = [];
  for (const row of rows) {
    const value = row.cells[index] && getCellValue(row, index);
    if (value) samples.push(value);
    if (samples.length === SAMPLE_COUNT) break;
  }
  return samples;
}

export function createColumns(titleCells: string[], rows: readonly TableRow[]): Column[] {
  const titles = titleCells.map(normalizePastedText);
  const keys = titles.map(normalizeTitle);
  return titles.map((title, index) => {
    const key = keys[index] ?? '';
    const isFirstUse = key !== '' && keys.indexOf(key) === index;
    const titleKeys = isFirstUse ? [key, normalizeTitle(title.replace(/[([].*/s, ''))] : [];
    return {
      index,
      title: truncateText(title, MAX_TITLE_LENGTH),
      titleKeys,
      samples: listSamples(rows, index),
    };
  });
}

export function hasTitle({ titleKeys }: Column, pattern: RegExp): boolean {
  return titleKeys.some((key) => pattern.test(key));
}

/** Returns the columns whose title matches, in the order of `patterns`, with empty columns last. */
export function findColumns(columns: readonly Column[], patterns: readonly RegExp[]): Column[] {
  const matches = patterns.flatMap((pattern) =>
    columns.filter((column) => hasTitle(column, pattern)),
  );
  return [...new Set([...matches.filter(({ samples }) => samples.length > 0), ...matches])];
}

/** True if `pattern` matches more than half of `values`. */
export function matchesMajority(values: readonly string[], pattern: RegExp): boolean {
  return values.filter((value) => pattern.test(value)).length > values.length / 2;
}

/** Returns the letters with which a spreadsheet names the column at `index`, such as "C" or "AB". */
export function formatColumnLetters(index: number): string {
  const prefix = index >= 26 ? formatColumnLetters(Math.floor(index / 26) - 1) : '';
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}

export function formatColumnName({ title, index }: Column): string {
  return title || `Column ${formatColumnLetters(index)}`;
}

/** Returns the first distinct values of `column`, as in "Redfish · Snook". */
export function formatColumnSamples({ samples }: Column): string {
  const values = [...new Set(samples)].slice(0, SHOWN_SAMPLE_COUNT);
  return joinLines(truncateText(values.join(' · '), MAX_SHOWN_SAMPLES_LENGTH));
}
