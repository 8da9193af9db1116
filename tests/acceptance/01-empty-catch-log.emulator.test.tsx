import { screen } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { pressButton, renderApp } from '@tests/support/renderApp';

test('the Catch Log of a new account says "No catches yet" and offers Add', async () => {
  await renderApp(await signUpOnEmulator());
  await pressButton('Menu');
  await pressButton(/^Catch Log/);

  expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add Catch' })).toBeOnTheScreen();
});
