import { httpsCallable } from 'firebase/functions';
import type { PushGateway } from '@/services/notifications';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

/** Wraps `deviceGateway` so that it returns no token in a deployment that cannot send pushes. */
export function requirePushAvailability(
  client: FirebaseClient,
  deviceGateway: PushGateway,
): PushGateway {
  const isPushAvailable = httpsCallable<void, boolean>(client.functions, 'isPushAvailable');
  return {
    ...deviceGateway,
    async register() {
      const response = await sendRequest(client, 'isPushAvailable', () => isPushAvailable());
      return response.data ? deviceGateway.register() : null;
    },
  };
}
