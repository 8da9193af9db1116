import { setImmediate as flushPromises } from 'node:timers/promises';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createFakeLogger } from '@dev/fakes/fakeSystem';
import { createNetwork } from '@/adapters/device/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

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
