import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { useNow, usePhoneTimeZone } from './useNow';

/** Returns the current date in the phone's time zone. */
export function useToday(): LocalDate {
  return getLocalDate(useNow(), usePhoneTimeZone());
}
