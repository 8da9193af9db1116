import type { Position } from '@domain/geo';
import type { Profile } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import type { AppStore } from '@/store/appStore';
import { updateProfile } from '@/store/profile';

/** A map point has no name. */
export type HomeRegion = Position & { name?: string };

export function formatHomeRegion({ homeName, homeLat, homeLon }: Profile): string {
  return homeName ?? formatCoordinates({ lat: homeLat, lon: homeLon });
}

export function saveHomeRegion(store: AppStore, { lat, lon, name }: HomeRegion): Promise<void> {
  return updateProfile(store, { homeLat: lat, homeLon: lon, homeName: name });
}
