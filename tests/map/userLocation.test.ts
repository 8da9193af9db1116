import { createMemoryDevice } from '@dev/devices/memoryDevice';
import { INITIAL_POSITION } from '@dev/fakes/fakeLocation';
import { MINUTE_MS } from '@domain/durations';
import { getUserLocationState, requestUserFix, watchUserLocation } from '@/map/userLocation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startWatching(permission = 'granted') {
  const { store, services } = createMemoryDevice();
  services.location.setPermission(permission);
  const stopWatching = watchUserLocation(store);
  await flushPromises();
  return { store, ...services, state: getUserLocationState(store), stopWatching };
}

describe('watchUserLocation', () => {
  test('publishes the position', async () => {
    expect((await startWatching()).state.position).toEqual(INITIAL_POSITION);
  });

  test('does not prompt for permission', async () => {
    const { location } = await startWatching('undetermined');

    expect(await location.getPermission()).toBe('undetermined');
  });

  test('detects a permission revoked in the background', async () => {
    const { state, location, lifecycle } = await startWatching();
    location.setPermission('denied');
    lifecycle.enterForeground();
    await flushPromises();

    expect(state).toMatchObject({ permission: 'denied', position: null, isFixStale: true });
  });

  test('clears the position when fixes stop', async () => {
    const { state } = await startWatching();
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(state.position).toBeNull();
  });

  test('keeps the last fix, as a stale one, when fixes stop', async () => {
    const { state } = await startWatching();
    expect(state.isFixStale).toBe(false);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(state).toMatchObject({ fix: INITIAL_POSITION, isFixStale: true });
  });

  test('marks a fix as stale when the app resumes before its timer has run', async () => {
    const { state, location, lifecycle, clock } = await startWatching();
    location.setPosition(null);
    clock.advanceTime(MINUTE_MS);
    lifecycle.enterForeground();
    await flushPromises();

    expect(state.isFixStale).toBe(true);
  });

  test('clears a position that expired while the app was suspended', async () => {
    const { state, location, lifecycle, clock } = await startWatching();
    location.setPosition(null);
    clock.advanceTime(30 * MINUTE_MS);
    lifecycle.enterForeground();
    await flushPromises();

    expect(state.position).toBeNull();
  });

  test('ignores a move of a few meters', async () => {
    const { state, location } = await startWatching();
    location.setPosition({ ...INITIAL_POSITION, lat: INITIAL_POSITION.lat + 0.00005 });
    await flushPromises();

    expect(state.position).toEqual(INITIAL_POSITION);
  });

  test('stops receiving fixes after the last subscriber leaves', async () => {
    const { state, location, stopWatching } = await startWatching();
    stopWatching();
    location.setPosition({ lat: 28, lon: -83 });
    await flushPromises();

    expect(state.position).toBeNull();
  });
});

describe('requestUserFix', () => {
  test('prompts for an undetermined permission', async () => {
    const { store } = await startWatching('undetermined');

    expect(await requestUserFix(store)).toMatchObject({ status: 'located', fix: INITIAL_POSITION });
  });

  test('reports a denied permission', async () => {
    const { store } = await startWatching('denied');

    expect(await requestUserFix(store)).toEqual({ status: 'denied' });
  });

  test('reports an approximate fix as unavailable', async () => {
    const { store, location } = await startWatching();
    location.getCurrentFix = async () => ({
      ...INITIAL_POSITION,
      timeMs: Date.now(),
      accuracyM: 3000,
    });

    expect(await requestUserFix(store)).toEqual({ status: 'unavailable' });
  });

  test('does not return the displayed position when the signal is lost', async () => {
    const { store, location } = await startWatching();
    location.setPosition(null);

    expect(await requestUserFix(store)).toEqual({ status: 'unavailable' });
  });
});
