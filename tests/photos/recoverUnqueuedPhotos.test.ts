import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildCatchFields } from '@tests/support/recordFields';
import { MAX_RECOVERED_QUEUE_LENGTH, recoverUnqueuedPhotos } from '@/photos/photoActions';
import { getPhotoPath } from '@/photos/photoPaths';
import { dequeueUploads, photoQueueState } from '@/photos/photoQueue';
import { getLocalState } from '@/store/localState';
import { saveRecord, saveRecords } from '@/store/records';
import { JPEG } from './photoDevice';

test('a photo that does not fit in the queue is queued after another has uploaded', async () => {
  const { store, services } = await signUpInMemory();
  const listQueuedIds = () =>
    getLocalState(store, photoQueueState).uploads.map(({ photoId }) => photoId);
  const ids = Array.from({ length: MAX_RECOVERED_QUEUE_LENGTH + 1 }, (_, index) => `id-${index}`);
  await saveRecords(
    store,
    'catches',
    ids.map((id) => ({ id, fields: buildCatchFields({ photoIds: [id] }) })),
  );
  for (const id of ids)
    await services.documentFiles.writeBytes(getPhotoPath(store.scope.uid, id), JPEG);

  await recoverUnqueuedPhotos(store, store.scope.signal);
  expect(listQueuedIds()).toEqual(ids.slice(0, -1));

  await saveRecord(store, 'photos', ids[0], {
    ownerType: 'catch',
    ownerId: ids[0],
    remoteHandle: 'a',
  });
  await dequeueUploads(store, [ids[0]]);
  await recoverUnqueuedPhotos(store, store.scope.signal);
  expect(listQueuedIds()).toEqual(ids.slice(1));
});
