import { runStepsSync } from '@domain/steps';
import { getLocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import { LIMITS } from '@tests/support/forecastHours';
import { calculateSpotWeeks, listDatePages } from '@/planner/grid/spotWeeks';
import {
  buildAdvisory,
  createScenarioLookup,
  FRONT,
  getJanuaryMs,
  NOW_MS,
} from '../plannerConditions';

const GULF_SPOT = { id: 'gulf', name: 'Ledge', lat: 27.6, lon: -82.9 };
const BAY_SPOT = { id: 'bay', name: 'Flats', lat: 27.95, lon: -82.63 };

function calculateSaturday(scenario, spot = GULF_SPOT) {
  const getEntry = createScenarioLookup(scenario);
  const criteria = {
    getEntry,
    limits: LIMITS,
    logPatterns: [],
    today: '2027-01-07',
    nowMs: NOW_MS,
  };
  const weeks = runStepsSync(calculateSpotWeeks([spot], criteria));
  return weeks.get(spot.id).days.find(({ date }) => date === '2027-01-09');
}

function createFrontScenario(timeText) {
  return { getValues: ({ timeMs }) => timeMs >= getJanuaryMs(timeText) && FRONT };
}

test.each([
  ['calm weather', {}, 'withinLimits'],
  ['a front after dark', createFrontScenario('09T22:00'), 'withinLimits'],
  ['a front at midday', createFrontScenario('09T13:00'), 'caution'],
  ['a front before dawn', createFrontScenario('09T07:00'), 'overLimit'],
  ['thunder', { getValues: () => ({ thunderSignal: 1 }) }, 'caution'],
  ['fog', { getValues: () => ({ airVisibilityNm: 0.3 }) }, 'caution'],
  ['an advisory', { advisories: { GMZ853: [buildAdvisory()] } }, 'advisory'],
  ['no forecast', { hourCount: 24 }, 'noForecast'],
])('a day with %s has its status', (_, scenario, expectedStatus) => {
  expect(calculateSaturday(scenario).summary.status).toBe(expectedStatus);
});

test('a day with a front at midday shows the front’s wind, and a window before it', () => {
  const { weather, window } = calculateSaturday(createFrontScenario('09T13:00')).summary;
  expect(weather).toMatchObject({ windKt: expect.closeTo(25), windFromDeg: 0 });
  expect(window.endMs).toBeLessThanOrEqual(getJanuaryMs('09T11:00'));
});

test('a swell with light wind rules out the Gulf and not the bay', () => {
  const scenario = { getValues: () => ({ waveHeightFt: 6 }) };
  expect(calculateSaturday(scenario, GULF_SPOT).summary.exclusionText).toBe('Waves');
  expect(calculateSaturday(scenario, BAY_SPOT).summary.status).toBe('withinLimits');
});

test('a day has one of its own tides, with no download', () => {
  const { tide } = calculateSaturday({});
  expect(getLocalDate(tide.timeMs, 'America/New_York')).toBe('2027-01-09');
});

test.each([
  ['Thursday before sunset', '07T17:45', ['Thu Fri Sat Sun', 'Mon Tue Wed']],
  ['Thursday after sunset', '07T18:00', ['Fri Sat Sun Mon', 'Tue Wed']],
  ['Wednesday before sunrise', '06T04:00', ['Wed Thu Fri', 'Sat Sun Mon Tue']],
])('on %s (%s), the pages are %j', (_, timeText, expectedPages) => {
  const nowMs = getJanuaryMs(timeText);
  const pages = listDatePages([GULF_SPOT], getLocalDate(nowMs, 'America/New_York'), nowMs);
  expect(pages.map((dates) => dates.map(formatWeekday).join(' '))).toEqual(expectedPages);
});
