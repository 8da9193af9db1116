import type { TimedPosition } from '@domain/geo';
import type { PermissionStatus, Unsubscribe } from './system';

export type LocationFix = TimedPosition & {
  accuracyM?: number;
  /** Speed over ground. */
  speedKt?: number;
  /** Course over ground, in degrees true. */
  courseDeg?: number;
};

/** A system setting under which the phone delivers no GPS fix. */
export type LocationRestriction = 'servicesDisabled' | 'permissionDenied' | 'approximate';

const MAX_GPS_ERROR_M = 100;

/** False for a fix from cell towers, or from the approximate-location setting. */
export function isAccurateFix({ accuracyM = 0 }: LocationFix): boolean {
  return accuracyM <= MAX_GPS_ERROR_M;
}

export type LocationService = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getRestriction(): Promise<LocationRestriction | null>;
  /** Requests a new fix. Resolves to null if none arrives within `timeoutMs`. */
  getCurrentFix(timeoutMs: number): Promise<LocationFix | null>;
  /** Reports a fix per second while the app is in the foreground. Requires permission. */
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
