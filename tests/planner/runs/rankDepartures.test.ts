import { LIMITS } from '@tests/support/forecastHours';
import { createAssessor } from '@/planner/forecast/assessment';
import { rankDepartures } from '@/planner/runs/rankDepartures';
import { formatWeekdayAndTime } from '@/planner/runs/runText';
import {
  CANYON_RUN,
  createScenarioLookup,
  FRONT,
  getJanuaryMs,
  NOW_MS,
} from '../plannerConditions';

const OVERNIGHT_RUN = {
  ...CANYON_RUN,
  departAt: getJanuaryMs('09T14:00'),
  returnAt: getJanuaryMs('10T12:00'),
};

const FLAT_CALM = { windEastKt: 2, gustKt: 3, waveHeightFt: 0.4 };

function rankStartTimes(scenario) {
  const nowMs = scenario.nowMs ?? NOW_MS;
  const assessVisits = createAssessor(createScenarioLookup(scenario), LIMITS, nowMs);
  const { ranked, rejected } = rankDepartures(OVERNIGHT_RUN, {
    assessVisits,
    limits: LIMITS,
    nowMs,
  });
  const formatStart = ({ departAt }) => formatWeekdayAndTime(departAt, 'America/New_York');
  return { ranked: ranked.map(formatStart), rejected: rejected.map(formatStart) };
}

function isBetween(timeMs, startText, endText) {
  return timeMs >= getJanuaryMs(startText) && timeMs <= getJanuaryMs(endText);
}

test('the departure that is calmest from dock to dock comes first', () => {
  const getValues = ({ timeMs }) => isBetween(timeMs, '11T13:00', '12T13:00') && FLAT_CALM;
  expect(rankStartTimes({ getValues }).ranked[0]).toBe('Mon 2:00 pm');
});

test('a calm afternoon is rejected if the night after it is rough', () => {
  const getValues = ({ timeMs }) => timeMs === getJanuaryMs('12T04:00') && FRONT;
  expect(rankStartTimes({ getValues }).rejected).toEqual(['Mon 2:00 pm']);
});

test('a departure moves earlier to get home ahead of a front', () => {
  const getValues = ({ timeMs }) => timeMs >= getJanuaryMs('10T13:00') && FRONT;
  expect(rankStartTimes({ getValues }).ranked).toEqual([
    'Thu 2:00 pm',
    'Fri 2:00 pm',
    'Sat 12:00 pm',
  ]);
});

test('the calmest departure comes last if it has thunder', () => {
  const getValues = ({ timeMs }) => ({
    ...(isBetween(timeMs, '11T13:00', '12T13:00') && FLAT_CALM),
    thunderSignal: timeMs === getJanuaryMs('12T01:00') ? 1 : 0,
  });
  expect(rankStartTimes({ getValues }).ranked.at(-1)).toBe('Mon 2:00 pm');
});

test('a run that returns after the forecast ends is rejected', () => {
  // The last step is at 10 pm on Tuesday.
  expect(rankStartTimes({ hourCount: 132 }).rejected).toEqual(['Tue 2:00 pm', 'Wed 2:00 pm']);
});

test('no departure is in the past', () => {
  expect(rankStartTimes({ nowMs: getJanuaryMs('07T15:30') }).ranked).toContain('Thu 4:00 pm');
});

test('departures keep their clock time after a clock change', () => {
  const { ranked } = rankStartTimes({ nowMs: Date.parse('2027-03-12T10:00-05:00') });
  expect(ranked.slice(0, 4)).toEqual(['Fri 2:00 pm', 'Sat 2:00 pm', 'Sun 2:00 pm', 'Mon 2:00 pm']);
});
