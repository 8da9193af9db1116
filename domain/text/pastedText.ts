// Zero-width characters and text direction marks.
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Converts typographic punctuation and full-width forms to ASCII, and drops invisible marks. */
export function normalizePastedText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(/[−–—‒‐‑]/g, '-')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
    .trim();
}
