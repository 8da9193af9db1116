import { screen, waitFor } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { findMap, pressButton, renderApp } from '@tests/support/renderApp';
import { saveBoat } from '@tests/trips/tripSupport';
import { updateProfile } from '@/store/profile';
import { getRecords } from '@/store/records';

const GALVESTON = { homeLat: 29.3, homeLon: -94.7, homeName: 'Galveston' };

let device;

beforeEach(async () => {
  device = await signUpOnEmulator();
  device.services.location.setPermission('denied');
});

test('with location denied, the map centers on the home region', async () => {
  await updateProfile(device.store, GALVESTON);
  await renderApp(device);

  const map = await findMap();
  await waitFor(() =>
    expect(map.props.region).toMatchObject({
      lat: expect.closeTo(GALVESTON.homeLat, 1),
      lon: expect.closeTo(GALVESTON.homeLon, 1),
    }),
  );
});

test.each(['/', '/trips'])(
  'with location denied, Start Trip at %s explains why it cannot record',
  async (url) => {
    await saveBoat(device);
    await renderApp(device, url);
    await pressButton('Start Trip');

    expect(await screen.findByText(/needs your location to record a trip/)).toBeOnTheScreen();
    expect(getRecords(device.store, 'trips')).toEqual([]);
  },
);
