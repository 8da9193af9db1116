import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import type { AppLifecycle, Clipboard, Clock, IdGenerator, Logger } from '@/services/system';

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

export function createIdGenerator(): IdGenerator {
  return { createId: () => randomUUID() };
}

export function createLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}

/** Writes to the system log. Nothing leaves the phone. */
export function createLogger(): Logger {
  return { logError: (operation, error) => console.error(`${operation} failed:`, error) };
}

export function createClipboard(): Clipboard {
  return {
    async copyText(text) {
      const isCopied = await setStringAsync(text);
      if (!isCopied) throw new Error('The system clipboard rejected the text');
    },
  };
}
