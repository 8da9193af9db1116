import { encodeDistrictNotices } from '@domain/notices/districtNotices';
import { buildDistrictNotices } from '@functions/notices/buildDistrictNotices';
import { fetchFeeds } from '@functions/notices/fetchFeeds';
import type { NoticeProviders } from '@functions/providers/noticeProvider';
import type { RemoteNotices } from '@/services/remoteNotices';

/** Serves `providers` in this process, as if the schedule had run just before each read. */
export function createMemoryNotices(
  providers: NoticeProviders,
  getTimeMs: () => number,
): RemoteNotices {
  return {
    async readPayload(districtId) {
      const results = await fetchFeeds(providers);
      return encodeDistrictNotices(
        buildDistrictNotices({ districtId, results, storedFeeds: [], nowMs: getTimeMs() }),
      );
    },
  };
}
