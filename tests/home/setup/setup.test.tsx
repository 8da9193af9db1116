import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMemoryDevice, createMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { fillField, pressButton, renderApp, restartApp } from '@tests/support/renderApp';
import { signInWithProvider } from '@/account/signIn';
import { getProfile } from '@/store/profile';
import { restoreSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

const OFFER = 'Set up Saltmark';
// The map shows this prompt only when it does not offer the setup.
const MAP_HINT = 'Tap the water for conditions';

let device;
beforeEach(async () => {
  device = await signUpInMemory();
});

describe('a new account', () => {
  beforeEach(() => renderApp(device));

  test('can choose its home region', async () => {
    await pressButton(OFFER);
    await pressButton('Home region');
    fireEvent.press(await screen.findByRole('radio', { name: /Casco Bay/ }));

    await screen.findByRole('button', { name: /Casco Bay/ });
    expect(getProfile(device.store)).toMatchObject({ homeName: 'Casco Bay', homeLat: 43.64 });
  });

  test('is led to the import', async () => {
    await pressButton(OFFER);
    await pressButton('Import your spots');
    expect(await screen.findByRole('button', { name: 'Choose File' })).toBeOnTheScreen();
  });

  test('returns to the setup with the boat that it added', async () => {
    await pressButton(OFFER);
    await pressButton('Add your boat');
    await fillField('Name', 'Skiff');
    await fillField('Engine hours', '212');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Add your boat' })).toHaveTextContent(/Skiff/);
  });

  test.each([
    ['skipping it', ['Skip setup']],
    ['Done', [OFFER, 'Done']],
  ])('is not offered the setup again after %s', async (_, buttonNames) => {
    for (const name of buttonNames) await pressButton(name);
    await screen.findByText(MAP_HINT);

    await restartApp(device);

    expect(await screen.findByText(MAP_HINT)).toBeOnTheScreen();
  });
});

test('an account that a Google sign-in created is offered the setup', async () => {
  device = createMemoryDevice();
  await restoreSession(device.store);
  await signInWithProvider(device.store, 'google');
  await renderApp(device);
  expect(await screen.findByText(OFFER)).toBeOnTheScreen();
});

describe('the setup is not offered', () => {
  async function expectNoOfferAfterSync(phone) {
    await renderApp(phone);
    await act(() => syncNow(phone.store));
    await screen.findByRole('button', { name: 'Menu' });
    expect(screen.queryByText(OFFER)).toBeNull();
  }

  test('before a sync has succeeded', async () => {
    device.services.network.setState('offline');
    await expectNoOfferAfterSync(device);
  });

  test('on a second phone, even if the account is still empty', async () => {
    await syncNow(device.store);
    await expectNoOfferAfterSync(await addMemoryDevice(device));
  });
});
