import { DAY_MS, HOUR_MS } from '@domain/durations';
import { buildEntry } from '@tests/support/conditionsEntries';
import { listAdvisoryRanges } from '@/planner/bestTimes/advisoryRanges';

const STATED_PERIOD_HEADLINE = 'SMALL CRAFT ADVISORY IN EFFECT THROUGH SUNDAY';

function listRanges(advisories, headlines = []) {
  return listAdvisoryRanges(
    advisories,
    buildEntry({ headlines, periods: [] }, { issuedAt: 0 }),
    HOUR_MS,
  );
}

test('an advisory with no end applies indefinitely', () => {
  expect(listRanges([{ event: 'Hurricane Watch', onsetMs: DAY_MS }])).toEqual([
    { startMs: DAY_MS, endMs: Infinity },
  ]);
});

test('a warning that is only a forecast headline applies for two days', () => {
  expect(listRanges([], ['GALE WARNING'])).toEqual([{ startMs: 0, endMs: 2 * DAY_MS }]);
});

test('a headline that states its period in words applies indefinitely', () => {
  expect(listRanges([], [STATED_PERIOD_HEADLINE])).toEqual([{ startMs: 0, endMs: Infinity }]);
});

test('a listed advisory’s own times replace its headline', () => {
  const advisory = { event: 'Small Craft Advisory', onsetMs: HOUR_MS, endMs: DAY_MS };
  expect(listRanges([advisory], [STATED_PERIOD_HEADLINE])).toEqual([
    { startMs: HOUR_MS, endMs: DAY_MS },
  ]);
});

test('a caution statement is not an advisory', () => {
  expect(listRanges([], ['SMALL CRAFT SHOULD EXERCISE CAUTION'])).toEqual([]);
});
