import type { AppStore } from './appStore';
import { assertSessionOpen, getSessionScope, type SessionScope } from './sessionScope';

/** Runs `task` after all earlier tasks. A task that awaits another queued task deadlocks. */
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
