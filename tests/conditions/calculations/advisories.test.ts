import { DAY_MS, HOUR_MS } from '@domain/durations';
import { buildEntry } from '@tests/support/conditionsEntries';
import {
  createAdvisoryReport,
  listAdvisoryRanges,
  listHazardsAt,
} from '@/conditions/calculations/advisories';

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

describe('the hazards of an instant', () => {
  const listNames = (report, hour) => listHazardsAt(report, hour * HOUR_MS).map(({ name }) => name);

  test('begin with the one in force, before a later warning', () => {
    const report = createReport(buildList([SMALL_CRAFT, GALE]), undefined, 0);

    expect(listNames(report, 0)).toEqual(['Small Craft Advisory', 'Gale Warning']);
  });

  test('omit an advisory that has ended by then, and its headline', () => {
    const report = createReport(buildList([SMALL_CRAFT]), buildForecast(SMALL_CRAFT_HEADLINE), 0);

    expect(listNames(report, 6)).toEqual([]);
  });

  test('omit an advisory that begins over 12 hours later', () => {
    const report = createReport(buildList([{ ...GALE, onsetMs: 13 * HOUR_MS }]), undefined, 0);

    expect(listNames(report, 0)).toEqual([]);
  });

  test('put a warning that only a headline announces before a listed advisory', () => {
    const report = createReport(buildList([SMALL_CRAFT]), buildForecast('STORM WARNING'), 0);

    expect(listNames(report, 0)).toEqual(['Storm Warning', 'Small Craft Advisory']);
  });

  test('put a coming warning before a call for caution', () => {
    const report = createReport(buildList([GALE]), buildForecast('EXERCISE CAUTION'), 0);

    expect(listNames(report, 0)).toEqual(['Gale Warning', 'Exercise Caution']);
  });
});

describe('advisory ranges', () => {
  const STATED_END_HEADLINE = {
    text: 'SMALL CRAFT ADVISORY IN EFFECT THROUGH SUNDAY',
    issuedAt: 0,
    endMs: 3 * DAY_MS,
  };

  const listRanges = (advisories, headlines = []) => listAdvisoryRanges({ advisories, headlines });

  test('an advisory with no end applies indefinitely', () => {
    expect(listRanges([{ event: 'Hurricane Watch', onsetMs: DAY_MS }])).toEqual([
      { name: 'Hurricane Watch', startMs: DAY_MS, endMs: Infinity },
    ]);
  });

  test('a warning that is only a forecast headline applies for two days', () => {
    expect(listRanges([], [{ text: 'GALE WARNING', issuedAt: 0 }])).toEqual([
      { name: 'Gale Warning', startMs: 0, endMs: 2 * DAY_MS },
    ]);
  });

  test('a headline applies until its stated end', () => {
    expect(listRanges([], [STATED_END_HEADLINE])).toMatchObject([
      { startMs: 0, endMs: 3 * DAY_MS },
    ]);
  });

  test('a listed advisory’s own times replace its headline', () => {
    const advisory = { event: 'Small Craft Advisory', onsetMs: HOUR_MS, endMs: DAY_MS };
    expect(listRanges([advisory], [STATED_END_HEADLINE])).toMatchObject([
      { startMs: HOUR_MS, endMs: DAY_MS },
    ]);
  });

  test('a caution statement is not an advisory', () => {
    const headline = { text: 'SMALL CRAFT SHOULD EXERCISE CAUTION', issuedAt: 0 };
    expect(listRanges([], [headline])).toEqual([]);
  });
});
