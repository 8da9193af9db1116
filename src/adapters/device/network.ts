import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Logger, Network } from '@/services/system';

export function createNetwork(logger: Logger): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  // An unknown state counts as online, so that startup requests do not wait for the first reading.
  let isOnline = true;
  let hasReceivedEvent = false;

  function applyState({ isConnected = true }: NetworkState) {
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isConnected));
  }

  addNetworkStateListener((state) => {
    hasReceivedEvent = true;
    applyState(state);
  });

  getNetworkStateAsync()
    .then((initialState) => {
      if (!hasReceivedEvent) applyState(initialState);
    })
    .catch((error) => logger.logError('getNetworkStateAsync', error));

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
