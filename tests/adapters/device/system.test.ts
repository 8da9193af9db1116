import { setStringAsync } from 'expo-clipboard';
import { AppState } from 'react-native';
import { idField } from '@domain/records/fields';
import {
  createClipboard,
  createClock,
  createIdGenerator,
  createLifecycle,
} from '@/adapters/device/system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

describe('a foreground listener', () => {
  const stateListeners = new Set();
  const emitState = (state) => stateListeners.forEach((stateListener) => stateListener(state));
  let listener, unsubscribe;

  beforeEach(() => {
    stateListeners.clear();
    AppState.addEventListener.mockImplementation((eventName, stateListener) => {
      if (eventName === 'change') stateListeners.add(stateListener);
      return { remove: () => stateListeners.delete(stateListener) };
    });
    listener = jest.fn();
    unsubscribe = createLifecycle().subscribeToForeground(listener);
  });

  test('is called for the state active', () => {
    emitState('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each(['inactive', 'background'])('is not called for the state %s', (state) => {
    emitState(state);

    expect(listener).not.toHaveBeenCalled();
  });

  test('is not called after it unsubscribes', () => {
    unsubscribe();
    emitState('active');

    expect(listener).not.toHaveBeenCalled();
  });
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
