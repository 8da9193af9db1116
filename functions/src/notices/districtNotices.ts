import pLimit from 'p-limit';
import { encodePayload } from '@domain/conditions/payloadCodec';
import { DAY_MS } from '@domain/durations';
import { listIssuers, type DistrictId } from '@domain/notices/districts';
import {
  listActiveNotices,
  NOTICE_SOURCES,
  type DistrictNotices,
  type FeedContent,
  type NoticeSource,
  type StoredFeed,
} from '@domain/notices/notice';
import type { NoticeFeed, NoticeProviders } from '../providers/provider';

// With fewer, a source whose every request times out would outlast the function's timeout.
const CONCURRENT_FEED_COUNT = 3;

type FetchOutcome =
  | { status: 'fetched'; content: FeedContent }
  | { status: 'unpublished' }
  | { status: 'failed'; error: unknown };

export type FeedResult = FetchOutcome & { feed: NoticeFeed; source: NoticeSource };

async function fetchFeed(feed: NoticeFeed): Promise<FetchOutcome> {
  try {
    const content = await feed.fetchContent();
    return content ? { status: 'fetched', content } : { status: 'unpublished' };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Fetches every feed. Never rejects. */
export async function fetchFeeds(providers: NoticeProviders): Promise<FeedResult[]> {
  const fetchSource = (source: NoticeSource): Promise<FeedResult[]> =>
    pLimit(CONCURRENT_FEED_COUNT).map(providers[source].listFeeds(), async (feed) => ({
      feed,
      source,
      ...(await fetchFeed(feed)),
    }));

  return (await Promise.all(NOTICE_SOURCES.map(fetchSource))).flat();
}

// A Firestore document holds at most 1,048,576 bytes, including its name and field names.
const MAX_PAYLOAD_BYTES = 1_000_000;
const RETAINED_FRACTION_PER_ATTEMPT = 0.8;
const CANCELLATION_RETENTION_MS = 30 * DAY_MS;
const NO_CONTENT: FeedContent = { notices: [], cancellations: [] };

type DistrictUpdate = {
  districtId: DistrictId;
  results: FeedResult[];
  storedFeeds: StoredFeed[];
  nowMs: number;
};

function isStillPublished(reference: string, results: FeedResult[]): boolean {
  return results.some(
    (result) =>
      result.status === 'fetched' &&
      result.content.notices.some((notice) => notice.reference === reference),
  );
}

/** A broadcast feed holds only its newest 100 bulletins, so absence from it ends no notice. */
function mergeBroadcasts(
  stored: FeedContent,
  fetched: FeedContent,
  { results, nowMs }: DistrictUpdate,
): FeedContent {
  const storedCancellations = stored.cancellations.filter(
    ({ reference, issuedAt }) =>
      !fetched.cancellations.some((cancellation) => cancellation.reference === reference) &&
      (nowMs - issuedAt < CANCELLATION_RETENTION_MS || isStillPublished(reference, results)),
  );
  return {
    notices: [...stored.notices, ...fetched.notices],
    cancellations: [...storedCancellations, ...fetched.cancellations],
  };
}

function selectContent(result: FeedResult, stored: FeedContent, update: DistrictUpdate) {
  if (result.status !== 'fetched') return stored;
  return result.source === 'broadcast'
    ? mergeBroadcasts(stored, result.content, update)
    : result.content;
}

function mergeFeed(result: FeedResult, update: DistrictUpdate): StoredFeed {
  const { districtId, storedFeeds, nowMs } = update;
  const stored = storedFeeds.find(({ id }) => id === result.feed.id);
  const content = selectContent(result, stored ?? NO_CONTENT, update);
  const notices = listActiveNotices([content], nowMs).filter(
    (notice) => notice.districtId === districtId,
  );
  // An unpublished feed is normally an empty one. It is a failure only if it had notices.
  const hasFailed =
    result.status === 'failed' || (result.status === 'unpublished' && notices.length > 0);
  return {
    id: result.feed.id,
    source: result.source,
    fetchedAt: hasFailed ? (stored?.fetchedAt ?? null) : nowMs,
    hasFailed,
    notices,
    cancellations: content.cancellations,
  };
}

/**
 * Returns the district's share of `results`. A failed feed keeps its content in `storedFeeds`.
 * Drops the oldest notices until the payload fits in a document.
 */
export function buildDistrictNotices(update: DistrictUpdate): DistrictNotices {
  const { districtId, nowMs } = update;
  const results = update.results.filter(({ feed }) => feed.districtIds.includes(districtId));
  const feeds = results.map((result) => mergeFeed(result, update));
  const missingIssuers = listIssuers(districtId).filter(
    (issuer) => !results.some(({ feed }) => feed.issuer === issuer),
  );
  const activeIds = listActiveNotices(feeds, nowMs).map(({ id }) => id);

  function retainNewestNotices(noticeCount: number): DistrictNotices {
    const retainedIds = new Set(activeIds.slice(0, noticeCount));
    const content = {
      feeds: feeds.map((feed) => ({
        ...feed,
        notices: feed.notices.filter(({ id }) => retainedIds.has(id)),
      })),
      missingIssuers,
      omittedCount: activeIds.length - noticeCount,
    };
    const sizeBytes = encodePayload({ type: 'notices', districtId }, content).length;
    if (sizeBytes <= MAX_PAYLOAD_BYTES || noticeCount === 0) return content;
    return retainNewestNotices(Math.floor(noticeCount * RETAINED_FRACTION_PER_ATTEMPT));
  }

  return retainNewestNotices(activeIds.length);
}
