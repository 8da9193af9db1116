import { setTimeout as sleep } from 'node:timers/promises';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { writeIfUnchanged } from '../writeIfUnchanged';
import { getRequestTimeoutMs, HOST_POLICIES, type HostPolicy } from './hostPolicies';
import { HttpError, type HostLimiter } from './httpClient';

const HOSTS_COLLECTION = 'providerHosts';
const POLL_INTERVAL_MS = SECOND_MS;
const MAX_WAIT_MS = 3 * MINUTE_MS;

type HostState = { availableAt?: number; throttledUntil?: number };

/** Creates a limiter whose state is in Firestore, so that it holds across function instances. */
export function createHostLimiter(
  firestore: Firestore,
  getTimeMs: () => number,
  policies: Record<string, HostPolicy> = HOST_POLICIES,
): HostLimiter {
  // Reservations of one instance are made in call order, which prevents starvation.
  const lastReservations = new Map<string, Promise<unknown>>();

  async function reserveSlot(
    hostRef: DocumentReference,
    policy: HostPolicy,
    deadlineMs: number,
    signal?: AbortSignal,
  ) {
    // An exclusive slot outlasts its request, and so also expires if the instance crashes.
    const durationMs =
      policy.intervalMs + (policy.isExclusive ? getRequestTimeoutMs(hostRef.id) : 0);
    while (getTimeMs() < deadlineMs) {
      signal?.throwIfAborted();
      const snapshot = await hostRef.get();
      const { availableAt = 0, throttledUntil = 0 }: HostState = snapshot.data() ?? {};
      const nowMs = getTimeMs();
      if (nowMs < throttledUntil) {
        throw new Error(`Host ${hostRef.id} is throttled for ${throttledUntil - nowMs} ms`);
      }
      if (nowMs < availableAt) await sleep(Math.min(availableAt - nowMs, POLL_INTERVAL_MS));
      else if (await writeIfUnchanged(snapshot, { availableAt: nowMs + durationMs })) return;
    }
    throw new Error(`Host ${hostRef.id} had no free slot within ${MAX_WAIT_MS} ms`);
  }

  function reserveSlotInOrder(
    hostRef: DocumentReference,
    policy: HostPolicy,
    signal?: AbortSignal,
  ): Promise<void> {
    const deadlineMs = getTimeMs() + MAX_WAIT_MS;
    const reservation = Promise.allSettled([lastReservations.get(hostRef.id)]).then(() =>
      reserveSlot(hostRef, policy, deadlineMs, signal),
    );
    lastReservations.set(hostRef.id, reservation);
    return reservation;
  }

  return {
    async scheduleRequest(host, sendRequest, signal) {
      const policy = policies[host];
      if (!policy) return sendRequest();
      const hostRef = firestore.collection(HOSTS_COLLECTION).doc(host);
      await reserveSlotInOrder(hostRef, policy, signal);
      try {
        return await sendRequest();
      } catch (error) {
        if (error instanceof HttpError && policy.throttling?.statuses.includes(error.status)) {
          await hostRef.update({ throttledUntil: getTimeMs() + policy.throttling.backoffMs });
        }
        throw error;
      } finally {
        if (policy.isExclusive) {
          await hostRef.update({ availableAt: getTimeMs() + policy.intervalMs });
        }
      }
    },
  };
}
