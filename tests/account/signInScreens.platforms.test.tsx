import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMemoryDevice } from '@dev/devices/memoryDevice';
import { pressButton, renderApp } from '@tests/support/renderApp';

let device;

beforeEach(() => {
  device = createMemoryDevice();
  return renderApp(device);
});

test('Google sign-in opens the map', async () => {
  await pressButton('Sign in with Google');
  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

test('a cancelled prompt shows no error', async () => {
  jest.spyOn(device.services.socialSignIn, 'requestCredential').mockResolvedValue(null);
  await pressButton('Sign in with Google');
  await screen.findByRole('button', { name: 'Sign in with Google' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('Apple sign-in is offered only on iOS', async () => {
  await screen.findByLabelText('Email');
  const buttons = screen.queryAllByRole('button', { name: 'Sign in with Apple' });
  expect(buttons).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
