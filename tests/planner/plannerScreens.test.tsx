import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@domain/durations';
import { rejectFetch } from '@tests/support/fixedProviders';
import {
  buildBoatFields,
  buildCatchConditionsFields,
  buildCatchFields,
  buildFloatPlanFields,
  buildPlanFields,
  buildSpotFields,
} from '@tests/support/recordFields';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  restartApp,
} from '@tests/support/renderApp';
import { getSnapshotId } from '@/catches/snapshots/snapshotLookup';
import { getAreas } from '@/offline-areas/offlineAreas';
import { subscribeToEvent } from '@/store/events';
import { getProfile, updateProfile } from '@/store/profile';
import { deleteRecord, getRecords, saveRecord } from '@/store/records';
import {
  buildAdvisory,
  CANYON_RUN,
  createScenarioDevice,
  FRONT,
  getJanuaryMs,
  NOW_MS,
} from './plannerConditions';

const POSITION = { lat: 27.6, lon: -82.9 };
const POINT_QUERY = 'lat=27.6&lon=-82.9';
const SPOT_QUERY = `${POINT_QUERY}&spotId=spot-1`;
const PLAN_WINDOW_LABEL = /^Plan \w{3} \d/;

const MORNING_WINDOW = { windowStartMinute: 6 * 60, windowEndMinute: 9 * 60 };
const ADVISORY_SCENARIO = { advisories: { GMZ853: [buildAdvisory()] } };

/** Returns a device with one spot. By default the week is calm and has no advisories. */
async function createDevice(scenario?, providers?) {
  const device = await createScenarioDevice(scenario, providers);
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
    await savePlan(device, { date: '2027-01-06' });
    await renderApp(device, '/plans');

    await pressButton('Pending');
    await pressDialogButton('No luck');

    await expectPlans(device, [{ outcome: 'fail' }]);
  });

  test('shows a moved plan the forecast of its new day, in the present units', async () => {
    const device = await createDevice({
      getValues: ({ timeMs }) => timeMs > getJanuaryMs('12T00:00') && FRONT,
    });
    await savePlan(device, MORNING_WINDOW);
    await updateProfile(device.store, { units: 'metric' });
    await renderApp(device, '/plans/edit?id=plan-1');
    await screen.findByLabelText('Waves: 0.3 m at 6 s');

    fireEvent(screen.getByLabelText('Date'), 'change', getJanuaryMs('13T12:00'));

    await screen.findByRole('heading', { name: 'Forecast for Wed 6–9 am' });
    expect(screen.getByLabelText('Waves: 2.1 m at 6 s')).toBeOnTheScreen();
  });

  test('saves the time of a plan', async () => {
    const device = await createDevice();
    await savePlan(device, { spotId: undefined });
    await renderApp(device, '/plans/edit?id=plan-1');

    await pressButton('Add Time');
    fireEvent(await screen.findByLabelText('End time'), 'change', 9.5 * HOUR_MS);
    await pressButton('Save');

    await expectPlans(device, [{ windowStartMinute: 360, windowEndMinute: 570 }]);
  });

  test('marks a plan in the list that is over the limits', async () => {
    const device = await createDevice({ getValues: () => ({ waveHeightFt: 5 }) });
    await savePlan(device);
    await renderApp(device, '/plans');

    expect(await screen.findByText('Over your limits: waves')).toBeOnTheScreen();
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

  test('copies the spot that was saved after the catch', async () => {
    const device = await createDevice();
    await saveRecord(
      device.store,
      'catches',
      'catch-1',
      buildCatchFields({ bait: 'Crab', technique: 'Jig', ...POSITION }),
    );
    await renderApp(device, '/plans/edit');

    await pressButton(/Copy from catch/);
    await pressButton(/Crab · Jig/);
    await pressButton('Save');

    await expectPlans(device, [{ spotId: 'spot-1' }]);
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
    const device = await createScenarioDevice();
    await renderApp(device, `/plans/edit?${POINT_QUERY}`);

    await fillField('Spot name', 'Hard Bottom');
    await pressButton('Save');
    await screen.findByText('Added to your Planner');

    const spot = getRecords(device.store, 'spots').find(({ name }) => name === 'Hard Bottom');
    expect(spot).toMatchObject(POSITION);
    await expectPlans(device, [{ spotId: spot.id }]);
  });

  test('creates the new spot once when a failed save is retried', async () => {
    const device = await createScenarioDevice();
    await renderApp(device, `/plans/edit?${POINT_QUERY}`);
    await screen.findByLabelText('Spot name');
    const unsubscribe = subscribeToEvent(device.store, 'spots', () =>
      device.services.storage.setFull(true),
    );

    await pressButton('Save');
    await screen.findByText('Couldn’t save');
    unsubscribe();
    device.services.storage.setFull(false);
    await pressButton('Save');

    await expectPlans(device, [{ outcome: 'pending' }]);
    expect(getRecords(device.store, 'spots')).toHaveLength(1);
  });

  test('adds no spot for a plan at a saved spot', async () => {
    const device = await createDevice();
    await renderApp(device, `/plans/edit?${SPOT_QUERY}`);

    await pressButton('Save');

    await expectPlans(device, [{ spotId: 'spot-1' }]);
    expect(getRecords(device.store, 'spots')).toHaveLength(1);
  });
});

describe('the grid', () => {
  const SATURDAY_LABEL =
    /^Ledge, Sat: within your limits; wind W 8 kt; waves 1.0 ft at 6 s; (high|low) tide .*; best (.*)$/;

  test('opens a day in Best Times, which ranks the same window first', async () => {
    await renderApp(await createDevice(), '/plans');
    const cell = await screen.findByLabelText(SATURDAY_LABEL);
    const [, , windowText] = cell.props.accessibilityLabel.match(SATURDAY_LABEL);

    fireEvent.press(cell);

    expect((await findWindowButtons())[0]).toHaveAccessibleName(`Plan Sat ${windowText}`);
  });

  test('compares the nearest spots until one is a favorite', async () => {
    const device = await createDevice();
    await saveRecord(device.store, 'spots', 'spot-2', buildSpotFields({ name: 'Reef' }));
    await renderApp(device, '/plans');
    await screen.findByLabelText(/^Reef, Sat/);

    await pressButton('Choose');
    await pressButton('Add Ledge to favorites');
    await screen.findByLabelText('Remove Ledge from favorites');
    await pressButton('Close');

    await screen.findByText('Favorite spots');
    expect(screen.queryByLabelText(/^Reef, Sat/)).toBeNull();
  });

  test('works offline on the saved forecast', async () => {
    const device = await createDevice();
    await renderApp(device, '/plans');
    await screen.findByLabelText(SATURDAY_LABEL);

    device.services.network.setState('offline');
    device.services.clock.advanceTime(20 * HOUR_MS);
    await restartApp(device, '/plans');

    await screen.findByLabelText(SATURDAY_LABEL);
    expect(await screen.findByText(/^Offline · Updated 20 h ago/)).toBeOnTheScreen();
  });
});

describe('Best Times', () => {
  test('opens from the Planner for a chosen spot', async () => {
    await renderApp(await createDevice(), '/plans');

    await pressButton('Best Times');
    await pressButton('Ledge');

    const dayLabel = 'Sat: 24 hours within your limits; wind W 8 kt, gusts 11; waves 1.0 ft at 6 s';
    expect(await screen.findByRole('img', { name: dayLabel })).toBeOnTheScreen();
  });

  test('opens from the Planner for the center of the map', async () => {
    await renderApp(await createDevice(), '/best-times/spots');

    await pressButton(/Center of the map/);

    await waitFor(() => expect(screen.queryByText(/^Open a spot/)).not.toBeOnTheScreen());
    expect(screen.getByText('Best Times')).toBeOnTheScreen();
  });

  test('turns a window into a plan with one tap', async () => {
    const device = await createDevice();
    await renderApp(device, `/best-times?${SPOT_QUERY}`);

    await planBestWindow();

    await screen.findByText('Planned');
    const [plan] = getRecords(device.store, 'plans');
    expect(plan).toMatchObject({ spotId: 'spot-1', windowEndMinute: plan.windowStartMinute + 180 });
    expect(plan.conditionsNote).toBeUndefined();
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
    await renderApp(await createDevice(ADVISORY_SCENARIO), `/best-times?${SPOT_QUERY}`);

    await pressButton('Sun');

    await screen.findByText('Best windows on Sun');
    expect(await screen.findByText('24 hours under an advisory')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: PLAN_WINDOW_LABEL })).toEqual([]);
  });

  test('makes one spot for two windows at an unsaved point', async () => {
    const device = await createScenarioDevice();
    await renderApp(device, `/best-times?${POINT_QUERY}`);

    await planBestWindow();
    await pressButton('Save');
    await screen.findByText('Planned');
    await planBestWindow();

    const [spot, ...otherSpots] = getRecords(device.store, 'spots');
    await expectPlans(device, [{ spotId: spot.id }, { spotId: spot.id }]);
    expect(otherSpots).toEqual([]);
  });

  test('says that it ignores the waves in sheltered water', async () => {
    const device = await createDevice({ getValues: () => ({ waveHeightFt: 6 }) });
    await renderApp(device, '/best-times?lat=27.95&lon=-82.63');

    expect(await findWindowButtons()).toHaveLength(4);
    expect(screen.getByText(/^Sheltered water: judged on wind and gusts/)).toBeOnTheScreen();
  });

  test('refuses a gust limit below the wind limit', async () => {
    const device = await createDevice();
    await renderApp(device, '/best-times/limits');

    await fillField('Wind', '25');
    await pressButton('Save');

    await screen.findByText('Your gust limit can’t be below your wind limit');
    expect(getProfile(device.store).maxWindKt).toBe(15);
  });

  test('says why no window fits newly saved limits', async () => {
    const device = await createDevice();
    await renderApp(device, `/best-times?${SPOT_QUERY}`);

    await pressButton(/Your limits/);
    await fillField('Wind', '5');
    await pressButton('Save');

    expect(await screen.findByText('158 hours over your limits (wind)')).toBeOnTheScreen();
    expect(getProfile(device.store).maxWindKt).toBe(5);
  });

  test.each(['advisories', 'marineForecast'])(
    'marks every window as unchecked when the %s provider fails',
    async (type) => {
      await renderApp(await createDevice({}, { [type]: rejectFetch }), `/best-times?${SPOT_QUERY}`);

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

describe('a run', () => {
  const RUN_URL = '/runs/detail?id=run-1';

  /** Without `scenario` the device is offline, which spares the test the forecast of the route. */
  async function createRunDevice(scenario?) {
    const device = await createDevice(scenario);
    if (!scenario) device.services.network.setState('offline');
    const boat = buildBoatFields({ registration: 'NY 0000 ZZ', fuelCapacityGal: 300 });
    await saveRecord(device.store, 'boats', 'boat-1', boat);
    await saveRecord(device.store, 'runs', 'run-1', { ...CANYON_RUN, boatId: 'boat-1' });
    return device;
  }

  async function pickCoordinates(text) {
    await fillField('Coordinates', text);
    await pressButton('Done');
  }

  async function sendFloatPlan() {
    await pressButton(/Send Float Plan/);
    await fillField('Skipper', 'Test Skipper');
    await fillField('People aboard', '3');
    await pressButton('Send');
  }

  test('is planned from a dock, through a waypoint, to a spot', async () => {
    const device = await createDevice();
    await renderApp(device, `/runs/edit?${SPOT_QUERY}`);

    await pressButton(/^Dock/);
    await pressDialogButton('Pick on Map');
    await pickCoordinates('27.7695, -82.6205');
    await screen.findByText('Crosses land');
    await pressButton('Add waypoint');
    await pickCoordinates('27.6, -82.62');
    await fillField('Cruise speed', '22');
    await pressButton('Save');

    await screen.findByText('The whole run');
    expect(getRecords(device.store, 'runs')).toMatchObject([
      { dockLat: 27.7695, waypoints: [{ lat: 27.6, lon: -82.62 }], destinationName: 'Ledge' },
    ]);
  });

  test('names what is missing from an empty form', async () => {
    await renderApp(await createDevice(), '/runs/edit');

    await pressButton('Save');

    await screen.findByText('Choose the dock');
    expect(screen.getByText('Choose the destination')).toBeOnTheScreen();
  });

  test('keeps its duration when the day of departure changes', async () => {
    const device = await createRunDevice();
    await renderApp(device, '/runs/edit?id=run-1');

    fireEvent(await screen.findByLabelText('Leave date'), 'change', getJanuaryMs('12T05:00'));
    await pressButton('Save');

    await waitFor(() =>
      expect(getRecords(device.store, 'runs')).toMatchObject([
        { returnAt: getJanuaryMs('12T18:00') },
      ]),
    );
  });

  test('keeps its clock times when the dock moves to another time zone', async () => {
    const device = await createDevice();
    await renderApp(device, '/runs/edit?lat=29.8&lon=-86.5&date=2027-01-09');

    await pressButton(/^Dock/);
    await pressDialogButton('Pick on Map');
    await pickCoordinates('30.38, -86.51');
    await fillField('Cruise speed', '22');
    await pressButton('Save');

    await screen.findByText(/^Out · /);
    expect(getRecords(device.store, 'runs')).toMatchObject([
      {
        departAt: Date.parse('2027-01-09T06:00-06:00'),
        returnAt: Date.parse('2027-01-09T16:00-06:00'),
      },
    ]);
  });

  test('shows a front on the way home, also offline after a restart', async () => {
    const getValues = ({ timeMs, lat }) =>
      timeMs >= getJanuaryMs('09T16:00') && lat >= 40.25 && FRONT;
    const device = await createRunDevice({ getValues });
    await renderApp(device, RUN_URL);
    await screen.findByText('Home');

    device.services.network.setState('offline');
    await restartApp(device, RUN_URL);

    expect(await screen.findByLabelText('Waves: 7.0 ft at 6 s, on the bow')).toBeOnTheScreen();
  });

  test('shows its time and fuel with no forecast', async () => {
    await renderApp(await createRunDevice(), RUN_URL);

    await screen.findByText('Reconnect to load the forecast.');
    for (const text of ['6 h 32 min', 'Fuel: 203 gal', 'Uses your fuel reserve']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('moves to a ranked departure', async () => {
    const device = await createRunDevice({});
    await renderApp(device, '/runs/departures?id=run-1');

    await pressButton('Use Mon 3:00 am');

    const times = { departAt: getJanuaryMs('11T03:00'), returnAt: getJanuaryMs('11T16:00') };
    await waitFor(() => expect(getRecords(device.store, 'runs')).toMatchObject([times]));
  });

  test('saves its offline area with one tap', async () => {
    const device = await createRunDevice();
    device.services.network.setState('hanging');
    await renderApp(device, RUN_URL);

    await pressButton(/Save Offline Area/);

    await screen.findByText(/^Downloading/);
    expect(getAreas(device.store)).toMatchObject([{ name: 'Run to The Canyon', runId: 'run-1' }]);
  });

  test('shares its float plan and then asks for a check-in', async () => {
    const device = await createRunDevice();
    await renderApp(device, RUN_URL);

    await sendFloatPlan();

    await screen.findByText('Check in at Sat 6:00 pm');
    expect(device.services.sharing.sharedTexts).toEqual([
      expect.stringMatching(/Registration: NY 0000 ZZ.*PEOPLE ABOARD: 3/s),
    ]);
  });

  test('closes its float plan when the skipper checks in', async () => {
    const device = await createRunDevice();
    await saveRecord(
      device.store,
      'floatPlans',
      'run-1',
      buildFloatPlanFields({ checkInAt: NOW_MS }),
    );
    await renderApp(device, RUN_URL);

    await pressButton('I’ve Checked In');

    await waitFor(() =>
      expect(getRecords(device.store, 'floatPlans')[0].checkInAt).toBeUndefined(),
    );
  });

  test('starts a float plan from the last one, except for who is aboard', async () => {
    const device = await createRunDevice();
    await saveRecord(
      device.store,
      'floatPlans',
      'run-1',
      buildFloatPlanFields({ crew: 'Two adults' }),
    );
    await saveRecord(device.store, 'runs', 'run-2', CANYON_RUN);
    await renderApp(device, '/runs/float-plan?id=run-2');

    expect(await screen.findByLabelText('Skipper')).toHaveDisplayValue('Test Skipper');
    expect(screen.getByLabelText('Crew')).toHaveDisplayValue('');
  });

  test('opens one float plan for a double tap', async () => {
    await renderApp(await createRunDevice(), RUN_URL);
    const row = await screen.findByRole('button', { name: /Send Float Plan/ });

    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    expect(screen.getAllByText('Saltmark alerts nobody', { hidden: true }).length).toBe(1);
  });

  test('does not count a cancelled float plan as sent', async () => {
    const device = await createRunDevice();
    const shareText = jest.spyOn(device.services.sharing, 'shareText').mockResolvedValue(false);
    await renderApp(device, RUN_URL);

    await sendFloatPlan();

    await waitFor(() => expect(shareText).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Send', disabled: false });
    expect(getRecords(device.store, 'floatPlans')[0].checkInAt).toBeUndefined();
  });

  test('stores the crew that it sent, not that of a cancelled attempt', async () => {
    const device = await createRunDevice();
    const shareText = jest.spyOn(device.services.sharing, 'shareText').mockResolvedValueOnce(false);
    await renderApp(device, '/runs/float-plan?id=run-1');
    await fillField('Skipper', 'Test Skipper');
    await fillField('People aboard', '2');
    await fillField('Crew', 'One adult');
    await pressButton('Send');
    await waitFor(() => expect(shareText).toHaveBeenCalled());

    await fillField('Crew', '');
    await pressButton('Send');

    await waitFor(() => expect(device.services.sharing.sharedTexts).toHaveLength(1));
    expect(getRecords(device.store, 'floatPlans')[0].crew).toBeUndefined();
  });

  test('warns when it changes after its float plan was sent', async () => {
    await renderApp(await createRunDevice(), RUN_URL);
    await sendFloatPlan();

    await pressButton('Edit Run');
    fireEvent(await screen.findByLabelText('Back time'), 'change', getJanuaryMs('09T21:00'));
    await pressButton('Save');

    expect(await screen.findByText('Your float plan is out of date')).toBeOnTheScreen();
  });
});
