import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { getCorrectedTimeMs, isServerTimeNeeded, recordServerTime } from '@/store/serverClock';
import { syncNow } from '@/store/sync/syncNow';
import { launchStore, openDevice, START_MS } from './storeDevice';

async function openMeasuredDevice(clockErrorMs) {
  const { store, services } = await openDevice();
  services.clock.setTimeMs(START_MS + clockErrorMs);
  await recordServerTime(store, START_MS);
  return { store, services, clock: services.clock };
}

describe.each([
  ['a day behind', -DAY_MS],
  ['a year ahead', 365 * DAY_MS],
])('with the clock %s', (_name, clockErrorMs) => {
  test('the time is corrected after a restart', async () => {
    const { services, clock } = await openMeasuredDevice(clockErrorMs);
    clock.advanceTime(20 * HOUR_MS);
    expect(getCorrectedTimeMs(await launchStore(services))).toBe(START_MS + 20 * HOUR_MS);
  });

  test('the time stays right when the user corrects the clock', async () => {
    const { store, clock } = await openMeasuredDevice(clockErrorMs);
    clock.advanceTime(3 * HOUR_MS);
    clock.setTimeMs(START_MS + 3 * HOUR_MS);
    expect(getCorrectedTimeMs(store)).toBe(START_MS + 3 * HOUR_MS);
  });

  test('the time stays right when the clock is corrected while the app is closed', async () => {
    const { services, clock } = await openMeasuredDevice(clockErrorMs);
    clock.setTimeMs(START_MS + 5 * MINUTE_MS);
    expect(getCorrectedTimeMs(await launchStore(services))).toBe(START_MS + 5 * MINUTE_MS);
  });
});

test('setting a right clock back does not move the corrected time', async () => {
  const { store, clock } = await openMeasuredDevice(0);
  clock.advanceTime(20 * HOUR_MS);
  clock.setTimeMs(clock.getTimeMs() - DAY_MS);
  expect(getCorrectedTimeMs(store)).toBe(START_MS + 20 * HOUR_MS);
});

test('the server time is needed again only after the clock jumps', async () => {
  const { store, clock } = await openMeasuredDevice(0);
  clock.advanceTime(HOUR_MS);
  expect(isServerTimeNeeded(store)).toBe(false);
  clock.setTimeMs(START_MS + DAY_MS);
  expect(isServerTimeNeeded(store)).toBe(true);
});

test('a server time that arrives after the app was suspended does not move the corrected time', async () => {
  const { store, services } = await openDevice();
  jest.spyOn(services.remoteRecords, 'readServerTimeMs').mockImplementation(async () => {
    services.clock.advanceTime(20 * HOUR_MS);
    return START_MS;
  });

  await syncNow(store);

  expect(getCorrectedTimeMs(store)).toBe(START_MS + 20 * HOUR_MS);
});
