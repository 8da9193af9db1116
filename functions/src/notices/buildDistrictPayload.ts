import { encodeDistrictNotices, type StoredFeed } from '@domain/notices/districtNotices';
import type { DistrictId } from '@domain/notices/districts';
import { listActiveNotices, type FeedContent } from '@domain/notices/notice';
import type { FeedResult } from './fetchFeeds';

// A Firestore document holds at most 1,048,576 bytes, including its name and field names.
const MAX_PAYLOAD_BYTES = 1_000_000;
const RETAINED_FRACTION_PER_ATTEMPT = 0.8;
const NO_CONTENT: FeedContent = { notices: [], cancellations: [] };

type DistrictUpdate = {
  districtId: DistrictId;
  results: FeedResult[];
  storedFeeds: StoredFeed[];
  nowMs: number;
};

function mergeFeed(
  result: FeedResult,
  { districtId, storedFeeds, nowMs }: DistrictUpdate,
): StoredFeed {
  const stored = storedFeeds.find(({ id }) => id === result.feed.id);
  const content = result.status === 'fetched' ? result.content : (stored ?? NO_CONTENT);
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

/** Drops the oldest notices until the payload fits in a document. */
function encodeWithinLimit(feeds: StoredFeed[], nowMs: number): Uint8Array {
  const activeIds = listActiveNotices(feeds, nowMs).map(({ id }) => id);

  function encodeNewest(noticeCount: number): Uint8Array {
    const retainedIds = new Set(activeIds.slice(0, noticeCount));
    const payload = encodeDistrictNotices({
      checkedAt: nowMs,
      omittedCount: activeIds.length - noticeCount,
      feeds: feeds.map((feed) => ({
        ...feed,
        notices: feed.notices.filter(({ id }) => retainedIds.has(id)),
      })),
    });
    if (payload.length <= MAX_PAYLOAD_BYTES || noticeCount === 0) return payload;
    return encodeNewest(Math.floor(noticeCount * RETAINED_FRACTION_PER_ATTEMPT));
  }

  return encodeNewest(activeIds.length);
}

/** Encodes the district's share of `results`. A failed feed keeps its content in `storedFeeds`. */
export function buildDistrictPayload(update: DistrictUpdate): Uint8Array {
  const feeds = update.results
    .filter(({ feed }) => feed.districtIds.includes(update.districtId))
    .map((result) => mergeFeed(result, update));
  return encodeWithinLimit(feeds, update.nowMs);
}
