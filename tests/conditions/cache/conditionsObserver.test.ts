import { restartDevice } from '@dev/devices/fakeDevice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { MAX_IDLE_ITEM_COUNT } from '@/conditions/cache/conditionsCache';
import { createConditionsObserver } from '@/conditions/cache/conditionsObserver';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { createCacheDevice, createKeys, START_MS } from './cacheDevice';

const [KEY, ...OTHER_KEYS] = createKeys(MAX_IDLE_ITEM_COUNT + 2);
let device;

beforeEach(async () => {
  device = await createCacheDevice();
});
afterEach(() => jest.useRealTimers());

async function observeKey() {
  const { subscribe, getSnapshot } = createConditionsObserver(device.store, [KEY]);
  const listener = jest.fn();
  const unsubscribe = subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  const getState = () => ({
    status: getSnapshot().status,
    headline: getSnapshot().getEntry(KEY)?.payload.headlines[0],
  });
  return { listener, unsubscribe, getState, retry: getSnapshot().retry };
}

test('the local copy is published while the request hangs', async () => {
  await refreshConditions(device.store, [KEY]);
  await restartDevice(device);
  jest.advanceTimersByTime(2 * HOUR_MS);
  device.services.network.setState('hanging');

  const { getState } = await observeKey();

  expect(getState()).toEqual({ status: 'loading', headline: 'first' });
});

test('an observed key is refreshed when it is 60 minutes old, and no earlier', async () => {
  const { getState } = await observeKey();
  device.source.headline = 'second';

  await jest.advanceTimersByTimeAsync(59 * MINUTE_MS);
  expect(getState().headline).toBe('first');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getState().headline).toBe('second');
});

test('an outdated key is refreshed when the app enters the foreground', async () => {
  const { getState } = await observeKey();
  jest.setSystemTime(START_MS + 2 * HOUR_MS);
  device.source.headline = 'second';

  device.services.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().headline).toBe('second');
});

test('a missing key is loaded on reconnect', async () => {
  device.services.network.setState('offline');
  const { getState } = await observeKey();

  device.services.network.setState('online');
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  expect(getState()).toEqual({ status: 'ready', headline: 'first' });
});

test('a retry loads the key although the phone reports no connection', async () => {
  jest.spyOn(device.services.network, 'isOnline').mockReturnValue(false);
  const { getState, retry } = await observeKey();

  retry();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState()).toEqual({ status: 'ready', headline: 'first' });
});

test('other keys neither evict an observed key nor notify its listener', async () => {
  const { getState, listener } = await observeKey();
  listener.mockClear();

  await refreshConditions(device.store, OTHER_KEYS);

  expect(getState()).toEqual({ status: 'ready', headline: 'first' });
  expect(listener).not.toHaveBeenCalled();
});

test('a local subscription publishes an outdated copy and sends no request', async () => {
  await refreshConditions(device.store, [KEY]);
  await restartDevice(device);
  jest.advanceTimersByTime(2 * HOUR_MS);
  device.refreshKeys.mockClear();
  const { subscribeLocally, getSnapshot } = createConditionsObserver(device.store, [KEY]);

  subscribeLocally(() => {});
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getSnapshot().getEntry(KEY).payload.headlines).toEqual(['first']);
  expect(device.refreshKeys).not.toHaveBeenCalled();
});

test('unsubscribing stops every timer', async () => {
  const { unsubscribe } = await observeKey();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
