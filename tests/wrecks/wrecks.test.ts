import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildWreck } from '@tests/support/wrecks';
import { createSpot } from '@/spots/spotActions';
import { getRecords } from '@/store/records';
import { getWrecks, saveWreckAsSpot } from '@/wrecks/wrecks';

let store;

beforeEach(async () => {
  ({ store } = await signUpInMemory());
});

test('the wrecks of all bundled files are combined', () => {
  const files = ['first', 'second'].map((id) => ({ wrecks: [buildWreck({ id })] }));
  store.services.bundledData.loadWreckFiles = () => files;

  expect(getWrecks(store).map((wreck) => wreck.id)).toEqual(['first', 'second']);
});

test('the bundled files are loaded once', () => {
  expect(getWrecks(store)).toBe(getWrecks(store));
});

test("the spot has the wreck's name and position, and its attributes as a note", async () => {
  const attributes = { name: 'Gray Tern', type: 'Tugboat', yearSunk: 1987, seabedDepthFt: 80 };
  await saveWreckAsSpot(store, buildWreck(attributes));

  expect(getRecords(store, 'spots')).toMatchObject([
    { name: 'Gray Tern', lat: 27.5, lon: -83, note: 'Tugboat · Sunk 1987\n80 ft to seabed' },
  ]);
});

test('the spot has the wreck symbol and the depth to the seabed', async () => {
  await saveWreckAsSpot(store, buildWreck({ leastDepthFt: 55, seabedDepthFt: 80 }));
  expect(getRecords(store, 'spots')).toMatchObject([{ symbol: 'wreck', depthFt: 80 }]);
});

test('a wreck with no name is saved under its coordinates', async () => {
  await saveWreckAsSpot(store, buildWreck());
  expect(getRecords(store, 'spots')[0].name).toMatch(/^Wreck at 27° 30.000′ N/);
});

test('a long name is shortened to the 60 characters that a spot allows', async () => {
  await saveWreckAsSpot(store, buildWreck({ name: 'A'.repeat(70) }));
  expect(getRecords(store, 'spots')[0].name).toHaveLength(60);
});

test('a wreck that is already a spot under another name is not saved again', async () => {
  await createSpot(store, { name: 'Grouper hole', lat: 27.50001, lon: -83 });
  await saveWreckAsSpot(store, buildWreck());
  expect(getRecords(store, 'spots')).toHaveLength(1);
});

test('a wreck 50 m from an existing spot is saved', async () => {
  await createSpot(store, { name: 'Grouper hole', lat: 27.50045, lon: -83 });
  await saveWreckAsSpot(store, buildWreck());
  expect(getRecords(store, 'spots')).toHaveLength(2);
});
