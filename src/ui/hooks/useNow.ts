import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@domain/durations';
import { useServices } from '@/services/ServicesContext';

/** Returns the current time, updated every `intervalMs` and when the app enters the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock, lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateTime = () => setNowMs(clock.getTimeMs());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = lifecycle.subscribeToForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return nowMs;
}
