import { screen } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { pressButton, renderApp } from '@tests/support/renderApp';
import { buildWreck, setBundledWrecks } from '@tests/support/wrecks';
import { updateProfile } from '@/store/profile';
import { getRecords } from '@/store/records';

const WRECK_URL = '/wreck?id=wreck-1&lat=27.5&lon=-83';
const GRAY_TERN = buildWreck({
  name: 'Gray Tern',
  type: 'Tugboat',
  yearSunk: 1987,
  leastDepthFt: 55,
  seabedDepthFt: 80,
  positionQuality: 'approximate',
  source: 'County reef list',
});

let device;

beforeEach(async () => {
  device = await signUpInMemory();
  device.services.network.setState('offline');
  setBundledWrecks(device, [GRAY_TERN]);
});

test('shows the name, year, type, coordinates, position quality and source', async () => {
  await renderApp(device, WRECK_URL);

  const texts = [
    'Gray Tern',
    '1987',
    'Tugboat',
    /^27° 30.000′ N/,
    'Approximate',
    'County reef list',
  ];
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('distinguishes the depth over the wreck from the depth to the seabed', async () => {
  await renderApp(device, WRECK_URL);

  expect(await screen.findByLabelText('Depth over wreck, 55 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Depth to seabed, 80 ft')).toBeOnTheScreen();
});

test('shows depths in meters to a metric user', async () => {
  await updateProfile(device.store, { units: 'metric' });
  await renderApp(device, WRECK_URL);

  expect(await screen.findByLabelText(/^Depth to seabed, 24(\.4)? m$/)).toBeOnTheScreen();
});

test('shows a missing name and depth as unknown', async () => {
  setBundledWrecks(device, [buildWreck()]);
  await renderApp(device, WRECK_URL);

  expect(await screen.findByText('Unknown')).toBeOnTheScreen();
  expect(screen.getByLabelText('Depth over wreck, not available')).toBeOnTheScreen();
});

test("shows the range and bearing from the user's position", async () => {
  device.services.location.setPermission('granted');
  device.services.location.setPosition({ lat: 27.6, lon: -83 });
  await renderApp(device, WRECK_URL);

  expect(await screen.findByText(/^6 nm · 18[5-9]°M$/)).toBeOnTheScreen();
});

test('"Save as spot" adds one spot and cannot be pressed again', async () => {
  await renderApp(device, WRECK_URL);
  await pressButton('Save as spot');

  await screen.findByRole('button', { name: 'Saved' });
  expect(screen.queryByRole('button', { name: 'Save as spot' })).toBeNull();
  expect(getRecords(device.store, 'spots')).toMatchObject([{ name: 'Gray Tern' }]);
});

test.each([
  ['Saved', 'Edit Spot'],
  ['Conditions', 'Delete spot'],
])('after a save, "%s" opens the new spot', async (buttonName, expectedText) => {
  await renderApp(device, WRECK_URL);
  await pressButton('Save as spot');
  await screen.findByRole('button', { name: 'Saved' });

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  await renderApp(device, WRECK_URL);
  device.services.storage.setFull(true);
  await pressButton('Save as spot');

  expect(await screen.findByText('Couldn’t save the spot')).toBeOnTheScreen();
});

test('"Conditions" replaces the sheet with the conditions at the wreck', async () => {
  await renderApp(device, WRECK_URL);
  await pressButton('Conditions');

  expect(await screen.findAllByText(/^27° 30.000′ N/)).not.toHaveLength(0);
  expect(screen.queryByText('Gray Tern')).toBeNull();
});

test('a link to a wreck that is not bundled says so', async () => {
  await renderApp(device, '/wreck?id=removed&lat=27.5&lon=-83');
  expect(await screen.findByText('This wreck isn’t listed')).toBeOnTheScreen();
});
