const NON_ASCII_PATTERN = /[^ -~]/;
// Combining accents, and punctuation that occurs inside a word: "U.S.S.", "Bob's", "Hawaiʻi".
const IGNORED_PATTERN = /[\u0300-\u036f.'’‘ʻ`]/g;
// Everything except digits and the letters of any script.
const SEPARATOR_PATTERN = /[^a-z0-9\u00df-\u1fff\u3040-\uffff]+/g;

function foldCharacters(text: string): string {
  // On Hermes, `normalize` calls into platform code, so ASCII text skips it.
  const decomposedText = NON_ASCII_PATTERN.test(text) ? text.normalize('NFD') : text;
  return decomposedText.toLowerCase().replace(IGNORED_PATTERN, '');
}

/** Returns lowercase words with no accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return foldCharacters(text).replace(SEPARATOR_PATTERN, ' ').trim();
}

/** Returns the form of `text` that a matcher tests. It has no spaces, so "u352" finds "U-352". */
export function createSearchKey(text: string): string {
  return foldCharacters(text).replace(SEPARATOR_PATTERN, '');
}

/** Returns a test for keys that contain every word of `query`. An empty query matches every key. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (searchKey) => words.every((word) => searchKey.includes(word));
}
