import { HOUR_MS } from '@domain/durations';
import { buildEntry } from '@tests/support/conditionsEntries';
import { createAdvisoryReport, listRecentHeadlines } from '@/conditions/calculations/advisories';

const SMALL_CRAFT = { event: 'Small Craft Advisory', onsetMs: 0, endMs: 6 * HOUR_MS };
const GALE = { event: 'Gale Warning', onsetMs: 6 * HOUR_MS };

test('an advisory is hidden once it has ended', () => {
  const report = createAdvisoryReport(buildEntry([SMALL_CRAFT, GALE]), 6 * HOUR_MS);

  expect(report.advisories).toEqual([GALE]);
});

test('a warning is listed before an earlier advisory', () => {
  const report = createAdvisoryReport(buildEntry([SMALL_CRAFT, GALE]), 0);

  expect(report.advisories).toEqual([GALE, SMALL_CRAFT]);
});

test.each([
  ['missing', undefined],
  ['two hours old', buildEntry([])],
])('a list that is %s is not current', (_, entry) => {
  expect(createAdvisoryReport(entry, 2 * HOUR_MS).isCurrent).toBe(false);
});

test('the headlines of a forecast issued over a day ago are not recent', () => {
  const entry = buildEntry({ headlines: ['GALE WARNING'], periods: [] });

  expect(listRecentHeadlines(entry, 25 * HOUR_MS)).toEqual([]);
});
