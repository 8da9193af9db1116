import { execFileSync } from 'node:child_process';
import { calculateSunMoonEvents } from '@domain/astronomy/sunMoonEvents';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';

const FLORIDA = { lat: 29, lon: -81 };

function listTimesMs(kind, date, dayCount = 1, position = FLORIDA) {
  const startMs = Date.parse(date);
  return calculateSunMoonEvents({ ...position, startMs, endMs: startMs + dayCount * DAY_MS })
    .filter((event) => event.kind === kind)
    .map((event) => event.timeMs);
}

test.each([
  ['sunrise', '12:17'],
  ['sunset', '22:53'],
  ['moonset', '12:39'],
  ['moonrise', '23:40'],
])('%s is within a minute of the US Naval Observatory time %s UTC', (kind, expectedTime) => {
  const [timeMs] = listTimesMs(kind, '2019-01-21');

  expect(Math.abs(timeMs - Date.parse(`2019-01-21T${expectedTime}Z`))).toBeLessThan(MINUTE_MS);
});

test('a day between two moonrises has none', () => {
  expect(listTimesMs('moonrise', '2019-01-22')).toEqual([]);
});

test('the midnight sun has no sunset', () => {
  expect(listTimesMs('sunset', '2027-06-21', 1, { lat: 71.3, lon: -156.8 })).toEqual([]);
});

test.each([-179.9, -81, 0, 144.8])('no transit is missing or repeated at longitude %d', (lon) => {
  const timesMs = listTimesMs('moonLowerTransit', '2027-01-01', 60, { lat: 20, lon });

  const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
  expect(Math.min(...intervalsMs)).toBeGreaterThan(24 * HOUR_MS);
  expect(Math.max(...intervalsMs)).toBeLessThan(26 * HOUR_MS);
});

// Jest cannot change the time zone of its own process.
test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'events are the same on a phone in %s',
  (timeZone) => {
    const query = { ...FLORIDA, startMs: Date.UTC(2019, 0, 21), endMs: Date.UTC(2019, 0, 24) };
    const script = `
    const { calculateSunMoonEvents } = require('./domain/astronomy/sunMoonEvents');
    JSON.stringify(calculateSunMoonEvents(${JSON.stringify(query)}));`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      env: { ...process.env, TZ: timeZone },
    });

    expect(JSON.parse(output)).toEqual(calculateSunMoonEvents(query));
  },
);
