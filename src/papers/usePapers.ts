import type { LiveRecord } from '@domain/records/collections';
import { PAPER_KINDS } from '@domain/records/papers';
import { getExpiryStatus } from '@/reminders/expiry';
import { useRecords } from '@/store/useRecords';
import { useToday } from '@/ui/hooks/useNow';

export type Paper = LiveRecord<'papers'>;

function comparePapers(first: Paper, second: Paper): number {
  const kindOrder = PAPER_KINDS.indexOf(first.kind) - PAPER_KINDS.indexOf(second.kind);
  return kindOrder || (first.name ?? '').localeCompare(second.name ?? '');
}

/** Returns the user's papers, sorted by kind and name. */
export function usePapers(): Paper[] {
  const papers = useRecords('papers');
  return [...papers].sort(comparePapers);
}

/** Returns the papers that have expired or will expire soon. */
export function useExpiringPapers(): Paper[] {
  const today = useToday();
  return usePapers().filter(
    ({ expiresOn }) => expiresOn && getExpiryStatus(expiresOn, today) !== 'valid',
  );
}
