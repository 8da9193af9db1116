import type { CurrentEvent } from '../conditions/payloads';
import { HOUR_MS, MINUTE_MS } from '../durations';
import { roundToDigits } from '../numbers';
import { compareByTime, expandRange, isInRange, type TimeRange } from '../time/timeRange';
import { getHarmonicCurve, listZeroCrossings, type ConstantsFile } from './harmonics';

/** `slackDelayMinutes` applies to the slack before the flow. */
type FlowOffset = [
  slackDelayMinutes: number,
  peakDelayMinutes: number,
  speedRatio: number,
  towardDeg: number | null,
];

/** A reference station has offsets too, for its directions, and refers to itself. */
export type CurrentOffsets = [referenceId: string, flood: FlowOffset, ebb: FlowOffset];

const MAX_DELAY_MS = 12 * HOUR_MS;

/**
 * Computes the slacks and peaks in [`startMs`, `endMs`) from the bundled constants, in ascending
 * order. Returns none for an unknown station.
 */
export function calculateCurrentEvents(query: TimeRange & { stationId: string }): CurrentEvent[] {
  // `require` defers the evaluation of the file until its first use.
  const file: ConstantsFile<CurrentOffsets> = require('../../assets/stations/currentConstants.json');
  if (!Object.hasOwn(file.offsets, query.stationId)) return [];
  const [referenceId, flood, ebb] = file.offsets[query.stationId]!;
  const { getValue: getVelocityKt, getSlope } = getHarmonicCurve(file.harmonics[referenceId]!);
  const range = expandRange(query, MAX_DELAY_MS);

  const slacks = listZeroCrossings(getVelocityKt, range).map(
    ({ timeMs, isRising }): CurrentEvent => {
      const [slackDelayMinutes] = isRising ? flood : ebb;
      return { kind: 'slack', timeMs: timeMs + slackDelayMinutes * MINUTE_MS, speedKt: 0 };
    },
  );
  // As in NOAA's tables, the weakest flow between two peaks in one direction is an event too.
  const peaks = listZeroCrossings(getSlope, range).map(({ timeMs }): CurrentEvent => {
    const velocityKt = getVelocityKt(timeMs);
    const [, peakDelayMinutes, speedRatio, towardDeg] = velocityKt > 0 ? flood : ebb;
    return {
      kind: velocityKt > 0 ? 'flood' : 'ebb',
      timeMs: timeMs + peakDelayMinutes * MINUTE_MS,
      speedKt: roundToDigits(Math.abs(velocityKt) * speedRatio, 2),
      towardDeg: towardDeg ?? undefined,
    };
  });
  return [...slacks, ...peaks].filter(({ timeMs }) => isInRange(timeMs, query)).sort(compareByTime);
}
