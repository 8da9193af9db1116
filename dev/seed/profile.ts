import { DEFAULT_COASTAL_REGION } from '@domain/coastalRegions';
import { saveHomeRegion } from '@/account/homeRegion';
import type { AppStore } from '@/store/appStore';

export function seedRecords(store: AppStore): Promise<void> {
  return saveHomeRegion(store, DEFAULT_COASTAL_REGION);
}
