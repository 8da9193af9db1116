import {
  buildCatchConditionsFields,
  buildCatchFields,
  buildChecklistFields,
  buildPhotoFields,
  buildPushTokenFields,
  buildTrackFields,
} from '@tests/support/recordFields';
import { addDefaultRecords, saveRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { launchStore, openDevice } from '../storeDevice';

describe('with one catch, four automatic records and a default record', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await openDevice());
    await saveRecord(store, 'catches', 'catch-1', buildCatchFields());
    await saveRecord(store, 'catchConditions', 'snapshot-1', buildCatchConditionsFields());
    await saveRecord(store, 'photos', 'photo-1', buildPhotoFields());
    await saveRecord(store, 'pushTokens', 'device-1', buildPushTokenFields());
    await saveRecord(store, 'tracks', 'trip-1', buildTrackFields());
    await addDefaultRecords(store, 'checklists', [
      { id: 'safety', fields: buildChecklistFields() },
    ]);
  });

  test('only the catch counts as an edit', () => {
    expect(store.syncStatus).toMatchObject({ pendingCount: 5, pendingEditCount: 1 });
  });

  test('the counts are the same after a restart', async () => {
    const restarted = await launchStore(store.services);
    expect(restarted.syncStatus).toMatchObject({ pendingCount: 5, pendingEditCount: 1 });
  });

  test('a sync clears the counts', async () => {
    await syncNow(store);
    expect(store.syncStatus).toMatchObject({ pendingCount: 0, pendingEditCount: 0 });
  });
});
