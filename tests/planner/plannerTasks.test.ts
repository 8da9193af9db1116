import { restartDevice } from '@dev/devices/fakeDevice';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { isInBounds } from '@domain/geo';
import { createFixedProvider, rejectFetch } from '@tests/support/fixedProviders';
import {
  buildFloatPlanFields,
  buildPlanFields,
  buildSpotFields,
} from '@tests/support/recordFields';
import { waitUntil } from '@tests/support/waitUntil';
import { getAreaStatus } from '@/offline-areas/areaStatus';
import { attemptAreaDownloads } from '@/offline-areas/download/startAreaDownloads';
import { getAreas } from '@/offline-areas/offlineAreas';
import { updateLimitNotices } from '@/planner/limitNotices';
import { defineRefreshTask, startPlannerTasks } from '@/planner/plannerTasks';
import { downloadRunArea, refreshRunAreas } from '@/planner/runs/runAreas';
import { createAppStore } from '@/store/appStore';
import { deleteRecord, getRecord, saveRecord, updateRecord } from '@/store/records';
import { closeSession } from '@/store/session';
import {
  buildAdvisory,
  CANYON_RUN,
  COASTAL_ZONE_ID,
  createScenarioDevice,
  FRONT,
  getJanuaryMs,
  NOW_MS,
} from './plannerConditions';

// Sample predictions for an area's stations would take most of the time of these tests.
const EMPTY_STATION_PROVIDERS = {
  tideExtremes: createFixedProvider([]),
  tideCurve: createFixedProvider({ startMs: 0, stepMs: HOUR_MS, heightsFt: [0, 0] }),
  currentEvents: createFixedProvider([]),
  buoys: createFixedProvider([]),
};

let scenario;
let device;
let notifications;
let stopTasks;

beforeEach(async () => {
  scenario = {};
  device = await createScenarioDevice(scenario, EMPTY_STATION_PROVIDERS);
  ({ notifications } = device.services);
  stopTasks = () => {};
});

afterEach(() => stopTasks());

function saveRun(overrides = {}) {
  return saveRecord(device.store, 'runs', 'run-1', { ...CANYON_RUN, ...overrides });
}

async function saveMorningPlan() {
  const window = { windowStartMinute: 6 * 60, windowEndMinute: 9 * 60 };
  const plan = buildPlanFields({ date: '2027-01-09', spotId: 'spot-1', ...window });
  await saveRecord(
    device.store,
    'spots',
    'spot-1',
    buildSpotFields({ name: 'Ledge', lat: 27.6, lon: -82.9 }),
  );
  await saveRecord(device.store, 'plans', 'plan-1', plan);
}

async function saveRunWithArea(overrides?) {
  await saveRun(overrides);
  await downloadRunArea(device.store, getRecord(device.store, 'runs', 'run-1'));
  await attemptAreaDownloads(device.store);
}

/** Lets the saved forecast become outdated, and changes the next one. */
function issueForecast(changes = {}) {
  Object.assign(scenario, changes);
  device.services.clock.advanceTime(6 * HOUR_MS);
}

function checkLimits() {
  return updateLimitNotices(device.store, device.store.scope.signal);
}

describe('the notice of a plan outside the limits', () => {
  test('comes once when its forecast worsens', async () => {
    await saveMorningPlan();
    await checkLimits();

    issueForecast({ getValues: () => FRONT });
    await checkLimits();
    await checkLimits();

    expect(notifications.delivered).toMatchObject([
      {
        title: 'Now outside your limits: Sat at Ledge',
        body: 'Wind N 25 kt, gusts 32. Waves 7.0 ft at 6 s.',
        href: '/plans/edit?id=plan-1',
      },
    ]);
  });

  test('does not come for weather after its window', async () => {
    await saveMorningPlan();
    await checkLimits();

    issueForecast({ getValues: ({ timeMs }) => timeMs >= getJanuaryMs('09T13:00') && FRONT });
    await checkLimits();

    expect(notifications.delivered).toEqual([]);
  });

  test('does not come for a plan that was saved outside them', async () => {
    issueForecast({ getValues: () => FRONT });
    await saveMorningPlan();

    await checkLimits();

    expect(notifications.delivered).toEqual([]);
  });

  test('comes when a rough forecast first reaches a distant run', async () => {
    await saveRun({ departAt: NOW_MS + 7.1 * DAY_MS, returnAt: NOW_MS + 7.5 * DAY_MS });
    await checkLimits();

    issueForecast({ getValues: () => FRONT });
    await checkLimits();

    expect(notifications.delivered).toHaveLength(1);
  });

  test('names a new advisory on the path of a run', async () => {
    await saveRun();
    await checkLimits();

    issueForecast({ advisories: { [COASTAL_ZONE_ID]: [buildAdvisory()] } });
    await checkLimits();

    expect(notifications.delivered).toMatchObject([
      { body: expect.stringMatching(/^Small Craft Advisory\. /) },
    ]);
  });

  test('does not come when the forecast is unavailable', async () => {
    device = await createScenarioDevice({}, { tile: rejectFetch });
    await saveRun();

    await checkLimits();
    await checkLimits();

    expect(device.services.notifications.delivered).toEqual([]);
  });
});

describe('the check-in reminder', () => {
  beforeEach(async () => {
    await saveRun();
    const floatPlan = buildFloatPlanFields({ checkInAt: CANYON_RUN.returnAt });
    await saveRecord(device.store, 'floatPlans', 'run-1', floatPlan);
    device.services.network.setState('hanging');
    stopTasks = startPlannerTasks(device.store);
    await waitUntil(() => notifications.scheduled.size > 0);
  });

  test('is scheduled for the return time without waiting for the network', () => {
    expect([...notifications.scheduled.values()]).toMatchObject([
      {
        title: 'Time to check in',
        timeMs: getJanuaryMs('09T18:00'),
        href: '/runs/detail?id=run-1',
      },
    ]);
  });

  test.each([
    [
      'checking in',
      (store) => updateRecord(store, 'floatPlans', 'run-1', { checkInAt: undefined }),
    ],
    ['deleting the run', (store) => deleteRecord(store, 'runs', 'run-1')],
  ])('is cancelled by %s', async (_, closeFloatPlan) => {
    await closeFloatPlan(device.store);

    await waitUntil(() => notifications.scheduled.size === 0);
    expect(notifications.delivered).toEqual([]);
  });
});

describe('the offline area of a run', () => {
  async function refreshArea() {
    await refreshRunAreas(device.store, device.store.scope.signal);
    return getAreas(device.store)[0];
  }

  test.each([
    ['downloading', 'six hours later', 6, {}],
    ['complete', 'two hours later', 2, {}],
    ['complete', 'after the run', 60, {}],
    [
      'complete',
      'weeks before the run',
      6,
      { departAt: getJanuaryMs('30T05:00'), returnAt: getJanuaryMs('30T18:00') },
    ],
  ])('is %s %s', async (expectedStatus, _, hourCount, times) => {
    await saveRunWithArea(times);
    device.services.clock.advanceTime(hourCount * HOUR_MS);

    expect(getAreaStatus(await refreshArea())).toBe(expectedStatus);
  });

  test('stays complete with no signal', async () => {
    await saveRunWithArea();
    issueForecast();
    device.services.network.setState('offline');

    expect(getAreaStatus(await refreshArea())).toBe('complete');
  });

  test('follows a new destination', async () => {
    await saveRunWithArea();
    await updateRecord(device.store, 'runs', 'run-1', {
      destinationLat: 39.6,
      destinationLon: -72,
    });

    const area = await refreshArea();

    expect(isInBounds({ lat: 39.6, lon: -72 }, area.bounds)).toBe(true);
    expect(getAreaStatus(area)).toBe('downloading');
  });
});

describe('the background task', () => {
  /** Runs the app until it has registered the task, and then launches it with no screen. */
  async function relaunchInBackground() {
    const stopAppTasks = startPlannerTasks(device.store);
    await checkLimits();
    stopAppTasks();
    device.store = createAppStore(device.services);
    defineRefreshTask(device.store);
  }

  test('refreshes the area of an upcoming run', async () => {
    await saveRunWithArea();
    await relaunchInBackground();
    issueForecast();

    await device.services.backgroundRefresh.triggerTask();

    await restartDevice(device);
    const [area] = getAreas(device.store);
    expect([getAreaStatus(area), area.fetchedAt]).toEqual(['complete', NOW_MS + 6 * HOUR_MS]);
  });

  test('gives notice of a run outside the limits', async () => {
    await saveRun();
    await relaunchInBackground();
    issueForecast({ getValues: () => FRONT });

    await device.services.backgroundRefresh.triggerTask();

    expect(notifications.delivered).toMatchObject([
      { title: 'Now outside your limits: Sat run to The Canyon' },
    ]);
  });

  test.each([
    ['the last run has ended', () => device.services.clock.advanceTime(3 * DAY_MS)],
    ['the user has signed out', () => closeSession(device.store)],
  ])('unregisters itself once %s', async (_, endPlanning) => {
    const { backgroundRefresh } = device.services;
    await saveRun();
    await relaunchInBackground();
    await endPlanning();
    expect(backgroundRefresh.isRegistered()).toBe(true);

    await backgroundRefresh.triggerTask();

    expect(backgroundRefresh.isRegistered()).toBe(false);
  });
});
