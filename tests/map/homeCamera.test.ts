import { setImmediate as flushPromises } from 'node:timers/promises';
import { restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { showPosition } from '@/map/camera';
import {
  followUser,
  getHomeCamera,
  getHomePosition,
  revealPosition,
  startHomeCamera,
} from '@/map/homeCamera';
import { getViewCenter } from '@/map/regions';
import { updateProfile } from '@/store/profile';
import { openSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

const KEY_WEST = { lat: 24.55, lon: -81.8 };
const BARNEGAT = { lat: 39.76, lon: -74.1 };
const BARNEGAT_HOME = { homeLat: BARNEGAT.lat, homeLon: BARNEGAT.lon };

async function launchMap({ store, services }, permission = 'granted') {
  services.location.setPermission(permission);
  services.location.setPosition(KEY_WEST);
  startHomeCamera(store);
  await flushPromises();
}

function expectCenter({ store }, { lat, lon }) {
  const center = getViewCenter(getHomeCamera(store).state.region);
  expect(center).toEqual({ lat: expect.closeTo(lat), lon: expect.closeTo(lon) });
}

async function createSecondDevice() {
  const firstDevice = await signUpInMemory();
  await syncNow(firstDevice.store);
  await updateProfile(firstDevice.store, BARNEGAT_HOME);
  await syncNow(firstDevice.store);
  return addMemoryDevice(firstDevice);
}

test('the first launch centers on the phone', async () => {
  const device = await signUpInMemory();
  await launchMap(device);

  expectCenter(device, KEY_WEST);
});

test('a later launch restores the last region', async () => {
  const device = await signUpInMemory();
  await launchMap(device);
  showPosition(getHomeCamera(device.store), BARNEGAT);
  await flushPromises();
  await restartDevice(device);
  await launchMap(device);

  expectCenter(device, BARNEGAT);
});

test('a launch with location denied centers on the home region', async () => {
  const device = await signUpInMemory();
  await launchMap(device);
  await restartDevice(device);
  await launchMap(device, 'denied');

  expectCenter(device, getHomePosition(device.store));
});

test('a late fix does not move a map that the user has moved', async () => {
  const device = await signUpInMemory();
  const launch = launchMap(device);
  showPosition(getHomeCamera(device.store), BARNEGAT);
  await launch;

  expectCenter(device, BARNEGAT);
});

test('the camera follows a changed home region', async () => {
  const device = await signUpInMemory();
  await launchMap(device);
  await updateProfile(device.store, BARNEGAT_HOME);

  expectCenter(device, BARNEGAT);
});

test('the camera follows a home region that arrives by sync', async () => {
  const device = await createSecondDevice();
  await launchMap(device, 'denied');
  await syncNow(device.store);

  expectCenter(device, BARNEGAT);
});

test('a home region from another phone does not take the map away from the boat', async () => {
  const device = await createSecondDevice();
  await launchMap(device, 'denied');
  followUser(device.store);
  await syncNow(device.store);

  expect(getHomeCamera(device.store).state.isFollowing).toBe(true);
});

test('the first sync leaves a map that is centered on the phone', async () => {
  const device = await createSecondDevice();
  await launchMap(device);
  await syncNow(device.store);

  expectCenter(device, KEY_WEST);
});

test('the next user does not see the previous user’s region', async () => {
  const device = await signUpInMemory();
  await launchMap(device);
  await openSession(device.store, { uid: 'second-user', email: null, provider: 'google' });

  expectCenter(device, getHomePosition(device.store));
});

describe('revealPosition', () => {
  test('moves a covered position into the upper half of the view', async () => {
    const { store } = await signUpInMemory();
    const position = getHomePosition(store);
    revealPosition(store, position);

    expect(getHomeCamera(store).state.region.lat).toBeLessThan(position.lat - 0.2);
  });

  test('does not move for a position above the sheet', async () => {
    const { store } = await signUpInMemory();
    const { region } = getHomeCamera(store).state;
    revealPosition(store, { lat: region.lat + region.latSpan / 4, lon: region.lon });

    expect(getHomeCamera(store).state.region).toBe(region);
  });
});
