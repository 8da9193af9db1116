import { HOUR_MS } from '@domain/durations';
import { formatDuration } from '@domain/time/timeText';
import { LIMITS } from '@tests/support/forecastHours';
import { createAssessor } from '@/planner/forecast/assessment';
import { formatRelativeDirection } from '@/planner/forecast/forecastText';
import {
  calculateFuelPlan,
  calculateRoundTripNm,
  calculateRunningTimeMs,
  createItinerary,
  doesLegCrossLand,
  listLegs,
} from '@/planner/runs/itinerary';
import { formatDaylight, formatPartTimes } from '@/planner/runs/runText';
import {
  buildAdvisory,
  CANYON_RUN,
  COASTAL_ZONE_ID,
  createScenarioLookup,
  FRONT,
  getJanuaryMs,
  NOW_MS,
  OFFSHORE_ZONE_ID,
} from '../plannerConditions';

function listParts(run) {
  const { out, fishing, home } = createItinerary(run);
  return [out, fishing, home];
}

function listPartTimes(run) {
  return listParts(run).map((part) => formatPartTimes(part, 'America/New_York'));
}

/** Returns the assessments of Out, Fishing and Home. */
function assessParts(scenario, run = CANYON_RUN) {
  const assessVisits = createAssessor(
    createScenarioLookup(scenario),
    LIMITS,
    scenario.nowMs ?? NOW_MS,
  );
  return listParts(run).map(({ visits }) => assessVisits(visits));
}

function listStatuses(scenario, run?) {
  return assessParts(scenario, run).map((assessment) => assessment?.status);
}

describe('183 nm at 28 kt and 0.9 nm/gal', () => {
  test('takes 6 h 32 min', () => {
    expect(calculateRoundTripNm(CANYON_RUN)).toBeCloseTo(183, 1);
    expect(formatDuration(calculateRunningTimeMs(CANYON_RUN))).toBe('6 h 32 min');
  });

  test('leaves the rest of the run for fishing', () => {
    expect(listPartTimes(CANYON_RUN)).toEqual([
      'Sat 5:00 am – 8:16 am',
      'Sat 8:16 am – 2:43 pm',
      'Sat 2:43 pm – 6:00 pm',
    ]);
  });

  test('burns 203 gal before fuel for fishing', () => {
    expect(calculateFuelPlan(CANYON_RUN).totalGal).toBeCloseTo(203.3, 1);
  });

  test.each([
    [0, 306, 'keepsReserve'],
    [0, 304, 'usesReserve'],
    [30, 306, 'usesReserve'],
    [30, 233, 'exceedsTank'],
  ])(
    'with %d gal for fishing and a tank of %d gal is %s',
    (fishingFuelGal, capacityGal, expected) => {
      const { tank } = calculateFuelPlan({ ...CANYON_RUN, fishingFuelGal }, capacityGal);
      expect(tank.status).toBe(expected);
    },
  );
});

test('a waypoint 30 nm to the side of the midpoint makes the round trip 219 nm', () => {
  const waypoints = [{ lat: 39.839, lon: -72.35 }];
  expect(calculateRoundTripNm({ ...CANYON_RUN, waypoints })).toBeCloseTo(219, 0);
});

describe('a front that reaches the coast at 4 pm', () => {
  const getValues = ({ timeMs, lat }) =>
    timeMs >= getJanuaryMs('09T16:00') && lat >= 40.25 && FRONT;

  test('puts only the run home over the limits', () => {
    expect(listStatuses({ getValues })).toEqual(['withinLimits', 'withinLimits', 'overLimit']);
  });

  test('gives the run home its wind and waves', () => {
    const [, , home] = assessParts({ getValues });
    expect(home.weather).toMatchObject({
      windKt: expect.closeTo(25),
      gustKt: expect.closeTo(32),
      waveHeightFt: expect.closeTo(7),
    });
  });
});

test.each([
  ['at the coast while the boat is offshore', '09T10:00', (lat) => lat >= 40.25],
  ['at the canyon after the boat has left it', '09T19:00', (lat) => lat <= 39.25],
])('a squall %s affects no part', (_, timeText, isAffected) => {
  const getValues = ({ timeMs, lat }) =>
    timeMs === getJanuaryMs(timeText) && isAffected(lat) && FRONT;
  expect(listStatuses({ getValues })).toEqual(Array(3).fill('withinLimits'));
});

test('thunder halfway along the path concerns Out and Home, not Fishing', () => {
  const parts = assessParts({ getValues: ({ lat }) => lat === 39.75 && { thunderSignal: 1 } });
  expect(parts.map(({ weather }) => weather.isThunderPossible)).toEqual([true, false, true]);
});

test('waves from the south are on the bow going out and on the stern coming home', () => {
  const directions = assessParts({}).map(({ weather, waveHeadingDeg }) =>
    formatRelativeDirection(weather.waveFromDeg, waveHeadingDeg),
  );
  expect(directions).toEqual(['on the bow', undefined, 'on the stern']);
});

test.each([
  [350, 20, 'on the bow'],
  [270, 0, 'on the beam'],
  [10, 200, 'on the stern'],
])('waves from %d° on a heading of %d° are %s', (fromDeg, headingDeg, expected) => {
  expect(formatRelativeDirection(fromDeg, headingDeg)).toBe(expected);
});

test('the waves meet the heading in open water, not that in the bay', () => {
  const range = { startMs: CANYON_RUN.departAt, endMs: CANYON_RUN.departAt + HOUR_MS };
  const { waveHeadingDeg } = createAssessor(
    createScenarioLookup(),
    LIMITS,
    NOW_MS,
  )([
    { ...range, site: { lat: 27.95, lon: -82.63 }, headingDeg: 170 },
    { ...range, site: { lat: 27.6, lon: -82.9 }, headingDeg: 270 },
  ]);
  expect(waveHeadingDeg).toBe(270);
});

test('a part in which the forecast ends is not within limits', () => {
  // The last step is at 4 pm on Saturday.
  expect(listStatuses({ hourCount: 54 })).toEqual(['withinLimits', 'withinLimits', 'noForecast']);
});

test('a part that has ended is not assessed', () => {
  const statuses = listStatuses({ nowMs: getJanuaryMs('09T12:00') });
  expect(statuses).toEqual([undefined, 'withinLimits', 'withinLimits']);
});

describe('a run across midnight and the start of daylight time', () => {
  const run = {
    ...CANYON_RUN,
    departAt: Date.parse('2027-03-13T23:00-05:00'),
    returnAt: Date.parse('2027-03-14T12:00-04:00'),
  };

  test('arrives 4 h 16 min later by the clock', () => {
    expect(listPartTimes(run)).toEqual([
      'Sat 11:00 pm – Sun 3:16 am',
      'Sun 3:16 am – 8:43 am',
      'Sun 8:43 am – 12:00 pm',
    ]);
  });

  test('meets the wind of the elapsed time', () => {
    const nowMs = run.departAt - HOUR_MS;
    const getValues = ({ timeMs }) => ({ windEastKt: (timeMs - nowMs) / HOUR_MS });
    const windsKt = assessParts({ nowMs, getValues }, run).map(({ weather }) => weather.windKt);
    expect(windsKt).toEqual([4.27, 9.73, 13].map((windKt) => expect.closeTo(windKt)));
  });
});

describe('a run across two marine zones', () => {
  test.each([
    [OFFSHORE_ZONE_ID, '09T13:00', '10T00:00', ['withinLimits', 'advisory', 'advisory']],
    [COASTAL_ZONE_ID, '09T13:00', '10T00:00', ['withinLimits', 'withinLimits', 'advisory']],
    [COASTAL_ZONE_ID, '09T07:00', '09T16:00', ['withinLimits', 'withinLimits', 'withinLimits']],
    [OFFSHORE_ZONE_ID, '09T00:00', '09T06:00', ['withinLimits', 'withinLimits', 'withinLimits']],
  ])('with an advisory in %s from %s to %s is %j', (zoneId, onsetText, endText, expected) => {
    const advisory = buildAdvisory({
      onsetMs: getJanuaryMs(onsetText),
      endMs: getJanuaryMs(endText),
    });
    expect(listStatuses({ advisories: { [zoneId]: [advisory] } })).toEqual(expected);
  });

  test('has unchecked advisories wherever one zone’s list is missing', () => {
    const getEntry = createScenarioLookup();
    const getSavedEntry = (key) => (key.zoneId === COASTAL_ZONE_ID ? undefined : getEntry(key));
    const assessVisits = createAssessor(getSavedEntry, LIMITS, NOW_MS);

    const results = listParts(CANYON_RUN).map(
      ({ visits }) => assessVisits(visits).areAdvisoriesKnown,
    );

    expect(results).toEqual([false, true, false]);
  });
});

// In New York on 9 January, the sun rises at 7:20 am and sets at 4:46 pm.
test.each([
  ['09T03:00', /^in the dark$/],
  ['09T06:45', /^3[4-6] min before sunrise$/],
  ['09T12:00', /^in daylight$/],
  ['09T18:00', /^1 h 1[3-5] min after sunset$/],
])('an arrival at %s is %s', (timeText, expected) => {
  expect(formatDaylight({ lat: 40.71, lon: -74.01 }, getJanuaryMs(timeText))).toMatch(expected);
});

test.each([
  ['across the Pinellas peninsula', { lat: 27.7695, lon: -82.6205 }, true],
  ['from the beach at Pass-a-Grille', { lat: 27.69, lon: -82.7378 }, false],
])('a leg to the Gulf %s: crossing land', (_, dock, expected) => {
  const [leg] = listLegs([dock, { lat: 27.73, lon: -82.96 }]);
  expect(doesLegCrossLand(leg)).toBe(expected);
});
