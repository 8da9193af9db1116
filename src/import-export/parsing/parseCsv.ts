import Papa from 'papaparse';
import { InputError } from '@domain/InputError';
import type { Steps } from '../steps';
import { parseCsvHeader, type CsvLayout } from './csvHeader';
import { inferCsvLayout } from './csvInference';
import { getCell, readCsvPosition } from './csvPosition';
import { describeEncodingProblem } from './encodingProblems';
import { addEntry, countEntries, joinNoteParts, type ParsedWaypoints } from './waypoints';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 16 * 1024;
// Papa parses an unfinished row again with every chunk, which takes quadratic time.
const MAX_CHUNKS_PER_ROW = 16;
const HEADER_SEARCH_ROW_COUNT = 30;
// A cell such as -82.5 or 27 30.1 N, between any of the delimiters.
const ANGLE_CELL_PATTERN =
  /(^|[,;\t|])[ "]{0,2}[NSEW+−-]?\d{1,3}[.° ]{1,2}\d[\d.'"′″ NSEW]{0,20}($|[,;\t|])/;

type CsvStructure = {
  delimiter: string;
  layout: CsvLayout;
  /** Undefined if the layout is inferred from the values. */
  headerIndex?: number;
};

function parseFirstRows(text: string, delimiter: string): string[][] {
  const config = { delimiter, newline: '\n' as const, preview: HEADER_SEARCH_ROW_COUNT };
  return Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), config).data;
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim());
}

/** Finds the delimiter with the header, because titles and decimal commas mislead Papa's guess. */
function findHeader(text: string): CsvStructure | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseFirstRows(text, delimiter).flatMap((cells, headerIndex) => {
      // A waypoint named "Position 2" is not a header.
      const isWaypoint = cells.some((cell) => ANGLE_CELL_PATTERN.test(cell));
      const layout = isWaypoint ? undefined : parseCsvHeader(cells);
      return layout ? { delimiter, headerIndex, layout } : [];
    }),
  );
  const maxCount = Math.max(...candidates.map(({ layout }) => layout.recognizedCount));
  return candidates.find(({ layout }) => layout.recognizedCount === maxCount);
}

function inferStructure(text: string): CsvStructure {
  for (const delimiter of DELIMITERS) {
    const layout = inferCsvLayout(parseFirstRows(text, delimiter).filter(hasContent));
    if (layout) return { delimiter, layout };
  }
  throw new InputError(
    describeEncodingProblem(text) ??
      'Saltmark can’t tell which columns hold the position. Add a first row with titles such as Name, Latitude and Longitude.',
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

function readNote(
  cells: string[],
  { noteIndexes, depthIndex, titles }: CsvLayout,
): string | undefined {
  const depth = getCell(cells, depthIndex);
  return joinNoteParts([
    ...noteIndexes.map((index) => getCell(cells, index)),
    depth && `${getCell(titles, depthIndex)}: ${depth}`,
  ]);
}

export function* parseCsv(text: string): Steps<ParsedWaypoints> {
  const result: ParsedWaypoints = { waypoints: [], skippedEntries: [], warnings: [] };
  const { delimiter, layout, headerIndex } = findHeader(text) ?? inferStructure(text);

  yield* forEachRow(text, delimiter, (cells, rowIndex) => {
    if (rowIndex <= (headerIndex ?? -1) || !hasContent(cells)) return;
    const entry = { label: `Row ${rowIndex + 1}`, name: getCell(cells, layout.nameIndex) };
    addEntry(result, entry, () => ({
      ...readCsvPosition(cells, layout),
      note: readNote(cells, layout),
    }));
  });

  if (countEntries(result) === 0) {
    throw new InputError('This file has column titles but no waypoints under them.');
  }
  if (headerIndex === undefined) {
    result.warnings.push(
      `This file has no column titles, so its columns were read as ${[...new Set(layout.titles)].join(', ')}.`,
    );
  } else if (layout.nameIndex === undefined) {
    result.warnings.push('The waypoints are numbered because no column is titled Name.');
  }
  return result;
}
