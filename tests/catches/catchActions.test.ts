import { signUpInMemory } from '@dev/devices/memoryDevice';
import { HOUR_MS } from '@domain/durations';
import {
  buildCatchConditionsFields,
  buildCatchFields,
  buildSpotFields,
} from '@tests/support/recordFields';
import {
  confirmWeatherReplacement,
  createCatchLocation,
  saveCatch,
  saveCatchEdits,
} from '@/catches/catchActions';
import { getSnapshotId } from '@/catches/snapshots/snapshotLookup';
import { deleteSpot } from '@/spots/spotActions';
import { deleteRecord, getRecord, getRecords, saveRecord, updateRecord } from '@/store/records';

const POSITION = { lat: 27.7, lon: -82.58 };
const FIELDS = buildCatchFields({ ...POSITION, spotId: 'spot-1', weightLb: 8.2 });

let store;
let original;

const getCatch = () => getRecord(store, 'catches', 'catch-1');
const saveEdits = (changes) =>
  saveCatchEdits(store, 'catch-1', { ...FIELDS, ...changes }, original);

beforeEach(async () => {
  ({ store } = await signUpInMemory({ timeMs: FIELDS.caughtAt }));
  await saveRecord(store, 'spots', 'spot-1', buildSpotFields(POSITION));
  await saveCatch(store, 'catch-1', FIELDS);
  original = getCatch();
});

test('deleting a spot leaves its catches their coordinates', async () => {
  await deleteSpot(store, 'spot-1');
  expect(getCatch()).toMatchObject(POSITION);
});

test('a position within 0.1 nm of a spot gets its id and keeps its own coordinates', () => {
  const position = { ...POSITION, lat: 27.701 };
  expect(createCatchLocation(store, position)).toEqual({ ...position, spotId: 'spot-1' });
});

test('a position 0.5 nm from a spot gets no spot id', () => {
  expect(createCatchLocation(store, { ...POSITION, lon: -82.59 }).spotId).toBeUndefined();
});

test('an edit preserves a field that changed while the editor was open', async () => {
  await updateRecord(store, 'catches', 'catch-1', { notes: 'From another device' });
  await saveEdits({ weightLb: 9, notes: undefined });
  expect(getCatch()).toMatchObject({ weightLb: 9, notes: 'From another device' });
});

test('an edit can clear a field', async () => {
  await saveEdits({ weightLb: undefined });
  expect(getCatch().weightLb).toBeUndefined();
});

test('saving an unchanged editor writes nothing', async () => {
  await saveEdits({});
  expect(getCatch()).toBe(original);
});

test('an edit restores a catch that was deleted while the editor was open', async () => {
  await deleteRecord(store, 'catches', 'catch-1');
  await saveEdits({ notes: 'Typed text' });
  expect(getCatch()).toMatchObject({ weightLb: 8.2, notes: 'Typed text' });
});

test('a future time is refused', async () => {
  await expect(saveEdits({ caughtAt: FIELDS.caughtAt + HOUR_MS })).rejects.toThrow('in the future');
});

test('Replace lets a long move proceed without copying the recorded weather', async () => {
  const snapshot = buildCatchConditionsFields({ ...POSITION, sstF: 81 });
  await saveRecord(store, 'catchConditions', getSnapshotId(snapshot), snapshot);

  const confirmation = confirmWeatherReplacement(store, { ...FIELDS, lat: 27.9 }, original);
  const [dialog] = store.services.dialogs.state.openDialogs;
  dialog.close(dialog.buttons.find(({ label }) => label === 'Replace').value);

  expect(await confirmation).toBe(true);
  expect(getRecords(store, 'catchConditions')).toMatchObject([POSITION]);
});
