import mitt from 'mitt';
import type {
  AppLifecycle,
  BackgroundRefresh,
  Clipboard,
  Clock,
  Links,
  Logger,
  PermissionStatus,
  Unsubscribe,
} from '@/services/system';

/** Adapts an emitter of one event to the `subscribe` signature of the services. */
export function createEmitter<Event = void>() {
  const emitter = mitt<{ event: Event }>();
  return {
    subscribe(listener: (event: Event) => void): Unsubscribe {
      emitter.on('event', listener);
      return () => emitter.off('event', listener);
    },
    emitEvent: (event: Event) => emitter.emit('event', event),
  };
}

/** Follows real time unless `initialTimeMs` is given or `setTimeMs` is called. */
export function createFakeClock(initialTimeMs?: number, timeZone = 'America/New_York') {
  let fixedTimeMs = initialTimeMs;
  let totalJumpMs = 0;
  const clock: Clock = {
    getTimeMs: () => fixedTimeMs ?? Date.now(),
    getMonotonicTimeMs: () => clock.getTimeMs() - totalJumpMs,
    getTimeZone: () => timeZone,
  };
  return {
    ...clock,
    /** Sets the clock, as a user would. `advanceTime` also moves the monotonic time. */
    setTimeMs(timeMs: number): void {
      totalJumpMs += timeMs - clock.getTimeMs();
      fixedTimeMs = timeMs;
    },
    advanceTime(durationMs: number): void {
      fixedTimeMs = clock.getTimeMs() + durationMs;
    },
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;

export function createFakeLifecycle(): AppLifecycle & { enterForeground(): void } {
  const { subscribe, emitEvent } = createEmitter();
  return { subscribeToForeground: subscribe, enterForeground: emitEvent };
}

type FakeBackgroundRefresh = BackgroundRefresh & {
  isRegistered(): boolean;
  /** Runs the task as the system would: only while it is registered. */
  triggerTask(): Promise<void>;
};

export function createFakeBackgroundRefresh(): FakeBackgroundRefresh {
  let taskHandler: (() => Promise<void>) | undefined;
  let isRegistered = false;
  return {
    defineTask(handleRefresh) {
      taskHandler = handleRefresh;
    },
    async registerTask() {
      isRegistered = true;
    },
    async unregisterTask() {
      isRegistered = false;
    },
    isRegistered: () => isRegistered,
    async triggerTask() {
      if (isRegistered) await taskHandler?.();
    },
  };
}

export function createFakeLogger(): Logger & { entries: { operation: string; error: unknown }[] } {
  const entries: { operation: string; error: unknown }[] = [];
  return { entries, logError: (operation, error) => void entries.push({ operation, error }) };
}

export function createFakeClipboard(): Clipboard & { copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: async (text) => void copiedTexts.push(text) };
}

export const DEV_PRIVACY_POLICY_URL = 'https://example.com/privacy';
export const APP_SETTINGS_URL = 'app-settings:';
export const LOCATION_SETTINGS_URL = 'location-settings:';

export function createFakeLinks(): Links & { openedUrls: string[] } {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openWebPage: async (url) => void openedUrls.push(url),
    openAppSettings: async () => void openedUrls.push(APP_SETTINGS_URL),
    openLocationSettings: async () => void openedUrls.push(LOCATION_SETTINGS_URL),
  };
}

/** A request grants an undetermined permission and leaves a denied one denied. */
export function createFakePermission() {
  let currentStatus: PermissionStatus = 'granted';
  return {
    getPermission: async () => currentStatus,
    async requestPermission() {
      if (currentStatus === 'undetermined') currentStatus = 'granted';
      return currentStatus;
    },
    setPermission(status: PermissionStatus): void {
      currentStatus = status;
    },
  };
}
