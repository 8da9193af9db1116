/** Returns `min` if it exceeds `max`. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

export function roundToDigits(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount));
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

// Adding 0 turns -0 into 0.
export function floorToMultiple(value: number, multiple: number): number {
  return Math.floor(value / multiple) * multiple + 0;
}
