import { buildBoatFields, buildTripFields } from '@tests/support/recordFields';
import { updateOrRestoreRecord } from '@/store/editorSaves';
import { deleteRecord, getRecord, saveRecord, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { openDevice, saveSpot } from './storeDevice';

test('keeps a change that arrived after the record was read', async () => {
  const { store } = await openDevice();
  await saveSpot(store, 'reef');
  const spot = getRecord(store, 'spots', 'reef');
  await updateRecord(store, 'spots', 'reef', { note: 'Outgoing tide' });

  await updateOrRestoreRecord(store, 'spots', spot, { name: 'Ledge' });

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

  await updateOrRestoreRecord(first.store, 'spots', spot, { name: 'Ledge' });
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

  await expect(updateOrRestoreRecord(store, 'trips', trip, { fuelGal: 12 })).rejects.toThrow(
    'The boat this belongs to was deleted',
  );
});
