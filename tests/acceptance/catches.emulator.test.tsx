import { screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { INITIAL_POSITION } from '@dev/fakes/fakeLocation';
import { MINUTE_MS } from '@domain/durations';
import {
  enterRedfish,
  saveEditor,
  takePhoto,
  waitForEditorToClose,
} from '@tests/catches/catchScreenActions';
import { JPEG } from '@tests/photos/photoDevice';
import { pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { waitUntil } from '@tests/support/waitUntil';
import { getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

describe('acceptance check 1', () => {
  test('the Catch Log of a new account says "No catches yet" and offers Add', async () => {
    await renderApp(await signUpOnEmulator());
    await pressButton('Menu');
    await pressButton(/^Catch Log/);

    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Catch' })).toBeOnTheScreen();
  });
});

describe('acceptance check 2', () => {
  const SNAPSHOT_FIELDS = ['tideStage', 'sstF', 'waveHeightFt', 'moonPhase'];

  let device;

  beforeEach(async () => {
    device = await signUpOnEmulator();
    await renderApp(device, '/catches');
    await enterRedfish('8.2');
    await takePhoto(device);
    await saveEditor();
  });

  test('the catch appears in the log with its weight and photo', async () => {
    const row = within(await screen.findByRole('button', { name: /Redfish/ }));
    expect(row.getByText('8.2 lb')).toBeOnTheScreen();
    expect(await row.findByTestId('photo')).toBeOnTheScreen();
  });

  test('the catch appears on the Catch Map at the GPS position', async () => {
    router.push('/catches/map');
    const map = within(await screen.findByLabelText('Catch map'));
    expect(map.getByRole('button', { name: 'Redfish' }).props.position).toMatchObject(
      INITIAL_POSITION,
    );
  });

  test('the catch gets a filled conditions snapshot', async () => {
    const hasValue = (field) =>
      getRecords(device.store, 'catchConditions')[0]?.[field] !== undefined;
    await waitUntil(() => SNAPSHOT_FIELDS.every(hasValue), 2 * MINUTE_MS);
    await pressButton(/Redfish/);

    expect(await screen.findByLabelText(/^Tide, (Rising|Falling|High|Low)/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Water, [\d.]+ °F/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Waves, [\d.]+ ft/)).toBeOnTheScreen();
  });
});

describe('acceptance check 3', () => {
  test('a heavier Redfish is suggested as a personal best and listed in Personal Bests', async () => {
    await renderApp(await signUpOnEmulator(), '/catches');
    await enterRedfish('8.2');
    await saveEditor();
    await enterRedfish('10.1');
    await pressButton('Save');

    expect(
      await screen.findByText('10.1 lb beats your heaviest Redfish, 8.2 lb.'),
    ).toBeOnTheScreen();
    await pressDialogButton('Mark as Best');
    await waitForEditorToClose();
    router.push('/catches/bests');

    expect(
      await screen.findByRole('button', { name: /^Heaviest Redfish, 10\.1 lb, Trophy/ }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 4', () => {
  test('a weight of 0 blocks the save with a range message', async () => {
    const device = await signUpOnEmulator();
    await renderApp(device, '/catches');
    await enterRedfish('0');
    await pressButton('Save');

    expect(await screen.findByText('Weight must be between 0.01 and 2,000 lb')).toBeOnTheScreen();
    expect(getRecords(device.store, 'catches')).toEqual([]);
  });
});

describe('acceptance check 5', () => {
  async function pullCatchAndPhoto({ store }) {
    await syncNow(store);
    return getRecords(store, 'catches').length > 0 && getRecords(store, 'photos').length > 0;
  }

  test('a catch added offline reaches a second device with its photo after reconnecting', async () => {
    const firstDevice = await signUpOnEmulator();
    await syncNow(firstDevice.store);
    const secondDevice = await addEmulatorDevice(firstDevice);

    firstDevice.services.network.setState('offline');
    await renderApp(firstDevice, '/catches');
    await enterRedfish('8.2');
    await takePhoto(firstDevice);
    await saveEditor();
    expect(await screen.findByText('Photo pending')).toBeOnTheScreen();

    firstDevice.services.network.setState('online');
    await waitFor(() => expect(screen.queryByText('Photo pending')).not.toBeOnTheScreen());
    await waitUntil(() => pullCatchAndPhoto(secondDevice));
    screen.unmount();

    await renderApp(secondDevice, '/catches');
    expect(await screen.findByText('8.2 lb')).toBeOnTheScreen();
    const [{ uri }] = (await screen.findByTestId('photo')).props.source;
    expect(await secondDevice.services.cacheFiles.readUri(uri)).toEqual(JPEG);
  });
});
