import { HOUR_MS, MINUTE_MS } from '../durations';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { parseConstituents, type HarmonicConstants } from './harmonics';
import { applyHeightOffset, findTideConstants } from './tideExtremes';

/** The tide is diurnal where K1 exceeds M2 by this factor. */
const DIURNAL_AMPLITUDE_RATIO = 2;

const getMainConstituents = memoizeByIdentity((harmonics: HarmonicConstants) => {
  const terms = parseConstituents(harmonics);
  const findTerm = (name: string) => terms.find(({ constituent }) => constituent.name === name);
  return { M2: findTerm('M2'), K1: findTerm('K1') };
});

/**
 * Returns how much later the tide reaches `stationId` than `baseStationId`, within half a cycle of
 * the base's main constituent. Returns 0 if either station has no constants.
 */
export function calculateTideLagMs(stationId: string, baseStationId: string): number {
  const station = findTideConstants(stationId);
  const base = findTideConstants(baseStationId);
  if (!station || !base) return 0;
  const { M2, K1 } = getMainConstituents(base.harmonics);
  const name = (K1?.amplitude ?? 0) > DIURNAL_AMPLITUDE_RATIO * (M2?.amplitude ?? 0) ? 'K1' : 'M2';
  const term = getMainConstituents(station.harmonics)[name];
  const baseTerm = getMainConstituents(base.harmonics)[name];
  if (!term || !baseTerm) return 0;

  const periodMs = (360 / term.constituent.speed) * HOUR_MS;
  const getMeanDelayMs = ({ high: [highMinutes], low: [lowMinutes] }: typeof base) =>
    ((highMinutes + lowMinutes) / 2) * MINUTE_MS;
  const phaseLagMs = ((term.phaseDeg - baseTerm.phaseDeg) / 360) * periodMs;
  const lagMs = phaseLagMs + getMeanDelayMs(station) - getMeanDelayMs(base);
  return lagMs - periodMs * Math.round(lagMs / periodMs);
}

/** Estimates the daily range from the two main constituents. NaN for a station with no constants. */
export function estimateTideRangeFt(stationId: string): number {
  const constants = findTideConstants(stationId);
  if (!constants) return NaN;
  const [meanFt] = constants.harmonics;
  const { M2, K1 } = getMainConstituents(constants.harmonics);
  const amplitudeFt = (M2?.amplitude ?? 0) + (K1?.amplitude ?? 0);
  const highFt = applyHeightOffset(meanFt + amplitudeFt, constants.high);
  return highFt - applyHeightOffset(meanFt - amplitudeFt, constants.low);
}
