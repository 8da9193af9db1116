import { useMemo } from 'react';
import {
  calculateServiceSchedule,
  getServiceTimeZone,
  type ScheduleEntry,
} from '@domain/maintenance/serviceSchedule';
import { getLocalDate } from '@domain/time/localDates';
import { useProfile } from '@/store/profile';
import { useRecords } from '@/store/useRecords';
import { useNow } from '@/ui/hooks/useNow';
import { useMeterRecords } from './useEngines';

/** Returns the service items of the boat `boatId`, or of all boats, with their current status. */
export function useServiceSchedule(boatId?: string): ScheduleEntry[] {
  const allBoats = useRecords('boats');
  const records = useMeterRecords();
  const today = getLocalDate(useNow(), getServiceTimeZone(useProfile()));

  return useMemo(() => {
    const boats = allBoats.filter(({ id }) => boatId === undefined || id === boatId);
    return calculateServiceSchedule({ ...records, boats }, today);
  }, [boatId, allBoats, records, today]);
}
