import { z } from 'zod';
import type { Position } from '@domain/geo';
import { latField, lonField } from '@domain/records/fields';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, setLocalState, useLocalState } from '@/store/localState';
import { useProfile } from '@/store/profile';
import { useSession } from '@/store/session';
import { useNow } from '../hooks/useNow';
import { calculateSunThemeMode } from './sunThemeMode';
import type { ThemeMode } from './themes';

export const themeSettingState = defineLocalState({
  name: 'themePreference',
  scope: 'device',
  schema: z.enum(['auto', 'day', 'dusk', 'night']),
  defaultValue: 'auto',
});

const themePositionState = defineLocalState({
  name: 'themePosition',
  scope: 'user',
  schema: z.object({ lat: latField, lon: lonField }).nullable(),
  defaultValue: null,
});

/** Stores the phone's position to 0.1°, so that most calls change nothing. Never rejects. */
export async function saveThemePosition(store: AppStore, { lat, lon }: Position): Promise<void> {
  const position = { lat: Number(lat.toFixed(1)), lon: Number(lon.toFixed(1)) };
  await setLocalState(store, themePositionState, position).catch((error: unknown) =>
    store.services.logger.logError('saveThemePosition', error),
  );
}

/** Returns the user's override, or the mode for the sun at the last known or home position. */
export function useThemeMode(): ThemeMode {
  const preference = useLocalState(themeSettingState);
  const lastPosition = useLocalState(themePositionState);
  const { homeLat, homeLon } = useProfile();
  const isSignedIn = useSession().status === 'signedIn';
  const nowMs = useNow();
  if (preference !== 'auto') return preference;
  const sunMode = calculateSunThemeMode(lastPosition ?? { lat: homeLat, lon: homeLon }, nowMs);
  // Before sign-in the position is the default one, and the night theme is illegible in daylight.
  return sunMode === 'night' && !isSignedIn ? 'dusk' : sunMode;
}
