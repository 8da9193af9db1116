import { createMemoryPushGateway } from '@dev/functions/memoryPushGateway';
import { pushOverdueItems } from '@functions/reminders/pushOverdueItems';
import {
  buildBoatFields,
  buildProfileFields,
  buildServiceItemFields,
  buildServiceRecordFields,
} from '@tests/support/recordFields';

const NOW_MS = Date.parse('2026-06-15T12:00:00-04:00');

let records;
let deliveries;

const buildRecord = (id, fields) => ({ id, updatedAt: 1, ...fields });

function setBoat(fields) {
  records.boats = [buildRecord('boat-1', buildBoatFields(fields))];
}

function setItem(fields) {
  records.serviceItems = [buildRecord('service-item-1', buildServiceItemFields(fields))];
}

function logService(hours) {
  records.serviceRecords = [buildRecord('record-1', buildServiceRecordFields({ hours }))];
}

/** Resolves to the messages that one check sends, and keeps its deliveries for the next. */
async function runCheck() {
  const pushGateway = createMemoryPushGateway();
  ({ deliveries } = await pushOverdueItems(pushGateway, { ...records }, deliveries, NOW_MS));
  return pushGateway.sentMessages;
}

beforeEach(() => {
  deliveries = [];
  records = {
    profile: buildProfileFields(),
    pushTokens: [{ token: 'token-1' }],
    meterReadings: [],
    trips: [],
    serviceRecords: [],
  };
  setItem({ intervalHours: 100, lastDoneHours: 0 });
  setBoat({ engineHours: 230 });
});

test('two devices with the same token get one push', async () => {
  records.pushTokens.push({ token: 'token-1' });
  expect(await runCheck()).toHaveLength(1);
});

test('a device that showed the reminder itself gets no push', async () => {
  records.pushTokens.push({ token: 'token-2', remindedCycleIds: 'record-9 service-item-1' });
  expect(await runCheck()).toMatchObject([{ token: 'token-1' }]);
});

describe('an item that has been pushed', () => {
  beforeEach(async () => expect(await runCheck()).toHaveLength(1));

  test('an edit that leaves it overdue does not push again', async () => {
    setItem({ task: 'Oil', intervalHours: 90, lastDoneHours: 5 });
    expect(await runCheck()).toEqual([]);
  });

  test('logging old work that leaves it overdue does not push again', async () => {
    logService(110);
    expect(await runCheck()).toEqual([]);
  });

  test('a new device does not get the push', async () => {
    records.pushTokens.push({ token: 'token-2' });
    expect(await runCheck()).toEqual([]);
  });

  test.each([
    [329.9, 0],
    [330, 1],
  ])('logged at 230 h, at %d h it sends %d pushes', async (engineHours, expectedCount) => {
    logService(230);
    await runCheck();
    setBoat({ engineHours });
    expect(await runCheck()).toHaveLength(expectedCount);
  });

  test('it pushes again if a whole cycle passes between two checks', async () => {
    logService(230);
    setBoat({ engineHours: 330 });
    expect(await runCheck()).toHaveLength(1);
  });
});

test('each of two engines is pushed once, when it becomes overdue', async () => {
  const buildReading = (engineNumber, hours) =>
    buildRecord(`reading-${engineNumber}`, {
      boatId: 'boat-1',
      engineNumber,
      hours,
      readAt: NOW_MS,
    });
  setBoat({ engineHours: 50, engineCount: 2 });

  records.meterReadings = [buildReading(1, 104)];
  expect(await runCheck()).toMatchObject([{ body: 'Skiff · Port · Due at 100 h' }]);
  records.meterReadings = [buildReading(1, 104), buildReading(2, 101)];
  expect(await runCheck()).toMatchObject([{ body: 'Skiff · Starboard · Due at 100 h' }]);
});
