import { restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { calculateAverageEfficiency, hasFuel } from '@domain/boats/fuelEfficiency';
import { createPurchaseEntry } from '@domain/boats/fuelLog';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { syncStores } from '@tests/store/storeDevice';
import { saveBoat } from '@tests/trips/tripSupport';
import { getFuelLog } from '@/boats/boatRecords';
import { confirmDuplicateFuel } from '@/boats/fuelActions';
import { mergeTripFuel, moveTripFuel, pickTripFuel } from '@/boats/tripFuelActions';
import { RemoteError } from '@/services/RemoteError';
import { getRecord, getRecords, saveRecord, updateRecord } from '@/store/records';
import { createManualTrip } from '@/trips/tripActions';

const START_MS = Date.UTC(2026, 5, 1, 12);
const PURCHASE = { boatId: 'boat-1', purchasedAt: START_MS + 5 * HOUR_MS, fuelGal: 20 };

let device, store;

const getLog = () => getFuelLog(store, 'boat-1');
const listFuel = (phoneStore = store) => getFuelLog(phoneStore, 'boat-1').entries.filter(hasFuel);
const getEconomy = () => calculateAverageEfficiency(getLog().fillUps).nmPerGal;
const savePurchase = (fields) =>
  saveRecord(store, 'fuelPurchases', 'fuel-1', { ...PURCHASE, ...fields });

/** Adds a trip of 4 hours and 40 nm. That of day 0 precedes `PURCHASE`. */
function addTrip(dayOffset, fields) {
  const startAt = START_MS + dayOffset * DAY_MS;
  const values = { boatId: 'boat-1', startAt, endAt: startAt + 4 * HOUR_MS, distanceNm: 40 };
  const identity = { id: `day${dayOffset}`, createdAt: startAt };
  return createManualTrip(store, identity, { ...values, ...fields });
}

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: START_MS + 30 * DAY_MS });
  ({ store } = device);
  await saveBoat(device);
});

describe('the duplicate of a purchase', () => {
  async function findDuplicateId(fields, answer = 'Same Fuel') {
    store.services.dialogs.showDialog = async ({ buttons }) =>
      buttons.find(({ label }) => label === answer).value;
    const draft = createPurchaseEntry({ id: 'fuel-1', ...PURCHASE, ...fields });
    return (await confirmDuplicateFuel(store, getLog(), draft))?.id;
  }

  beforeEach(() => addTrip(0, { fuelGal: 20 }));

  test.each([
    ['during a trip', 2 * HOUR_MS],
    ['a week after a trip', 7 * DAY_MS],
  ])('made %s can be the fuel of that trip', async (_name, offsetMs) => {
    expect(await findDuplicateId({ purchasedAt: START_MS + offsetMs })).toBe('day0');
  });

  test('is never the fuel of a later trip', async () => {
    expect(await findDuplicateId({ purchasedAt: START_MS - HOUR_MS })).toBeUndefined();
  });

  test('is never the fuel of a trip before the last one', async () => {
    await addTrip(1);
    expect(await findDuplicateId({ purchasedAt: START_MS + 2 * DAY_MS })).toBeUndefined();
  });

  test('is absent if the user answers More Fuel', async () => {
    expect(await findDuplicateId({}, 'More Fuel')).toBeUndefined();
  });

  test('is not asked for again when the purchase is edited', async () => {
    await savePurchase();
    expect(await findDuplicateId({ fuelGal: 21 })).toBeUndefined();
  });
});

describe('moving the fuel of a trip to a new purchase', () => {
  function moveFuel(fields, phoneStore = store) {
    const edit = { values: { ...PURCHASE, ...fields }, initialValues: {} };
    return moveTripFuel(phoneStore, getRecord(phoneStore, 'trips', 'day0'), edit);
  }

  async function addSyncedStore() {
    const secondStore = (await addMemoryDevice(device)).store;
    await syncStores(store, secondStore);
    return secondStore;
  }

  test.each([0, 1, 2])(
    'counts it once if the app is killed after %i writes',
    async (writeCount) => {
      await addTrip(0, { fuelGal: 20, fuelPrice: 5 });
      device.services.storage.interruptAfter(writeCount);
      await Promise.allSettled([moveFuel()]);
      device.services.storage.resumeWrites();

      await restartDevice(device);

      expect(listFuel(device.store)).toMatchObject([{ fuelGal: 20, cost: 100 }]);
    },
  );

  test.each(['trips', 'fuelPurchases'])(
    'counts it once on a phone whose pull of %s fails',
    async (failingCollection) => {
      await addTrip(0, { fuelGal: 20, fuelPrice: 5 });
      const secondStore = await addSyncedStore();
      await moveFuel();
      const { remoteRecords } = secondStore.services;
      const { readPage } = remoteRecords;
      remoteRecords.readPage = (uid, query) =>
        query.collection === failingCollection
          ? Promise.reject(new RemoteError('unavailable', 'readPage timed out'))
          : readPage(uid, query);

      await syncStores(store, secondStore);

      expect(secondStore.syncStatus.failure).toBe('offline');
      expect(listFuel(secondStore)).toMatchObject([{ fuelGal: 20, cost: 100 }]);
    },
  );

  test.each([
    ['before', () => Promise.resolve()],
    ['after', syncStores],
  ])(
    'again on a second phone %s a sync gives one purchase with both receipts',
    async (_name, runBetweenMoves) => {
      await addTrip(0, { fuelGal: 20 });
      const secondStore = await addSyncedStore();

      await moveFuel({ photoIds: ['first'] });
      await runBetweenMoves(store, secondStore);
      await moveFuel({ photoIds: ['second'] }, secondStore);
      await syncStores(store, secondStore);

      expect(getRecords(store, 'fuelPurchases')).toMatchObject([
        { photoIds: expect.arrayContaining(['first', 'second']) },
      ]);
    },
  );

  test('clears the stored fuel of the trip, which release 2.0 would count', async () => {
    await addTrip(0, { fuelGal: 20 });
    await moveFuel();
    expect(getRecord(store, 'trips', 'day0').fuelGal).toBeUndefined();
  });

  test.each([
    ['trip', 2],
    ['sinceLastFill', 4],
  ])('keeps its coverage of %s', async (fuelCoverage, expectedNmPerGal) => {
    await addTrip(-1);
    await addTrip(0, { fuelGal: 20, fuelCoverage });
    await moveFuel();
    expect(getEconomy()).toBe(expectedNmPerGal);
  });

  test('leaves the next fill-up confirmed', async () => {
    await addTrip(0, { fuelGal: 20 });
    await addTrip(1);
    await addTrip(2, { fuelGal: 40, fuelCoverage: 'sinceLastFill' });
    await moveFuel();
    expect(getLog().fillUps).toMatchObject([{ isConfirmed: true }, { isConfirmed: true }]);
  });

  test('is not undone by an edit of that trip on an offline phone', async () => {
    await addTrip(0, { fuelGal: 20 });
    const secondStore = await addSyncedStore();

    await moveFuel();
    await updateRecord(secondStore, 'trips', 'day0', { distanceNm: 50 });
    await syncStores(store, secondStore);

    expect(getEconomy()).toBe(2.5);
  });

  test('keeps a partial fill in the economy of the next fill-up', async () => {
    await addTrip(0, { fuelGal: 20, isPartialFill: true });
    await addTrip(1, { fuelGal: 12 });
    await moveFuel({ isPartialFill: true });
    expect(getEconomy()).toBe(2.5);
  });

  test('that is a partial fill leaves the next fill-up to be confirmed', async () => {
    await addTrip(0, { fuelGal: 20 });
    await addTrip(1);
    await addTrip(2, { fuelGal: 40, fuelCoverage: 'sinceLastFill' });
    await moveFuel({ isPartialFill: true });
    expect(getLog().fillUps).toMatchObject([{ isConfirmed: false }]);
  });

  test('keeps the economy of a trip that ends when it starts', async () => {
    await addTrip(0, { fuelGal: 20, endAt: START_MS });
    await moveFuel(pickTripFuel(getRecord(store, 'trips', 'day0')));
    expect(getEconomy()).toBe(2);
  });

  test('of another amount applies the price of the trip to that amount', async () => {
    await addTrip(0, { fuelGal: 20, fuelPrice: 5 });
    await moveFuel({ fuelGal: 23.4 });
    expect(getRecord(store, 'fuelPurchases', 'day0-fuel').cost).toBe(117);
  });

  test('keeps a partial fill out of the economy', async () => {
    await addTrip(0, { fuelGal: 20, isPartialFill: true });
    await moveFuel();
    expect(getLog().fillUps).toEqual([]);
  });

  test.each([
    [undefined, 157.46],
    [104.5, 104.5],
  ])('whose cost is %s gives a cost of %d', async (cost, expectedCost) => {
    await addTrip(0, { fuelGal: 32.2, fuelPrice: 4.89 });
    await moveFuel({ fuelGal: 32.2, cost });
    expect(getRecord(store, 'fuelPurchases', 'day0-fuel').cost).toBe(expectedCost);
  });
});

test('a stored purchase replaces the fuel of a trip, at the price of that trip', async () => {
  await addTrip(0, { fuelGal: 20, fuelPrice: 5 });
  await savePurchase();

  await mergeTripFuel(store, getRecord(store, 'trips', 'day0'), { id: 'fuel-1', fuelGal: 20 });

  expect(listFuel()).toMatchObject([{ id: 'fuel-1', cost: 100 }]);
});
