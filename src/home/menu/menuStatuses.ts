import { useMemo } from 'react';
import { findDistrictId } from '@domain/notices/districts';
import { listActiveNotices } from '@domain/notices/notice';
import { joinText } from '@domain/text/joinText';
import { formatCount, formatNumber } from '@domain/text/numberText';
import { getLocalDate } from '@domain/time/localDates';
import { formatDay } from '@domain/time/timeText';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { formatLastSync, summarizeSyncStatus } from '@/account/syncStatusText';
import { useServiceSchedule } from '@/boats/boatRecords';
import { formatCatchCount } from '@/catches/catchLog';
import { useConditions } from '@/conditions/cache/useConditions';
import { filterNotices } from '@/notices/noticeFilters';
import { arePartsComplete, isAreaOutdated } from '@/offline-areas/areaStatus';
import { areasState } from '@/offline-areas/offlineAreas';
import { useExpiringPapers } from '@/papers/usePapers';
import { useUploadCounts } from '@/photos/photoQueue';
import { listPlanItems } from '@/planner/planList';
import { countByExpiryStatus } from '@/reminders/expiry';
import { useLocalState } from '@/store/localState';
import { useProfile } from '@/store/profile';
import { useSyncStatus } from '@/store/sync/syncStatus';
import { useRecord, useRecords } from '@/store/useRecords';
import { useCorrectedNow, useNow, useToday } from '@/ui/hooks/useNow';

/**
 * The line under a menu row. With no records it names the row's contents and never says "none",
 * because a new phone may not have received the records yet.
 */
export type MenuStatus = { text: string; severity?: 'warning' | 'danger' };

export function useCatchLogStatus(): MenuStatus {
  const catches = useRecords('catches');
  const today = useToday();
  if (catches.length === 0) return { text: 'Catches, bests and what works' };

  const lastCatch = catches.reduce((last, next) => (next.caughtAt > last.caughtAt ? next : last));
  const lastDate = getLocalDate(lastCatch.caughtAt, getLocationTimeZone(lastCatch));
  return { text: `${formatCatchCount(catches.length)} · Last: ${formatDay(lastDate, today)}` };
}

export function useSpotsStatus(): MenuStatus {
  const spots = useRecords('spots');
  if (spots.length === 0) return { text: 'Save or import your numbers' };

  const favoriteCount = spots.filter(({ isFavorite }) => isFavorite).length;
  const favoritesText = favoriteCount > 0 && formatCount(favoriteCount, 'favorite');
  return { text: joinText([formatCount(spots.length, 'spot'), favoritesText]) };
}

export function usePlannerStatus(): MenuStatus {
  const plans = useRecords('plans');
  const runs = useRecords('runs');
  const floatPlans = useRecords('floatPlans');
  const nowMs = useNow();
  const today = useToday();
  const nextItem = useMemo(
    () => listPlanItems(plans, runs, today).find(({ endDate }) => endDate >= today),
    [plans, runs, today],
  );
  const spot = useRecord('spots', nextItem?.kind === 'plan' ? nextItem.plan.spotId : undefined);

  if (floatPlans.some(({ checkInAt }) => checkInAt !== undefined && checkInAt <= nowMs)) {
    return { text: 'Float plan: time to check in', severity: 'warning' };
  }
  if (!nextItem) return { text: 'Find the best day this week' };

  const destinationName = nextItem.kind === 'run' ? nextItem.run.destinationName : spot?.name;
  return { text: joinText([formatDay(nextItem.date, today), destinationName]) };
}

export function useBoatsStatus(): MenuStatus {
  const boats = useRecords('boats');
  const hasActiveTrip = useRecords('trips').some(({ state }) => state === 'active');
  const schedule = useServiceSchedule();

  // A task of a boat with several engines has one entry for each engine.
  function countTasks(status: 'overdue' | 'dueSoon'): number {
    const entries = schedule.filter(({ due }) => due.status === status);
    return new Set(entries.map(({ item }) => item)).size;
  }

  const overdueCount = countTasks('overdue');
  const dueSoonCount = countTasks('dueSoon');
  if (hasActiveTrip) return { text: 'Trip under way' };
  if (overdueCount > 0) {
    return { text: `${formatCount(overdueCount, 'service task')} overdue`, severity: 'danger' };
  }
  if (dueSoonCount > 0) {
    return { text: `${formatCount(dueSoonCount, 'service task')} due soon`, severity: 'warning' };
  }
  if (boats.length === 0) return { text: 'Trips, fuel, service and costs' };
  const boatsText = boats.length > 1 ? formatCount(boats.length, 'boat') : boats[0]?.name;
  const isServiced = schedule.length > 0 && schedule.every(({ due }) => due.status === 'ok');
  return { text: joinText([boatsText, isServiced && 'No service due']) };
}

/** Never says that there are no notices: the phone's copy of the feeds can be old or incomplete. */
export function useNoticesStatus(): MenuStatus | undefined {
  const { homeLat, homeLon } = useProfile();
  const nowMs = useCorrectedNow();
  const home = { lat: homeLat, lon: homeLon };
  const districtId = findDistrictId(home);
  const { entry } = useConditions(districtId && { type: 'notices', districtId });
  const notices = listActiveNotices(entry?.payload.feeds ?? [], nowMs);
  if (notices.length === 0) return undefined;

  const urgentCount = filterNotices(notices, 'all', '', home).filter(
    ({ isUrgent }) => isUrgent,
  ).length;
  return urgentCount > 0
    ? { text: formatCount(urgentCount, 'urgent notice'), severity: 'danger' }
    : { text: formatCount(notices.length, 'Coast Guard notice') };
}

/** Counts the items of all checklists that have expired or will expire soon. */
function useExpiringItemCount(): number {
  const { expiring, expired } = countByExpiryStatus(useRecords('checklistItems'), useToday());
  return expiring + expired;
}

export function useSafetyStatus(): MenuStatus {
  const noticesStatus = useNoticesStatus();
  const renewalCount = useExpiringItemCount() + useExpiringPapers().length;
  if (renewalCount === 0) return noticesStatus ?? { text: 'Notices, checklists, licenses' };

  return noticesStatus?.severity
    ? { ...noticesStatus, text: `${noticesStatus.text} · ${formatNumber(renewalCount)} to renew` }
    : { text: `${formatCount(renewalCount, 'item')} to renew`, severity: 'warning' };
}

export function useOfflineAreasStatus(): MenuStatus {
  const areas = useLocalState(areasState);
  const nowMs = useCorrectedNow();
  if (areas.length === 0) return { text: 'Save conditions for no signal' };

  const unfinishedCount = areas.filter(
    (area) => area.download || !arePartsComplete(area.parts),
  ).length;
  if (unfinishedCount > 0) {
    return { text: `${formatCount(unfinishedCount, 'area')} not fully saved`, severity: 'warning' };
  }
  const outdatedCount = areas.filter((area) => isAreaOutdated(area, nowMs)).length;
  if (outdatedCount > 0) {
    return { text: `${formatCount(outdatedCount, 'area')} out of date`, severity: 'warning' };
  }
  return { text: `${formatCount(areas.length, 'area')} ready` };
}

export function useSettingsStatus(): MenuStatus {
  const syncStatus = useSyncStatus();
  const nowMs = useCorrectedNow();
  const { state, title } = summarizeSyncStatus(syncStatus, useUploadCounts());
  if (state === 'synced') return { text: formatLastSync(syncStatus.lastSyncedAt, nowMs) };
  if (state === 'offline') return { text: joinText(['Offline', title]) };
  return { text: title, severity: state === 'failed' ? 'warning' : undefined };
}
