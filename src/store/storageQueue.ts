import type { AppStore, UserData } from './appStore';
import { SessionClosedError } from './errors';

/** Runs `task` after all earlier tasks. A task that awaits another queued task deadlocks. */
export function enqueueTask<Result>(store: AppStore, task: () => Promise<Result>): Promise<Result> {
  const result = store.storageQueue.then(task);
  store.storageQueue = Promise.allSettled([result]);
  return result;
}

export function getUserData(store: AppStore): UserData {
  if (!store.userData) throw new SessionClosedError();
  return store.userData;
}

export function assertSessionOpen(store: AppStore, userData: UserData): void {
  if (store.userData !== userData) throw new SessionClosedError();
}

/** Queues `task` for the current session. Rejects if that session closes before `task` starts. */
export async function enqueueUserTask<Result>(
  store: AppStore,
  task: (userData: UserData) => Promise<Result>,
): Promise<Result> {
  const userData = getUserData(store);
  return enqueueTask(store, () => {
    assertSessionOpen(store, userData);
    return task(userData);
  });
}
