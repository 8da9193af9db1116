import { openDevice } from '@tests/store/storeDevice';
import { buildBoatFields } from '@tests/support/recordFields';
import { updateBoat } from '@/boats/boatActions';
import { deleteRecord, getRecord, saveRecord } from '@/store/records';

test('a restored boat keeps the engine hours that its deleted trips had added', async () => {
  const { store } = await openDevice();
  await saveRecord(store, 'boats', 'boat-1', buildBoatFields({ engineHours: 100 }));
  const boat = getRecord(store, 'boats', 'boat-1');
  await deleteRecord(store, 'boats', 'boat-1');

  await updateBoat(store, boat, { name: 'Skiff', engineCount: 1, engineHours: 140 }, 140);

  expect(getRecord(store, 'boats', 'boat-1').engineHours).toBe(140);
});
