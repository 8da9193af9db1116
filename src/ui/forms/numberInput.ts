import { z } from 'zod';
import { InputError } from '@domain/InputError';
import { roundToDigits } from '@domain/numbers';
import { parseDecimalText } from '@domain/text/decimalText';
import { parseMeasurement } from '@domain/text/measurementText';
import { formatNumber, isFiniteNumber } from '@domain/text/numberText';
import {
  convertToDisplay,
  convertToStored,
  getUnitSymbol,
  splitUnitSymbol,
  type Quantity,
  type UnitSystem,
} from '@domain/units';

const MAX_TYPED_DIGITS = 4;
const CONVERTED_DIGITS = 2;
const FLOAT_TOLERANCE = 1e-9;

/** The unit in which a number field is typed. */
type InputUnit = {
  symbol?: string;
  convertToDisplay(storedValue: number): number;
  /** Returns the stored value, or null if `text` is not a value. Can throw `InputError`. */
  parseText(text: string): number | null;
  extraKeys: ExtraKey[];
};

/** A key that the phone's decimal keypad lacks. */
type ExtraKey = { label: string; applyKey(text: string): string };

const IMPERIAL_EXTRA_KEYS: Partial<Record<Quantity, ExtraKey[]>> = {
  weight: ['lb', 'oz'].map((symbol) => ({
    label: symbol,
    // Follows the last digit, replacing any unit that is there.
    applyKey: (text) => text.replace(/(\d)[a-z ]*$/, `$1 ${symbol} `),
  })),
  fishLength: [...'⅛¼⅜½⅝¾⅞'].map((fraction) => ({
    label: fraction,
    // Replaces any fraction or decimals that are there.
    applyKey: (text) => text.replace(/(\d+\/\d+|[.,]\d*|[¼-¾⅛-⅞])\s*$/, '').trim() + fraction,
  })),
};

function parseQuantityText(quantity: Quantity, text: string, units: UnitSystem): number | null {
  const displayValue = parseDecimalText(text);
  if (displayValue !== null) return convertToStored(quantity, displayValue, units);
  const acceptsUnits = quantity === 'weight' || quantity === 'fishLength' || quantity === 'depth';
  return acceptsUnits ? parseMeasurement(quantity, text, units) : null;
}

export function createInputUnit(
  quantity: Quantity | undefined,
  units: UnitSystem,
  suffix?: string,
): InputUnit {
  return {
    symbol: quantity ? getUnitSymbol(quantity, units) : suffix,
    convertToDisplay: (value) => (quantity ? convertToDisplay(quantity, value, units) : value),
    parseText: (text) =>
      quantity ? parseQuantityText(quantity, text, units) : parseDecimalText(text),
    extraKeys: (quantity && units === 'imperial' && IMPERIAL_EXTRA_KEYS[quantity]) || [],
  };
}

function isRoundedToDigits(value: number, maxFractionDigits: number): boolean {
  return Math.abs(roundToDigits(value, maxFractionDigits) - value) < FLOAT_TOLERANCE;
}

/** Keeps the digits of a value typed in `unit`, and rounds one that was typed in another unit. */
export function formatNumberInput(storedValue: number | undefined, unit: InputUnit): string {
  if (!isFiniteNumber(storedValue)) return '';
  const displayValue = unit.convertToDisplay(storedValue);
  // Some conversions are exact, so few digits prove nothing: 3 ft is 0.9144 m.
  const isTypedInStoredUnit =
    displayValue !== storedValue && isRoundedToDigits(storedValue, CONVERTED_DIGITS);
  const isTypedInUnit = !isTypedInStoredUnit && isRoundedToDigits(displayValue, MAX_TYPED_DIGITS);
  const roundedValue = roundToDigits(displayValue, CONVERTED_DIGITS);
  const keepsDigits = isTypedInUnit || roundedValue === 0;
  return String(keepsDigits ? roundToDigits(displayValue, MAX_TYPED_DIGITS) : roundedValue);
}

/** Blank text is undefined. Unreadable text is NaN, which every number schema rejects. */
export function parseNumberInput(
  text: string,
  unit: InputUnit,
): { storedValue: number | undefined; message?: string } {
  if (text.trim() === '') return { storedValue: undefined };
  try {
    return { storedValue: unit.parseText(text) ?? NaN };
  } catch (error) {
    if (error instanceof InputError) return { storedValue: NaN, message: error.message };
    throw error;
  }
}

function formatRange(schema: z.ZodNumber, unit: InputUnit): string {
  const factor = 10 ** CONVERTED_DIGITS;
  // Limits are rounded inward, so that both numbers in the message are accepted.
  const min =
    Math.ceil(unit.convertToDisplay(schema.minValue ?? -Infinity) * factor - FLOAT_TOLERANCE) /
    factor;
  const max =
    Math.floor(unit.convertToDisplay(schema.maxValue ?? Infinity) * factor + FLOAT_TOLERANCE) /
    factor;
  // A number with no unit can be a year, which takes no thousands separator.
  if (!unit.symbol) return `between ${min} and ${max}`;
  const { prefix, suffix } = splitUnitSymbol(unit.symbol);
  const formatLimit = (limit: number) => prefix + formatNumber(limit, CONVERTED_DIGITS);
  return `between ${formatLimit(min)} and ${formatLimit(max)}${prefix ? '' : ' '}${suffix}`;
}

export function isIntegerSchema(schema: unknown): boolean {
  return schema instanceof z.ZodNumber && schema.format === 'safeint';
}

/** Explains, in the user's units, why `schema` would reject `text`. */
export function formatNumberRule(
  label: string,
  text: string,
  schema: unknown,
  unit: InputUnit,
): string {
  const { storedValue, message } = parseNumberInput(text, unit);
  if (storedValue === undefined) return `${label} is required`;
  if (Number.isNaN(storedValue) || !(schema instanceof z.ZodNumber))
    return message ?? `${label} must be a number`;
  if (isIntegerSchema(schema) && !Number.isInteger(storedValue))
    return `${label} must be a whole number`;
  return `${label} must be ${formatRange(schema, unit)}`;
}
