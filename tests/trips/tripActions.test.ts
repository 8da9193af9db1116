import { signUpInMemory } from '@dev/devices/memoryDevice';
import { calculateAverageEfficiency } from '@domain/boats/fuelEfficiency';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { getFuelLog } from '@/boats/boatRecords';
import { deleteRecord, getRecord, saveRecord } from '@/store/records';
import { createManualTrip, deleteTrip, updateTrip } from '@/trips/tripActions';
import { saveBoat } from './tripSupport';

const FILL_UP = { fuelGal: 40, fuelCoverage: 'sinceLastFill' };

let store, clock;

function saveFormat1Trip(_store, identity, values) {
  return saveRecord(store, 'trips', identity.id, { ...values, ...identity, state: 'ended' });
}

/** The id of the trip is its `date`. */
function addTrip(date, fields, saveTrip = createManualTrip) {
  clock.advanceTime(MINUTE_MS);
  const startAt = Date.parse(date) + 14 * HOUR_MS;
  const values = { boatId: 'boat-1', startAt, endAt: startAt + 4 * HOUR_MS, distanceNm: 40 };
  return saveTrip(store, { id: date, createdAt: clock.getTimeMs() }, { ...values, ...fields });
}

function editTrip(id, changes) {
  const trip = getRecord(store, 'trips', id);
  return updateTrip(store, trip, { values: { ...trip, ...changes }, initialValues: trip });
}

function summarizeFuel() {
  const { fillUps } = getFuelLog(store, 'boat-1');
  return {
    nmPerGal: calculateAverageEfficiency(fillUps).nmPerGal,
    unconfirmedIds: fillUps.filter(({ isConfirmed }) => !isConfirmed).map(({ fill }) => fill.id),
  };
}

describe.each([
  ['this release', createManualTrip],
  ['release 1.0', saveFormat1Trip],
])('four 40 nm trips and two 40 gal fill-ups saved by %s', (_name, saveTrip) => {
  beforeEach(async () => {
    const device = await signUpInMemory({ timeMs: Date.UTC(2026, 11, 20) });
    ({ store } = device);
    ({ clock } = device.services);
    await saveBoat(device);
    await addTrip('2026-12-01', {}, saveTrip);
    await addTrip('2026-12-05', FILL_UP, saveTrip);
    await addTrip('2026-12-10', {}, saveTrip);
    await addTrip('2026-12-15', FILL_UP, saveTrip);
    clock.advanceTime(MINUTE_MS);
  });

  test('give 2.0 nm/gal', () => {
    expect(summarizeFuel()).toEqual({ nmPerGal: 2, unconfirmedIds: [] });
  });

  test('an added 120 nm trip in June leaves the first fill-up out', async () => {
    await addTrip('2026-06-10', { distanceNm: 120 });
    expect(summarizeFuel()).toEqual({ nmPerGal: 2, unconfirmedIds: ['2026-12-05'] });
  });

  test.each([
    ['deleting', () => deleteTrip(store, '2026-12-05')],
    ['a tombstone of', () => deleteRecord(store, 'trips', '2026-12-05')],
    ['moving to another boat', () => editTrip('2026-12-05', { boatId: 'boat-2' })],
  ])('%s the trip of Dec 5 leaves the second fill-up out', async (_action, changeTrip) => {
    await changeTrip();
    expect(summarizeFuel()).toEqual({ nmPerGal: undefined, unconfirmedIds: ['2026-12-15'] });
  });

  test('a corrected distance raises no question', async () => {
    await editTrip('2026-12-01', { distanceNm: 48 });
    expect(summarizeFuel()).toEqual({ nmPerGal: 2.1, unconfirmedIds: [] });
  });

  test('deleting a later trip raises no question', async () => {
    await addTrip('2026-12-18');
    await deleteTrip(store, '2026-12-18');
    expect(summarizeFuel()).toEqual({ nmPerGal: 2, unconfirmedIds: [] });
  });
});
