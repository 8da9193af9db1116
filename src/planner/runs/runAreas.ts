import { HOUR_MS } from '@domain/durations';
import { areValuesEqual } from '@domain/records/documents';
import type { PlannedRun } from '@domain/records/collections';
import { nameField } from '@domain/records/fields';
import { saveRunArea } from '@/offline-areas/areaActions';
import { getRouteBounds } from '@/offline-areas/areaBounds';
import { getAreas } from '@/offline-areas/offlineAreas';
import type { AppStore } from '@/store/appStore';
import { getRecord } from '@/store/records';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { isInForecastRange } from '../forecast/assessment';
import { listRoutePoints } from './itinerary';

export const AREA_REFRESH_INTERVAL_MS = 3 * HOUR_MS;

/** Starts the download of the offline area around `run`. */
export function downloadRunArea(store: AppStore, run: PlannedRun): Promise<void> {
  const name = nameField.safeParse(`Run to ${run.destinationName}`).data ?? run.destinationName;
  return saveRunArea(store, { runId: run.id, name, bounds: getRouteBounds(listRoutePoints(run)) });
}

/** Starts a download for each area whose run has a new route, or is near and due for a refresh. */
export async function refreshRunAreas(store: AppStore, signal: AbortSignal): Promise<void> {
  const nowMs = getCorrectedTimeMs(store);
  for (const { runId, bounds, download, isCancelled, requestedAt = 0 } of getAreas(store)) {
    const run = runId && getRecord(store, 'runs', runId);
    if (!run || run.returnAt <= nowMs || signal.aborted) continue;

    const hasNewRoute = !areValuesEqual(bounds, getRouteBounds(listRoutePoints(run)));
    const isDue =
      Math.abs(nowMs - requestedAt) >= AREA_REFRESH_INTERVAL_MS &&
      isInForecastRange({ startMs: run.departAt, endMs: run.returnAt }, nowMs);
    // At sea, a download that cannot start would only make a usable area look unfinished.
    const canRefresh = !download && !isCancelled && store.services.network.isOnline();
    if (hasNewRoute || (isDue && canRefresh)) await downloadRunArea(store, run);
  }
}
