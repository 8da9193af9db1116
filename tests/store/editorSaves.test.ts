import { buildBoatFields, buildCatchFields, buildTripFields } from '@tests/support/recordFields';
import { saveChangedFields } from '@/store/editorSaves';
import { deleteRecord, getRecord, saveRecord, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { openDevice, saveSpot } from './storeDevice';

const buildEdit = (record, changes) => ({
  values: { ...record, ...changes },
  initialValues: record,
});

test('keeps a change that arrived after the record was read', async () => {
  const { store } = await openDevice();
  await saveSpot(store, 'reef');
  const spot = getRecord(store, 'spots', 'reef');
  await updateRecord(store, 'spots', 'reef', { note: 'Outgoing tide' });

  await saveChangedFields(store, 'spots', spot, buildEdit(spot, { name: 'Ledge' }));

  expect(getRecord(store, 'spots', 'reef')).toMatchObject({ name: 'Ledge', note: 'Outgoing tide' });
});

test('restores a record on the device that deleted it', async () => {
  const first = await openDevice();
  const second = await openDevice(first.services.remoteRecords, 'b');
  await saveSpot(first.store, 'reef');
  const spot = getRecord(first.store, 'spots', 'reef');
  await syncNow(first.store);
  await syncNow(second.store);
  await deleteRecord(second.store, 'spots', 'reef');
  await syncNow(second.store);
  await syncNow(first.store);

  await saveChangedFields(first.store, 'spots', spot, buildEdit(spot, { name: 'Ledge' }));
  await syncNow(first.store);
  await syncNow(second.store);

  expect(getRecord(second.store, 'spots', 'reef')).toMatchObject({ name: 'Ledge', lat: spot.lat });
});

test('rejects a record whose parent is deleted', async () => {
  const { store } = await openDevice();
  await saveRecord(store, 'boats', 'boat-1', buildBoatFields());
  await saveRecord(store, 'trips', 'trip-1', buildTripFields());
  const trip = getRecord(store, 'trips', 'trip-1');
  await deleteRecord(store, 'boats', 'boat-1');

  await expect(
    saveChangedFields(store, 'trips', trip, buildEdit(trip, { fuelGal: 12 })),
  ).rejects.toThrow('The boat this belongs to was deleted');
});

/** Saves `changes` in an editor that was open while `syncedPatch` arrived. */
async function saveAfterSync(collection, fields, syncedPatch, changes) {
  const { store } = await openDevice();
  await saveRecord(store, collection, 'id', fields);
  const record = getRecord(store, collection, 'id');
  await updateRecord(store, collection, 'id', syncedPatch);
  await saveChangedFields(store, collection, record, buildEdit(record, changes));
  return getRecord(store, collection, 'id');
}

test('a changed latitude is saved with the longitude that the form showed', async () => {
  const fields = buildCatchFields({ lat: 27, lon: -83 });
  const saved = await saveAfterSync('catches', fields, { lat: 40, lon: -73 }, { lat: 28 });
  expect(saved).toMatchObject({ lat: 28, lon: -83 });
});

test('photos that were added or removed on either side stay so', async () => {
  const fields = buildCatchFields({ photoIds: ['a', 'b', 'c'] });
  const syncedPatch = { photoIds: ['a', 'b', 'synced'] };
  const saved = await saveAfterSync('catches', fields, syncedPatch, {
    photoIds: ['a', 'c', 'new'],
  });
  expect(saved.photoIds).toEqual(['a', 'new', 'synced']);
});

test('end hours are not saved below start hours that arrived meanwhile', async () => {
  const fields = buildTripFields({ startHours: 100, endHours: 120 });
  const saved = await saveAfterSync('trips', fields, { startHours: 110 }, { endHours: 105 });
  expect(saved).toMatchObject({ startHours: 100, endHours: 105 });
});
