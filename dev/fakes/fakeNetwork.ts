import type { Network } from '@/services/system';
import { createEmitter } from './emitter';

/** With `hanging`, the phone reports a connection but no request settles. */
type NetworkState = 'online' | 'offline' | 'hanging';

type FakeNetwork = Network & {
  getState(): NetworkState;
  setState(state: NetworkState): void;
};

export function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<boolean>();
  let currentState: NetworkState = 'online';
  return {
    isOnline: () => currentState !== 'offline',
    subscribe: emitter.subscribe,
    getState: () => currentState,
    setState(state) {
      currentState = state;
      emitter.emitEvent(state !== 'offline');
    },
  };
}

type AsyncMethods = Record<string, (...args: never[]) => Promise<unknown>>;

/** Returns a copy of `service` whose methods reject or hang according to the state of `network`. */
export function routeThroughNetwork<Service extends AsyncMethods>(
  service: Service,
  network: FakeNetwork,
  createOfflineError: () => Error,
): Service {
  const entries = Object.entries(service).map(([name, method]) => [
    name,
    async (...args: never[]) => {
      if (network.getState() === 'offline') throw createOfflineError();
      if (network.getState() === 'hanging') return new Promise(() => {});
      return method(...args);
    },
  ]);
  return Object.fromEntries(entries);
}
