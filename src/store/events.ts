import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import type { CollectionName } from '@domain/records/collections';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from './appStore';

const FLAPPING_WINDOW_MS = 10 * MINUTE_MS;
const MAX_IMMEDIATE_RECONNECT_COUNT = 3;
const MIN_STABLE_CONNECTION_MS = 10 * SECOND_MS;

export type StoreEvent =
  /** Any change of the collection's records: an edit, a pull, a sign-in or a sign-out. */
  | CollectionName
  | 'localState'
  /** A change to upload. */
  | 'localEdit'
  | 'editorOpen'
  /** The map must show the saved spots, because the user added or searched for one. */
  | 'spotReveal'
  /** The user asked to try the photo uploads again. */
  | 'photoRetry'
  /** The user answered the system's prompt. */
  | 'notificationPermission'
  /** A sign-in, a sign-out, or the restoration of either at launch. */
  | 'session'
  /** The correction that `getCorrectedTimeMs` applies was measured again. */
  | 'serverTime'
  | 'foreground'
  /** While the connection is flapping, it is emitted only once the connection has held. */
  | 'reconnect'
  | 'disconnect';

export function subscribeToEvent(
  store: AppStore,
  event: StoreEvent,
  listener: () => void,
): Unsubscribe {
  function notifyListener(): void {
    try {
      listener();
    } catch (error) {
      // The change is already stored, so a listener's failure must not reject the save.
      store.services.logger.logError(`Notify a listener of ${event}`, error);
    }
  }

  store.emitter.on(event, notifyListener);
  return () => store.emitter.off(event, notifyListener);
}

export function emitEvent(store: AppStore, event: StoreEvent): void {
  store.emitter.emit(event);
}

/** The app's only subscription to the lifecycle and the network. It lasts as long as `store`. */
export function forwardSystemEvents(store: AppStore): void {
  const { lifecycle, network, clock } = store.services;
  let reconnectTimesMs: number[] = [];
  let stabilityTimer: ReturnType<typeof setTimeout> | undefined;

  function emitReconnect(): void {
    reconnectTimesMs.push(clock.getMonotonicTimeMs());
    emitEvent(store, 'reconnect');
  }

  lifecycle.subscribeToForeground(() => emitEvent(store, 'foreground'));
  network.subscribe((isOnline) => {
    clearTimeout(stabilityTimer);
    if (!isOnline) return emitEvent(store, 'disconnect');
    const windowStartMs = clock.getMonotonicTimeMs() - FLAPPING_WINDOW_MS;
    reconnectTimesMs = reconnectTimesMs.filter((timeMs) => timeMs > windowStartMs);
    if (reconnectTimesMs.length < MAX_IMMEDIATE_RECONNECT_COUNT) emitReconnect();
    else stabilityTimer = setTimeout(emitReconnect, MIN_STABLE_CONNECTION_MS);
  });
}
