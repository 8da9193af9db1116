import { z } from 'zod';
import type { Position } from '@domain/geo';

const COORDINATE_DECIMAL_COUNT = 5;
const MAX_PLAUSIBLE_DEPTH_FT = 10_000;
const MIN_PLAUSIBLE_YEAR = 1500;

// Includes the misspellings of "unknown" in AWOIS, and "P/C" (pleasure craft) in ENC.
const PLACEHOLDER_PATTERN = /^(unk[now]*|wrecks?|obstruction|barge|p\/c)?$/i;
// Coast Guard and survey notice numbers: "CGD8 289-08", "DtoN10", "146-06".
const NOTICE_NUMBER_PATTERN = /\d{3}-\d{2}$|^DtoN\d+$/;
// Ship prefixes, hull classifications and Roman numerals.
const ABBREVIATION_PATTERN = /^(USS|USCGC?|HMS|SS|[FM]V|LST|PC|YP|[IVX]+)$/;

/** Reads a cell as trimmed text. A missing value is the empty string. */
export const textCell = z
  .union([z.string(), z.number()])
  .nullable()
  .transform((value) => String(value ?? '').trim());

/** Reads a cell as a number. A missing value is 0, which every source also uses for unknown. */
export const numberCell = textCell.transform(Number).pipe(z.number());

export function createPosition(lat: number, lon: number): Position {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lon: Number(lon.toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}

function capitalizeWord(word: string): string {
  return ABBREVIATION_PATTERN.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase();
}

/** Returns undefined for a placeholder, and converts an uppercase name to title case. */
export function parseName(text: string): string | undefined {
  if (PLACEHOLDER_PATTERN.test(text) || NOTICE_NUMBER_PATTERN.test(text)) return undefined;
  return text === text.toUpperCase() ? text.replace(/[A-Z]+('S\b)?/g, capitalizeWord) : text;
}

export function parseDepthFt(depthFt: number): number | undefined {
  return depthFt > 0 && depthFt <= MAX_PLAUSIBLE_DEPTH_FT ? Number(depthFt.toFixed(1)) : undefined;
}

export function parseYear(year: number): number | undefined {
  return year >= MIN_PLAUSIBLE_YEAR ? year : undefined;
}

/** Maps the differently worded wreck categories of AWOIS, the ENC extract and ENC Direct. */
export function parseChartCategory(text: string): string | undefined {
  if (/non-?dangerous/i.test(text)) return 'Submerged wreck';
  if (/dangerous/i.test(text)) return 'Submerged wreck, dangerous to navigation';
  if (/visible|showing/i.test(text)) return 'Visible wreck';
  if (/distributed remains/i.test(text)) return 'Scattered remains';
  return undefined;
}
