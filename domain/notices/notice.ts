import type { Position } from '../geo';
import type { DistrictId } from './districts';

export const NOTICE_POLL_MINUTES = 15;

/** The provider's name, as shown to the user. */
export const NOTICE_SOURCE_NAME = 'US Coast Guard';

/** Broadcast Notices to Mariners and Local Notices to Mariners. */
export const NOTICE_SOURCES = ['broadcast', 'local'] as const;

export type NoticeSource = (typeof NOTICE_SOURCES)[number];

export type NoticeKind =
  'hazard' | 'aid' | 'zone' | 'bridge' | 'construction' | 'event' | 'military' | 'space' | 'other';

export type Notice = {
  id: string;
  districtId: DistrictId;
  source: NoticeSource;
  kind: NoticeKind;
  title: string;
  /** The whole notice as plain text. */
  text: string;
  isUrgent?: boolean;
  /** True for an aid that has itself become a hazard to navigation. */
  isHazard?: boolean;
  /** Issuer and number of a broadcast, such as "SEC SNY BNM 0556-26". Its updates share it. */
  reference?: string;
  publishedAt?: number;
  expiresAt?: number;
  url?: string;
  /** For a line or an area, its center. */
  position?: Position;
  /** The distance that a line or an area extends from `position`. */
  radiusNm?: number;
};

/** Withdraws the notices with this `reference` that were published before `issuedAt`. */
type Cancellation = { reference: string; issuedAt: number };

export type FeedContent = { notices: Notice[]; cancellations: Cancellation[] };

/** The last good content of one feed. */
export type StoredFeed = FeedContent & {
  id: string;
  source: NoticeSource;
  /** Time of the last successful fetch, or null if there has been none. */
  fetchedAt: number | null;
  /** True if the most recent fetch failed. */
  hasFailed: boolean;
};

/** Everything stored for one district, so that a client needs one document. */
export type DistrictNotices = {
  feeds: StoredFeed[];
  /** The names in `listIssuers` for which the server has no feed. */
  missingIssuers: string[];
  /** Number of notices, the oldest, that were dropped to fit the document. */
  omittedCount: number;
};

/** A feed supplies the URL, so any scheme other than https is treated as no page. */
export function getPageUrl({ url }: Notice): string | undefined {
  return url !== undefined && /^https:\/\/\S+$/.test(url) ? url : undefined;
}

function isExpired({ expiresAt }: Notice, nowMs: number): boolean {
  return expiresAt !== undefined && expiresAt <= nowMs;
}

function isCancelled({ reference, publishedAt = 0 }: Notice, cancellations: Cancellation[]) {
  if (reference === undefined) return false;
  return cancellations.some(
    (entry) => entry.reference === reference && entry.issuedAt > publishedAt,
  );
}

/** Returns the notices in force, newest first. One feed can repeat or cancel another's notice. */
export function listActiveNotices(feeds: readonly FeedContent[], nowMs: number): Notice[] {
  const cancellations = feeds.flatMap((feed) => feed.cancellations);
  const notices = feeds.flatMap((feed) => feed.notices);
  const noticesById = new Map(notices.map((notice) => [notice.id, notice]));
  return [...noticesById.values()]
    .filter((notice) => !isExpired(notice, nowMs) && !isCancelled(notice, cancellations))
    .sort((a, b) => (b.publishedAt ?? 0) - (a.publishedAt ?? 0));
}
