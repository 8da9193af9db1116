import { DISTRICT_IDS, type DistrictId } from '@domain/notices/districts';
import type { HttpClient } from '../httpClient';
import type { NoticeFeed, NoticeProvider } from '../noticeProvider';
import { parseBroadcastFeed } from './parseBroadcastFeed';

// GovDelivery topic ids. A district and each of its sectors publish separate series.
// Take further ids only from https://www.navcen.uscg.gov/subscribe-email-rss-feeds.
const TOPIC_IDS: Record<DistrictId, Record<string, number>> = {
  1: { district: 376, newYork: 379 },
  5: { district: 250, delawareBay: 248 },
  7: { district: 422, jacksonville: 424, keyWest: 427 },
  8: { district: 414, houstonGalveston: 420, corpusChristi: 421 },
  9: { district: 430 },
  11: { district: 435 },
  13: { district: 393 },
  14: { honolulu: 441 },
  17: {},
};

export function createBroadcastProvider(httpClient: HttpClient): NoticeProvider {
  function createFeed(districtId: DistrictId, topicId: number): NoticeFeed {
    const url = `https://public.govdelivery.com/topics/USDHSCG_${topicId}/feed.rss`;
    return {
      id: `broadcast-${topicId}`,
      districtIds: [districtId],
      fetchContent: async () => parseBroadcastFeed(await httpClient.getText(url), districtId),
    };
  }

  return {
    listFeeds: () =>
      DISTRICT_IDS.flatMap((districtId) =>
        Object.values(TOPIC_IDS[districtId]).map((topicId) => createFeed(districtId, topicId)),
      ),
  };
}
