import { forEachInSteps, scaleSteps, type Steps } from '@domain/steps';
import { formatCount } from '@domain/text/numberText';
import type { UnitSystem } from '@domain/units';
import { convertDescriptionToText } from '../parsing/descriptionText';
import {
  addOrSkipEntry,
  addWaypoint,
  createParsedEntries,
  normalizeDepthFt,
  quoteText,
  type ParsedEntries,
  type WaypointDetails,
} from '../parsing/entries';
import { parseColorName, parseSymbolName } from '../plotterSymbols';
import { readCatchRow } from './readCatchRow';
import { createExtraCellsError, readRowPosition } from './readRowPosition';
import { createRowReaderFactory, parseYesOrNo, type RowReader } from './rowReader';
import { formatColumnLetters, matchesMajority, type Table, type TableRow } from './table';
import {
  createTableLayout,
  findLayoutError,
  type TableChoices,
  type TableLayout,
} from './tableLayout';

const LAYOUT_FRACTION = 0.05;
const ROWS_PER_STEP = 200;
// What plotters and databases write when they have no sounding.
const NO_DEPTH_PATTERN = /^(0|65535|99999|-999|-9999|-32768)([.,]0+)?$/;
// An hour from 1 to 12 with no leading zero, "am" or "pm".
const TWELVE_HOUR_PATTERN = /^([1-9]|1[0-2]):\d\d$/;

function assertNoExtraCells({ row, layout }: RowReader): void {
  if (row.cells.slice(layout.columns.length).some(Boolean)) throw createExtraCellsError();
}

function readDepthFt({
  getValue,
  readOptionalValue,
  parseMeasuredValue,
  layout,
}: RowReader): number | undefined {
  if (NO_DEPTH_PATTERN.test(getValue('depth'))) return undefined;
  // Surveys write a depth as a negative elevation.
  const depthFt = readOptionalValue('depth', (text) =>
    parseMeasuredValue('depth', text.replace(/^[−-]/, ''), layout.formats.depthUnit),
  );
  return normalizeDepthFt(depthFt ?? 0);
}

function readSpotRow(reader: RowReader): WaypointDetails {
  const { getValue, readOptionalValue } = reader;
  return {
    ...readRowPosition(reader),
    symbol: parseSymbolName(getValue('symbol')),
    color: parseColorName(getValue('color')) ?? parseColorName(getValue('symbol')),
    depthFt: readDepthFt(reader),
    group: getValue('group') || undefined,
    isFavorite: readOptionalValue('favorite', parseYesOrNo) || undefined,
    note: convertDescriptionToText(reader.readNote()),
  };
}

function addRow(result: ParsedEntries, reader: RowReader): void {
  const { label, row, layout } = reader;
  if (layout.kind === 'spots') {
    addWaypoint(result, { label, name: row.cells[layout.roles.indexOf('name')] }, () => {
      assertNoExtraCells(reader);
      return readSpotRow(reader);
    });
  } else {
    addOrSkipEntry(result, { label, name: reader.getValue('species') }, () => {
      assertNoExtraCells(reader);
      result.catches.push(...readCatchRow(reader));
    });
  }
}

function findLayoutWarnings(
  tables: readonly Table[],
  { columns, roles, kind, tableIndex }: TableLayout,
): string[] {
  const warnings: string[] = [];
  if (tables.length > 1) {
    warnings.push(
      `This workbook has ${tables.length} sheets, and only ${quoteText(tables[tableIndex]?.sheetName ?? '')} is read. To import another, tap Change.`,
    );
  }
  if (columns.every(({ title }) => !title)) {
    warnings.push('This file has no column titles. Check what each column was taken for.');
  } else if (kind === 'spots' && !roles.includes('name')) {
    warnings.push(
      'The spots are numbered because no column is titled Name. To pick one, tap Change.',
    );
  }

  const positionColumn = columns.find(
    ({ index }) => roles[index] === 'lat' || roles[index] === 'position',
  );
  const repeatedColumn = columns.find(
    ({ index, title, samples }) =>
      !roles[index] && title && title === positionColumn?.title && samples.length > 0,
  );
  if (repeatedColumn) {
    warnings.push(
      `Column ${formatColumnLetters(repeatedColumn.index)} is also titled ${quoteText(repeatedColumn.title)} and isn’t read. If it belongs to a second list, import this file again and change the columns.`,
    );
  }

  const lats = columns[roles.indexOf('lat')]?.samples ?? [];
  if (!roles.includes('latMinutes') && matchesMajority(lats, /^-?[1-9]\d?$/)) {
    warnings.push(
      'The latitudes are whole degrees. If other columns hold the minutes, tap Change.',
    );
  }

  const times = columns[roles.indexOf('time')]?.samples ?? [];
  const isDayPeriodMissing = times.length > 0 && !roles.includes('dayPeriod');
  if (isDayPeriodMissing && times.every((time) => TWELVE_HOUR_PATTERN.test(time))) {
    warnings.push('The times have no am or pm, so 3:00 is read as 3 am.');
  }
  return warnings;
}

/** Reads one of `tables` as spots or catches. If the layout has a problem, it reads no rows. */
export function* readTable(
  tables: readonly Table[],
  choices: TableChoices,
  units: UnitSystem,
): Steps<ParsedEntries & { layout: TableLayout }> {
  const layout = yield* scaleSteps(createTableLayout(tables, choices, units), 0, LAYOUT_FRACTION);
  const result = { ...createParsedEntries(), layout };
  if (findLayoutError(layout)) return result;

  result.warnings.push(...findLayoutWarnings(tables, layout));
  for (const { row, reason } of layout.excludedRows) {
    result.skippedEntries.push({ label: `Row ${row.number}`, name: '', reason });
  }

  const createRowReader = createRowReaderFactory(layout, units);
  const valueErrors: string[] = [];
  function readRow(row: TableRow): void {
    const reader = createRowReader(row);
    addRow(result, reader);
    if (result.skippedEntries.at(-1)?.label === reader.label) return;
    valueErrors.push(...reader.valueErrors.map((valueError) => `${reader.label}: ${valueError}`));
  }
  yield* scaleSteps(forEachInSteps(layout.rows, readRow, ROWS_PER_STEP), LAYOUT_FRACTION, 1);
  if (valueErrors.length > 0) {
    result.warnings.push(
      `${formatCount(valueErrors.length, 'value')} will go in the notes instead. ${valueErrors[0]}`,
    );
  }

  // Anglers often omit the minus sign, but 144.7 is also a correct longitude in Guam.
  if ([...result.waypoints, ...result.catches].some(({ isLonUnsigned }) => isLonUnsigned)) {
    layout.questions.push({ formatName: 'lonHemisphere', candidates: ['E', 'W'] });
  }
  return result;
}
