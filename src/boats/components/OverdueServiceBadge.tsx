import { Badge } from '@/ui/Badge';
import { useServiceSchedule } from '../hooks/useServiceSchedule';

/** Counts the overdue service items of the boat `boatId`, or of all boats. */
export function OverdueServiceBadge({ boatId }: { boatId?: string }) {
  const overdueEntries = useServiceSchedule(boatId).filter(({ due }) => due.status === 'overdue');
  const count = new Set(overdueEntries.map(({ item }) => item)).size;
  return count > 0 ? <Badge label={`${count} overdue`} color="danger" /> : null;
}
