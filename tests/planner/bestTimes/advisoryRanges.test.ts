import { DAY_MS, HOUR_MS } from '@domain/durations';
import { buildEntry } from '@tests/support/conditionsEntries';
import { listAdvisoryRanges } from '@/planner/bestTimes/advisoryRanges';

const STATED_END_HEADLINE = 'SMALL CRAFT ADVISORY IN EFFECT THROUGH SUNDAY';

/** The forecast is issued at time 0. */
function listRanges(advisories, headlines = [], listFetchedAt = HOUR_MS) {
  const advisoriesEntry = buildEntry(advisories, { fetchedAt: listFetchedAt });
  return listAdvisoryRanges(advisoriesEntry, buildEntry({ headlines, periods: [] }), HOUR_MS);
}

test('an advisory with no end applies indefinitely', () => {
  expect(listRanges([{ event: 'Hurricane Watch', onsetMs: DAY_MS }])).toEqual([
    { startMs: DAY_MS, endMs: Infinity },
  ]);
});

test('a warning that is only a forecast headline applies for two days', () => {
  expect(listRanges([], ['GALE WARNING'])).toEqual([{ startMs: 0, endMs: 2 * DAY_MS }]);
});

test('a headline with an end in words applies indefinitely if the list is older', () => {
  expect(listRanges([], [STATED_END_HEADLINE], -HOUR_MS)).toEqual([
    { startMs: 0, endMs: Infinity },
  ]);
});

test('a headline with an end in words has ended if a newer list omits it', () => {
  expect(listRanges([], [STATED_END_HEADLINE])).toEqual([]);
});

test('a listed advisory’s own times replace its headline', () => {
  const advisory = { event: 'Small Craft Advisory', onsetMs: HOUR_MS, endMs: DAY_MS };
  expect(listRanges([advisory], [STATED_END_HEADLINE])).toEqual([
    { startMs: HOUR_MS, endMs: DAY_MS },
  ]);
});

test('a caution statement is not an advisory', () => {
  expect(listRanges([], ['SMALL CRAFT SHOULD EXERCISE CAUTION'])).toEqual([]);
});
