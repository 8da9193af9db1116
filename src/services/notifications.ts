import type { Href } from 'expo-router';
import type { PermissionStatus, Unsubscribe } from './system';

/** The device half of PushGateway. Cloud Functions implement `send(token, title, body)`. */
export type PushGateway = {
  /** Resolves to this device's push token, or null if the device cannot receive pushes. */
  register(): Promise<string | null>;
  /** Stops all pushes until the next `register`. On Android it requires a connection. */
  unregister(): Promise<void>;
};

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** Route opened by a tap. */
  href: Href;
  /** Delivery time. Absent for immediate delivery. */
  timeMs?: number;
};

export type LocalNotifications = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces a scheduled notification with the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (href: Href) => void): Unsubscribe;
};
