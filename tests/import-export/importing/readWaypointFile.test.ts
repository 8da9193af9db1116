import { readWaypointFile } from '@/import-export/importing/readWaypointFile';
import { createCsvFile, createFile, createNumberedCsvFile } from '../importFile';

test('refuses a file over 20 MB without reading it', async () => {
  const file = { name: 'marks.gpx', sizeBytes: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };
  await expect(readWaypointFile(file)).rejects.toThrow('larger than 20 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['DATA.USR', /Lowrance.*GPX/],
  ['data.hwr', /Humminbird.*GPX/],
  ['list.xlsx', /spreadsheet.*CSV/],
  ['unknown.bin', /export your waypoints as GPX/],
])('says what to export instead of %s', async (name, expectedMessage) => {
  await expect(readWaypointFile(createFile(name, new Uint8Array([2, 0, 255])))).rejects.toThrow(
    expectedMessage,
  );
});

test('recognizes GPX under another extension', async () => {
  const { waypoints } = await readWaypointFile(
    createFile('marks.txt', '\ufeff<gpx><wpt lat="1" lon="2"/></gpx>'),
  );
  expect(waypoints).toMatchObject([{ lat: 1, lon: 2 }]);
});

test('decodes characters that span chunks', async () => {
  const note = '€'.repeat(100_000);
  const { waypoints } = await readWaypointFile(createCsvFile(`Reef,1.5,-2.5,${note}`));
  expect(waypoints[0].note).toBe(note);
});

test('warns about text that is not UTF-8', async () => {
  const file = createFile('marks.csv', Buffer.from('Name,Lat,Lon\nPeña,1.5,-2.5', 'latin1'));
  expect((await readWaypointFile(file)).warnings).toEqual([expect.stringContaining('CSV UTF-8')]);
});

test('gives the encoding as the reason for a degree sign saved by Excel on Windows', async () => {
  const bytes = Buffer.from("Name,Lat,Lon\nReef,27°30.0' N,82°30.0' W", 'latin1');
  expect(await readWaypointFile(createFile('marks.csv', bytes))).toMatchObject({
    waypoints: [],
    skippedEntries: [{ reason: expect.stringMatching(/° .* “CSV UTF-8”/) }],
  });
});

test('reads the positions of ISO-8859-1 GPX and warns about its names', async () => {
  const text =
    '<?xml version="1.0" encoding="ISO-8859-1"?><gpx><wpt lat="1" lon="2"><name>Peña</name></wpt></gpx>';
  expect(await readWaypointFile(createFile('a.gpx', Buffer.from(text, 'latin1')))).toMatchObject({
    waypoints: [{ lat: 1, lon: 2 }],
    warnings: [expect.stringContaining('UTF-8 in a text editor')],
  });
});

test('asks for UTF-8 instead of UTF-16 GPX', async () => {
  const file = createFile('a.gpx', Buffer.from('\ufeff<gpx></gpx>', 'utf16le'));
  await expect(readWaypointFile(file)).rejects.toThrow('save it as UTF-8');
});

test('reports increasing progress up to 1', async () => {
  const fractions = [];
  await readWaypointFile(createNumberedCsvFile(5000), {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('resolves to null when aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  expect(await readWaypointFile(createNumberedCsvFile(10), options)).toBeNull();
});
