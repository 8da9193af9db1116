import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { DAY_MS } from '@domain/durations';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { updateProfile } from '@/store/profile';
import { createFixedProvider } from '@tests/support/fixedProviders';
import { buildDistrictNotices, buildStoredFeed } from '@tests/support/notices';
import { fillField, pressButton, renderApp } from '@tests/support/renderApp';

let device;

async function openNotices(url = '/notices') {
  await renderApp(device, url);
  await screen.findByRole('button', { name: 'Refresh notices', disabled: false });
}

const cacheHomeDistrict = () =>
  refreshConditions(device.store, [{ type: 'notices', districtId: 7 }]);

const expectNoticeCount = (count) =>
  waitFor(() => expect(screen.queryAllByText(/\(sample\)$/)).toHaveLength(count));

beforeEach(async () => {
  device = await signUpInMemory();
});

test('tapping a broadcast opens its page in the in-app browser', async () => {
  await openNotices();

  await pressButton(/Vessel adrift/);

  expect(device.services.links.openedUrls).toEqual(['https://www.navcen.uscg.gov/msi']);
});

test('tapping a notice with no page shows its stored text', async () => {
  await openNotices();

  await pressButton(/Shoaling reported/);

  expect(await screen.findByRole('heading', { name: /Shoaling reported/ })).toBeOnTheScreen();
  expect(device.services.links.openedUrls).toEqual([]);
});

test.each(['offline', 'hanging'])(
  'while the network is %s, a broadcast shows its stored text',
  async (networkState) => {
    await cacheHomeDistrict();
    await restartDevice(device);
    device.services.network.setState(networkState);
    await renderApp(device, '/notices');

    await pressButton(/Vessel adrift/);

    expect(await screen.findByRole('heading', { name: /Vessel adrift/ })).toBeOnTheScreen();
    expect(device.services.links.openedUrls).toEqual([]);
  },
);

test('a kind narrows the list', async () => {
  await openNotices();

  await pressButton('Hazards');

  await expectNoticeCount(3);
});

test('a search narrows the list', async () => {
  await openNotices();

  await fillField('Search notices', 'daybeacons');

  await expectNoticeCount(1);
});

test('another district can be chosen', async () => {
  await openNotices();

  await pressButton('Southeast District');
  fireEvent.press(await screen.findByRole('radio', { name: /Northwest District/ }));

  expect(await screen.findByText(/^Puget Sound: Vessel adrift/)).toBeOnTheScreen();
});

test('cached notices that have since expired are left out', async () => {
  await cacheHomeDistrict();
  device.services.network.setState('offline');
  device.services.clock.advanceTime(8 * DAY_MS);

  await openNotices();

  await expectNoticeCount(0);
  expect(screen.getByText('Offline – notices unavailable')).toBeOnTheScreen();
});

test('the sectors with no feed are named', async () => {
  await openNotices();

  expect(
    screen.getByText('Broadcasts from Sectors St. Petersburg and San Juan aren’t listed.'),
  ).toBeOnTheScreen();
});

test('the official search opens for the district that is shown', async () => {
  await openNotices('/notices?districtId=17');

  await pressButton('Search Official Broadcasts');

  expect(device.services.links.openedUrls).toEqual([
    'https://www.navcen.uscg.gov/broadcast-notice-to-mariners-search?district=17',
  ]);
});

test('Near Home hides a distant notice and gives the distance of a near one', async () => {
  await openNotices();
  await screen.findByText(/Safety zone/);

  await pressButton('Near Home');

  expect(await screen.findByText(/^Local notice · \d+ h ago · [\d.]+ nm$/)).toBeOnTheScreen();
  expect(screen.queryByText(/Safety zone/)).not.toBeOnTheScreen();
});

test('failed feeds do not read as no notices', async () => {
  const feeds = ['broadcast', 'local'].map((source) =>
    buildStoredFeed({ source, fetchedAt: null, hasFailed: true }),
  );
  const notices = createFixedProvider(buildDistrictNotices(feeds));
  device = await signUpInMemory({ providers: { notices } });

  await openNotices();

  expect(screen.getByText(/Couldn’t get local notices from the Coast Guard/)).toBeOnTheScreen();
  expect(screen.queryByText('No current notices')).not.toBeOnTheScreen();
});

test('a district that is unavailable offline loads on reconnecting', async () => {
  device.services.network.setState('offline');
  await openNotices();
  expect(screen.getByText('Offline – notices unavailable')).toBeOnTheScreen();

  device.services.network.setState('online');

  await expectNoticeCount(9);
});

test('a home region outside every district says that it has no feed', async () => {
  await updateProfile(device.store, { homeLat: -33.85, homeLon: 151.25 });

  await renderApp(device, '/notices');

  expect(await screen.findByText('No feed for your home region')).toBeOnTheScreen();
});
