import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCoordinates } from '@domain/text/coordinateText';
import { parseWaypointText } from '@/import-export/parsing/parseWaypointText';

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
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
