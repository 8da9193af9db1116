import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { createFixedProvider, failingProvider } from '@tests/support/fixedProviders';
import {
  buildCatchConditionsFields,
  buildCatchFields,
  buildPlanFields,
  buildSpotFields,
} from '@tests/support/recordFields';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { createTile } from '@tests/support/tiles';
import { getSnapshotId } from '@/catches/snapshots/snapshotLookup';
import { getProfile } from '@/store/profile';
import { deleteRecord, getRecords, saveRecord, subscribeToRecords } from '@/store/records';

const NOW_MS = Date.parse('2027-01-07T10:00-05:00');
const POSITION = { lat: 27.6, lon: -82.9 };
const POINT_QUERY = 'lat=27.6&lon=-82.9';
const SPOT_QUERY = `${POINT_QUERY}&spotId=spot-1`;
const PLAN_WINDOW_LABEL = /^Plan \w{3} \d/;

const TILE_VALUES = {
  waves: { waveHeightFt: 1 },
  weather: { windEastKt: 8, windNorthKt: 0, gustKt: 11 },
  sst: { sstF: 65 },
};

const TIDE_EXTREMES = Array.from({ length: 40 }, (_, index) => ({
  kind: index % 2 === 0 ? 'low' : 'high',
  timeMs: NOW_MS - DAY_MS + index * 6 * HOUR_MS,
  heightFt: index % 2,
}));

// Each tile has one cell, at `POSITION`, whose values are constant all week.
const tileProvider = async ({ layer }) => {
  const steps = Object.entries(TILE_VALUES[layer]).map(([name, value]) => [
    name,
    [[[value]], [[value]]],
  ]);
  const payload = createTile(Object.fromEntries(steps), {
    originLat: POSITION.lat,
    originLon: POSITION.lon,
    timesMs: [NOW_MS, NOW_MS + 8 * DAY_MS],
  });
  return { source: 'Test source', issuedAt: NOW_MS, payload };
};

/** Returns a device with one spot, a calm week and no advisories. */
async function createDevice(providers = {}) {
  const device = await signUpInMemory({
    timeMs: NOW_MS,
    timeZone: 'America/New_York',
    providers: {
      tile: tileProvider,
      tideExtremes: createFixedProvider(TIDE_EXTREMES),
      tideCurve: createFixedProvider({ startMs: 0, stepMs: HOUR_MS, heightsFt: [0, 0] }),
      advisories: createFixedProvider([]),
      marineForecast: createFixedProvider({ headlines: [], periods: [] }, NOW_MS),
      ...providers,
    },
  });
  await saveRecord(
    device.store,
    'spots',
    'spot-1',
    buildSpotFields({ name: 'Ledge', ...POSITION }),
  );
  return device;
}

function savePlan(device, overrides = {}) {
  const fields = buildPlanFields({
    date: '2027-01-09',
    species: 'Snook',
    spotId: 'spot-1',
    ...overrides,
  });
  return saveRecord(device.store, 'plans', 'plan-1', fields);
}

function expectPlans(device, expectedPlans) {
  return waitFor(() => expect(getRecords(device.store, 'plans')).toMatchObject(expectedPlans));
}

function findWindowButtons() {
  return screen.findAllByRole('button', { name: PLAN_WINDOW_LABEL });
}

async function planBestWindow() {
  await screen.findByText('No marine advisories');
  await screen.findAllByText(/(Incoming|Outgoing) tide/);
  fireEvent.press((await findWindowButtons())[0]);
}

describe('Planner', () => {
  test('saves every field of a new plan', async () => {
    const device = await createDevice();
    await renderApp(device, '/plans');

    await pressButton('Add Plan');
    fireEvent(await screen.findByLabelText('Date'), 'change', Date.parse('2027-03-05T12:00-05:00'));
    await pressButton('Spot');
    fireEvent.press(await screen.findByRole('radio', { name: 'Ledge' }));
    await pressButton('Snook');
    await fillField('Bait', 'Pilchard');
    await fillField('Technique', 'Free line');
    await fillField('Conditions notes', 'Top of the tide');
    await pressButton('Save');

    await expectPlans(device, [
      {
        date: '2027-03-05',
        species: 'Snook',
        spotId: 'spot-1',
        bait: 'Pilchard',
        technique: 'Free line',
        conditionsNote: 'Top of the tide',
        outcome: 'pending',
      },
    ]);
    expect(await screen.findByText('Snook at Ledge')).toBeOnTheScreen();
  });

  test('sets the outcome from the list', async () => {
    const device = await createDevice();
    await savePlan(device);
    await renderApp(device, '/plans');

    await pressButton('Pending');
    await pressDialogButton('No luck');

    await expectPlans(device, [{ outcome: 'fail' }]);
  });

  test('shows the forecast for a plan within seven days', async () => {
    const device = await createDevice();
    await savePlan(device);
    await renderApp(device, '/plans/edit?id=plan-1');

    expect(await screen.findByRole('heading', { name: 'Forecast' })).toBeOnTheScreen();
  });

  test('edits a plan whose spot was deleted', async () => {
    const device = await createDevice();
    await savePlan(device);
    await deleteRecord(device.store, 'spots', 'spot-1');
    await renderApp(device, '/plans');

    await pressButton(/Snook/);
    await screen.findByText('Deleted spot');
    await fillField('Bait', 'Jig');
    await pressButton('Save');

    await expectPlans(device, [{ bait: 'Jig' }]);
  });

  test('deletes a plan after confirmation', async () => {
    const device = await createDevice();
    await savePlan(device, { spotId: undefined });
    await renderApp(device, '/plans');

    await pressButton(/Snook/);
    await pressButton('Delete Plan');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });

  test('copies the bait, technique and conditions of a catch', async () => {
    const device = await createDevice();
    const snapshot = buildCatchConditionsFields({ tideStage: 'rising' });
    await saveRecord(
      device.store,
      'catches',
      'catch-1',
      buildCatchFields({ bait: 'Crab', technique: 'Free line' }),
    );
    await saveRecord(device.store, 'catchConditions', getSnapshotId(snapshot), snapshot);
    await renderApp(device, '/plans/edit');

    await pressButton(/Copy from catch/);
    await pressButton(/Crab · Free line/);
    await pressButton('Save');

    await expectPlans(device, [
      {
        bait: 'Crab',
        technique: 'Free line',
        conditionsNote: expect.stringContaining('rising tide'),
      },
    ]);
  });

  test('offers the newest catch first for copying', async () => {
    const device = await createDevice();
    await saveRecord(device.store, 'catches', 'older', buildCatchFields({ bait: 'Bait 1' }));
    await saveRecord(
      device.store,
      'catches',
      'newer',
      buildCatchFields({ bait: 'Bait 2', caughtAt: NOW_MS }),
    );
    await renderApp(device, '/plans/edit');

    await pressButton(/Copy from catch/);

    expect((await screen.findAllByText(/^Bait \d\s+\w{3} \d/))[0]).toHaveTextContent(/Bait 2/);
  });

  test('saves an unsaved point as a spot together with its plan', async () => {
    const device = await createDevice();
    await renderApp(device, `/plans/edit?${POINT_QUERY}`);

    await fillField('Spot name', 'Hard Bottom');
    await pressButton('Save');
    await screen.findByText('Added to your Planner');

    const spot = getRecords(device.store, 'spots').find(({ name }) => name === 'Hard Bottom');
    expect(spot).toMatchObject(POSITION);
    await expectPlans(device, [{ spotId: spot.id }]);
  });

  test('creates the new spot once when a failed save is retried', async () => {
    const device = await createDevice();
    await renderApp(device, `/plans/edit?${POINT_QUERY}`);
    await screen.findByLabelText('Spot name');
    const unsubscribe = subscribeToRecords(device.store, 'spots', () =>
      device.services.storage.setFull(true),
    );

    await pressButton('Save');
    await screen.findByText('Couldn’t save');
    unsubscribe();
    device.services.storage.setFull(false);
    await pressButton('Save');

    await expectPlans(device, [{ outcome: 'pending' }]);
    expect(getRecords(device.store, 'spots')).toHaveLength(2);
  });

  test('adds no spot for a plan at a saved spot', async () => {
    const device = await createDevice();
    await renderApp(device, `/plans/edit?${SPOT_QUERY}`);

    await pressButton('Save');

    await expectPlans(device, [{ spotId: 'spot-1' }]);
    expect(getRecords(device.store, 'spots')).toHaveLength(1);
  });
});

describe('Best Times', () => {
  test('opens from the Planner for a chosen spot', async () => {
    await renderApp(await createDevice(), '/plans');

    await pressButton('Find Best Times');
    await pressButton(/Ledge/);

    const dayLabel = /Sat: Wind up to 8 kt, Gusts up to 11 kt, Seas up to 1.0 ft, 24 hours within/;
    expect(await screen.findByRole('img', { name: dayLabel })).toBeOnTheScreen();
  });

  test('opens from the Planner for the center of the map', async () => {
    await renderApp(await createDevice(), '/best-times/spots');

    await pressButton(/Center of the map/);

    await waitFor(() => expect(screen.queryByText('Choose a spot')).not.toBeOnTheScreen());
    expect(screen.getByText('Best Times')).toBeOnTheScreen();
  });

  test('turns a window into a plan with one tap', async () => {
    const device = await createDevice();
    await renderApp(device, `/best-times?${SPOT_QUERY}`);

    await planBestWindow();

    const conditionsNote = expect.stringMatching(/^\w{3} \d.*m: .*tide.*, 8 kt, gusts 11, 1.0 ft$/);
    await expectPlans(device, [{ spotId: 'spot-1', outcome: 'pending', conditionsNote }]);
    expect(await screen.findByText('Planned')).toBeOnTheScreen();
  });

  test('removes that plan on Undo', async () => {
    const device = await createDevice();
    await renderApp(device, `/best-times?${SPOT_QUERY}`);

    await planBestWindow();
    await pressButton('Undo');

    await expectPlans(device, []);
  });

  test('ranks only Saturday and Sunday for the weekend', async () => {
    await renderApp(await createDevice(), `/best-times?${SPOT_QUERY}`);

    await pressButton('Weekend');

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Plan (Sat|Sun) / })).toHaveLength(4),
    );
  });

  test('says why the chosen day has no window', async () => {
    const advisories = createFixedProvider([{ id: '1', event: 'Gale Warning', description: '' }]);
    await renderApp(await createDevice({ advisories }), `/best-times?${SPOT_QUERY}`);

    await pressButton('Sun');

    await screen.findByText('No window on Sun');
    expect(await screen.findByText('24 hours under an advisory')).toBeOnTheScreen();
  });

  test('suggests a spot name when planning a window at an unsaved point', async () => {
    await renderApp(await createDevice(), `/best-times?${POINT_QUERY}`);

    await planBestWindow();

    expect(await screen.findByLabelText('Spot name')).toHaveDisplayValue(/nm W of Egmont Key/);
    expect(screen.getByLabelText('Conditions notes')).toHaveDisplayValue(/8 kt, gusts 11/);
  });

  test('says why no window fits newly saved limits', async () => {
    const device = await createDevice();
    await renderApp(device, `/best-times?${SPOT_QUERY}`);

    await pressButton('Edit Limits');
    await fillField('Wind', '5');
    await pressButton('Save');

    expect(await screen.findByText('158 hours over your limits (wind)')).toBeOnTheScreen();
    expect(getProfile(device.store).maxWindKt).toBe(5);
  });

  test('recommends nothing under an advisory', async () => {
    const advisories = createFixedProvider([{ id: '1', event: 'Gale Warning', description: '' }]);
    await renderApp(await createDevice({ advisories }), `/best-times?${SPOT_QUERY}`);

    expect(await screen.findByText('158 hours under an advisory')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: PLAN_WINDOW_LABEL })).toEqual([]);
  });

  test.each(['advisories', 'marineForecast'])(
    'marks every window as unchecked when the %s provider fails',
    async (type) => {
      await renderApp(await createDevice({ [type]: failingProvider }), `/best-times?${SPOT_QUERY}`);

      await screen.findByText('Advisories unavailable');
      const windowButtons = await findWindowButtons();

      expect(screen.getAllByText('Advisories not checked')).toHaveLength(windowButtons.length);
    },
  );

  test('asks to reconnect when offline with no saved forecast', async () => {
    const device = await createDevice();
    device.services.network.setState('offline');
    await renderApp(device, `/best-times?${SPOT_QUERY}`);

    expect(await screen.findByText('Reconnect to load the forecast.')).toBeOnTheScreen();
  });

  test('says that a point on land has no marine data', async () => {
    await renderApp(await createDevice(), '/best-times?lat=39.7&lon=-105');

    expect(await screen.findByText('No marine data at this point')).toBeOnTheScreen();
  });
});
