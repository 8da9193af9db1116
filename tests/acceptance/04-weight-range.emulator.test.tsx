import { screen } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { enterRedfish } from '@tests/catches/catchScreenActions';
import { pressButton, renderApp } from '@tests/support/renderApp';
import { getRecords } from '@/store/records';

test('a weight of 0 blocks the save with a range message', async () => {
  const device = await signUpOnEmulator();
  await renderApp(device, '/catches');
  await enterRedfish('0');
  await pressButton('Save');

  expect(await screen.findByText('Weight must be between 0.01 and 2,000 lb')).toBeOnTheScreen();
  expect(getRecords(device.store, 'catches')).toEqual([]);
});
