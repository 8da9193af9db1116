import { setImmediate as flushPromises } from 'node:timers/promises';
import { setStringAsync } from 'expo-clipboard';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Alert, AppState } from 'react-native';
import { createFakeLogger } from '@dev/fakes/fakeSystem';
import { idField } from '@domain/records/fields';
import { createClipboard } from '@/adapters/device/clipboard';
import { createClock } from '@/adapters/device/clock';
import { createDialogs } from '@/adapters/device/dialogs';
import { createIdGenerator } from '@/adapters/device/ids';
import { createLifecycle } from '@/adapters/device/lifecycle';
import { createLinks } from '@/adapters/device/links';
import { createLogger } from '@/adapters/device/logger';
import { createNetwork } from '@/adapters/device/network';
import { createSharing } from '@/adapters/device/sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('react-native', () => ({
  Alert: { alert: jest.fn() },
  AppState: { addEventListener: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

describe('network', () => {
  const emitState = (isConnected) => addNetworkStateListener.mock.lastCall[0]({ isConnected });

  beforeEach(() => getNetworkStateAsync.mockResolvedValue({ isConnected: false }));

  test('reads the initial state', async () => {
    const network = createNetwork(createFakeLogger());
    await flushPromises();

    expect(network.isOnline()).toBe(false);
  });

  test('prefers an event to a slower initial reading', async () => {
    const network = createNetwork(createFakeLogger());
    emitState(true);
    await flushPromises();

    expect(network.isOnline()).toBe(true);
  });

  test('reports only changes', () => {
    const listener = jest.fn();
    createNetwork(createFakeLogger()).subscribe(listener);
    [true, false, false, true].forEach(emitState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('dialogs', () => {
  function showDialog() {
    const result = createDialogs().showDialog({
      title: 'Delete?',
      buttons: [
        { label: 'Delete', value: 'delete' },
        { label: 'Cancel', value: 'cancel', style: 'cancel' },
      ],
    });
    const [, , buttons, options] = Alert.alert.mock.lastCall;
    return { result, buttons, options };
  }

  test('resolves to the value of the pressed button', async () => {
    const { result, buttons } = showDialog();
    buttons.find(({ text }) => text === 'Delete').onPress();

    expect(await result).toBe('delete');
  });

  test('resolves to null when dismissed', async () => {
    const { result, options } = showDialog();
    options.onDismiss();

    expect(await result).toBeNull();
  });

  test('puts the cancel button first', () => {
    expect(showDialog().buttons.map(({ text }) => text)).toEqual(['Cancel', 'Delete']);
  });
});

test('the lifecycle reports only the active state', () => {
  const listener = jest.fn();
  createLifecycle().subscribeToForeground(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the clock reads the time zone again when the UTC offset changes', () => {
  const clock = createClock();
  clock.getTimeZone();
  const offsetMinutes = new Date().getTimezoneOffset();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes + 60);
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'America/Adak' });

  expect(clock.getTimeZone()).toBe('America/Adak');
});

test('a generated id is a valid record id', () => {
  expect(idField.safeParse(createIdGenerator().createId()).success).toBe(true);
});

test('the clipboard rejects when the system refuses the text', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(createClipboard().copyText('27 N')).rejects.toThrow('clipboard');
});

test('the logger names the failed operation', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  createLogger().logError('Save', 'cause');

  expect(consoleError).toHaveBeenCalledWith('Save failed:', 'cause');
});

test('a web page opens in the in-app browser', async () => {
  await createLinks().openWebPage('https://example.com');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com');
});

test('a shared file carries its MIME type', async () => {
  await createSharing().shareFile('file:///spots.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///spots.csv', { mimeType: 'text/csv' });
});
