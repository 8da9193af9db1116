import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { BuoyReading } from '@domain/conditions/payloads';
import {
  convertCelsiusToFahrenheit,
  convertMetersPerSecondToKnots,
  convertMetersToFeet,
} from '../tiles/unitConversions';

export type Measurements = Pick<BuoyReading, 'waves' | 'wind' | 'water'>;

/** Tokens by column name. Names are case-sensitive: `MM` is the month and `mm` the minute. */
type Row = Record<string, string | undefined>;

const REQUIRED_COLUMNS = ['MM', 'DD', 'hh', 'mm', 'WSPD', 'WVHT', 'WTMP'];

const stationListSchema = z.object({
  stations: z.object({
    station: z.array(z.object({ id: z.string(), name: z.string().optional() })),
  }),
});

function splitTokens(line: string): string[] {
  return line.trim().split(/\s+/);
}

/** Column order and widths differ between files, so values are mapped by header name. */
function parseTable(text: string): Row[] {
  const [header = '', ...lines] = text.split('\n');
  const columns = splitTokens(header.replace(/^#/, ''));
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn) throw new Error(`NDBC table header lacks the column ${missingColumn}`);
  return lines
    .filter((line) => !line.startsWith('#'))
    .map(splitTokens)
    .filter((tokens) => tokens.length === columns.length)
    .map((tokens) => Object.fromEntries(columns.map((column, index) => [column, tokens[index]])));
}

/** Returns undefined for `MM`, which marks a missing value. */
function readNumber(row: Row, column: string, convert = (value: number) => value) {
  const value = Number(row[column]);
  return Number.isFinite(value) ? Number(convert(value).toFixed(3)) : undefined;
}

function readTimeMs(row: Row): number {
  return Date.parse(`${row.YYYY ?? row.YY}-${row.MM}-${row.DD}T${row.hh}:${row.mm}Z`);
}

function readWaves(row: Row): BuoyReading['waves'] {
  const heightFt = readNumber(row, 'WVHT', convertMetersToFeet);
  const reportedPeriodS = readNumber(row, 'DPD');
  if (heightFt === undefined || (heightFt === 0 && reportedPeriodS === 0)) return undefined;
  // Some stations report an unknown period as 0.
  const periodS = reportedPeriodS || undefined;
  return { timeMs: readTimeMs(row), heightFt, periodS, fromDeg: readNumber(row, 'MWD') };
}

function readWind(row: Row): BuoyReading['wind'] {
  const speedKt = readNumber(row, 'WSPD', convertMetersPerSecondToKnots);
  if (speedKt === undefined) return undefined;
  const gustKt = readNumber(row, 'GST', convertMetersPerSecondToKnots);
  return { timeMs: readTimeMs(row), speedKt, gustKt, fromDeg: readNumber(row, 'WDIR') };
}

function readWater(row: Row): BuoyReading['water'] {
  const temperatureF = readNumber(row, 'WTMP', convertCelsiusToFahrenheit);
  return temperatureF === undefined ? undefined : { timeMs: readTimeMs(row), temperatureF };
}

/** Takes each group of measurements from the first of `rows` that has it. */
function readMeasurements(rows: Row[]): Measurements {
  return {
    waves: rows.map(readWaves).find(Boolean),
    wind: rows.map(readWind).find(Boolean),
    water: rows.map(readWater).find(Boolean),
  };
}

function parseRecentRows(text: string, minTimeMs: number): Row[] {
  return parseTable(text).filter((row) => readTimeMs(row) >= minTimeMs);
}

/** Parses latest_obs.txt. Throws if it has no row at or after `minTimeMs`. */
export function parseLatestObservations(text: string, minTimeMs: number): BuoyReading[] {
  const readings = parseRecentRows(text, minTimeMs).flatMap((row) => {
    const lat = readNumber(row, 'LAT');
    const lon = readNumber(row, 'LON');
    if (!row.STN || lat === undefined || lon === undefined) return [];
    return { stationId: row.STN.toUpperCase(), lat, lon, ...readMeasurements([row]) };
  });
  if (readings.length === 0) throw new Error(`latest_obs.txt has no row since ${minTimeMs}`);
  return readings;
}

/** Returns the newest measurements at or after `minTimeMs` in a station's realtime2 file. */
export function parseStationHistory(text: string, minTimeMs: number): Measurements {
  return readMeasurements(parseRecentRows(text, minTimeMs));
}

/** Maps uppercase station ids to the names in activestations.xml, omitting blank names. */
export function parseStationNames(xml: string): Map<string, string> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (tagName) => tagName === 'station',
  });
  const stations = stationListSchema.parse(parser.parse(xml)).stations.station;
  return new Map(stations.flatMap(({ id, name }) => (name ? [[id.toUpperCase(), name]] : [])));
}
