import { onSchedule } from 'firebase-functions/scheduler';
import { MINUTE_MS } from '@domain/durations';
import { DISTRICT_IDS, type DistrictId } from '@domain/notices/districts';
import {
  NOTICE_POLL_MINUTES,
  NOTICE_SOURCE_NAME,
  NOTICE_SOURCES,
  type StoredFeed,
} from '@domain/notices/notice';
import { checkWatermark, logFetchFailure } from '../alerts';
import {
  readResult,
  SINGLE_RUN_OPTIONS,
  storeScheduledResults,
  type StoreDependencies,
} from '../conditions/cacheStore';
import type { NoticeProviders } from '../providers/provider';
import { buildDistrictNotices, fetchFeeds, type FeedResult } from './districtNotices';

type NoticeDependencies = StoreDependencies & { noticeProviders: NoticeProviders };

async function createDistrictResult(
  { firestore, getTimeMs }: NoticeDependencies,
  districtId: DistrictId,
  results: FeedResult[],
) {
  const key = { type: 'notices', districtId } as const;
  const storedFeeds = (await readResult(firestore, key))?.payload.feeds ?? [];
  const nowMs = getTimeMs();
  const payload = buildDistrictNotices({ districtId, results, storedFeeds, nowMs });
  return { key, source: NOTICE_SOURCE_NAME, issuedAt: nowMs, payload };
}

/** The watermark of a source is the oldest successful fetch among its feeds. */
function checkFeedWatermarks(feeds: StoredFeed[], nowMs: number): void {
  for (const source of NOTICE_SOURCES) {
    const sourceFeeds = feeds.filter((feed) => feed.source === source);
    const storedAt = Math.min(...sourceFeeds.map(({ fetchedAt }) => fetchedAt ?? 0));
    const cadenceMs = NOTICE_POLL_MINUTES * MINUTE_MS;
    checkWatermark(`${source} notices`, { storedAt, cadenceMs, nowMs });
  }
}

async function ingestNotices(dependencies: NoticeDependencies): Promise<void> {
  const results = await fetchFeeds(dependencies.noticeProviders);
  for (const result of results) {
    if (result.status === 'failed') logFetchFailure(result.feed.id, result.error);
  }
  const districtResults = await Promise.all(
    DISTRICT_IDS.map((districtId) => createDistrictResult(dependencies, districtId, results)),
  );
  await storeScheduledResults(dependencies, districtResults);
  const feeds = districtResults.flatMap(({ payload }) => payload.feeds);
  checkFeedWatermarks(feeds, dependencies.getTimeMs());
}

export function createNoticeFunctions(dependencies: NoticeDependencies) {
  return {
    ingestNotices: onSchedule(
      {
        schedule: `every ${NOTICE_POLL_MINUTES} minutes`,
        timeoutSeconds: 540,
        memory: '512MiB',
        ...SINGLE_RUN_OPTIONS,
      },
      () => ingestNotices(dependencies),
    ),
  };
}
