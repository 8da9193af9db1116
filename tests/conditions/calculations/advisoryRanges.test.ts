import { DAY_MS, HOUR_MS } from '@domain/durations';
import { listAdvisoryRanges } from '@/conditions/calculations/advisoryRanges';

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
  expect(listRanges([], [STATED_END_HEADLINE])).toMatchObject([{ startMs: 0, endMs: 3 * DAY_MS }]);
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
