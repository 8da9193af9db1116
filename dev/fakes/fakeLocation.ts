import type { Position } from '@domain/geo';
import type { BackgroundLocation, LocationFix, LocationService } from '@/services/location';
import type { Clock, PermissionStatus } from '@/services/system';
import { createEmitter } from './emitter';
import { createFakePermission } from './fakePermission';

/** The mouth of Tampa Bay. */
export const INITIAL_POSITION: Position = { lat: 27.6, lon: -82.8 };

type FakeLocation = LocationService & {
  setPermission(status: PermissionStatus): void;
  /** `null` simulates a receiver with no fix. */
  setPosition(position: Position | null): void;
};

export function createFakeLocation(clock: Clock): FakeLocation {
  const permission = createFakePermission();
  const emitter = createEmitter<LocationFix>();
  let currentPosition: Position | null = INITIAL_POSITION;

  async function getCurrentFix(): Promise<LocationFix | null> {
    if ((await permission.getPermission()) !== 'granted' || !currentPosition) return null;
    return { ...currentPosition, timeMs: clock.getTimeMs(), accuracyM: 5 };
  }

  async function emitCurrentFix(): Promise<void> {
    const fix = await getCurrentFix();
    if (fix) emitter.emitEvent(fix);
  }

  return {
    ...permission,
    getCurrentFix,
    watchFixes(listener) {
      void emitCurrentFix();
      return emitter.subscribe(listener);
    },
    setPosition(position) {
      currentPosition = position;
      void emitCurrentFix();
    },
  };
}

type FakeBackgroundLocation = BackgroundLocation & {
  isRunning(): boolean;
  /** Runs the task with `fixes` if updates are running. */
  deliverFixes(fixes: LocationFix[]): Promise<void>;
};

export function createFakeBackgroundLocation(): FakeBackgroundLocation {
  let taskHandler: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  let isRunning = false;
  return {
    defineTask(handleFixes) {
      taskHandler = handleFixes;
    },
    async startUpdates() {
      isRunning = true;
    },
    async stopUpdates() {
      isRunning = false;
    },
    isRunning: () => isRunning,
    async deliverFixes(fixes) {
      if (isRunning) await taskHandler?.(fixes);
    },
  };
}
