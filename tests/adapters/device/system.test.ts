import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import { idField } from '@domain/records/fields';
import { createClipboard } from '@/adapters/device/clipboard';
import { createClock } from '@/adapters/device/clock';
import { createIdGenerator } from '@/adapters/device/ids';
import { createLifecycle } from '@/adapters/device/lifecycle';
import { createLinks } from '@/adapters/device/links';
import { createLogger } from '@/adapters/device/logger';
import { createSharing } from '@/adapters/device/sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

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
