import { createFileStore, readFileUri } from '@/adapters/device/fileStore';
import { Directory, File, filesByUri, openHandles, resetFileSystem } from './mockFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./mockFileSystem'));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(resetFileSystem);

describe('file store', () => {
  const files = createFileStore(new Directory('file:///documents'));

  beforeEach(() => files.writeBytes('tiles/a', BYTES));

  test('replaces an existing file', async () => {
    await files.writeBytes('tiles/a', Uint8Array.of(9));

    expect(await files.readBytes('tiles/a')).toEqual(Uint8Array.of(9));
  });

  test('returns a URI that readFileUri can read', async () => {
    expect(await readFileUri(files.getUri('tiles/a'))).toEqual(BYTES);
  });

  test('reads a missing file as null', async () => {
    expect(await files.readBytes('tiles/missing')).toBeNull();
  });

  test('leaves only the previous file after a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
      filesByUri.set(this.uri, Uint8Array.of(9));
      throw new Error('No space left on device');
    });

    await expect(files.writeBytes('tiles/a', Uint8Array.of(9, 9))).rejects.toThrow('No space');
    expect([...filesByUri]).toEqual([[files.getUri('tiles/a'), BYTES]]);
  });

  test('joins the chunks of a stream', async () => {
    await files.writeStream('exports/a', async (appendBytes) => {
      appendBytes(BYTES);
      appendBytes(Uint8Array.of(4));
    });

    expect(await files.readBytes('exports/a')).toEqual(Uint8Array.of(1, 2, 3, 4));
  });

  test('leaves no file and no open handle after a failed stream', async () => {
    const write = files.writeStream('exports/a', async (appendBytes) => {
      appendBytes(BYTES);
      throw new Error('No space left on device');
    });

    await expect(write).rejects.toThrow('No space');
    expect([...filesByUri.keys()]).toEqual([files.getUri('tiles/a')]);
    expect(openHandles.size).toBe(0);
  });

  test('lists neither directories nor interrupted writes', async () => {
    await files.writeBytes('tiles/nested/b', BYTES);
    filesByUri.set(files.getUri('tiles/c.partial'), BYTES);

    expect(await files.listFiles('tiles')).toEqual([{ name: 'a', sizeBytes: 3, modifiedAt: 1000 }]);
  });

  test('lists a missing directory as empty', async () => {
    expect(await files.listFiles('missing')).toEqual([]);
  });

  test.each(['tiles/a', 'tiles'])('removes the path %s', async (path) => {
    await files.removePath(path);

    expect(await files.hasFile('tiles/a')).toBe(false);
  });

  test('accepts the removal of a missing path', async () => {
    await expect(files.removePath('missing')).resolves.toBeUndefined();
  });
});

test('readFileUri rejects for a missing file', async () => {
  await expect(readFileUri('file:///documents/missing')).rejects.toThrow('does not exist');
});
