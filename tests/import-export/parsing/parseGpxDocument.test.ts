import { parseWaypointText } from '@/import-export/importing/readImportFile';

const readGpxText = (text) => parseWaypointText(text, 'gpx');
const buildGpx = (children) => `<gpx><wpt lat="27.5" lon="-82.5">${children}</wpt></gpx>`;
const parseWaypoint = (children) => readGpxText(buildGpx(children)).waypoints[0];

test.each([
  ['<name>Bob &amp; Al&apos;s &#233;&#x1F41F;</name>', "Bob & Al's é🐟"],
  ['<name>&amp;lt;</name>', '&lt;'],
  ['<name>Bob & Al</name>', 'Bob & Al'],
  ['<name><![CDATA[<Reef> &amp;]]> 2</name>', '<Reef> &amp; 2'],
  ['<name>007</name>', '007'],
  ['<name>1e3</name>', '1e3'],
  ['<name>\r\n  North\r\n  Reef\r\n</name>', 'North Reef'],
  ['<name>Reef</name><extensions><name>Group</name></extensions>', 'Reef'],
  ['<name>Reef</name><vendor:name>Group</vendor:name>', 'Reef'],
  ['<name/>', 'Waypoint 1'],
])('reads the name of %j', (children, expectedName) => {
  expect(parseWaypoint(children).name).toBe(expectedName);
});

test.each([
  ['single quotes', "<gpx><wpt lon='-82.5' lat='27.5'><name>Reef</name></wpt></gpx>"],
  ['a byte order mark', `\ufeff<?xml version="1.0"?>${buildGpx('<name>Reef</name>')}`],
  [
    'a namespace prefix',
    '<g:gpx xmlns:g="urn:g"><g:wpt lat="27.5" lon="-82.5"><g:name>Reef</g:name></g:wpt></g:gpx>',
  ],
  ['a comment', buildGpx('<!-- </wpt><wpt lat="1" lon="2"> --><name>Reef</name>')],
  [
    'an exponent and a decimal comma',
    '<gpx><wpt lat=" 2.75E1" lon="-82,5"><name>Reef</name></wpt></gpx>',
  ],
])('reads a file with %s', (_description, text) => {
  expect(readGpxText(text).waypoints).toMatchObject([{ name: 'Reef', lat: 27.5, lon: -82.5 }]);
});

test.each([
  ['<desc>Rocks</desc><cmt>40 ft</cmt>', 'Rocks\n40 ft'],
  ['<desc>Rocks</desc><cmt>Rocks</cmt>', 'Rocks'],
  ['<desc>Reef</desc><cmt>Reef</cmt>', undefined],
])('reads the note of %s', (children, expectedNote) => {
  expect(parseWaypoint(`<name>Reef</name>${children}`).note).toBe(expectedNote);
});

test('ignores an invalid time', () => {
  expect(parseWaypoint('<time>0001-01-01T00:00:00Z</time>').createdAt).toBeUndefined();
});

test('gives a reason for each waypoint with no usable position', () => {
  const { skippedEntries } = readGpxText(
    '<gpx><wpt lat="" lon="1"/><wpt lat="91" lon="1" /><wpt lat="1" lon="0x10"/></gpx>',
  );
  expect(skippedEntries).toMatchObject([
    { label: 'Waypoint 1', reason: 'The latitude is missing.' },
    { label: 'Waypoint 2', reason: 'Latitude can’t be more than 90°.' },
    { label: 'Waypoint 3', reason: '“0x10” isn’t a longitude.' },
  ]);
});

test('reads entities and CDATA that span chunks', () => {
  const indexes = Array.from({ length: 3000 }, (_, index) => index);
  const elements = indexes.map(
    (index) => `<wpt lat="1" lon="2"><name>&amp;&#233;<![CDATA[<${index}>]]></name><sym/></wpt>`,
  );
  const { waypoints } = readGpxText(`<gpx>${elements.join('')}</gpx>`);
  expect(waypoints.map(({ name }) => name)).toEqual(indexes.map((index) => `&é<${index}>`));
});

test('converts an HTML description to text', () => {
  expect(parseWaypoint('<desc>&lt;b&gt;Gags&lt;/b&gt;&lt;br&gt;in May</desc>').note).toBe(
    'Gags\nin May',
  );
});

test.each([
  [
    '<g:Depth xmlns:g="http://www.garmin.com/xmlschemas/GpxExtensions/v3">30.48</g:Depth>',
    { depthFt: 100 },
  ],
  ['<h:depth xmlns:h="http://humminbird.com">3048</h:depth>', { depthFt: 100 }],
  ['<raymarine:WaterDepth>0</raymarine:WaterDepth>', { depthFt: undefined, note: undefined }],
  ['<other:depth>62</other:depth>', { depthFt: undefined, note: 'Depth: 62' }],
  ['<gpxx:Categories><gpxx:Category>Wrecks</gpxx:Category></gpxx:Categories>', { group: 'Wrecks' }],
  ['<gpxx:Category>Unlisted Data</gpxx:Category>', { group: undefined }],
])('reads the extension %s', (extension, expectedFields) => {
  expect(parseWaypoint(`<extensions>${extension}</extensions>`)).toMatchObject(expectedFields);
});

test.each([
  ['Flag, Blue', undefined, 'blue'],
  ['Navaid, Amber', 'buoy', 'orange'],
  ['Shipwreck', 'wreck', undefined],
  ['two fish', 'fish', undefined],
  ['Anchor Prohibited', 'danger', undefined],
  ['Wrecker', undefined, undefined],
])('reads the symbol %s as %s and %s', (name, symbol, color) => {
  expect(parseWaypoint(`<sym>${name}</sym>`)).toMatchObject({ symbol, color });
});

test('warns that a track with no times is left out', () => {
  expect(readGpxText('<gpx><wpt lat="27" lon="-83"/><trk/></gpx>').warnings).toEqual([
    'This file’s 1 undated track can’t be imported.',
  ]);
});

test.each([
  [
    'only routes and tracks',
    '<gpx><rte><rtept lat="1" lon="2"/></rte><trk/><trk/></gpx>',
    /1 route and 2 undated tracks but no waypoints.*export your waypoints/,
  ],
  ['no content', ' \n', /empty/],
  ['another root', '<kml><Placemark/></kml>', /isn’t a GPX file/],
  ['plain text', 'Reef,27.5,-82.5', /isn’t a GPX file/],
  ['binary data', '\x02\0\0\0Reef', /export your waypoints as GPX/],
  ['a missing end', '<gpx>\n<wpt lat="1" lon="2"/>\n<wpt lat="1" lon="2">', /cut short at line 3/],
  [
    'an unclosed waypoint',
    '<gpx><wpt lat="1" lon="2"><wpt lat="3" lon="4"></wpt></gpx>',
    /damaged/,
  ],
  [
    'entity definitions',
    `<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]>${buildGpx('<name>&b;</name>')}`,
    /XML entities/,
  ],
  ['extreme nesting', `<gpx>${'<a>'.repeat(1_000_000)}`, /damaged/],
  ['an endless comment', `<gpx><!--${'-'.repeat(2_000_000)}`, /damaged/],
])('rejects a file with %s', (_description, text, expectedMessage) => {
  expect(() => readGpxText(text)).toThrow(expectedMessage);
});

test('rejects a file that is cut at any character', () => {
  const text = '<gpx><wpt lat="1" lon="2"/><wpt lat="3" lon="4"><name>A &amp; B</name></wpt></gpx>';
  for (let length = 1; length < text.length; length++) {
    expect(() => readGpxText(text.slice(0, length))).toThrow(/cut short|isn’t a GPX file/);
  }
});
