import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatQuantity, type UnitSystem } from '@domain/units';

/** Returns text such as "8.2 lb · 27.5 in", which is empty for a catch with no measurement. */
export function describeSize(
  { weightLb, lengthIn }: Pick<Catch, 'weightLb' | 'lengthIn'>,
  units: UnitSystem,
  separator?: string,
): string {
  return joinText(
    [
      weightLb !== undefined && formatQuantity('weight', weightLb, units),
      lengthIn !== undefined && formatQuantity('fishLength', lengthIn, units),
    ],
    separator,
  );
}
