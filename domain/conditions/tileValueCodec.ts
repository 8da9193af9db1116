import type { TileVariable } from './payloads';

/** With `isLogarithmic`, `step` applies to the natural logarithm: 0.02 is a 2% step. */
type Quantization = { step: number; isLogarithmic?: boolean };

// Changing an entry changes the tile format and requires a new FORMAT_VERSION.
const QUANTIZATIONS: Record<TileVariable, Quantization> = {
  waveHeightFt: { step: 0.05 },
  wavePeriodS: { step: 0.1 },
  waveFromDeg: { step: 1 },
  windEastKt: { step: 0.2 },
  windNorthKt: { step: 0.2 },
  gustKt: { step: 0.2 },
  airTemperatureF: { step: 0.2 },
  pressureHpa: { step: 0.1 },
  rainInPerH: { step: 0.005 },
  cloudCoverPercent: { step: 5 },
  airVisibilityNm: { step: 0.1 },
  thunderSignal: { step: 1 },
  sstF: { step: 0.05 },
  chlorophyllMgM3: { step: 0.02, isLogarithmic: true },
  visibilityFt: { step: 0.02, isLogarithmic: true },
  cellAgeDays: { step: 1 },
  currentEastKt: { step: 0.02 },
  currentNorthKt: { step: 0.02 },
  depthFt: { step: 1 },
};

// Keeps every residual within MAX_BYTES_PER_VALUE. Physical values are far below it.
const MAX_LEVEL = 2 ** 24;
export const MAX_BYTES_PER_VALUE = 4;

const MISSING_CODE = 0;

type ByteCursor = { bytes: Uint8Array; offset: number };

/**
 * Each value is quantized to an integer level. Its delta is the difference from the last level at
 * the same index of an earlier block, and its residual is the change from the previous delta, which
 * is near zero in a smooth field. Residuals are written as zigzag varints, offset by one.
 */
export type ValueLayout = { variable: TileVariable; valueCount: number; blockLength: number };

/** Writes `values` at `cursor` and advances it. An unrepresentable value is written as missing. */
export function writeValues(cursor: ByteCursor, layout: ValueLayout, values: Float32Array): void {
  const { step, isLogarithmic } = QUANTIZATIONS[layout.variable];
  const levels = new Int32Array(layout.blockLength);
  let previousDelta = 0;

  values.forEach((value, index) => {
    const level = Math.round((isLogarithmic ? Math.log(value) : value) / step);
    if (!(Math.abs(level) <= MAX_LEVEL)) {
      cursor.bytes[cursor.offset++] = MISSING_CODE;
      return;
    }
    const indexInBlock = index % layout.blockLength;
    const delta = level - levels[indexInBlock]!;
    const residual = delta - previousDelta;
    levels[indexInBlock] = level;
    previousDelta = delta;

    let code = ((residual << 1) ^ (residual >> 31)) + 1;
    for (; code > 0x7f; code >>= 7) cursor.bytes[cursor.offset++] = (code & 0x7f) | 0x80;
    cursor.bytes[cursor.offset++] = code;
  });
}

/**
 * Reads the values at `cursor` and advances it, past the end if the input is too short. The loop
 * avoids function calls and property lookups, because Hermes interprets it.
 */
export function readValues(cursor: ByteCursor, layout: ValueLayout): Float32Array {
  const { step, isLogarithmic } = QUANTIZATIONS[layout.variable];
  const { valueCount, blockLength } = layout;
  const { bytes } = cursor;
  const values = new Float32Array(valueCount).fill(NaN);
  const levels = new Int32Array(blockLength);
  let { offset } = cursor;
  let delta = 0;

  for (let blockStart = 0; blockStart < valueCount; blockStart += blockLength) {
    for (let indexInBlock = 0; indexInBlock < blockLength; indexInBlock++) {
      let byte = bytes[offset++]!;
      if (byte === MISSING_CODE) continue;

      let code = byte & 0x7f;
      for (let shift = 7; byte > 0x7f; shift += 7) {
        byte = bytes[offset++]!;
        code |= (byte & 0x7f) << shift;
      }
      code -= 1;
      delta += (code >> 1) ^ -(code & 1);
      const value = (levels[indexInBlock]! += delta) * step;
      values[blockStart + indexInBlock] = isLogarithmic ? Math.exp(value) : value;
    }
  }
  cursor.offset = offset;
  return values;
}
