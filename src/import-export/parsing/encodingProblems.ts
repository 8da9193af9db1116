import { InputError } from '@domain/InputError';

const BINARY_SEARCH_LENGTH = 1024;
const REPLACEMENT_CHARACTER = '\ufffd';
const UTF8_HINT = 'as UTF-8 in a text editor, or as “CSV UTF-8” in Excel.';

/** Throws `InputError` if `text` was decoded from a binary or UTF-16 file. */
export function assertPlainText(text: string): void {
  if (text.slice(0, BINARY_SEARCH_LENGTH).includes('\0')) {
    throw new InputError(
      `Saltmark can’t read this kind of file. From a plotter, export your waypoints as GPX. If it is already GPX or CSV, save it ${UTF8_HINT}`,
    );
  }
}

/** Returns a message if `text` was decoded from bytes that are not valid UTF-8. */
export function describeEncodingProblem(text: string): string | undefined {
  return text.includes(REPLACEMENT_CHARACTER)
    ? `Characters such as ° and é couldn’t be read. Save the file ${UTF8_HINT}`
    : undefined;
}
