import type { Steps } from '@domain/steps';
import type { UnitSystem } from '@domain/units';
import {
  FORMAT_NAMES,
  getFormatDescriptor,
  type ColumnFormats,
  type FormatName,
} from './columnFormats';
import {
  assignRole,
  detectRoles,
  detectTableKind,
  hasPositionRoles,
  type ColumnRole,
  type ColumnRoles,
  type TableKind,
} from './columnRoles';
import { getCellValue, type Column, type Table } from './table';
import { findHeaderRow, splitTable, type TableBody } from './tableHeader';

/** What the user has chosen. Everything else is detected. */
export type TableChoices = {
  tableIndex?: number;
  kind?: TableKind;
  roles?: ColumnRoles;
  formats?: ColumnFormats;
};

/** A format that the file leaves open. Until the user answers, the first candidate applies. */
export type FormatQuestion = { formatName: FormatName; candidates: string[] };

/** How one table is read. */
export type TableLayout = TableBody &
  Required<TableChoices> & { isCsv: boolean; questions: FormatQuestion[] };

/** A workbook can start with a cover sheet, so the one with the most recognized titles is read. */
function findBestTableIndex(tables: readonly Table[]): number {
  if (tables.length === 1) return 0;
  const titleCounts = tables.map((table) => findHeaderRow(table).titleCount);
  return titleCounts.indexOf(Math.max(...titleCounts));
}

/** Returns the columns to which the format `formatName` applies. */
export function findFormatColumns(
  { columns, roles }: Pick<TableLayout, 'columns' | 'roles'>,
  formatName: FormatName,
): Column[] {
  return getFormatDescriptor(formatName).roles.flatMap(
    (role) => columns[roles.indexOf(role)] ?? [],
  );
}

/** `tables` must not be empty. `units` applies to measurements whose column names no unit. */
export function* createTableLayout(
  tables: readonly Table[],
  choices: TableChoices,
  units: UnitSystem,
): Steps<TableLayout> {
  const tableIndex = choices.tableIndex ?? findBestTableIndex(tables);
  const table = tables[tableIndex]!;
  const body = splitTable(table);
  const { columns, rows } = body;
  const kind = choices.kind ?? detectTableKind(columns);
  const roles = choices.roles ?? detectRoles(columns, kind);

  const cellsByColumn: string[][] = [];
  function listCells(role: ColumnRole): string[] {
    const index = roles.indexOf(role);
    if (index === -1) return [];
    cellsByColumn[index] ??= rows.map((row) => getCellValue(row, index));
    return cellsByColumn[index];
  }

  const formats: Record<string, string | undefined> = { ...choices.formats };
  const questions: FormatQuestion[] = [];
  for (const [formatIndex, formatName] of FORMAT_NAMES.entries()) {
    const formatColumns = findFormatColumns({ columns, roles }, formatName);
    if (formats[formatName] || formatColumns.length === 0) continue;
    yield formatIndex / FORMAT_NAMES.length;
    const descriptor = getFormatDescriptor(formatName);
    const title = formatColumns.map((column) => column.title).join(' ');
    const values = descriptor.roles.flatMap(listCells).filter(Boolean);
    const candidates = descriptor.findCandidates({ title, values, listCells, units });
    formats[formatName] = candidates[0];
    if (candidates.length > 1) questions.push({ formatName, candidates });
  }
  return {
    ...body,
    tableIndex,
    kind,
    roles,
    formats,
    questions,
    isCsv: table.sheetName === undefined,
  };
}

/** Returns a message if `layout` lacks a column that every record of its kind needs. */
export function findLayoutError({ kind, roles }: TableLayout): string | undefined {
  if (kind === 'spots') {
    return hasPositionRoles(roles)
      ? undefined
      : 'Saltmark can’t tell which columns hold the position.';
  }
  const missingRole = (['species', 'date'] as const).find((role) => !roles.includes(role));
  return missingRole && `Saltmark can’t tell which column holds the ${missingRole}.`;
}

export function chooseFormat<Choices extends TableChoices>(
  choices: Choices,
  formatName: FormatName,
  value: string,
): Choices {
  return { ...choices, formats: { ...choices.formats, [formatName]: value } };
}

/** Also discards the chosen formats of the roles that move, since they described other columns. */
export function chooseRole<Choices extends TableChoices>(
  choices: Choices,
  layout: TableLayout,
  columnIndex: number,
  role: ColumnRole | undefined,
): Choices {
  const movedRoles = [role, layout.roles[columnIndex]];
  const formats = { ...choices.formats };
  for (const name of FORMAT_NAMES) {
    if (getFormatDescriptor(name).roles.some((formatRole) => movedRoles.includes(formatRole)))
      delete formats[name];
  }
  return { ...choices, formats, roles: assignRole(layout.roles, columnIndex, role) };
}
