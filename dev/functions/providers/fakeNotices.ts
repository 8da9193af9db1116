import {
  COASTAL_REGIONS,
  DEFAULT_COASTAL_REGION,
  type CoastalRegion,
} from '@domain/coastalRegions';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { sortByDistance } from '@domain/geo';
import { DISTRICT_IDS, findDistrictId, type DistrictId } from '@domain/notices/districts';
import type { Notice, NoticeSource } from '@domain/notices/notice';
import type { NoticeProvider, NoticeProviders } from '@functions/providers/noticeProvider';

type Sample = Pick<Notice, 'kind' | 'title' | 'text' | 'isUrgent'> & { ageHours: number };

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

/** As with the real feeds, the Arctic District (17) has no broadcasts. */
export function createFakeNoticeProviders(getTimeMs: () => number): NoticeProviders {
  const createSampleProvider = (
    source: NoticeSource,
    districtIds: readonly DistrictId[],
  ): NoticeProvider => ({
    listFeeds: () => [
      {
        id: `${source}-sample`,
        districtIds,
        fetchContent: async () => ({
          notices: districtIds.flatMap((id) => buildNotices(source, id, getTimeMs())),
          cancellations: [],
        }),
      },
    ],
  });
  const broadcastDistrictIds = DISTRICT_IDS.filter((id) => id !== 17);

  return {
    broadcast: createSampleProvider('broadcast', broadcastDistrictIds),
    local: createSampleProvider('local', DISTRICT_IDS),
  };
}
