import { buildEntry } from '@tests/support/conditionsEntries';
import { listRemainingPeriods } from '@/conditions/calculations/forecastPeriods';

const PERIOD_NAMES = ['TODAY', 'TONIGHT', 'FRI', 'FRI NIGHT', 'Saturday'];
const THURSDAY_FORECAST = buildEntry(
  { periods: PERIOD_NAMES.map((name) => ({ name })) },
  { issuedAt: Date.parse('2027-01-07T03:30-05:00') },
);

test.each([
  ['2027-01-07T04:00-05:00', 'TODAY'],
  ['2027-01-08T02:00-05:00', 'TONIGHT'],
  ['2027-01-08T09:30-05:00', 'FRI'],
  ['2027-01-09T02:00-05:00', 'FRI NIGHT'],
  ['2027-01-09T07:00-05:00', 'Saturday'],
])('at %s, a Thursday forecast starts with %s', (time, expectedName) => {
  const now = { nowMs: Date.parse(time), today: time.slice(0, 10), timeZone: 'America/New_York' };

  expect(listRemainingPeriods(THURSDAY_FORECAST, now)[0].name).toBe(expectedName);
});
