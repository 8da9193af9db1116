import { InputError } from '@domain/InputError';
import { runStepsSync, type Steps } from '../steps';
import { parseCsv } from './parseCsv';
import { parseGpx } from './parseGpx';
import type { ParsedWaypoints, WaypointFormat } from './waypoints';

const BINARY_SEARCH_LENGTH = 1024;

/** The pausable form of `parseWaypointText`. */
export function parseWaypointTextInSteps(
  text: string,
  format: WaypointFormat,
): Steps<ParsedWaypoints> {
  if (!text.trim()) throw new InputError('This file is empty. Export your waypoints again.');
  if (text.slice(0, BINARY_SEARCH_LENGTH).includes('\0')) {
    throw new InputError(
      'Saltmark can’t read this kind of file. From a plotter, export your waypoints as GPX. From a spreadsheet, save as CSV UTF-8.',
    );
  }
  const normalizedText = text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  return format === 'gpx' ? parseGpx(normalizedText) : parseCsv(normalizedText);
}

/**
 * Returns the waypoints of a file in order, and a reason for each entry that cannot be read. Throws
 * `InputError` if the file as a whole is unusable. The caller must resolve `isLonUnsigned`.
 */
export function parseWaypointText(text: string, format: 'gpx' | 'csv'): ParsedWaypoints {
  return runStepsSync(parseWaypointTextInSteps(text, format));
}
