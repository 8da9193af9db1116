import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCoordinates } from '@domain/text/coordinateText';
import { parseWaypointText } from '@/import-export/importing/readImportFile';

const readCsvText = (text) => parseWaypointText(text, 'csv');
const EXPECTED_WAYPOINTS = [
  {
    name: 'Reef',
    lat: expect.closeTo(27.51, 9),
    lon: expect.closeTo(-82.76, 9),
    isLonUnsigned: false,
  },
];

test.each([
  ['semicolons and decimal commas', 'Name;Lat;Lon\r\nReef;27,510;-82,760\r\n'],
  ['tabs and carriage returns', 'Name\tLat\tLon\rReef\t27.51\t-82.76'],
  ['pipes and padding', 'Name | Lat | Lon\n Reef | 27.51 | -82.76 '],
  ['quoted decimal commas', '\ufeff"Name","Lat","Lon"\nReef,"27,51","-82,76"'],
  ['a separator hint', 'sep=;\nName;Lat;Lon\nReef;27.51;-82.76'],
  ['another order and case', 'LONGITUDE,Waypoint_Name,LATITUDE\n-82.76,Reef,27.51'],
  [
    'titles and empty rows',
    'GPS numbers\nLong Key, lat/long\n,,\n\nSpot,Lat,Lng\n , ,\nReef,27.51,-82.76\n\n',
  ],
  ['a trailing separator', 'Name,Lat,Lon\nReef,27.51,-82.76,'],
  ['X and Y', 'X,Y,Fishing Spot\n-82.76,27.51,Reef'],
  ['projected X and Y beside degrees', 'X,Y,Name,Lat_DD,Long_DD\n512000,3040000,Reef,27.51,-82.76'],
  ['a Long Name column', 'Long Name,LATDEC,LONDEC\nReef,27.51,-82.76'],
  ['a Location column of names', 'Location,Lat,Lon\nReef,27.51,-82.76'],
  ['accounting negatives', 'Name,Lat,Lon\nReef,27.51,(82.76)'],
  ['symbols', 'Name,Lat,Lon\nReef,27°30\'36"N,82°45\'36"W'],
  ['the hemisphere in the title', 'Name,Latitude (°N),Longitude (°W)\nReef,27 30.6,82 45.6'],
  ['North and West as titles', 'Name,North,West\nReef,27 30.6,82 45.6'],
  ['a sign under a west title', 'Name,Lat N,Lon W\nReef,27.51,-82.76'],
  ['a sign under an east title', 'Name,lat (degrees_north),lon (degrees_east)\nReef,27.51,-82.76'],
  ['hemisphere columns', 'Name,N/S,Lat,E/W,Lon\nReef,N,27.51,West,82.76'],
  ['minute columns', 'Name,Lat Deg,Lat Min,Lon Deg,Lon Min\nReef,27,30.6,-82,45.6'],
  ['minute columns in reverse', 'LonMin,LonDeg,LatMin,LatDeg,Name\n45.6,-82,30.6,27,Reef'],
  [
    'whole degrees with a point',
    'Name,Lat Deg,Lat Min,Lon Deg,Lon Min\nReef,27.0,30.6,-82.00,45.6',
  ],
  ['bare part titles', 'Name,Lat,Min,Sec,Dir,Lon,Min,Sec,Dir\nReef,27,30,36,N,82,45,36,W'],
  ['one-letter part titles', 'Name,lat_d,lat_m,lat_s,lon_d,lon_m,lon_s\nReef,27,30,36,-82,45,36'],
  [
    'merged title cells',
    'Name,Latitude,,,Longitude,,\n,Deg,Min,,Deg,Min,\nReef,27,30.6,N,82,45.6,W',
  ],
  [
    'a title that mentions minutes',
    'Name,Lat (decimal minutes),Lon (decimal minutes)\nReef,27 30.6,-82 45.6',
  ],
  [
    'two notations',
    'Name,Lat,Lon,Lat Decimal Minutes,Lon Decimal Minutes\nReef,27.51,-82.76,27 30.6 N,82 45.6 W',
  ],
  ['numbered part titles', 'Name,Lat 1,Lat 2,Lon 1,Lon 2\nReef,27,30.6,-82,45.6'],
  ['a running time titled Min', 'Name,Lat,Lon,Min\nReef,27.51,-82.76,45'],
  ['a county before the name', 'County Name,Deployment Name,Lat,Lon\nPinellas,Reef,27.51,-82.76'],
  ['a number before the name', 'Reef #,Reef,Lat,Lon\n1,Reef,27.51,-82.76'],
  ['titles in a comment', '#name,lat,lon\nReef,27.51,-82.76'],
  ['GPS #’s as a title', 'Name,GPS #’s\nReef,27 30.6 -82 45.6'],
  ['a qualified Position title', 'Name,Reef Position\nReef,27 30.6 -82 45.6'],
  ['an unknown spelling of longitude', 'Name,Latitude,Longatude\nReef,27.51,-82.76'],
  ['minutes after the point', 'Name,Lat (DD.MMmmm),Lon (DD.MMmmm)\nReef,27.306,-82.456'],
  ['minutes after the point in one column', 'Name,GPS (DD.MMmmm)\nReef,27.306 -82.456'],
  ['seconds after the point', 'Name,Lat DD.MMSS,Lon DD.MMSS\nReef,27.3036,-82.4536'],
  ['joined degrees and minutes', 'Name,Lat,Lon\nReef,2730.600,-8245.600'],
  ['the species found at each spot', 'Name,Lat,Lon,Species,Date\nReef,27.51,-82.76,Gag,2026-06-13'],
  ['titles in another language', 'Ort;Breite;Länge\nReef;27,51;-82,76'],
  ['a row of totals', 'Name,Lat,Lon\nReef,27.51,-82.76\nTotal,27.51,-82.76'],
  ['full-width digits', 'Name,Lat,Lon\nReef,２７．５１,-82.76'],
  ['a stray NUL character', 'Name,Latitude,Longitude\nRe\0ef,27.51,-82.76'],
  ['quotes after a space', 'Lat, Lon, Name\n"27.51", "-82.76", "Reef"'],
  ['a minus sign escaped as a formula', "Name,Lat,Lon\nReef,27.51,'-82.76"],
  ['a WKT point', 'WKT,name\n"POINT (-82.76 27.51)",Reef'],
  ['examples in the titles', 'Name,Lat (e.g. 27.5),Lon (like -82.5)\nReef,27.51,-82.76'],
  ['no header and the name first', 'Reef,27.51,-82.76'],
  ['no header and the name last', '27.51,-82.76,Reef'],
  ['no header and the longitude first', '-82.76, 27.51, "Reef", "Rocks"'],
  ['no header, a number and a depth', '7,Reef,27.51,-82.76,45'],
  ['no header and decimal commas', 'Reef;27,51;-82,76'],
  ['no header and hemispheres', 'Reef\t82 45.6 W\t27 30.6 N'],
  ['no header and one position column', 'Reef,N27 30.6 W82 45.6'],
  ['no header and a note that resembles a title', 'Reef,27.51,-82.76,Position approximate'],
  ['the longitude first in one column', 'Name,Lon/Lat\nReef,"-82.76, 27.51"'],
])('reads a file with %s', (_description, text) => {
  expect(readCsvText(text).waypoints).toMatchObject(EXPECTED_WAYPOINTS);
});

test.each([
  '27.51, -82.76',
  '27,51 -82,76',
  'N27 30.600 W82 45.600',
  '27° 30′ 36″ N, 82° 45′ 36″ W',
  '2730.600N 08245.600W',
  'lon -82.76 lat 27.51',
  'geo:27.51,-82.76',
])('reads the combined position %s', (position) => {
  expect(readCsvText(`Name,GPS Coordinates\nReef,"${position}"`).waypoints).toMatchObject(
    EXPECTED_WAYPOINTS,
  );
});

test.each([
  ['Lat,Lon\n27.5,82.5', true],
  ['Lat,Lon\n27 30 N,82 30', true],
  ['Lat (N/S),Lon (E/W)\n27.5,82.5', true],
  ['Lat,Lon (west is negative)\n27.5,82.5', true],
  ['Position\n27 30.0 82 30.0', true],
  ['Position\nlatitude 27.5 longitude 82.5', true],
  ['Lat,Lon\n27.5,+82.5', false],
  ['Lat,Lon\n27.5,82.5E', false],
  ['Lat,Lon (E)\n27.5,82.5', false],
  ['Position\n27.5N 82.5E', false],
  ['Position\n"geo:27.5,82.5"', false],
])('the longitude of %j is unsigned: %s', (text, isLonUnsigned) => {
  expect(readCsvText(text).waypoints).toMatchObject([{ lat: 27.5, lon: 82.5, isLonUnsigned }]);
});

test.each([
  ['Name,Lat,Lon\nReef,27.5,', 'The longitude is missing.'],
  ['Name,Lat,Lon\nReef,ask Bob,-82.5', '“ask Bob” isn’t a latitude.'],
  ['Name,Lat,Lon\nReef,27 61.0,-82.5', 'minutes must be less than 60'],
  ['Name,Lat,Lon\nReef,82.5 W,27.5 N', 'Latitude must be N or S.'],
  ['Name,Lat,Lon\nReef,27,5,-82,5', 'more values than there are columns'],
  ['Name,Lat,Lon,Depth,Notes\nReef,27,5,-82,5,,', 'more values than there are columns'],
  ['Name,Lat,Lon,Depth,Notes\nReef,27,5,-82,5', 'more values than there are columns'],
  ['Name,Lat,Lon,Notes\nReef, 2,27.5,-82.5', 'more values than there are columns'],
  ['Name,Lat,Min,Sec,Lon,Min,Sec\nReef,27,30,125,-82,45,0', 'seconds must be less than 60'],
  ['Name,Lat,Lat Min,Lon,Lon Min\nReef,27,,-82,30', 'The latitude has no minutes.'],
  ['Name,Lat,,,Lon,,\nReef,27,,36,-82,45,36', 'The latitude has no minutes.'],
  ['Name,Lat,Lat Min,Lon,Lon Min\nReef,27.5,12,-82,30', '“27.5 12” isn’t a latitude.'],
  ['Name,Position\nReef,near the bridge', '“near the bridge” isn’t a position.'],
])('skips the row of %j', (text, expectedReason) => {
  expect(readCsvText(text)).toMatchObject({
    waypoints: [],
    skippedEntries: [
      { label: 'Row 2', name: 'Reef', reason: expect.stringContaining(expectedReason) },
    ],
  });
});

test('numbers rows as a spreadsheet does', () => {
  const { skippedEntries } = readCsvText('Title\n\nName,Lat,Lon,Notes\nA,1.5,-2.5,"x\ny"\n\nB,,');
  expect(skippedEntries).toMatchObject([{ label: 'Row 6' }]);
});

test('warns when no column holds names', () => {
  expect(readCsvText('Hull,Lat,Lon\nTug,27.5,-82.5').warnings).toEqual([
    expect.stringContaining('titled Name'),
  ]);
});

test('asks the user to check the columns of a file with no header', () => {
  expect(readCsvText('-122.5,37.5,Reef').warnings).toEqual([
    expect.stringContaining('no column titles'),
  ]);
});

test.each([
  ['Reef,-82.5,27.5', 'Latitude and longitude seem to be swapped.'],
  ['Reef,-45.3,+166.9', 'Check the map before you import.'],
])('warns that %s is far from US waters', (row, expectedAdvice) => {
  expect(readCsvText(`Name,Lat,Lon (E)\n${row}`).warnings).toEqual([
    `1 position is far from US waters, starting with “Reef”. ${expectedAdvice}`,
  ]);
});

test.each(['13.4,+144.6', '52.9,+173.2', '21.2,-157.9', '-14.3,-170.7', '25.7,-79.3'])(
  'does not warn about %s',
  (position) => {
    expect(readCsvText(`Name,Lat,Lon\nReef,${position}`).warnings).toEqual([]);
  },
);

test.each([
  ['Name,Lat (deg min),Lon (deg min)\nReef,27.306,-82.456', 'angleNotation'],
  ['Name,Lat,,,Lon,,\nReef,27,30,75,-82,45,20', 'subminuteUnit'],
])('%j leaves %s open', (text, formatName) => {
  expect(readCsvText(text).questions).toMatchObject([{ formatName }]);
});

test('warns that whole degrees may lack their minutes', () => {
  expect(readCsvText('Name,Lat,Lon,A,B\nReef,27,-82,30.6,45.6').warnings).toEqual([
    expect.stringContaining('whole degrees'),
  ]);
});

test('ignores titles that repeat at a page break', () => {
  expect(readCsvText('Name,Lat,Lon\nA,27.5,-82.5\nName,Lat,Lon\nB,27.6,-82.6')).toMatchObject({
    waypoints: [{ name: 'A' }, { name: 'B' }],
    skippedEntries: [],
  });
});

test('reports a position above the titles', () => {
  expect(readCsvText('A,27.5,-82.5\nName,Lat,Lon\nB,27.6,-82.6').skippedEntries).toMatchObject([
    { label: 'Row 1' },
  ]);
});

test('keeps a numeric name as text', () => {
  expect(readCsvText('Name,Lat,Lon\n007,1.5,-2.5').waypoints[0].name).toBe('007');
});

test('removes the apostrophe that escapes a formula', () => {
  expect(readCsvText("Name,Lat,Lon\n'=1+1,1.5,-2.5").waypoints[0].name).toBe('=1+1');
});

test.each([
  ['Depth (ft),Comments', '62,Rocks', { depthFt: 62, note: 'Rocks' }],
  ['Depth (m)', '-30.48', { depthFt: 100 }],
  ['Depth (mtrs)', '30.48', { depthFt: 100 }],
  ['Depth (fa)', '10', { depthFt: 60 }],
  ['Depth to top,Bottom depth', '40,62', { depthFt: 62 }],
  ['Depth,Sounding Type', '10,Fathoms and tenths', { depthFt: 60 }],
  ['Depth', '60-70', { depthFt: undefined, note: 'Depth: 60-70' }],
  [
    'Icon,Color,Folder,Favorite',
    'Wreck,Red,Offshore,yes',
    { symbol: 'wreck', color: 'red', group: 'Offshore', isFavorite: true },
  ],
])('reads %s of %s', (titles, cells, expectedFields) => {
  expect(readCsvText(`Name,Lat,Lon,${titles}\nA,27.5,-82.5,${cells}`).waypoints).toMatchObject([
    expectedFields,
  ]);
});

test('reads quoted cells that span chunks', () => {
  const indexes = Array.from({ length: 3000 }, (_, index) => index);
  const rows = indexes.map((index) => `1.5,-2.5,"a,""b""\r\n${index}"`);
  const { waypoints } = readCsvText(['Lat,Lon,Notes', ...rows].join('\r\n'));
  expect(waypoints.map(({ note }) => note)).toEqual(indexes.map((index) => `a,"b"\n${index}`));
});

test.each([
  ['no header and two plausible orders', 'Reef,38.5,-28.6', /which columns hold the position/],
  [
    'no header and three decimal columns',
    'Reef,27.5,-82.5,45.5',
    /which columns hold the position/,
  ],
  ['no header and no signs', 'Redfish,8.2,95.5', /Add a first row with titles/],
  ['no header and split angles', 'Reef,N,27,30.6,W,82,45.6', /Add a first row with titles/],
  ['an early unclosed quote', `Lat,Lon\n"${'1,2\n'.repeat(100_000)}`, /Row 2 has a stray/],
  ['too many rows', `Lat,Lon\n${'1.5,2.5\n'.repeat(101_000)}`, /more than 100,000 entries/],
  ['only a header', 'Name,Lat,Lon\n', /nothing under them/],
  ['an unclosed quote', 'Name,Lat,Lon\nA,1,2\n"B,3,4\nC,5,6', /Row 3 has a stray quotation mark/],
])('rejects a file with %s', (_description, text, expectedMessage) => {
  expect(() => readCsvText(text)).toThrow(expectedMessage);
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
      fc.pre(lat !== 0 || lon !== 0);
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
  fc.assert(property, { seed: 1, numRuns: 100 });
});
