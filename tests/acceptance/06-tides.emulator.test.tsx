import { fireEvent, screen } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { findMap, renderApp } from '@tests/support/renderApp';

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
