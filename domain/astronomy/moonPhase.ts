import { getMoonIllumination } from 'suncalc';
import { getMidpointMs, type TimeRange } from '../time/timeRange';

const MOON_PHASE_NAMES = [
  'New moon',
  'Waxing crescent',
  'First quarter',
  'Waxing gibbous',
  'Full moon',
  'Waning gibbous',
  'Last quarter',
  'Waning crescent',
] as const;

export type MoonPhaseName = (typeof MOON_PHASE_NAMES)[number];

type MoonPhase = {
  /** 0 at new moon, 0.25 at first quarter, 0.5 at full moon and 0.75 at last quarter. */
  cycleFraction: number;
  illuminatedFraction: number;
};

export const SYNODIC_MONTH_DAYS = 29.53;

/** New moon, full moon and the quarters are instants; their names apply this long on each side. */
const PRINCIPAL_PHASE_TOLERANCE_DAYS = 0.75;

export function calculateMoonPhase(timeMs: number): MoonPhase {
  const { phase, fraction } = getMoonIllumination(new Date(timeMs));
  return { cycleFraction: phase, illuminatedFraction: fraction };
}

/** A local `day` has one name, that of the phase at its noon. */
export function getMoonPhaseName(day: TimeRange): MoonPhaseName {
  const quarterCount = calculateMoonPhase(getMidpointMs(day)).cycleFraction * 4;
  const nearestQuarter = Math.round(quarterCount);
  const offsetDays = (Math.abs(quarterCount - nearestQuarter) * SYNODIC_MONTH_DAYS) / 4;
  const nameIndex =
    offsetDays <= PRINCIPAL_PHASE_TOLERANCE_DAYS
      ? 2 * nearestQuarter
      : 2 * Math.floor(quarterCount) + 1;
  // Index 8 is the new moon that ends the cycle.
  return MOON_PHASE_NAMES[nameIndex] ?? 'New moon';
}
