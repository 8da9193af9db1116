import Papa from 'papaparse';
import { InputError } from '@domain/InputError';
import type { Steps } from '@domain/steps';
import { addTableRow, createTable, HEADER_SEARCH_ROW_COUNT, type Table } from './table';
import { findHeaderRow } from './tableHeader';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 16 * 1024;
// Papa parses an unfinished row again with every chunk, which takes quadratic time.
const MAX_CHUNKS_PER_ROW = 16;

function parseFirstRows(text: string, delimiter: string): Table {
  const config = { delimiter, newline: '\n' as const, preview: HEADER_SEARCH_ROW_COUNT };
  const table = createTable();
  const { data: rows } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), config);
  rows.forEach((cells, rowIndex) => addTableRow(table, rowIndex + 1, cells));
  return table;
}

/** Prefers the delimiter that reveals titles, because headings and decimal commas mislead Papa. */
function findDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const table = parseFirstRows(text, delimiter);
    const splitRowCount = table.rows.filter(({ cells }) => cells.length > 1).length;
    const header = findHeaderRow(table);
    // With the wrong delimiter, the whole line is one title, which can contain a recognized word.
    const titleCount = table.rows[header.index]?.cells.length === 1 ? 0 : header.titleCount;
    return { delimiter, titleCount, isInMostRows: splitRowCount > table.rows.length / 2 };
  });
  const maxCount = Math.max(...candidates.map(({ titleCount }) => titleCount));
  const best =
    maxCount > 0
      ? candidates.find(({ titleCount }) => titleCount === maxCount)
      : candidates.find(({ delimiter, isInMostRows }) => isInMostRows && delimiter !== ',');
  return best?.delimiter ?? ',';
}

function* forEachRow(
  text: string,
  delimiter: string,
  visitRow: (cells: string[], rowIndex: number) => void,
): Steps<void> {
  const pausedChunks: { results: Papa.ParseResult<string[]>; parser: Papa.Parser }[] = [];
  // Papa streams a string as it does a file, but its types declare these options only for files.
  const config = {
    delimiter,
    newline: '\n' as const,
    chunkSize: CHUNK_LENGTH,
    chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
      parser.pause();
      pausedChunks.push({ results, parser });
    },
  };
  Papa.parse<string[]>(text, config);

  let rowIndex = 0;
  let rowChunkCount = 0;
  for (let chunk = pausedChunks.pop(); chunk; chunk = pausedChunks.pop()) {
    const { data: rows, errors, meta } = chunk.results;
    // An error past the last row is in a partial row, which the next chunk parses again.
    const errorRow = errors.find(({ row = 0 }) => row < rows.length)?.row;
    rowChunkCount = rows.length > 0 ? 0 : rowChunkCount + 1;
    if (errorRow !== undefined || rowChunkCount > MAX_CHUNKS_PER_ROW) {
      throw new InputError(
        `Row ${rowIndex + (errorRow ?? 0) + 1} has a stray quotation mark ("), which hides the rows after it. Remove it and try again.`,
      );
    }
    for (const cells of rows) visitRow(cells, rowIndex++);
    yield meta.cursor / text.length;
    chunk.parser.resume();
  }
}

export function* parseCsvTable(text: string): Steps<Table> {
  const table = createTable();
  yield* forEachRow(text, findDelimiter(text), (cells, rowIndex) =>
    addTableRow(table, rowIndex + 1, cells),
  );
  return table;
}
