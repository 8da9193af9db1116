import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@domain/durations';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions } from '@/store/backgroundTask';
import { subscribeToEvent, type StoreEvent } from '@/store/events';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { useAppStore } from '@/store/StoreContext';
import { useStoreValue } from '@/store/useStoreValue';

export type PhoneTime = { nowMs: number; timeZone: string };

type TimeSource = { getTimeMs(store: AppStore): number; events: readonly StoreEvent[] };

const DEVICE_TIME: TimeSource = {
  getTimeMs: (store) => store.services.clock.getTimeMs(),
  events: ['foreground'],
};

const CORRECTED_TIME: TimeSource = {
  getTimeMs: getCorrectedTimeMs,
  events: ['foreground', 'serverTime'],
};

function useTimeMs(source: TimeSource, intervalMs: number): number {
  const store = useAppStore();
  const [nowMs, setNowMs] = useState(() => source.getTimeMs(store));

  useEffect(() => {
    const updateTime = () => setNowMs(source.getTimeMs(store));
    const timer = setInterval(updateTime, intervalMs);
    return combineSubscriptions([
      () => clearInterval(timer),
      ...source.events.map((event) => subscribeToEvent(store, event, updateTime)),
    ]);
  }, [store, source, intervalMs]);

  return nowMs;
}

/** Returns the phone's time, updated every `intervalMs` and when the app enters the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  return useTimeMs(DEVICE_TIME, intervalMs);
}

/** Like `useNow`, corrected by the server's clock. Use it for the age of downloaded data. */
export function useCorrectedNow(intervalMs = MINUTE_MS): number {
  return useTimeMs(CORRECTED_TIME, intervalMs);
}

/** Returns the phone's time zone, read on every render and when the app enters the foreground. */
export function usePhoneTimeZone(): string {
  return useStoreValue('foreground', (store) => store.services.clock.getTimeZone());
}

export function usePhoneTime(): PhoneTime {
  return { nowMs: useNow(), timeZone: usePhoneTimeZone() };
}

/** Returns the current date in the phone's time zone. */
export function useToday(): LocalDate {
  return getLocalDate(useNow(), usePhoneTimeZone());
}
