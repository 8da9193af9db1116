import { getMoonPhaseName } from '@domain/astronomy/moonPhase';
import { getDayRange } from '@domain/time/localDates';

test.each([
  ['2027-01-07', 'New moon'],
  ['2027-01-08', 'Waxing crescent'],
  ['2027-01-15', 'First quarter'],
  ['2027-01-19', 'Waxing gibbous'],
  ['2027-01-22', 'Full moon'],
  ['2027-01-25', 'Waning gibbous'],
  ['2027-01-29', 'Last quarter'],
  ['2027-02-02', 'Waning crescent'],
  ['2027-02-06', 'New moon'],
])('the phase on %s in New York is named %s', (date, expectedName) => {
  expect(getMoonPhaseName(getDayRange(date, 'America/New_York'))).toBe(expectedName);
});
