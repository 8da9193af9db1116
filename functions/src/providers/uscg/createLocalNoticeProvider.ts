import { z } from 'zod';
import { DISTRICT_IDS } from '@domain/notices/districts';
import type { FeedContent, NoticeKind } from '@domain/notices/notice';
import { HttpError, type HttpClient } from '../httpClient';
import type { NoticeFeed, NoticeProvider } from '../provider';
import { extractFeatures, parseAidNotices, parseTextNotices } from './parseLocalNotices';

const BASE_URL = 'https://navcen.uscg.gov/sites/default/files/msi';

// `discPriAid`, the discrepancies of private aids, is omitted: it would double the download.
const KINDS_BY_LAYER: Record<string, NoticeKind> = {
  hazNav: 'hazard',
  discFedAid: 'aid',
  tmpChange: 'aid',
  safeZone: 'zone',
  bridge: 'bridge',
  marCon: 'construction',
  marEvent: 'event',
  navalAct: 'military',
  spaceOps: 'space',
  msib: 'other',
  misc: 'other',
};

// Each text layer has separate files for its points, lines and polygons.
const POINT_SUFFIX = '_';
const GEOMETRY_SUFFIXES = [POINT_SUFFIX, 'Line_', 'Poly_'];

const indexEntrySchema = z.object({ counter: z.int().min(0).max(50) });
// Requiring one known key keeps an index in a new format from reading as "no notices".
const indexSchema = z.looseObject({ hazNav_: indexEntrySchema });

/** The index lists some line and polygon files that answer with HTTP 404 or a non-JSON body. */
function isUnpublishedFileError(error: unknown): boolean {
  return error instanceof SyntaxError || (error instanceof HttpError && error.status === 404);
}

export function createLocalNoticeProvider(httpClient: HttpClient): NoticeProvider {
  const fetchIndex = async () =>
    indexSchema.parse(await httpClient.getJson(`${BASE_URL}/fileIndexNew.json`));

  // Obsolete pages still answer with HTTP 200, so only the index can supply `pageCount`.
  async function fetchPages(
    filePrefix: string,
    pageCount: number,
    kind: NoticeKind,
  ): Promise<FeedContent> {
    const features: unknown[] = [];
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      const body = await httpClient.getJson(`${BASE_URL}/${filePrefix}${pageNumber}.geojson`);
      features.push(...extractFeatures(body));
    }
    const notices = kind === 'aid' ? parseAidNotices(features) : parseTextNotices(features, kind);
    return { notices, cancellations: [] };
  }

  function listFeeds(): NoticeFeed[] {
    let indexRequest: ReturnType<typeof fetchIndex> | undefined;

    const createFeed = (layer: string, suffix: string, kind: NoticeKind): NoticeFeed => ({
      id: `local-${layer}${suffix}`,
      districtIds: DISTRICT_IDS,
      async fetchContent() {
        const index = await (indexRequest ??= fetchIndex());
        const indexEntry = indexEntrySchema.optional().parse(index[layer + suffix]);
        // An aid layer always has hundreds of records, so its absence means that it was renamed.
        if (!indexEntry && kind === 'aid') return null;
        try {
          return await fetchPages(layer + suffix, indexEntry?.counter ?? 0, kind);
        } catch (error) {
          if (suffix !== POINT_SUFFIX && isUnpublishedFileError(error)) return null;
          throw error;
        }
      },
    });

    return Object.entries(KINDS_BY_LAYER).flatMap(([layer, kind]) => {
      const suffixes = kind === 'aid' ? [POINT_SUFFIX] : GEOMETRY_SUFFIXES;
      return suffixes.map((suffix) => createFeed(layer, suffix, kind));
    });
  }

  return { listFeeds };
}
