import { isOutdated } from '@domain/conditions/keys';
import { DAY_MS, MINUTE_MS } from '@domain/durations';

test.each([
  ['advisories', 9 * MINUTE_MS, false],
  ['advisories', 10 * MINUTE_MS, true],
  ['advisories', -10 * MINUTE_MS, true],
  ['tideExtremes', 31 * DAY_MS, false],
  ['depth', 3650 * DAY_MS, false],
])('for %s checked %d ms ago, isOutdated is %s', (type, ageMs, expected) => {
  expect(isOutdated({ type }, 0, ageMs)).toBe(expected);
});
