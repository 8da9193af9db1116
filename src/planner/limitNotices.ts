import type { Href } from 'expo-router';
import pLimit from 'p-limit';
import { z } from 'zod';
import { DAY_MS } from '@domain/durations';
import { forEachInSteps, runSteps } from '@domain/steps';
import { joinText } from '@domain/text/joinText';
import { getLocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import type { UnitSystem } from '@domain/units';
import { formatWindReading } from '@/conditions/calculations/conditionsText';
import { updateReminders, type Reminder } from '@/reminders/updateReminders';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords } from '@/store/records';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { defineSessionState } from '@/store/sessionScope';
import {
  createAssessor,
  listForecastSites,
  type Assessment,
  type Visit,
} from './forecast/assessment';
import { formatWaves } from './forecast/forecastText';
import { loadSiteConditions } from './forecast/sites';
import { getPlanHref, getRunHref } from './planHrefs';
import { getPlanVisit } from './planTime';
import { getRunTimeZone, listRunVisits } from './runs/itinerary';

/** A plan or a run that has not ended. `id` changes with its start time. */
type Schedule = { id: string; name: string; href: Href; visits: Visit[] };

/**
 * The schedules that were not outside the limits at some check. One that was outside them from the
 * start gets no notice, because the user saw that when saving it.
 */
const watchedIdsState = defineLocalState({
  name: 'watchedScheduleIds',
  scope: 'user',
  schema: z.array(z.string()),
  defaultValue: [],
});

/** The app's task and the system's background task can run at once. */
const getCheckQueue = defineSessionState(() => pLimit(1));

function listPlanSchedules(store: AppStore, nowMs: number): Schedule[] {
  // Skips most past plans before the slower calculation of their exact times.
  const minDate = getLocalDate(nowMs - 2 * DAY_MS, 'UTC');
  return getRecords(store, 'plans')
    .filter(({ date, outcome }) => date >= minDate && outcome === 'pending')
    .flatMap((plan) => {
      const spot = plan.spotId && getRecord(store, 'spots', plan.spotId);
      if (!spot) return [];
      const visit = getPlanVisit(plan, spot);
      if (visit.endMs <= nowMs) return [];
      return {
        id: `limits-${plan.id}-${visit.startMs}`,
        name: `${formatWeekday(plan.date)} at ${spot.name}`,
        href: getPlanHref(plan.id),
        visits: [visit],
      };
    });
}

function listRunSchedules(store: AppStore, nowMs: number): Schedule[] {
  return getRecords(store, 'runs')
    .filter(({ returnAt }) => returnAt > nowMs)
    .map((run) => {
      const weekday = formatWeekday(getLocalDate(run.departAt, getRunTimeZone(run)));
      return {
        id: `limits-${run.id}-${run.departAt}`,
        name: `${weekday} run to ${run.destinationName}`,
        href: getRunHref(run.id),
        visits: listRunVisits(run),
      };
    });
}

export function listUpcomingSchedules(store: AppStore): Schedule[] {
  const nowMs = getCorrectedTimeMs(store);
  return [...listPlanSchedules(store, nowMs), ...listRunSchedules(store, nowMs)];
}

function formatNoticeBody({ weather, advisories }: Assessment, units: UnitSystem): string {
  const weatherText = `Wind ${formatWindReading(weather, units)}. Waves ${formatWaves(weather, units)}.`;
  return joinText([...advisories.map(({ name }) => name), weatherText], '. ');
}

async function checkSchedules(store: AppStore, signal: AbortSignal): Promise<void> {
  const nowMs = getCorrectedTimeMs(store);
  const schedules = listUpcomingSchedules(store);
  const sites = schedules.flatMap(({ visits }) => listForecastSites(visits, nowMs));
  const getEntry = await loadSiteConditions(store, sites, signal);

  const profile = getProfile(store);
  const assessVisits = createAssessor(getEntry, profile, nowMs);
  const previousIds = getLocalState(store, watchedIdsState);
  const watchedIds: string[] = [];
  const notices: Reminder[] = [];

  function checkSchedule({ id, name, href, visits }: Schedule): void {
    const hasForecast = listForecastSites(visits, nowMs).length > 0;
    const assessment = hasForecast ? assessVisits(visits) : undefined;
    const isOutside = assessment?.status === 'overLimit' || assessment?.status === 'advisory';
    if (isOutside && !previousIds.includes(id)) return;
    watchedIds.push(id);
    if (!isOutside) return;
    notices.push({
      id,
      href,
      title: `Now outside your limits: ${name}`,
      body: formatNoticeBody(assessment, profile.units),
      timeMs: store.services.clock.getTimeMs(),
    });
  }

  await runSteps(forEachInSteps(schedules, checkSchedule, 1), { signal });
  if (signal.aborted || (watchedIds.length === 0 && previousIds.length === 0)) return;
  await setLocalState(store, watchedIdsState, watchedIds);
  await updateReminders(store, 'planLimits', notices, signal);
}

/** Refreshes the forecast of each upcoming plan and run, and notifies of those now outside limits. */
export function updateLimitNotices(store: AppStore, signal: AbortSignal): Promise<void> {
  return getCheckQueue(store)(() => (signal.aborted ? undefined : checkSchedules(store, signal)));
}
