import { useSnapshot } from 'valtio';
import { z } from 'zod';
import { COLLECTION_NAMES } from '@domain/records/collections';
import { idField } from '@domain/records/fields';
import type { AuthUser } from '@/services/auth';
import type { Unsubscribe } from '@/services/system';
import type { AppStore, Session } from './appStore';
import { getQuarantinePrefix } from './corruptValues';
import { throwStorageError } from './errors';
import { emitEvent } from './events';
import { loadUserData } from './loadUserData';
import { defineLocalState, getLocalState, loadLocalValues, setLocalState } from './localState';
import { findPendingEntries, findUnsyncedEntries } from './recordTables';
import {
  createSessionScope,
  defineDeviceState,
  enqueueTask,
  getSessionScope,
  getUserDirectory,
  type SessionScope,
} from './sessionScope';
import { DEVICE_STATE_PREFIX, getUserStorageKey, SESSION_KEY } from './storageValues';
import { useAppStore } from './StoreContext';
import { lastSyncedAtState } from './sync/syncProgress';
import { countEntries, createSyncStatus } from './sync/syncStatus';

/** Followed by a uid, marks an account whose local data may be partly removed. */
const ERASURE_KEY_PREFIX = 'device/erasing/';

const authUserSchema = z.object({
  uid: z.string().min(1),
  email: z.string().nullable(),
  isEmailVerified: z.boolean().optional(),
  provider: z.enum(['password', 'google', 'apple']),
});

const deviceIdState = defineLocalState({
  name: 'deviceId',
  scope: 'device',
  schema: idField.nullable(),
  defaultValue: null,
});

type SignOutHandler = () => Promise<void> | void;
type SignOutWarning = () => string | undefined;
type LocalDataCheck = () => Promise<boolean> | boolean;

const getSignOutHooks = defineDeviceState(() => ({
  handlers: new Set<SignOutHandler>(),
  warnings: new Set<SignOutWarning>(),
  localDataChecks: new Set<LocalDataCheck>(),
}));

export function useSession(): Readonly<Session> {
  // Synchronous, so that signed-in screens unmount in the render that removes their records.
  return useSnapshot(useAppStore().session, { sync: true });
}

/** Throws `SessionClosedError` when no user is signed in. */
export function getUserId(store: AppStore): string {
  return getSessionScope(store).uid;
}

export function getDeviceId(store: AppStore): string {
  const deviceId = getLocalState(store, deviceIdState);
  if (deviceId === null) throw new Error('getDeviceId requires a completed restoreSession');
  return deviceId;
}

async function loadScope({ services }: AppStore, uid: string): Promise<SessionScope> {
  return createSessionScope(await loadUserData(services, uid));
}

function publishSession(store: AppStore, user: AuthUser | null, scope: SessionScope | null): void {
  if (scope !== store.scope) {
    store.scope?.disposeScope();
    store.scope = scope;
    Object.assign(store.syncStatus, {
      ...createSyncStatus(),
      ...countEntries(scope ? findUnsyncedEntries(scope.tables) : []),
      lastSyncedAt: getLocalState(store, lastSyncedAtState),
    });
  }
  store.session.user = user && { ...user };
  store.session.status = user ? 'signedIn' : 'signedOut';
  emitEvent(store, 'session');
  emitEvent(store, 'localState');
  for (const collection of COLLECTION_NAMES) emitEvent(store, collection);
}

async function readStoredUser({ services }: AppStore): Promise<AuthUser | null> {
  const text = await services.storage.getItem(SESSION_KEY);
  try {
    return text === null ? null : authUserSchema.parse(JSON.parse(text));
  } catch (error) {
    services.logger.logError('Parse the stored session', error);
    return null;
  }
}

/** Must run inside the storage queue, with no session of `uid` open. */
async function eraseUserData({ services }: AppStore, uid: string): Promise<void> {
  const { storage, documentFiles, cacheFiles } = services;
  const prefix = getUserStorageKey(uid, '');
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await storage.multiRemove(keys);
  await documentFiles.removePath(getUserDirectory(uid));
  await cacheFiles.removePath(getUserDirectory(uid));
  await storage.removeItem(ERASURE_KEY_PREFIX + uid);
}

async function loadStoredSession(store: AppStore): Promise<void> {
  const { storage, ids, logger } = store.services;
  store.session.status = 'loading';
  await enqueueTask(store, async () => {
    const allKeys = await storage.getAllKeys();
    store.deviceValues = await loadLocalValues(storage, allKeys, DEVICE_STATE_PREFIX);
    for (const key of allKeys.filter((name) => name.startsWith(ERASURE_KEY_PREFIX))) {
      await eraseUserData(store, key.slice(ERASURE_KEY_PREFIX.length)).catch((error) =>
        logger.logError('Complete an interrupted erasure', error),
      );
    }
  });
  await setLocalState(store, deviceIdState, (deviceId) => deviceId ?? ids.createId());
  await enqueueTask(store, async () => {
    const user = await readStoredUser(store);
    publishSession(store, user, user && (await loadScope(store, user.uid)));
  });
}

/**
 * Loads the stored session once, without the network. Never rejects: a storage failure sets
 * `session.status` to `failed`, and the next call tries again.
 */
export function restoreSession(store: AppStore): Promise<void> {
  return (store.sessionRestoration ??= loadStoredSession(store).catch((error) => {
    store.sessionRestoration = null;
    store.session.status = 'failed';
    store.services.logger.logError('Restore the session', error);
  }));
}

/** Loads the records of `user` and stores the session for later launches. */
export async function openSession(store: AppStore, user: AuthUser): Promise<void> {
  await restoreSession(store);
  if (store.session.status === 'failed') throwStorageError('session.status is failed');
  if (store.scope && store.scope.uid !== user.uid) await closeSession(store);
  await enqueueTask(store, async () => {
    const { services } = store;
    // A partial copy with its sync progress intact would never receive its missing records.
    if (await services.storage.getItem(ERASURE_KEY_PREFIX + user.uid)) {
      await eraseUserData(store, user.uid);
    }
    const scope = store.scope?.uid === user.uid ? store.scope : await loadScope(store, user.uid);
    await services.storage.setItem(SESSION_KEY, JSON.stringify(user)).catch(throwStorageError);
    publishSession(store, user, scope);
  });
}

/** Stores changed details of the signed-in user. Ignores any other `user`. */
export function updateSessionUser(store: AppStore, user: AuthUser): Promise<void> {
  return enqueueTask(store, async () => {
    const text = JSON.stringify(user);
    if (store.scope?.uid !== user.uid || text === JSON.stringify(store.session.user)) return;
    await store.services.storage.setItem(SESSION_KEY, text).catch(throwStorageError);
    store.session.user = { ...user };
  });
}

/**
 * Sign-out awaits `handler` before its last upload, and again when the session closes. The user's
 * records are writable both times.
 */
export function addSignOutHandler(store: AppStore, handler: SignOutHandler): Unsubscribe {
  const { handlers } = getSignOutHooks(store);
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** The confirmation of a sign-out shows the sentence that `getWarning` returns, if any. */
export function addSignOutWarning(store: AppStore, getWarning: SignOutWarning): Unsubscribe {
  const { warnings } = getSignOutHooks(store);
  warnings.add(getWarning);
  return () => void warnings.delete(getWarning);
}

export function listSignOutWarnings(store: AppStore): string[] {
  return [...getSignOutHooks(store).warnings].flatMap((getWarning) => getWarning() ?? []);
}

/** Sign-out keeps the account's data on this phone while `hasOnlyCopy` is true. */
export function addLocalDataCheck(store: AppStore, hasOnlyCopy: LocalDataCheck): Unsubscribe {
  const { localDataChecks } = getSignOutHooks(store);
  localDataChecks.add(hasOnlyCopy);
  return () => void localDataChecks.delete(hasOnlyCopy);
}

/** Ignores the push token, because a signed-out phone unregisters itself from the push service. */
export function hasUnsentRecords({ tables }: SessionScope): boolean {
  return findPendingEntries(tables).some(({ collection }) => collection !== 'pushTokens');
}

/** True if a record is unsent or quarantined, or a feature reports data that has no backup. */
export async function hasLocalOnlyData(store: AppStore): Promise<boolean> {
  const scope = getSessionScope(store);
  if (hasUnsentRecords(scope)) return true;
  for (const hasOnlyCopy of getSignOutHooks(store).localDataChecks) {
    if (await hasOnlyCopy()) return true;
  }
  const keys = await store.services.storage.getAllKeys();
  return keys.some((key) => key.startsWith(getQuarantinePrefix(scope.uid)));
}

/** Never rejects. Resolves to false if a handler failed, and so may have left work unsaved. */
export async function runSignOutHandlers(store: AppStore): Promise<boolean> {
  let isComplete = true;
  for (const handler of store.scope ? [...getSignOutHooks(store).handlers] : []) {
    try {
      await handler();
    } catch (error) {
      store.services.logger.logError('Run a sign-out handler', error);
      isComplete = false;
    }
  }
  return isComplete;
}

/** Keeps the user's records, including pending ones, for the next sign-in on this device. */
export async function closeSession(store: AppStore): Promise<void> {
  const { storage } = store.services;
  await restoreSession(store);
  await runSignOutHandlers(store);
  await enqueueTask(store, async () => {
    await storage.removeItem(SESSION_KEY).catch(throwStorageError);
    publishSession(store, null, null);
  });
}

/**
 * Removes the storage keys and files of `uid`, after closing its session if that is open. The next
 * launch completes an interrupted removal.
 */
export async function removeLocalUserData(store: AppStore, uid: string): Promise<void> {
  const { storage, logger } = store.services;
  await restoreSession(store);
  if (store.scope?.uid === uid) await closeSession(store);
  await enqueueTask(store, async () => {
    // Full storage must not prevent the removal.
    await storage
      .setItem(ERASURE_KEY_PREFIX + uid, 'true')
      .catch((error) => logger.logError('Mark an erasure', error));
    await eraseUserData(store, uid);
  });
}
