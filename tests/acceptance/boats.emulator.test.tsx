import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { restartDevice } from '@dev/devices/fakeDevice';
import { HOUR_MS } from '@domain/durations';
import { formatCoordinates } from '@domain/text/coordinateText';
import { buildBoatFields } from '@tests/support/recordFields';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { buildFixes, deliverTrack, saveBoat } from '@tests/trips/tripSupport';
import { getRecords, saveRecord } from '@/store/records';
import { getUserId } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

let reminderWorker;

// It loads the Admin SDK while the first tests run.
beforeAll(() => {
  reminderWorker = fork('tests/support/reminderWorker.ts', { execArgv: ['--import', 'tsx'] });
});

afterAll(() => {
  reminderWorker.kill();
});

describe('acceptance check 1', () => {
  test('Boats prompts a new account to add a boat', async () => {
    await renderApp(await signUpOnEmulator());
    await pressButton('Menu');
    await pressButton(/^Boats/);

    expect(await screen.findByText('No boats yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Boat' })).toBeOnTheScreen();
  });
});

describe('acceptance check 7', () => {
  test('a 40 nm trip of 4 h on 20 gal gives the efficiency, the engine hours and the boat’s location', async () => {
    const device = await signUpOnEmulator();
    await saveBoat(device, { engineHours: 100 });
    await renderApp(device);

    await pressButton('Start Trip');
    await screen.findByText('Waiting for GPS');
    const fixes = buildFixes(device, { speedKt: 10, durationMs: 4 * HOUR_MS });
    await act(() => deliverTrack(device, fixes));
    await pressButton('End Trip');
    await pressDialogButton('End Trip');

    expect(await screen.findByLabelText('Start hours')).toHaveDisplayValue('100');
    await fillField('End hours', '104');
    await fillField('Fuel added', '20');
    await pressButton('Save');

    expect(await screen.findByLabelText('Distance, 40 nm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Economy, 2.0 nm/gal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Burn rate, 5.0 gal/h')).toBeOnTheScreen();

    await pressButton('Close');
    await pressButton('Menu');
    await pressButton(/^Boats/);
    expect(await screen.findByLabelText('Engine hours, 104 h')).toBeOnTheScreen();

    await pressButton(/^Location/);
    expect(await screen.findByText(formatCoordinates(fixes.at(-1)))).toBeOnTheScreen();
    expect(screen.getByText(/Phone GPS at trip end/)).toBeOnTheScreen();
  });
});

describe('acceptance check 8', () => {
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
    reminderWorker.send(getUserId(device.store));
    const [pushes] = await once(reminderWorker, 'message');
    return pushes;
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
});

describe('acceptance check 9', () => {
  async function openSandbarChecklist(device) {
    await renderApp(device, '/checklists');
    await pressButton(/Sandbar/);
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
    const device = await signUpOnEmulator();
    await openSandbarChecklist(device);
    await fillField('New item', 'Floating mat');
    await pressButton('Add');
    await screen.findByText('Floating mat');
    screen.unmount();
    device.services.network.setState('offline');

    await restartDevice(device);
    await openSandbarChecklist(device);

    expect(await screen.findByRole('checkbox', { name: 'Floating mat' })).toBeOnTheScreen();
  });
});
