import type { DistrictId } from '@domain/notices/districts';
import type { Notice } from '@domain/notices/notice';

export const COAST_GUARD_NOTICES_URL = 'https://www.navcen.uscg.gov/msi';

/** The page has the broadcasts of every sector of the district. */
export function getBroadcastSearchUrl(districtId: DistrictId): string {
  return `https://www.navcen.uscg.gov/broadcast-notice-to-mariners-search?district=${districtId}`;
}

/** A feed supplies the URL, so any scheme other than https is treated as no page. */
export function getPageUrl({ url }: Notice): string | undefined {
  return url !== undefined && /^https:\/\/\S+$/.test(url) ? url : undefined;
}
