import { screen } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { pressButton, renderApp } from '@tests/support/renderApp';

test('Boats prompts a new account to add a boat', async () => {
  await renderApp(await signUpOnEmulator());
  await pressButton('Menu');
  await pressButton(/^Boats/);

  expect(await screen.findByText('No boats yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add Boat' })).toBeOnTheScreen();
});
