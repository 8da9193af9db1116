import { proxy } from 'valtio';
import { defineSessionState } from '@/store/sessionScope';

/** Why a download is between two attempts. */
export type Interruption = 'offline' | 'signInExpired' | 'storageFull' | 'retrying';

/** Keyed by download id. Kept in memory, because full storage could not record `storageFull`. */
export const getInterruptions = defineSessionState(() =>
  proxy<Record<string, Interruption | undefined>>({}),
);
