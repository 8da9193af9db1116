import { numericQuantity } from 'numeric-quantity';
import type { z } from 'zod';
import { InputError } from '../InputError';
import { catchFields } from '../records/catches';
import { spotFields } from '../records/spots';
import { convertToDisplay, convertToStored, getUnitSymbol, type UnitSystem } from '../units';
import { parseDecimalText } from './decimalText';
import { formatNumber } from './numberText';
import { normalizePastedText } from './pastedText';

const UNIT_PATTERNS = {
  lb: /^(#|lbs?|pounds?)$/,
  oz: /^(ozs?|ounces?)$/,
  kg: /^(kgs?|kilos?|kilograms?)$/,
  g: /^(gr?|gms?|grams?)$/,
  ft: /^('|ft|foot|feet)$/,
  in: /^("|ins?|inch|inches)$/,
  m: /^(m|mtrs?|met(er|re)s?)$/,
  cm: /^(cms?|centimet(er|re)s?)$/,
  mm: /^(mm|millimet(er|re)s?)$/,
  fm: /^(fms?|fa|fa?thm?s?|fathoms?)$/,
};

type UnitSymbol = keyof typeof UNIT_PATTERNS;

/** The unit of a second number, as the 4 of "8 lb 4 oz". */
const SUBUNITS: Partial<Record<UnitSymbol, UnitSymbol>> = { lb: 'oz', kg: 'g', ft: 'in', m: 'cm' };

const KILOGRAM_LB = convertToStored('weight', 1, 'metric');
const CENTIMETER_IN = convertToStored('fishLength', 1, 'metric');

type Measurement = {
  name: string;
  field: z.ZodNumber;
  /** In the stored unit. */
  unitSizes: Partial<Record<UnitSymbol, number>>;
};

const MEASUREMENTS = {
  weight: {
    name: 'Weight',
    field: catchFields.shape.weightLb.unwrap(),
    unitSizes: { lb: 1, oz: 1 / 16, kg: KILOGRAM_LB, g: KILOGRAM_LB / 1000 },
  },
  fishLength: {
    name: 'Length',
    field: catchFields.shape.lengthIn.unwrap(),
    unitSizes: { in: 1, ft: 12, cm: CENTIMETER_IN, mm: CENTIMETER_IN / 10, m: CENTIMETER_IN * 100 },
  },
  depth: {
    name: 'Depth',
    field: spotFields.shape.depthFt.unwrap(),
    unitSizes: { ft: 1, m: convertToStored('depth', 1, 'metric'), fm: 6 },
  },
} satisfies Record<string, Measurement>;

export type MeasuredQuantity = keyof typeof MEASUREMENTS;

const MAX_TEXT_LENGTH = 60;
// Absorbs the floating-point error of a limit that was typed in another unit: 508 cm is 200 in.
const FRACTION_DIGIT_COUNT = 10;
const AMOUNT = String.raw`[\d.,¼-¾⅐-⅞][\d.,¼-¾⅐-⅞/ -]*`;
const UNIT = String.raw`[a-z]+|[#"']`;
// A point after a unit ends an abbreviation, as in "8 lbs. 4 oz.".
const MEASUREMENT_PATTERN = new RegExp(
  String.raw`^([+-]?)(${AMOUNT})(?:(${UNIT})\.?(?:(?:[ ,&+-]|and)*(${AMOUNT})(?:(${UNIT})\.?)?)?)?$`,
);
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$|^\d*[ -]*[¼-¾⅐-⅞]$/;

function parseAmount(paddedText: string): number | null {
  // The hyphen of "27-inch".
  const text = paddedText.replace(/[ -]+$/, '');
  const fraction = FRACTION_PATTERN.exec(text);
  if (!fraction) return parseDecimalText(text);
  const [, , numerator, denominator] = fraction;
  if (Number(denominator) === 0) return null;
  if (Number(numerator) >= Number(denominator)) {
    throw new InputError(
      `“${text}” isn’t a fraction below 1. Put a space after the whole number, as in 27 1/2.`,
    );
  }
  return numericQuantity(text.replace(/[ -]+/g, ' '), { round: false });
}

function findUnit(quantity: MeasuredQuantity, name: string) {
  const units = Object.entries(MEASUREMENTS[quantity].unitSizes) as [UnitSymbol, number][];
  const unit = units.find(([symbol]) => UNIT_PATTERNS[symbol].test(name));
  return unit && { symbol: unit[0], size: unit[1] };
}

/** Returns the units of `quantity` that the words of `text` name, as "kg" for "weightKilos". */
export function findUnitSymbols(quantity: MeasuredQuantity, text: string): UnitSymbol[] {
  const words = text.slice(0, MAX_TEXT_LENGTH).match(/[A-Z]*[a-z]+|[A-Z]+/g) ?? [];
  return words.flatMap((word) => findUnit(quantity, word.toLowerCase())?.symbol ?? []);
}

function parseStoredValue(
  quantity: MeasuredQuantity,
  text: string,
  defaultUnitName: string,
): number | null {
  const [, sign, amountText, unitName = defaultUnitName, subamountText, subunitName] =
    MEASUREMENT_PATTERN.exec(text) ?? [];
  const unit = findUnit(quantity, unitName);
  const amount = unit && amountText ? parseAmount(amountText) : null;
  if (!unit || amount === null) return null;
  const direction = sign === '-' ? -1 : 1;
  if (subamountText === undefined) return direction * amount * unit.size;

  const subunitSymbol = SUBUNITS[unit.symbol];
  const subunit = findUnit(quantity, subunitName ?? subunitSymbol ?? '');
  const subamount = parseAmount(subamountText);
  if (!subunit || subunit.symbol !== subunitSymbol || subamount === null) return null;
  // "8 lb 4" is clear, but "3 kg 5" could be 3.5 kg or 3.005 kg.
  if (!subunitName && (subunitSymbol === 'g' || subunitSymbol === 'cm')) {
    throw new InputError(
      `“${text}” is ambiguous. Add “${subunitSymbol}” after it, or write one decimal number.`,
    );
  }
  const subunitCount = Math.round(unit.size / subunit.size);
  if (subamount >= subunitCount && amount > 0) {
    throw new InputError(`In “${text}”, the second number must be less than ${subunitCount}.`);
  }
  return direction * (amount * unit.size + subamount * subunit.size);
}

/**
 * Parses a decimal, a fraction or a pair such as "8 lb 4 oz" into the stored unit of `quantity`.
 * `defaultUnitName` applies if the text names no unit. Returns null if `text` is not such a value,
 * and throws `InputError` if it is ambiguous or outside the range that a record allows.
 */
export function parseMeasurement(
  quantity: MeasuredQuantity,
  text: string,
  units: UnitSystem,
  defaultUnitName = getUnitSymbol(quantity, units),
): number | null {
  if (text.trim().length > MAX_TEXT_LENGTH) return null;
  const normalizedText = normalizePastedText(text).toLowerCase().replaceAll('⁄', '/');
  const [, pounds, ounces] = /^(\d+)[ -](0?\d|1[0-5]) ?(?:lbs?|oz)?$/.exec(normalizedText) ?? [];
  if (quantity === 'weight' && pounds) {
    throw new InputError(
      `“${normalizedText}” is ambiguous. For pounds and ounces, write ${pounds} lb ${Number(ounces)} oz.`,
    );
  }
  const exactValue = parseStoredValue(quantity, normalizedText, defaultUnitName);
  if (exactValue === null) return null;

  const value = Number(exactValue.toFixed(FRACTION_DIGIT_COUNT));
  const { name, field } = MEASUREMENTS[quantity];
  if (field.safeParse(value).success) return value;
  const [min, max] = [field.minValue, field.maxValue].map((limit) =>
    formatNumber(convertToDisplay(quantity, limit ?? NaN, units), 3),
  );
  throw new InputError(
    `${name} must be between ${min} and ${max} ${getUnitSymbol(quantity, units)}.`,
  );
}

/** Reads text such as "8.25", "8 lb 4 oz" or "3.7 kg". See `parseMeasurement`. */
export function parseWeightLb(text: string, units: 'imperial' | 'metric'): number | null {
  return parseMeasurement('weight', text, units);
}

/** Reads text such as "27 1/2", `27.5"`, "4 ft 2 in" or "70 cm". See `parseMeasurement`. */
export function parseLengthIn(text: string, units: 'imperial' | 'metric'): number | null {
  return parseMeasurement('fishLength', text, units);
}
