import { openDevice } from '@tests/store/storeDevice';
import { buildBoatFields } from '@tests/support/recordFields';
import { updateBoat } from '@/boats/boatActions';
import { deleteRecord, getRecord, saveRecord } from '@/store/records';

const FORM_VALUES = { name: 'Skiff', engineCount: 1, engineHours: 140, photoId: 'old-photo' };

/** Saves an editor that opened with `FORM_VALUES`, after its boat was deleted. */
async function restoreBoat(changes = {}) {
  const { store } = await openDevice();
  await saveRecord(store, 'boats', 'boat-1', buildBoatFields({ ...FORM_VALUES, engineHours: 100 }));
  const boat = getRecord(store, 'boats', 'boat-1');
  await deleteRecord(store, 'boats', 'boat-1');
  await updateBoat(store, boat, {
    values: { ...FORM_VALUES, ...changes },
    initialValues: FORM_VALUES,
  });
  return getRecord(store, 'boats', 'boat-1');
}

describe('a restored boat', () => {
  test('keeps the engine hours that its deleted trips had added', async () => {
    expect((await restoreBoat()).engineHours).toBe(140);
  });

  test('does not refer to its deleted photo', async () => {
    expect((await restoreBoat()).photoId).toBeUndefined();
  });

  test('keeps a photo that was picked in the editor', async () => {
    expect((await restoreBoat({ photoId: 'new-photo' })).photoId).toBe('new-photo');
  });
});
