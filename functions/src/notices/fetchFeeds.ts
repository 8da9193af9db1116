import { NOTICE_SOURCES, type FeedContent, type NoticeSource } from '@domain/notices/notice';
import type { NoticeFeed, NoticeProviders } from '../providers/noticeProvider';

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

/** Fetches every feed, with one request at a time to each source. Never rejects. */
export async function fetchFeeds(providers: NoticeProviders): Promise<FeedResult[]> {
  async function fetchSource(source: NoticeSource): Promise<FeedResult[]> {
    const results: FeedResult[] = [];
    for (const feed of providers[source].listFeeds()) {
      results.push({ feed, source, ...(await fetchFeed(feed)) });
    }
    return results;
  }

  return (await Promise.all(NOTICE_SOURCES.map(fetchSource))).flat();
}
