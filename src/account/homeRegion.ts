import { z } from 'zod';
import type { Position } from '@domain/geo';
import { PROFILE_ID } from '@domain/records/account';
import type { Profile } from '@domain/records/collections';
import { DEFAULT_UPDATED_AT } from '@domain/records/documents';
import { formatCoordinates } from '@domain/text/coordinateText';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, setLocalState, useLocalState } from '@/store/localState';
import { updateProfile } from '@/store/profile';
import { useRecord } from '@/store/useRecords';

/** A map point has no name. */
export type HomeRegion = Position & { name?: string };

// Not synchronized: writing the profile could overwrite a choice made on another device.
const isPromptDismissedState = defineLocalState({
  name: 'isHomeRegionPromptDismissed',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});

export function formatHomeRegion({ homeName, homeLat, homeLon }: Profile): string {
  return homeName ?? formatCoordinates({ lat: homeLat, lon: homeLon });
}

export function saveHomeRegion(store: AppStore, { lat, lon, name }: HomeRegion): Promise<void> {
  return updateProfile(store, { homeLat: lat, homeLon: lon, homeName: name });
}

export function dismissHomeRegionPrompt(store: AppStore): Promise<void> {
  return setLocalState(store, isPromptDismissedState, true);
}

/** True once a sync has shown that no device has ever edited the account's profile. */
export function useIsHomeRegionPromptDue(): boolean {
  const profile = useRecord('profiles', PROFILE_ID);
  const isDismissed = useLocalState(isPromptDismissedState);
  return profile?.updatedAt === DEFAULT_UPDATED_AT && !isDismissed;
}
