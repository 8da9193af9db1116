import type { Unsubscribe } from '@/services/system';

export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent(event: Event): void {
      [...listeners].forEach((listener) => listener(event));
    },
  };
}
