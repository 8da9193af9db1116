import { detectRolesByTitle, hasPositionRoles } from './columnRoles';
import {
  countColumns,
  createColumns,
  HEADER_SEARCH_ROW_COUNT,
  normalizeTitle,
  type Column,
  type Table,
  type TableRow,
} from './table';

// A cell such as -82.5 or 27 30.1 N, also between delimiters other than the one being tried.
const ANGLE_CELL_PATTERN =
  /(^|[,;\t|])[ "]{0,2}[NSEW+−-]?\d{1,3}[.° ]{1,2}\d[\d.'"′″ NSEW]{0,20}($|[,;\t|])/;
// A normalized cell of a second row of titles, which holds units or the parts of a merged title.
const SUBTITLE_PATTERN =
  /^(lat\w*|lon\w*|(decimal )?deg\w*( [nsew]\w*)?|dd|min\w*|ft|feet|m|meters|fathoms|lbs?|oz|kg|in|inches|cm)$/;
const TOTAL_PATTERN = /^((grand |sub-?)?totals?|sum|averages?):?$/i;

export type TableBody = {
  columns: Column[];
  rows: TableRow[];
  /** Rows that have values but are not entries, each with the reason for the user. */
  excludedRows: { row: TableRow; reason: string }[];
};

function hasAngleCell({ cells }: TableRow): boolean {
  return cells.some((cell) => ANGLE_CELL_PATTERN.test(cell));
}

function hasDigits({ cells }: TableRow): boolean {
  return cells.some((cell) => /\d/.test(cell));
}

/** Returns 0 unless the titles name a position or a species. A heading has a low count. */
function countRecognizedTitles(row: TableRow): number {
  // A waypoint named "Position 2" is not a header.
  if (hasAngleCell(row)) return 0;
  const columns = createColumns(row.cells, []);
  const counts = (['spots', 'catches'] as const).map((kind) => {
    const roles = detectRolesByTitle(columns, kind);
    return hasPositionRoles(roles) || roles.includes('species') ? roles.filter(Boolean).length : 0;
  });
  return Math.max(...counts);
}

/** Returns the first of the rows with the most recognized titles. */
export function findHeaderRow({ rows }: Table): { index: number; titleCount: number } {
  const counts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countRecognizedTitles);
  const titleCount = Math.max(0, ...counts);
  return { index: titleCount > 0 ? counts.indexOf(titleCount) : -1, titleCount };
}

/** Titles that no role recognizes are the last row of words before the first row with digits. */
function findUnrecognizedHeaderIndex(rows: TableRow[]): number {
  const index = rows.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex(hasDigits) - 1;
  const titleCount = rows[index]?.cells.filter(Boolean).length ?? 0;
  return titleCount > 1 ? index : -1;
}

function isSubtitleRow(row: TableRow): boolean {
  return !hasDigits(row) && row.cells.some((cell) => SUBTITLE_PATTERN.test(normalizeTitle(cell)));
}

/** RayTech and some other programs frame their remarks with asterisks. */
function isRemarkRow({ cells }: TableRow): boolean {
  return !!cells[0]?.startsWith('*****') && !!cells.at(-1)?.endsWith('*****');
}

/** Sums of latitudes and longitudes can form a valid position. */
function isTotalRow({ cells }: TableRow): boolean {
  return TOTAL_PATTERN.test(cells.find((cell) => /[a-z]/i.test(cell)) ?? '');
}

function joinTitles(title = '', subtitle = ''): string {
  const unbracketedSubtitle = subtitle.replace(/[()[\]]/g, '');
  return title && unbracketedSubtitle
    ? `${title} (${unbracketedSubtitle})`
    : title || unbracketedSubtitle;
}

/** Separates the titles of `table` from its rows of values. */
export function splitTable(table: Table): TableBody {
  const { index, titleCount } = findHeaderRow(table);
  const headerIndex = titleCount > 0 ? index : findUnrecognizedHeaderIndex(table.rows);
  const headerCells = table.rows[headerIndex]?.cells;
  if (!headerCells) {
    const titles = Array<string>(countColumns(table.rows)).fill('');
    return { columns: createColumns(titles, table.rows), rows: table.rows, excludedRows: [] };
  }

  const nextRow = table.rows[headerIndex + 1];
  const subtitles = nextRow && isSubtitleRow(nextRow) ? nextRow.cells : undefined;
  // In CSV, a cell past the titles comes from an unquoted separator and is not a column.
  const columnCount = table.sheetName === undefined ? headerCells.length : countColumns(table.rows);
  const titles = Array.from({ length: columnCount }, (_, cellIndex) =>
    joinTitles(headerCells[cellIndex], subtitles?.[cellIndex]),
  );
  const rows: TableRow[] = [];
  const excludedRows = table.rows
    .slice(0, headerIndex)
    .filter(hasAngleCell)
    .map((row) => ({ row, reason: 'It is above the column titles.' }));
  for (const row of table.rows.slice(headerIndex + (subtitles ? 2 : 1))) {
    const isRepeatedHeader = headerCells.every(
      (title, cellIndex) => title === row.cells[cellIndex],
    );
    if (isTotalRow(row)) excludedRows.push({ row, reason: 'It sums up other rows.' });
    else if (!isRepeatedHeader && !isRemarkRow(row)) rows.push(row);
  }
  return { columns: createColumns(titles, rows), rows, excludedRows };
}
