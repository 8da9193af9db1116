import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildCatchFields, buildSpotFields } from '@tests/support/recordFields';
import {
  createSpot,
  deleteSpot,
  moveSpots,
  setSpotTideStation,
  undoSpotMove,
  updateSpot,
} from '@/spots/spotActions';
import { getRecord, getRecords, saveRecord, saveRecords } from '@/store/records';

const POSITION = { lat: 27.6, lon: -82.8 };
const VALUES = { name: 'North Reef', ...POSITION };
let device, spotId;

const getSpot = () => getRecord(device.store, 'spots', spotId);

beforeEach(async () => {
  device = await signUpInMemory();
  spotId = await createSpot(device.store, VALUES);
  await setSpotTideStation(device.store, spotId, '8726347');
});

test('a spot keeps its tide station after a restart', async () => {
  await restartDevice(device);
  expect(getSpot().tideStationId).toBe('8726347');
});

test('a small change of position keeps the tide station', async () => {
  await updateSpot(device.store, getSpot(), {
    values: { ...VALUES, lat: 27.601 },
    initialValues: VALUES,
  });
  expect(getSpot()).toMatchObject({ lat: 27.601, tideStationId: '8726347' });
});

test('moving a spot more than a mile clears its tide station', async () => {
  await updateSpot(device.store, getSpot(), {
    values: { ...VALUES, lat: 26.6 },
    initialValues: VALUES,
  });
  expect(getSpot().tideStationId).toBeUndefined();
});

test('a group that is typed in another case is the existing group', async () => {
  await createSpot(device.store, { ...VALUES, group: 'Offshore' });
  await moveSpots(device.store, [getSpot()], 'offshore');
  expect(getSpot().group).toBe('Offshore');
});

test('moving all spots of a group can change the case of its name', async () => {
  await moveSpots(device.store, [getSpot()], 'offshore');
  await moveSpots(device.store, [getSpot()], 'Offshore');
  expect(getSpot().group).toBe('Offshore');
});

test('a group name of 61 characters is refused', async () => {
  await expect(moveSpots(device.store, [getSpot()], 'a'.repeat(61))).rejects.toThrow(
    '60 characters or fewer',
  );
});

test('undoing a move returns each spot to its own group, or to none', async () => {
  const ids = [spotId, await createSpot(device.store, { ...VALUES, group: 'Bay' })];
  const listSpots = () => ids.map((id) => getRecord(device.store, 'spots', id));
  const spots = listSpots();
  await moveSpots(device.store, spots, 'Offshore');
  await undoSpotMove(device.store, spots);
  expect(listSpots().map(({ group }) => group)).toEqual([undefined, 'Bay']);
});

describe('a move of 400 spots', () => {
  const listSpots = () => getRecords(device.store, 'spots');
  const countMovedSpots = () => listSpots().filter(({ group }) => group === 'Offshore').length;

  beforeEach(() => {
    const records = Array.from({ length: 399 }, (_, index) => ({
      id: `spot-${index}`,
      fields: buildSpotFields(),
    }));
    return saveRecords(device.store, 'spots', records);
  });

  test('moves all of them', async () => {
    await moveSpots(device.store, listSpots(), 'Offshore');
    expect(countMovedSpots()).toBe(400);
  });

  test('lets a timer run before it ends', async () => {
    const countAtTimer = new Promise((resolve) => setTimeout(() => resolve(countMovedSpots())));
    await moveSpots(device.store, listSpots(), 'Offshore');
    expect(await countAtTimer).toBeLessThan(400);
  });
});

test('deleting a spot leaves its catches with their coordinates', async () => {
  await saveRecord(device.store, 'catches', 'catch-1', buildCatchFields({ spotId, ...POSITION }));
  await deleteSpot(device.store, spotId);
  expect(getRecord(device.store, 'catches', 'catch-1')).toMatchObject(POSITION);
});
