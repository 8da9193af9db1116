import { InputError } from '@domain/InputError';
import { runStepsSync, type Steps } from '../steps';
import { assertPlainText, describeEncodingProblem } from './encodingProblems';
import { parseCsv } from './parseCsv';
import { parseGpx } from './parseGpx';
import type { ParsedWaypoints, WaypointFormat } from './waypoints';

/** The pausable form of `parseWaypointText`. */
export function* parseWaypointTextInSteps(
  text: string,
  format: WaypointFormat,
): Steps<ParsedWaypoints> {
  if (!text.trim()) throw new InputError('This file is empty. Export your waypoints again.');
  assertPlainText(text);
  const normalizedText = text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const result = yield* format === 'gpx' ? parseGpx(normalizedText) : parseCsv(normalizedText);
  const encodingProblem = describeEncodingProblem(text);
  if (encodingProblem) result.warnings.push(encodingProblem);
  return result;
}

/**
 * Returns the waypoints of a file in order, and a reason for each entry that cannot be read. Throws
 * `InputError` if the file as a whole is unusable. The caller must resolve `isLonUnsigned`.
 */
export function parseWaypointText(text: string, format: 'gpx' | 'csv'): ParsedWaypoints {
  return runStepsSync(parseWaypointTextInSteps(text, format));
}
