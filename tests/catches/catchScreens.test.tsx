import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { DAY_MS, MINUTE_MS } from '@domain/durations';
import { JPEG } from '@tests/photos/photoDevice';
import { buildPlanFields } from '@tests/support/recordFields';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { sortNewestFirst } from '@/catches/catchTimes';
import { updateProfile } from '@/store/profile';
import { getRecords, saveRecord, saveRecords } from '@/store/records';
import { buildCatches } from './buildCatches';
import { createTapCounter, saveEditor } from './catchScreenActions';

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

  test('a search hides the catches that lack its words', async () => {
    await renderWithCatches('/catches', { species: 'Snook', notes: 'Dock lights' }, {});
    await fillField('Search catches', 'dock');
    await screen.findByText('1 of 2 catches');
    expect(screen.queryByText('Redfish')).not.toBeOnTheScreen();
  });

  test('custom dates hide an earlier catch', async () => {
    await renderWithCatches(
      '/catches',
      { species: 'Snook', caughtAt: NOW_MS },
      { caughtAt: NOW_MS - 5 * DAY_MS },
    );
    await pressButton('Dates');
    fireEvent.press(await screen.findByRole('radio', { name: 'Custom dates' }));
    fireEvent(await screen.findByLabelText('First date'), 'change', NOW_MS - 4 * DAY_MS);
    await screen.findByText('1 of 2 catches');
    expect(screen.queryByText('Redfish')).not.toBeOnTheScreen();
  });

  test('Season Totals opens with the latest season', async () => {
    await renderWithCatches('/catches', {}, {}, { caughtAt: NOW_MS - 365 * DAY_MS });
    await pressButton('Season Totals');
    expect(await screen.findByLabelText('Fish, 2')).toBeOnTheScreen();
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

test('the Catch Map moves to the catches of a new filter', async () => {
  const cobia = { species: 'Cobia', lat: 37, lon: -76 };
  await renderWithCatches('/catches/map', cobia, { species: 'Snook' });
  await pressButton('Species');
  fireEvent.press(await screen.findByRole('radio', { name: /^Snook/ }));
  await screen.findByText('1 of 2 catches');
  fireEvent.press(screen.getAllByRole('button', { name: 'Snook' })[0]);
  fireEvent.press(await screen.findByRole('radio', { name: /^Cobia/ }));
  const map = within(screen.getByLabelText('Catch map'));
  expect(await map.findByRole('button', { name: 'Cobia' })).toBeOnTheScreen();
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

  test('editing the best catch updates the wall', async () => {
    await fillField('Weight', '7');
    await saveEditor();
    expect(screen.getByLabelText(/^Heaviest Redfish, 8\.2 lb/)).toBeOnTheScreen();
  });

  test('deleting the best catch updates the wall', async () => {
    await pressButton('Delete Catch');
    await pressDialogButton('Delete');
    expect(await screen.findByLabelText(/^Heaviest Redfish, 8\.2 lb/)).toBeOnTheScreen();
  });
});

describe('insights', () => {
  const repeatCatch = (count, species, bait?) => Array(count).fill({ species, bait });

  /** Saves one catch a day, all at one position. */
  function renderWithDailyCatches(url, ...groups) {
    const catches = groups.flat().map((fields, index) => ({
      ...fields,
      lat: 27.6,
      lon: -82.9,
      caughtAt: NOW_MS - index * DAY_MS,
    }));
    return renderWithCatches(url, ...catches);
  }

  test('What Works asks for a first catch', async () => {
    await renderApp(device, '/catches/insights');
    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  });

  test('What Works charts a few catches without a conclusion', async () => {
    await renderWithDailyCatches('/catches/insights', repeatCatch(3, 'Snook', 'Jig'));
    expect(await screen.findByRole('img', { name: 'Catches by bait: Jig 3' })).toBeOnTheScreen();
    expect(screen.getByText('Too early to see a pattern')).toBeOnTheScreen();
  });

  test('What Works states the pattern of the chosen species with its sample size', async () => {
    await renderWithDailyCatches(
      '/catches/insights',
      repeatCatch(11, 'Snook', 'Jig'),
      repeatCatch(1, 'Snook', 'Crab'),
      repeatCatch(12, 'Redfish', 'Crab'),
    );
    await pressButton('Species');
    fireEvent.press(await screen.findByRole('radio', { name: /Snook/ }));
    expect(await screen.findByText('Jig stands out')).toBeOnTheScreen();
    expect(screen.getAllByText('12 catches on 12 days')[0]).toBeOnTheScreen();
  });

  test('Spot Detail summarizes earlier catches nearby', async () => {
    await renderWithDailyCatches(
      '/conditions?lat=27.605&lon=-82.9',
      repeatCatch(1, 'Redfish'),
      repeatCatch(4, 'Snook'),
    );
    expect(await screen.findByText('5 catches within 1 nm')).toBeOnTheScreen();
    expect(screen.getByText('4 Snook, 1 Redfish')).toBeOnTheScreen();
  });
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

  test('twelve fish of four species, four measured and one photographed, take at most 26 taps', async () => {
    const fish = [
      { species: 'Redfish', lengthIn: 22 },
      { species: 'Redfish', lengthIn: 27 },
      { species: 'Redfish' },
      ...Array(3).fill({ species: 'Spotted Seatrout' }),
      { species: 'Mangrove Snapper', lengthIn: 12 },
      ...Array(3).fill({ species: 'Mangrove Snapper' }),
      { species: 'Snook' },
      { species: 'Snook', lengthIn: 34, photoIds: [expect.any(String)] },
    ];
    const shutterTapCount = 1;
    const taps = createTapCounter();
    device.services.photoPicker.queuedResults.push({ status: 'picked', jpegs: [JPEG] });
    await renderWithCatches('/');

    for (const [index, { species, lengthIn, photoIds }] of fish.entries()) {
      device.services.clock.advanceTime(MINUTE_MS);
      await taps.pressButton('Quick catch');
      if (species !== fish[index - 1]?.species) await taps.pressButton(species);
      if (lengthIn)
        for (const name of ['Add length', `${lengthIn} in`]) await taps.pressButton(name);
      if (photoIds) await taps.pressButton('Photo');
    }

    await waitFor(() => expect(sortNewestFirst(getCatches()).reverse()).toMatchObject(fish));
    expect(taps.count + shutterTapCount).toBeLessThanOrEqual(26);
  });

  test('the species prompt suits the position of the phone', async () => {
    device.services.location.setPosition({ lat: 41.07, lon: -71.8 });
    await renderWithCatches('/');
    await pressButton('Quick catch');
    await screen.findByRole('button', { name: 'Tautog' });
    expect(screen.queryByText('Snook')).not.toBeOnTheScreen();
  });

  describe('tray', () => {
    const expectLatestCatch = (fields) =>
      waitFor(() => expect(sortNewestFirst(getCatches())[0]).toMatchObject(fields));

    beforeEach(async () => {
      await renderWithCatches('/', { ...RECENT_CATCH, lengthIn: 26 });
      await pressButton('Quick catch');
    });

    test('counts today’s catches by species', async () => {
      await screen.findByLabelText('Snook, 2 today');
      await pressButton('Redfish');
      await screen.findByLabelText('Redfish, 1 today');
      expect(screen.getByLabelText('Snook, 1 today')).toBeOnTheScreen();
    });

    test('marks the catch as kept while its species is still being saved', async () => {
      fireEvent.press(await screen.findByRole('button', { name: 'Redfish' }));
      fireEvent.press(screen.getByRole('button', { name: 'Kept' }));
      await expectLatestCatch({ species: 'Redfish', disposition: 'kept' });
    });

    test('adds a fraction to the length', async () => {
      for (const name of ['Add length', '27 in', '27½']) await pressButton(name);
      await expectLatestCatch({ lengthIn: 27.5 });
    });

    test('has further pages of lengths, in the user’s units', async () => {
      await updateProfile(device.store, { units: 'metric' });
      for (const name of ['Add length', 'Longer', 'Longer', '127 cm']) await pressButton(name);
      await expectLatestCatch({ lengthIn: 50 });
    });

    test('offers to mark the longest fish', async () => {
      for (const name of ['Add length', '27 in', 'Personal best']) await pressButton(name);
      await expectLatestCatch({ isPersonalBest: true });
    });

    test('restores a catch whose Undo was tapped by mistake', async () => {
      for (const name of ['Add length', '27 in']) await pressButton(name);
      await screen.findByText('27 in');
      for (const name of ['Undo', 'Restore']) await pressButton(name);
      await expectLatestCatch({ lengthIn: 27 });
    });

    test('explains a denied camera', async () => {
      device.services.photoPicker.queuedResults.push({ status: 'denied' });
      await pressButton('Photo');
      expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    });

    test('has no Edit while another catch is being edited', async () => {
      await screen.findByText('Edit');
      router.push('/catches/edit?id=catch-1');
      await screen.findByLabelText('Notes');
      expect(screen.queryByText('Edit', { includeHiddenElements: true })).not.toBeOnTheScreen();
    });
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
