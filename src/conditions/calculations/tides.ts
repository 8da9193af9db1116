import type { TideExtreme } from '@domain/conditions/payloads';
import type { Station } from '@domain/conditions/stations';
import { MINUTE_MS } from '@domain/durations';
import { calculateTideExtremes } from '@domain/tides/tideExtremes';
import { expandRange, type TimeRange } from '@domain/time/timeRange';
import type { EntryLookup } from '../cache/conditionsState';
import { findSegment } from './interpolation';
import {
  joinOfficialEvents,
  listTideCurveKeys,
  listTideExtremesKeys,
  PREDICTION_MARGIN_MS,
} from './requiredKeys';
import {
  createCosineCurve,
  createOfficialCurve,
  createStretchedCurve,
  type HeightFunction,
} from './tideCurves';

export type TidePrediction = {
  /** The highs and lows, ascending, including two days on each side of the range. */
  extremes: TideExtreme[];
  getHeightFt: HeightFunction;
  /** True if `extremes` comes from the bundled constants and not from NOAA's predictions. */
  isComputed: boolean;
  /** True unless NOAA's own curve for the station covers the whole range. */
  isEstimated: boolean;
};

export type TidePoint = { timeMs: number; heightFt: number };

type TideState = {
  heightFt: number;
  direction: 'rising' | 'falling';
  /** `high` or `low` within 30 minutes of an extreme, otherwise the direction. */
  stage: 'rising' | 'falling' | 'high' | 'low';
  nextExtreme?: TideExtreme;
};

const SERIES_STEP_MS = 10 * MINUTE_MS;
const EXTREME_STAGE_RADIUS_MS = 30 * MINUTE_MS;
const SLOPE_INTERVAL_MS = 30 * MINUTE_MS;

/**
 * Uses NOAA's predictions if `getEntry` has them for all of `range`, and computes the tide
 * otherwise. Returns undefined if neither covers an end of `range`.
 */
export function createTidePrediction(
  station: Station,
  range: TimeRange,
  getEntry: EntryLookup,
): TidePrediction | undefined {
  const rangeWithMargin = expandRange(range, PREDICTION_MARGIN_MS);
  const years = listTideExtremesKeys(station, range).map((key) => getEntry(key)?.payload);
  const officialExtremes = joinOfficialEvents(years, rangeWithMargin);
  const extremes =
    officialExtremes ?? calculateTideExtremes({ stationId: station.id, ...rangeWithMargin });

  const getOfficialFt = createOfficialCurve(
    listTideCurveKeys(station, range).flatMap((key) => getEntry(key)?.payload ?? []),
  );
  const getStretchedFt = createStretchedCurve(station.id, extremes);
  const getCosineFt = createCosineCurve(extremes);
  const getHeightFt = (timeMs: number) =>
    getOfficialFt(timeMs) ?? getStretchedFt(timeMs) ?? getCosineFt(timeMs);

  const endsMs = [range.startMs, range.endMs];
  if (endsMs.every((timeMs) => getHeightFt(timeMs) === undefined)) return undefined;
  const isEstimated = endsMs.some((timeMs) => getOfficialFt(timeMs) === undefined);
  return { extremes, getHeightFt, isComputed: !officialExtremes, isEstimated };
}

/** Returns text such as "Tide at Cedar Run (computed)". */
export function formatTideSource(
  station?: Station,
  prediction?: TidePrediction,
): string | undefined {
  if (!station || !prediction) return undefined;
  return `Tide at ${station.name}${prediction.isComputed ? ' (computed)' : ''}`;
}

/** Samples `range` every 10 minutes, including both ends. Times with no data are omitted. */
export function calculateTideSeries(prediction: TidePrediction, range: TimeRange): TidePoint[] {
  const points: TidePoint[] = [];
  for (let timeMs = range.startMs; timeMs <= range.endMs; timeMs += SERIES_STEP_MS) {
    const heightFt = prediction.getHeightFt(timeMs);
    if (heightFt !== undefined) points.push({ timeMs, heightFt });
  }
  return points;
}

function isTideRising(prediction: TidePrediction, { timeMs, heightFt }: TidePoint): boolean {
  const segment = findSegment(prediction.extremes, timeMs);
  if (segment && segment.previous.kind !== segment.next.kind) return segment.next.kind === 'high';
  // NOAA omits very small extremes, so two highs or two lows can be consecutive.
  return (prediction.getHeightFt(timeMs + SLOPE_INTERVAL_MS) ?? heightFt) > heightFt;
}

export function calculateTideState(
  prediction: TidePrediction,
  timeMs: number,
): TideState | undefined {
  const { extremes, getHeightFt } = prediction;
  const heightFt = getHeightFt(timeMs);
  if (heightFt === undefined) return undefined;
  const direction = isTideRising(prediction, { timeMs, heightFt }) ? 'rising' : 'falling';
  const nearExtreme = extremes.find(
    (extreme) => Math.abs(extreme.timeMs - timeMs) <= EXTREME_STAGE_RADIUS_MS,
  );
  const nextExtreme = extremes.find((extreme) => extreme.timeMs > timeMs);
  return { heightFt, direction, stage: nearExtreme?.kind ?? direction, nextExtreme };
}
