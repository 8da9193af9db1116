import { useMemo } from 'react';
import type { Position } from '@domain/geo';
import { getLocalDate } from '@domain/time/localDates';
import { useServices } from '@/services/ServicesContext';
import { useNow } from '@/ui/hooks/useNow';
import type { LocationTime } from '../calculations/locationTime';
import { getLocationTimeZone } from '../calculations/nearbyStations';

export function useLocationTime({ lat, lon }: Position): LocationTime {
  const phoneTimeZone = useServices().clock.getTimeZone();
  const nowMs = useNow();
  const timeZone = useMemo(() => getLocationTimeZone({ lat, lon }), [lat, lon]);
  return useMemo(
    () => ({ nowMs, today: getLocalDate(nowMs, timeZone), timeZone, phoneTimeZone }),
    [nowMs, timeZone, phoneTimeZone],
  );
}
