import { DAY_MS } from '@domain/durations';
import { DISTRICTS, type DistrictId } from '@domain/notices/districts';
import {
  NOTICE_SOURCES,
  type DistrictNotices,
  type NoticeSource,
  type StoredFeed,
} from '@domain/notices/notice';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import type { ConditionsStatus } from '@/conditions/cache/conditionsState';

// A feed is also outdated with no failure, if the server's schedule stops or the phone is offline.
const MAX_FEED_AGE_MS = DAY_MS;

const SOURCE_NAMES: Record<NoticeSource, string> = {
  broadcast: 'safety broadcasts',
  local: 'local notices',
};

const STATUS_LABELS: Partial<Record<ConditionsStatus, string>> = {
  loading: 'Refreshing…',
  offline: 'Offline',
  failed: 'Couldn’t update',
};

const listFetchTimes = (feeds: StoredFeed[]) => feeds.flatMap(({ fetchedAt }) => fetchedAt ?? []);

/** The age is that of the server's last successful fetch, not of this phone's download. */
export function formatUpdateStatus(
  status: ConditionsStatus,
  content: DistrictNotices,
  nowMs: number,
): string {
  const fetchTimes = listFetchTimes(content.feeds);
  const age = fetchTimes.length > 0 && `Updated ${formatAge(Math.max(...fetchTimes), nowMs)}`;
  return joinText([STATUS_LABELS[status], age]);
}

function formatSourceGap(
  content: DistrictNotices,
  source: NoticeSource,
  nowMs: number,
): string | undefined {
  const sourceName = SOURCE_NAMES[source];
  const feeds = content.feeds.filter((feed) => feed.source === source);
  const outdatedFeeds = feeds.filter(
    ({ hasFailed, fetchedAt }) => hasFailed || nowMs - (fetchedAt ?? 0) > MAX_FEED_AGE_MS,
  );
  if (outdatedFeeds.length === 0) return undefined;
  const subject = outdatedFeeds.length < feeds.length ? `some ${sourceName}` : sourceName;
  const fetchTimes = listFetchTimes(outdatedFeeds);
  const age =
    fetchTimes.length > 0 ? ` (last received ${formatAge(Math.min(...fetchTimes), nowMs)})` : '';
  return `Couldn’t get ${subject} from the Coast Guard${age}.`;
}

/** Says what the list lacks of the feeds that it has. Returns an empty string if nothing. */
export function formatGaps(content: DistrictNotices, nowMs: number): string {
  const sentences = NOTICE_SOURCES.flatMap(
    (source) => formatSourceGap(content, source, nowMs) ?? [],
  );
  if (content.omittedCount > 0) {
    sentences.push(`${formatCount(content.omittedCount, 'older notice')} didn’t fit in this list.`);
  }
  return sentences.join(' ');
}

/** Returns an empty string if the server has a feed for every issuer of the district. */
export function formatMissingIssuers(
  { missingIssuers }: DistrictNotices,
  districtId: DistrictId,
): string {
  const sectors = missingIssuers.filter((issuer) => issuer !== DISTRICTS[districtId].name);
  const sectorsText = joinText([sectors.slice(0, -1).join(', '), sectors.at(-1)], ' and ');
  const issuersText = joinText(
    [
      sectors.length < missingIssuers.length && 'the district office',
      sectorsText && `${sectors.length === 1 ? 'Sector' : 'Sectors'} ${sectorsText}`,
    ],
    ' and from ',
  );
  return issuersText && `Broadcasts from ${issuersText} aren’t listed.`;
}
