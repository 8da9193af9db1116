import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildPlanFields } from '@tests/support/recordFields';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { DAY_MS, MINUTE_MS } from '@domain/durations';
import { getRecords, saveRecord, saveRecords } from '@/store/records';
import { buildCatches } from './buildCatches';
import { saveEditor } from './catchScreenActions';

const NOW_MS = Date.parse('2026-06-15T18:55-06:00');
const DENVER = { lat: 39.74, lon: -104.99 };
const MOCK_ROW_HEIGHT = 60;

let device;

const getCatches = () => getRecords(device.store, 'catches');

async function renderWithCatches(url, ...overrides) {
  const records = buildCatches(...overrides).map((fields) => ({ id: fields.id, fields }));
  await saveRecords(device.store, 'catches', records);
  await renderApp(device, url);
}

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: NOW_MS, timeZone: 'America/Denver' });
  device.services.network.setState('offline');
});

describe('Catch Log', () => {
  test('catches made at 13:00 in Denver are under that day at 18:55', async () => {
    const fields = { ...DENVER, caughtAt: Date.parse('2026-06-15T13:00-06:00') };
    await renderWithCatches('/catches', fields, fields);
    expect(await screen.findByRole('heading', { name: 'Today · 2 catches' })).toBeOnTheScreen();
  });

  test('scrolling past the first page of 200 reaches the oldest catch', async () => {
    const newerCatches = Array.from({ length: 200 }, (_, index) => ({
      caughtAt: NOW_MS - index * DAY_MS,
    }));
    const oldestCatch = { species: 'Tarpon', caughtAt: NOW_MS - 200 * DAY_MS };
    await renderWithCatches('/catches', ...newerCatches, oldestCatch);
    await screen.findByText('201 catches');
    const contentOffset = { x: 0, y: 190 * MOCK_ROW_HEIGHT };
    await waitFor(() => {
      fireEvent.scroll(screen.getAllByText('Redfish')[0], { nativeEvent: { contentOffset } });
      expect(screen.getByText('Tarpon')).toBeOnTheScreen();
    });
  });

  test('the species filter hides other species', async () => {
    await renderWithCatches('/catches', { species: 'red drum' }, { species: 'Snook' });
    await pressButton('Species');
    fireEvent.press(await screen.findByRole('radio', { name: /^Redfish/ }));
    expect(await screen.findByText('red drum')).toBeOnTheScreen();
    expect(screen.queryByText('Snook')).not.toBeOnTheScreen();
  });

  test('filters that match nothing can be cleared', async () => {
    await renderWithCatches('/catches', { species: 'Snook' });
    await pressButton('Personal best');
    await pressButton('Clear Filters');
    expect(await screen.findByText('Snook')).toBeOnTheScreen();
  });
});

test('the marker of a personal best says so, and opens its catch', async () => {
  await renderWithCatches('/catches/map', { weightLb: 10.1, isPersonalBest: true }, { lat: 28.5 });
  const map = within(await screen.findByLabelText('Catch map'));
  fireEvent.press(map.getByRole('button', { name: 'Redfish, personal best' }));
  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('10.1');
});

test('the catches at one position are listed newest first', async () => {
  await renderWithCatches('/catches/map', { weightLb: 1 }, { weightLb: 2 }, { weightLb: 3 });
  const map = within(await screen.findByLabelText('Catch map'));
  fireEvent.press(map.getByRole('button', { name: '3 catches' }));
  const subtitles = await screen.findAllByText(/^\d lb/);
  expect(subtitles.map(({ props }) => parseInt(props.children))).toEqual([3, 2, 1]);
});

describe('Personal Bests', () => {
  beforeEach(async () => {
    await renderWithCatches('/catches/bests', { weightLb: 8.2 }, { weightLb: 10.1 });
    await pressButton(/^Heaviest Redfish, 10\.1 lb/);
  });

  test('editing the best catch updates the table', async () => {
    await fillField('Weight', '7');
    await saveEditor();
    expect(screen.getByLabelText(/^Heaviest Redfish, 8\.2 lb/)).toBeOnTheScreen();
  });

  test('deleting the best catch updates the table', async () => {
    await pressButton('Delete Catch');
    await pressDialogButton('Delete');
    expect(await screen.findByLabelText(/^Heaviest Redfish, 8\.2 lb/)).toBeOnTheScreen();
  });
});

test('Personal Bests opens the newest catch of a species that has no weight', async () => {
  await renderWithCatches('/catches/bests', { notes: 'Older' }, { notes: 'Newer' });
  await pressButton('Heaviest Redfish, Add a weight');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Newer');
});

describe('quick catch', () => {
  const RECENT_CATCH = { species: 'Snook', caughtAt: NOW_MS - MINUTE_MS };

  test('twelve fish take thirteen taps with no signal, and each gets a snapshot', async () => {
    await renderWithCatches('/');
    await pressButton('Quick catch');
    await pressButton('Redfish');
    for (let catchCount = 1; catchCount < 12; catchCount++) await pressButton(/^Quick catch/);
    expect(await screen.findByText('Redfish logged · 12 today')).toBeOnTheScreen();
    await waitFor(() => expect(getRecords(device.store, 'catchConditions')).toHaveLength(12));
  });

  test('the target species of today’s plan needs no typing', async () => {
    await saveRecord(
      device.store,
      'plans',
      'plan-1',
      buildPlanFields({ date: '2026-06-15', species: 'Sheepshead' }),
    );
    await renderWithCatches('/');
    await pressButton('Quick catch');
    await pressButton('Sheepshead');
    expect(await screen.findByText('Sheepshead logged')).toBeOnTheScreen();
  });

  test('a location permission revoked after launch opens the map picker', async () => {
    await renderWithCatches('/', RECENT_CATCH);
    device.services.location.setPermission('denied');
    await pressButton('Quick catch');
    expect(await screen.findByText(/^Location is off · /)).toBeOnTheScreen();
  });

  test('Undo deletes the catch', async () => {
    await renderWithCatches('/', RECENT_CATCH);
    await pressButton('Quick catch');
    await pressButton('Undo');
    await screen.findByText('Snook removed');
    expect(getCatches()).toMatchObject([{ id: 'catch-1' }]);
  });

  test('a new tap withdraws the Undo of the previous catch', async () => {
    await renderWithCatches('/', RECENT_CATCH);
    await pressButton('Quick catch');
    await screen.findByText('Undo');
    jest.spyOn(device.services.location, 'getCurrentFix').mockReturnValue(new Promise(() => {}));
    await pressButton('Quick catch');
    await screen.findByLabelText('Quick catch, 1 waiting for GPS');
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('Edit opens the new catch', async () => {
    await renderWithCatches('/', RECENT_CATCH);
    await pressButton('Quick catch');
    await pressButton('Edit');
    await fillField('Weight', '6');
    await saveEditor();
    expect(getCatches().find(({ weightLb }) => weightLb === 6).caughtAt).toBe(NOW_MS);
  });

  test('with no fix, the map picker supplies the position', async () => {
    await renderWithCatches('/', RECENT_CATCH);
    device.services.location.setPosition(null);
    await pressButton('Quick catch');
    await fillField('Coordinates', '27.5, -82.9');
    await pressButton('Done');
    await screen.findByText(/^Snook logged/);
    expect(getCatches()).toContainEqual(expect.objectContaining({ lat: 27.5, lon: -82.9 }));
  });

  test('going back from the prompt discards the tap, and Undo restores it', async () => {
    await renderWithCatches('/');
    await pressButton('Quick catch');
    await screen.findByText('Which Species?');
    router.back();
    await screen.findByRole('button', { name: 'Quick catch' });
    await pressButton('Undo');
    await fillField('Search species', 'fluke');
    await pressButton('Summer Flounder');
    await waitFor(() => expect(getCatches()).toMatchObject([{ species: 'Summer Flounder' }]));
  });

  test('a failed save is shown', async () => {
    await renderWithCatches('/', RECENT_CATCH);
    device.services.storage.setFull(true);
    await pressButton('Quick catch');
    expect(await screen.findByText(/^Couldn’t log the catch.*storage is full/)).toBeOnTheScreen();
  });
});
