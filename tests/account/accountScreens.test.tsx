import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { restartDevice } from '@dev/devices/fakeDevice';
import { createMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { APP_SETTINGS_URL } from '@dev/fakes/fakeSystem';
import { buildSpotFields, buildTrackFields } from '@tests/support/recordFields';
import { openReleasedDevice } from '@tests/support/releasedDevice';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { getAppVersion } from '@/account/appVersion';
import { acceptDisclaimer } from '@/account/disclaimer';
import { signInWithProvider, signUp } from '@/account/signIn';
import { RemoteError } from '@/services/RemoteError';
import { getProfile, updateProfile } from '@/store/profile';
import { getRecords, saveRecord } from '@/store/records';
import { getUserId } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

jest.mock('@/account/appVersion');

let device;

beforeEach(async () => {
  getAppVersion.mockReturnValue('1.0.0');
  device = await signUpInMemory();
  device.services.notifications.setPermission('undetermined');
});

const saveSpot = () =>
  saveRecord(device.store, 'spots', 'spot-1', buildSpotFields({ name: 'North Reef' }));
const findSignInButton = () => screen.findByRole('button', { name: 'Sign In' });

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

describe('email sign-in', () => {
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

test('choosing Metric changes the units', async () => {
  await renderApp(device, '/settings');
  fireEvent.press(await screen.findByRole('radio', { name: 'Metric' }));
  await screen.findByRole('radio', { name: 'Metric', checked: true });
  expect(getProfile(device.store).units).toBe('metric');
});

test('a data credit opens the site of its source', async () => {
  await renderApp(device, '/settings');
  await pressButton('Data credits');
  await pressButton(/National Data Buoy Center/);
  await waitFor(() =>
    expect(device.services.links.openedUrls).toEqual(['https://www.ndbc.noaa.gov']),
  );
});

describe('home region', () => {
  test('a map point replaces the named region', async () => {
    await renderApp(device, '/settings');
    await pressButton('Choose a point on the map');
    await fillField('Coordinates', '24.5, -81.75');
    await pressButton('Done');
    expect(await screen.findByText('24° 30.000′ N, 81° 45.000′ W')).toBeOnTheScreen();
  });

  test('a search for "NC" lists only the regions of North Carolina', async () => {
    await renderApp(device, '/settings');
    const settingsRadioCount = (await screen.findAllByRole('radio')).length;
    await pressButton('Home region');
    await fillField('Search', 'NC');
    expect(screen.getAllByRole('radio')).toHaveLength(settingsRadioCount + 3);
    expect(screen.getAllByRole('radio', { name: /North Carolina/ })).toHaveLength(3);
  });
});

describe('service reminders', () => {
  test('turning them on asks for permission and registers for pushes', async () => {
    await updateProfile(device.store, { areServiceRemindersEnabled: false });
    await renderApp(device, '/settings');
    fireEvent(
      await screen.findByRole('switch', { name: 'Service reminders' }),
      'valueChange',
      true,
    );
    await waitFor(() => expect(getRecords(device.store, 'pushTokens')).toHaveLength(1));
  });

  test('blocked notifications lead to the system settings', async () => {
    device.services.notifications.setPermission('denied');
    await renderApp(device, '/settings');
    await pressButton('Open Phone Settings');
    await waitFor(() => expect(device.services.links.openedUrls).toEqual([APP_SETTINGS_URL]));
  });

  test('the warning disappears once the system allows notifications', async () => {
    device.services.notifications.setPermission('denied');
    await renderApp(device, '/settings');
    const warning = await screen.findByText(/This phone blocks notifications/);
    device.services.notifications.setPermission('granted');
    await act(async () => device.services.lifecycle.enterForeground());
    expect(warning).not.toBeOnTheScreen();
  });
});

describe('sync', () => {
  test('offline changes are counted', async () => {
    device.services.network.setState('offline');
    await saveSpot();
    await renderApp(device, '/settings');
    await pressButton(/1 change waiting/);
    expect(await screen.findByText(/There’s no connection/)).toBeOnTheScreen();
  });

  test('an unsent track is counted although no change is waiting', async () => {
    device.services.network.setState('offline');
    await saveRecord(device.store, 'tracks', 'trip-1', buildTrackFields());
    await renderApp(device, '/settings/sync');
    expect(await screen.findByText('Tracks and details waiting')).toBeOnTheScreen();
  });

  test('a track that times out is reported although the other records sync', async () => {
    await syncNow(device.store);
    await saveRecord(device.store, 'tracks', 'trip-1', buildTrackFields());
    jest
      .spyOn(device.services.remoteRecords, 'writeRecords')
      .mockRejectedValueOnce(new RemoteError('unavailable', 'writeRecords timed out'))
      .mockReturnValueOnce(new Promise(() => {}));
    await syncNow(device.store);
    await renderApp(device, '/settings/sync');
    expect(await screen.findByText(/too weak for a trip’s track/)).toBeOnTheScreen();
  });

  test('a rejected write is named until a retry succeeds', async () => {
    const { rejectedIds } = device.backend.remoteRecords;
    rejectedIds.add('spot-1');
    await saveSpot();
    await renderApp(device, '/settings/sync');
    const rejectedRow = await screen.findByText('North Reef');

    rejectedIds.clear();
    await pressButton('Sync Now');
    await screen.findByText('Up to date');
    expect(rejectedRow).not.toBeOnTheScreen();
  });

  test('signing in again after an expired session sends the waiting changes', async () => {
    const requestSpy = jest
      .spyOn(device.services.remoteRecords, 'writeRecords')
      .mockRejectedValue(new RemoteError('unauthenticated', 'Token revoked'));
    await saveSpot();
    await renderApp(device, '/settings/sync');
    await fillField('Password', device.login.password);

    requestSpy.mockRestore();
    await pressButton('Sign In Again');
    await screen.findByText('Up to date');
    expect(
      device.backend.remoteRecords.getDocuments(getUserId(device.store), 'spots'),
    ).toHaveLength(1);
  });

  test('signing out says that unsent changes are kept', async () => {
    device.services.network.setState('offline');
    await saveSpot();
    await renderApp(device, '/settings');
    await pressButton('Sign out');
    await screen.findByText(/^1 change isn’t backed up yet/);
    await pressDialogButton('Sign Out');
    expect(await screen.findByText('Your records are still on this phone')).toBeOnTheScreen();
  });
});

test('a launch reports a corrupt page', async () => {
  await device.services.storage.setItem('users/user-1/pages/catches/0', '{"state":"pend');
  await restartDevice(device);
  await renderApp(device);
  expect(await screen.findByTestId('dialog')).toHaveTextContent(
    /was damaged.*check: your catches\./,
  );
});

test('a phone of release 2.0 opens and uploads everything without an error', async () => {
  device = await openReleasedDevice(2);
  // The unfinished catch would open over the screen.
  await device.services.storage.removeItem('users/user-1/state/quickCatchDrafts');
  await restartDevice(device);
  await renderApp(device, '/settings/sync');
  await screen.findByText('Up to date');
  expect(device.services.logger.entries).toEqual([]);
});

test('Settings and sign-in link to the privacy policy', async () => {
  const { links, privacyPolicyUrl } = device.services;
  await renderApp(device, '/settings');
  await pressButton('Privacy policy');
  await pressButton('Sign out');
  await pressDialogButton('Sign Out');
  await pressButton('Privacy Policy');
  await waitFor(() => expect(links.openedUrls).toEqual([privacyPolicyUrl, privacyPolicyUrl]));
});

describe('email address', () => {
  const findLatestEmail = () => device.backend.auth.sentEmails.at(-1);

  async function openLatestLink() {
    findLatestEmail().openLink();
    await act(async () => device.services.lifecycle.enterForeground());
  }

  beforeEach(async () => {
    device = createMemoryDevice();
    await signUp(device.store, 'angler@exmaple.test', device.login.password);
    await renderApp(device, '/settings/email');
  });

  test('the link that sign-up sends verifies it', async () => {
    const badge = await screen.findByText('Not verified');
    await openLatestLink();
    await waitFor(() => expect(badge).not.toBeOnTheScreen());
  });

  test('a wrong password is named as the reason that it was not changed', async () => {
    await fillField('New email', 'angler@example.test');
    await fillField('Password', 'wrong');
    await pressButton('Change Email');
    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });

  test('a mistyped one can be corrected', async () => {
    await fillField('New email', 'angler@example.test');
    await fillField('Password', device.login.password);
    await pressButton('Change Email');
    await screen.findByText(/Open the link sent to angler@example.test/);
    await openLatestLink();
    expect(await screen.findByText('angler@example.test')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function submitDeletion(password, dialogButtonName) {
    jest.spyOn(device.services.auth, 'deleteAccount');
    await renderApp(device, '/settings/delete-account');
    if (password) await fillField('Password', password);
    await pressButton('Delete My Account');
    await pressDialogButton(dialogButtonName);
  }

  test('the password and a confirmation delete the account', async () => {
    await submitDeletion(device.login.password, 'Delete');
    await screen.findByText('Your account was deleted');
    expect(device.services.auth.deleteAccount).toHaveBeenCalledTimes(1);
  });

  test('a failure is reported after the sheet has closed', async () => {
    let rejectDeletion;
    device.services.auth.deleteAccount = () =>
      new Promise((_, reject) => (rejectDeletion = reject));
    await submitDeletion(device.login.password, 'Delete');
    await waitFor(() => expect(rejectDeletion).toBeDefined());
    await act(async () => router.back());
    await act(async () => rejectDeletion(new RemoteError('serverError', 'HTTP 500')));
    expect(await screen.findByTestId('dialog')).toHaveTextContent(
      /Couldn’t delete your account.*server had a problem/,
    );
  });

  test('a wrong password is explained and deletes nothing', async () => {
    await submitDeletion('wrong', 'Delete');
    await screen.findByText(/email and password don’t match/);
    expect(device.services.auth.deleteAccount).not.toHaveBeenCalled();
  });

  test('cancelling deletes nothing', async () => {
    await submitDeletion(device.login.password, 'Cancel');
    await screen.findByRole('button', { name: 'Delete My Account', disabled: false });
    expect(device.services.auth.deleteAccount).not.toHaveBeenCalled();
  });

  test.each(['google', 'apple'])('the provider %s confirms its account', async (provider) => {
    device = createMemoryDevice();
    await signInWithProvider(device.store, provider);
    jest.spyOn(device.services.socialSignIn, 'requestCredential');
    await submitDeletion(undefined, 'Delete');
    await findSignInButton();
    expect(device.services.socialSignIn.requestCredential).toHaveBeenCalledWith(provider);
  });
});
