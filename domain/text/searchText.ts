const NON_ASCII_PATTERN = /[^ -~]/;
// Combining accents, and punctuation that occurs inside a word: "U.S.S.", "Bob's", "Hawaiʻi".
const IGNORED_PATTERN = /[\u0300-\u036f.'’‘ʻ`]/g;
// Everything except digits and the letters of any script.
const SEPARATOR_PATTERN = /[^a-z0-9\u00df-\u1fff\u3040-\uffff]+/g;

/** Returns lowercase text with no accents, and no punctuation inside a word. */
export function foldCharacters(text: string): string {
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

/** The searchable text of an item. In both word lists, a space precedes every word. */
export type SearchTerms = { nameKey: string; nameWords: string; detailWords: string };

/** How well one word of a query matches. Lower is better. */
const MATCH_COSTS = { nameWord: 1, insideName: 2, detailWord: 3, absent: 4 };
// Puts "Ocean City" before "West Ocean City" for the query "ocean city md".
const PARTIAL_NAME_COST = 0.5;
// A shorter word occurs inside too many names: "nc" in "San Francisco".
const MIN_INFIX_LENGTH = 3;
// "Sheridan wreck" finds a spot named Sheridan, and "Manahawkin Bay" finds the town.
const OPTIONAL_WORDS = ['the', 'wreck', 'bay', 'sound'];

export function createSearchTerms(name: string, details: string): SearchTerms {
  const nameWords = ` ${normalizeSearchText(name)}`;
  return {
    nameKey: nameWords.replaceAll(' ', ''),
    nameWords,
    detailWords: ` ${normalizeSearchText(details)}`,
  };
}

/**
 * Returns a function that rates how well `query` matches an item: 0 for its whole name, more for a
 * weaker match, and `Infinity` for none.
 */
export function createSearchRanker(query: string): (terms: SearchTerms) => number {
  const words = normalizeSearchText(query).split(' ');
  const queryKey = words.join('');
  const hasRequiredWord = words.some((word) => !OPTIONAL_WORDS.includes(word));
  const queryWords = words.map((word) => ({
    word,
    prefix: ` ${word}`,
    absentCost: hasRequiredWord && OPTIONAL_WORDS.includes(word) ? MATCH_COSTS.absent : Infinity,
  }));

  return ({ nameKey, nameWords, detailWords }) => {
    if (nameKey === queryKey) return 0;
    let cost = 0;
    for (const { word, prefix, absentCost } of queryWords) {
      if (nameWords.includes(prefix)) cost += MATCH_COSTS.nameWord;
      else if (word.length >= MIN_INFIX_LENGTH && nameKey.includes(word))
        cost += MATCH_COSTS.insideName;
      else cost += detailWords.includes(prefix) ? MATCH_COSTS.detailWord : absentCost;
      if (cost === Infinity) return cost;
    }
    return queryKey.includes(nameKey) ? cost : cost + PARTIAL_NAME_COST;
  };
}
