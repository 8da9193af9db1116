import { decodeGribFields } from '@functions/providers/nomads/decodeGribFields';
import { copyAtForecastHour, createGribMessage } from '@tests/support/gribMessage';

const GRID_SECTION_OFFSET = 37;
const rows = [
  [1, null, 3],
  [4, 5, null],
];

function decodeValues(options) {
  return [...decodeGribFields(createGribMessage(options))[0].values];
}

test('decodes the parameter and grid of a field', () => {
  const message = createGribMessage({ rows, firstLat: -14.5, firstLon: 189 });

  expect(decodeGribFields(message)).toMatchObject([
    {
      parameterId: '10.0.3',
      levelType: 1,
      columnCount: 3,
      rowCount: 2,
      firstLat: -14.5,
      firstLon: 189,
      latStepDeg: 0.25,
      lonStepDeg: 0.25,
    },
  ]);
});

test('reports a negative latitude step for rows from north to south', () => {
  expect(decodeGribFields(createGribMessage({ rows, scanMode: 0 }))[0].latStepDeg).toBe(-0.25);
});

test('assigns packed values only to the cells of the bitmap', () => {
  expect(decodeValues({ rows, bitCount: 3 })).toEqual([1, NaN, 3, 4, 5, NaN]);
});

test.each([
  [-2, 1, -0.8],
  [3, -1, 540],
])('applies binary scale %d and decimal scale %d', (binaryScale, decimalScale, expected) => {
  const [value] = decodeValues({ rows: [[8]], referenceValue: -10, binaryScale, decimalScale });

  expect(value).toBeCloseTo(expected);
});

test('decodes zero bits per value as a constant field', () => {
  expect(decodeValues({ rows: [[0, 0]], referenceValue: 7, bitCount: 0 })).toEqual([7, 7]);
});

test('decodes 32-bit values as unsigned', () => {
  expect(decodeValues({ rows: [[2 ** 31]], bitCount: 32 })).toEqual([2 ** 31]);
});

test('decodes concatenated messages in order', () => {
  const messages = ['0.2.2', '0.2.3'].map((parameterId) =>
    createGribMessage({ rows, parameterId }),
  );

  const fields = decodeGribFields(Buffer.concat(messages));

  expect(fields.map((field) => field.parameterId)).toEqual(['0.2.2', '0.2.3']);
});

test.each([
  ['JPEG 2000 packing', createGribMessage({ rows, packingTemplate: 40 }), 'packing template 40'],
  ['a Lambert grid', createGribMessage({ rows, gridTemplate: 30 }), 'grid template 30'],
  ['columns from east to west', createGribMessage({ rows, scanMode: 0x80 }), 'scan mode 128'],
  ['a truncated message', createGribMessage({ rows }).subarray(0, -1), 'truncated'],
  ['empty input', new Uint8Array(), 'truncated'],
  ['HTML', Buffer.from('<html>Data file is not present</html>'), 'no edition 2 message'],
])('rejects %s', (_name, bytes, expectedMessage) => {
  expect(() => decodeGribFields(bytes)).toThrow(`Invalid GRIB2: ${expectedMessage}`);
});

test('rejects a constant field that declares billions of points', () => {
  const message = createGribMessage({ rows: [[0]], bitCount: 0 });
  message.writeUInt32BE(4e9, GRID_SECTION_OFFSET + 6);
  message.writeUInt32BE(4e9, GRID_SECTION_OFFSET + 30);

  expect(() => decodeGribFields(message)).toThrow('value count 4000000000 exceeds');
});

test('unpacks only the selected fields', () => {
  const bytes = Buffer.concat([
    copyAtForecastHour(createGribMessage({ rows, packingTemplate: 40 }), 1),
    copyAtForecastHour(createGribMessage({ rows }), 2),
  ]);

  const fields = decodeGribFields(bytes, ({ forecastHour }) => forecastHour === 2);

  expect(fields).toMatchObject([{ forecastHour: 2 }]);
});
