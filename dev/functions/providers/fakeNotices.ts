import {
  COASTAL_REGIONS,
  DEFAULT_COASTAL_REGION,
  type CoastalRegion,
} from '@domain/coastalRegions';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { sortByDistance } from '@domain/geo';
import {
  DISTRICT_IDS,
  findDistrictId,
  listIssuers,
  type DistrictId,
} from '@domain/notices/districts';
import type { DistrictNotices, Notice, NoticeSource } from '@domain/notices/notice';
import { buildDistrictNotices, fetchFeeds } from '@functions/notices/districtNotices';
import type { NoticeFeed, NoticeProviders } from '@functions/providers/provider';

type Sample = Pick<Notice, 'kind' | 'title' | 'text' | 'isUrgent' | 'isHazard'> & {
  ageHours: number;
};

const SAMPLE_PAGE_URL = 'https://www.navcen.uscg.gov/msi';
const SAMPLE_WARNING = 'Sample notice. Not for navigation.';

const SAMPLES: Record<NoticeSource, Sample[]> = {
  broadcast: [
    {
      kind: 'hazard',
      title: 'Vessel adrift',
      isUrgent: true,
      ageHours: 2,
      text: 'An unlit 30-foot sailboat is reported adrift 2 nm off the sea buoy with nobody aboard. Keep a sharp lookout and report sightings on VHF channel 16.',
    },
    {
      kind: 'aid',
      title: 'Buoy extinguished',
      ageHours: 9,
      text: 'Entrance Channel Lighted Buoy 6 is reported extinguished and 80 yards off station. Use caution when passing at night.',
    },
    {
      kind: 'bridge',
      title: 'Drawbridge closed',
      ageHours: 30,
      text: 'The causeway drawbridge cannot open because of an electrical fault. Clearance when closed is 21 feet at mean high water.',
    },
    {
      kind: 'military',
      title: 'Gunnery exercise',
      ageHours: 55,
      text: 'A live-fire exercise takes place 25 nm offshore on weekdays from 0800 to 1400. Stay 5 nm clear of the cutter, which monitors VHF channels 13 and 16.',
    },
  ],
  local: [
    {
      kind: 'hazard',
      title: 'Shoaling reported',
      ageHours: 20,
      text: 'Shoaling extends into the channel between daybeacons 7 and 9. Depths of 3 feet are reported at low water. Favor the red side.',
    },
    {
      kind: 'construction',
      title: 'Dredging',
      ageHours: 100,
      text: 'A dredge is working in the inlet around the clock, with floating and submerged pipeline. Pass at slow speed after calling it on VHF channel 13.',
    },
    {
      kind: 'event',
      title: 'Sailing regatta',
      ageHours: 150,
      text: 'About 60 sailboats race on Saturday and Sunday from 1000 to 1600. Keep clear of the course and watch your wake.',
    },
    {
      kind: 'zone',
      title: 'Safety zone',
      ageHours: 260,
      text: 'A safety zone extends 200 yards around a salvage barge near the north jetty. Entry requires permission from the Captain of the Port.',
    },
    {
      kind: 'aid',
      title: 'Daybeacon 14',
      isHazard: true,
      ageHours: 400,
      text: 'Structure destroyed. Hazard to navigation. Temporarily replaced by a lighted buoy.',
    },
  ],
};

/** Uses the district's regions that are nearest to the sample account's home. */
function buildNotices(source: NoticeSource, districtId: DistrictId, nowMs: number): Notice[] {
  const regions = sortByDistance(
    COASTAL_REGIONS.filter((region) => findDistrictId(region) === districtId),
    DEFAULT_COASTAL_REGION,
  );
  return SAMPLES[source].map(({ ageHours, title, text, ...fields }, index) => {
    const region: CoastalRegion | undefined = regions[index % regions.length];
    const sourceFields =
      source === 'broadcast'
        ? { reference: `SAMPLE BNM 000${index + 1}`, url: SAMPLE_PAGE_URL }
        : { position: region && { lat: region.lat, lon: region.lon } };
    return {
      ...fields,
      ...sourceFields,
      id: `${source}-sample-${districtId}-${index}`,
      districtId,
      source,
      title: `${region?.name ?? 'Harbor approach'}: ${title} (sample)`,
      text: `${text}\n\n${SAMPLE_WARNING}`,
      publishedAt: nowMs - ageHours * HOUR_MS,
      expiresAt: nowMs + 7 * DAY_MS,
    };
  });
}

/** As with the real feeds, each district lacks some sectors, and the Arctic District (17) all. */
export function createFakeNoticeProviders(getTimeMs: () => number): NoticeProviders {
  const createFeed = (
    source: NoticeSource,
    districtId: DistrictId,
    issuer?: string,
  ): NoticeFeed => ({
    id: `${source}-sample-${issuer ?? districtId}`,
    districtIds: [districtId],
    issuer,
    fetchContent: async () => ({
      notices: buildNotices(source, districtId, getTimeMs()),
      cancellations: [],
    }),
  });
  const listBroadcastFeeds = (districtId: DistrictId) =>
    listIssuers(districtId)
      .slice(0, districtId === 17 ? 0 : -2)
      .map((issuer) => createFeed('broadcast', districtId, issuer));

  return {
    broadcast: { listFeeds: () => DISTRICT_IDS.flatMap(listBroadcastFeeds) },
    local: { listFeeds: () => DISTRICT_IDS.map((districtId) => createFeed('local', districtId)) },
  };
}

/** Returns what the schedule would store for the district. */
export async function createSampleNotices(
  districtId: DistrictId,
  nowMs: number,
): Promise<DistrictNotices> {
  const results = await fetchFeeds(createFakeNoticeProviders(() => nowMs));
  return buildDistrictNotices({ districtId, results, storedFeeds: [], nowMs });
}
