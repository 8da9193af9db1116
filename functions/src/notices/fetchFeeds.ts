import pLimit from 'p-limit';
import { NOTICE_SOURCES, type FeedContent, type NoticeSource } from '@domain/notices/notice';
import type { NoticeFeed, NoticeProviders } from '../providers/noticeProvider';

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
