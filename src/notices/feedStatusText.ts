import { DAY_MS } from '@domain/durations';
import type { DistrictNotices, StoredFeed } from '@domain/notices/districtNotices';
import { NOTICE_SOURCES, type NoticeSource } from '@domain/notices/notice';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import type { DistrictState, NoticesStatus } from './noticeCache';

// A feed is also outdated with no failure, if the server's schedule stops or the phone is offline.
const MAX_FEED_AGE_MS = DAY_MS;

const SOURCE_NAMES: Record<NoticeSource, string> = {
  broadcast: 'safety broadcasts',
  local: 'local notices',
};

const STATUS_LABELS: Partial<Record<NoticesStatus, string>> = {
  loading: 'Refreshing',
  offline: 'Offline',
  failed: 'Couldn’t refresh',
  storageFull: 'Storage full, not saved',
};

const listFetchTimes = (feeds: StoredFeed[]) => feeds.flatMap(({ fetchedAt }) => fetchedAt ?? []);

/** The age is that of the server's last successful fetch, not of this phone's download. */
export function formatUpdateStatus({ status, content }: DistrictState, nowMs: number): string {
  if (!content) return '';
  const fetchTimes = listFetchTimes(content.feeds);
  const age = fetchTimes.length > 0 && `Updated ${formatAge(Math.max(...fetchTimes), nowMs)}`;
  return joinText([STATUS_LABELS[status], age]);
}

function describeSourceGap(
  content: DistrictNotices,
  source: NoticeSource,
  nowMs: number,
): string | undefined {
  const sourceName = SOURCE_NAMES[source];
  const feeds = content.feeds.filter((feed) => feed.source === source);
  if (feeds.length === 0) return `No feed of ${sourceName} is known for this district.`;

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

/** Says what the list is missing. Returns an empty string if it is complete. */
export function describeGaps(content: DistrictNotices, nowMs: number): string {
  const sentences = NOTICE_SOURCES.flatMap(
    (source) => describeSourceGap(content, source, nowMs) ?? [],
  );
  if (content.omittedCount > 0) {
    sentences.push(`${formatCount(content.omittedCount, 'older notice')} didn’t fit in this list.`);
  }
  return sentences.join(' ');
}
