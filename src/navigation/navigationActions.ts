import { calculateDistanceNm, METERS_PER_NM, type Position } from '@domain/geo';
import { getLocalDate } from '@domain/time/localDates';
import { formatMonthDay, formatTime } from '@domain/time/timeText';
import { followUser } from '@/map/homeCamera';
import { getUserLocationState, requestUserFix, type FixResult } from '@/map/userLocation';
import { isAccurateFix } from '@/services/location';
import { createSpot } from '@/spots/spotActions';
import type { AppStore } from '@/store/appStore';
import { getRecord } from '@/store/records';
import { getNavigationState, setDestination, type Destination } from './navigationState';

const MIN_GO_TO_LON_SPAN = 0.008;

// A second tap at the same position saves no second spot.
const MIN_MARK_SPACING_NM = 10 / METERS_PER_NM;

/** Resolves at once if the instruments have a current GPS fix. Otherwise it requests one. */
export async function locateBoat(store: AppStore, timeoutMs?: number): Promise<FixResult> {
  const { fix, isFixStale } = getUserLocationState(store);
  if (fix && !isFixStale && isAccurateFix(fix)) return { status: 'located', fix };
  return requestUserFix(store, timeoutMs);
}

/** Also follows the boat, at a zoom that shows `destination`. */
export function startGoTo(store: AppStore, destination: Destination): void {
  setDestination(store, destination);
  followUser(store, MIN_GO_TO_LON_SPAN, destination);
}

/** Resolves to the id of a spot with a name such as "Mark, Jan 9, 6:05 am". */
function createTimedSpot(store: AppStore, title: string, { lat, lon }: Position): Promise<string> {
  const timeMs = store.services.clock.getTimeMs();
  const timeZone = store.services.clock.getTimeZone();
  const day = formatMonthDay(getLocalDate(timeMs, timeZone));
  return createSpot(store, { name: `${title}, ${day}, ${formatTime(timeMs, timeZone)}`, lat, lon });
}

/** Resolves to the spot at `position`. `isNew` is false if the previous mark is already there. */
export async function saveMark(
  store: AppStore,
  position: Position,
): Promise<{ id: string; isNew: boolean }> {
  const state = getNavigationState(store);
  const lastMark = state.lastMarkId && getRecord(store, 'spots', state.lastMarkId);
  if (lastMark && calculateDistanceNm(lastMark, position) < MIN_MARK_SPACING_NM) {
    return { id: lastMark.id, isNew: false };
  }
  const id = await createTimedSpot(store, 'Mark', position);
  state.lastMarkId = id;
  return { id, isNew: true };
}

/** Starts Go To without waiting for storage. The spot keeps the position after Go To ends. */
export function markManOverboard(store: AppStore, { lat, lon }: Position): void {
  const { clock, logger } = store.services;
  const name = 'Man overboard';
  startGoTo(store, { name, lat, lon, manOverboardAt: clock.getTimeMs() });
  createTimedSpot(store, name, { lat, lon }).catch((error) =>
    logger.logError('Save the man overboard spot', error),
  );
}
