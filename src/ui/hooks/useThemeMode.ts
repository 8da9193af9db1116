import { getPosition } from 'suncalc';
import { z } from 'zod';
import type { Position } from '@domain/geo';
import { latField, lonField } from '@domain/records/fields';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, setLocalState, useLocalState } from '@/store/localState';
import { useProfile } from '@/store/profile';
import type { ThemeMode } from '../theme';
import { useNow } from './useNow';

// suncalc includes refraction. These correspond to geometric altitudes of -0.833° and -6°.
const SUNSET_ALTITUDE_DEG = -0.35;
const CIVIL_TWILIGHT_ALTITUDE_DEG = -5.52;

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

/** The night theme is for the helm. Ashore, its red map is only harder to read. */
export function calculateAutoThemeMode(
  { lat, lon }: Position,
  timeMs: number,
  isUnderWay: boolean,
): ThemeMode {
  const { altitude } = getPosition(new Date(timeMs), lat, lon);
  if (altitude > SUNSET_ALTITUDE_DEG) return 'day';
  return altitude <= CIVIL_TWILIGHT_ALTITUDE_DEG && isUnderWay ? 'night' : 'dusk';
}

/** Returns the user's override, or the mode for the sun at the last known or home position. */
export function useThemeMode(isUnderWay: boolean): ThemeMode {
  const preference = useLocalState(themeSettingState);
  const lastPosition = useLocalState(themePositionState);
  const { homeLat, homeLon } = useProfile();
  const nowMs = useNow();
  if (preference !== 'auto') return preference;
  return calculateAutoThemeMode(lastPosition ?? { lat: homeLat, lon: homeLon }, nowMs, isUnderWay);
}
