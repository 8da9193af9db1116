import type { TideExtreme } from '../conditions/payloads';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { roundToDigits } from '../numbers';
import { compareByTime, expandRange, isInRange, type TimeRange } from '../time/timeRange';
import {
  getHarmonicCurve,
  listZeroCrossings,
  type ConstantsFile,
  type HarmonicConstants,
} from './harmonics';

/** NOAA gives either a ratio or an addend for a height. */
type ExtremeOffset = [delayMinutes: number, heightRatio: number, heightAddendFt: number];

export type TideOffsets = [referenceId: string, high: ExtremeOffset, low: ExtremeOffset];

/** The harmonics of a subordinate station are those of its reference station. */
export type TideConstants = {
  harmonics: HarmonicConstants;
  high: ExtremeOffset;
  low: ExtremeOffset;
};

const IDENTITY_OFFSET: ExtremeOffset = [0, 1, 0];

// A high and a low that are closer than this in both time and height are omitted, as NOAA omits most.
const MIN_EXTREME_INTERVAL_MS = 2 * HOUR_MS;
const MIN_EXTREME_DIFFERENCE_FT = 0.1;

const lastResultsByReference = new Map<
  HarmonicConstants,
  TimeRange & { extremes: TideExtreme[] }
>();

export function findTideConstants(stationId: string): TideConstants | undefined {
  // `require` defers the evaluation of the file until its first use.
  const file: ConstantsFile<TideOffsets> = require('../../assets/stations/tideConstants.json');
  const [referenceId, high, low] = Object.hasOwn(file.offsets, stationId)
    ? file.offsets[stationId]!
    : [stationId, IDENTITY_OFFSET, IDENTITY_OFFSET];
  if (!Object.hasOwn(file.harmonics, referenceId)) return undefined;
  return { harmonics: file.harmonics[referenceId]!, high, low };
}

export function applyHeightOffset(heightFt: number, [, ratio, addendFt]: ExtremeOffset): number {
  return heightFt * ratio + addendFt;
}

function areExtremesDistinct(first: TideExtreme, second: TideExtreme): boolean {
  return (
    second.timeMs - first.timeMs >= MIN_EXTREME_INTERVAL_MS ||
    Math.abs(second.heightFt - first.heightFt) >= MIN_EXTREME_DIFFERENCE_FT
  );
}

function calculateReferenceExtremes(harmonics: HarmonicConstants, range: TimeRange): TideExtreme[] {
  const { getValue, getSlope } = getHarmonicCurve(harmonics);
  const extremes: TideExtreme[] = [];
  for (const { timeMs, isRising } of listZeroCrossings(getSlope, range)) {
    const kind = isRising ? 'low' : 'high';
    const extreme: TideExtreme = { kind, timeMs, heightFt: getValue(timeMs) };
    const previous = extremes.at(-1);
    if (!previous || areExtremesDistinct(previous, extreme)) extremes.push(extreme);
    else extremes.pop();
  }
  return extremes;
}

/** Neighboring stations share a reference, and a comparison of spots asks each for the same range. */
function getReferenceExtremes(harmonics: HarmonicConstants, range: TimeRange): TideExtreme[] {
  const last = lastResultsByReference.get(harmonics);
  if (last?.startMs === range.startMs && last.endMs === range.endMs) return last.extremes;
  const extremes = calculateReferenceExtremes(harmonics, range);
  lastResultsByReference.set(harmonics, { ...range, extremes });
  return extremes;
}

/**
 * Computes the highs and lows in [`startMs`, `endMs`) from the bundled constants, in ascending
 * order. Returns none for an unknown station.
 */
export function calculateTideExtremes(query: TimeRange & { stationId: string }): TideExtreme[] {
  const constants = findTideConstants(query.stationId);
  if (!constants) return [];
  // The margin covers the extremes that a delay moves into the range.
  return getReferenceExtremes(constants.harmonics, expandRange(query, DAY_MS))
    .map(({ kind, timeMs, heightFt }) => {
      const [delayMinutes] = constants[kind];
      return {
        kind,
        timeMs: timeMs + delayMinutes * MINUTE_MS,
        heightFt: roundToDigits(applyHeightOffset(heightFt, constants[kind]), 3),
      };
    })
    .filter(({ timeMs }) => isInRange(timeMs, query))
    .sort(compareByTime);
}
