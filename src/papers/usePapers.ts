import type { LiveRecord } from '@domain/records/collections';
import { PAPER_KINDS } from '@domain/records/papers';
import { getExpiryStatus } from '@/reminders/expiry';
import { useRecords } from '@/store/useRecords';
import { useToday } from '@/ui/hooks/useNow';

export type Paper = LiveRecord<'papers'>;

/** Sorts by kind, then by name. */
function sortPapers(papers: readonly Paper[]): Paper[] {
  return PAPER_KINDS.flatMap((kind) =>
    papers
      .filter((paper) => paper.kind === kind)
      .sort((first, second) => (first.name ?? '').localeCompare(second.name ?? '')),
  );
}

export function usePapers(): Paper[] {
  const papers = useRecords('papers');
  return sortPapers(papers);
}

/** Returns the papers that have expired or will expire soon. */
export function useExpiringPapers(): Paper[] {
  const papers = useRecords('papers');
  const today = useToday();
  return sortPapers(
    papers.filter(({ expiresOn }) => expiresOn && getExpiryStatus(expiresOn, today) !== 'valid'),
  );
}
