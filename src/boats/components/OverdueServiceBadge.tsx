import { Badge } from '@/ui/Badge';
import { useServiceSchedule } from '../hooks/useServiceSchedule';

/** Counts the overdue service items of the boat `boatId`, or of all boats. */
export function OverdueServiceBadge({ boatId }: { boatId?: string }) {
  const count = useServiceSchedule(boatId).filter(({ due }) => due.status === 'overdue').length;
  return count > 0 ? <Badge label={`${count} overdue`} color="danger" /> : null;
}
