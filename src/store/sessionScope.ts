import type { AppStore, LocalValues } from './appStore';
import { SessionClosedError } from './errors';
import type { RecordTables } from './recordTables';

/** What the device's storage holds for one account. */
export type UserData = {
  readonly uid: string;
  readonly tables: RecordTables;
  readonly localValues: LocalValues;
};

/** Owns everything that belongs to one account, from sign-in to sign-out. */
export type SessionScope = UserData & {
  /** The directory, in either file store, that is removed with the account's data. */
  readonly directory: string;
  /** Aborts at sign-out. Work that started in this scope must then write nothing. */
  readonly signal: AbortSignal;
  disposeScope(): void;
};

export function getUserDirectory(uid: string): string {
  return `users/${uid}`;
}

export function createSessionScope(userData: UserData): SessionScope {
  const controller = new AbortController();
  return {
    ...userData,
    directory: getUserDirectory(userData.uid),
    signal: controller.signal,
    disposeScope: () => controller.abort(),
  };
}

/** Throws `SessionClosedError` when no user is signed in. */
export function getSessionScope(store: AppStore): SessionScope {
  if (!store.scope) throw new SessionClosedError();
  return store.scope;
}

export function assertSessionOpen({ signal }: SessionScope): void {
  if (signal.aborted) throw new SessionClosedError();
}

function defineState<State>(
  getOwner: (store: AppStore) => object,
  create: (store: AppStore) => State,
): (store: AppStore) => State {
  const statesByOwner = new WeakMap<object, State>();
  return (store) => {
    const owner = getOwner(store);
    if (!statesByOwner.has(owner)) statesByOwner.set(owner, create(store));
    return statesByOwner.get(owner) as State;
  };
}

/**
 * Returns a getter of one in-memory value per session, which `create` builds on first use. While
 * signed out it returns a value that no session shares.
 */
export function defineSessionState<State>(create: (store: AppStore) => State) {
  return defineState((store) => store.scope ?? store, create);
}

/** Like `defineSessionState`, for a value that outlasts sign-out and so holds no account's data. */
export function defineDeviceState<State>(create: (store: AppStore) => State) {
  return defineState((store) => store, create);
}

/** Adds `task` to the storage queue. A task that awaits another queued task deadlocks. */
export function enqueueTask<Result>(store: AppStore, task: () => Promise<Result>): Promise<Result> {
  return store.storageQueue(task);
}

/** Queues `task` for the current session. Rejects if that session closes before `task` starts. */
export async function enqueueUserTask<Result>(
  store: AppStore,
  task: (scope: SessionScope) => Promise<Result>,
): Promise<Result> {
  const scope = getSessionScope(store);
  return enqueueTask(store, () => {
    assertSessionOpen(scope);
    return task(scope);
  });
}
