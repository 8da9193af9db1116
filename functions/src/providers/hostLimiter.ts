import { setTimeout as sleep } from 'node:timers/promises';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import pLimit, { type LimitFunction } from 'p-limit';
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
  const queuesByHost = new Map<string, LimitFunction>();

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
    const enqueueReservation = queuesByHost.get(hostRef.id) ?? pLimit(1);
    queuesByHost.set(hostRef.id, enqueueReservation);
    return enqueueReservation(() => reserveSlot(hostRef, policy, deadlineMs, signal));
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
