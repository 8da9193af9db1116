import { strFromU8, strToU8, Zip, ZipPassThrough, zipSync } from 'fflate';
import { runStepsSync } from '@domain/steps';
import { readImportFile } from '@/import-export/importing/readImportFile';
import { extractArchiveEntry, listArchiveEntries } from '@/import-export/parsing/zipArchive';
import { createZipBomb } from '../createZipBomb';
import { createFile, loadFixtureFile } from '../importFile';

const KML = strToU8(
  '<kml><Placemark><Point><coordinates>-83,27</coordinates></Point></Placemark></kml>',
);

const readArchive = (bytes, options?) => readImportFile(createFile('spots.kmz', bytes), options);

function extractFirstEntry(archive) {
  return runStepsSync(extractArchiveEntry(archive, listArchiveEntries(archive, 1)[0]));
}

describe.each(['doc.kml', 'xl/workbook.xml'])('an archive with %s', (path) => {
  test('is refused before any is inflated if it declares more than 40 MB', async () => {
    const onProgress = jest.fn();
    await expect(readArchive(createZipBomb(path, 41), { onProgress })).rejects.toThrow(
      'unpacks to more than 40 MB',
    );
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('is refused within one step if it understates its size', async () => {
    const onProgress = jest.fn();
    await expect(readArchive(createZipBomb(path, 1000, 100), { onProgress })).rejects.toThrow(
      'damaged',
    );
    expect(onProgress).not.toHaveBeenCalled();
  });
});

test.each(['../icon.png', 'files/../../icon.png', '/icon.png', '..\\icon.png', 'C:\\icon.png'])(
  'refuses an archive that has the path %s',
  async (path) => {
    await expect(readArchive(zipSync({ 'doc.kml': KML, [path]: KML }))).rejects.toThrow(
      'points outside the file',
    );
  },
);

test('accepts a name that only contains two points', () => {
  expect(listArchiveEntries(zipSync({ 'files/a..b.png': KML }), 1)).toMatchObject([
    { path: 'files/a..b.png' },
  ]);
});

test('refuses content that fails its checksum', async () => {
  const archive = Buffer.from(zipSync({ 'doc.kml': KML }, { level: 0 }));
  archive.write('-84', archive.indexOf('-83'));
  await expect(readArchive(archive)).rejects.toThrow('damaged');
});

test('refuses an archive that is cut short', async () => {
  await expect(readArchive(zipSync({ 'doc.kml': KML }).slice(0, -30))).rejects.toThrow('cut short');
});

test('extracts a streamed entry whose content resembles a ZIP header', () => {
  const content = 'before PK\x03\x04 between PK\x07\x08 after';
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = new ZipPassThrough('photo.jpg');
  zip.add(entry);
  entry.push(strToU8(content), true);
  zip.end();
  expect(strFromU8(extractFirstEntry(Buffer.concat(chunks)))).toBe(content);
});

test('extracts an entry of a ZIP64 archive', () => {
  expect(strFromU8(extractFirstEntry(loadFixtureFile('zip64.zip').bytes))).toBe('Twin Ledges');
});
