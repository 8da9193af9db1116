import type { Clock } from '@/services/system';

export function createClock(): Clock {
  let cachedZone: { name: string; offsetMinutes: number } | undefined;

  return {
    getTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    getTimeZone() {
      // Creating a DateTimeFormat is slow on Hermes, so the zone is read once per UTC offset.
      const offsetMinutes = new Date().getTimezoneOffset();
      if (cachedZone?.offsetMinutes !== offsetMinutes) {
        cachedZone = { name: new Intl.DateTimeFormat().resolvedOptions().timeZone, offsetMinutes };
      }
      return cachedZone.name;
    },
  };
}
