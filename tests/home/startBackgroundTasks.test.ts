import { signUpInMemory } from '@dev/devices/memoryDevice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { getUploadStates, saveCatchWithPhotos } from '@tests/photos/photoDevice';
import { startBackgroundTasks } from '@/home/startBackgroundTasks';

jest.mock('expo-router', () => ({ router: {} }));

const FLAP_INTERVAL_MS = 5 * SECOND_MS;

let device;

async function advanceTime(durationMs) {
  device.services.clock.advanceTime(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Resolves to the number of requests. In production, a push registration also makes one. */
async function flapConnectionForAnHour() {
  const { network, pushGateway } = device.services;
  const register = jest.spyOn(pushGateway, 'register');
  network.traffic.requestCount = 0;
  for (let elapsedMs = 0; elapsedMs < HOUR_MS; elapsedMs += FLAP_INTERVAL_MS) {
    network.setState(network.isOnline() ? 'offline' : 'online');
    await advanceTime(FLAP_INTERVAL_MS);
  }
  return network.traffic.requestCount + register.mock.calls.length;
}

function savePhotosOnSlowLink() {
  device.services.network.setBandwidth(20_000);
  return saveCatchWithPhotos(device, ['a', 'b', 'c'], new Uint8Array(100_000));
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = await signUpInMemory();
  startBackgroundTasks(device.store);
  await advanceTime(MINUTE_MS);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('a signal that flaps every 5 s', () => {
  test('causes under 200 requests an hour on an idle phone', async () => {
    expect(await flapConnectionForAnHour()).toBeLessThan(200);
  });

  test('causes under 200 requests an hour with uploads that cannot finish', async () => {
    await savePhotosOnSlowLink();
    expect(await flapConnectionForAnHour()).toBeLessThan(200);
  });

  test('leaves nothing unsent once it holds', async () => {
    await savePhotosOnSlowLink();
    await flapConnectionForAnHour();
    await advanceTime(10 * MINUTE_MS);
    expect([getUploadStates(device), device.store.syncStatus.pendingCount]).toEqual([[], 0]);
  });
});
