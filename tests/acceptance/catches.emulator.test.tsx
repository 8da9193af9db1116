import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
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
import { updateLayerSelection } from '@/home/layers/layerSelection';
import { getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

/** The emulator computes sample tiles one at a time, and a catch's would wait for the map's. */
async function signUpWithoutLayer() {
  const device = await signUpOnEmulator();
  await updateLayerSelection(device.store, { oceanLayer: null });
  return device;
}

describe('acceptance check 1', () => {
  test('the Catch Log of a new account says "No catches yet" and offers Add', async () => {
    await renderApp(await signUpWithoutLayer());
    await pressButton('Menu');
    await pressButton(/^Catch Log/);

    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Catch' })).toBeOnTheScreen();
  });
});

describe('acceptance check 2', () => {
  const SNAPSHOT_FIELDS = ['tideStage', 'sstF', 'waveHeightFt', 'moonPhase'];

  test('a new catch is in the log and on the Catch Map, with its photo and conditions', async () => {
    const device = await signUpWithoutLayer();
    const hasValue = (field) =>
      getRecords(device.store, 'catchConditions')[0]?.[field] !== undefined;
    await renderApp(device, '/catches');
    await enterRedfish('8.2');
    await takePhoto(device);
    await saveEditor();

    const row = within(await screen.findByRole('button', { name: /Redfish/ }));
    expect(row.getByText('8.2 lb')).toBeOnTheScreen();
    expect(await row.findByTestId('photo')).toBeOnTheScreen();

    await pressButton('Catch Map');
    const map = within(await screen.findByLabelText('Catch map'));
    const marker = map.getByRole('button', { name: 'Redfish' });
    expect(marker.props.position).toMatchObject(INITIAL_POSITION);

    await waitUntil(() => SNAPSHOT_FIELDS.every(hasValue), 2 * MINUTE_MS);
    fireEvent.press(marker);
    expect(await screen.findByLabelText(/^Tide, (Rising|Falling|High|Low)/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Water, [\d.]+ °F/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Waves, [\d.]+ ft/)).toBeOnTheScreen();
  });
});

describe('acceptance check 3', () => {
  test('a heavier Redfish is suggested as a personal best and listed in Personal Bests', async () => {
    await renderApp(await signUpWithoutLayer(), '/catches');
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
    const device = await signUpWithoutLayer();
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
    const firstDevice = await signUpWithoutLayer();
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

    await updateLayerSelection(secondDevice.store, { oceanLayer: null });
    await renderApp(secondDevice, '/catches');
    expect(await screen.findByText('8.2 lb')).toBeOnTheScreen();
    const [{ uri }] = (await screen.findByTestId('photo')).props.source;
    expect(await secondDevice.services.cacheFiles.readUri(uri)).toEqual(JPEG);
  });
});
