import { calculateNightIntervals } from '@domain/astronomy/daylight';
import { calculateSunEvents } from '@domain/astronomy/sunMoonEvents';
import { HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { joinText } from '@domain/text/joinText';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { createRangeAround, isInRange, type TimeRange } from '@domain/time/timeRange';
import { formatDay, formatDuration, formatTime, formatWeekday } from '@domain/time/timeText';
import type { UnitSystem } from '@domain/units';
import { formatRoundedQuantity } from '@/conditions/calculations/conditionsText';
import { getRunTimeZone, type FuelPlan, type RunValues } from './itinerary';

/** An arrival farther than this from sunrise or sunset is simply in daylight or in the dark. */
const SUN_EVENT_RADIUS_MS = 2 * HOUR_MS;

/** Returns text such as "Sat 6:00 am". */
export function formatWeekdayAndTime(timeMs: number, timeZone: string): string {
  return `${formatWeekday(getLocalDate(timeMs, timeZone))} ${formatTime(timeMs, timeZone)}`;
}

/** Names the weekday of the end only if it differs from that of the start. */
export function formatEndTime({ startMs, endMs }: TimeRange, timeZone: string): string {
  const isSameDay = getLocalDate(startMs, timeZone) === getLocalDate(endMs, timeZone);
  return isSameDay ? formatTime(endMs, timeZone) : formatWeekdayAndTime(endMs, timeZone);
}

/** Returns text such as "Sat 6:00 am – 9:16 am" or "Sat 10:00 pm – Sun 1:16 am". */
export function formatPartTimes(range: TimeRange, timeZone: string): string {
  return `${formatWeekdayAndTime(range.startMs, timeZone)} – ${formatEndTime(range, timeZone)}`;
}

/** Returns text such as "Tomorrow · 6:00 am – 4:00 pm". */
export function formatRunTimes(run: RunValues, today: LocalDate): string {
  const { departAt: startMs, returnAt: endMs } = run;
  const timeZone = getRunTimeZone(run);
  const day = formatDay(getLocalDate(startMs, timeZone), today);
  return `${day} · ${formatTime(startMs, timeZone)} – ${formatEndTime({ startMs, endMs }, timeZone)}`;
}

/** Returns text such as "53 min after sunrise", "in daylight" or "in the dark". */
export function formatDaylight({ lat, lon }: Position, timeMs: number): string {
  const query = { lat, lon, ...createRangeAround(timeMs, SUN_EVENT_RADIUS_MS) };
  const [event] = calculateSunEvents(query);
  if (event) {
    const relation = timeMs < event.timeMs ? 'before' : 'after';
    return `${formatDuration(Math.abs(timeMs - event.timeMs))} ${relation} ${event.kind}`;
  }
  const isNight = calculateNightIntervals(query).some((night) => isInRange(timeMs, night));
  return isNight ? 'in the dark' : 'in daylight';
}

/** Returns text such as "203 gal running + 30 gal fishing. Your 400 gal tank gives 267 gal…". */
export function formatFuelDetail({ runningGal, totalGal, tank }: FuelPlan, units: UnitSystem) {
  const formatVolume = (gal: number) => formatRoundedQuantity('volume', gal, units);
  const useText =
    totalGal > runningGal
      ? `${formatVolume(runningGal)} running + ${formatVolume(totalGal - runningGal)} fishing.`
      : 'Running only, with no fuel for fishing.';
  const tankText = tank
    ? `A full ${formatVolume(tank.capacityGal)} tank gives ${formatVolume(tank.usableGal)} with a third in reserve.`
    : 'Choose a boat with a fuel capacity to check the reserve.';
  return joinText([useText, tankText], ' ');
}
