import { getDocumentAsync } from 'expo-document-picker';
import { createDocumentPicker } from '@/adapters/device/documentPicker';
import { filesByUri, resetFileSystem } from './mockFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./mockFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(resetFileSystem);

test('reads the picked file', async () => {
  filesByUri.set('file:///cache/copy', BYTES);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'reefs.gpx', uri: 'file:///cache/copy' }],
  });
  const document = await createDocumentPicker().pickDocument();

  expect(document).toMatchObject({ name: 'reefs.gpx', sizeBytes: 3 });
  expect(await document.readBytes()).toEqual(BYTES);
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDocumentPicker().pickDocument()).toBeNull();
});

test('removes the copy that iOS made of an opened file', async () => {
  filesByUri.set('file:///app/Documents/Inbox/reefs.gpx', BYTES);
  const document = await createDocumentPicker().openDocument(
    'file:///app/Documents/Inbox/reefs.gpx',
  );

  expect(document.name).toBe('reefs.gpx');
  expect(await document.readBytes()).toEqual(BYTES);
  document.removeCopy();
  expect(filesByUri.size).toBe(0);
});

test('leaves an opened file that belongs to another app', async () => {
  filesByUri.set('content://mail/Inbox/7', BYTES);
  const document = await createDocumentPicker().openDocument('content://mail/Inbox/7');

  document.removeCopy();
  expect([...filesByUri.keys()]).toEqual(['content://mail/Inbox/7']);
});

test('reads a range of a file that has a content URI', async () => {
  filesByUri.set('content://mail/7', BYTES);
  const document = await createDocumentPicker().openDocument('content://mail/7');

  expect(document.readRange(1, 2)).toEqual(Uint8Array.of(2));
});

test('explains an opened file that is no longer readable', async () => {
  await expect(createDocumentPicker().openDocument('content://mail/7')).rejects.toThrow(
    'Save it to your phone',
  );
});
