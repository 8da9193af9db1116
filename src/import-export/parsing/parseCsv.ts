import Papa from 'papaparse';
import { InputError } from '@domain/InputError';
import type { Steps } from '../steps';
import { parseCsvHeader, type CsvLayout } from './csvHeader';
import { getCell, readCsvPosition } from './csvPosition';
import { addEntry, countEntries, joinNoteParts, type ParsedWaypoints } from './waypoints';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 16 * 1024;
// Papa parses an unfinished row again with every chunk, which takes quadratic time.
const MAX_CHUNKS_PER_ROW = 16;
const HEADER_SEARCH_ROW_COUNT = 30;

type CsvHeader = { delimiter: string; rowIndex: number; layout: CsvLayout };

/** Finds the delimiter with the header, because titles and decimal commas mislead Papa's guess. */
function findHeader(text: string): CsvHeader {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return rows.flatMap((cells, rowIndex) => {
      const layout = parseCsvHeader(cells);
      return layout ? { delimiter, rowIndex, layout } : [];
    });
  });
  if (candidates.length === 0) {
    throw new InputError(
      'Saltmark can’t tell which columns hold the position. Add a first row with titles such as Name, Latitude and Longitude.',
    );
  }
  return candidates.reduce((best, candidate) =>
    candidate.layout.recognizedCount > best.layout.recognizedCount ? candidate : best,
  );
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

/** Removes the apostrophe with which exports keep a spreadsheet from running text as a formula. */
function getTextCell(cells: string[], index: number | undefined): string {
  return getCell(cells, index).replace(/^'(?=[=+@-])/, '');
}

function readNote(
  cells: string[],
  { noteIndexes, depthIndex, titles }: CsvLayout,
): string | undefined {
  const depth = getCell(cells, depthIndex);
  return joinNoteParts([
    ...noteIndexes.map((index) => getTextCell(cells, index)),
    depth && `${getCell(titles, depthIndex)}: ${depth}`,
  ]);
}

export function* parseCsv(text: string): Steps<ParsedWaypoints> {
  const result: ParsedWaypoints = { waypoints: [], skippedEntries: [], warnings: [] };
  const { delimiter, layout, rowIndex: headerIndex } = findHeader(text);

  yield* forEachRow(text, delimiter, (cells, rowIndex) => {
    if (rowIndex <= headerIndex || cells.every((cell) => !cell.trim())) return;
    const entry = { label: `Row ${rowIndex + 1}`, name: getTextCell(cells, layout.nameIndex) };
    addEntry(result, entry, () => ({
      ...readCsvPosition(cells, layout),
      note: readNote(cells, layout),
    }));
  });

  if (countEntries(result) === 0) {
    throw new InputError('This file has column titles but no waypoints under them.');
  }
  if (layout.nameIndex === undefined) {
    result.warnings.push('The waypoints are numbered because no column is titled Name.');
  }
  return result;
}
