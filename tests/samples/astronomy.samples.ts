import { readdirSync } from 'node:fs';
import { calculateMoonPhase, getMoonPhaseName } from '@domain/astronomy/moonPhase';
import { calculateSunMoonEvents, calculateTwilightEvents } from '@domain/astronomy/sunMoonEvents';
import { DAY_MS, MINUTE_MS } from '@domain/durations';
import { getSamplePath, readSampleJson, readSampleText } from './readSample';

const YEAR_TABLE_KINDS = { Sunr: 'sunrise', Suns: 'sunset', Moonr: 'moonrise', Moons: 'moonset' };
const SUN_KINDS = {
  Rise: 'sunrise',
  Set: 'sunset',
  'Begin Civil Twilight': 'dawn',
  'End Civil Twilight': 'dusk',
};
const MOON_KINDS = { Rise: 'moonrise', Set: 'moonset' };
const CYCLE_FRACTIONS = {
  'New Moon': 0,
  'First Quarter': 0.25,
  'Full Moon': 0.5,
  'Last Quarter': 0.75,
};

function getToleranceMs(lat) {
  return Math.abs(lat) < 66.5 ? MINUTE_MS : 4 * MINUTE_MS;
}

function expectSameEvents(calculatedEvents, expectedEvents, kinds, toleranceMs) {
  for (const kind of kinds) {
    const getTimesMs = (events) => events.filter((e) => e.kind === kind).map((e) => e.timeMs);
    const calculatedTimesMs = getTimesMs(calculatedEvents);
    const expectedTimesMs = getTimesMs(expectedEvents);
    expect(calculatedTimesMs).toHaveLength(expectedTimesMs.length);
    const errorsMs = expectedTimesMs.map((timeMs, index) =>
      Math.abs(timeMs - calculatedTimesMs[index]),
    );
    expect(Math.max(0, ...errorsMs)).toBeLessThanOrEqual(toleranceMs);
  }
}

function readYearTable(body, lat, lon) {
  return readSampleText('astronomy/usno-rise-set-years.txt')
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter((row) => row[0] === body && Number(row[1]) === lon && Number(row[2]) === lat)
    .map((row) => ({ kind: YEAR_TABLE_KINDS[body + row[4]], timeMs: Date.parse(row[3]) }));
}

test.each([
  ['Sun', 29, -81, 2019],
  ['Moon', 29, -81, 2019],
  ['Moon', -45, 150, 2050],
  ['Sun', 60, 0, 2019],
  ['Sun', -60, -150, 2019],
  ['Moon', -61, 103, 1944],
])('%s rises and sets at %d, %d match the USNO table for %d', (body, lat, lon, year) => {
  const range = { startMs: Date.UTC(year, 0, 1), endMs: Date.UTC(year + 1, 0, 1) };

  const events = calculateSunMoonEvents({ lat, lon, ...range });

  const kinds = [YEAR_TABLE_KINDS[`${body}r`], YEAR_TABLE_KINDS[`${body}s`]];
  expectSameEvents(events, readYearTable(body, lat, lon), kinds, getToleranceMs(lat));
});

test.each(readdirSync(getSamplePath('astronomy/usno-one-day')))(
  'rises, sets and civil twilight match the USNO response %s',
  (fileName) => {
    const { geometry, properties } = readSampleJson(`astronomy/usno-one-day/${fileName}`);
    const [lon, lat] = geometry.coordinates;
    const { year, month, day, sundata, moondata } = properties.data;
    const startMs = Date.UTC(year, month - 1, day);
    const parseEvents = (rows, kinds) =>
      rows
        .filter(({ phen }) => kinds[phen])
        .map(({ phen, time }) => ({
          kind: kinds[phen],
          timeMs: startMs + Date.parse(`1970-01-01T${time}Z`),
        }));
    const query = { lat, lon, startMs, endMs: startMs + DAY_MS };

    const events = [...calculateSunMoonEvents(query), ...calculateTwilightEvents(query)];

    expectSameEvents(
      events,
      [...parseEvents(sundata, SUN_KINDS), ...parseEvents(moondata, MOON_KINDS)],
      [...Object.values(SUN_KINDS), ...Object.values(MOON_KINDS)],
      getToleranceMs(lat),
    );
  },
);

test('lunar transits match the JPL Horizons hour angle at Victoria', () => {
  const table = readSampleText('astronomy/horizons-moon-hour-angle-victoria-2026.txt');
  const rows = table.split('$$SOE')[1].split('$$EOE')[0].trim().split('\n');
  const hourAngles = rows.map((row) => Number(row.trim().split(/\s+/).at(-1)));
  const startMs = Date.UTC(2026, 2, 20);
  const expectedEvents = hourAngles.flatMap((hourAngle, index) => {
    if (index === 0 || Math.sign(hourAngle) === Math.sign(hourAngles[index - 1])) return [];
    const kind = hourAngle > 0 ? 'moonUpperTransit' : 'moonLowerTransit';
    return [{ kind, timeMs: startMs + (index - 0.5) * MINUTE_MS }];
  });

  const events = calculateSunMoonEvents({
    lat: 48.4284,
    lon: -123.3656,
    startMs,
    endMs: startMs + 2 * DAY_MS,
  });

  expect(expectedEvents).toHaveLength(4);
  expectSameEvents(events, expectedEvents, ['moonUpperTransit', 'moonLowerTransit'], MINUTE_MS);
});

test.each([1975, 2026])('moon phases from %d are within two minutes of USNO', (firstYear) => {
  const { phasedata } = readSampleJson(`astronomy/usno-phases-${firstYear}.json`);

  for (const { year, month, day, time, phase } of phasedata) {
    const timeMs = Date.UTC(year, month - 1, day, ...time.split(':').map(Number));
    const startMs = Date.UTC(year, month - 1, day);
    const getOffset = (atMs) =>
      Math.sin(2 * Math.PI * (calculateMoonPhase(atMs).cycleFraction - CYCLE_FRACTIONS[phase]));

    expect(getMoonPhaseName({ startMs, endMs: startMs + DAY_MS }).toLowerCase()).toBe(
      phase.toLowerCase(),
    );
    expect(getOffset(timeMs - 2 * MINUTE_MS)).toBeLessThan(0);
    expect(getOffset(timeMs + 2 * MINUTE_MS)).toBeGreaterThan(0);
  }
});
