import { Redirect } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { resolveTrips } from '@domain/boats/tripLog';
import type { Trip } from '@domain/records/collections';
import { useRecord, useRecords } from '@/store/useRecords';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';

type Props = {
  id: string;
  /** Keeps `children` mounted after the trip is deleted, so that their form loses no input. */
  isEditor?: boolean;
  children(trip: Trip): ReactNode;
};

function useResolvedTrip(id: string): Trip | undefined {
  const trip = useRecord('trips', id);
  const track = useRecord('tracks', id);
  const fuelPurchases = useRecords('fuelPurchases');
  return useMemo(
    () => trip && resolveTrips([trip], { tracks: track ? [track] : [], fuelPurchases })[0],
    [trip, track, fuelPurchases],
  );
}

/**
 * Renders `children` only for an ended trip. An edit of an active trip could overwrite its end on
 * the recording device, and so restart it.
 */
export function EndedTripGuard({ id, isEditor, children }: Props) {
  const liveTrip = useResolvedTrip(id);
  const retainedTrip = useRetainedValue(liveTrip);
  const trip = isEditor ? retainedTrip : liveTrip;

  if (!trip) return <MissingRecord recordType="trip" />;
  if (trip.state === 'active') return <Redirect href={`/trips?boatId=${trip.boatId}`} />;
  return children(trip);
}
