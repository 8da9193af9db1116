import { HOUR_MS, SECOND_MS } from '@domain/durations';
import { movePosition, type Position } from '@domain/geo';
import type {
  BackgroundLocation,
  LocationFix,
  LocationRestriction,
  LocationService,
} from '@/services/location';
import type { Clock, PermissionStatus } from '@/services/system';
import { createEmitter, createFakePermission } from './fakeSystem';

/** The mouth of Tampa Bay. */
export const INITIAL_POSITION: Position = { lat: 27.6, lon: -82.8 };

type FixValues = Omit<LocationFix, 'timeMs'>;

type FakeLocation = LocationService & {
  setPermission(status: PermissionStatus): void;
  /** `null` simulates a receiver with no fix. */
  setPosition(position: FixValues | null): void;
  /** Moves at the speed and course that `setPosition` gave, and reports the new fix. */
  advancePosition(durationMs: number): void;
  setRestriction(restriction: LocationRestriction | null): void;
};

export function createFakeLocation(clock: Clock): FakeLocation {
  const permission = createFakePermission();
  const emitter = createEmitter<LocationFix>();
  let currentPosition: FixValues | null = { ...INITIAL_POSITION, speedKt: 0 };
  let currentRestriction: LocationRestriction | null = null;

  async function getRestriction(): Promise<LocationRestriction | null> {
    const isGranted = (await permission.getPermission()) === 'granted';
    return isGranted ? currentRestriction : 'permissionDenied';
  }

  async function getCurrentFix(): Promise<LocationFix | null> {
    if ((await getRestriction()) || !currentPosition) return null;
    return { accuracyM: 5, ...currentPosition, timeMs: clock.getTimeMs() };
  }

  async function emitCurrentFix(): Promise<void> {
    const fix = await getCurrentFix();
    if (fix) emitter.emitEvent(fix);
  }

  return {
    ...permission,
    getRestriction,
    getCurrentFix,
    watchFixes(listener) {
      void emitCurrentFix();
      return emitter.subscribe(listener);
    },
    setPosition(position) {
      currentPosition = position;
      void emitCurrentFix();
    },
    advancePosition(durationMs) {
      if (currentPosition?.speedKt) {
        const { speedKt, courseDeg = 0 } = currentPosition;
        const distanceNm = (speedKt * durationMs) / HOUR_MS;
        const position = movePosition(currentPosition, courseDeg, distanceNm);
        currentPosition = { ...currentPosition, ...position };
      }
      void emitCurrentFix();
    },
    setRestriction(restriction) {
      currentRestriction = restriction;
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

/** Returns both location services, and feeds them a fix per second as a phone does. */
export function startSimulatedReceiver(clock: Clock) {
  const location = createFakeLocation(clock);
  const backgroundLocation = createFakeBackgroundLocation();
  location.watchFixes((fix) => backgroundLocation.deliverFixes([fix]));
  setInterval(() => location.advancePosition(SECOND_MS), SECOND_MS);
  return { location, backgroundLocation };
}
