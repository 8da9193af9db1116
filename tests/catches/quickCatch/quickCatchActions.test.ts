import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { INITIAL_POSITION } from '@dev/fakes/fakeLocation';
import { buildCatchFields } from '@tests/support/recordFields';
import { waitUntil } from '@tests/support/waitUntil';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { saveCatch } from '@/catches/catchActions';
import {
  logQuickCatch,
  saveCompleteDrafts,
  updateDrafts,
} from '@/catches/quickCatch/quickCatchActions';
import {
  findQuickCatchPrompt,
  getFixRequests,
  quickCatchDraftsState,
} from '@/catches/quickCatch/quickCatchDrafts';
import { getLocalState } from '@/store/localState';
import { getRecords } from '@/store/records';

const COPIED_FIELDS = { species: 'Snook', bait: 'Pilchard', technique: 'Casting' };
const PREVIOUS_FIELDS = buildCatchFields({
  ...COPIED_FIELDS,
  weightLb: 9,
  notes: 'First',
  isPersonalBest: true,
});
const TAP_TIME_MS = PREVIOUS_FIELDS.caughtAt + 10 * MINUTE_MS;

let device;

const getQuickCatches = () =>
  getRecords(device.store, 'catches').filter(({ id }) => id !== 'previous');

function getPrompt() {
  const { store } = device;
  return findQuickCatchPrompt(
    getLocalState(store, quickCatchDraftsState),
    getFixRequests(store).draftIds,
  );
}

const submitPrompt = (values) =>
  updateDrafts(
    device.store,
    getPrompt().drafts.map(({ id }) => id),
    values,
  );

/** Returns a function that delivers the fix of the tap, and resolves when the tap is handled. */
async function tapWithDelayedFix() {
  const { location, clock } = device.services;
  let resolveFix;
  jest
    .spyOn(location, 'getCurrentFix')
    .mockImplementationOnce(() => new Promise((resolve) => (resolveFix = resolve)));
  const tap = logQuickCatch(device.store);
  await waitUntil(() => resolveFix);
  return () => {
    resolveFix({ ...INITIAL_POSITION, timeMs: clock.getTimeMs() });
    return tap;
  };
}

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: TAP_TIME_MS });
  device.services.network.setState('offline');
  await saveCatch(device.store, 'previous', PREVIOUS_FIELDS);
});

test('a tap saves the time, the fix, and the previous species, bait and technique', async () => {
  expect(await logQuickCatch(device.store)).toMatchObject({
    ...COPIED_FIELDS,
    ...INITIAL_POSITION,
    caughtAt: TAP_TIME_MS,
  });
});

test('a tap copies nothing that describes the previous fish itself', async () => {
  const { weightLb, notes, isPersonalBest } = await logQuickCatch(device.store);
  expect([weightLb, notes, isPersonalBest]).toEqual([undefined, undefined, false]);
});

test('twelve taps that wait for a fix become twelve catches with the times of the taps', async () => {
  const tapTimesMs = Array.from({ length: 12 }, (_, index) => TAP_TIME_MS + index * SECOND_MS);
  const deliveries = [];
  for (const timeMs of tapTimesMs) {
    device.services.clock.setTimeMs(timeMs);
    deliveries.push(await tapWithDelayedFix());
  }
  await Promise.all(deliveries.map((deliverFix) => deliverFix()));
  expect(
    getQuickCatches()
      .map(({ caughtAt }) => caughtAt)
      .sort(),
  ).toEqual(tapTimesMs);
});

test('with no recent catch, a tap asks only for the species', async () => {
  device.services.clock.advanceTime(DAY_MS);
  await logQuickCatch(device.store);
  expect(getPrompt().missingField).toBe('species');
  expect(await submitPrompt({ species: 'Cobia' })).toMatchObject({
    species: 'Cobia',
    bait: undefined,
    ...INITIAL_POSITION,
  });
});

test('a species of more than 60 characters is refused with a message', async () => {
  device.services.clock.advanceTime(DAY_MS);
  await logQuickCatch(device.store);
  await expect(submitPrompt({ species: 'a'.repeat(61) })).rejects.toThrow('60 characters or fewer');
});

test.each([
  ['no fix', ({ location }) => location.setPosition(null)],
  ['denied permission', ({ location }) => location.setPermission('denied')],
])('with %s, a tap asks for the position and keeps its time', async (_name, disableLocation) => {
  disableLocation(device.services);
  await logQuickCatch(device.store);
  device.services.clock.advanceTime(5 * MINUTE_MS);
  const position = { lat: 27.5, lon: -83 };
  expect(getPrompt().missingField).toBe('position');
  expect(await submitPrompt({ position })).toMatchObject({ ...position, caughtAt: TAP_TIME_MS });
});

test('a fix from an hour after the tap is not used', async () => {
  const deliverFix = await tapWithDelayedFix();
  device.services.clock.advanceTime(HOUR_MS);
  await deliverFix();
  expect(getPrompt().missingField).toBe('position');
});

test('nothing is asked while a tap waits for its fix', async () => {
  await tapWithDelayedFix();
  expect(getPrompt()).toBeUndefined();
});

test('a tap that was waiting at termination asks for its position at the next launch', async () => {
  await tapWithDelayedFix();
  await restartDevice(device);
  expect(getPrompt()).toMatchObject({
    missingField: 'position',
    drafts: [{ caughtAt: TAP_TIME_MS }],
  });
});

test.each([2, 3, 4])(
  'a tap that is interrupted after %i writes becomes one catch at the next launch',
  async (writeCount) => {
    const { storage } = device.services;
    storage.interruptAfter(writeCount);
    await expect(logQuickCatch(device.store)).rejects.toThrow('interrupted');
    storage.resumeWrites();
    await restartDevice(device);
    await saveCompleteDrafts(device.store);
    expect(getQuickCatches()).toHaveLength(1);
  },
);
