import {
  parseLatestObservations,
  parseStationHistory,
  parseStationNames,
} from '@functions/providers/ndbc/ndbcParsers';
import { readSampleText } from './readSample';

test('every row of a full latest_obs.txt is parsed', () => {
  const readings = parseLatestObservations(readSampleText('ndbc/latest_obs-2022-12-30.txt'), 0);
  expect(readings).toHaveLength(806);
  expect(readings.filter((reading) => reading.waves)).toHaveLength(151);
  expect(readings.filter((reading) => reading.water)).toHaveLength(447);
});

test('the column widths of 2026 are parsed', () => {
  const [reading] = parseLatestObservations(
    readSampleText('ndbc/latest_obs-2026-11-29-trimmed.txt'),
    0,
  );
  expect(reading).toMatchObject({
    stationId: '42001',
    lon: -89.638,
    waves: undefined,
    water: { timeMs: Date.parse('2026-11-29T04:40Z'), temperatureF: 77 },
  });
});

test('a history gives each measurement the time of its newest row', () => {
  expect(parseStationHistory(readSampleText('ndbc/realtime2-46042-trimmed.txt'), 0)).toMatchObject({
    wind: { timeMs: Date.parse('2026-12-28T18:10Z') },
    waves: { timeMs: Date.parse('2026-12-28T17:50Z'), periodS: 6 },
    water: { temperatureF: 64.94 },
  });
});

test('the history of a station that stopped reporting has no measurements', () => {
  const text = readSampleText('ndbc/realtime2-44013.txt');
  expect(parseStationHistory(text, Date.parse('2027-01-01T00:00Z'))).toEqual({});
});

test('station names are indexed by uppercase id', () => {
  const names = parseStationNames(readSampleText('ndbc/activestations-2018.xml'));
  expect(names.get('BUZM3')).toContain('Buzzards Bay');
});

test('the HTML of a 404 response throws', () => {
  expect(() => parseStationHistory(readSampleText('ndbc/error-404.html'), 0)).toThrow('header');
});
