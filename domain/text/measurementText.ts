import { numericQuantity } from 'numeric-quantity';
import { InputError } from '../InputError';
import { catchFields } from '../records/catches';
import { spotFields } from '../records/spots';
import { convertToDisplay, convertToStored, getUnitSymbol, type UnitSystem } from '../units';
import { parseDecimalText } from './decimalText';
import { formatNumber } from './numberText';
import { normalizePastedText } from './pastedText';

/** `size` is in the stored unit. `subunit` is what a trailing number counts, as the 4 of "8 lb 4". */
type Unit = { pattern: RegExp; size: number; subunit?: Unit };

const OUNCE: Unit = { pattern: /^(ozs?|ounces?)$/, size: 1 / 16 };
const GRAM: Unit = { pattern: /^(gr?|grams?)$/, size: convertToStored('weight', 0.001, 'metric') };
const INCH: Unit = { pattern: /^("|ins?|inch|inches)$/, size: 1 };
const CENTIMETER: Unit = {
  pattern: /^(cms?|centimet(er|re)s?)$/,
  size: convertToStored('fishLength', 1, 'metric'),
};
const FOOT_PATTERN = /^('|ft|foot|feet)$/;
const METER_PATTERN = /^(m|met(er|re)s?)$/;

const MEASUREMENTS = {
  weight: {
    name: 'Weight',
    field: catchFields.shape.weightLb.unwrap(),
    units: [
      { pattern: /^(#|lbs?|pounds?)$/, size: 1, subunit: OUNCE },
      { pattern: /^(kgs?|kilos?|kilograms?)$/, size: 1000 * GRAM.size, subunit: GRAM },
      OUNCE,
      GRAM,
    ],
  },
  fishLength: {
    name: 'Length',
    field: catchFields.shape.lengthIn.unwrap(),
    units: [
      { pattern: FOOT_PATTERN, size: 12, subunit: INCH },
      { pattern: METER_PATTERN, size: 100 * CENTIMETER.size, subunit: CENTIMETER },
      { pattern: /^(mm|millimet(er|re)s?)$/, size: CENTIMETER.size / 10 },
      INCH,
      CENTIMETER,
    ],
  },
  depth: {
    name: 'Depth',
    field: spotFields.shape.depthFt.unwrap(),
    units: [
      { pattern: FOOT_PATTERN, size: 1 },
      { pattern: METER_PATTERN, size: convertToStored('depth', 1, 'metric') },
      { pattern: /^(fms?|fath|fathoms?)$/, size: 6 },
    ],
  },
};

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

function normalizeMeasurementText(text: string): string {
  return normalizePastedText(text)
    .toLowerCase()
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/⁄/g, '/');
}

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

function findUnit(quantity: MeasuredQuantity, name: string): Unit | undefined {
  const units: Unit[] = MEASUREMENTS[quantity].units;
  return units.find(({ pattern }) => pattern.test(name));
}

/** Returns whether the lowercase `name`, such as "kg" or "inches", is a unit of `quantity`. */
export function isUnitName(quantity: MeasuredQuantity, name: string): boolean {
  return findUnit(quantity, name) !== undefined;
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

  const { subunit } = unit;
  const subamount = parseAmount(subamountText);
  // "3 kg 5" could be 3.5 kg or 3.005 kg.
  const isSubunitClear = subunitName
    ? subunit?.pattern.test(subunitName)
    : subunit === OUNCE || subunit === INCH;
  if (!subunit || subamount === null || !isSubunitClear) return null;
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
  const normalizedText = normalizeMeasurementText(text);
  const [, pounds, ounces] = /^(\d+)[ -](0?\d|1[0-5])$/.exec(normalizedText) ?? [];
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
