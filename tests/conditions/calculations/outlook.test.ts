import { HOUR_MS } from '@domain/durations';
import { LIMITS } from '@tests/support/forecastHours';
import { createTile } from '@tests/support/tiles';
import {
  createOutlookLookup,
  formatUpcomingChanges,
  formatDayStatus,
  listDayOutlooks,
} from '@/conditions/calculations/outlook';

const OPEN_SEA = { lat: 0, lon: 0 };
const TIME = { nowMs: 0, today: '1970-01-01', timeZone: 'UTC' };
const STEP_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];
const ADVISORY = { event: 'Small Craft Advisory', onsetMs: HOUR_MS, endMs: 8 * HOUR_MS };

const CALM_STEPS = { windEastKt: [8], windNorthKt: [0], gustKt: [11], waveHeightFt: [1] };

/** Each variable has a value per 3-hour step from midnight. Its last holds for the rest of the day. */
function createLookup(overrides = {}, advisories = []) {
  const variables = Object.entries({ ...CALM_STEPS, ...overrides }).map(([name, values]) => [
    name,
    STEP_HOURS.map((_, index) => [[values[index] ?? values.at(-1)]]),
  ]);
  const source = { tile: createTile(Object.fromEntries(variables)), position: OPEN_SEA };
  const point = { weather: source, waves: source, isSheltered: false };
  return createOutlookLookup(OPEN_SEA, point, [{ advisories, headlines: [] }], LIMITS);
}

describe('the coming changes', () => {
  test.each([
    ['a calm day', {}, ''],
    ['rising wind', { windEastKt: [8, 20] }, 'Over them by 2 am'],
    ['falling seas', { waveHeightFt: [6, 6, 1] }, 'Within them by 5 am'],
    ['wind that rises after 12 hours', { windEastKt: [8, 8, 8, 8, 8, 30] }, ''],
    ['thunder at 6 am', { thunderSignal: [0, 0, 1] }, 'Thunderstorms possible by 4 am'],
    ['fog at 6 am', { airVisibilityNm: [9, 9, 0.5] }, 'Fog or low visibility by 4 am'],
  ])('of %s', (_, overrides, expectedText) => {
    expect(formatUpcomingChanges(createLookup(overrides), 0, 'UTC')).toBe(expectedText);
  });

  test('give the hour at which the wind passes the limit during an advisory', () => {
    const getOutlook = createLookup({ windEastKt: [8, 20] }, [ADVISORY]);

    expect(formatUpcomingChanges(getOutlook, 0, 'UTC')).toBe('Over them by 2 am');
  });

  test('return within the limits only once an advisory has ended', () => {
    const getOutlook = createLookup({ windEastKt: [20, 8] }, [ADVISORY]);

    expect(formatUpcomingChanges(getOutlook, 0, 'UTC')).toBe('Within them by 8 am');
  });
});

describe('a day', () => {
  test.each([
    ['within your limits', {}, []],
    ['partly within your limits', { windEastKt: [8, 20] }, []],
    ['partly within your limits', { waveHeightFt: [1, NaN] }, []],
    ['over your limits', { gustKt: [25] }, []],
    ['no forecast', { waveHeightFt: [NaN] }, []],
    ['with an advisory', {}, [ADVISORY]],
    ['with an advisory', {}, [{ ...ADVISORY, endMs: 2 * HOUR_MS }]],
  ])('is "%s" for %j and %j', (expectedText, overrides, advisories) => {
    const [today] = listDayOutlooks(createLookup(overrides, advisories), TIME);

    expect(formatDayStatus(today)).toBe(expectedText);
  });

  test('has the highest wind of its remaining hours', () => {
    const getOutlook = createLookup({ windEastKt: [30, 8, 12, 8] });

    const [today] = listDayOutlooks(getOutlook, { ...TIME, nowMs: 4 * HOUR_MS });

    expect(today.worstWeather.windKt).toBe(12);
  });
});
