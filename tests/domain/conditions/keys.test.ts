import { isOutdated } from '@domain/conditions/keys';
import { DAY_MS, MINUTE_MS } from '@domain/durations';

test('a forecast is outdated after 60 minutes', () => {
  const key = { type: 'marineForecast', zoneId: 'GMZ830' };
  expect(isOutdated(key, 0, 59 * MINUTE_MS)).toBe(false);
  expect(isOutdated(key, 0, 60 * MINUTE_MS)).toBe(true);
});

test('advisories are outdated after 10 minutes', () => {
  expect(isOutdated({ type: 'advisories', zoneId: 'GMZ830' }, 0, 10 * MINUTE_MS)).toBe(true);
});

test('tide predictions stay current for a month', () => {
  const key = { type: 'tideExtremes', stationId: '8726520', year: 2027 };
  expect(isOutdated(key, 0, 31 * DAY_MS)).toBe(false);
});
