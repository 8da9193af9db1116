import { HOUR_MS } from '@domain/durations';
import { buildEntry } from '@tests/support/conditionsEntries';
import { createAdvisoryReport } from '@/conditions/calculations/advisories';

const SMALL_CRAFT = { event: 'Small Craft Advisory', onsetMs: 0, endMs: 6 * HOUR_MS };
const GALE = { event: 'Gale Warning', onsetMs: 6 * HOUR_MS };
const SMALL_CRAFT_HEADLINE = 'SMALL CRAFT ADVISORY IN EFFECT THROUGH SATURDAY';

const buildList = (advisories, hour = 0) => buildEntry(advisories, { fetchedAt: hour * HOUR_MS });

/** Issued at hour 0, which is midnight before a Thursday. */
const buildForecast = (...headlines) => buildEntry({ headlines, periods: [] });

function createReport(list, forecast, hour) {
  return createAdvisoryReport(list, forecast, { nowMs: hour * HOUR_MS, timeZone: 'UTC' });
}

test('an advisory is hidden once it has ended', () => {
  expect(createReport(buildList([SMALL_CRAFT, GALE]), undefined, 6).advisories).toEqual([GALE]);
});

test('a warning is listed before an earlier advisory', () => {
  const report = createReport(buildList([SMALL_CRAFT, GALE]), undefined, 0);

  expect(report.advisories).toEqual([GALE, SMALL_CRAFT]);
});

test('a recent list and a recent forecast are complete', () => {
  expect(createReport(buildList([], 23), buildForecast(), 23).isComplete).toBe(true);
});

test.each([
  ['no list', undefined, buildForecast(), 0],
  ['a list two hours old', buildList([]), buildForecast(), 2],
  ['no forecast', buildList([]), undefined, 0],
  ['a forecast over a day old', buildList([], 25), buildForecast(), 25],
])('a report with %s is not complete', (_description, list, forecast, hour) => {
  expect(createReport(list, forecast, hour).isComplete).toBe(false);
});

test.each([
  ['its advisory has ended', SMALL_CRAFT_HEADLINE, buildList([SMALL_CRAFT]), 6],
  ['a later list omits its advisory', SMALL_CRAFT_HEADLINE, buildList([], 7), 7],
  ['its stated end has passed', 'GALE WARNING IN EFFECT THROUGH THIS MORNING', undefined, 18],
  ['it states no end and is a day old', 'GALE WARNING', undefined, 24],
  ['it announces a cancellation', 'GALE WARNING IS CANCELLED', undefined, 0],
])('a headline goes when %s', (_description, text, list, hour) => {
  expect(createReport(list, buildForecast(text), hour).headlines).toEqual([]);
});

test.each([
  [
    'it extends an advisory of an older list',
    SMALL_CRAFT_HEADLINE,
    buildList([SMALL_CRAFT], -1),
    6,
  ],
  ['the list may not have it yet', SMALL_CRAFT_HEADLINE, buildList([], 0.1), 0.1],
  ['it is old but its stated end is ahead', SMALL_CRAFT_HEADLINE, undefined, 50],
  ['it is a warning that the list lacks', 'GALE WARNING THROUGH SATURDAY', buildList([], 7), 7],
])('a headline stays when %s', (_description, text, list, hour) => {
  expect(createReport(list, buildForecast(text), hour).headlines).toMatchObject([{ text }]);
});
