import { addEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { createNumberedCsvFile, importFile } from '../importFile';

test('the rules accept one file imported on two offline phones, which converge', async () => {
  const first = await signUpOnEmulator();
  const second = await addEmulatorDevice(first);
  for (const { store } of [first, second]) await importFile(store, createNumberedCsvFile(30));
  for (const { store } of [first, second, first]) await syncNow(store);

  expect(getRecords(first.store, 'spots')).toHaveLength(30);
  expect(getRecords(second.store, 'spots')).toEqual(getRecords(first.store, 'spots'));
  expect(second.store.syncStatus).toMatchObject({ pendingCount: 0, failure: null });
});
