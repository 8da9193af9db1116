import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { FakeDialogHost } from '@dev/fakes/FakeDialogHost';
import { APP_SETTINGS_URL, LOCATION_SETTINGS_URL } from '@dev/fakes/fakeSystem';
import { getRecords } from '@/store/records';
import { StoreProvider } from '@/store/StoreContext';
import { RecordButton } from '@/trips/components/RecordButton';
import { endTrip } from '@/trips/recording/recordingActions';
import { saveBoat } from './tripSupport';

let device;

beforeEach(async () => {
  device = await signUpInMemory();
  await saveBoat(device);
  render(
    <StoreProvider store={device.store}>
      <RecordButton />
      <FakeDialogHost dialogs={device.services.dialogs} />
    </StoreProvider>,
  );
});

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function startTrip() {
  await pressButton('Start Trip');
  await screen.findByRole('button', { name: 'End Trip' });
}

test.each([
  ['servicesDisabled', LOCATION_SETTINGS_URL],
  ['approximate', APP_SETTINGS_URL],
])('with %s, Start Trip offers Settings instead of a trip', async (restriction, expectedUrl) => {
  device.services.location.setRestriction(restriction);
  await pressButton('Start Trip');
  await pressButton('Open Settings');

  expect(device.services.links.openedUrls).toEqual([expectedUrl]);
  expect(getRecords(device.store, 'trips')).toEqual([]);
});

test('two trips start without notifications, which only Android requests, and once', async () => {
  device.services.notifications.setPermission('denied');
  const requestPermission = jest.spyOn(device.services.notifications, 'requestPermission');
  await startTrip();
  await act(() => endTrip(device.store, getRecords(device.store, 'trips')[0].id));
  await startTrip();

  expect(requestPermission).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
