import { DAY_MS } from '@domain/durations';
import { runStepsSync } from '@domain/steps';
import { buildCatchFields, buildRecord } from '@tests/support/recordFields';
import { calculateInsights } from '@/catches/insights/calculateInsights';

const FIRST_DAY_MS = Date.parse('2026-06-01T07:00-04:00');
const TAMPA_BAY = { lat: 27.7, lon: -82.6 };
const SAN_DIEGO = { lat: 32.7, lon: -117.3 };

/** Each entry holds the fields of a catch and of its snapshot. */
function calculateInsight(title, entries, units = 'imperial') {
  const catches = entries.map((entry, index) =>
    buildRecord(`catch-${index}`, buildCatchFields({ ...TAMPA_BAY, ...entry })),
  );
  const snapshots = new Map(catches.map(({ id }, index) => [id, entries[index]]));
  const insights = runStepsSync(calculateInsights(catches, snapshots, units));
  return insights.find((insight) => insight.title === title);
}

function countByCategory(...args) {
  const { categories } = calculateInsight(...args);
  return Object.fromEntries(categories.map(({ label, samples }) => [label, samples.length]));
}

function buildDailyCatches(bait, dayCount, firstDayIndex = 0) {
  return Array.from({ length: dayCount }, (_, index) => ({
    bait,
    caughtAt: FIRST_DAY_MS + (firstDayIndex + index) * DAY_MS,
  }));
}

function buildSameDayCatches(bait, catchCount) {
  return Array(catchCount).fill({ bait, caughtAt: FIRST_DAY_MS - DAY_MS });
}

describe('categories', () => {
  test('counts catches by tide stage', () => {
    const entries = [{ tideStage: 'rising' }, { tideStage: 'rising' }, { tideStage: 'low' }];
    expect(countByCategory('Tide stage', entries)).toEqual({
      'Low tide': 1,
      'Rising tide': 2,
      'High tide': 0,
      'Falling tide': 0,
    });
  });

  test('excludes a catch that lacks the value from the sample size', () => {
    expect(calculateInsight('Tide stage', [{ tideStage: 'high' }, {}]).catchCount).toBe(1);
  });

  test('counts the entered tide stage of a catch that has no snapshot yet', () => {
    const catches = [buildRecord('catch-1', buildCatchFields({ tideStage: 'low' }))];
    const [tideInsight] = runStepsSync(calculateInsights(catches, new Map(), 'imperial'));
    expect(tideInsight.catchCount).toBe(1);
  });

  test('uses the time of day at each catch’s position', () => {
    const caughtAt = Date.parse('2026-06-01T14:00Z');
    expect(
      countByCategory('Time of day', [{ caughtAt }, { caughtAt, ...SAN_DIEGO }]),
    ).toMatchObject({ '6–9 am': 1, '9 am–noon': 1 });
  });

  test('uses the local month', () => {
    expect(
      countByCategory('Month', [{ caughtAt: Date.parse('2026-05-31T22:00-04:00') }]),
    ).toMatchObject({ May: 1, Jun: 0 });
  });

  test('counts the days on both sides of the new moon of January 7, 2027 together', () => {
    const entries = ['2027-01-05', '2027-01-10'].map((date) => ({ caughtAt: Date.parse(date) }));
    expect(countByCategory('Nearest moon phase', entries)['New moon']).toBe(2);
  });

  test('includes the empty temperature bins between the coldest and warmest catch', () => {
    expect(countByCategory('Water temperature', [{ sstF: 69.9 }, { sstF: 75 }])).toEqual({
      '65–70 °F': 1,
      '70–75 °F': 0,
      '75–80 °F': 1,
    });
  });

  test('bins temperatures in whole degrees Celsius for a metric user', () => {
    expect(countByCategory('Water temperature', [{ sstF: 77 }], 'metric')).toEqual({
      '24–27 °C': 1,
    });
  });

  test('merges the spellings of a bait', () => {
    const entries = [{ bait: 'Live shrimp' }, { bait: 'LIVE  SHRIMP' }, { bait: 'Jig' }];
    expect(countByCategory('Bait', entries)).toEqual({ 'Live shrimp': 2, Jig: 1 });
  });
});

describe('conclusions', () => {
  test('names a category that leads on many days', () => {
    const entries = [...buildDailyCatches('Shrimp', 12), ...buildDailyCatches('Jig', 3, 12)];
    expect(calculateInsight('Bait', entries)).toMatchObject({
      dominantCategory: { label: 'Shrimp' },
      catchCount: 15,
      dayCount: 15,
    });
  });

  test('names a category that takes most of each day’s catches', () => {
    const entries = ['Shrimp', 'Shrimp', 'Shrimp', 'Jig'].flatMap((bait) =>
      buildDailyCatches(bait, 6),
    );
    expect(calculateInsight('Bait', entries).dominantCategory.label).toBe('Shrimp');
  });

  test('does not name the only month that was fished', () => {
    expect(
      calculateInsight('Month', buildDailyCatches('Jig', 20)).dominantCategory,
    ).toBeUndefined();
  });

  test.each([
    ['the only bait that was used', buildDailyCatches('Shrimp', 20)],
    ['nine catches', [...buildDailyCatches('Shrimp', 8), ...buildDailyCatches('Jig', 1, 8)]],
    ['forty catches on one day', buildSameDayCatches('Spoon', 40)],
    ['an even spread', [...buildDailyCatches('Shrimp', 20), ...buildDailyCatches('Jig', 20, 20)]],
    [
      'a slight lead on every day',
      ['Shrimp', 'Shrimp', 'Shrimp', 'Shrimp', 'Jig', 'Jig', 'Jig'].flatMap((bait) =>
        buildDailyCatches(bait, 8),
      ),
    ],
    ['a narrow lead', [...buildDailyCatches('Shrimp', 12), ...buildDailyCatches('Jig', 8, 12)]],
    [
      'a lead that comes from one day',
      [...buildSameDayCatches('Spoon', 40), ...buildDailyCatches('Jig', 6)],
    ],
  ])('draws no conclusion from %s', (_description, entries) => {
    expect(calculateInsight('Bait', entries).dominantCategory).toBeUndefined();
  });
});
