import mitt from 'mitt';
import type { Unsubscribe } from '@/services/system';

/** Adapts an emitter of one event to the `subscribe` signature of the services. */
export function createEmitter<Event = void>() {
  const emitter = mitt<{ event: Event }>();
  return {
    subscribe(listener: (event: Event) => void): Unsubscribe {
      emitter.on('event', listener);
      return () => emitter.off('event', listener);
    },
    emitEvent: (event: Event) => emitter.emit('event', event),
  };
}
