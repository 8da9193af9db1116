import type { TimedPosition } from '@domain/geo';
import type { PermissionStatus, Unsubscribe } from './system';

export type LocationFix = TimedPosition & { accuracyM?: number };

export type LocationService = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Requests a new fix. Resolves to null if none arrives within `timeoutMs`. */
  getCurrentFix(timeoutMs: number): Promise<LocationFix | null>;
  /** Reports fixes while the app is in the foreground. Requires permission. */
  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe;
};

export type BackgroundLocation = {
  /** Must be called synchronously at startup: the system unregisters a task with no handler. */
  defineTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void;
  /** iOS ignores `intervalMs` and reports fixes more often. */
  startUpdates(intervalMs: number): Promise<void>;
  /** Does nothing if updates are not running. */
  stopUpdates(): Promise<void>;
};
