import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { DISTRICT_IDS, type DistrictId } from '@domain/notices/districts';
import { NOTICE_POLL_MINUTES, NOTICE_SOURCE_NAME } from '@domain/notices/notice';
import {
  readResult,
  storeScheduledResults,
  type ScheduledResult,
  type StoreDependencies,
} from '../conditions/cacheStore';
import { HttpError } from '../providers/httpClient';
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
  return { key, source: NOTICE_SOURCE_NAME, issuedAt: nowMs, payload };
}

/** A refusal lasts until the operator acts, so it is an error. Other failures usually pass. */
function logFailure(feedId: string, error: unknown): void {
  const isRefusal = error instanceof HttpError && error.status === 403;
  const writeLog = isRefusal ? logger.error : logger.warn;
  writeLog(`Fetching ${feedId} failed`, error);
}

async function ingestNotices(dependencies: NoticeDependencies): Promise<void> {
  const results = await fetchFeeds(dependencies.noticeProviders);
  for (const result of results) {
    if (result.status === 'failed') logFailure(result.feed.id, result.error);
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
