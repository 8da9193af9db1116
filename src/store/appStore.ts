import { proxy } from 'valtio';
import type { AuthUser } from '@/services/auth';
import type { Services } from '@/services/services';
import type { StoreEvent } from './events';
import type { RecordTables } from './recordTables';
import { createSyncStatus, type SyncStatus } from './sync/syncStatus';

export type Session = {
  status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  user: AuthUser | null;
};

/** Serialized local state values by name. `value` caches the result of parsing `text`. */
export type LocalValues = Map<string, { text: string; value?: unknown }>;

/** The memory of one session. Operations compare its identity to detect an account switch. */
export type UserData = {
  readonly uid: string;
  readonly tables: RecordTables;
  readonly localValues: LocalValues;
  runningSync?: Promise<void>;
  queuedSync?: Promise<void>;
};

/** Features use `services`, `session` and `syncStatus`. The rest is private to src/store. */
export type AppStore = {
  readonly services: Services;
  /** A valtio proxy. */
  readonly session: Session;
  /** A valtio proxy. */
  readonly syncStatus: SyncStatus;
  readonly listeners: Map<StoreEvent, Set<() => void>>;
  readonly signOutHandlers: Set<() => Promise<void> | void>;
  deviceValues: LocalValues;
  userData: UserData | null;
  sessionRestoration: Promise<void> | null;
  storageQueue: Promise<unknown>;
};

export function createAppStore(services: Services): AppStore {
  return {
    services,
    session: proxy<Session>({ status: 'loading', user: null }),
    syncStatus: proxy(createSyncStatus()),
    listeners: new Map(),
    signOutHandlers: new Set(),
    deviceValues: new Map(),
    userData: null,
    sessionRestoration: null,
    storageQueue: Promise.resolve(),
  };
}
