import { router } from 'expo-router';
import type { Position } from '@domain/geo';
import type { LocalDate } from '@domain/time/localDates';
import { getPlanHref } from './planHrefs';
import type { PlanTime } from './planTime';

/** `lat` and `lon` are used only if `spotId` is not a saved spot. */
export type NewPlanParams = Partial<Position & PlanTime & { spotId: string }>;

export function openPlan(id: string): void {
  router.navigate(getPlanHref(id));
}

export function openNewPlan(params: NewPlanParams = {}): void {
  router.navigate({ pathname: '/plans/edit', params });
}

export function openBestTimes({ lat, lon }: Position, spotId?: string, date?: LocalDate): void {
  router.navigate({ pathname: '/best-times', params: { lat, lon, spotId, date } });
}

export function openSpotChoice(): void {
  router.navigate('/best-times/spots');
}
