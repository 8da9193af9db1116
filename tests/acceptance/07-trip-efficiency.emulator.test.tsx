import { act, screen } from '@testing-library/react-native';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { HOUR_MS } from '@domain/durations';
import { formatCoordinates } from '@domain/text/coordinateText';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { buildFixes, deliverTrack, saveBoat } from '@tests/trips/tripSupport';

test('a 40 nm trip of 4 h on 20 gal gives the efficiency, the engine hours and the boat’s location', async () => {
  const device = await signUpOnEmulator();
  await saveBoat(device, { engineHours: 100 });
  await renderApp(device);

  await pressButton('Start Trip');
  await screen.findByText('Waiting for GPS');
  const fixes = buildFixes(device, { speedKt: 10, durationMs: 4 * HOUR_MS });
  await act(() => deliverTrack(device, fixes));
  await pressButton('End Trip');
  await pressDialogButton('End Trip');

  expect(await screen.findByLabelText('Start hours')).toHaveDisplayValue('100');
  await fillField('End hours', '104');
  await fillField('Fuel added', '20');
  await pressButton('Save');

  expect(await screen.findByLabelText('Distance, 40 nm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Economy, 2.0 nm/gal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Burn rate, 5.0 gal/h')).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('Menu');
  await pressButton(/^Boats/);
  expect(await screen.findByLabelText('Engine hours, 104 h')).toBeOnTheScreen();

  await pressButton(/^Location/);
  expect(await screen.findByText(formatCoordinates(fixes.at(-1)))).toBeOnTheScreen();
  expect(screen.getByText(/Phone GPS at trip end/)).toBeOnTheScreen();
});
