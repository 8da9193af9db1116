import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createPhotoPicker } from '@/adapters/device/photoPicker';
import { MAX_PHOTO_SIZE_BYTES } from '@/services/photoPicker';
import { filesByUri, resetFileSystem } from './mockFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./mockFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const { pickPhotos, createThumbnail } = createPhotoPicker();

/** Makes the library return `photoCount` photos, and returns the sizes at which they are saved. */
function mockLibrary({ width = 3000, height = 4000, bytesPerPixel = 0.1, photoCount = 1 } = {}) {
  const assets = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///picked/${index}`,
  }));
  assets.forEach(({ uri }) => filesByUri.set(uri, Uint8Array.of(0)));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  const savedSizes = [];
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width, height };
    async function saveAsync() {
      savedSizes.push(size);
      filesByUri.set('file:///saved', new Uint8Array(size.width * size.height * bytesPerPixel));
      return { uri: 'file:///saved' };
    }
    return {
      resize(target) {
        size = { width: target.width, height: (height * target.width) / width };
      },
      renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
      release: jest.fn(),
    };
  });
  return savedSizes;
}

beforeEach(resetFileSystem);

test('limits the long edge of a portrait photo', async () => {
  const savedSizes = mockLibrary();
  await pickPhotos('library', 1);

  expect(savedSizes).toEqual([{ width: 1536, height: 2048 }]);
});

test('encodes a small photo again at its own size, to remove its metadata', async () => {
  const savedSizes = mockLibrary({ width: 640, height: 480 });
  await pickPhotos('library', 1);

  expect(savedSizes).toEqual([{ width: 640, height: 480 }]);
});

test('reduces a detailed photo until it is below the size limit', async () => {
  mockLibrary({ bytesPerPixel: 1 });
  const { jpegs } = await pickPhotos('library', 1);

  expect(jpegs[0].length).toBeLessThan(MAX_PHOTO_SIZE_BYTES);
});

test('a thumbnail has a long edge of 360 px', async () => {
  const savedSizes = mockLibrary();
  await createThumbnail('file:///picked/0');

  expect(savedSizes).toEqual([{ width: 270, height: 360 }]);
});

test('returns at most maxCount photos', async () => {
  mockLibrary({ photoCount: 4 });

  expect((await pickPhotos('library', 2)).jpegs).toHaveLength(2);
});

test('reports the time in a photo’s EXIF tags', async () => {
  mockLibrary();
  ImagePicker.launchImageLibraryAsync.mockImplementation(async ({ exif }) => ({
    assets: [
      { uri: 'file:///picked/0', exif: exif && { DateTimeOriginal: '2026:06:13 07:42:00' } },
    ],
  }));

  expect((await pickPhotos('library', 1)).metadata).toMatchObject([
    { time: { date: '2026-06-13' } },
  ]);
});

test('removes its temporary files', async () => {
  mockLibrary({ photoCount: 4 });
  await pickPhotos('library', 2);

  expect([...filesByUri.keys()]).toEqual([]);
});

test('removes its temporary files after a failure', async () => {
  mockLibrary({ bytesPerPixel: 3 });

  await expect(pickPhotos('library', 1)).rejects.toThrow('below 900000 bytes');
  expect([...filesByUri.keys()]).toEqual([]);
});

test('reports a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});

test('reports a cancellation', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos('library', 1)).toEqual({ status: 'cancelled' });
});
