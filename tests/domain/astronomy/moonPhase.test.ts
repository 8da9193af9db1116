import { calculateMoonPhase } from '@domain/astronomy/moonPhase';

test.each([
  ['2027-01-07T12:00Z', 'New moon'],
  ['2027-01-08T04:00Z', 'New moon'],
  ['2027-01-11T17:00Z', 'Waxing crescent'],
  ['2027-01-15T17:00Z', 'First quarter'],
  ['2027-01-19T17:00Z', 'Waxing gibbous'],
  ['2027-01-22T17:00Z', 'Full moon'],
  ['2027-01-25T17:00Z', 'Waning gibbous'],
  ['2027-01-29T17:00Z', 'Last quarter'],
  ['2027-02-02T17:00Z', 'Waning crescent'],
])('the phase at %s is named %s', (time, expectedName) => {
  expect(calculateMoonPhase(Date.parse(time)).name).toBe(expectedName);
});
