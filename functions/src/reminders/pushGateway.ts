import type { Firestore } from 'firebase-admin/firestore';
import { REQUEST_TIMEOUT_MS } from '../providers/hostPolicies';

/** The server half of PushGateway. The app implements `register()`. */
export type PushGateway = {
  /** Rejects unless the message was accepted for delivery. */
  send(token: string, title: string, body: string): Promise<void>;
};

/** Posts each message to `webhookUrl` as JSON. Returns null if `webhookUrl` is empty. */
export function createWebhookPushGateway(
  webhookUrl: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): PushGateway | null {
  if (!webhookUrl) return null;
  return {
    async send(token, title, body) {
      const response = await fetch(webhookUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ token, title, body }),
        // A followed redirect can become a GET with no body, whose success would deliver nothing.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      // The message omits the URL, which can contain a secret.
      if (!response.ok) throw new Error(`POST PUSH_WEBHOOK_URL returned HTTP ${response.status}`);
    },
  };
}

async function isReassigned(firestore: Firestore, token: string, userId: string): Promise<boolean> {
  const { docs } = await firestore.collectionGroup('pushTokens').where('token', '==', token).get();
  const registrations = docs.map((document) => ({
    isOwn: document.get('userId') === userId,
    timeMs: document.get('syncedAt').toMillis(),
  }));
  const latestTimeMs = Math.max(...registrations.map(({ timeMs }) => timeMs));
  return !registrations.some(({ isOwn, timeMs }) => isOwn && timeMs === latestTimeMs);
}

/**
 * Wraps `pushGateway` so that it skips a token that another user registered after `userId`. An
 * offline sign-out leaves its record on the server, and iOS gives the next user the same token.
 */
export function skipReassignedTokens(
  pushGateway: PushGateway,
  firestore: Firestore,
  userId: string,
): PushGateway {
  return {
    async send(token, title, body) {
      if (!(await isReassigned(firestore, token, userId)))
        await pushGateway.send(token, title, body);
    },
  };
}
