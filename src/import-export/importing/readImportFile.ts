import { zipSync } from 'fflate';
import { InputError } from '@domain/InputError';
import {
  runSteps,
  runStepsSync,
  scaleSteps,
  type ProgressOptions,
  type Steps,
} from '@domain/steps';
import type { UnitSystem } from '@domain/units';
import type { PickedDocument } from '@/services/files';
import { BYTES_PER_MB, decodeText, hasSignature } from '../parsing/bytes';
import { countEntries, findDistanceWarnings, type ParsedEntries } from '../parsing/entries';
import { parseGpxDocument } from '../parsing/parseGpxDocument';
import { isHumminbirdFile, parseHumminbirdFile } from '../parsing/parseHumminbirdFile';
import { parseKmlDocument } from '../parsing/parseKmlDocument';
import { isLowranceFile, parseLowranceFile } from '../parsing/parseLowranceFile';
import {
  extractArchiveEntry,
  listArchiveEntries,
  ZIP_SIGNATURE,
  type ArchiveEntry,
} from '../parsing/zipArchive';
import { mapInSteps } from '../stages';
import type { TableKind } from '../tables/columnRoles';
import { parseCsvTable } from '../tables/parseCsvTable';
import { readTable } from '../tables/readTable';
import type { Table } from '../tables/table';
import {
  findLayoutError,
  type FormatQuestion,
  type TableChoices,
  type TableLayout,
} from '../tables/tableLayout';

export const MAX_FILE_SIZE_MB = 20;

const MAX_EXPANDED_SIZE_MB = 40;
const EXTRACTION_FRACTION = 0.3;
// The container of `.xls` files and of workbooks with a password.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];
const WORKBOOK_PATH_PATTERN = /^xl\/workbook\.xml$/i;
const WORKBOOK_PART_PATTERN = /\.(xml|rels|vml)$/i;
const FORMAT_SEARCH_LENGTH = 4096;
// A tenth of random bytes are control characters. Text can have a stray one.
const MAX_CONTROL_CHARACTER_FRACTION = 0.03;
const XML_START_PATTERN = /^\s*<(\?xml|!|(\w+:)?(gpx|kml|html)\b)/;
const KML_ROOT_PATTERN = /<(\w{1,20}:)?kml[\s>]/;
const EMPTY_FILE_MESSAGE = 'This file is empty. Export it again.';

const UNSUPPORTED_FORMATS = [
  {
    namePattern: /\.(adm|gdb)$/i,
    message: 'This is a Garmin file. Export your waypoints again and choose GPX as the file type.',
  },
  {
    namePattern: /\.(fsh|rwf)$/i,
    message:
      'This is a Raymarine file. Export your waypoints again as GPX, or convert the file to GPX.',
  },
  {
    namePattern: /\.(numbers|ods|xlsb)$/i,
    message: 'Saltmark can’t read this kind of spreadsheet. Save a copy as Excel (.xlsx) or CSV.',
  },
];

/** The content of a file. Only tables need the user's choices to become entries. */
export type ImportSource =
  { kind: 'entries'; entries: ParsedEntries } | { kind: 'tables'; tables: Table[] };

type SourceEntries = ParsedEntries & { layout?: TableLayout };

/** The entries with the columns as detected, and the questions that the import would ask. */
type DetectedEntries = ParsedEntries & { questions: FormatQuestion[] };

type TextFormat = 'gpx' | 'kml' | 'csv';

function createTableSource(allTables: Table[]): ImportSource {
  const tables = allTables.filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw new InputError(EMPTY_FILE_MESSAGE);
  return { kind: 'tables', tables };
}

function isBinaryData(text: string): boolean {
  const controlCharacterCount = text.match(/[^\s!-\uffff]/g)?.length ?? 0;
  return controlCharacterCount > text.length * MAX_CONTROL_CHARACTER_FRACTION;
}

function identifyTextFormat(start: string): TextFormat {
  if (!XML_START_PATTERN.test(start)) return 'csv';
  return KML_ROOT_PATTERN.test(start) ? 'kml' : 'gpx';
}

function* parseText(rawText: string, knownFormat?: TextFormat): Steps<ImportSource> {
  // Ends the step in which the caller decoded the text.
  yield 0;
  const text = rawText
    .replace(/^\ufeff/, '')
    .replaceAll('\0', '')
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n');
  const start = rawText.trimStart().slice(0, FORMAT_SEARCH_LENGTH);
  if (!start) throw new InputError(EMPTY_FILE_MESSAGE);
  if (isBinaryData(start)) {
    throw new InputError(
      'Saltmark can’t read this kind of file. From a plotter, export your waypoints as GPX. From a spreadsheet, save a copy as .xlsx or CSV.',
    );
  }
  const format = knownFormat ?? identifyTextFormat(start);
  if (format === 'csv') return createTableSource([yield* parseCsvTable(text)]);
  const parseDocument = format === 'kml' ? parseKmlDocument : parseGpxDocument;
  return { kind: 'entries', entries: yield* parseDocument(text) };
}

function* parseWorkbookBytes(bytes: Uint8Array): Steps<ImportSource> {
  // The library blocks until it has read every sheet, so the progress is drawn first.
  yield 0;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loads on first use.
  const workbookModule: typeof import('../tables/parseWorkbook') = require('../tables/parseWorkbook');
  return createTableSource(yield* workbookModule.parseWorkbook(bytes));
}

/** The workbook library inflates with no limit, so it gets an uncompressed copy of the archive. */
function* copyWorkbookParts(archive: Uint8Array, entries: ArchiveEntry[]): Steps<Uint8Array> {
  const partEntries = entries.filter(({ path }) => WORKBOOK_PART_PATTERN.test(path));
  const contents = yield* mapInSteps(partEntries, (entry) => extractArchiveEntry(archive, entry));
  const parts = Object.fromEntries(partEntries.map(({ path }, index) => [path, contents[index]!]));
  return zipSync(parts, { level: 0 });
}

/** Recognizes each format that is a ZIP archive by the paths that it contains. */
function* parseArchive(archive: Uint8Array): Steps<ImportSource> {
  const entries = listArchiveEntries(archive, MAX_EXPANDED_SIZE_MB);
  if (entries.some(({ path }) => WORKBOOK_PATH_PATTERN.test(path))) {
    const workbook = yield* scaleSteps(copyWorkbookParts(archive, entries), 0, EXTRACTION_FRACTION);
    return yield* scaleSteps(parseWorkbookBytes(workbook), EXTRACTION_FRACTION, 1);
  }
  const kmlEntry = entries.find(({ path }) => /\.kml$/i.test(path));
  if (kmlEntry) {
    const kml = yield* scaleSteps(extractArchiveEntry(archive, kmlEntry), 0, EXTRACTION_FRACTION);
    return yield* scaleSteps(parseText(decodeText(kml), 'kml'), EXTRACTION_FRACTION, 1);
  }
  throw new InputError('This is a ZIP archive. Unzip it, then choose the GPX or CSV file inside.');
}

/** Recognizes the format by content, because Mail renames files and Android often gives no name. */
export function* parseFileBytes(bytes: Uint8Array): Steps<ImportSource> {
  if (hasSignature(bytes, ZIP_SIGNATURE)) return yield* parseArchive(bytes);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return yield* parseWorkbookBytes(bytes);
  if (isHumminbirdFile(bytes))
    return { kind: 'entries', entries: yield* parseHumminbirdFile(bytes) };
  if (isLowranceFile(bytes)) return { kind: 'entries', entries: yield* parseLowranceFile(bytes) };
  return yield* parseText(decodeText(bytes));
}

/** Rejects with `InputError` if `file` is unusable. Resolves to null if the signal aborts. */
export async function readImportFile(
  file: PickedDocument,
  options: ProgressOptions = {},
): Promise<ImportSource | null> {
  const unsupportedFormat = UNSUPPORTED_FORMATS.find(({ namePattern }) =>
    namePattern.test(file.name),
  );
  if (unsupportedFormat) throw new InputError(unsupportedFormat.message);
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new InputError(
      `This file is larger than ${MAX_FILE_SIZE_MB} MB. Export waypoints and tracks separately, or split the file.`,
    );
  }
  return runSteps(parseFileBytes(await file.readBytes()), options);
}

/** Returns the entries of `source` in order, and a reason for each one that cannot be read. */
export function* readSourceEntries(
  source: ImportSource,
  choices: TableChoices = {},
  units: UnitSystem = 'imperial',
): Steps<SourceEntries> {
  const entries =
    source.kind === 'tables' ? yield* readTable(source.tables, choices, units) : source.entries;
  return { ...entries, warnings: [...findDistanceWarnings(entries), ...entries.warnings] };
}

/** Throws `InputError` in the cases where the preview would ask the user to choose columns. */
function acceptDetectedEntries(
  { layout, ...entries }: SourceEntries,
  expectedKind: TableKind,
): DetectedEntries {
  if (!layout) return { ...entries, questions: [] };
  if (layout.kind !== expectedKind)
    throw new InputError(`This file lists ${layout.kind}, not ${expectedKind}.`);
  const layoutError = findLayoutError(layout);
  if (layoutError) throw new InputError(`${layoutError} Add a first row with titles.`);
  if (countEntries(entries) === 0)
    throw new InputError('This file has column titles but nothing under them.');
  return { ...entries, questions: layout.questions };
}

/** Reads the waypoints of a file in any supported format. Resolves to null if the signal aborts. */
export async function readWaypointFile(
  file: PickedDocument,
  signal?: AbortSignal,
): Promise<DetectedEntries | null> {
  const source = await readImportFile(file, { signal });
  const entries = source && (await runSteps(readSourceEntries(source), { signal }));
  return entries && acceptDetectedEntries(entries, 'spots');
}

/** Reads the waypoints of decoded text. A longitude with `isLonUnsigned` still needs a hemisphere. */
export function parseWaypointText(text: string, format: 'gpx' | 'csv'): DetectedEntries {
  const source = runStepsSync(parseText(text, format));
  return acceptDetectedEntries(runStepsSync(readSourceEntries(source)), 'spots');
}

/** Reads the catches of decoded CSV. A measurement that names no unit is imperial. */
export function parseCatchText(csvText: string, choices?: TableChoices): DetectedEntries {
  const source = runStepsSync(parseText(csvText, 'csv'));
  return acceptDetectedEntries(
    runStepsSync(readSourceEntries(source, { ...choices, kind: 'catches' })),
    'catches',
  );
}
