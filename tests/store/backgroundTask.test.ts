import { HOUR_MS, SECOND_MS } from '@domain/durations';
import { RemoteError } from '@/services/RemoteError';
import { startTask } from '@/store/backgroundTask';
import { closeSession, openSession } from '@/store/session';
import { buildUser, openDevice } from './storeDevice';

async function startTestTask(implementation = async () => {}, options = {}) {
  const { store, services } = await openDevice();
  const runTimesMs = [];
  const runTask = jest.fn((signal) => {
    runTimesMs.push(Date.now());
    return implementation(signal);
  });
  const task = startTask(store, {
    operation: 'Test',
    triggers: ['foreground', 'reconnect'],
    retryDelayMs: SECOND_MS,
    runTask,
    ...options,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { ...task, ...services, store, runTask, runTimesMs };
}

const createPendingPromise = () => new Promise(() => {});

async function flapConnection(network, clock, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 5 * SECOND_MS) {
    network.setState(network.isOnline() ? 'offline' : 'online');
    clock.advanceTime(5 * SECOND_MS);
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
  }
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('requests made during a run cause one more run', async () => {
  const { requestRun, runTimesMs } = await startTestTask(
    () => new Promise((resolve) => setTimeout(resolve, 10)),
  );
  requestRun();
  requestRun();
  await jest.runAllTimersAsync();
  expect(runTimesMs).toEqual([0, 10]);
});

test('an incomplete run is repeated with a doubling delay until the task stops', async () => {
  const { stopTask, runTimesMs } = await startTestTask(async () => 'incomplete');
  await jest.advanceTimersByTimeAsync(8000);
  stopTask();
  await jest.runAllTimersAsync();
  expect(runTimesMs).toEqual([0, 1000, 3000, 7000]);
});

describe('with backoffResets', () => {
  const startFailingTask = () =>
    startTestTask(() => new Promise((resolve) => setTimeout(resolve, 10, 'incomplete')), {
      triggers: [],
      backoffResets: ['foreground'],
    });

  test('a request during a run that fails waits for the retry', async () => {
    const { requestRun, runTimesMs } = await startFailingTask();
    requestRun();
    await jest.advanceTimersByTimeAsync(2000);
    expect(runTimesMs).toEqual([0, 1010]);
  });

  test('a request after a reset does not wait for the retry', async () => {
    const { requestRun, lifecycle, runTimesMs } = await startFailingTask();
    await jest.advanceTimersByTimeAsync(100);
    lifecycle.enterForeground();
    await jest.advanceTimersByTimeAsync(100);
    requestRun();
    expect(runTimesMs).toEqual([0, 200]);
  });
});

test.each([
  ['a program error', new TypeError('Simulated failure'), 1],
  ['a server error', new RemoteError('serverError', 'HTTP 500'), 1],
  ['a lost connection', new RemoteError('unavailable', 'fetch failed'), 0],
])('logs a run that fails with %s only if it is a fault', async (_name, error, expectedCount) => {
  const { logger } = await startTestTask(() => Promise.reject(error));
  expect(logger.entries).toHaveLength(expectedCount);
});

test('a completed run is repeated after intervalMs', async () => {
  const { runTimesMs } = await startTestTask(undefined, { intervalMs: 5000 });
  await jest.advanceTimersByTimeAsync(12_000);
  expect(runTimesMs).toEqual([0, 5000, 10_000]);
});

test('triggers within minIntervalMs share one deferred run', async () => {
  const { lifecycle, runTimesMs } = await startTestTask(undefined, { minIntervalMs: 5000 });
  lifecycle.enterForeground();
  lifecycle.enterForeground();
  await jest.runAllTimersAsync();
  expect(runTimesMs).toEqual([0, 5000]);
});

test('an automatic run that requires the network is skipped while offline', async () => {
  const { network, requestRun, runTask } = await startTestTask(undefined, {
    requiresNetwork: true,
  });
  network.setState('offline');
  requestRun();
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('runNow ignores the reported connection and minIntervalMs', async () => {
  const options = { requiresNetwork: true, minIntervalMs: HOUR_MS };
  const { network, runNow, runTask } = await startTestTask(undefined, options);
  network.setState('offline');
  await runNow();
  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a connection that flaps every 5 s causes about three runs in ten minutes', async () => {
  const { network, clock, runTimesMs } = await startTestTask();
  await flapConnection(network, clock, HOUR_MS);
  expect(runTimesMs).toHaveLength(1 + 18);
});

test('a flapping connection triggers a run once it has held for 10 s', async () => {
  const { network, clock, runTask } = await startTestTask();
  await flapConnection(network, clock, 60 * SECOND_MS);
  runTask.mockClear();
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('sign-out aborts the signal of the active run', async () => {
  const { store, runTask } = await startTestTask(createPendingPromise);
  await closeSession(store);
  expect(runTask.mock.calls[0][0].aborted).toBe(true);
});

test('a run that hangs does not delay the run of the next account', async () => {
  const { store, runTask } = await startTestTask(createPendingPromise);
  await openSession(store, buildUser('user-2'));
  expect(runTask).toHaveBeenCalledTimes(2);
});
