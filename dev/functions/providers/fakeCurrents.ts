import type { CurrentData, Station } from '@neaps/tide-database';
import { createTidePredictor } from '@neaps/tide-predictor';
import type { CurrentEvent } from '@domain/conditions/payloads';
import { DAY_MS, MINUTE_MS } from '@domain/durations';
import type { TimeRange } from '@domain/time/timeRange';
import { getHarmonicStation, getNoaaStation } from './harmonicStations';

const SAMPLE_INTERVAL_S = 180;

/** A peak of the flow in `direction`, or the slack before that flow. */
type ReferenceEvent = {
  direction: 'flood' | 'ebb';
  isSlack: boolean;
  timeMs: number;
  speedKt: number;
};

function predictReferenceEvents(station: Station, period: TimeRange): ReferenceEvent[] {
  const predictor = createTidePredictor(station.harmonic_constituents, {
    offset: station.current?.mean_flow ?? 0,
    nodeCorrections: 'schureman',
  });
  // `level` is the velocity in knots, positive during the flood. The margin covers time offsets.
  const samples = predictor.getTimelinePrediction({
    start: new Date(period.startMs - DAY_MS),
    end: new Date(period.endMs + DAY_MS),
    timeFidelity: SAMPLE_INTERVAL_S,
  });
  return samples.flatMap(({ time, level }, index): ReferenceEvent[] => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (!previous || !next) return [];
    const speedKt = Math.abs(level);
    const isSlack = Math.sign(level) !== Math.sign(previous.level);
    const isPeak = speedKt > Math.abs(previous.level) && speedKt >= Math.abs(next.level);
    if (!isSlack && !isPeak) return [];
    return [{ direction: level > 0 ? 'flood' : 'ebb', isSlack, timeMs: time.getTime(), speedKt }];
  });
}

function getCorrections(current: CurrentData, direction: ReferenceEvent['direction']) {
  const { offsets } = current;
  return {
    slackDelayMs: (offsets?.[`slack_before_${direction}`] ?? 0) * MINUTE_MS,
    peakDelayMs: (offsets?.[`${direction}_time`] ?? 0) * MINUTE_MS,
    speedRatio: offsets?.[`${direction}_speed_ratio`] ?? 1,
    towardDeg: current[`${direction}_direction`],
  };
}

function applyCorrections(event: ReferenceEvent, current: CurrentData): CurrentEvent {
  const corrections = getCorrections(current, event.direction);
  if (event.isSlack) {
    return { kind: 'slack', timeMs: event.timeMs + corrections.slackDelayMs, speedKt: 0 };
  }
  return {
    kind: event.direction,
    timeMs: event.timeMs + corrections.peakDelayMs,
    speedKt: Number((event.speedKt * corrections.speedRatio).toFixed(2)),
    towardDeg: corrections.towardDeg,
  };
}

export function predictCurrentEvents(stationId: string, period: TimeRange): CurrentEvent[] {
  const station = getNoaaStation(stationId);
  const { current } = station;
  if (!current) throw new Error(`Station ${stationId} is not a current station`);
  const reference = current.offsets ? getHarmonicStation(current.offsets.reference) : station;
  return predictReferenceEvents(reference, period)
    .map((event) => applyCorrections(event, current))
    .filter(({ timeMs }) => timeMs >= period.startMs && timeMs < period.endMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}
