import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import { useServiceSchedule } from '@/boats/hooks/useServiceSchedule';

export function useScheduleEntry(itemId: string | undefined): ScheduleEntry | undefined {
  return useServiceSchedule().find(({ item }) => item.id === itemId);
}
