import { createIsolatedClient, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { createDirectoryMediaStore } from '@dev/fakes/directoryMediaStore';
import { createFakeClock } from '@dev/fakes/fakeSystem';
import { createMemoryFiles } from '@dev/fakes/memoryFiles';
import { createFirestoreMediaStore } from '@/adapters/firebase/firestoreMediaStore';
import { getPhotoPath } from '@/photos/photoPaths';
import { getMediaHandle } from '@/services/media';
import { MAX_PHOTO_SIZE_BYTES } from '@/services/photoPicker';
import { getUserId } from '@/store/session';

const JPEG = Uint8Array.of(0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9);

const IMPLEMENTATIONS = {
  async directory(readUri) {
    const serverFiles = createMemoryFiles(createFakeClock(), 'file:///server');
    return { mediaStore: createDirectoryMediaStore(serverFiles, readUri), uid: 'user-1' };
  },
  async Firestore(readUri) {
    const client = createIsolatedClient();
    const { store } = await signUpOnEmulator({ client });
    return { mediaStore: createFirestoreMediaStore(client, readUri), uid: getUserId(store) };
  },
};

const createDataUrl = (bytes) => `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;

// Only that build fails on a large bytes field, unless the patch in patches/ is applied.
test('these tests load the React Native build of Firestore', () => {
  expect(require.resolve('@firebase/firestore/lite')).toMatch(/\.rn\./);
});

describe.each(Object.entries(IMPLEMENTATIONS))('the %s MediaStore', (_name, createMediaStore) => {
  const files = createMemoryFiles(createFakeClock(), 'file:///phone');
  let mediaStore, uid;

  async function uploadFile(bytes, photoId = 'photo-1') {
    const path = getPhotoPath(uid, photoId);
    await files.writeBytes(path, bytes);
    return mediaStore.put(files.getUri(path), 'catch', 'catch-1');
  }

  beforeEach(async () => {
    ({ mediaStore, uid } = await createMediaStore(files.readUri));
  });

  test('returns the uploaded bytes as a data URL', async () => {
    expect(await mediaStore.url(await uploadFile(JPEG))).toBe(createDataUrl(JPEG));
  });

  test('returns the handle that getMediaHandle derives from the relative path', async () => {
    expect(await uploadFile(JPEG)).toBe(getMediaHandle(getPhotoPath(uid, 'photo-1')));
  });

  test('stores a photo of the maximum size', async () => {
    const bytes = Uint8Array.from({ length: MAX_PHOTO_SIZE_BYTES }, (_, index) => index % 251);
    expect((await mediaStore.url(await uploadFile(bytes))) === createDataUrl(bytes)).toBe(true);
  });

  test('overwrites a repeated upload', async () => {
    const handle = await uploadFile(Uint8Array.of(1));
    await uploadFile(JPEG);
    expect(await mediaStore.url(handle)).toBe(createDataUrl(JPEG));
  });

  test('rejects the download of a removed photo', async () => {
    const handle = await uploadFile(JPEG);
    await mediaStore.remove(handle);
    await expect(mediaStore.url(handle)).rejects.toMatchObject({ kind: 'rejected' });
  });

  test('keeps the other photos of an owner when one is removed', async () => {
    const handle = await uploadFile(JPEG);
    await mediaStore.remove(await uploadFile(Uint8Array.of(1), 'photo-2'));
    expect(await mediaStore.url(handle)).toBe(createDataUrl(JPEG));
  });

  test('accepts the removal of a missing photo', async () => {
    await expect(mediaStore.remove('missing.jpg')).resolves.toBeUndefined();
  });
});

test('the Firestore MediaStore refuses a file of the previously signed-in user', async () => {
  const { mediaStore } = await IMPLEMENTATIONS.Firestore(async () => JPEG);
  const localUri = `file:///phone/${getPhotoPath('previous-user', 'photo-1')}`;
  await expect(mediaStore.put(localUri, 'catch', 'catch-1')).rejects.toMatchObject({
    kind: 'unauthenticated',
  });
});
