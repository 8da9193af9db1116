import { getPosition } from 'suncalc';
import type { Position } from '@domain/geo';
import type { ThemeMode } from './themes';

// suncalc includes refraction. These correspond to geometric altitudes of -0.833° and -6°.
const SUNSET_ALTITUDE_DEG = -0.35;
const CIVIL_TWILIGHT_ALTITUDE_DEG = -5.52;

export function calculateSunThemeMode(position: Position, timeMs: number): ThemeMode {
  const { altitude } = getPosition(new Date(timeMs), position.lat, position.lon);
  if (altitude > SUNSET_ALTITUDE_DEG) return 'day';
  return altitude > CIVIL_TWILIGHT_ALTITUDE_DEG ? 'dusk' : 'night';
}
