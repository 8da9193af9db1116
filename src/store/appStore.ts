import mitt, { type Emitter } from 'mitt';
import pLimit, { type LimitFunction } from 'p-limit';
import { proxy } from 'valtio';
import type { AuthUser } from '@/services/auth';
import type { Services } from '@/services/services';
import { forwardSystemEvents, type StoreEvent } from './events';
import type { SessionScope } from './sessionScope';
import { createSyncStatus, type SyncStatus } from './sync/syncStatus';

export type Session = {
  status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  user: AuthUser | null;
};

/** Serialized local state values by name. `value` caches the result of parsing `text`. */
export type LocalValues = Map<string, { text: string; value?: unknown }>;

/** Features use `services`, `session`, `scope` and `syncStatus`. The rest is private to src/store. */
export type AppStore = {
  readonly services: Services;
  /** A valtio proxy. */
  readonly session: Session;
  /** A valtio proxy. */
  readonly syncStatus: SyncStatus;
  readonly emitter: Emitter<Record<StoreEvent, undefined>>;
  readonly storageQueue: LimitFunction;
  deviceValues: LocalValues;
  /** Null while no user is signed in. */
  scope: SessionScope | null;
  sessionRestoration: Promise<void> | null;
};

export function createAppStore(services: Services): AppStore {
  const store: AppStore = {
    services,
    session: proxy<Session>({ status: 'loading', user: null }),
    syncStatus: proxy(createSyncStatus()),
    emitter: mitt(),
    storageQueue: pLimit(1),
    deviceValues: new Map(),
    scope: null,
    sessionRestoration: null,
  };
  forwardSystemEvents(store);
  return store;
}
