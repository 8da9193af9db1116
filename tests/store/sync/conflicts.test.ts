import { DAY_MS, HOUR_MS, SECOND_MS } from '@domain/durations';
import {
  buildBoatFields,
  buildCatchFields,
  buildRecord,
  buildSpotFields,
  buildTripFields,
} from '@tests/support/recordFields';
import { setBoatLocation } from '@/boats/boatActions';
import { addDefaultChecklists, setItemsChecked } from '@/checklists/checklistActions';
import { getProfile, updateProfile } from '@/store/profile';
import {
  deleteRecord,
  getRecord,
  saveDerivedValues,
  saveRecord,
  updateRecord,
} from '@/store/records';
import { launchStore, openDevicePair, START_MS, syncStores, UID } from '../storeDevice';

const YEAR_MS = 365 * DAY_MS;
const FLARES_ID = 'safety-distressSignals';

describe.each(['first', 'second'])('when the %s phone syncs first', (leader) => {
  let first;
  let second;
  let advanceTime;

  beforeEach(async () => {
    ({ first, second, advanceTime } = await openDevicePair());
  });

  const syncBoth = () =>
    leader === 'first' ? syncStores(first, second) : syncStores(second, first);

  async function shareRecord(collection, fields) {
    await saveRecord(first, collection, 'id', fields);
    await syncBoth();
    advanceTime(HOUR_MS);
  }

  async function getMergedRecord(collection, id = 'id') {
    await syncBoth();
    expect(getRecord(second, collection, id)).toEqual(getRecord(first, collection, id));
    return getRecord(first, collection, id);
  }

  /** The second phone edits later, without having seen the first phone's edit. */
  async function mergePatches(collection, firstPatch, secondPatch) {
    await updateRecord(first, collection, 'id', firstPatch);
    advanceTime(40 * SECOND_MS);
    await updateRecord(second, collection, 'id', secondPatch);
    return getMergedRecord(collection);
  }

  test("marking a boat's position keeps its new hours and registration", async () => {
    await shareRecord('boats', buildBoatFields({ engineHours: 100 }));
    await updateRecord(first, 'boats', 'id', { engineHours: 250, registration: 'FL 1234 AB' });
    advanceTime(40 * SECOND_MS);
    await setBoatLocation(second, 'id', { lat: 27, lon: -83 }, 'gps');

    expect(await getMergedRecord('boats')).toMatchObject({
      engineHours: 250,
      registration: 'FL 1234 AB',
      lastLat: 27,
    });
  });

  test("marking a deleted boat's position does not bring it back", async () => {
    await shareRecord('boats', buildBoatFields());
    await deleteRecord(first, 'boats', 'id');
    advanceTime(HOUR_MS);
    await setBoatLocation(second, 'id', { lat: 27, lon: -83 }, 'gps');

    expect(await getMergedRecord('boats')).toBeUndefined();
  });

  test('ticking a default item before the first sync keeps its expiry date', async () => {
    await addDefaultChecklists(first);
    await updateRecord(first, 'checklistItems', FLARES_ID, {
      expiresOn: '2027-08-31',
      text: 'Flares',
    });
    advanceTime(HOUR_MS);
    await addDefaultChecklists(second);
    await setItemsChecked(second, [FLARES_ID], true);

    expect(await getMergedRecord('checklistItems', FLARES_ID)).toMatchObject({
      text: 'Flares',
      expiresOn: '2027-08-31',
      checked: true,
    });
  });

  test('ticking a default item before the first sync does not undo its delete', async () => {
    await addDefaultChecklists(first);
    await deleteRecord(first, 'checklistItems', FLARES_ID);
    advanceTime(HOUR_MS);
    await addDefaultChecklists(second);
    await setItemsChecked(second, [FLARES_ID], true);

    expect(await getMergedRecord('checklistItems', FLARES_ID)).toBeUndefined();
  });

  test('choosing the default units on a new phone is an edit', async () => {
    await updateProfile(first, { units: 'metric' });
    advanceTime(HOUR_MS);
    await updateProfile(second, { units: 'imperial' });

    await syncBoth();

    expect(getProfile(first).units).toBe('imperial');
  });

  test('a note on a catch keeps its new weight and photo', async () => {
    await shareRecord('catches', buildCatchFields());
    const patches = [{ weightLb: 8.2, photoIds: ['a'] }, { notes: 'On a crab' }];
    expect(await mergePatches('catches', ...patches)).toMatchObject({
      ...patches[0],
      ...patches[1],
    });
  });

  test("a catch's photos are those added on either phone, less those removed", async () => {
    await shareRecord('catches', buildCatchFields({ photoIds: ['a', 'b'] }));
    const merged = await mergePatches(
      'catches',
      { photoIds: ['b', 'c', 'd', 'e'] },
      { photoIds: ['a', 'b', 'f', 'g', 'h'] },
    );
    expect([...merged.photoIds].sort()).toEqual(['b', 'c', 'd', 'e', 'f', 'g', 'h']);
  });

  test('clearing a field is an edit', async () => {
    await shareRecord('spots', buildSpotFields({ note: 'Ebb' }));
    const merged = await mergePatches('spots', { note: 'Flood' }, { note: undefined });
    expect(merged.note).toBeUndefined();
  });

  test('a position merges as one value', async () => {
    await shareRecord('spots', buildSpotFields({ lat: 27, lon: -83 }));
    const merged = await mergePatches('spots', { lat: 40, lon: -73 }, { lat: 28 });
    expect(merged).toMatchObject({ lat: 28, lon: -83 });
  });

  test.each([
    [102, { startHours: 102, endHours: 105 }],
    [110, { startHours: 100, endHours: 105 }],
  ])('start hours of %i and later end hours of 105 give %j', async (startHours, expected) => {
    await shareRecord('trips', buildTripFields({ startHours: 100, endHours: 120 }));
    expect(await mergePatches('trips', { startHours }, { endHours: 105 })).toMatchObject(expected);
  });

  test('an engine’s end hours never merge below the shared start hours', async () => {
    await shareRecord('trips', buildTripFields({ startHours: 100, endHours: 120 }));
    const merged = await mergePatches('trips', { startHours: 110 }, { endHours1: 105 });
    expect(merged).toMatchObject({ startHours: 100, endHours1: 105 });
  });

  test('a derived value does not replace an entered one', async () => {
    await shareRecord('trips', buildTripFields());
    await updateRecord(first, 'trips', 'id', { distanceNm: 40 });
    advanceTime(HOUR_MS);
    await saveDerivedValues(second, 'trips', 'id', { distanceNm: 12, fuelGal: 9 });

    expect(await getMergedRecord('trips')).toMatchObject({ distanceNm: 40, fuelGal: 9 });
  });

  test('an edit from a clock that is a year ahead loses to a later edit', async () => {
    await shareRecord('spots', buildSpotFields());
    first.services.clock.setTimeMs(START_MS + YEAR_MS);
    const merged = await mergePatches('spots', { name: 'Earlier' }, { name: 'Later' });
    expect(merged.name).toBe('Later');
  });

  test('an edit loses to a later edit although the clock was a year ahead only meanwhile', async () => {
    const { clock } = first.services;
    await shareRecord('spots', buildSpotFields());
    clock.setTimeMs(clock.getTimeMs() + YEAR_MS);
    await updateRecord(first, 'spots', 'id', { name: 'Earlier' });
    clock.setTimeMs(clock.getTimeMs() - YEAR_MS);
    advanceTime(HOUR_MS);
    await updateRecord(second, 'spots', 'id', { name: 'Later' });
    advanceTime(HOUR_MS);

    expect((await getMergedRecord('spots')).name).toBe('Later');
  });

  test('an edit loses to a later edit after a slow clock was corrected with the app closed', async () => {
    const { clock } = first.services;
    clock.setTimeMs(START_MS - YEAR_MS);
    await shareRecord('spots', buildSpotFields());
    clock.setTimeMs(clock.getTimeMs() + YEAR_MS);
    first = await launchStore(first.services);
    await updateRecord(first, 'spots', 'id', { name: 'Earlier' });
    advanceTime(HOUR_MS);
    await updateRecord(second, 'spots', 'id', { name: 'Later' });
    advanceTime(HOUR_MS);

    expect((await getMergedRecord('spots')).name).toBe('Later');
  });

  test('the later edit wins on a record that a wrong clock dated a year ahead', async () => {
    const document = { ...buildRecord('id', buildSpotFields()), deleted: false };
    first.services.remoteRecords.putDocument(UID, {
      collection: 'spots',
      document: { ...document, updatedAt: START_MS + YEAR_MS },
    });
    await syncBoth();

    const merged = await mergePatches('spots', { name: 'Earlier' }, { name: 'Later' });

    expect(merged.name).toBe('Later');
  });
});
