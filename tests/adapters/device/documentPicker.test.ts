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
