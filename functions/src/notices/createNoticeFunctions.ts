import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { DISTRICT_IDS, type DistrictId } from '@domain/notices/districts';
import { NOTICE_POLL_MINUTES } from '@domain/notices/notice';
import {
  readResult,
  storeScheduledResults,
  type ScheduledResult,
  type StoreDependencies,
} from '../conditions/cacheStore';
import type { NoticeProviders } from '../providers/noticeProvider';
import { buildDistrictNotices } from './buildDistrictNotices';
import { fetchFeeds, type FeedResult } from './fetchFeeds';

type NoticeDependencies = StoreDependencies & { noticeProviders: NoticeProviders };

async function createDistrictResult(
  { firestore, getTimeMs }: NoticeDependencies,
  districtId: DistrictId,
  results: FeedResult[],
): Promise<ScheduledResult> {
  const key = { type: 'notices', districtId } as const;
  const storedFeeds = (await readResult(firestore, key))?.payload.feeds ?? [];
  const nowMs = getTimeMs();
  const payload = buildDistrictNotices({ districtId, results, storedFeeds, nowMs });
  return { key, source: 'US Coast Guard', issuedAt: nowMs, payload };
}

async function ingestNotices(dependencies: NoticeDependencies): Promise<void> {
  const results = await fetchFeeds(dependencies.noticeProviders);
  for (const result of results) {
    if (result.status === 'failed') logger.warn(`Fetching ${result.feed.id} failed`, result.error);
  }
  const districtResults = await Promise.all(
    DISTRICT_IDS.map((districtId) => createDistrictResult(dependencies, districtId, results)),
  );
  await storeScheduledResults(dependencies, districtResults);
}

export function createNoticeFunctions(dependencies: NoticeDependencies) {
  return {
    ingestNotices: onSchedule(
      {
        schedule: `every ${NOTICE_POLL_MINUTES} minutes`,
        timeoutSeconds: 540,
        memory: '512MiB',
        maxInstances: 1,
      },
      () => ingestNotices(dependencies),
    ),
  };
}
