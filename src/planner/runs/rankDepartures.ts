import { calculateNightIntervals } from '@domain/astronomy/daylight';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { getInstantMs, getLocalDate, getTimeOfDayMs } from '@domain/time/localDates';
import { isInRange } from '@domain/time/timeRange';
import { calculateLimitFraction, type Limits } from '@/conditions/calculations/limits';
import { compareByHazards } from '@/conditions/calculations/weather';
import { listWeekDates, WEEK_DAY_COUNT } from '../bestTimes/sampleHours';
import type { Assessment, Assessor } from '../forecast/assessment';
import { getDock, getRunTimeZone, listRunVisits, type RunTimes, type RunValues } from './itinerary';

/** The same run at other times, with the worst conditions from dock to dock. */
export type Departure = RunTimes & { assessment: Assessment; isReturnAtNight: boolean };

type Candidate = Departure & { cost: number };

/** From the planned time of day, nearest first. A day trip thus never becomes a night trip. */
const SHIFTS_HOURS = [0, -1, 1, -2, 2, -3, 3];

// Costs are added to the highest fraction of a limit that the run reaches.
const COST_PER_SHIFT_HOUR = 0.03;
const NIGHT_RETURN_COST = 0.2;

function isWithinLimits({ assessment }: Departure): boolean {
  return assessment.status === 'withinLimits';
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    compareByHazards(first.assessment.weather, second.assessment.weather) ||
    first.cost - second.cost ||
    first.departAt - second.departAt
  );
}

/**
 * Finds the best departure of each of seven days for a run of the same duration. `ranked` has those
 * within the limits, best first. `rejected` has the other days in order, at the planned time.
 */
export function rankDepartures(
  run: RunValues,
  { assessVisits, limits, nowMs }: { assessVisits: Assessor; limits: Limits; nowMs: number },
): { ranked: Departure[]; rejected: Departure[] } {
  const timeZone = getRunTimeZone(run);
  const durationMs = run.returnAt - run.departAt;
  const lastReturnMs = nowMs + (WEEK_DAY_COUNT + 1) * DAY_MS + durationMs;
  const nights = calculateNightIntervals({ ...getDock(run), startMs: nowMs, endMs: lastReturnMs });

  function listCandidates(plannedMs: number): Candidate[] {
    return SHIFTS_HOURS.flatMap((shiftHours) => {
      const departAt = plannedMs + shiftHours * HOUR_MS;
      const times = { departAt, returnAt: departAt + durationMs };
      const assessment = departAt >= nowMs && assessVisits(listRunVisits(run, times));
      if (!assessment) return [];
      const isReturnAtNight = nights.some((night) => isInRange(times.returnAt, night));
      const cost =
        calculateLimitFraction(assessment.weather, limits) +
        COST_PER_SHIFT_HOUR * Math.abs(shiftHours) +
        (isReturnAtNight ? NIGHT_RETURN_COST : 0);
      return { ...times, assessment, isReturnAtNight, cost };
    });
  }

  const today = getLocalDate(nowMs, timeZone);
  const departures = listWeekDates(today).flatMap((date) => {
    const plannedMs = getInstantMs(date, getTimeOfDayMs(run.departAt, timeZone), timeZone);
    const candidates = listCandidates(plannedMs);
    return candidates.filter(isWithinLimits).sort(compareCandidates)[0] ?? candidates[0] ?? [];
  });
  return {
    ranked: departures.filter(isWithinLimits).sort(compareCandidates),
    rejected: departures.filter((departure) => !isWithinLimits(departure)),
  };
}
