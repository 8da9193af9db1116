import type { DistrictId } from '@domain/notices/districts';
import type { FeedContent, NoticeSource } from '@domain/notices/notice';

/** The unit of failure: a feed that rejects keeps its stored content and affects no other. */
export type NoticeFeed = {
  id: string;
  districtIds: readonly DistrictId[];
  /** For a broadcast feed, its name in `listIssuers`. */
  issuer?: string;
  /** Resolves to null if the publisher does not serve the feed. */
  fetchContent(): Promise<FeedContent | null>;
};

export type NoticeProvider = {
  /** Called once per run. The returned feeds may share requests. */
  listFeeds(): NoticeFeed[];
};

export type NoticeProviders = Record<NoticeSource, NoticeProvider>;
