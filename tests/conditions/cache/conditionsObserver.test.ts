import { restartDevice } from '@dev/devices/fakeDevice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { createConditionsObserver } from '@/conditions/cache/conditionsObserver';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { createCacheDevice, createKeys, START_MS } from './cacheDevice';

const [KEY, OTHER_KEY] = createKeys(2);
let device;

beforeEach(async () => {
  device = await createCacheDevice();
});
afterEach(() => jest.useRealTimers());

async function observeKey(key = KEY) {
  const { subscribe, getSnapshot } = createConditionsObserver(device.store, [key]);
  const unsubscribe = subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  const getState = () => ({
    status: getSnapshot().status,
    headline: getSnapshot().getEntry(key)?.payload.headlines[0],
  });
  return { unsubscribe, getState, retry: getSnapshot().retry };
}

function publishSecondDocument(fetchedAt = Date.now()) {
  Object.assign(device.server, { status: 'fresh', fetchedAt, headline: 'second' });
}

test('observers that subscribe together share one request', async () => {
  await Promise.all([observeKey(KEY), observeKey(OTHER_KEY), observeKey(KEY)]);

  expect(device.refreshKeys.mock.calls).toEqual([[[KEY, OTHER_KEY]]]);
});

test('the local copy is published while the request hangs', async () => {
  await refreshConditions(device.store, [KEY]);
  await restartDevice(device);
  jest.setSystemTime(START_MS + 2 * HOUR_MS);
  device.refreshKeys.mockReturnValue(new Promise(() => {}));

  const { getState } = await observeKey();

  expect(getState()).toEqual({ status: 'loading', headline: 'first' });
});

test('an observed key is refreshed when it is 60 minutes old, and no earlier', async () => {
  const { getState } = await observeKey();
  publishSecondDocument(START_MS + HOUR_MS);

  await jest.advanceTimersByTimeAsync(59 * MINUTE_MS);
  expect(getState().headline).toBe('first');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getState().headline).toBe('second');
});

test('an outdated key is refreshed when the app enters the foreground', async () => {
  const { getState } = await observeKey();
  jest.setSystemTime(START_MS + 2 * HOUR_MS);
  publishSecondDocument();

  device.services.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().headline).toBe('second');
});

test('a missing key is loaded on reconnect', async () => {
  device.services.network.setState('offline');
  const { getState } = await observeKey();

  device.services.network.setState('online');
  await jest.advanceTimersByTimeAsync(0);

  expect(getState()).toEqual({ status: 'ready', headline: 'first' });
});

test('a failed key is loaded on retry', async () => {
  Object.assign(device.server, { status: 'failed', fetchedAt: null });
  const { getState, retry } = await observeKey();
  publishSecondDocument();

  retry();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState()).toEqual({ status: 'ready', headline: 'second' });
});

test('a partial composite is published, then replaced by the complete one', async () => {
  device.server.status = 'pending';
  const { getState } = await observeKey();
  expect(getState()).toEqual({ status: 'loading', headline: 'first' });

  publishSecondDocument(START_MS + SECOND_MS);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(getState()).toEqual({ status: 'ready', headline: 'second' });
});

test('unsubscribing stops every timer', async () => {
  device.server.status = 'pending';
  const { unsubscribe } = await observeKey();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
