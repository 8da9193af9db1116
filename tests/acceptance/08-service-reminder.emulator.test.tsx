import { execFileSync } from 'node:child_process';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { buildBoatFields } from '@tests/support/recordFields';
import { fillField, pressButton, renderApp } from '@tests/support/renderApp';
import { getRecords, saveRecord } from '@/store/records';
import { getUserId } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

const REMINDER = { title: 'Overdue: Oil change', body: 'Skiff · Due at 100 h' };

let device;

beforeEach(async () => {
  device = await signUpOnEmulator();
  await saveRecord(device.store, 'boats', 'boat-1', buildBoatFields({ engineHours: 104 }));
});

async function addOilChange() {
  await renderApp(device, '/service');
  await pressButton('Add Task');
  await fillField('Task', 'Oil change');
  await fillField('Hours between', '100');
  await fillField('Engine hours', '0');
  await pressButton('Save');
  await screen.findByText('Due at 100 h');
}

async function collectPushes() {
  await act(() => syncNow(device.store));
  const nodeArguments = [
    '--import',
    'tsx',
    'tests/support/printUserPushes.ts',
    getUserId(device.store),
  ];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}

test('a 100 h oil change last done at 0 h is overdue at 104 h, and pushes once', async () => {
  const token = await device.services.pushGateway.register();
  await addOilChange();

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
  expect(await collectPushes()).toEqual([{ ...REMINDER, token }]);
  expect(device.services.notifications.delivered).toEqual([]);
});

test('a phone with no token shows the reminder itself, and a later token adds no push', async () => {
  const register = jest.spyOn(device.services.pushGateway, 'register').mockResolvedValue(null);
  await addOilChange();
  register.mockRestore();
  await act(async () => device.services.lifecycle.enterForeground());
  await waitFor(() => expect(getRecords(device.store, 'pushTokens')).toHaveLength(1));

  expect(await collectPushes()).toEqual([]);
  expect(device.services.notifications.delivered).toMatchObject([REMINDER]);
});
