import { parseWaypointText } from '@/import-export/parsing/parseWaypointText';

const parseCsv = (text) => parseWaypointText(text, 'csv');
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
  expect(parseCsv(text).waypoints).toMatchObject(EXPECTED_WAYPOINTS);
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
  expect(parseCsv(`Name,GPS Coordinates\nReef,"${position}"`).waypoints).toMatchObject(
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
  expect(parseCsv(text).waypoints).toMatchObject([{ lat: 27.5, lon: 82.5, isLonUnsigned }]);
});

test.each([
  ['Name,Lat,Lon\nReef,27.5,', 'The longitude is missing.'],
  ['Name,Lat,Lon\nReef,n/a,-82.5', '“n/a” isn’t a latitude.'],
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
  ['Name,Lat 1,Lat 2,Lon 1,Lon 2\nReef,27,30.6,-82,45.6', 'Title them Lat Min and Lon Min.'],
  ['Name,Position\nReef,near the bridge', '“near the bridge” isn’t a position.'],
])('skips the row of %j', (text, expectedReason) => {
  expect(parseCsv(text)).toMatchObject({
    waypoints: [],
    skippedEntries: [
      { label: 'Row 2', name: 'Reef', reason: expect.stringContaining(expectedReason) },
    ],
  });
});

test('numbers rows as a spreadsheet does', () => {
  const { skippedEntries } = parseCsv('Title\n\nName,Lat,Lon,Notes\nA,1.5,-2.5,"x\ny"\n\nB,,');
  expect(skippedEntries).toMatchObject([{ label: 'Row 6' }]);
});

test('warns when no column holds names', () => {
  expect(parseCsv('Vessel,Lat,Lon\nTug,1.5,-2.5').warnings).toEqual([
    expect.stringContaining('titled Name'),
  ]);
});

test('says how the columns of a file with no header were read', () => {
  expect(parseCsv('-122.5,37.5,Reef').warnings).toEqual([
    expect.stringContaining('read as Longitude, Latitude, Name.'),
  ]);
});

test('reports a header that it does not recognize as a skipped row', () => {
  expect(parseCsv('Ort;Breite;Länge\nReef;27,51;-82,76')).toMatchObject({
    waypoints: EXPECTED_WAYPOINTS,
    skippedEntries: [{ label: 'Row 1' }],
  });
});

test('keeps a numeric name as text', () => {
  expect(parseCsv('Name,Lat,Lon\n007,1.5,-2.5').waypoints[0].name).toBe('007');
});

test('removes the apostrophe that escapes a formula', () => {
  expect(parseCsv("Name,Lat,Lon\n'=1+1,1.5,-2.5").waypoints[0].name).toBe('=1+1');
});

test('puts comments and the depth in the note', () => {
  const [waypoint] = parseCsv('Name,Lat,Lon,Depth (ft),Comments\nA,1.5,-2.5,62,Rocks').waypoints;
  expect(waypoint.note).toBe('Rocks\nDepth (ft): 62');
});

test('reads quoted cells that span chunks', () => {
  const indexes = Array.from({ length: 20_000 }, (_, index) => index);
  const rows = indexes.map((index) => `1.5,-2.5,"a,""b""\r\n${index}"`);
  const { waypoints } = parseCsv(['Lat,Lon,Notes', ...rows].join('\r\n'));
  expect(waypoints.map(({ note }) => note)).toEqual(indexes.map((index) => `a,"b"\n${index}`));
});

test.each([
  ['no header and two plausible orders', 'Reef,38.5,-28.6', /more than one value could be/],
  ['no header and three decimal columns', 'Reef,27.5,-82.5,45.5', /more than one value could be/],
  ['no header and no signs', 'Redfish,8.2,95.5', /Add a first row with titles/],
  ['no header and split angles', 'Reef,N,27,30.6,W,82,45.6', /Add a first row with titles/],
  ['an early unclosed quote', `Lat,Lon\n"${'1,2\n'.repeat(4_000_000)}`, /Row 2 has a stray/],
  ['too many rows', `Lat,Lon\n${'1.5,2.5\n'.repeat(100_001)}`, /more than 100,000 waypoints/],
  ['only a header', 'Name,Lat,Lon\n', /no waypoints/],
  ['an unclosed quote', 'Name,Lat,Lon\nA,1,2\n"B,3,4\nC,5,6', /Row 3 has a stray quotation mark/],
])('rejects a file with %s', (_description, text, expectedMessage) => {
  expect(() => parseCsv(text)).toThrow(expectedMessage);
});
