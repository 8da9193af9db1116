import fc from 'fast-check';
import { decodeTile } from '@domain/conditions/tileCodec';
import { InputError } from '@domain/InputError';
import { parseCoordinateText } from '@domain/text/coordinateText';
import { parseDecimalText } from '@domain/text/decimalText';
import { parseLengthIn, parseWeightLb } from '@domain/text/measurementText';
import { decodeGribFields } from '@functions/providers/nomads/decodeGribFields';
import { extractZoneForecast } from '@functions/providers/nws/extractZoneForecast';
import { createDeflateBomb } from '@tests/import-export/createZipBomb';
import { createGribMessage } from '@tests/support/gribMessage';
import { createBody, wrapBody, wrapDeflatedBody } from '@tests/support/tileBytes';
import { IMPORT_TARGETS } from './importTargets';
import { corruptBytes, createTextInputs } from './inputs';

const isInputError = (error) => error instanceof InputError;
const isPosition = ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

const GRIB_MESSAGE = createGribMessage({
  rows: [
    [1, null, 3],
    [4, 5, null],
  ],
});

/** A constant field takes no bytes per value, so a small file can declare any number of values. */
function createGribBomb() {
  const message = createGribMessage({ rows: Array(300).fill(Array(300).fill(0)), bitCount: 0 });
  return Buffer.concat(Array(5000).fill(message));
}

/** The body inflates to 512 MB, but the header declares 100 bytes. */
function createTileBomb() {
  return wrapDeflatedBody(createDeflateBomb(512), 100);
}

/** Each parser must return a valid result or throw an expected error, whatever its input. */
export const FUZZ_TARGETS = {
  coordinates: {
    ...createTextInputs({
      validTexts: [
        '27.5, -82.5',
        "N27°30.000' W082°30.000'",
        '27 30 00 N 82 30 00 W',
        'https://maps.example/?q=27.5,-82.5',
      ],
      fragments: ['27', '181', ' ', 'deg', '&q=1', '!3d1', ...'.,;-°\'"NSEW'],
      longTextPrefixes: ['', 'https://maps.example/?q=', 'geo:'],
    }),
    parseInput: parseCoordinateText,
    isValidResult: (position) => position === null || isPosition(position),
    isExpectedError: isInputError,
  },
  numbers: {
    ...createTextInputs({
      validTexts: ['8.2', '-1,234.5', '1 200,5'],
      fragments: ['0', '9', ',000', '.000', ' 000', ...'.,- e'],
      longTextPrefixes: ['', '1', '1.'],
    }),
    parseInput: parseDecimalText,
    isValidResult: (number) => number === null || Number.isFinite(number),
    isExpectedError: isInputError,
  },
  measurements: {
    ...createTextInputs({
      validTexts: ['8 lb 4 oz', '27 1/2"', '4\'-2½"', '3,5 kg'],
      fragments: ['0', '9', 'lb', ' and', '½', ...'.,-/ "\''],
      longTextPrefixes: ['', '8 lb '],
    }),
    parseInput: (text) => parseWeightLb(text, 'imperial') ?? parseLengthIn(text, 'metric'),
    isValidResult: (value) => value === null || (value > 0 && value <= 2000),
    isExpectedError: isInputError,
  },
  zoneText: {
    ...createTextInputs({
      validTexts: [
        'GMZ830-850>853-072100-\nBay-\n\n...GALE...\n\n.TODAY...Calm.\n.FRI...Rough.\n$$',
      ],
      fragments: ['GMZ830-\n', '830-', '$$', '...', '\n.A', '\n ', ...'\n .>-'],
      longTextPrefixes: ['', 'GMZ830-', 'GMZ830-072100-\n\n...A', 'GMZ830-072100-\n\n.A'],
    }),
    parseInput: (text) => extractZoneForecast(text, 'GMZ830'),
    isValidResult: (forecast) => forecast === null || forecast.periods.every(({ name }) => name),
    isExpectedError: () => false,
  },
  ...IMPORT_TARGETS,
  grib: {
    arbitrary: corruptBytes(GRIB_MESSAGE),
    generateLargeInputs: () => [createGribBomb(), Buffer.concat(Array(20_000).fill(GRIB_MESSAGE))],
    parseInput: decodeGribFields,
    isValidResult: (fields) =>
      fields.every(({ values, rowCount, columnCount }) => values.length === rowCount * columnCount),
    isExpectedError: (error) => error.message.startsWith('Invalid GRIB2: '),
  },
  tiles: {
    arbitrary: fc
      .oneof(
        corruptBytes(createBody(2, [1, 1, 1, 1])),
        fc.uint8Array({ maxLength: 12 }).map((valueBytes) => createBody(2, valueBytes)),
      )
      .map((body) => wrapBody(body)),
    generateLargeInputs: () => [createTileBomb()],
    parseInput: decodeTile,
    isValidResult: ({ values, timesMs, rowCount, columnCount }) =>
      Object.values(values).every(
        ({ length }) => length === timesMs.length * rowCount * columnCount,
      ),
    isExpectedError: (error) => error.message.startsWith('Invalid tile: '),
  },
};
