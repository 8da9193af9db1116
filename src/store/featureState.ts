import type { AppStore } from './appStore';

/** Returns a getter of one in-memory value per store, which `create` builds on first use. */
export function defineFeatureState<State>(
  create: (store: AppStore) => State,
): (store: AppStore) => State {
  const states = new WeakMap<AppStore, State>();
  return (store) => {
    if (!states.has(store)) states.set(store, create(store));
    return states.get(store) as State;
  };
}
