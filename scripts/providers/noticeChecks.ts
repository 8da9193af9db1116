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

// These layers always have hundreds of records, so none means that a file was renamed.
const EXPECTED_COUNTS_BY_FEED_ID: Record<string, ExpectedRange> = {
  'local-discFedAid_': [1, 50_000],
  'local-tmpChange_': [1, 50_000],
};

async function checkFeed(source: NoticeSource, feed: NoticeFeed): Promise<string> {
  const content = await feed.fetchContent();
  if (!content) return 'listed but not published';
  const expectedRange = EXPECTED_COUNTS_BY_FEED_ID[feed.id] ?? EXPECTED_COUNTS[source];
  return checkRange('noticeCount', content.notices.length, expectedRange);
}

export function listNoticeChecks(httpClient: HttpClient): ProviderCheck[] {
  const providers = createUscgProviders(httpClient, process.env.USCG_FEED_IDS);
  return NOTICE_SOURCES.flatMap((source) =>
    providers[source].listFeeds().map((feed) => ({
      name: `USCG ${feed.id}`,
      fetchSummary: () => checkFeed(source, feed),
    })),
  );
}
