import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  decodeDistrictNotices,
  getNoticesDocumentPath,
  NOTICE_POLL_MINUTES,
  type StoredFeed,
} from '@domain/notices/districtNotices';
import { DISTRICT_IDS, type DistrictId } from '@domain/notices/districts';
import type { NoticeProviders } from '../providers/noticeProvider';
import { buildDistrictPayload } from './buildDistrictPayload';
import { fetchFeeds, type FeedResult } from './fetchFeeds';

type NoticeDependencies = {
  firestore: Firestore;
  noticeProviders: NoticeProviders;
  getTimeMs(): number;
};

function decodeStoredFeeds(snapshot: DocumentSnapshot): StoredFeed[] {
  if (!snapshot.exists) return [];
  try {
    return decodeDistrictNotices(snapshot.get('payload')).feeds;
  } catch (error) {
    logger.warn(`Decoding the stored notices of ${snapshot.id} failed`, error);
    return [];
  }
}

export function createNoticeFunctions({
  firestore,
  noticeProviders,
  getTimeMs,
}: NoticeDependencies) {
  async function storeDistrict(districtId: DistrictId, results: FeedResult[]): Promise<void> {
    const documentRef = firestore.doc(getNoticesDocumentPath(districtId));
    const storedFeeds = decodeStoredFeeds(await documentRef.get());
    const payload = buildDistrictPayload({ districtId, results, storedFeeds, nowMs: getTimeMs() });
    await documentRef.set({ payload });
  }

  async function ingestNotices(): Promise<void> {
    const results = await fetchFeeds(noticeProviders);
    for (const result of results) {
      if (result.status === 'failed')
        logger.warn(`Fetching ${result.feed.id} failed`, result.error);
    }
    await Promise.all(DISTRICT_IDS.map((districtId) => storeDistrict(districtId, results)));
  }

  return {
    // The timeout lets each of a source's roughly 35 requests take its full 10 s.
    ingestNotices: onSchedule(
      {
        schedule: `every ${NOTICE_POLL_MINUTES} minutes`,
        timeoutSeconds: 540,
        memory: '512MiB',
        maxInstances: 1,
      },
      ingestNotices,
    ),
  };
}
