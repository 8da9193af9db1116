import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { restartDevice } from '@dev/devices/fakeDevice';
import { triggerSchedule } from '@dev/launcher/triggerSchedule';
import { HOUR_MS } from '@domain/durations';
import { findMap, pressButton, renderApp } from '@tests/support/renderApp';
import { saveBoat } from '@tests/trips/tripSupport';
import { createRegion } from '@/map/regions';
import { updateProfile } from '@/store/profile';
import { getRecords } from '@/store/records';
import { getWrecks } from '@/wrecks/wrecks';

describe('acceptance check 6', () => {
  const OFF_TAMPA_BAY = { lat: 27.6, lon: -82.9 };
  const LAKE_OF_THE_OZARKS = { lat: 38.17, lon: -92.7 };

  async function tapMap(position) {
    await renderApp(await signUpOnEmulator());
    fireEvent(await findMap(), 'press', position);
  }

  test('tapping the ocean near a tide station shows the next high and low and a 48-hour curve', async () => {
    await tapMap(OFF_TAMPA_BAY);

    expect(await screen.findByLabelText(/^48-hour tide curve for /)).toBeOnTheScreen();
    expect(screen.getAllByText(/^High · .*\d:\d\d [ap]m$/)).not.toHaveLength(0);
    expect(screen.getAllByText(/^Low · .*\d:\d\d [ap]m$/)).not.toHaveLength(0);
  });

  test('tapping an inland lake says that no tide station is nearby', async () => {
    await tapMap(LAKE_OF_THE_OZARKS);

    expect(await screen.findByText('No tide station nearby')).toBeOnTheScreen();
    expect(await screen.findByText('No marine data at this point')).toBeOnTheScreen();
  });
});

describe('acceptance check 10', () => {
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
});

describe('acceptance check 11', () => {
  test('a wreck on the Wrecks layer shows its depth and can be added to Saved Spots', async () => {
    const device = await signUpOnEmulator();
    const wreck = getWrecks(device.store).find(({ name }) => name?.includes('Spiegel Grove'));
    await renderApp(device);

    await pressButton('Layers');
    fireEvent(await screen.findByRole('switch', { name: 'Wrecks' }), 'valueChange', true);
    await pressButton('Close');
    fireEvent(await findMap(), 'pan', createRegion(wreck, 0.005));
    await pressButton(wreck.name);

    expect(await screen.findAllByLabelText(/depth.*, \d+ ft/i)).not.toHaveLength(0);

    await pressButton('Save as spot');
    await screen.findByRole('button', { name: 'Saved' });
    await pressButton('Close');
    await pressButton('Menu');
    await pressButton(/^Saved Spots/);

    expect(await screen.findByText('1 spot')).toBeOnTheScreen();
    expect(screen.getByText(wreck.name)).toBeOnTheScreen();
  });
});

describe('acceptance check 12', () => {
  const listTitles = () => screen.getAllByText(/\(sample\)$/).map((title) => title.props.children);

  async function openNoticesOnline() {
    const device = await signUpOnEmulator();
    await renderApp(device, '/notices');
    await screen.findByText(/^Updated /);
    return device;
  }

  beforeAll(() => triggerSchedule('ingestNotices'));

  test('online, Notices lists the recent notices of both sources, newest first', async () => {
    await openNoticesOnline();

    expect(listTitles().slice(0, 3)).toEqual([
      expect.stringContaining('Vessel adrift'),
      expect.stringContaining('Buoy extinguished'),
      expect.stringContaining('Shoaling reported'),
    ]);
  });

  test('offline after a restart, Notices shows the cached list with its age', async () => {
    const device = await openNoticesOnline();
    const onlineTitles = listTitles();
    screen.unmount();
    device.services.network.setState('offline');
    device.services.clock.advanceTime(3 * HOUR_MS);
    await restartDevice(device);

    await renderApp(device, '/notices');

    expect(await screen.findByText('Offline · Updated 3 h ago')).toBeOnTheScreen();
    expect(listTitles()).toEqual(onlineTitles);
  });
});
