const TIME_UNIT_HOUR = 1;

// Sections 0, 1 and 3 precede the product section.
const FORECAST_HOUR_OFFSET = 16 + 21 + 72 + 18;

function createSection(sectionNumber, length) {
  const section = Buffer.alloc(length);
  section.writeUInt32BE(length);
  section[4] = sectionNumber;
  return section;
}

function encodeSignMagnitude(value, bitCount) {
  return value < 0 ? 2 ** (bitCount - 1) - value : value;
}

function packBits(integers, bitCount) {
  const bytes = new Uint8Array(Math.ceil((integers.length * bitCount) / 8));
  let bitOffset = 0;
  for (const integer of integers) {
    for (let shift = bitCount - 1; shift >= 0; shift--, bitOffset++) {
      bytes[bitOffset >> 3] |= ((integer >>> shift) & 1) << (7 - (bitOffset & 7));
    }
  }
  return bytes;
}

function createGridSection(options) {
  const { rows, firstLat = 0, firstLon = 0, gridTemplate = 0, scanMode = 0x40 } = options;
  const { stepDeg = 0.25 } = options;
  const section = createSection(3, 72);
  section.writeUInt32BE(rows.length * rows[0].length, 6);
  section.writeUInt16BE(gridTemplate, 12);
  section.writeUInt32BE(rows[0].length, 30);
  section.writeUInt32BE(rows.length, 34);
  section.writeUInt32BE(encodeSignMagnitude(Math.round(firstLat * 1e6), 32), 46);
  section.writeUInt32BE(Math.round(firstLon * 1e6), 50);
  section.writeUInt32BE(Math.round(stepDeg * 1e6), 63);
  section.writeUInt32BE(Math.round(stepDeg * 1e6), 67);
  section[71] = scanMode;
  return section;
}

function createDataSections(options) {
  const { referenceValue = 0, binaryScale = 0, decimalScale = 0, bitCount = 17 } = options;
  const cells = options.rows.flat();
  const packedValues = cells.filter((cell) => cell !== null);

  const packing = createSection(5, 21);
  packing.writeUInt32BE(packedValues.length, 5);
  packing.writeUInt16BE(options.packingTemplate ?? 0, 9);
  packing.writeFloatBE(referenceValue, 11);
  packing.writeUInt16BE(encodeSignMagnitude(binaryScale, 16), 15);
  packing.writeUInt16BE(encodeSignMagnitude(decimalScale, 16), 17);
  packing[19] = bitCount;

  const maskBits = cells.map((cell) => Number(cell !== null));
  const bitmapBytes = cells.includes(null) ? [0, ...packBits(maskBits, 1)] : [255];
  const bitmap = createSection(6, 5 + bitmapBytes.length);
  bitmap.set(bitmapBytes, 5);

  const dataBytes = packBits(packedValues, bitCount);
  const data = createSection(7, 5 + dataBytes.length);
  data.set(dataBytes, 5);
  return [packing, bitmap, data];
}

/** Encodes one GRIB2 message. `rows` holds packed integers, or null if masked. */
export function createGribMessage(options) {
  const { parameterId = '10.0.3', levelType = 1, productTemplate = 0 } = options;
  const [discipline, ...parameter] = parameterId.split('.').map(Number);
  const product = createSection(4, 34);
  product.writeUInt16BE(productTemplate, 7);
  product.set(parameter, 9);
  product[17] = TIME_UNIT_HOUR;
  product[22] = levelType;

  const message = Buffer.concat([
    Buffer.from('GRIB'.padEnd(16, '\0')),
    createSection(1, 21),
    createGridSection(options),
    product,
    ...createDataSections(options),
    Buffer.from('7777'),
  ]);
  message.set([discipline, 2], 6);
  message.writeUInt32BE(message.length, 12);
  return message;
}

/** Returns a copy of a message from `createGribMessage`, which is of hour 0. */
export function copyAtForecastHour(message, forecastHour) {
  const copy = Buffer.from(message);
  copy.writeUInt32BE(forecastHour, FORECAST_HOUR_OFFSET);
  return copy;
}
