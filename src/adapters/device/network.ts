import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import mitt from 'mitt';
import { SECOND_MS } from '@domain/durations';
import type { AppLifecycle, Logger, Network } from '@/services/system';

const OFFLINE_POLL_INTERVAL_MS = 15 * SECOND_MS;

/**
 * When Android changes networks, the event for the lost one can cancel the event for the new one.
 * So the state is read again on foreground and for as long as it is offline.
 */
export function createNetwork(lifecycle: AppLifecycle, logger: Logger): Network {
  const emitter = mitt<{ change: boolean }>();
  // An unknown state counts as online, so that startup requests do not wait for the first reading.
  let isOnline = true;
  let eventCount = 0;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function applyState({ isConnected = true, type }: NetworkState) {
    // Android reports a transport that it does not list, such as USB, as disconnected.
    const hasConnection = isConnected || type === NetworkStateType.UNKNOWN;
    if (hasConnection === isOnline) return;
    isOnline = hasConnection;
    clearInterval(pollTimer);
    if (!isOnline) pollTimer = setInterval(readState, OFFLINE_POLL_INTERVAL_MS);
    emitter.emit('change', isOnline);
  }

  async function readState() {
    const initialEventCount = eventCount;
    try {
      const state = await getNetworkStateAsync();
      // An event that arrived during the read is more recent.
      if (eventCount === initialEventCount) applyState(state);
    } catch (error) {
      logger.logError('getNetworkStateAsync', error);
    }
  }

  addNetworkStateListener((state) => {
    eventCount += 1;
    applyState(state);
  });
  lifecycle.subscribeToForeground(readState);
  void readState();

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
  };
}
