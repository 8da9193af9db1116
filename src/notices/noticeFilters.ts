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

const getSearchKey = memoizeByIdentity(({ title, reference = '', text }: Notice) =>
  [title, reference, text].map(createSearchKey).join(' '),
);

function matchesFilter({ source, kind }: Notice, filter: NoticeFilter): boolean {
  return filter === 'all' || filter === source || filter === kind;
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

/** Keeps the notices that match `filter` and contain every word of `query`. */
export function filterNotices(
  notices: readonly Notice[],
  filter: NoticeFilter,
  query: string,
): Notice[] {
  const filteredNotices = notices.filter((notice) => matchesFilter(notice, filter));
  if (query.trim() === '') return filteredNotices;
  const isMatch = createSearchMatcher(query);
  return filteredNotices.filter((notice) => isMatch(getSearchKey(notice)));
}
