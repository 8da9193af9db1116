import { listDepthKeys } from '@domain/conditions/depthTiles';
import { DEPTH_LEVELS, type DepthLevel } from '@domain/conditions/keys';
import { sampleTile } from '@domain/conditions/tileSampling';
import { MINUTE_MS } from '@domain/durations';
import { NOTICE_SOURCES, type NoticeSource } from '@domain/notices/notice';
import {
  createUscgProviders,
  type GridSourceOptions,
} from '@functions/providers/createLiveProviders';
import type { HttpClient } from '@functions/providers/httpClient';
import { createDepthProvider } from '@functions/providers/ncei/createDepthProvider';
import type { NoticeFeed } from '@functions/providers/provider';
import { createArcGisClient } from '../wrecks/arcGisClient';
import { downloadAwoisWrecks } from '../wrecks/awois';
import { downloadEncWrecks } from '../wrecks/enc';
import { downloadFwcWrecks } from '../wrecks/fwc';
import { listGridChecks } from './gridChecks';
import { listNwsChecks } from './nwsChecks';
import { checkRange, type ExpectedRange, type ProviderCheck } from './providerCheck';
import { listStationChecks } from './stationChecks';

// Even bottom about 20 nm west of Tampa Bay.
const DEPTH_POSITION = { lat: 27.6, lon: -83.15 };

// A broadcast feed keeps expired bulletins, so it is never empty. A local notice layer can be.
const EXPECTED_NOTICE_COUNTS: Record<NoticeSource, ExpectedRange> = {
  broadcast: [1, 1000],
  local: [0, 50_000],
};

// These layers always have hundreds of records, so none means that a file was renamed.
const EXPECTED_COUNTS_BY_FEED_ID: Record<string, ExpectedRange> = {
  'local-discFedAid_': [1, 50_000],
  'local-tmpChange_': [1, 50_000],
};

const WRECK_COUNT_PER_LAYER = 50;

// `httpClient` already spaces the attempts.
const WRECK_RETRY_DELAY_MS = 0;

const WRECK_DOWNLOADERS = {
  AWOIS: downloadAwoisWrecks,
  ENC: downloadEncWrecks,
  FWC: downloadFwcWrecks,
};

// Only the catalog generator calls the wreck endpoints, so the Functions timeout does not apply.
const WRECK_TIMEOUT_MS = MINUTE_MS;

/** Each level is checked, because the time that the service takes grows with the area. */
function listDepthChecks(httpClient: HttpClient, nowMs: number): ProviderCheck[] {
  const fetchDepthTile = createDepthProvider(httpClient, () => nowMs);
  const { lat, lon } = DEPTH_POSITION;

  async function checkLevel(level: DepthLevel) {
    const [key] = listDepthKeys(level, { south: lat, west: lon, north: lat, east: lon });
    const { payload } = await fetchDepthTile(key!);
    const depthsFt = payload.values.depthFt!;
    const missingPercent = (100 * depthsFt.filter(Number.isNaN).length) / depthsFt.length;
    return [
      checkRange('depthFt', sampleTile(payload, 'depthFt', DEPTH_POSITION), [55, 110]),
      checkRange('missingPercent', missingPercent, [0, 5]),
    ].join(', ');
  }

  return DEPTH_LEVELS.map((level) => ({
    name: `NCEI ${level} depths`,
    fetchSummary: () => checkLevel(level),
  }));
}

async function checkFeed(source: NoticeSource, feed: NoticeFeed): Promise<string> {
  const content = await feed.fetchContent();
  if (!content) return 'listed but not published';
  const expectedRange = EXPECTED_COUNTS_BY_FEED_ID[feed.id] ?? EXPECTED_NOTICE_COUNTS[source];
  return checkRange('noticeCount', content.notices.length, expectedRange);
}

function listNoticeChecks(httpClient: HttpClient): ProviderCheck[] {
  const providers = createUscgProviders(httpClient, process.env.USCG_FEED_IDS);
  return NOTICE_SOURCES.flatMap((source) =>
    providers[source].listFeeds().map((feed) => ({
      name: `USCG ${feed.id}`,
      fetchSummary: () => checkFeed(source, feed),
    })),
  );
}

function listWreckChecks(httpClient: HttpClient): ProviderCheck[] {
  /** Shortens each query to its first records. Other requests are unchanged. */
  async function fetchFirstRecords(url: string): Promise<unknown> {
    const offset = new URL(url).searchParams.get('resultOffset');
    if (offset === null) return httpClient.getJson(url);
    if (offset !== '0') return { features: [] };
    return httpClient.getJson(`${url}&resultRecordCount=${WRECK_COUNT_PER_LAYER}`);
  }

  const client = createArcGisClient(fetchFirstRecords, WRECK_RETRY_DELAY_MS);
  return Object.entries(WRECK_DOWNLOADERS).map(([sourceName, downloadWrecks]) => ({
    name: `Wrecks ${sourceName}`,
    async fetchSummary() {
      const wrecks = await downloadWrecks(client);
      return checkRange('wreckCount', wrecks.length, [1, Infinity]);
    },
  }));
}

export function listChecks(
  createClient: (options?: { timeoutMs: number }) => HttpClient,
  nowMs: number,
  gridOptions: GridSourceOptions,
): ProviderCheck[] {
  const httpClient = createClient();
  return [
    ...listStationChecks(httpClient, nowMs),
    ...listNwsChecks(httpClient, nowMs),
    ...listGridChecks(httpClient, nowMs, gridOptions),
    ...listDepthChecks(httpClient, nowMs),
    ...listNoticeChecks(httpClient),
    ...listWreckChecks(createClient({ timeoutMs: WRECK_TIMEOUT_MS })),
  ];
}
