import { proxy } from 'valtio';
import { z } from 'zod';
import { catchFields } from '@domain/records/catches';
import { idField } from '@domain/records/fields';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState } from '@/store/localState';
import { addLocalDataCheck } from '@/store/session';
import { defineSessionState } from '@/store/sessionScope';

const draftSchema = catchFields
  .pick({ caughtAt: true, species: true, bait: true, technique: true })
  .partial({ species: true })
  .extend({ id: idField, position: catchFields.pick({ lat: true, lon: true }).optional() });

/** A tap of the quick catch button that is not a saved catch yet. */
export type QuickCatchDraft = z.infer<typeof draftSchema>;

type QuickCatchPrompt = { missingField: 'species' | 'position'; drafts: QuickCatchDraft[] };

/** Persisted, so that a tap survives if the app is terminated while it waits for a fix. */
export const quickCatchDraftsState = defineLocalState({
  name: 'quickCatchDrafts',
  scope: 'user',
  schema: z.array(draftSchema),
  defaultValue: [],
  draftCollection: 'catches',
});

/** Drafts are not synchronized, so sign-out must not erase them. */
export function protectQuickCatchDrafts(store: AppStore): Unsubscribe {
  return addLocalDataCheck(store, () => getLocalState(store, quickCatchDraftsState).length > 0);
}

/** A valtio proxy with the drafts whose GPS request is pending. */
export const getFixRequests = defineSessionState(() => proxy({ draftIds: [] as string[] }));

/** A valtio proxy with the catch that the tray shows. */
export const getTrayState = defineSessionState(() => proxy<{ catchId?: string }>({}));

export function setTrayCatchId(store: AppStore, catchId: string | undefined): void {
  getTrayState(store).catchId = catchId;
}

/** Returns the next value that only the user can supply, and the drafts that lack it. */
export function findQuickCatchPrompt(
  drafts: readonly QuickCatchDraft[],
  locatingIds: readonly string[],
): QuickCatchPrompt | undefined {
  const prompts: QuickCatchPrompt[] = [
    { missingField: 'species', drafts: drafts.filter(({ species }) => !species) },
    {
      missingField: 'position',
      drafts: drafts.filter(({ id, position }) => !position && !locatingIds.includes(id)),
    },
  ];
  return prompts.find((prompt) => prompt.drafts.length > 0);
}
