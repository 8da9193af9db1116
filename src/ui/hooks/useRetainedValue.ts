import { useState } from 'react';

/**
 * Returns the last `value` that was defined, which must keep its identity between renders. An
 * editor reads its record through this, so a delete by another device does not unmount the form.
 */
export function useRetainedValue<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
