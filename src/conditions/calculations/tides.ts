import type { TideCurve, TideExtreme } from '@domain/conditions/payloads';
import type { Station } from '@domain/conditions/stations';
import { MINUTE_MS } from '@domain/durations';
import { clampNumber, interpolateLinear } from '@domain/numbers';
import { getHarmonicCurve } from '@domain/tides/harmonics';
import { calculateTideExtremes, findTideConstants } from '@domain/tides/tideExtremes';
import { expandRange, type TimeRange } from '@domain/time/timeRange';
import type { EntryLookup } from '../cache/conditionsState';
import { findSegment, interpolateHalfCosine } from './interpolation';
import {
  joinOfficialEvents,
  listTideCurveKeys,
  listTideExtremesKeys,
  PREDICTION_MARGIN_MS,
} from './requiredKeys';

/** Returns feet above MLLW, or undefined where the underlying data does not cover `timeMs`. */
type HeightFunction = (timeMs: number) => number | undefined;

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

/** Stretching a smaller rise or fall would magnify its ripples. */
const MIN_REFERENCE_CHANGE_FT = 0.1;

function createOfficialCurve(months: TideCurve[]): HeightFunction {
  const getSampleFt = (sampleMs: number) =>
    months
      .map(({ startMs, stepMs, heightsFt }) => heightsFt[(sampleMs - startMs) / stepMs])
      .find((heightFt) => heightFt !== undefined);

  return (timeMs) => {
    if (!months[0]) return undefined;
    const { startMs, stepMs } = months[0];
    const stepCount = (timeMs - startMs) / stepMs;
    // The two samples can belong to different months.
    const previousFt = getSampleFt(startMs + Math.floor(stepCount) * stepMs);
    const nextFt = getSampleFt(startMs + Math.ceil(stepCount) * stepMs);
    if (previousFt === undefined || nextFt === undefined) return undefined;
    return interpolateLinear(previousFt, nextFt, stepCount - Math.floor(stepCount));
  };
}

function createCosineCurve(extremes: TideExtreme[]): HeightFunction {
  return (timeMs) => {
    const segment = findSegment(extremes, timeMs);
    if (!segment) return undefined;
    const { previous, next, progress } = segment;
    return interpolateHalfCosine(previous.heightFt, next.heightFt, progress);
  };
}

/**
 * Stretches each rise and fall of the reference station's computed curve to join `extremes`, which
 * are those of `stationId`. A reference station is its own reference.
 */
function createStretchedCurve(stationId: string, extremes: TideExtreme[]): HeightFunction {
  const constants = findTideConstants(stationId);
  if (!constants) return () => undefined;
  const getReferenceFt = getHarmonicCurve(constants.harmonics).getValue;
  const anchors = extremes.map((extreme) => {
    const [delayMinutes] = constants[extreme.kind];
    const referenceMs = extreme.timeMs - delayMinutes * MINUTE_MS;
    return { ...extreme, referenceMs, referenceFt: getReferenceFt(referenceMs) };
  });

  return (timeMs) => {
    const segment = findSegment(anchors, timeMs);
    if (!segment) return undefined;
    const { previous, next, progress } = segment;
    const changeFt = next.referenceFt - previous.referenceFt;
    // The reference can move the other way if NOAA has revised the station since it was bundled.
    const direction = Math.sign(next.heightFt - previous.heightFt);
    if (direction * changeFt < MIN_REFERENCE_CHANGE_FT) return undefined;
    const referenceMs = interpolateLinear(previous.referenceMs, next.referenceMs, progress);
    const fraction = (getReferenceFt(referenceMs) - previous.referenceFt) / changeFt;
    return interpolateLinear(previous.heightFt, next.heightFt, clampNumber(fraction, 0, 1));
  };
}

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
