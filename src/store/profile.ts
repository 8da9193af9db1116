import { DEFAULT_SETTINGS, PROFILE_ID, type Settings } from '@domain/records/account';
import type { Profile } from '@domain/records/collections';
import { DEFAULT_UPDATED_AT } from '@domain/records/documents';
import type { AppStore } from './appStore';
import { createPatch, type FormEdit } from './editorSaves';
import { addDefaultRecords, getRecord, updateRecord } from './records';
import { getSessionScope } from './sessionScope';
import { useRecord } from './useRecords';

const DEFAULT_PROFILE: Profile = {
  ...DEFAULT_SETTINGS,
  id: PROFILE_ID,
  userId: '',
  authId: '',
  writeId: '',
  updatedAt: DEFAULT_UPDATED_AT,
  createdAt: 0,
};

/** Returns the default settings when signed out and until the account's profile has arrived. */
export function getProfile(store: AppStore): Profile {
  return getRecord(store, 'profiles', PROFILE_ID) ?? DEFAULT_PROFILE;
}

export function useProfile(): Profile {
  return useRecord('profiles', PROFILE_ID) ?? DEFAULT_PROFILE;
}

/** Does nothing if this device has the profile. The account's own settings supersede it. */
export async function addDefaultProfile(store: AppStore): Promise<void> {
  const authId = getSessionScope(store).uid;
  const fields = { ...DEFAULT_SETTINGS, authId, createdAt: store.services.clock.getTimeMs() };
  await addDefaultRecords(store, 'profiles', [{ id: PROFILE_ID, fields }]);
}

/** `undefined` clears a field. */
export async function updateProfile(store: AppStore, patch: Partial<Settings>): Promise<void> {
  // The storage queue runs these in order, and both in the present session.
  await Promise.all([addDefaultProfile(store), updateRecord(store, 'profiles', PROFILE_ID, patch)]);
}

/** Like `saveChangedFields`, also before the account's profile has arrived. */
export function saveChangedSettings(
  store: AppStore,
  edit: FormEdit<Partial<Settings>>,
): Promise<void> {
  return updateProfile(store, createPatch('profiles', getProfile(store), edit));
}
