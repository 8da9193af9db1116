import type { ConditionsKey, ConditionsKeyOf, TileKey } from '@domain/conditions/keys';
import { isReferenceStation, type Station } from '@domain/conditions/stations';
import { getTileKey } from '@domain/conditions/tileGrid';
import { DAY_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { expandRange, isInRange, type TimeRange } from '@domain/time/timeRange';

/** A value at the edge of a range depends on the predicted events up to this far outside it. */
export const PREDICTION_MARGIN_MS = 2 * DAY_MS;

// The server refuses a whole request if one of its keys has a year outside these limits.
const MIN_YEAR = 1970;
const MAX_YEAR = 2100;

function getMonthIndex(timeMs: number): number {
  const date = new Date(timeMs);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

function listPredictionMonths(range: TimeRange): { year: number; month: number }[] {
  const { startMs, endMs } = expandRange(range, PREDICTION_MARGIN_MS);
  const months = [];
  for (let index = getMonthIndex(startMs); index <= getMonthIndex(endMs); index++) {
    months.push({ year: Math.floor(index / 12), month: (index % 12) + 1 });
  }
  return months.filter(({ year }) => year >= MIN_YEAR && year <= MAX_YEAR);
}

/** Joins the payloads of consecutive prediction keys. Returns undefined unless every key has one. */
export function joinOfficialEvents<Event extends { timeMs: number }>(
  payloads: (Event[] | undefined)[],
  range: TimeRange,
): Event[] | undefined {
  if (payloads.length === 0 || !payloads.every((payload) => payload !== undefined))
    return undefined;
  return payloads.flat().filter(({ timeMs }) => isInRange(timeMs, range));
}

export function listTideExtremesKeys(
  { id: stationId }: Station,
  range: TimeRange,
): ConditionsKeyOf<'tideExtremes'>[] {
  const years = new Set(listPredictionMonths(range).map(({ year }) => year));
  return [...years].map((year) => ({ type: 'tideExtremes', stationId, year }));
}

export function listTideCurveKeys(
  station: Station,
  range: TimeRange,
): ConditionsKeyOf<'tideCurve'>[] {
  const months = isReferenceStation(station) ? listPredictionMonths(range) : [];
  return months.map((period) => ({ type: 'tideCurve', stationId: station.id, ...period }));
}

/** Lists the keys that `createTidePrediction` reads. */
export function listTideKeys(station: Station, range: TimeRange): ConditionsKey[] {
  return [...listTideExtremesKeys(station, range), ...listTideCurveKeys(station, range)];
}

/** Lists the keys that `createCurrentPrediction` reads. */
export function listCurrentKeys(
  { id: stationId }: Pick<Station, 'id'>,
  range: TimeRange,
): ConditionsKeyOf<'currentEvents'>[] {
  const months = listPredictionMonths(range);
  return months.map((period) => ({ type: 'currentEvents', stationId, ...period }));
}

/** Lists the keys that `locateMarinePoint` reads. */
export function listForecastKeys(position: Position): TileKey[] {
  const layers = ['waves', 'weather', 'sst'] as const;
  return layers.map((layer) => getTileKey(layer, 'detail', position));
}

export function getBuoysKey(position: Position): ConditionsKeyOf<'buoys'> {
  // Buoys are grouped by the squares of the detail tiles.
  const { south, west } = getTileKey('waves', 'detail', position);
  return { type: 'buoys', south, west };
}
