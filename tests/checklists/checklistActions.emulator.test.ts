import { addEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { addDefaultChecklists, addItem } from '@/checklists/checklistActions';
import { getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

test('a second phone gets an added item and no duplicate of the templates', async () => {
  const device = await signUpOnEmulator();
  await addDefaultChecklists(device.store);
  await addItem(device.store, 'sandbar', 'Floating mat');
  await syncNow(device.store);
  const { store } = await addEmulatorDevice(device);

  await addDefaultChecklists(store);
  await syncNow(store);

  const texts = getRecords(store, 'checklistItems').map(({ text }) => text);
  expect(texts).toContain('Floating mat');
  expect(texts).toHaveLength(getRecords(device.store, 'checklistItems').length);
  expect(store.syncStatus.pendingCount).toBe(0);
});
