import { fireEvent, screen } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { findMap, pressButton, renderApp } from '@tests/support/renderApp';
import { createRegion } from '@/map/regions';
import { getWrecks } from '@/wrecks/wreckCatalog';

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
