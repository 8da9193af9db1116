import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { enterRedfish, saveEditor, waitForEditorToClose } from '@tests/catches/catchScreenActions';
import { pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';

test('a heavier Redfish is suggested as a personal best and listed in Personal Bests', async () => {
  await renderApp(await signUpOnEmulator(), '/catches');
  await enterRedfish('8.2');
  await saveEditor();
  await enterRedfish('10.1');
  await pressButton('Save');

  expect(await screen.findByText('10.1 lb beats your heaviest Redfish, 8.2 lb.')).toBeOnTheScreen();
  await pressDialogButton('Mark as Best');
  await waitForEditorToClose();
  router.push('/catches/bests');

  expect(
    await screen.findByRole('button', { name: /^Heaviest Redfish, 10\.1 lb, Trophy/ }),
  ).toBeOnTheScreen();
});
