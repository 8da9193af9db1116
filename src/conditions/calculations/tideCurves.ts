import type { TideCurve, TideExtreme } from '@domain/conditions/payloads';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { clampNumber, interpolateLinear } from '@domain/numbers';
import { findSegment, interpolateHalfCosine } from './interpolation';

/** Returns feet above MLLW, or undefined where the underlying data does not cover `timeMs`. */
export type HeightFunction = (timeMs: number) => number | undefined;

const MAX_STATION_LAG_MS = 15 * HOUR_MS;
const LAG_TOLERANCE_MS = 5 * MINUTE_MS;

/** The shape of a smaller rise or fall is dominated by the curve's 0.01 ft resolution. */
const MIN_REFERENCE_CHANGE_FT = 0.1;

export function createOfficialCurve(months: TideCurve[]): HeightFunction {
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

export function createCosineCurve(extremes: TideExtreme[]): HeightFunction {
  return (timeMs) => {
    const segment = findSegment(extremes, timeMs);
    if (!segment) return undefined;
    const { previous, next, progress } = segment;
    return interpolateHalfCosine(previous.heightFt, next.heightFt, progress);
  };
}

/**
 * NOAA derives a subordinate station's times by adding one constant per kind to the reference's.
 * It can exceed half a tidal cycle, so it is the most frequent time difference, not the smallest.
 */
function findLagMs(
  kind: TideExtreme['kind'],
  extremes: TideExtreme[],
  referenceExtremes: TideExtreme[],
): number | undefined {
  const listTimesMs = (events: TideExtreme[]) =>
    events.filter((event) => event.kind === kind).map((event) => event.timeMs);
  const referenceTimesMs = listTimesMs(referenceExtremes);
  const lagsMs = listTimesMs(extremes)
    .flatMap((timeMs) => referenceTimesMs.map((referenceMs) => timeMs - referenceMs))
    .filter((lagMs) => Math.abs(lagMs) <= MAX_STATION_LAG_MS);
  const countMatches = (lagMs: number) =>
    lagsMs.filter((otherMs) => Math.abs(otherMs - lagMs) <= LAG_TOLERANCE_MS).length;
  return lagsMs.sort(
    (first, second) =>
      countMatches(second) - countMatches(first) || Math.abs(first) - Math.abs(second),
  )[0];
}

/** Stretches each rise and fall of the reference station's curve to join the station's extremes. */
export function createStretchedCurve(
  extremes: TideExtreme[],
  referenceExtremes: TideExtreme[],
  getReferenceFt: HeightFunction,
): HeightFunction {
  const highLagMs = findLagMs('high', extremes, referenceExtremes);
  const lowLagMs = findLagMs('low', extremes, referenceExtremes);
  if (highLagMs === undefined || lowLagMs === undefined) return () => undefined;
  const getReferenceMs = ({ kind, timeMs }: TideExtreme) =>
    timeMs - (kind === 'high' ? highLagMs : lowLagMs);

  return (timeMs) => {
    const segment = findSegment(extremes, timeMs);
    if (!segment) return undefined;
    const { previous, next, progress } = segment;
    const startMs = getReferenceMs(previous);
    const endMs = getReferenceMs(next);
    const startFt = getReferenceFt(startMs);
    const endFt = getReferenceFt(endMs);
    const referenceFt = getReferenceFt(interpolateLinear(startMs, endMs, progress));
    if (startFt === undefined || endFt === undefined || referenceFt === undefined) return undefined;
    if (Math.abs(endFt - startFt) < MIN_REFERENCE_CHANGE_FT) return undefined;

    const fraction = clampNumber((referenceFt - startFt) / (endFt - startFt), 0, 1);
    return interpolateLinear(previous.heightFt, next.heightFt, fraction);
  };
}
