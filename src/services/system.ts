export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Clock = {
  getTimeMs(): number;
  /** Unaffected by setting the clock. Has no fixed origin, and can stop while the phone sleeps. */
  getMonotonicTimeMs(): number;
  /** Returns the phone's IANA time zone. */
  getTimeZone(): string;
};

export type IdGenerator = {
  /** Returns a random id that satisfies `idField`. */
  createId(): string;
};

export type Network = {
  /** True when the phone has a connection. Requests can still fail or time out. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type AppLifecycle = {
  subscribeToForeground(listener: () => void): Unsubscribe;
};

/** A task that the system runs at times of its choosing, possibly never, with the app closed. */
export type BackgroundRefresh = {
  /** Must be called at every launch, before `registerTask`. */
  defineTask(handleRefresh: () => Promise<void>): void;
  /** Lasts across launches. Does nothing if the task is registered or the system forbids it. */
  registerTask(minIntervalMs: number): Promise<void>;
  unregisterTask(): Promise<void>;
};

export type Clipboard = {
  copyText(text: string): Promise<void>;
};

export type Links = {
  /** Opens `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the phone's location switch. iOS has no link to it, and opens the app's page. */
  openLocationSettings(): Promise<void>;
};

export type Logger = {
  /** Records an unexpected failure of `operation`. */
  logError(operation: string, error: unknown): void;
};
