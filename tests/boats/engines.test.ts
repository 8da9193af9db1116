import { setImmediate as flushPromises } from 'node:timers/promises';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { createFakeClock } from '@dev/fakes/fakeSystem';
import { expandSharedValue } from '@domain/boats/engines';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { calculateServiceSchedule } from '@domain/maintenance/serviceSchedule';
import { openFormat1Device } from '@tests/support/format1/format1Device';
import { confirmTypedReadings, createBoat, updateBoat } from '@/boats/boatActions';
import { getEngines, getMeterRecords } from '@/boats/boatRecords';
import { addServiceItems, logService } from '@/maintenance/serviceActions';
import { startServiceReminders } from '@/maintenance/startServiceReminders';
import { deleteRecord, getRecord, getRecords, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { createManualTrip, updateTrip } from '@/trips/tripActions';

const NOW_MS = Date.parse('2026-06-13T08:00:00-04:00');
const TODAY = '2026-06-13';
const BOAT_ID = 'boat-twin';
const OIL_CHANGE = { task: 'Oil change', intervalHours: 100 };

let device, stopReminders;

const getBoat = ({ store }) => getRecord(store, 'boats', BOAT_ID);
const getMeterHours = (targetDevice = device) =>
  getEngines(targetDevice.store, getBoat(targetDevice)).map(({ meterHours }) => meterHours);

function getRemainingHours(task = OIL_CHANGE.task) {
  const records = { ...getMeterRecords(device.store), boats: [getBoat(device)] };
  return calculateServiceSchedule(records, TODAY)
    .filter(({ item }) => item.task === task)
    .map(({ due }) => due.hours.remaining);
}

async function listDeliveredTexts() {
  await flushPromises();
  return device.services.notifications.delivered.map(({ title, body }) => `${title} | ${body}`);
}

/** Saves the boat's editor with `changes` an hour later, and answers its question with `answer`. */
async function editBoat(changes, answer = 'Save Anyway', targetDevice = device) {
  targetDevice.services.clock.advanceTime(HOUR_MS);
  targetDevice.services.dialogs.showDialog = async ({ buttons }) =>
    buttons.find(({ label }) => label === answer).value;
  const boat = getBoat(targetDevice);
  const hours = getMeterHours(targetDevice).map((value, index) => [
    `engineHours${index + 1}`,
    value,
  ]);
  const initialValues = { ...boat, ...Object.fromEntries(hours) };
  const edit = { values: { ...initialValues, ...changes }, initialValues };
  await updateBoat(
    targetDevice.store,
    boat,
    edit,
    await confirmTypedReadings(targetDevice.store, boat, edit),
  );
}

function logOilChange(readings) {
  const item = getRecords(device.store, 'serviceItems').find(
    ({ task }) => task === OIL_CHANGE.task,
  );
  return logService(device.store, item.id, { doneAt: TODAY, ...readings });
}

afterEach(() => stopReminders?.());

describe('twin engines at 104 h and 85 h, each with an oil change last done at 0 h', () => {
  beforeEach(async () => {
    device = await signUpInMemory({ timeMs: NOW_MS });
    stopReminders = startServiceReminders(device.store);
    const values = { name: 'Twin', engineCount: 2, engineHours: 104, engineHours2: 85 };
    await createBoat(device.store, BOAT_ID, values);
    await addServiceItems(device.store, BOAT_ID, [
      { ...OIL_CHANGE, engineNumbers: [1, 2], lastDoneHours1: 0, lastDoneHours2: 0 },
    ]);
  });

  test('port is 4 h over and starboard has 15 h left', () => {
    expect(getRemainingHours()).toEqual([-4, 15]);
  });

  test('each engine gets its own reminder', async () => {
    await listDeliveredTexts();
    await editBoat({ engineHours2: 101 });
    expect(await listDeliveredTexts()).toEqual([
      'Overdue: Oil change | Twin · Port · Due at 100 h',
      'Overdue: Oil change | Twin · Starboard · Due at 100 h',
    ]);
  });

  test('an entry for one engine leaves the other', async () => {
    await logOilChange({ hours1: 104 });
    expect(getRemainingHours()).toEqual([100, 15]);
  });

  test('one entry can cover both engines', async () => {
    await logOilChange({ hours1: 104, hours2: 85 });
    expect(getRemainingHours()).toEqual([100, 100]);
  });
});

describe('an engine at 640 h with an oil change last done at 600 h', () => {
  beforeEach(async () => {
    device = await signUpInMemory({ timeMs: NOW_MS });
    stopReminders = startServiceReminders(device.store);
    await createBoat(device.store, BOAT_ID, { name: 'Skiff', engineCount: 1, engineHours: 640 });
    await addServiceItems(device.store, BOAT_ID, [{ ...OIL_CHANGE, lastDoneHours: 600 }]);
  });

  test('a corrected reading changes the remaining hours', async () => {
    await editBoat({ engineHours1: 610 }, 'Correction');
    expect(getRemainingHours()).toEqual([90]);
  });

  test('an added kicker has its own hours', async () => {
    await editBoat({ engineCount: 2, engineHours2: 12 });
    expect(getMeterHours()).toEqual([640, 12]);
  });

  test('an added kicker does not get the tasks of the main engine', async () => {
    await editBoat({ engineCount: 2, engineHours2: 12 });
    expect(getRemainingHours()).toEqual([60]);
  });

  test('a later last service of an added kicker leaves that of the main engine', async () => {
    await logOilChange({ doneAt: '2026-05-01', hours: 620 });
    await editBoat({ engineCount: 2, engineHours2: 12 });
    const [{ id }] = getRecords(device.store, 'serviceItems');
    const patch = { engineNumbers: [1, 2], lastDoneAt: TODAY, lastDoneHours2: 12 };
    await updateRecord(device.store, 'serviceItems', id, patch);
    expect(getRemainingHours()).toEqual([80, 100]);
  });

  describe('and a new meter at 0 h', () => {
    beforeEach(() => editBoat({ engineHours1: 0 }, 'New Meter'));

    test('keeps its 60 h', () => {
      expect(getRemainingHours()).toEqual([60]);
    });

    test('is 10 h over at 70 h', async () => {
      await editBoat({ engineHours1: 70 });
      expect(getRemainingHours()).toEqual([-10]);
    });

    test('gets one reminder, in the hours of the new meter', async () => {
      await editBoat({ engineHours1: 70 });
      expect(await listDeliveredTexts()).toEqual(['Overdue: Oil change | Skiff · Due at 60 h']);
    });

    test.each([640, 0])('a service that day at %d h restarts the interval', async (hours) => {
      await logOilChange({ hours });
      expect([getMeterHours(), getRemainingHours()]).toEqual([[0], [100]]);
    });

    test('a task that is added with hours of the old meter counts from those', async () => {
      device.services.clock.advanceTime(HOUR_MS);
      const item = { task: 'Impeller', intervalHours: 300, lastDoneHours: 400 };
      await addServiceItems(device.store, BOAT_ID, [item]);
      expect(getRemainingHours('Impeller')).toEqual([60]);
    });
  });
});

test('a boat that was added with the clock a year ahead counts later trips', async () => {
  const clock = createFakeClock(NOW_MS + 365 * DAY_MS);
  device = await addMemoryDevice(await signUpInMemory({ timeMs: NOW_MS }), clock);
  await createBoat(device.store, BOAT_ID, { name: 'Skiff', engineCount: 1, engineHours: 100 });
  const endAt = NOW_MS + 4 * HOUR_MS;
  clock.setTimeMs(endAt);
  const values = { boatId: BOAT_ID, startAt: NOW_MS, endAt, startHours: 100, endHours: 104 };
  await createManualTrip(device.store, { id: 'trip-1', createdAt: endAt }, values);

  expect(getMeterHours()).toEqual([104]);
});

describe('the twin-engine boat of release 1.0', () => {
  beforeEach(async () => {
    device = await openFormat1Device();
  });

  /** Saves the editor of the trip from 404 to 406.5 h with `changes`. */
  function editTrip(targetDevice, changes) {
    const trip = getRecord(targetDevice.store, 'trips', 'trip-recorded');
    const engines = getEngines(targetDevice.store, getBoat(targetDevice));
    const initialValues = { ...trip, ...expandSharedValue('endHours', engines, trip) };
    return updateTrip(targetDevice.store, trip, {
      values: { ...initialValues, ...changes },
      initialValues,
    });
  }

  test('each engine starts from the boat’s hours', () => {
    expect(getMeterHours()).toEqual([406.5, 406.5]);
  });

  test('each engine has the service history', () => {
    expect(getRemainingHours()).toEqual([88.5, 88.5]);
  });

  test('a reading of one engine leaves the other', async () => {
    await editBoat({ engineHours2: 401 }, 'Correction');
    expect(getMeterHours()).toEqual([406.5, 401]);
  });

  test('clearing the end hours of one engine keeps those of the other', async () => {
    await editTrip(device, { endHours2: undefined });
    expect(getMeterHours()).toEqual([406.5, 404]);
  });

  test.each([
    ['with a push token', () => {}],
    ['with no push token', () => deleteRecord(device.store, 'pushTokens', 'phone-1')],
  ])('no reminder is repeated %s', async (_name, prepareDevice) => {
    await prepareDevice();
    stopReminders = startServiceReminders(device.store);
    await flushPromises();
    device.services.lifecycle.enterForeground();
    expect(await listDeliveredTexts()).toEqual([]);
  });

  test('the server is told that both engines were reminded', async () => {
    stopReminders = startServiceReminders(device.store);
    await flushPromises();
    expect(getRecord(device.store, 'pushTokens', 'phone-1').remindedCycleIds).toBe(
      'service-impeller:1 service-impeller:2',
    );
  });

  describe('on two offline phones', () => {
    let secondDevice;

    async function listSyncedHours() {
      for (const { store } of [device, secondDevice, device]) await syncNow(store);
      return [getMeterHours(device), getMeterHours(secondDevice)];
    }

    beforeEach(async () => {
      secondDevice = await addMemoryDevice(device);
      await listSyncedHours();
    });

    test('readings of different engines are both kept', async () => {
      await editBoat({ engineHours1: 410 });
      await editBoat({ engineHours2: 412 }, undefined, secondDevice);
      expect(await listSyncedHours()).toEqual(Array(2).fill([410, 412]));
    });

    test('edits of different engines in one trip are both kept', async () => {
      await editTrip(device, { endHours1: 407 });
      await editTrip(secondDevice, { endHours2: 405 });
      expect(await listSyncedHours()).toEqual(Array(2).fill([407, 405]));
    });
  });
});
