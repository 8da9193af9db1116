import { useRecords } from '@/store/useRecords';
import { useToday } from '@/ui/hooks/useToday';
import { countByExpiryStatus } from '@/reminders/expiry';

/** Counts the items of all checklists that have expired or will expire soon. */
export function useExpiringItemCount(): number {
  const { expiring, expired } = countByExpiryStatus(useRecords('checklistItems'), useToday());
  return expiring + expired;
}
