import { compressJson, decompressJson } from '../compressedJson';
import type { DistrictId } from './districts';
import type { DistrictNotices, StoredFeed } from './notice';

const FORMAT_VERSION = 1;

export { NOTICE_POLL_MINUTES } from './notice';
export type { DistrictNotices, StoredFeed };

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
