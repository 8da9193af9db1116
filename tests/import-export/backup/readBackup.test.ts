import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { runStepsSync } from '@domain/steps';
import { openBackupArchive, validateBackup } from '@/import-export/backup/readBackup';
import { loadTrack } from '@/trips/trackRecords';
import { createZipBomb } from '../createZipBomb';
import { createFile, loadFixtureFile } from '../importFile';
import { readAccountData, restoreBytes } from './backupDevice';

// A backup as version 1 wrote it. Never edit it; add a fixture for a new version.
const BYTES = loadFixtureFile('backup-v1.zip').bytes;
const FILES = unzipSync(BYTES);
const MANIFEST_PATH = 'saltmark-backup.json';
const CATCHES_PATH = 'records/catches/1.jsonl';
const TRACKS_PATH = 'records/tracks/1.jsonl';
const PHOTO_PATH = 'photos/photo-queued.jpg';

const validateBytes = (bytes) =>
  runStepsSync(validateBackup(openBackupArchive(createFile('backup.zip', bytes))));

function mapFiles(getEntry) {
  return Object.fromEntries(Object.entries(FILES).map(([path, bytes]) => getEntry(path, bytes)));
}

function replaceText(path, oldText, newText) {
  return zipSync({ ...FILES, [path]: strToU8(strFromU8(FILES[path]).replace(oldText, newText)) });
}

function removeFile(path) {
  const { [path]: removed, ...otherFiles } = FILES;
  return zipSync(otherFiles);
}

function flipBitInFile(path) {
  const bytes = Buffer.from(BYTES);
  bytes[bytes.lastIndexOf(FILES[path]) + 20] ^= 1;
  return bytes;
}

async function restoreIntoEmptyAccount(bytes) {
  const device = await signUpInMemory();
  await restoreBytes(device, bytes);
  return readAccountData(device);
}

test('a version 1 backup restores whole', async () => {
  const device = await signUpInMemory();
  await restoreBytes(device, BYTES);
  const data = await readAccountData(device);

  expect(validateBytes(BYTES).hasUnknownData).toBe(false);
  expect(Object.keys(data)).toHaveLength(72);
  expect(data).toMatchObject({
    'profiles/profile': { maxWindKt: 18 },
    'catches/catch-redfish': {
      weightLb: 8.2,
      notes: 'Señor Rojo 🐟',
      photoIds: ['photo-uploaded'],
    },
    'photos/photo-queued': { ownerId: 'catch-pending', jpeg: FILES[PHOTO_PATH] },
  });
  expect(await loadTrack(device.store, 'trip-recorded')).toHaveLength(21);
});

test.each([
  [
    'macOS, with resource forks',
    {
      'Backup é/': new Uint8Array(),
      'Backup é/.DS_Store': Uint8Array.of(0),
      ...mapFiles((path) => [
        `__MACOSX/Backup é/${path.replace(/[^/]+$/, '._$&')}`,
        Uint8Array.of(0, 5, 22, 7),
      ]),
      ...mapFiles((path, bytes) => [`Backup é/${path}`, bytes]),
    },
  ],
  [
    'Windows, with backslashes',
    {
      ...mapFiles((path, bytes) => [`backup/backup/${path}`.replaceAll('/', '\\'), bytes]),
      'backup\\backup\\photos\\Thumbs.db': Uint8Array.of(0),
    },
  ],
])('a backup zipped again as by %s, gives the same data', async (_name, files) => {
  expect(await restoreIntoEmptyAccount(zipSync(files))).toEqual(
    await restoreIntoEmptyAccount(BYTES),
  );
});

test.each([
  ['a newer version', replaceText(MANIFEST_PATH, /.*/s, '{"version":2}'), 'Update the app'],
  ['an escaping path', zipSync({ ...FILES, '../a': Uint8Array.of(0) }), 'points outside'],
  ['an escaping photo id', replaceText('records/photos/1.jsonl', 'photo-boat', '../a'), 'damaged'],
  ['too much content', createZipBomb(MANIFEST_PATH, 201), 'unpacks to more than 200 MB'],
  ['an understated size', createZipBomb(MANIFEST_PATH, 201, 100), 'damaged'],
  [
    'an oversize photo',
    zipSync({ ...FILES, [PHOTO_PATH]: new Uint8Array(2 ** 21 + 1) }),
    PHOTO_PATH,
  ],
  ['its end cut off', BYTES.slice(0, -100), 'cut short'],
  ['a flipped bit in a record', flipBitInFile(TRACKS_PATH), TRACKS_PATH],
  ['a flipped bit in its last photo', flipBitInFile(PHOTO_PATH), PHOTO_PATH],
  ['a missing record file', removeFile(TRACKS_PATH), TRACKS_PATH],
  ['an invalid record', replaceText(CATCHES_PATH, '"lat":25.7', '"lat":95'), CATCHES_PATH],
  ['a second manifest', zipSync({ a: FILES, b: FILES }), 'several backups'],
])('a backup with %s is refused and changes nothing', async (_name, bytes, expectedMessage) => {
  const device = await signUpInMemory();
  const { storage, documentFiles } = device.services;
  const writtenByteCount = storage.getWrittenByteCount();

  await expect(restoreBytes(device, bytes)).rejects.toThrow(expectedMessage);
  expect(storage.getWrittenByteCount()).toBe(writtenByteCount);
  expect(documentFiles.contents.size).toBe(0);
});

test('a photo that was removed from the archive is counted as missing', () => {
  expect(validateBytes(removeFile(PHOTO_PATH)).missingPhotoCount).toBe(1);
});

test.each([
  ['field', replaceText(CATCHES_PATH, '{', '{"futureField":1,')],
  ['collection', replaceText(MANIFEST_PATH, '"plans"', '"futureRecords":1,"plans"')],
])('a %s of a newer release is noticed', (_name, bytes) => {
  expect(validateBytes(bytes).hasUnknownData).toBe(true);
});

test.each(['placemarks.kmz', 'reef-list.xlsx', 'catch-log.csv'])('%s is not a backup', (name) => {
  expect(openBackupArchive(loadFixtureFile(name))).toBeUndefined();
});
