import { calculateDistanceNm, type Position } from '@domain/geo';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { Notice, NoticeKind, NoticeSource } from '@domain/notices/notice';
import { createSearchKey, createSearchMatcher } from '@domain/text/searchText';

export type NoticeFilter = 'all' | NoticeSource | NoticeKind;

export const FILTER_LABELS: Record<NoticeFilter, string> = {
  all: 'All',
  broadcast: 'Broadcasts',
  local: 'Local',
  hazard: 'Hazards',
  aid: 'Buoys and Lights',
  zone: 'Zones',
  bridge: 'Bridges',
  construction: 'Construction',
  event: 'Events',
  military: 'Military',
  space: 'Launches',
  other: 'Other',
};

const NEAR_DISTANCE_NM = 60;

const getSearchKey = memoizeByIdentity(({ title, reference = '', text }: Notice) =>
  [title, reference, text].map(createSearchKey).join(' '),
);

function matchesFilter({ source, kind, isHazard }: Notice, filter: NoticeFilter): boolean {
  if (filter === 'hazard' && isHazard) return true;
  return filter === 'all' || filter === source || filter === kind;
}

/** A line or an area is near if any part of it can be. A notice with no position is not. */
export function isNearPosition({ position, radiusNm = 0 }: Notice, origin: Position): boolean {
  if (!position) return false;
  return calculateDistanceNm(origin, position) - radiusNm <= NEAR_DISTANCE_NM;
}

/** Returns the filters that match a notice. `selectedFilter` stays, so that it remains visible. */
export function listFilters(
  notices: readonly Notice[],
  selectedFilter: NoticeFilter,
): NoticeFilter[] {
  return (Object.keys(FILTER_LABELS) as NoticeFilter[]).filter(
    (filter) =>
      filter === selectedFilter || notices.some((notice) => matchesFilter(notice, filter)),
  );
}

/**
 * Keeps the notices that match `filter` and contain every word of `query`. With an `origin`, also
 * drops those that are known to be far from it.
 */
export function filterNotices(
  notices: readonly Notice[],
  filter: NoticeFilter,
  query: string,
  origin?: Position,
): Notice[] {
  const filteredNotices = notices
    .filter((notice) => matchesFilter(notice, filter))
    .filter((notice) => !origin || !notice.position || isNearPosition(notice, origin));
  if (query.trim() === '') return filteredNotices;
  const isMatch = createSearchMatcher(query);
  return filteredNotices.filter((notice) => isMatch(getSearchKey(notice)));
}
