import { z } from 'zod';
import { defineLocalState } from '../localState';

/** By collection, the server time before which every change has been pulled. */
export const watermarksState = defineLocalState({
  name: 'syncWatermarks',
  scope: 'user',
  schema: z.record(z.string(), z.number()),
  defaultValue: {},
});

export const lastSyncedAtState = defineLocalState({
  name: 'lastSyncedAt',
  scope: 'user',
  schema: z.number().nullable(),
  defaultValue: null,
});
