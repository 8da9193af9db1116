import { printToFileAsync } from 'expo-print';
import { createPrinter } from '@/adapters/device/printer';
import { filesByUri } from './mockFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./mockFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const URI = 'file:///cache/Print/1.pdf';

test('the printed file is read and then removed', async () => {
  filesByUri.set(URI, new Uint8Array([37, 80, 68, 70]));
  printToFileAsync.mockResolvedValue({ uri: URI });

  expect(await createPrinter().createPdf('<p>History</p>')).toHaveLength(4);
  expect(filesByUri.size).toBe(0);
});
