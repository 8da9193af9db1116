import {
  getDevicePushTokenAsync,
  getPermissionsAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { SECOND_MS } from '@domain/durations';
import { withTimeout } from '@domain/withTimeout';
import type { PushGateway } from '@/services/notifications';

// Offline, iOS neither resolves nor rejects the token request.
const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

/** Registers with APNs on iOS and with Firebase Cloud Messaging on Android. */
export function createPushGateway(): PushGateway {
  return {
    async register() {
      const { granted } = await getPermissionsAsync();
      if (!granted) return null;

      const request = getDevicePushTokenAsync();
      const token = await withTimeout('getDevicePushTokenAsync', TOKEN_TIMEOUT_MS, request);
      return token.data;
    },

    unregister: () => unregisterForNotificationsAsync(),
  };
}
