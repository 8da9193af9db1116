import { buildEntry } from '@tests/support/conditionsEntries';
import {
  listRemainingPeriods,
  parseHeadlineEndMs,
} from '@/conditions/calculations/forecastPeriods';

const TIME_ZONE = 'America/New_York';
const PERIOD_NAMES = ['TODAY', 'TONIGHT', 'FRI', 'FRI NIGHT', 'Saturday'];

/** January 7 is a Thursday. */
const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}-05:00`);

function listRemainingNames(names, dayAndTime) {
  const periods = names.map((name) => ({ name }));
  const entry = buildEntry({ periods }, { issuedAt: parseTime('07T03:30') });
  const time = { nowMs: parseTime(dayAndTime), timeZone: TIME_ZONE };
  return listRemainingPeriods(entry, time).map(({ name }) => name);
}

test.each([
  ['07T04:00', 'TODAY'],
  ['07T18:00', 'TONIGHT'],
  ['08T02:00', 'TONIGHT'],
  ['08T09:30', 'FRI'],
  ['09T02:00', 'FRI NIGHT'],
  ['09T07:00', 'Saturday'],
])('at %s, a Thursday forecast starts with %s', (time, expectedName) => {
  expect(listRemainingNames(PERIOD_NAMES, time)[0]).toBe(expectedName);
});

test.each(['09T18:00', '11T02:00', '14T12:00', '15T12:00'])(
  'at %s, no period remains, although weekdays recur',
  (time) => {
    expect(listRemainingNames([...PERIOD_NAMES, 'REMARKS'], time)).toEqual([]);
  },
);

test('the rest of the night in which a forecast is issued ends that morning', () => {
  expect(listRemainingNames(['REST OF TONIGHT', 'THU'], '07T06:00')).toEqual(['THU']);
});

test.each([
  ['SAT NIGHT AND SUN', '10T17:00'],
  ['MONDAY THROUGH WEDNESDAY', '13T17:00'],
])('%s lasts until %s', (name, time) => {
  expect(listRemainingNames(['TODAY', name], time)).toEqual([name]);
});

test('a period named for a holiday is not dropped before it has passed', () => {
  const names = ['TONIGHT', 'NEW YEARS DAY', 'FRI NIGHT'];

  expect(listRemainingNames(names, '08T12:00')).toEqual(['NEW YEARS DAY', 'FRI NIGHT']);
});

test.each([
  ['08T03:00', ['FORECAST']],
  ['08T04:00', []],
])('a forecast that names no day lasts for a day: at %s, %j remains', (time, expectedNames) => {
  expect(listRemainingNames(['FORECAST'], time)).toEqual(expectedNames);
});

describe('a headline issued on Thursday morning', () => {
  const parseEndMs = (text) => parseHeadlineEndMs(text, parseTime('07T03:30'), TIME_ZONE);

  test.each([
    ['IN EFFECT UNTIL 10 PM EST THIS EVENING', '07T22:00'],
    ['EXPIRES AT 5 AM EST THIS MORNING', '07T05:00'],
    ['IN EFFECT UNTIL 1230 PM CST FRIDAY', '08T13:30'],
    ['IN EFFECT UNTIL 7 PM EST /6 PM CST/ THIS EVENING', '07T19:00'],
    ['IN EFFECT UNTIL 1 AM EST TONIGHT', '08T01:00'],
    ['IN EFFECT FROM 1 PM FRIDAY TO 4 AM EST SATURDAY', '09T04:00'],
    ['IN EFFECT THROUGH LATE TONIGHT', '08T06:00'],
    ['IN EFFECT FROM THIS EVENING THROUGH SUNDAY MORNING', '10T18:00'],
  ])('%s ends at %s', (text, expectedTime) => {
    expect(parseEndMs(`GALE WARNING ${text}`)).toBe(parseTime(expectedTime));
  });

  test.each([
    'GALE WARNING',
    'GALE CONDITIONS EXPECTED SAT',
    'GALE WATCH IN EFFECT FROM SATURDAY',
    'HURRICANE WARNING IN EFFECT UNTIL FURTHER NOTICE',
  ])('%s states no end', (text) => {
    expect(parseEndMs(text)).toBeUndefined();
  });
});
