import { utils, write } from '@e965/xlsx';
import { parseEncWorkbook } from '../../../scripts/wrecks/enc';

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
