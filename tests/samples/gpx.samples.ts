import { XMLParser } from 'fast-xml-parser';
import { readWaypointFile } from '@/import-export/importing/readWaypointFile';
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
  ['lowrance-native.usr', /Lowrance.*GPX/],
  ['humminbird-native.hwr', /Humminbird.*GPX/],
])('%s gets advice on what to export', async (fileName, expectedMessage) => {
  await expect(readSample(fileName)).rejects.toThrow(expectedMessage);
});

test.each(['lowrance-native.usr', 'humminbird-native.hwr'])(
  '%s is recognized as binary when renamed',
  async (fileName) => {
    await expect(readSample(fileName, 'renamed.gpx')).rejects.toThrow(
      /can’t read this kind of file/,
    );
  },
);
