import type { Position } from '@domain/geo';
import { getLocalDate } from '@domain/time/localDates';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { useCorrectedNow, usePhoneTimeZone } from '@/ui/hooks/useNow';
import type { LocationTime } from '../calculations/locationTime';

export function useLocationTime({ lat, lon }: Position): LocationTime {
  const phoneTimeZone = usePhoneTimeZone();
  const nowMs = useCorrectedNow();
  const timeZone = getLocationTimeZone({ lat, lon });
  return { nowMs, today: getLocalDate(nowMs, timeZone), timeZone, phoneTimeZone };
}
