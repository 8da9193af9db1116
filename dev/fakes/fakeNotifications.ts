import type { Href } from 'expo-router';
import type { LocalNotification, LocalNotifications, PushGateway } from '@/services/notifications';
import type { PermissionStatus } from '@/services/system';
import { createEmitter, createFakePermission } from './fakeSystem';

type FakeNotifications = LocalNotifications & {
  /** Notifications with a `timeMs`, by id. */
  scheduled: Map<string, LocalNotification>;
  /** Notifications without a `timeMs`. */
  delivered: LocalNotification[];
  setPermission(status: PermissionStatus): void;
  tapNotification(href: Href): void;
};

export function createFakeNotifications(): FakeNotifications {
  const scheduled = new Map<string, LocalNotification>();
  const delivered: LocalNotification[] = [];
  const taps = createEmitter<Href>();
  return {
    ...createFakePermission(),
    scheduled,
    delivered,
    async scheduleNotification(notification) {
      scheduled.delete(notification.id);
      if (notification.timeMs === undefined) delivered.push(notification);
      else scheduled.set(notification.id, notification);
    },
    cancelNotification: async (id) => void scheduled.delete(id),
    cancelAllNotifications: async () => scheduled.clear(),
    subscribeToTaps: taps.subscribe,
    tapNotification: taps.emitEvent,
  };
}

export function createFakePushGateway(token: string): PushGateway {
  return { register: async () => token, unregister: async () => {} };
}
