import { strToU8, zipSync } from 'fflate';
import { runStepsSync } from '@domain/steps';
import {
  readImportFile,
  readSourceEntries,
  readWaypointFile,
} from '@/import-export/importing/readImportFile';
import { chooseRole } from '@/import-export/tables/tableLayout';
import { createCsvFile, createFile, createNumberedCsvFile, loadFixtureFile } from '../importFile';

function buildExpectedWaypoint(name, lat, lon) {
  return { name, lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) };
}

const TWIN_LEDGES = buildExpectedWaypoint('Twin Ledges', 27.602, -83.09);
const CULVERTS = buildExpectedWaypoint('Culverts', 27.7, -83.21);
const ACCENTED_WAYPOINTS = [
  { ...TWIN_LEDGES, name: 'Captain’s Ledge' },
  { ...CULVERTS, name: 'Peñasco' },
];
const PLACEMARKS = [
  { ...TWIN_LEDGES, note: '62 ft', group: 'Offshore' },
  { ...CULVERTS, group: 'Offshore' },
];

async function readFixtureAsWest(name) {
  const source = await readImportFile(loadFixtureFile(name));
  return runStepsSync(readSourceEntries(source, { formats: { lonHemisphere: 'W' } }));
}

test.each([
  ['windows-1252.csv', ACCENTED_WAYPOINTS],
  ['utf-16.txt', ACCENTED_WAYPOINTS],
  ['iso-8859-1.gpx', [buildExpectedWaypoint('Bajo Peñón', 18.52, -66.1)]],
  ['placemarks.kml', PLACEMARKS],
  ['placemarks.kmz', PLACEMARKS],
  [
    'reef-list.xlsx',
    [
      { ...TWIN_LEDGES, depthFt: 62 },
      { ...buildExpectedWaypoint('Slab Pile', 27.8, -83), depthFt: 44 },
    ],
  ],
  ['lowrance-v3.usr', [TWIN_LEDGES, CULVERTS]],
  ['lowrance-v4.usr', [TWIN_LEDGES, CULVERTS]],
  ['humminbird.hwr', [{ ...TWIN_LEDGES, name: 'Ledges' }, CULVERTS]],
  ['waypoint-depth.gpx', [{ ...TWIN_LEDGES, depthFt: expect.closeTo(62, 1) }]],
  [
    'raytech-with-route.csv',
    [TWIN_LEDGES, CULVERTS].map((waypoint) => ({
      ...waypoint,
      depthFt: undefined,
      note: undefined,
    })),
  ],
])('reads %s without the help of its name', async (name, expectedWaypoints) => {
  const { waypoints, questions } = await readWaypointFile({ ...loadFixtureFile(name), name: '' });
  expect(waypoints).toMatchObject(expectedWaypoints);
  expect(questions).toEqual([]);
});

describe('a Dir column that holds headings', () => {
  test('does not answer whether longitudes are west or east', async () => {
    const { questions } = await readWaypointFile(loadFixtureFile('heading-column.csv'));
    expect(questions).toMatchObject([{ formatName: 'lonHemisphere' }]);
  });

  test('gives three spots off New Jersey after the answer west', async () => {
    expect((await readFixtureAsWest('heading-column.csv')).waypoints).toMatchObject([
      { lat: 40.1225, lon: -73.945 },
      { lat: 40.04, lon: -73.99 },
      { lat: 40.15, lon: -73.7 },
    ]);
  });
});

test('reads a whole column as thousandths of a minute, also where zeros were dropped', async () => {
  const { waypoints } = await readFixtureAsWest('split-thousandths.csv');
  expect(waypoints.map(({ lat }) => ((lat - 27) * 60).toFixed(3))).toEqual([
    '36.120',
    '36.050',
    '36.075',
  ]);
});

test('warns about a second list beside the first', async () => {
  expect(await readWaypointFile(loadFixtureFile('side-by-side.csv'))).toMatchObject({
    waypoints: [{ name: 'A' }, { name: 'C' }],
    warnings: [expect.stringContaining('Column F is also titled “Lat”')],
  });
});

test('reads the second list once its columns are chosen', async () => {
  const source = await readImportFile(loadFixtureFile('side-by-side.csv'));
  const readEntries = (choices) => runStepsSync(readSourceEntries(source, choices));
  let choices = {};
  for (const [role, columnIndex] of Object.entries({ name: 4, lat: 5, lon: 6 })) {
    choices = chooseRole(choices, readEntries(choices).layout, columnIndex, role);
  }
  expect(readEntries(choices).waypoints).toMatchObject([
    { name: 'B', lat: 27.5, lon: -83.5 },
    { name: 'D', lat: 27.2, lon: -83.5 },
  ]);
});

test('the answer east leaves an unsigned longitude positive', async () => {
  const source = await readImportFile(createCsvFile('Guam,13.4,144.6'));
  const { waypoints } = runStepsSync(
    readSourceEntries(source, { formats: { lonHemisphere: 'E' } }),
  );
  expect(waypoints).toMatchObject([{ lon: 144.6, isLonUnsigned: false }]);
});

test('does not read a catch log as waypoints', async () => {
  await expect(readWaypointFile(loadFixtureFile('catch-log.csv'))).rejects.toThrow('lists catches');
});

test('does not read a catch log as waypoints when its species title is unknown', async () => {
  const file = createFile('log.csv', 'Date,What,Weight,Lat,Lon\n2026-06-13,Snook,8,27.5,-82.5');
  await expect(readWaypointFile(file)).rejects.toThrow('lists catches');
});

test('reads big-endian UTF-16 GPX', async () => {
  const text = '\ufeff<gpx><wpt lat="1" lon="2"><name>Peña 🐟</name></wpt></gpx>';
  const file = createFile('marks.gpx', Buffer.from(text, 'utf16le').swap16());
  expect((await readWaypointFile(file)).waypoints).toMatchObject([{ name: 'Peña 🐟' }]);
});

test('refuses a file over 20 MB without reading it', async () => {
  const file = { name: 'marks.gpx', sizeBytes: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };
  await expect(readImportFile(file)).rejects.toThrow('larger than 20 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['USERDATA.ADM', Uint8Array.of(0, 0, 255), /Garmin.*GPX/],
  ['list.numbers', Uint8Array.of(0, 0, 255), /spreadsheet.*CSV/],
  ['unknown.bin', Uint8Array.of(0, 0, 255), /export your waypoints as GPX/],
  ['marks.zip', zipSync({ 'marks.gpx': strToU8('<gpx/>') }), /Unzip it/],
])('says what to choose instead of %s', async (name, bytes, expectedMessage) => {
  await expect(readImportFile(createFile(name, bytes))).rejects.toThrow(expectedMessage);
});

test('reports increasing progress up to 1', async () => {
  const fractions = [];
  await readImportFile(createNumberedCsvFile(5000), {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('resolves to null when aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  expect(await readImportFile(createNumberedCsvFile(10), options)).toBeNull();
});
