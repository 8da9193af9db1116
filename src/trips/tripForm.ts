import type { z } from 'zod';
import { countTripsSinceLastFill, hasFuel } from '@domain/boats/fuelEfficiency';
import type { Trip } from '@domain/records/collections';
import { timeField } from '@domain/records/fields';
import { tripFields } from '@domain/records/trips';

const editableFields = tripFields
  .pick({
    startAt: true,
    startHours: true,
    endHours: true,
    distanceNm: true,
    fuelGal: true,
    fuelPrice: true,
    fuelCoverage: true,
    isPartialFill: true,
    notes: true,
  })
  .extend({ endAt: timeField });

export type TripValues = z.infer<typeof editableFields>;

/** `otherTrips` are the boat's ended trips without the edited one, oldest first. */
export function getEarlierTrips(otherTrips: readonly Trip[], startAt: number): Trip[] {
  return otherTrips.filter((trip) => trip.startAt <= startAt);
}

export function createTripFormSchema(otherTrips: readonly Trip[]) {
  const isCoverageAmbiguous = (values: TripValues) =>
    hasFuel(values) && countTripsSinceLastFill(getEarlierTrips(otherTrips, values.startAt)) > 0;

  return editableFields
    .refine(({ startAt, endAt }) => endAt >= startAt, {
      path: ['endAt'],
      message: 'The trip can’t end before it starts',
    })
    .refine(({ startHours = 0, endHours = Infinity }) => endHours >= startHours, {
      path: ['endHours'],
      message: 'End hours can’t be less than start hours',
    })
    .refine((values) => values.fuelCoverage !== undefined || !isCoverageAmbiguous(values), {
      path: ['fuelCoverage'],
    });
}
