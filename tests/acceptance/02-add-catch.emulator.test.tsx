import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { INITIAL_POSITION } from '@dev/fakes/fakeLocation';
import { MINUTE_MS } from '@domain/durations';
import { enterRedfish, saveEditor, takePhoto } from '@tests/catches/catchScreenActions';
import { pressButton, renderApp } from '@tests/support/renderApp';
import { waitUntil } from '@tests/support/waitUntil';
import { getRecords } from '@/store/records';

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
  const hasValue = (field) => getRecords(device.store, 'catchConditions')[0]?.[field] !== undefined;
  await waitUntil(() => SNAPSHOT_FIELDS.every(hasValue), 2 * MINUTE_MS);
  await pressButton(/Redfish/);

  expect(await screen.findByLabelText(/^Tide, (Rising|Falling|High|Low)/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Water, [\d.]+ °F/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Waves, [\d.]+ ft/)).toBeOnTheScreen();
});
