import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { useServices } from '@/services/ServicesContext';
import { useNow } from './useNow';

/** Returns the current date in the phone's time zone. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return getLocalDate(useNow(), clock.getTimeZone());
}
