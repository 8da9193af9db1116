import * as logger from 'firebase-functions/logger';
import { DISTRICT_IDS, listIssuers, type DistrictId } from '@domain/notices/districts';
import { createSearchKey } from '@domain/text/searchText';
import type { HttpClient } from '../httpClient';
import type { NoticeFeed, NoticeProvider } from '../provider';
import { parseBroadcastFeed } from './parseBroadcastFeed';

// GovDelivery topic ids. A district's office and each of its sectors publish separate series.
// Take further ids only from https://www.navcen.uscg.gov/subscribe-email-rss-feeds.
const KNOWN_TOPIC_IDS: Record<string, string> = {
  'Northeast District': '376',
  'New York': '379',
  'East District': '250',
  'Delaware Bay': '248',
  'Southeast District': '422',
  Jacksonville: '424',
  'Key West': '427',
  'Heartland District': '414',
  'Houston-Galveston': '420',
  'Corpus Christi': '421',
  'Great Lakes District': '430',
  'Southwest District': '435',
  'Northwest District': '393',
  Honolulu: '441',
};

const ENTRY_PATTERN = /^(?:Sector )?([^=]+)= *(?:USDHSCG_)?(\d+)$/i;

/** Parses "Miami=123, Arctic District=456". Logs and skips an invalid entry, to keep the others. */
function parseFeedIds(feedIdsText: string): Record<string, string> {
  const issuers = DISTRICT_IDS.flatMap(listIssuers);
  const topicIds: Record<string, string> = {};
  for (const entry of feedIdsText.split(',').filter((text) => text.trim() !== '')) {
    const [, name = '', topicId] = ENTRY_PATTERN.exec(entry.trim()) ?? [];
    const issuer = issuers.find((other) => createSearchKey(other) === createSearchKey(name));
    if (issuer && topicId) topicIds[issuer] = topicId;
    else {
      logger.error(
        `USCG_FEED_IDS has the entry "${entry}"; expected name=id with one of: ${issuers.join(', ')}`,
      );
    }
  }
  return topicIds;
}

/** `feedIdsText` is the operator's USCG_FEED_IDS, which adds to or replaces the known ids. */
export function createBroadcastProvider(httpClient: HttpClient, feedIdsText = ''): NoticeProvider {
  function createFeed(districtId: DistrictId, issuer: string, topicId: string): NoticeFeed {
    const url = `https://public.govdelivery.com/topics/USDHSCG_${topicId}/feed.rss`;
    return {
      id: `broadcast-${topicId}`,
      districtIds: [districtId],
      issuer,
      fetchContent: async () => parseBroadcastFeed(await httpClient.getText(url), districtId),
    };
  }

  function listFeeds(): NoticeFeed[] {
    const topicIds = { ...KNOWN_TOPIC_IDS, ...parseFeedIds(feedIdsText) };
    return DISTRICT_IDS.flatMap((districtId) =>
      listIssuers(districtId).flatMap((issuer) => {
        const topicId = topicIds[issuer];
        return topicId ? [createFeed(districtId, issuer, topicId)] : [];
      }),
    );
  }

  return { listFeeds };
}
