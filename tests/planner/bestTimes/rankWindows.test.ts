import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { buildAssessedHours, LIMITS } from '@tests/support/forecastHours';
import { rankWindows } from '@/planner/bestTimes/rankWindows';

function rankStartHours(overridesByIndex, options?) {
  const windows = rankWindows(buildAssessedHours(overridesByIndex, options), LIMITS);
  return windows.map(({ startMs }) => startMs / HOUR_MS);
}

function overrideWindow(startHour, overrides) {
  return { [startHour]: overrides, [startHour + 1]: overrides, [startHour + 2]: overrides };
}

describe('eligibility', () => {
  test('accepts readings equal to the limits', () => {
    const hour = { windKt: 15, gustKt: 20, waveHeightFt: 3 };
    expect(rankStartHours({ 1: hour }, { hourCount: 3 })).toEqual([0]);
  });

  test.each([{ windKt: 15.1 }, { gustKt: 20.1 }, { waveHeightFt: 3.1 }])(
    'rejects a window with one hour of %j',
    (hour) => {
      expect(rankStartHours({ 1: hour }, { hourCount: 3 })).toEqual([]);
    },
  );

  test('rejects a window with an hour whose forecast is incomplete', () => {
    expect(rankStartHours({ 2: { isIncomplete: true } }, { hourCount: 3 })).toEqual([]);
  });

  test('accepts high open-water waves in sheltered water', () => {
    const overrides = overrideWindow(0, { isSheltered: true, waveHeightFt: 9 });
    expect(rankStartHours(overrides, { hourCount: 3 })).toEqual([0]);
  });

  test('rejects strong wind in sheltered water', () => {
    const overrides = overrideWindow(0, { isSheltered: true, windKt: 16 });
    expect(rankStartHours(overrides, { hourCount: 3 })).toEqual([]);
  });

  test('rejects a window that has already begun', () => {
    expect(rankStartHours({}, { hourCount: 4, nowMs: MINUTE_MS })).toEqual([1]);
  });

  test('rejects a window whose last minute is under an advisory', () => {
    const advisoryRanges = [{ startMs: 3 * HOUR_MS - MINUTE_MS, endMs: Infinity }];
    expect(rankStartHours({}, { advisoryRanges })).toEqual([]);
  });

  test('rejects a window that spans omitted hours', () => {
    const hours = buildAssessedHours({});
    expect(rankWindows([hours[0], hours[1], hours[20]], LIMITS)).toEqual([]);
  });

  test('accepts a window that begins when an advisory ends', () => {
    const advisoryRanges = [{ startMs: 0, endMs: 21 * HOUR_MS }];
    expect(rankStartHours({}, { advisoryRanges })).toEqual([21]);
  });
});

describe('order', () => {
  test.each([
    { movingTide: 'falling' },
    { solunarPeriod: 'minor' },
    { light: 'dawn' },
    { light: 'dusk' },
    { windKt: 4, gustKt: 6 },
  ])('prefers a window with %j', (overrides) => {
    expect(rankStartHours(overrideWindow(10, overrides))[0]).toBe(10);
  });

  test('prefers a major period to a minor one', () => {
    const overrides = {
      ...overrideWindow(0, { solunarPeriod: 'minor' }),
      ...overrideWindow(12, { solunarPeriod: 'major' }),
    };
    expect(rankStartHours(overrides).slice(0, 2)).toEqual([12, 0]);
  });

  test.each(['isThunderPossible', 'isFogPossible'])(
    'ranks an otherwise ideal window with %s below a plain one',
    (name) => {
      const idealHour = { light: 'dawn', movingTide: 'rising', solunarPeriod: 'major' };
      expect(rankStartHours(overrideWindow(0, { ...idealHour, [name]: true }))[0]).toBe(3);
    },
  );

  test('prefers daylight to night', () => {
    expect(rankStartHours(overrideWindow(0, { light: 'night' }))[0]).toBe(3);
  });

  test('compares windows by their worst hour, not their average', () => {
    const flatCalm = { windKt: 0, gustKt: 0, waveHeightFt: 0 };
    expect(rankStartHours({ 0: flatCalm, 1: flatCalm, 2: { windKt: 14 } })[0]).toBe(3);
  });

  test('returns at most four windows, five hours or more apart', () => {
    expect(rankStartHours({}, { hourCount: 168 })).toEqual([0, 8, 16, 24]);
  });
});
