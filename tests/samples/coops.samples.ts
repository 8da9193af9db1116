import { findStation } from '@domain/conditions/stations';
import {
  parseCurrentBins,
  parseCurrentEvents,
  parseTideCurve,
  parseTideExtremes,
  parseWaterLevel,
} from '@functions/providers/coops/coopsParsers';
import { readSampleJson } from './readSample';

const BOSTON_EXTREMES = 'coops/predictions-hilo-8443970-13-months-english.json';
const EASTPORT_CURRENTS = 'coops/currents-maxslack-ACT0091-12-months-english.json';

test('13 months of highs and lows are parsed', () => {
  const body = readSampleJson(BOSTON_EXTREMES);
  const extremes = parseTideExtremes(body);
  expect(extremes).toHaveLength(body.predictions.length);
  expect(extremes[0]).toEqual({
    kind: 'high',
    timeMs: Date.parse('2024-12-01T03:53Z'),
    heightFt: 8.711,
  });
});

test('a 6-minute curve is parsed', () => {
  const body = readSampleJson('coops/predictions-6min-8443970-metric.json');
  expect(parseTideCurve(body).heightsFt).toHaveLength(body.predictions.length);
});

test('12 months of current events are parsed', () => {
  expect(parseCurrentEvents(readSampleJson(EASTPORT_CURRENTS)).slice(1, 3)).toEqual([
    { kind: 'slack', timeMs: Date.parse('2024-12-01T04:05Z'), speedKt: 0 },
    { kind: 'ebb', timeMs: Date.parse('2024-12-01T07:36Z'), speedKt: 2.53, towardDeg: 40 },
  ]);
});

test.each(['water-level-9447130-blank-values', 'water-level-latest-8443970-metric'])(
  '%s gives its last reading',
  (name) => {
    const body = readSampleJson(`coops/${name}.json`);
    expect(parseWaterLevel(body).heightFt).toBe(Number(body.data.at(-1).v));
  },
);

test.each([
  'great-lakes',
  'interval-at-subordinate-8444351',
  'invalid-station',
  'no-data-8443970',
  'no-datum-8444351',
  'no-predictions-http200',
  'wrong-bin',
])('the %s error body throws its message', (name) => {
  const body = readSampleJson(`coops/error-${name}.json`);
  expect(() => parseTideExtremes(body)).toThrow(body.error.message.trim());
});

test('the station list gives the shallowest bin', () => {
  const bins = parseCurrentBins(readSampleJson('coops/stations-currentpredictions.json'));
  expect(bins.get('cb0102')).toBe(4);
});

test('the bundled index lacks only three of the listed tide stations', () => {
  const { stations } = readSampleJson('coops/stations-tidepredictions.json');
  const missingIds = stations.map(({ id }) => id).filter((id) => !findStation('tide', id));
  // The first names itself as its reference station. The database has no MLLW datum for the others.
  expect(missingIds).toEqual(['1841275', '8764311', '9450623']);
});
