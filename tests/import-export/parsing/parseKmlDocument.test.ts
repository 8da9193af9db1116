import { readWaypointFile } from '@/import-export/importing/readImportFile';
import { createFile } from '../importFile';

const POINT = '<Point><coordinates>-83.09,27.602,0</coordinates></Point>';

const readKml = (content) =>
  readWaypointFile(createFile('spots.kml', `<kml><Document>${content}</Document></kml>`));

async function readPlacemark(children, followingElements = '') {
  return (await readKml(`<Placemark>${children}${POINT}</Placemark>${followingElements}`))
    .waypoints[0];
}

test('a placemark is in the group of its innermost folder', async () => {
  const placemark = `<Placemark>${POINT}</Placemark>`;
  const { waypoints } = await readKml(
    `<name>Map</name><Folder><name>Gulf</name><Folder><name>Wrecks</name>${placemark}</Folder>${placemark}</Folder>${placemark}`,
  );
  expect(waypoints.map(({ group }) => group)).toEqual(['Wrecks', 'Gulf', undefined]);
});

test.each([
  ['<b>Gags</b> &amp; snapper<br>Best&nbsp;in May<img src="a.jpg">', 'Gags & snapper\nBest in May'],
  [
    '<table><tr><td>Depth</td><td>62</td></tr><tr><td>Relief</td><td>8</td></tr></table>',
    'Depth 62\nRelief 8',
  ],
  ['<style>p { color: red }</style><p>Rubble</p><script>alert(1)</script>', 'Rubble'],
  ['Fish <60 ft, not >80', 'Fish <60 ft, not >80'],
])('the description %s becomes text', async (description, expectedNote) => {
  expect((await readPlacemark(`<description><![CDATA[${description}]]></description>`)).note).toBe(
    expectedNote,
  );
});

test('a shared style gives the color and the symbol', async () => {
  const styles =
    '<StyleMap id="map"><Pair><key>normal</key><styleUrl>#pin</styleUrl></Pair></StyleMap>' +
    '<Style id="pin"><IconStyle><color>ffd18802</color><Icon><href>shapes/fishing.png</href></Icon></IconStyle></Style>';
  expect(await readPlacemark('<styleUrl>#map</styleUrl>', styles)).toMatchObject({
    symbol: 'fish',
    color: 'blue',
  });
});

test.each([
  ['Depth (m)', '30.48', 100],
  ['Depth', '62 ft', 62],
  ['Depth', '62', undefined],
])(
  'the field %s with the value %s stays in the note and gives the depth %s',
  async (name, value, depthFt) => {
    const field = `<ExtendedData><Data name="${name}"><value>${value}</value></Data></ExtendedData>`;
    expect(await readPlacemark(field)).toMatchObject({ note: `${name}: ${value}`, depthFt });
  },
);

test('coordinates with decimal commas are reported instead of misread', async () => {
  const result = await readKml(
    '<Placemark><Point><coordinates>-83,09,27,602,0</coordinates></Point></Placemark>',
  );
  expect(result).toMatchObject({ waypoints: [], skippedEntries: [{ label: 'Waypoint 1' }] });
});

test('a file with only lines says so', async () => {
  await expect(readKml('<Placemark><LineString/></Placemark>')).rejects.toThrow(
    '1 line or shape but no placemarks',
  );
});
