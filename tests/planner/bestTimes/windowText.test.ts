import { HOUR_MS } from '@domain/durations';
import { buildAssessedHours, LIMITS } from '@tests/support/forecastHours';
import {
  describeWindow,
  formatWindowTime,
  listNoWindowReasons,
} from '@/planner/bestTimes/windowText';

function buildWindow(overridesByIndex) {
  return {
    startMs: 0,
    endMs: 3 * HOUR_MS,
    hours: buildAssessedHours(overridesByIndex, { hourCount: 3 }),
  };
}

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

test('gives each reason once, then the highest readings', () => {
  const window = buildWindow({
    0: { movingTide: 'incoming', light: 'dawn' },
    1: { movingTide: 'incoming', windKt: 10 },
    2: { solunarPeriod: 'major', waveHeightFt: 1.5 },
  });
  expect(describeWindow(window, 'UTC', 'imperial')).toBe(
    'Thu 12–3 am: incoming tide, major period, dawn, 10 kt, gusts 11, 1.5 ft',
  );
});

test('gives the readings in the user’s units', () => {
  expect(describeWindow(buildWindow({}), 'UTC', 'metric')).toBe(
    'Thu 12–3 am: 15 km/h, gusts 20, 0.3 m',
  );
});

test('accounts for every remaining hour when no window qualifies', () => {
  const hours = buildAssessedHours(
    { 3: { waveHeightFt: 5 }, 4: { windKt: 18 }, 6: { gustKt: undefined } },
    { hourCount: 7, nowMs: HOUR_MS, advisoryRanges: [{ startMs: 0, endMs: 3 * HOUR_MS }] },
  );
  expect(listNoWindowReasons(hours, LIMITS)).toEqual([
    '2 hours under an advisory',
    '2 hours over your limits (wind, seas)',
    '1 hour with no forecast (gusts)',
    '1 hour within your limits, but never 3 in a row',
  ]);
});
