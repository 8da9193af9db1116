import { buildCatchFields } from '@tests/support/recordFields';
import { deleteRecord, saveRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { getRecordIds, openDevicePair, syncStores } from '../storeDevice';

test('the photo of a catch that is restored during a pull does not arrive as an orphan', async () => {
  const { first, second } = await openDevicePair();
  await saveRecord(first, 'catches', 'catch', buildCatchFields());
  await deleteRecord(first, 'catches', 'catch');
  await syncStores(first, second);
  await saveRecord(first, 'photos', 'boat-photo', { ownerType: 'boat', ownerId: 'boat' });
  await syncNow(first);
  jest.spyOn(second.services.remoteRecords, 'readPage').mockImplementationOnce(async (...args) => {
    await saveRecord(first, 'catches', 'catch', buildCatchFields());
    await saveRecord(first, 'photos', 'catch-photo', { ownerType: 'catch', ownerId: 'catch' });
    await syncNow(first);
    return first.services.remoteRecords.readPage(...args);
  });

  await syncNow(second);

  expect(getRecordIds(second, 'photos')).toEqual(['boat-photo', 'catch-photo']);
});
