import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@domain/durations';
import { createHostLimiter } from '@functions/providers/hostLimiter';
import { HttpError } from '@functions/providers/httpClient';
import { connectAdminApp } from '@tests/support/adminApp';
import { waitUntil } from '@tests/support/waitUntil';

// A waiting request polls without a delay.
jest.mock('node:timers/promises', () => ({ setTimeout: jest.fn() }));

const HOST = 'provider.test';
const THROTTLING_POLICY = {
  intervalMs: 0,
  isExclusive: false,
  throttling: { statuses: [403], backoffMs: MINUTE_MS },
};

const adminApp = connectAdminApp();
let nowMs;

beforeEach(() => {
  nowMs = 0;
});

afterEach(() => adminApp.clearFirestore());
afterAll(() => adminApp.disconnect());

/** Uses a new limiter for each request, as separate function instances do. */
function scheduleRequest(policy, sendRequest = async () => 'body', signal) {
  const limiter = createHostLimiter(adminApp.firestore, () => nowMs, { [HOST]: policy });
  return limiter.scheduleRequest(HOST, sendRequest, signal);
}

/** Resolves when a request has found no free slot at `timeMs`. */
function waitForPollAt(timeMs) {
  nowMs = timeMs;
  sleep.mockClear();
  return waitUntil(() => sleep.mock.calls.length > 0);
}

async function receiveStatus(status) {
  const error = new HttpError(HOST, status, '');
  await expect(scheduleRequest(THROTTLING_POLICY, () => Promise.reject(error))).rejects.toBe(error);
}

test('a host without a policy has no stored state', async () => {
  expect(await scheduleRequest(undefined)).toBe('body');
  expect((await adminApp.firestore.collection('providerHosts').get()).size).toBe(0);
});

test('an exclusive request starts an interval after the previous one ends', async () => {
  const policy = { intervalMs: 200, isExclusive: true };
  let secondRequest;
  await scheduleRequest(policy, () => {
    secondRequest = scheduleRequest(policy, async () => nowMs);
    return waitForPollAt(300);
  });

  await waitForPollAt(499);
  nowMs = 500;

  expect(await secondRequest).toBe(500);
});

test('three simultaneous requests start an interval apart', async () => {
  const policy = { intervalMs: 500, isExclusive: false };
  const startTimesMs = [];
  const sendRequest = async () => startTimesMs.push(nowMs);
  const requests = Array.from({ length: 3 }, () => scheduleRequest(policy, sendRequest));

  for (const startedCount of [1, 2]) {
    await waitUntil(() => startTimesMs.length === startedCount);
    await waitForPollAt(nowMs + 499);
    nowMs++;
  }
  await Promise.all(requests);

  expect(startTimesMs).toEqual([0, 500, 1000]);
});

test('the exclusive slot of a crashed instance expires', async () => {
  const policy = { intervalMs: 8000, isExclusive: true };
  const sendStalledRequest = jest.fn(() => new Promise(() => {}));
  void scheduleRequest(policy, sendStalledRequest);
  await waitUntil(() => sendStalledRequest.mock.calls.length === 1);
  nowMs = 18_000;
  expect(await scheduleRequest(policy)).toBe('body');
});

test('an aborted signal ends the wait for a slot', async () => {
  const policy = { intervalMs: 2 * MINUTE_MS, isExclusive: false };
  await scheduleRequest(policy);
  const request = scheduleRequest(policy, undefined, AbortSignal.timeout(50));
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('no request is sent after a throttling status', async () => {
  await receiveStatus(403);
  await expect(scheduleRequest(THROTTLING_POLICY)).rejects.toThrow('provider.test is throttled');
});

test('requests resume after the backoff', async () => {
  await receiveStatus(403);
  nowMs = MINUTE_MS;
  expect(await scheduleRequest(THROTTLING_POLICY)).toBe('body');
});

test('another error status causes no backoff', async () => {
  await receiveStatus(500);
  expect(await scheduleRequest(THROTTLING_POLICY)).toBe('body');
});

test.each([
  ['api.weather.gov', 429],
  ['api.tidesandcurrents.noaa.gov', 403],
])('by default, %s gets no request after HTTP %d', async (host, status) => {
  const limiter = createHostLimiter(adminApp.firestore, () => 0);
  const sendRequest = () => Promise.reject(new HttpError(host, status, ''));
  await expect(limiter.scheduleRequest(host, sendRequest)).rejects.toThrow(`HTTP ${status}`);

  await expect(limiter.scheduleRequest(host, sendRequest)).rejects.toThrow('is throttled');
});
