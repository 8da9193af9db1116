export const FILL_VALUE = -999;

const TAGS = { dimensions: 10, variables: 11, attributes: 12 };
const TYPES = { byte: 1, double: 6 };

function encodeIntegers(...integers) {
  return Buffer.from(Uint32Array.from(integers).buffer).swap32();
}

function encodeDoubles(values) {
  return Buffer.from(Float64Array.from(values).buffer).swap64();
}

function padToWord(bytes) {
  return Buffer.concat([bytes], Math.ceil(bytes.length / 4) * 4);
}

function encodeName(name) {
  return Buffer.concat([encodeIntegers(name.length), padToWord(Buffer.from(name))]);
}

function encodeHeader(axes, variables, dataOffset) {
  const parts = [Buffer.from('CDF\x01'), encodeIntegers(0, TAGS.dimensions, axes.length)];
  for (const [name, values] of axes) parts.push(encodeName(name), encodeIntegers(values.length));
  parts.push(encodeIntegers(0, 0, TAGS.variables, variables.length));
  for (const { name, axisIndexes, type, data } of variables) {
    parts.push(encodeName(name), encodeIntegers(axisIndexes.length, ...axisIndexes));
    parts.push(encodeIntegers(TAGS.attributes, 1), encodeName('_FillValue'));
    parts.push(encodeIntegers(TYPES.double, 1), encodeDoubles([FILL_VALUE]));
    parts.push(encodeIntegers(type, data.length, dataOffset));
    dataOffset += data.length;
  }
  return Buffer.concat(parts);
}

function encodeVariable(name, values, axisIndexes) {
  return values instanceof Uint8Array
    ? { name, axisIndexes, type: TYPES.byte, data: padToWord(Buffer.from(values)) }
    : { name, axisIndexes, type: TYPES.double, data: encodeDoubles(values) };
}

/** Creates a loopback reply with a griddap NetCDF file. A `Uint8Array` becomes a byte variable. */
export function createNetcdfResponse({ timesMs, lats, lons, ...valuesByName }) {
  const axes = [
    ['time', timesMs.map((timeMs) => timeMs / 1000)],
    ['latitude', lats],
    ['longitude', lons],
  ];
  const variables = [
    ...axes.map(([name, values], axisIndex) => encodeVariable(name, values, [axisIndex])),
    ...Object.entries(valuesByName).map(([name, values]) =>
      encodeVariable(name, values, [0, 1, 2]),
    ),
  ];
  const header = encodeHeader(axes, variables, encodeHeader(axes, variables, 0).length);
  return { body: Buffer.concat([header, ...variables.map((variable) => variable.data)]) };
}
