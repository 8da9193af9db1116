import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildRecord, buildSpotFields } from '@tests/support/recordFields';
import { createSpot, moveSpots } from '@/spots/spotActions';
import { listSpotFacets } from '@/spots/spotFacets';
import { filterSpots, spotFilterState, updateSpotFilter } from '@/spots/spotFilter';
import { getLocalState } from '@/store/localState';
import { getRecords } from '@/store/records';

const SPOTS = [
  {
    name: 'Barge',
    symbol: 'wreck',
    color: 'red',
    depthFt: 60,
    group: 'Offshore',
    isFavorite: true,
  },
  { name: 'Ledge', symbol: 'rock', depthFt: 59.9, group: 'Offshore', isFavorite: false },
  { name: 'Flats' },
].map((fields) => buildRecord(fields.name, buildSpotFields(fields)));

function listOptions(title, units = 'imperial') {
  return listSpotFacets(units)
    .find((facet) => facet.title === title)
    .listOptions(SPOTS);
}

function listMatchingNames(filter) {
  return filterSpots(SPOTS, filter).map(({ name }) => name);
}

test.each([
  ['Group', 'Any group', ['Barge', 'Ledge', 'Flats']],
  ['Group', 'Offshore', ['Barge', 'Ledge']],
  ['Group', 'No group', ['Flats']],
  ['Symbol', 'Wreck', ['Barge']],
  ['Symbol', 'Mark', ['Flats']],
  ['Color', 'Red', ['Barge']],
  ['Color', 'Standard', ['Ledge', 'Flats']],
  ['Depth', '30 to 60 ft', ['Ledge']],
  ['Depth', '60 to 100 ft', ['Barge']],
  ['Depth', 'No depth', ['Flats']],
])('%s: "%s" keeps %j', (title, label, expectedNames) => {
  const { value } = listOptions(title).find((option) => option.label === label);
  expect(listMatchingNames(value)).toEqual(expectedNames);
});

test('a spot must meet every criterion', () => {
  expect(listMatchingNames({ group: 'Offshore', isFavorite: true })).toEqual(['Barge']);
});

test('only the depths in use are offered, in the user’s unit and with their counts', () => {
  expect(listOptions('Depth', 'metric').map(({ label, subtitle }) => [label, subtitle])).toEqual([
    ['Any depth', undefined],
    ['10 to 20 m', '2 spots'],
    ['No depth', '1 spot'],
  ]);
});

describe('a stored filter', () => {
  const FILTER = { group: 'Offshore' };
  let device;

  beforeEach(async () => {
    device = await signUpInMemory();
    await updateSpotFilter(device.store, FILTER);
  });

  test('survives a restart', async () => {
    await restartDevice(device);
    expect(getLocalState(device.store, spotFilterState)).toEqual(FILTER);
  });

  test('is cleared by a new spot that it would hide', async () => {
    await createSpot(device.store, { name: 'Dock', lat: 27.6, lon: -82.8 });
    expect(getLocalState(device.store, spotFilterState)).toEqual({});
  });

  test('is kept by a new spot that it shows', async () => {
    await createSpot(device.store, { name: 'Hump', lat: 27.6, lon: -84, ...FILTER });
    expect(getLocalState(device.store, spotFilterState)).toEqual(FILTER);
  });

  test.each([
    ['keeps', 'one', 1, FILTER],
    ['loses', 'each', 2, {}],
  ])(
    '%s its group if %s of its two spots moves',
    async (_verb, _countText, count, expectedFilter) => {
      const { store } = device;
      for (const name of ['Hump', 'Hole'])
        await createSpot(store, buildSpotFields({ name, ...FILTER }));
      await moveSpots(store, getRecords(store, 'spots').slice(0, count), 'Canyons');
      expect(getLocalState(store, spotFilterState)).toEqual(expectedFilter);
    },
  );
});
