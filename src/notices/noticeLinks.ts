import type { Notice } from '@domain/notices/notice';

export const COAST_GUARD_NOTICES_URL = 'https://www.navcen.uscg.gov/msi';

/** A feed supplies the URL, so any scheme other than https is treated as no page. */
export function getPageUrl({ url }: Notice): string | undefined {
  return url !== undefined && /^https:\/\/\S+$/.test(url) ? url : undefined;
}
