import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createFakeLifecycle, createFakeLogger } from '@dev/fakes/fakeSystem';
import { createNetwork } from '@/adapters/device/network';

jest.mock('expo-network', () => ({
  NetworkStateType: { UNKNOWN: 'UNKNOWN' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const CONNECTED = { isConnected: true, type: 'CELLULAR' };
const DISCONNECTED = { isConnected: false, type: 'NONE' };

const emitState = (state) => addNetworkStateListener.mock.lastCall[0](state);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

let lifecycle;
let network;

beforeEach(async () => {
  jest.useFakeTimers();
  getNetworkStateAsync.mockResolvedValue(DISCONNECTED);
  lifecycle = createFakeLifecycle();
  network = createNetwork(lifecycle, createFakeLogger());
  await flushPromises();
});
afterEach(() => jest.useRealTimers());

test('reads the initial state', () => {
  expect(network.isOnline()).toBe(false);
});

test('prefers an event to a slower reading', async () => {
  lifecycle.enterForeground();
  emitState(CONNECTED);
  await flushPromises();

  expect(network.isOnline()).toBe(true);
});

test('reports only changes', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  [DISCONNECTED, CONNECTED, CONNECTED, DISCONNECTED].forEach(emitState);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('counts an unlisted transport as a connection', () => {
  emitState({ isConnected: false, type: 'UNKNOWN' });

  expect(network.isOnline()).toBe(true);
});

describe('a connection whose event was lost', () => {
  beforeEach(() => getNetworkStateAsync.mockResolvedValue(CONNECTED));

  test('is found on foreground', async () => {
    lifecycle.enterForeground();
    await flushPromises();

    expect(network.isOnline()).toBe(true);
  });

  test('is found within 15 seconds, which ends the polling', async () => {
    await jest.advanceTimersByTimeAsync(15_000);

    expect(network.isOnline()).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });
});
