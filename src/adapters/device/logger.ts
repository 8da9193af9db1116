import type { Logger } from '@/services/system';

/** Writes to the system log. Nothing leaves the phone. */
export function createLogger(): Logger {
  return { logError: (operation, error) => console.error(`${operation} failed:`, error) };
}
