import { useMemo } from 'react';
import type { Trip } from '@domain/records/collections';
import { useFuelLog } from '@/boats/hooks/useFuelLog';
import { useEditor } from '@/ui/forms/useEditor';
import { createTripFormSchema } from '../tripForm';

/** Creates the form of `trip`, which has no `id` if it is new. */
export function useTripEditor(trip: Partial<Trip> & Pick<Trip, 'boatId'>) {
  const { trips } = useFuelLog(trip.boatId);
  const otherTrips = useMemo(() => trips.filter(({ id }) => id !== trip.id), [trips, trip.id]);
  const schema = useMemo(() => createTripFormSchema(otherTrips), [otherTrips]);
  return { editor: useEditor({ schema, defaultValues: trip }), otherTrips };
}
