import { router } from 'expo-router';
import type { Position } from '@domain/geo';
import type { RecordFields } from '@domain/records/collections';

/** `lat` and `lon` are used only if `spotId` is not a saved spot. */
export type NewPlanParams = Partial<
  Position & Pick<RecordFields<'plans'>, 'spotId' | 'date' | 'conditionsNote'>
>;

export function openPlan(id: string): void {
  router.navigate({ pathname: '/plans/edit', params: { id } });
}

export function openNewPlan(params: NewPlanParams = {}): void {
  router.navigate({ pathname: '/plans/edit', params });
}

export function openBestTimes({ lat, lon }: Position, spotId?: string): void {
  router.navigate({ pathname: '/best-times', params: { lat, lon, spotId } });
}
