import { compressJson, decompressJson } from '../compressedJson';
import type { DistrictId } from './districts';
import type { FeedContent, NoticeSource } from './notice';

const FORMAT_VERSION = 1;

export const NOTICE_POLL_MINUTES = 15;

/** The last good content of one feed. */
export type StoredFeed = FeedContent & {
  id: string;
  source: NoticeSource;
  /** Time of the last successful fetch, or null if there has been none. */
  fetchedAt: number | null;
  /** True if the most recent fetch failed. */
  hasFailed: boolean;
};

/** Everything stored for one district, so that a client needs one read. */
export type DistrictNotices = {
  /** Time at which the server last tried the feeds. */
  checkedAt: number;
  feeds: StoredFeed[];
  /** Number of notices, the oldest, that were dropped to fit the document. */
  omittedCount: number;
};

type VersionedNotices = { version: number; content: DistrictNotices };

/** Returns the path of the Firestore document whose `payload` is the encoded `DistrictNotices`. */
export function getNoticesDocumentPath(districtId: DistrictId): string {
  return `noticeFeeds/district-${districtId}`;
}

export function encodeDistrictNotices(content: DistrictNotices): Uint8Array {
  return compressJson({ version: FORMAT_VERSION, content });
}

/** Throws if `payload` is truncated or has another format version. */
export function decodeDistrictNotices(payload: Uint8Array): DistrictNotices {
  const { version, content } = decompressJson<VersionedNotices>(payload);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Notices format version is ${version}; expected ${FORMAT_VERSION}`);
  }
  return content;
}
