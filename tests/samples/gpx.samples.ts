import { XMLParser } from 'fast-xml-parser';
import { readWaypointFile } from '@/import-export/importing/readImportFile';
import { createFile } from '../import-export/importFile';
import { readSampleBytes, readSampleText } from './readSample';

const referenceParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (name) => name === 'wpt',
});

function readSample(name, pickedName = name) {
  return readWaypointFile(createFile(pickedName, readSampleBytes(`gpx/${name}`)));
}

test.each([
  ['garmin-basecamp-waypoints.gpx', 2],
  ['navionics-survey-markers.gpx', 532],
  ['opencpn-waypoints.gpx', 2],
  ['lowrance-converted.gpx', 69],
  ['humminbird-converted.gpx', 11],
  ['corpus-christi-bay-marks.gpx', 18],
  ['salem-sound-marks.gpx', 21],
])('%s has the %i waypoints that a second XML parser finds', async (fileName, expectedCount) => {
  const expectedWaypoints = referenceParser
    .parse(readSampleText(`gpx/${fileName}`))
    .gpx.wpt.map(({ name, lat, lon }) => ({ name, lat: Number(lat), lon: Number(lon) }));
  const { waypoints } = await readSample(fileName);
  expect(waypoints).toHaveLength(expectedCount);
  expect(waypoints).toMatchObject(expectedWaypoints);
});

test.each([
  ['opencpn-route-carolinas.gpx', /1 route but no waypoints/],
  ['raymarine-tracks.gpx', /tracks? but no waypoints/],
])('%s gets advice on what to export', async (fileName, expectedMessage) => {
  await expect(readSample(fileName)).rejects.toThrow(expectedMessage);
});

test.each([
  ['lowrance-native.usr', 'lowrance-converted.gpx'],
  ['humminbird-native.hwr', 'humminbird-converted.gpx'],
])('%s has the waypoints of its conversion by GPSBabel', async (nativeName, convertedName) => {
  const expectedWaypoints = (await readSample(convertedName)).waypoints.map(
    ({ name, lat, lon, symbol, createdAt }) => ({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
      symbol,
      // An event marker has neither a name nor a time.
      ...(!name.startsWith('Event Marker') && { name, createdAt }),
    }),
  );
  expect((await readSample(nativeName, 'renamed.gpx')).waypoints).toMatchObject(expectedWaypoints);
});

test.each([
  [
    'fwc-artificial-reefs.xlsx',
    4548,
    {
      name: 'RESTORE Rubble 9 & 10',
      lat: expect.closeTo(30.10777, 4),
      lon: expect.closeTo(-85.83298, 4),
      depthFt: 72,
    },
  ],
  ['enc-wrecks.xls', 11_495, { lat: 9.5690002, lon: -79.0378342 }],
])('%s has %i waypoints and no unreadable row', async (fileName, expectedCount, expectedFirst) => {
  const { waypoints, skippedEntries } = await readWaypointFile(
    createFile(fileName, readSampleBytes(`wrecks/${fileName}`)),
  );
  expect(skippedEntries).toEqual([]);
  expect(waypoints.length).toBe(expectedCount);
  expect(waypoints[0]).toMatchObject(expectedFirst);
});
