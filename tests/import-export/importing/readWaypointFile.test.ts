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
