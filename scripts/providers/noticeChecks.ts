import { NOTICE_SOURCES, type NoticeSource } from '@domain/notices/notice';
import type { HttpClient } from '@functions/providers/httpClient';
import type { NoticeFeed } from '@functions/providers/noticeProvider';
import { createUscgProviders } from '@functions/providers/uscg/createUscgProviders';
import { checkRange, type ExpectedRange, type ProviderCheck } from './providerCheck';

// A broadcast feed keeps expired bulletins, so it is never empty. A local notice layer can be.
const EXPECTED_COUNTS: Record<NoticeSource, ExpectedRange> = {
  broadcast: [1, 1000],
  local: [0, 50_000],
};

async function checkFeed(source: NoticeSource, feed: NoticeFeed): Promise<string> {
  const content = await feed.fetchContent();
  if (!content) return 'listed but not published';
  return checkRange('noticeCount', content.notices.length, EXPECTED_COUNTS[source]);
}

export function listNoticeChecks(httpClient: HttpClient): ProviderCheck[] {
  const providers = createUscgProviders(httpClient);
  return NOTICE_SOURCES.flatMap((source) =>
    providers[source].listFeeds().map((feed) => ({
      name: `USCG ${feed.id}`,
      fetchSummary: () => checkFeed(source, feed),
    })),
  );
}
