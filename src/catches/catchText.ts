import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { isFiniteNumber } from '@domain/text/numberText';
import { formatQuantity, type UnitSystem } from '@domain/units';

export const TIDE_STAGE_LABELS = { low: 'Low', rising: 'Rising', high: 'High', falling: 'Falling' };

/** Returns text such as "8.2 lb · 27.5 in", which is empty for a catch with no measurement. */
export function formatCatchSize(
  { weightLb, lengthIn }: Pick<Catch, 'weightLb' | 'lengthIn'>,
  units: UnitSystem,
  separator?: string,
): string {
  return joinText(
    [
      isFiniteNumber(weightLb) && formatQuantity('weight', weightLb, units),
      isFiniteNumber(lengthIn) && formatQuantity('fishLength', lengthIn, units),
    ],
    separator,
  );
}
