import { proxy } from 'valtio';
import type { FailureKind } from '@/store/errors';
import { defineSessionState } from '@/store/sessionScope';

/** Why a download is between two attempts. */
export type Interruption = 'offline' | 'signInExpired' | 'storageFull' | 'retrying';

const INTERRUPTIONS_BY_FAILURE: Partial<Record<FailureKind, Interruption>> = {
  offline: 'offline',
  signInExpired: 'signInExpired',
  storageFull: 'storageFull',
  rateLimited: 'retrying',
};

/** Returns undefined for a failure that need not affect the next file. */
export function getInterruption(failure: FailureKind): Interruption | undefined {
  return INTERRUPTIONS_BY_FAILURE[failure];
}

/** Keyed by download id. Kept in memory, because full storage could not record `storageFull`. */
export const getInterruptions = defineSessionState(() =>
  proxy<Record<string, Interruption | undefined>>({}),
);
