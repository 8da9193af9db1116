import { findUnitSymbols, type MeasuredQuantity } from '@domain/text/measurementText';
import { getUnitSymbol, type UnitSystem } from '@domain/units';
import type { ColumnRole } from './columnRoles';
import { NUMERIC_DATE_PATTERN } from './dateCells';
import { arePlausiblePositions } from './positionColumns';
import { matchesMajority, normalizeTitle } from './table';

/** What the table holds for a format's roles, and for any others. Values are in row order. */
type FormatEvidence = {
  title: string;
  /** Without the empty cells. */
  values: string[];
  /** Includes the empty cells, so that indexes correspond between roles. */
  listCells(role: ColumnRole): string[];
  units: UnitSystem;
};

type FormatDescriptor = {
  label: string;
  roles: ColumnRole[];
  question: string;
  options: Record<string, { label: string; subtitle?: string }>;
  /**
   * Returns the options that fit, the likeliest first: none if the format does not apply to these
   * values, and several if the user must choose.
   */
  findCandidates(evidence: FormatEvidence): string[];
};

export const POUNDS_AND_OUNCES_PATTERN = /^(\d+)[-/:., ](\d{1,2})$/;
export const YES_PATTERN = /^(y|yes|true|x|1|✓|✔)\.?$/i;
export const NO_PATTERN = /^(n|no|false|0)\.?$/i;

const POSITION_SAMPLE_COUNT = 50;

/** Returns the hemisphere that a title such as "Longitude (W)" states. */
export function findTitleHemispheres(title: string, pattern: RegExp): string[] {
  const key = normalizeTitle(title);
  const words = key.split(' ').filter((word) => pattern.test(word));
  // "Lon (E/W)" and "Lon (west is negative)" describe the notation, not the values.
  const isNotation = words.length > 1 || /\b(neg|minus|for)/.test(key);
  return isNotation ? [] : words.map((word) => word.charAt(0).toUpperCase());
}

function findAngleNotations({ title, values }: FormatEvidence): string[] {
  if (matchesMajority(values, /^\D{0,2}[01]?\d\d[0-5]\d[.,]\d+\D{0,2}$/)) return ['joinedMinutes'];
  if (/d[.,]mm\.?s/i.test(title)) return ['packedSeconds'];
  if (/d[.,]mm/i.test(title)) return ['packedMinutes'];
  if (!matchesMajority(values, /^\D{0,2}\d{1,3}[.,]\d+\D{0,2}$/)) return [];
  const hasMinutesTitle = /\b(dd?m+s*|min\w*|mm+)\b/.test(normalizeTitle(title));
  const canBeMinutes = !values.some((value) => /[.,][6-9]/.test(value));
  return hasMinutesTitle && canBeMinutes
    ? ['degrees', 'packedMinutes', 'packedSeconds']
    : ['degrees'];
}

function findSubminuteUnits({ title, values }: FormatEvidence): string[] {
  const statedUnit = /thousandths|hundredths/i.exec(title)?.[0].toLowerCase();
  if (statedUnit) return [statedUnit];
  const hasSecondsTitle = /\b(s|secs?|seconds?)\b/.test(normalizeTitle(title));
  if (hasSecondsTitle || values.some((value) => /[.,]0*[1-9]|["″”]/.test(value)))
    return ['seconds'];
  if (matchesMajority(values, /^\d{3}/)) return ['thousandths'];
  const canBeSeconds = !values.some((value) => parseInt(value, 10) >= 60);
  return canBeSeconds ? ['seconds'] : ['thousandths', 'hundredths', 'seconds'];
}

function findPositionOrders({ title, values }: FormatEvidence): string[] {
  if (title) return [/\b(lon|lng).*lat/.test(normalizeTitle(title)) ? 'lonFirst' : 'latFirst'];
  const samples = values.slice(0, POSITION_SAMPLE_COUNT);
  if (!arePlausiblePositions(samples.map((sample) => `lon ${sample}`))) return ['latFirst'];
  const isAmbiguous = arePlausiblePositions(samples) && !matchesMajority(samples, /[a-z]/i);
  return isAmbiguous ? ['latFirst', 'lonFirst'] : ['lonFirst'];
}

function findDateOrders({ title, values }: FormatEvidence): string[] {
  const pairs = values.flatMap((value) => {
    const [, first, second] = NUMERIC_DATE_PATTERN.exec(value) ?? [];
    return first && Number(first) !== Number(second)
      ? { first: Number(first), second: Number(second) }
      : [];
  });
  if (pairs.length === 0) return [];
  const hasDayFirst = pairs.some(({ first }) => first > 12) || /\bdd?[/.-]m/i.test(title);
  const hasMonthFirst = pairs.some(({ second }) => second > 12) || /\bmm?[/.-]d/i.test(title);
  if (hasDayFirst === hasMonthFirst) return ['monthFirst', 'dayFirst'];
  return [hasDayFirst ? 'dayFirst' : 'monthFirst'];
}

/** A plain number is in the unit of the title, or else in that of the user's settings. */
function findUnits(quantity: MeasuredQuantity, { title, values, units }: FormatEvidence): string[] {
  const titleUnit = findUnitSymbols(quantity, title).at(-1);
  if (titleUnit) return [titleUnit];
  if (!values.some((value) => /^[^a-z"'#″”]+$/i.test(value))) return [];
  const ownUnit = getUnitSymbol(quantity, units);
  const otherUnit = getUnitSymbol(quantity, units === 'metric' ? 'imperial' : 'metric');
  const hasOtherUnit = values.some((value) => findUnitSymbols(quantity, value)[0] === otherUnit);
  return hasOtherUnit ? [ownUnit, otherUnit] : [ownUnit];
}

function findWeightUnits(evidence: FormatEvidence): string[] {
  const titleUnits = findUnitSymbols('weight', evidence.title);
  const pairs = evidence.values.filter((value) => POUNDS_AND_OUNCES_PATTERN.test(value));
  if (titleUnits.includes('lb') && titleUnits.includes('oz')) {
    return pairs.some((pair) => /[.,]/.test(pair)) ? ['lbOz', 'lb'] : ['lbOz'];
  }
  if (titleUnits.length === 0 && evidence.listCells('ounces').some(Boolean)) return ['lb'];
  const candidates = findUnits('weight', evidence);
  const canBePairs = candidates.includes('lb') && pairs.some((pair) => /[-: ]/.test(pair));
  return canBePairs ? [...candidates, 'lbOz'] : candidates;
}

/** Applies only if a value such as "1,250" or "1.250" has two readings. */
function findDecimalMarks({ values, listCells }: FormatEvidence): string[] {
  const numbers = [...values, ...listCells('lat')];
  const hasDecimalComma = numbers.some((value) => /^0,\d|\d,(\d{1,2}|\d{4,})(?!\d)/.test(value));
  const hasDecimalPoint = numbers.some((value) => /^0\.\d|\d\.(\d{1,2}|\d{4,})(?!\d)/.test(value));
  const groupedPattern = hasDecimalComma
    ? /^[1-9]\d{0,2}[.,]\d{3}(?![\d.,])/
    : /^[1-9]\d{0,2},\d{3}(?![\d.,])/;
  if (!values.some((value) => groupedPattern.test(value))) return [];
  if (hasDecimalComma === hasDecimalPoint) return ['point', 'comma'];
  return [hasDecimalComma ? 'comma' : 'point'];
}

function findSizeScopes({ title, listCells }: FormatEvidence): string[] {
  const sizeColumns = [listCells('weight'), listCells('length')];
  const countColumns = [listCells('quantity'), listCells('keptCount'), listCells('releasedCount')];
  if (countColumns.every((cells) => cells.length === 0)) return [];
  function hasSeveralFish(rowIndex: number): boolean {
    const [quantity = 0, keptCount = 0, releasedCount = 0] = countColumns.map((cells) =>
      Number(/\d+/.exec(cells[rowIndex] ?? '')?.[0] ?? 0),
    );
    return Math.max(quantity, keptCount + releasedCount) > 1;
  }
  const hasSharedSize = sizeColumns.some((cells) =>
    cells.some((size, index) => size && hasSeveralFish(index)),
  );
  if (!hasSharedSize) return [];
  if (/total (weight|wt)/i.test(title)) return ['total'];
  if (/largest|biggest|longest|max/i.test(title)) return ['largest'];
  return /each|average|avg/i.test(title) ? ['each'] : ['each', 'largest', 'total'];
}

function findYesMeanings({ title, values }: FormatEvidence): string[] {
  if (!values.some((value) => YES_PATTERN.test(value) || NO_PATTERN.test(value))) return [];
  const isKeptTitle = /kept|keep|harvest/i.test(title);
  const isReleasedTitle = /releas|c ?& ?r/i.test(title);
  if (isKeptTitle === isReleasedTitle) return ['released', 'kept'];
  return [isKeptTitle ? 'kept' : 'released'];
}

/** The ways in which a column can be written. Each is decided once, from the whole column. */
const FORMAT_DESCRIPTORS = {
  angleNotation: {
    label: 'Coordinates',
    roles: ['lat', 'lon', 'position'],
    question: 'What follows the decimal point?',
    options: {
      degrees: { label: 'Decimal degrees', subtitle: '27.3612 is 27.3612°' },
      packedMinutes: { label: 'Degrees.minutes', subtitle: '27.3612 is 27° 36.12′' },
      packedSeconds: { label: 'Degrees.minutes, seconds', subtitle: '27.3612 is 27° 36′ 12″' },
      joinedMinutes: { label: 'Degrees and minutes joined', subtitle: '2736.12 is 27° 36.12′' },
    },
    findCandidates: findAngleNotations,
  },
  subminuteUnit: {
    label: 'After the minutes',
    roles: ['latSubminutes', 'lonSubminutes'],
    question: 'What follows the minutes?',
    options: {
      thousandths: { label: 'Thousandths', subtitle: '27, 36, 50 is 27° 36.050′' },
      hundredths: { label: 'Hundredths', subtitle: '27, 36, 50 is 27° 36.50′' },
      seconds: { label: 'Seconds', subtitle: '27, 36, 50 is 27° 36′ 50″' },
    },
    findCandidates: findSubminuteUnits,
  },
  positionOrder: {
    label: 'Position order',
    roles: ['position'],
    question: 'Which number comes first?',
    options: { latFirst: { label: 'Latitude first' }, lonFirst: { label: 'Longitude first' } },
    findCandidates: findPositionOrders,
  },
  lonHemisphere: {
    label: 'Longitude with no sign',
    roles: ['lon', 'position'],
    question: 'Are longitudes with no sign west or east?',
    options: {
      W: { label: 'West', subtitle: 'The mainland US, Hawaii and the Caribbean' },
      E: { label: 'East', subtitle: 'Guam and the western Aleutians' },
    },
    // Only reading the rows shows whether a longitude lacks a sign, so `readTable` asks this one.
    findCandidates: ({ title }) => findTitleHemispheres(title, /^(e|w|east|west)$/),
  },
  dateOrder: {
    label: 'Date order',
    roles: ['date'],
    question: 'Which comes first in the dates?',
    options: {
      monthFirst: { label: 'Month first', subtitle: '3/4/2025 is March 4' },
      dayFirst: { label: 'Day first', subtitle: '3/4/2025 is April 3' },
    },
    findCandidates: findDateOrders,
  },
  clock: {
    label: 'Times with no zone',
    roles: ['date', 'time'],
    question: 'Which clock do the times follow?',
    options: {
      local: { label: 'Local', subtitle: 'Where the fish was caught' },
      utc: { label: 'UTC' },
    },
    findCandidates: ({ title }) => [
      /(?<![a-z])(utc|gmt|zulu)(?! ?[+−-] ?\d)/i.test(title) ? 'utc' : 'local',
    ],
  },
  weightUnit: {
    label: 'Weight unit',
    roles: ['weight'],
    question: 'What unit are the weights in?',
    options: {
      lb: { label: 'Pounds' },
      lbOz: { label: 'Pounds and ounces', subtitle: '8-4 or 8.4 is 8 lb 4 oz' },
      oz: { label: 'Ounces' },
      kg: { label: 'Kilograms' },
      g: { label: 'Grams' },
    },
    findCandidates: findWeightUnits,
  },
  lengthUnit: {
    label: 'Length unit',
    roles: ['length'],
    question: 'What unit are the lengths in?',
    options: {
      in: { label: 'Inches' },
      ft: { label: 'Feet' },
      cm: { label: 'Centimeters' },
      mm: { label: 'Millimeters' },
      m: { label: 'Meters' },
    },
    findCandidates: (evidence) => findUnits('fishLength', evidence),
  },
  depthUnit: {
    label: 'Depth unit',
    roles: ['depth'],
    question: 'What unit are the depths in?',
    options: { ft: { label: 'Feet' }, m: { label: 'Meters' }, fm: { label: 'Fathoms' } },
    findCandidates: (evidence) => findUnits('depth', evidence),
  },
  decimalMark: {
    label: 'Decimal mark',
    roles: ['weight', 'length', 'depth', 'depthFt', 'pressureHpa'],
    question: 'How are decimals written?',
    options: {
      point: { label: 'Decimal point', subtitle: '1,250 is 1250' },
      comma: { label: 'Decimal comma', subtitle: '1,250 is 1¼' },
    },
    findCandidates: findDecimalMarks,
  },
  sizeScope: {
    label: 'Size of several fish',
    roles: ['weight', 'length'],
    question: 'In a row with several fish, whose size is it?',
    options: {
      each: { label: 'Each fish', subtitle: 'Every fish gets the size' },
      largest: { label: 'The largest fish', subtitle: 'One fish gets the size' },
      total: { label: 'All together', subtitle: 'The weight goes in the notes' },
    },
    findCandidates: findSizeScopes,
  },
  yesMeaning: {
    label: '“Yes” means',
    roles: ['disposition'],
    question: 'What does “yes” mean?',
    options: { released: { label: 'Yes is released' }, kept: { label: 'Yes is kept' } },
    findCandidates: findYesMeanings,
  },
} satisfies Record<string, FormatDescriptor>;

export type FormatName = keyof typeof FORMAT_DESCRIPTORS;

/** A format is absent if it does not apply to the table. */
export type ColumnFormats = {
  [Name in FormatName]?: keyof (typeof FORMAT_DESCRIPTORS)[Name]['options'];
};

export const FORMAT_NAMES = Object.keys(FORMAT_DESCRIPTORS) as FormatName[];

export function getFormatDescriptor(name: FormatName): FormatDescriptor {
  return FORMAT_DESCRIPTORS[name];
}

export function listFormatOptions(name: FormatName) {
  return Object.entries(getFormatDescriptor(name).options).map(([value, option]) => ({
    value,
    ...option,
  }));
}
