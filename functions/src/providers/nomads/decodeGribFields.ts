import { listCoordinates } from '../tiles/tileBuilder';
import { splitFieldSections, type FieldSections } from './gribSections';

// Byte offsets in this file are the octet numbers of the WMO GRIB2 templates, minus one.

const MICRODEGREES_PER_DEGREE = 1e6;
const SCAN_NORTH_TO_SOUTH = 0x00;
const SCAN_SOUTH_TO_NORTH = 0x40;
const INSTANT_TEMPLATE = 0;
const STATISTIC_TEMPLATE = 8;
const TIME_UNIT_HOUR = 1;
const BITMAP_PRESENT = 0;
const BITMAP_ABSENT = 255;
const BITMAP_OFFSET = 6;
const DATA_OFFSET = 5;
const MAX_BITS_PER_VALUE = 32;

// Bounds memory: a constant field can declare any size in a few bytes.
const MAX_TOTAL_VALUE_COUNT = 2 ** 24;

export type GribProduct = {
  /** `discipline.category.number`, such as `10.0.3` for significant wave height. */
  parameterId: string;
  levelType: number;
  /** NaN if the field's time is not in hours. */
  forecastHour: number;
  /** True for a mean or a sum over time, false for an instant. */
  isStatistic: boolean;
};

type GribField = GribProduct & {
  columnCount: number;
  rowCount: number;
  firstLat: number;
  /** In [0, 360). */
  firstLon: number;
  /** Negative if rows run north to south. */
  latStepDeg: number;
  lonStepDeg: number;
  /** In scan order. NaN marks masked cells. */
  values: Float32Array;
};

/**
 * Decodes the fields that `isSelected` accepts. Supports GRIB2 as RTOFS and the NOMADS subregion
 * filter write it: latitude-longitude grids (template 3.0) with simple packing (template 5.0).
 * Throws `Invalid GRIB2: <cause>` for any other input.
 */
export function decodeGribFields(
  bytes: Uint8Array,
  isSelected: (product: GribProduct) => boolean = () => true,
): GribField[] {
  try {
    let totalValueCount = 0;
    return splitFieldSections(bytes).flatMap((sections) => {
      const product = parseProduct(sections);
      if (!isSelected(product)) return [];
      const grid = parseGrid(sections.grid);
      const cellCount = grid.columnCount * grid.rowCount;
      totalValueCount += cellCount;
      if (totalValueCount > MAX_TOTAL_VALUE_COUNT) {
        throw new Error(`value count ${totalValueCount} exceeds ${MAX_TOTAL_VALUE_COUNT}`);
      }
      return { ...product, ...grid, values: unpackValues(sections, cellCount) };
    });
  } catch (error) {
    throw new Error(`Invalid GRIB2: ${(error as Error).message}`, { cause: error });
  }
}

export function getFieldAxes(field: GribField): { lats: number[]; lons: number[] } {
  return {
    lats: listCoordinates(field.firstLat, field.latStepDeg, field.rowCount),
    lons: listCoordinates(field.firstLon, field.lonStepDeg, field.columnCount),
  };
}

function parseGrid(grid: DataView) {
  assertSupportedCode('grid template', grid.getUint16(12), [0]);
  const scanMode = grid.getUint8(71);
  assertSupportedCode('scan mode', scanMode, [SCAN_NORTH_TO_SOUTH, SCAN_SOUTH_TO_NORTH]);
  const pointCount = grid.getUint32(6);
  const columnCount = grid.getUint32(30);
  const rowCount = grid.getUint32(34);
  if (pointCount === 0 || columnCount * rowCount !== pointCount) {
    throw new Error(`grid of ${columnCount} x ${rowCount} declares ${pointCount} points`);
  }
  const latSign = scanMode === SCAN_SOUTH_TO_NORTH ? 1 : -1;
  return {
    columnCount,
    rowCount,
    firstLat: decodeSignMagnitude(grid.getUint32(46), 32) / MICRODEGREES_PER_DEGREE,
    firstLon: decodeSignMagnitude(grid.getUint32(50), 32) / MICRODEGREES_PER_DEGREE,
    lonStepDeg: grid.getUint32(63) / MICRODEGREES_PER_DEGREE,
    latStepDeg: (latSign * grid.getUint32(67)) / MICRODEGREES_PER_DEGREE,
  };
}

// Template 4.8, a statistic over time, extends template 4.0.
function parseProduct({ discipline, product }: FieldSections): GribProduct {
  const template = product.getUint16(7);
  assertSupportedCode('product template', template, [INSTANT_TEMPLATE, STATISTIC_TEMPLATE]);
  return {
    parameterId: [discipline, product.getUint8(9), product.getUint8(10)].join('.'),
    levelType: product.getUint8(22),
    forecastHour: product.getUint8(17) === TIME_UNIT_HOUR ? product.getUint32(18) : NaN,
    isStatistic: template === STATISTIC_TEMPLATE,
  };
}

function unpackValues({ packing, bitmap, data }: FieldSections, cellCount: number): Float32Array {
  assertSupportedCode('packing template', packing.getUint16(9), [0]);
  const bitmapIndicator = bitmap.getUint8(5);
  assertSupportedCode('bitmap indicator', bitmapIndicator, [BITMAP_PRESENT, BITMAP_ABSENT]);
  const expectedPackedCount = packing.getUint32(5);
  const referenceValue = packing.getFloat32(11);
  const binaryScale = 2 ** decodeSignMagnitude(packing.getUint16(15), 16);
  const decimalScale = 10 ** decodeSignMagnitude(packing.getUint16(17), 16);
  const bitsPerValue = packing.getUint8(19);
  if (bitsPerValue > MAX_BITS_PER_VALUE) {
    throw new Error(`${bitsPerValue} bits per value exceeds ${MAX_BITS_PER_VALUE}`);
  }

  const values = new Float32Array(cellCount).fill(NaN);
  let packedCount = 0;
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    const isMasked =
      bitmapIndicator === BITMAP_PRESENT && !readBits(bitmap, BITMAP_OFFSET * 8 + cellIndex, 1);
    if (isMasked) continue;
    const packedValue = readBits(data, DATA_OFFSET * 8 + packedCount * bitsPerValue, bitsPerValue);
    values[cellIndex] = (referenceValue + packedValue * binaryScale) / decimalScale;
    packedCount++;
  }
  if (packedCount !== expectedPackedCount) {
    throw new Error(`${packedCount} cells are unmasked, expected ${expectedPackedCount}`);
  }
  return values;
}

function readBits(view: DataView, bitOffset: number, bitCount: number): number {
  if (bitCount === 0) return 0;
  const endOffset = bitOffset + bitCount;
  let byteIndex = bitOffset >>> 3;
  let value = view.getUint8(byteIndex++) & (0xff >> (bitOffset & 7));
  // Multiplies, because 32 bits can span 5 bytes and a shift would overflow.
  while (byteIndex * 8 < endOffset) value = value * 256 + view.getUint8(byteIndex++);
  const excessBitCount = byteIndex * 8 - endOffset;
  return Math.floor(value / (1 << excessBitCount));
}

function decodeSignMagnitude(encoded: number, bitCount: number): number {
  const signBit = 2 ** (bitCount - 1);
  return encoded >= signBit ? signBit - encoded : encoded;
}

function assertSupportedCode(name: string, code: number, supportedCodes: number[]): void {
  if (!supportedCodes.includes(code)) throw new Error(`${name} ${code} is not supported`);
}
