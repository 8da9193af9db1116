import { setImmediate as flushPromises } from 'node:timers/promises';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { MINUTE_MS } from '@domain/durations';
import { startNoticePrefetch } from '@/notices/startNoticePrefetch';
import { updateProfile } from '@/store/profile';

let device;
let readPayload;
let stopPrefetch;

async function listReadDistrictIds() {
  await flushPromises();
  return readPayload.mock.calls.flat();
}

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: Date.parse('2027-01-07T12:00:00Z') });
  readPayload = jest.spyOn(device.services.remoteNotices, 'readPayload');
  stopPrefetch = startNoticePrefetch(device.store);
  await flushPromises();
});

afterEach(() => stopPrefetch());

test.each([
  [59, [7]],
  [60, [7, 7]],
])(
  'a launch and a return to the app %d minutes later read the districts %j',
  async (minutes, expectedIds) => {
    device.services.clock.advanceTime(minutes * MINUTE_MS);

    device.services.lifecycle.enterForeground();

    expect(await listReadDistrictIds()).toEqual(expectedIds);
  },
);

test('a new home region downloads its district', async () => {
  await updateProfile(device.store, { homeLat: 29.25, homeLon: -94.66 });

  expect(await listReadDistrictIds()).toEqual([7, 8]);
});
