import { HOUR_MS } from '@domain/durations';
import { buildAssessedHours, LIMITS } from '@tests/support/forecastHours';
import {
  formatWindowTime,
  listNoWindowReasons,
  formatWindowReasons,
} from '@/planner/bestTimes/windowText';

test.each([
  ['06:00', 'Sat 6–9 am'],
  ['10:00', 'Sat 10 am–1 pm'],
  ['23:00', 'Sat 11 pm–2 am'],
])('formats a window from %s local time as "%s"', (startTime, expected) => {
  const startMs = Date.parse(`2027-01-09T${startTime}-05:00`);
  expect(formatWindowTime({ startMs, endMs: startMs + 3 * HOUR_MS }, 'America/New_York')).toBe(
    expected,
  );
});

test('gives each reason once', () => {
  const hours = buildAssessedHours({
    0: { movingTide: 'rising', light: 'dawn' },
    1: { movingTide: 'rising' },
    2: { solunarPeriod: 'major' },
  });
  expect(formatWindowReasons({ hours, patterns: [] })).toBe(
    'Rising tide, major solunar period, dawn',
  );
});

test('accounts for every remaining hour when no window qualifies', () => {
  const hours = buildAssessedHours(
    { 3: { waveHeightFt: 5 }, 4: { windKt: 18 }, 6: { gustKt: undefined, isIncomplete: true } },
    { hourCount: 7, nowMs: HOUR_MS, advisoryRanges: [{ startMs: 0, endMs: 3 * HOUR_MS }] },
  );
  expect(listNoWindowReasons(hours, LIMITS)).toEqual([
    '2 hours under an advisory',
    '2 hours over your limits (wind, waves)',
    '1 hour with no forecast (gusts)',
    '1 hour within your limits, but never 3 in a row',
  ]);
});
