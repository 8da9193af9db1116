// The library reads a file in one call, which blocks for seconds on a large workbook. So it gets an
// `.xlsx` file as many small archives, each with a slice of one sheet or of the shared strings.
import { read, type CellObject, type WorkBook } from '@e965/xlsx';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { InputError } from '@domain/InputError';
import type { Steps } from '@domain/steps';

const MIN_SLICE_SIZE_BYTES = 48 * 1024;
const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
const SHEET_PATH_PATTERN = /^xl\/\w+sheets\/[^/]+\.xml$/;
// The library requires these parts in every archive.
const COMMON_PATH_PATTERN = /^\[Content_Types]|^xl\/(_rels\/)?(workbook|styles|metadata|persons\/)/;
// A sheet's slice lacks the shared strings, so each reference becomes this text and the index.
const REFERENCE_PREFIX = '\0shared:';

/** A slice ends before an `item` tag. `close` completes it, and `open` starts the next one. */
type SliceTags = { item: string; open: string; close: string };

const STRING_TAGS = { item: '<si>', open: '<sst>', close: '</sst>' };
const ROW_TAGS = {
  item: '<row r="',
  open: '<worksheet><sheetData>',
  close: '</sheetData></worksheet>',
};

/** The files of an `.xlsx` archive, by path. */
export type WorkbookParts = Record<string, Uint8Array>;

function readWholeFile(bytes: Uint8Array): WorkBook & { Strings?: { t?: string }[] } {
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

/** The archive is not compressed, because the library would inflate it with no limit. */
function readParts(parts: WorkbookParts) {
  return readWholeFile(zipSync(parts, { level: 0 }));
}

/** Yields complete XML documents as binary strings, which have one character for each byte. */
function* sliceXml(bytes: Uint8Array, tags: SliceTags, sliceSizeBytes: number): Generator<string> {
  let slice = '';
  for (let offset = 0; offset < bytes.length; offset += sliceSizeBytes) {
    const chunk = strFromU8(bytes.subarray(offset, offset + sliceSizeBytes), true);
    const itemIndex = offset === 0 ? -1 : chunk.indexOf(tags.item);
    if (itemIndex === -1) {
      slice += chunk;
    } else {
      yield slice + chunk.slice(0, itemIndex) + tags.close;
      slice = tags.open + chunk.slice(itemIndex);
    }
  }
  yield slice;
}

/** Returns false if a reference has no string. The rows and their cells are sparse arrays. */
function resolveReferences(rows: CellObject[][], sharedStrings: (string | undefined)[]): boolean {
  for (const cell of Object.values(rows).flatMap((cells) => Object.values(cells))) {
    if (typeof cell.v !== 'string' || !cell.v.startsWith(REFERENCE_PREFIX)) continue;
    cell.v = sharedStrings[Number(cell.v.slice(REFERENCE_PREFIX.length))];
    if (cell.v === undefined) return false;
  }
  return true;
}

/** Returns undefined if the paths or the XML are not in the form that spreadsheet apps write. */
function* readPartsInSlices(parts: WorkbookParts): Steps<WorkBook | undefined> {
  const selectEntries = (pattern: RegExp) =>
    Object.entries(parts).filter(([path]) => pattern.test(path));
  const sumSizes = (entries: [string, Uint8Array][]) =>
    entries.reduce((sum, [, bytes]) => sum + bytes.length, 0);
  const commonEntries = selectEntries(COMMON_PATH_PATTERN);
  const commonParts = Object.fromEntries(commonEntries);
  // Keeps the repeated reading of many styles to half of the work.
  const sliceSizeBytes = Math.max(MIN_SLICE_SIZE_BYTES, sumSizes(commonEntries));
  const totalByteCount = sumSizes(Object.entries(parts));
  let readByteCount = 0;

  function* readSlice(path: string, xml: string) {
    yield Math.min(readByteCount / totalByteCount, 1);
    readByteCount += xml.length;
    return readParts({ ...commonParts, [path]: strToU8(xml, true) });
  }

  const sharedStrings: (string | undefined)[] = [];
  const stringBytes = parts[SHARED_STRINGS_PATH] ?? new Uint8Array();
  for (const xml of sliceXml(stringBytes, STRING_TAGS, sliceSizeBytes)) {
    const { Strings: strings = [] } = yield* readSlice(SHARED_STRINGS_PATH, xml);
    // The library appends an empty string.
    const stringCount = xml.split('</si>').length - 1;
    for (let index = 0; index < stringCount; index++) sharedStrings.push(strings[index]?.t);
  }

  const workbook = readParts(commonParts);
  for (const [path, bytes] of selectEntries(SHEET_PATH_PATTERN)) {
    const rows: CellObject[][] = [];
    for (const xml of sliceXml(bytes, ROW_TAGS, sliceSizeBytes)) {
      const standaloneXml = xml.replace(/t="s"><v>(?=\d)/g, `t="str"><v>${REFERENCE_PREFIX}`);
      const [entry] = Object.entries((yield* readSlice(path, standaloneXml)).Sheets);
      if (!entry?.[1]) return undefined;
      const [name, { '!data': sliceRows = [], ...sheet }] = entry;
      if (!resolveReferences(sliceRows, sharedStrings)) return undefined;
      // The last slice has the merged ranges, and an empty cell for each link in an earlier row.
      for (const [index, cells] of Object.entries(sliceRows)) rows[Number(index)] ??= cells;
      workbook.Sheets[name] = { ...sheet, '!data': rows };
    }
  }
  return workbook.SheetNames.every((name) => workbook.Sheets[name]) ? workbook : undefined;
}

/** Reads the bytes of an `.xls` file in one step, or the parts of an `.xlsx` file in many. */
export function* readWorkbook(file: Uint8Array | WorkbookParts): Steps<WorkBook> {
  if (ArrayBuffer.isView(file)) return readWholeFile(file);
  return (yield* readPartsInSlices(file)) ?? readParts(file);
}
