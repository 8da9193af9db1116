import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { InputError } from '@domain/InputError';
import { forEachInSteps, type Steps } from '@domain/steps';
import { createCorruptFileError } from '../parsing/bytes';
import { mapInSteps } from '../stages';
import { formatSerialDate } from './dateCells';
import { addTableRow, createTable, MAX_COLUMN_COUNT, type Table } from './table';

// Older Mac workbooks count days from 1904 instead of 1900.
const DAYS_FROM_1900_TO_1904 = 1462;
// Excel shows this many. The remaining digits are floating-point error.
const SIGNIFICANT_DIGIT_COUNT = 15;

function readWorkbook(bytes: Uint8Array): WorkBook {
  try {
    return read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    throw new InputError(
      'Saltmark can’t open this workbook. It may be damaged or have a password. Save a copy as .xlsx or CSV.',
      { cause: error },
    );
  }
}

/** Returns the stored value, because the displayed one can be rounded or in a local date order. */
function formatCell({ t: type, v: value, z: format }: CellObject, epochOffsetDays: number): string {
  if (type === 'e' || value === undefined) return '';
  if (typeof value !== 'number') return String(value).replace(/\r\n?/g, '\n');
  if (typeof format === 'string' && SSF.is_date(format)) {
    return formatSerialDate(value < 1 ? value : value + epochOffsetDays);
  }
  const text = String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  // The format "000" shows waypoint 7 as 007.
  const isZeroPadded = typeof format === 'string' && /^0+$/.test(format) && /^\d+$/.test(text);
  return isZeroPadded ? text.padStart(format.length, '0') : text;
}

/** A cell that is merged down several rows, such as the date of a trip, applies to each of them. */
function fillMergedRows({ '!data': rows = [], '!merges': merges = [] }: WorkSheet): void {
  for (const { s: start, e: end } of merges) {
    const cell = rows[start.r]?.[start.c];
    for (let rowIndex = start.r + 1; cell && rowIndex <= end.r; rowIndex++) {
      const row = rows[rowIndex];
      if (!row || row[start.c]) break;
      row[start.c] = cell;
    }
  }
}

function* convertToTable(name: string, sheet: WorkSheet, epochOffsetDays: number): Steps<Table> {
  const table = createTable(name);
  fillMergedRows(sheet);
  // The rows are a sparse array, whose length can be far greater than their number.
  const rowEntries = Object.entries<CellObject[]>(sheet['!data'] ?? []);
  yield* forEachInSteps(rowEntries, ([rowIndex, cells]) => {
    const texts = Array.from(cells.slice(0, MAX_COLUMN_COUNT), (cell) =>
      cell ? formatCell(cell, epochOffsetDays) : '',
    );
    addTableRow(table, Number(rowIndex) + 1, texts);
  });
  return table;
}

/** Returns the sheets of an Excel workbook. A ZIP archive must already be within its limits. */
export function* parseWorkbook(bytes: Uint8Array): Steps<Table[]> {
  const { SheetNames: names, Sheets: sheets, Workbook: properties } = readWorkbook(bytes);
  const epochOffsetDays = properties?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return yield* mapInSteps(names, (name) => {
    const sheet = sheets[name];
    // The library omits a sheet that it cannot parse.
    if (!sheet) throw createCorruptFileError();
    return convertToTable(name, sheet, epochOffsetDays);
  });
}
