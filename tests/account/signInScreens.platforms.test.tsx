import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { restartDevice } from '@dev/devices/fakeDevice';
import { createMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { fillField, pressButton, renderApp } from '@tests/support/renderApp';
import { getAppVersion } from '@/account/appVersion';
import { acceptDisclaimer } from '@/account/disclaimer';

jest.mock('@/account/appVersion');
beforeEach(() => getAppVersion.mockReturnValue('1.0.0'));

const findMenuButton = () => screen.findByRole('button', { name: 'Menu' });

/** Renders a signed-out phone whose `login` has an account. */
async function renderSignIn() {
  const device = createMemoryDevice();
  await device.backend.auth.signUp(device.login.email, device.login.password);
  await renderApp(device);
  return device;
}

async function submitLogin({ email, password }, buttonName = 'Sign In') {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

describe('the safety notice', () => {
  async function renderAfterUpdate(version) {
    const device = await signUpInMemory();
    await acceptDisclaimer(device.store);
    getAppVersion.mockReturnValue(version);
    await renderApp(device, '/', { isFirstLaunch: true });
  }

  test('precedes sign-in on the first launch', async () => {
    await renderApp(createMemoryDevice(), '/', { isFirstLaunch: true });
    await pressButton('I Understand');
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('stays accepted after a minor update', async () => {
    await renderAfterUpdate('1.4.0');
    expect(await findMenuButton()).toBeOnTheScreen();
  });

  test('returns after a major update', async () => {
    await renderAfterUpdate('2.0.0');
    expect(await screen.findByText('Not for navigation')).toBeOnTheScreen();
  });
});

describe('email', () => {
  test('signing in opens the map, ignoring spaces around the email', async () => {
    const { login } = await renderSignIn();
    await submitLogin({ ...login, email: ` ${login.email} ` });
    expect(await findMenuButton()).toBeOnTheScreen();
  });

  test('signing up opens the map', async () => {
    await renderSignIn();
    await pressButton('Sign Up');
    await submitLogin({ email: 'new@example.com', password: '12345678' }, 'Create Account');
    expect(await findMenuButton()).toBeOnTheScreen();
  });

  test.each([
    [{ password: 'wrong' }, /email and password don’t match/],
    [{ password: '' }, 'Enter your password'],
    [{ email: 'example.com' }, 'Enter an email like name@example.com'],
  ])('signing in with %j says %s', async (overrides, message) => {
    const { login } = await renderSignIn();
    await submitLogin({ ...login, ...overrides });
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test.each([
    ['a short password', { password: '1234567' }, 'Use at least 8 characters'],
    ['a registered email', {}, /already has an account/],
  ])('signing up with %s is explained', async (_name, overrides, message) => {
    const { login } = await renderSignIn();
    await pressButton('Sign Up');
    await submitLogin({ ...login, ...overrides }, 'Create Account');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('signing in offline asks for a connection', async () => {
    const { login, services } = await renderSignIn();
    await act(async () => services.network.setState('offline'));
    await submitLogin(login);
    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  test('the password can be shown', async () => {
    await renderSignIn();
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('a password reset goes to the typed email', async () => {
    const { login, services } = await renderSignIn();
    jest.spyOn(services.auth, 'sendPasswordReset');
    await fillField('Email', login.email);
    await pressButton('Forgot Password?');
    await pressButton('Send Link');
    await screen.findByText('Check your email');
    expect(services.auth.sendPasswordReset).toHaveBeenCalledWith(login.email);
  });
});

describe('providers', () => {
  test('Google sign-in opens the map', async () => {
    await renderSignIn();
    await pressButton('Sign in with Google');
    expect(await findMenuButton()).toBeOnTheScreen();
  });

  test('a cancelled prompt shows no error', async () => {
    const { services } = await renderSignIn();
    jest.spyOn(services.socialSignIn, 'requestCredential').mockResolvedValue(null);
    await pressButton('Sign in with Google');
    await screen.findByRole('button', { name: 'Sign in with Google' });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('Apple sign-in is offered only on iOS', async () => {
    await renderSignIn();
    await screen.findByLabelText('Email');
    const buttons = screen.queryAllByRole('button', { name: 'Sign in with Apple' });
    expect(buttons).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

test.each(['offline', 'hanging'])(
  'after one sign-in, the map opens with the network %s',
  async (state) => {
    const device = await signUpInMemory();
    device.services.network.setState(state);
    await restartDevice(device);
    await renderApp(device);
    expect(await findMenuButton()).toBeOnTheScreen();
  },
);
