import { HISTORY_DAY_COUNT } from '@domain/conditions/keys';
import { DAY_MS } from '@domain/durations';
import { joinText } from '@domain/text/joinText';
import { addDays, getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatHour, formatMonthDay, formatWeekday } from '@domain/time/timeText';
import { getZoneLabel } from '@domain/time/timeZones';
import { findNearestIndex } from '@/ui/charts/chartGeometry';
import { floorToStep, FORECAST_DURATION_MS, FORECAST_STEP_MS } from '../calculations/forecast';
import type { LocationTime } from '../calculations/locationTime';
import { PRESENT_TIME, type SelectedTime } from './layerState';

/** One position of the slider. The `date` of an image is a UTC day. */
export type TimelineStep =
  | { kind: 'pastImage' | 'latestImage'; date: LocalDate }
  | { kind: 'now' | 'forecastHour' | 'forecastDay'; timeMs: number };

const DAY_PREFIXES = { pastImage: 'Past', latestImage: 'Latest', forecastDay: 'Forecast' };

function listFutureTimesMs(nowMs: number, stepMs: number, modelEndMs: number): number[] {
  const firstMs = floorToStep(nowMs) + FORECAST_STEP_MS;
  const endMs = Math.min(modelEndMs, floorToStep(nowMs) + FORECAST_DURATION_MS);
  const stepCount = Math.max(Math.floor((endMs - firstMs) / stepMs) + 1, 0);
  return Array.from({ length: stepCount }, (_, index) => firstMs + index * stepMs);
}

/**
 * Lists the present and then the model's 3-hour steps, for seven days or until the model ends. A
 * later `selectedTimeMs` is one more step, so that the map does not show another time in its place.
 */
export function listForecastTimeline(
  nowMs: number,
  modelEndMs: number,
  selectedTimeMs: number | null = null,
): TimelineStep[] {
  const timesMs = listFutureTimesMs(nowMs, FORECAST_STEP_MS, modelEndMs);
  if (selectedTimeMs && selectedTimeMs > Math.max(modelEndMs, nowMs)) timesMs.push(selectedTimeMs);
  return [
    { kind: 'now', timeMs: nowMs },
    ...timesMs.map((timeMs): TimelineStep => ({ kind: 'forecastHour', timeMs })),
  ];
}

type ImageTimelineOptions = {
  latestImageMs: number;
  /** It stays on the timeline when newer images arrive. */
  selectedDate: LocalDate | null;
  nowMs: number;
  modelEndMs: number;
};

/** Lists a week of images, and then one forecast a day until the model ends. */
export function listImageTimeline(options: ImageTimelineOptions): TimelineStep[] {
  const { latestImageMs, selectedDate, nowMs, modelEndMs } = options;
  const latestDate = getLocalDate(latestImageMs, 'UTC');
  const pastDates = new Set(
    Array.from({ length: HISTORY_DAY_COUNT - 1 }, (_, index) => addDays(latestDate, -1 - index)),
  );
  if (selectedDate) pastDates.add(selectedDate);
  const timesMs = listFutureTimesMs(nowMs, DAY_MS, modelEndMs);
  return [
    ...[...pastDates].sort().map((date): TimelineStep => ({ kind: 'pastImage', date })),
    { kind: 'latestImage', date: latestDate },
    ...timesMs.map((timeMs): TimelineStep => ({ kind: 'forecastDay', timeMs })),
  ];
}

/** Returns the index of the step nearest to the selection. A time that has passed is the present. */
export function findStepIndex(
  timeline: TimelineStep[],
  { selectedTimeMs, imageDate }: SelectedTime,
  { nowMs, timeZone }: Pick<LocationTime, 'nowMs' | 'timeZone'>,
): number {
  const imageIndex = timeline.findIndex(
    (step) => step.kind === 'pastImage' && step.date === imageDate,
  );
  if (imageIndex >= 0) return imageIndex;

  // Spot Detail selects any hour, and the daily step nearest to it can be on another date.
  if (selectedTimeMs !== null && selectedTimeMs > nowMs) {
    const date = getLocalDate(selectedTimeMs, timeZone);
    const dayIndex = timeline.findIndex(
      (step) => step.kind === 'forecastDay' && getStepDate(step, timeZone) === date,
    );
    if (dayIndex >= 0) return dayIndex;
  }

  const timesMs = timeline.map((step) => {
    if ('timeMs' in step) return step.timeMs;
    return step.kind === 'latestImage' ? nowMs : -Infinity;
  });
  return findNearestIndex(timesMs, selectedTimeMs ?? nowMs);
}

export function isPresentStep({ kind }: TimelineStep): boolean {
  return kind === 'now' || kind === 'latestImage';
}

/** The inverse of `findStepIndex`. */
export function getStepSelection(step: TimelineStep): SelectedTime {
  if (isPresentStep(step)) return PRESENT_TIME;
  return 'date' in step
    ? { ...PRESENT_TIME, imageDate: step.date }
    : { ...PRESENT_TIME, selectedTimeMs: step.timeMs };
}

export function getStepDate(step: TimelineStep, timeZone: string): LocalDate {
  return 'date' in step ? step.date : getLocalDate(step.timeMs, timeZone);
}

/** Returns text such as "Now", "Today, 4 pm", "Sat Jan 9, 4 pm EST" or "Forecast, Sat Jan 9". */
export function formatStep(step: TimelineStep, time: LocationTime): string {
  const { today, timeZone, phoneTimeZone } = time;
  const date = getStepDate(step, timeZone);
  const day = `${formatWeekday(date)} ${formatMonthDay(date)}`;
  if (step.kind === 'now') return 'Now';
  if (step.kind !== 'forecastHour') return `${DAY_PREFIXES[step.kind]}, ${day}`;
  const zoneLabel = getZoneLabel(step.timeMs, timeZone, phoneTimeZone);
  const hour = joinText([formatHour(step.timeMs, timeZone), zoneLabel], ' ');
  return `${date === today ? 'Today' : day}, ${hour}`;
}
