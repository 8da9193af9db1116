import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCoordinates } from '@domain/coordinateText';
import { InputError } from '@domain/InputError';
import { parseWaypointText } from '@/import-export/parsing/parseWaypointText';

const FUZZ_OPTIONS = { seed: 20270107, numRuns: 1000 };
const VALID_TEXTS = {
  gpx: '<?xml version="1.0"?><gpx><wpt lat="27.5" lon="-82.5"><name>A &amp; B</name><desc><![CDATA[x]]></desc></wpt><wpt lat="1" lon="2"/></gpx>',
  csv: 'Title\nName,Lat,Lat Min,Lon,Lon Min,Notes\n"A, B",27,30.5,-82,45.1,"x\ny"\nC,28,1.5,-83,2.5,\n',
};
const FRAGMENTS = [
  '',
  '"',
  "'",
  ',',
  ';',
  '\n',
  '<',
  '>',
  '/',
  '&',
  '&#',
  ']]>',
  '<!--',
  '-',
  '.',
  'e9',
  '999',
  'W',
  '\0',
  '\ud83d',
];

function parseOrReject(text, format) {
  try {
    return parseWaypointText(text, format).waypoints;
  } catch (error) {
    if (error instanceof InputError) return [];
    throw error;
  }
}

test.each(['gpx', 'csv'])('corrupted %s gives valid waypoints or an InputError', (format) => {
  const editArbitrary = fc.tuple(
    fc.nat(VALID_TEXTS[format].length),
    fc.nat(4),
    fc.constantFrom(...FRAGMENTS),
  );
  const property = fc.property(fc.array(editArbitrary, { maxLength: 4 }), (edits) => {
    const text = edits.reduce(
      (current, [index, removedCount, fragment]) =>
        current.slice(0, index) + fragment + current.slice(index + removedCount),
      VALID_TEXTS[format],
    );
    const invalidWaypoints = parseOrReject(text, format).filter(
      ({ name, lat, lon }) => !(name && Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
    );
    expect(invalidWaypoints).toEqual([]);
  });
  fc.assert(property, FUZZ_OPTIONS);
});

const getMinutes = (degrees) => ((Math.abs(degrees) % 1) * 60).toFixed(4);

// Each notation maps column titles to the cells of a position.
const NOTATIONS = [
  ({ lat, lon }) => ({ Latitude: lat.toFixed(4), Longitude: lon.toFixed(4) }),
  (position) => ({ Position: formatCoordinates(position) }),
  ({ lat, lon }) => ({
    'Lat Deg': String(Math.trunc(Math.abs(lat))),
    'Lat Min': getMinutes(lat),
    'N/S': lat < 0 ? 'S' : 'N',
    'Lon Deg': String(Math.trunc(Math.abs(lon))),
    'Lon Min': getMinutes(lon),
    'E/W': lon < 0 ? 'W' : 'E',
  }),
];

test('a position is the same in any notation, column order, delimiter and decimal mark', () => {
  const createDegreesArbitrary = (max) =>
    fc.integer({ min: -max * 1e4, max: max * 1e4 }).map((steps) => steps / 1e4);
  const fileArbitrary = fc.record({
    lat: createDegreesArbitrary(90),
    lon: createDegreesArbitrary(179),
    formatCells: fc.constantFrom(...NOTATIONS),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    decimalMark: fc.constantFrom('.', ','),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
  });
  const property = fc.property(
    fileArbitrary,
    ({ lat, lon, formatCells, delimiter, decimalMark, order }) => {
      const entries = Object.entries({ Name: 'A, B; C', ...formatCells({ lat, lon }) });
      const columns = order.map((index) => entries[index]).filter(Boolean);
      const rows = [
        columns.map(([title]) => title),
        columns.map(([, cell]) => cell.replaceAll('.', decimalMark)),
      ];
      expect(parseWaypointText(Papa.unparse(rows, { delimiter }), 'csv').waypoints).toMatchObject([
        { name: 'A, B; C', lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
      ]);
    },
  );
  fc.assert(property, FUZZ_OPTIONS);
});
