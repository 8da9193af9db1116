import { DAY_MS, HOUR_MS } from '@domain/durations';
import { runStepsSync } from '@domain/steps';
import { buildAssessedHours, LIMITS } from '@tests/support/forecastHours';
import {
  buildCatchConditionsFields,
  buildCatchFields,
  buildRecord,
} from '@tests/support/recordFields';
import { findLogPatterns, matchPatterns } from '@/planner/bestTimes/logPatterns';
import { rankWindows } from '@/planner/bestTimes/rankWindows';
import { formatWindowReasons } from '@/planner/bestTimes/windowText';

// The tide falls until 12:15 and rises after it.
const TIDE = {
  extremes: [
    { kind: 'high', timeMs: -HOUR_MS },
    { kind: 'low', timeMs: 12.25 * HOUR_MS },
    { kind: 'high', timeMs: 25 * HOUR_MS },
  ],
  getHeightFt: () => 1,
};

// By the general rules, the best window begins at 6 am.
const IDEAL_HOUR = { light: 'dawn', solunarPeriod: 'major' };
const NIGHT_HOUR = { light: 'night' };
const HOURS = buildAssessedHours({
  ...{ 6: IDEAL_HOUR, 7: IDEAL_HOUR, 8: IDEAL_HOUR },
  ...{ 20: NIGHT_HOUR, 21: NIGHT_HOUR, 22: NIGHT_HOUR, 23: NIGHT_HOUR },
});

/** Each catch is on its own day. By default they are spread over the clock and the moon's cycle. */
function findBestWindow(catchValues) {
  const samples = catchValues.map(({ tideStage, hour }, index) => {
    const timeOfDayMs = (hour ?? (index * 3) % 24) * HOUR_MS;
    const caughtAt = Date.parse('2026-05-01T00:00-04:00') + index * DAY_MS + timeOfDayMs;
    return { catchId: `catch-${index}`, caughtAt, tideStage };
  });
  const catches = samples.map(({ catchId, caughtAt }) =>
    buildRecord(catchId, buildCatchFields({ caughtAt })),
  );
  const snapshots = samples.map((sample) => buildCatchConditionsFields(sample));
  const patterns = runStepsSync(findLogPatterns(catches, snapshots));
  return rankWindows(HOURS, LIMITS, matchPatterns(patterns, HOURS, TIDE, 'UTC'))[0];
}

function listTideCatches(countsByStage) {
  return Object.entries(countsByStage).flatMap(([tideStage, count]) =>
    Array(count).fill({ tideStage }),
  );
}

test('the tide that works outranks dawn and a major period, and is named', () => {
  const window = findBestWindow(listTideCatches({ rising: 48, falling: 25 }));
  expect(formatWindowReasons(window)).toBe('Rising tide, like 48 of your 73 fish');
});

test('a pattern of low water centers the window on it', () => {
  expect(findBestWindow(listTideCatches({ low: 24, falling: 5 })).startMs).toBe(11 * HOUR_MS);
});

test('a pattern of night fishing overrides the preference for daylight', () => {
  const window = findBestWindow([...Array(27).fill({ hour: 22 }), { hour: 7 }, { hour: 13 }]);
  expect(formatWindowReasons(window)).toBe('9 pm–12 am, like 27 of your 29 fish');
});

test('a log that fails the What Works test changes nothing', () => {
  const window = findBestWindow(listTideCatches({ rising: 16, falling: 13 }));
  expect(window).toMatchObject({ startMs: 6 * HOUR_MS, patterns: [] });
});
