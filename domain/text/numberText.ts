export const MISSING_VALUE = '—';

/** A measurement that can be absent. NaN and infinities also count as absent. */
export type OptionalNumber = number | null | undefined;

export function isFiniteNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

/**
 * Formats `value` with thousands separators and no negative zero. `Intl.NumberFormat` is not used
 * because Hermes crosses into platform code on every call, and lists format many values.
 */
export function formatNumber(
  value: OptionalNumber,
  maxFractionDigits = 0,
  minFractionDigits = 0,
): string {
  if (!isFiniteNumber(value)) return MISSING_VALUE;
  const magnitude = Math.abs(value).toFixed(maxFractionDigits);
  const [integer = '', fraction = ''] = magnitude.split('.');
  const sign = value < 0 && Number(magnitude) > 0 ? '-' : '';
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, ',');
  const trimmedFraction = fraction.replace(/0+$/, '').padEnd(minFractionDigits, '0');
  return sign + groupedInteger + (trimmedFraction && `.${trimmedFraction}`);
}

/** Returns text such as "1 spot" or "1,200 catches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
