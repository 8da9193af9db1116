import { ZodError } from 'zod';
import {
  buildBoatFields,
  buildCatchFields,
  buildSpotFields,
  buildTripFields,
} from '@tests/support/recordFields';
import { SessionClosedError, StorageError } from '@/store/errors';
import { subscribeToEvent } from '@/store/events';
import {
  addDefaultRecords,
  deleteRecord,
  getRecord,
  getRecords,
  saveRecord,
  saveRecords,
  updateRecord,
} from '@/store/records';
import { closeSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import {
  buildSpotInputs,
  getRecordIds,
  launchStore,
  openDevice,
  saveSpot,
  START_MS,
  UID,
} from './storeDevice';

describe('saveRecord', () => {
  test('stores the record across a restart, still pending', async () => {
    const { store, services } = await openDevice();
    await saveSpot(store, 'reef', 'North Reef');

    const restarted = await launchStore(services);

    expect(getRecord(restarted, 'spots', 'reef')).toMatchObject({
      name: 'North Reef',
      userId: UID,
      updatedAt: START_MS,
    });
    expect(restarted.syncStatus.pendingCount).toBe(1);
  });

  test('rejects invalid fields', async () => {
    const { store } = await openDevice();
    await expect(saveSpot(store, 'reef', '')).rejects.toBeInstanceOf(ZodError);
  });

  test('rejects an id that is not a single path segment', async () => {
    const { store } = await openDevice();
    await expect(saveSpot(store, 'a/b')).rejects.toBeInstanceOf(ZodError);
  });

  test('rejects when signed out', async () => {
    const { store } = await openDevice();
    await closeSession(store);
    await expect(saveSpot(store, 'reef')).rejects.toBeInstanceOf(SessionClosedError);
  });

  test('leaves the record unchanged when storage is full', async () => {
    const { store, services } = await openDevice();
    await saveSpot(store, 'reef', 'Before');
    services.storage.setFull(true);

    await expect(saveSpot(store, 'reef', 'After')).rejects.toBeInstanceOf(StorageError);

    expect(getRecord(store, 'spots', 'reef')?.name).toBe('Before');
  });

  test('succeeds although a listener throws', async () => {
    const { store, services } = await openDevice();
    subscribeToEvent(store, 'spots', () => {
      throw new Error('listener failed');
    });

    await saveSpot(store, 'reef');

    expect(services.logger.entries).toHaveLength(1);
  });

  test('writes only one page among 1,000 records', async () => {
    const { store, services } = await openDevice();
    await saveRecords(store, 'spots', buildSpotInputs(1000));
    const initialByteCount = services.storage.getWrittenByteCount();

    await saveSpot(store, 'spot-500');

    expect(services.storage.getWrittenByteCount() - initialByteCount).toBeLessThan(50_000);
  });
});

test('saveRecords rolls back a write that failed partway', async () => {
  const { store, services } = await openDevice();
  await saveSpot(store, 'spot-0', 'Before');
  const { multiSet } = services.storage;
  jest.spyOn(services.storage, 'multiSet').mockImplementationOnce(async (entries) => {
    await multiSet(entries.slice(0, 2));
    throw new Error('disk is full');
  });

  await expect(saveRecords(store, 'spots', buildSpotInputs(300))).rejects.toThrow(StorageError);

  expect(getRecords(await launchStore(services), 'spots')).toMatchObject([{ name: 'Before' }]);
});

describe('updateRecord', () => {
  test('applies both of two concurrent patches', async () => {
    const { store } = await openDevice();
    await saveSpot(store, 'reef');

    await Promise.all([
      updateRecord(store, 'spots', 'reef', { name: 'Ledge' }),
      updateRecord(store, 'spots', 'reef', { note: 'Outgoing tide' }),
    ]);

    expect(getRecord(store, 'spots', 'reef')).toMatchObject({
      name: 'Ledge',
      note: 'Outgoing tide',
    });
  });

  test('keeps a photo that a queued write adds after the caller read the list', async () => {
    const { store } = await openDevice();
    await saveRecord(store, 'catches', 'id', buildCatchFields({ photoIds: ['a', 'b'] }));

    await Promise.all([
      updateRecord(store, 'catches', 'id', { photoIds: ['a', 'b', 'queued'] }),
      updateRecord(store, 'catches', 'id', { photoIds: ['a', 'new'] }),
    ]);

    expect(getRecord(store, 'catches', 'id').photoIds).toEqual(['a', 'new', 'queued']);
  });

  test('clears a field that is undefined in the patch', async () => {
    const { store } = await openDevice();
    await saveRecord(store, 'spots', 'reef', buildSpotFields({ note: 'Outgoing tide' }));

    await updateRecord(store, 'spots', 'reef', { note: undefined });

    expect(getRecord(store, 'spots', 'reef')).toMatchObject({ note: undefined });
  });

  test('does not restore a deleted record', async () => {
    const { store } = await openDevice();
    await saveSpot(store, 'reef');
    await deleteRecord(store, 'spots', 'reef');

    await updateRecord(store, 'spots', 'reef', { name: 'Ledge' });

    expect(getRecords(store, 'spots')).toEqual([]);
  });
});

test('addDefaultRecords does not restore a deleted default', async () => {
  const { store } = await openDevice();
  await addDefaultRecords(store, 'spots', buildSpotInputs(2));
  await deleteRecord(store, 'spots', 'spot-0');

  await addDefaultRecords(store, 'spots', buildSpotInputs(2));

  expect(getRecordIds(store, 'spots')).toEqual(['spot-1']);
});

describe('the array of getRecords', () => {
  test('keeps its identity when its records are uploaded and pulled again', async () => {
    const { store } = await openDevice();
    await saveSpot(store, 'reef');
    const spots = getRecords(store, 'spots');

    await syncNow(store);
    await syncNow(store);

    expect(getRecords(store, 'spots')).toBe(spots);
  });

  test('keeps its identity when a parent is edited', async () => {
    const { store } = await openDevice();
    await saveRecord(store, 'trips', 'trip-1', buildTripFields());
    const trips = getRecords(store, 'trips');

    await saveRecord(store, 'boats', 'boat-1', buildBoatFields());

    expect(getRecords(store, 'trips')).toBe(trips);
  });
});
