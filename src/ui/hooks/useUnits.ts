import type { OptionalNumber } from '@domain/text/numberText';
import { formatQuantity, formatQuantityParts, type Quantity } from '@domain/units';
import { useProfile } from '@/store/profile';

/** Returns the user's unit system, and the formatters bound to it. */
export function useUnits() {
  const { units } = useProfile();
  return {
    units,
    formatQuantity: (quantity: Quantity, storedValue: OptionalNumber) =>
      formatQuantity(quantity, storedValue, units),
    formatQuantityParts: (quantity: Quantity, storedValue: OptionalNumber) =>
      formatQuantityParts(quantity, storedValue, units),
  };
}
