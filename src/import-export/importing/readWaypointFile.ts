import { InputError } from '@domain/InputError';
import type { PickedDocument } from '@/services/files';
import { parseWaypointTextInSteps } from '../parsing/parseWaypointText';
import type { ParsedWaypoints } from '../parsing/waypoints';
import { runSteps, scaleSteps, type ProgressOptions, type Steps } from '../steps';

export const MAX_FILE_SIZE_MB = 20;

const BYTES_PER_MB = 1024 * 1024;
const CHUNK_BYTE_COUNT = 64 * 1024;
const DECODING_FRACTION = 0.2;
const XML_START_PATTERN = /^\s*<(\?xml|gpx)/;

const UNSUPPORTED_FORMATS = [
  {
    extensions: ['usr'],
    message:
      'This is a Lowrance or Simrad file. On the plotter, export your waypoints again and choose GPX as the format.',
  },
  {
    extensions: ['hwr', 'ht'],
    message: 'This is a Humminbird file. Open it in HumminbirdPC and save your waypoints as GPX.',
  },
  {
    extensions: ['adm', 'gdb'],
    message: 'This is a Garmin file. Export your waypoints again and choose GPX as the file type.',
  },
  {
    extensions: ['fsh', 'rwf'],
    message:
      'This is a Raymarine file. Export your waypoints again as GPX, or convert the file to GPX.',
  },
  { extensions: ['kml', 'kmz'], message: 'This is a Google Earth file. Convert it to GPX first.' },
  {
    extensions: ['xls', 'xlsx', 'numbers', 'ods'],
    message: 'This is a spreadsheet. Open it and save a copy as CSV UTF-8.',
  },
  {
    extensions: ['zip'],
    message: 'This is a ZIP archive. Unzip it, then choose the GPX or CSV file inside.',
  },
];

/** Decodes in chunks, because the phone's `TextDecoder` is JavaScript and blocks the UI. */
function* decodeText(bytes: Uint8Array): Steps<string> {
  const decoder = new TextDecoder();
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT, bytes.length);
    parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    yield end / bytes.length;
  }
  return parts.join('');
}

function* parseBytes(bytes: Uint8Array, extension: string): Steps<ParsedWaypoints> {
  const text = yield* scaleSteps(decodeText(bytes), 0, DECODING_FRACTION);
  // Mail and browsers rename GPX files, to "marks.gpx.xml" or "marks.txt".
  const format = extension === 'gpx' || XML_START_PATTERN.test(text) ? 'gpx' : 'csv';
  return yield* scaleSteps(parseWaypointTextInSteps(text, format), DECODING_FRACTION, 1);
}

/** Rejects with `InputError` if `file` is unusable. Resolves to null if the signal aborts. */
export async function readWaypointFile(
  file: PickedDocument,
  options: ProgressOptions = {},
): Promise<ParsedWaypoints | null> {
  const extension = /\.(\w+)$/.exec(file.name)?.[1]?.toLowerCase() ?? '';
  const unsupportedFormat = UNSUPPORTED_FORMATS.find(({ extensions }) =>
    extensions.includes(extension),
  );
  if (unsupportedFormat) throw new InputError(unsupportedFormat.message);
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new InputError(
      `This file is larger than ${MAX_FILE_SIZE_MB} MB. Export only your waypoints, without tracks, or split the file.`,
    );
  }
  return runSteps(parseBytes(await file.readBytes(), extension), options);
}
