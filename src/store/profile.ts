import { useMemo } from 'react';
import { z } from 'zod';
import { DEFAULT_COASTAL_REGION } from '@domain/coastalRegions';
import { PROFILE_ID, profileFields } from '@domain/records/account';
import type { Profile } from '@domain/records/collections';
import { DEFAULT_UPDATED_AT } from '@domain/records/documents';
import type { AppStore } from './appStore';
import { emitEvent } from './events';
import { defineLocalState, getLocalState, setLocalState, useLocalState } from './localState';
import { addDefaultRecords, getRecord, updateRecord } from './records';
import { assertSessionOpen, type SessionScope } from './sessionScope';
import { useRecord } from './useRecords';

const DEFAULT_PROFILE: Profile = {
  id: PROFILE_ID,
  userId: '',
  authId: '',
  writeId: '',
  updatedAt: DEFAULT_UPDATED_AT,
  createdAt: 0,
  units: 'imperial',
  homeLat: DEFAULT_COASTAL_REGION.lat,
  homeLon: DEFAULT_COASTAL_REGION.lon,
  homeName: DEFAULT_COASTAL_REGION.name,
  areServiceRemindersEnabled: true,
  maxWindKt: 15,
  maxGustKt: 20,
  maxWaveHeightFt: 3,
};

const patchSchema = profileFields.omit({ authId: true, createdAt: true }).partial();

type ProfilePatch = z.infer<typeof patchSchema>;

// `fieldNames` also lists the cleared fields, which JSON omits from `values`.
const draftSchema = z.object({ values: patchSchema, fieldNames: z.array(z.string()) }).nullable();

type ProfileDraft = z.infer<typeof draftSchema>;

/**
 * Settings changed before the first pull. Saving them as a record would overwrite all of the
 * account's other settings with defaults, so they are applied once its profile has arrived.
 */
const draftState = defineLocalState({
  name: 'profileDraft',
  scope: 'user',
  schema: draftSchema,
  defaultValue: null,
});

function convertToPatch(draft: ProfileDraft): ProfilePatch {
  const clearedFields = draft?.fieldNames.map((name) => [name, undefined]) ?? [];
  return { ...Object.fromEntries(clearedFields), ...draft?.values };
}

function applyDraft(record: Profile | undefined, draft: ProfileDraft): Profile {
  const profile = record ?? DEFAULT_PROFILE;
  return draft ? { ...profile, ...convertToPatch(draft) } : profile;
}

/** Returns the default settings when signed out and until the account's profile has arrived. */
export function getProfile(store: AppStore): Profile {
  return applyDraft(getRecord(store, 'profiles', PROFILE_ID), getLocalState(store, draftState));
}

export function useProfile(): Profile {
  const record = useRecord('profiles', PROFILE_ID);
  const draft = useLocalState(draftState);
  return useMemo(() => applyDraft(record, draft), [record, draft]);
}

/** `undefined` clears a field. */
export async function updateProfile(store: AppStore, patch: ProfilePatch): Promise<void> {
  if (getRecord(store, 'profiles', PROFILE_ID) && !getLocalState(store, draftState)) {
    return updateRecord(store, 'profiles', PROFILE_ID, patch);
  }
  await setLocalState(store, draftState, (draft) => {
    const values = { ...convertToPatch(draft), ...patch };
    return { values, fieldNames: Object.keys(values) };
  });
  emitEvent(store, 'profiles');
  emitEvent(store, 'localEdit');
}

/** After a pull, creates the profile if the account has none and moves the draft into it. */
export async function reconcileProfile(store: AppStore, scope: SessionScope): Promise<void> {
  const createdAt = store.services.clock.getTimeMs();
  const fields = { ...DEFAULT_PROFILE, authId: scope.uid, createdAt };
  assertSessionOpen(scope);
  await addDefaultRecords(store, 'profiles', [{ id: PROFILE_ID, fields }]);

  assertSessionOpen(scope);
  const draft = getLocalState(store, draftState);
  if (!draft || !getRecord(store, 'profiles', PROFILE_ID)) return;
  await updateRecord(store, 'profiles', PROFILE_ID, convertToPatch(draft));

  assertSessionOpen(scope);
  await setLocalState(store, draftState, (latest) => (latest === draft ? null : latest));
}
