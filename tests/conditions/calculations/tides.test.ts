import { predictTideCurve } from '@dev/functions/providers/fakeTides';
import { findStation } from '@domain/conditions/stations';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { calculateTideExtremes } from '@domain/tides/tideExtremes';
import { createRangeAround, isInRange } from '@domain/time/timeRange';
import { getKeyPeriod } from '@functions/providers/provider';
import { buildEntryLookup } from '@tests/support/conditionsEntries';
import { listTideKeys } from '@/conditions/calculations/requiredKeys';
import {
  calculateTideSeries,
  calculateTideState,
  createTidePrediction,
} from '@/conditions/calculations/tides';

const START_MS = Date.parse('2027-01-10T00:00Z');
const RANGE = { startMs: START_MS, endMs: START_MS + 48 * HOUR_MS };
const STATION = { id: '0000001' };
const ST_PETERSBURG = findStation('tide', '8726520');
const CEDAR_RUN = findStation('tide', '8533941');

const getHourMs = (hour) => START_MS + hour * HOUR_MS;
const buildExtreme = (kind, hour, heightFt) => ({ kind, timeMs: getHourMs(hour), heightFt });
const getExtremesKey = (year = 2027) => ({ type: 'tideExtremes', stationId: STATION.id, year });
const getCurveKey = (year, month) => ({ type: 'tideCurve', stationId: STATION.id, year, month });

function predictFromExtremes(extremes) {
  return createTidePrediction(STATION, RANGE, buildEntryLookup([[getExtremesKey(), extremes]]));
}

function listHarmonicPayloads(station) {
  return listTideKeys(station, RANGE).map((key) => [
    key,
    key.type === 'tideCurve'
      ? predictTideCurve(key.stationId, getKeyPeriod(key))
      : calculateTideExtremes({ ...key, ...getKeyPeriod(key) }),
  ]);
}

function predictFromHarmonics(station) {
  return createTidePrediction(station, RANGE, buildEntryLookup(listHarmonicPayloads(station)));
}

describe('a reference station', () => {
  test('has an official curve with no gap', () => {
    const prediction = predictFromHarmonics(ST_PETERSBURG);

    expect(prediction.isEstimated).toBe(false);
    expect(calculateTideSeries(prediction, RANGE)).toHaveLength(48 * 6 + 1);
  });

  test('interpolates between the curves of December and January', () => {
    const newYearMs = Date.parse('2027-01-01T00:00Z');
    const stepMs = 6 * MINUTE_MS;
    const getEntry = buildEntryLookup([
      [getCurveKey(2026, 12), { startMs: newYearMs - stepMs, stepMs, heightsFt: [1] }],
      [getCurveKey(2027, 1), { startMs: newYearMs, stepMs, heightsFt: [2] }],
    ]);
    const timeMs = newYearMs - stepMs / 2;

    const prediction = createTidePrediction(STATION, createRangeAround(timeMs, 0), getEntry);

    expect(prediction.getHeightFt(timeMs)).toBe(1.5);
  });
});

describe('a subordinate station', () => {
  test('is marked as estimated', () => {
    expect(predictFromHarmonics(CEDAR_RUN).isEstimated).toBe(true);
  });

  test('has a curve through its own highs and lows', () => {
    const { extremes, getHeightFt } = predictFromHarmonics(CEDAR_RUN);

    const shownExtremes = extremes.filter(({ timeMs }) => isInRange(timeMs, RANGE));
    expect(shownExtremes.length).toBeGreaterThanOrEqual(7);
    for (const { timeMs, heightFt } of shownExtremes) {
      expect(getHeightFt(timeMs)).toBeCloseTo(heightFt);
    }
  });

  // NOAA's offsets for these stations are the same for highs and lows.
  test.each([
    ['8761108', 244, 1.16],
    ['TEC4727', -600, 1.43],
  ])(
    '%s has the shape of its reference, %d minutes later',
    (stationId, delayMinutes, heightRatio) => {
      const station = findStation('tide', stationId);
      const reference = predictFromHarmonics(findStation('tide', station.referenceId));

      const series = calculateTideSeries(predictFromHarmonics(station), RANGE);

      for (const { timeMs, heightFt } of series) {
        const referenceFt = reference.getHeightFt(timeMs - delayMinutes * MINUTE_MS);
        expect(heightFt).toBeCloseTo(referenceFt * heightRatio, 1);
      }
    },
  );
});

describe('the source of the highs and lows', () => {
  const officialExtremes = [buildExtreme('low', 0, -1), buildExtreme('high', 6, 3)];
  const getEntry = buildEntryLookup([
    [{ ...getExtremesKey(), stationId: CEDAR_RUN.id }, officialExtremes],
  ]);

  test("is NOAA's saved prediction if there is one", () => {
    expect(createTidePrediction(CEDAR_RUN, RANGE, getEntry)).toMatchObject({
      extremes: officialExtremes,
      isComputed: false,
    });
  });

  test.each(['1965-07-04', '2027-12-31', '2040-02-29'])(
    'is the bundled constants around %s',
    (date) => {
      const range = createRangeAround(Date.parse(date), 24 * HOUR_MS);

      const prediction = createTidePrediction(CEDAR_RUN, range, getEntry);

      expect(prediction.isComputed).toBe(true);
      expect(calculateTideSeries(prediction, range)).toHaveLength(48 * 6 + 1);
    },
  );
});

describe('a station with no saved curve and no constants', () => {
  const extremes = [buildExtreme('low', 0, -1), buildExtreme('high', 6, 3)];

  test('the height follows a half cosine and is marked as estimated', () => {
    const prediction = predictFromExtremes(extremes);

    expect(prediction.getHeightFt(getHourMs(2))).toBeCloseTo(0);
    expect(prediction.isEstimated).toBe(true);
  });

  test('there is no height after the last extreme', () => {
    expect(predictFromExtremes(extremes).getHeightFt(getHourMs(7))).toBeUndefined();
  });

  test('the extremes of two years are joined', () => {
    const newYearMs = Date.parse('2027-01-01T00:00Z');
    const getEntry = buildEntryLookup([
      [getExtremesKey(2026), [{ kind: 'low', timeMs: newYearMs - 3 * HOUR_MS, heightFt: 0 }]],
      [getExtremesKey(2027), [{ kind: 'high', timeMs: newYearMs + 3 * HOUR_MS, heightFt: 4 }]],
    ]);

    const prediction = createTidePrediction(STATION, createRangeAround(newYearMs, 0), getEntry);

    expect(prediction.getHeightFt(newYearMs)).toBeCloseTo(2);
  });

  test('there is no prediction without extremes', () => {
    expect(predictFromExtremes([])).toBeUndefined();
  });
});

describe('calculateTideState', () => {
  const extremes = [
    buildExtreme('low', 0, -0.6),
    buildExtreme('high', 12, 2.1),
    buildExtreme('high', 18, 2.4),
    buildExtreme('low', 25, -0.5),
  ];

  test.each([
    [0.4, 'low'],
    [6, 'rising'],
    [11.6, 'high'],
    [21, 'falling'],
  ])('the stage at hour %d is %s', (hour, expectedStage) => {
    const state = calculateTideState(predictFromExtremes(extremes), getHourMs(hour));

    expect(state.stage).toBe(expectedStage);
  });

  test('the tide rises from a high to a higher high', () => {
    const state = calculateTideState(predictFromExtremes(extremes), getHourMs(15));

    expect(state).toMatchObject({ direction: 'rising', nextExtreme: extremes[2] });
  });
});
