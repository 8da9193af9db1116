import type { TideCurve, TideExtreme } from '@domain/conditions/payloads';
import { MINUTE_MS } from '@domain/durations';
import { clampNumber, interpolateLinear } from '@domain/numbers';
import { getHarmonicCurve } from '@domain/tides/harmonics';
import { findTideConstants } from '@domain/tides/tideExtremes';
import { findSegment, interpolateHalfCosine } from './interpolation';

/** Returns feet above MLLW, or undefined where the underlying data does not cover `timeMs`. */
export type HeightFunction = (timeMs: number) => number | undefined;

/** Stretching a smaller rise or fall would magnify its ripples. */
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
 * Stretches each rise and fall of the reference station's computed curve to join `extremes`, which
 * are those of `stationId`. A reference station is its own reference.
 */
export function createStretchedCurve(stationId: string, extremes: TideExtreme[]): HeightFunction {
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
