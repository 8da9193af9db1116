import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { DAY_MS } from '@domain/durations';
import { encodeDistrictNotices } from '@domain/notices/districtNotices';
import { refreshNotices } from '@/notices/noticeCache';
import { updateProfile } from '@/store/profile';
import { buildDistrictNotices, buildStoredFeed } from '@tests/support/notices';
import { fillField, pressButton, renderApp } from '@tests/support/renderApp';

let device;

async function openNotices(url = '/notices') {
  await renderApp(device, url);
  await screen.findByRole('button', { name: 'Refresh notices', disabled: false });
}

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
    await refreshNotices(device.store, 7);
    await restartDevice(device);
    device.services.network.setState(networkState);
    await renderApp(device, '/notices');

    await pressButton(/Vessel adrift/);

    expect(await screen.findByRole('heading', { name: /Vessel adrift/ })).toBeOnTheScreen();
    expect(device.services.links.openedUrls).toEqual([]);
  },
);

test('a kind and a search narrow the list', async () => {
  await openNotices();

  await pressButton('Hazards');
  await expectNoticeCount(2);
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
  await refreshNotices(device.store, 7);
  device.services.network.setState('offline');
  device.services.clock.advanceTime(8 * DAY_MS);

  await openNotices();

  await expectNoticeCount(0);
  expect(screen.getByText('Offline – notices unavailable')).toBeOnTheScreen();
});

test('a district with no broadcast feed says so', async () => {
  await openNotices('/notices?districtId=17');

  expect(screen.getByText(/^No feed of safety broadcasts is known/)).toBeOnTheScreen();
});

test('failed feeds do not read as no notices', async () => {
  const feeds = ['broadcast', 'local'].map((source) =>
    buildStoredFeed({ source, fetchedAt: null, hasFailed: true }),
  );
  const payload = encodeDistrictNotices(buildDistrictNotices(feeds));
  jest.spyOn(device.services.remoteNotices, 'readPayload').mockResolvedValue(payload);

  await openNotices();

  expect(screen.getByText(/Couldn’t get local notices from the Coast Guard/)).toBeOnTheScreen();
  expect(screen.queryByText('No current notices')).not.toBeOnTheScreen();
});

test('a district that is unavailable offline loads on reconnecting', async () => {
  device.services.network.setState('offline');
  await openNotices();
  expect(screen.getByText('Offline – notices unavailable')).toBeOnTheScreen();

  device.services.network.setState('online');

  await expectNoticeCount(8);
});

test('a home region outside every district says that it has no feed', async () => {
  await updateProfile(device.store, { homeLat: -33.85, homeLon: 151.25 });

  await renderApp(device, '/notices');

  expect(await screen.findByText('No feed for your home region')).toBeOnTheScreen();
});
