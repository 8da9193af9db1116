import { proxy } from 'valtio';
import { defineFeatureState } from '@/store/featureState';

/** Why a download is between two attempts. */
export type Interruption = 'offline' | 'signInExpired' | 'storageFull' | 'retrying';

/** Keyed by download id. Kept in memory, because full storage could not record `storageFull`. */
export const getInterruptions = defineFeatureState(() =>
  proxy<Record<string, Interruption | undefined>>({}),
);
