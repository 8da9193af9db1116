import { InputError } from '../InputError';
import { normalizePastedText } from './pastedText';

// A valid number under both conventions: "1,200" is 1200 or 1.2.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

// Each pattern captures the integer digits, with any group separators, and the fraction digits.
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
];

/**
 * Parses a number written with a decimal point or comma and optional thousands separators. A
 * single point is always a decimal point. Returns null if `text` is not a number, and throws
 * `InputError` if it is ambiguous.
 */
export function parseDecimalText(text: string): number | null {
  const signedText = normalizePastedText(text);
  const unsignedText = signedText.replace(/^[+-]/, '');
  if (AMBIGUOUS_PATTERN.test(unsignedText)) {
    const asThousands = signedText.replace(',', '');
    const asDecimal = Number(signedText.replace(',', '.'));
    throw new InputError(
      `“${signedText}” is ambiguous: the comma could mark thousands or decimals. Type ${asThousands} or ${asDecimal}.`,
    );
  }
  for (const pattern of NUMBER_PATTERNS) {
    const [, integer = '', fraction = ''] = pattern.exec(unsignedText) ?? [];
    const magnitude = Number(`${integer.replace(/\D/g, '')}.${fraction}`);
    // Subtraction, unlike negation, never produces -0.
    if (Number.isFinite(magnitude)) return signedText.startsWith('-') ? 0 - magnitude : magnitude;
  }
  return null;
}
