import { utils, write } from '@e965/xlsx';
import Papa from 'papaparse';
import { parseAwoisCsv } from '../../../scripts/wrecks/awois';
import { parseEncWorkbook } from '../../../scripts/wrecks/enc';
import { parseFwcDeployments } from '../../../scripts/wrecks/fwc';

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

function parseEncRow(cells = {}) {
  const row = {
    vesslterms: '',
    feature_type: 'Wrecks - Submerged, dangerous',
    latdec: 40.25,
    londec: -73.5,
    depth: 10,
    ...cells,
  };
  const workbook = utils.book_new(utils.json_to_sheet([row]));
  return parseEncWorkbook(write(workbook, { bookType: 'xls', type: 'buffer' }))[0];
}

function parseFwcRow(fields = {}) {
  const row = {
    DeployID: 'XX0001',
    Name: 'Gray Tern Reef',
    MatCat: 'Vessel',
    MatDescrip: "Tugboat 90'",
    Lat_DD: 27.5,
    Long_DD: -83.1,
    Depth: 85,
    DDate: 19940612,
    LocAccuracy: 3,
    ...fields,
  };
  return parseFwcDeployments([row])[0];
}

describe('AWOIS', () => {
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
});

describe('ENC extract', () => {
  test('a row becomes a wreck whose id is its position', () => {
    expect(parseEncRow()).toEqual({
      id: 'enc-40.25_-73.5',
      lat: 40.25,
      lon: -73.5,
      type: 'Submerged wreck, dangerous to navigation',
      leastDepthFt: 32.8,
      source: 'NOAA nautical charts',
    });
  });

  test('the depth is in meters even where the sounding type says feet', () => {
    const wreck = parseEncRow({ sounding_type: 'Wire-drag clearance, feet/fathoms' });
    expect(wreck.leastDepthFt).toBe(32.8);
  });

  test('a notice number is not a name', () => {
    expect(parseEncRow({ vesslterms: 'CGD5 123-45' }).name).toBeUndefined();
  });
});

describe('FWC', () => {
  test('a vessel deployment has a depth to the seabed', () => {
    expect(parseFwcRow()).toEqual({
      id: 'fwc-XX0001',
      name: 'Gray Tern Reef',
      lat: 27.5,
      lon: -83.1,
      type: "Tugboat 90'",
      yearSunk: 1994,
      seabedDepthFt: 85,
      positionQuality: 'high',
      source: 'Florida Fish and Wildlife Conservation Commission',
    });
  });

  test('a depth or date of 0 is unknown', () => {
    expect(parseFwcRow({ Depth: 0, DDate: 0 })).toMatchObject({
      seabedDepthFt: undefined,
      yearSunk: undefined,
    });
  });

  test('other reef materials are not wrecks', () => {
    expect(parseFwcRow({ MatCat: 'Concrete' })).toBeUndefined();
  });
});
