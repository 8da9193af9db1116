import type { Firestore } from 'firebase-admin/firestore';
import type { PushGateway } from './pushGateway';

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
