import { screen } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { restartDevice } from '@dev/devices/fakeDevice';
import { triggerSchedule } from '@dev/launcher/triggerSchedule';
import { HOUR_MS } from '@domain/durations';
import { renderApp } from '@tests/support/renderApp';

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
