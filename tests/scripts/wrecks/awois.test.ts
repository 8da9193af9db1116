import Papa from 'papaparse';
import { parseAwoisCsv } from '../../../scripts/wrecks/awois';

function parseAwoisRow(cells = {}) {
  const row = {
    RECRD: 7,
    VESSLTERMS: 'GRAY TERN',
    FEATURE_TYPE: 'Wreck - Submerged, nondangerous',
    LATDEC: 27.512344,
    LONDEC: -83.1,
    GP_QUALITY: 'Med',
    DEPTH: 60,
    SOUNDING_TYPE: 'Feet and tenths',
    YEARSUNK: 1942,
    HISTORY: 'Survey note.\r\nCall 555-0100.',
    ...cells,
  };
  return parseAwoisCsv(Buffer.from(Papa.unparse([row]), 'latin1'))[0];
}

test('a row becomes a wreck without its survey notes', () => {
  expect(parseAwoisRow()).toEqual({
    id: 'awois-7',
    name: 'Gray Tern',
    lat: 27.51234,
    lon: -83.1,
    type: 'Submerged wreck',
    yearSunk: 1942,
    leastDepthFt: 60,
    positionQuality: 'medium',
    source: 'NOAA AWOIS',
  });
});

test.each([
  [10, 'Meters and tenths', 32.8],
  [9.5, 'Fathoms and tenths', 57],
  [45, 'Wire-drag clearance, feet', 45],
])('a depth of %d in "%s" is %d ft', (DEPTH, SOUNDING_TYPE, expectedFt) => {
  expect(parseAwoisRow({ DEPTH, SOUNDING_TYPE }).leastDepthFt).toBe(expectedFt);
});

test.each([0, '', -3, 12402])('a depth of %j ft is unknown', (DEPTH) => {
  expect(parseAwoisRow({ DEPTH }).leastDepthFt).toBeUndefined();
});

test('a depth with no unit is unknown', () => {
  expect(parseAwoisRow({ SOUNDING_TYPE: '' }).leastDepthFt).toBeUndefined();
});

test.each(['UNKNOWN', 'UNKOWN', 'UNKNWON', 'WRECK', 'WRECKS', 'OBSTRUCTION', 'BARGE', ' '])(
  'the placeholder "%s" is not a name',
  (VESSLTERMS) => {
    expect(parseAwoisRow({ VESSLTERMS }).name).toBeUndefined();
  },
);

test.each([
  ['USS BUNKER', 'USS Bunker'],
  ["F/V ST. ELMO'S FIRE III", "F/V St. Elmo's Fire III"],
])('"%s" is written "%s"', (VESSLTERMS, expectedName) => {
  expect(parseAwoisRow({ VESSLTERMS }).name).toBe(expectedName);
});

test('a file with other columns is rejected with the name of a missing one', () => {
  expect(() => parseAwoisCsv(Buffer.from('name,lat\nTern,27'))).toThrow('LATDEC');
});
