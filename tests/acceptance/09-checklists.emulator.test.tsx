import { fireEvent, screen } from '@testing-library/react-native';
import { addEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { restartDevice } from '@dev/devices/fakeDevice';
import { addDefaultChecklists } from '@/checklists/checklistActions';
import { getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { fillField, pressButton, renderApp } from '@tests/support/renderApp';

async function openSandbarChecklist(device) {
  await renderApp(device, '/checklists');
  await pressButton(/Sandbar/);
}

async function addFloatingMat() {
  const device = await signUpOnEmulator();
  await openSandbarChecklist(device);
  await fillField('New item', 'Floating mat');
  await pressButton('Add');
  await screen.findByText('Floating mat');
  return device;
}

test('Reset unchecks three checked items of the Sandbar checklist', async () => {
  await openSandbarChecklist(await signUpOnEmulator());
  const checkboxes = await screen.findAllByRole('checkbox');
  checkboxes.slice(0, 3).forEach((checkbox) => fireEvent.press(checkbox));
  await screen.findByText('3 of 19 checked');

  await pressButton('Reset');

  expect(await screen.findByText('0 of 19 checked')).toBeOnTheScreen();
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

test('an added item persists after a restart', async () => {
  const device = await addFloatingMat();
  screen.unmount();
  device.services.network.setState('offline');

  await restartDevice(device);
  await openSandbarChecklist(device);

  expect(await screen.findByRole('checkbox', { name: 'Floating mat' })).toBeOnTheScreen();
});

test('a second phone gets the added item and no duplicate of the templates', async () => {
  const device = await addFloatingMat();
  await syncNow(device.store);
  const { store } = await addEmulatorDevice(device);

  await addDefaultChecklists(store);
  await syncNow(store);

  const texts = getRecords(store, 'checklistItems').map(({ text }) => text);
  expect(texts).toContain('Floating mat');
  expect(texts).toHaveLength(getRecords(device.store, 'checklistItems').length);
  expect(store.syncStatus.pendingCount).toBe(0);
});
