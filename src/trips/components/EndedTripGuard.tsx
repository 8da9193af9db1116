import { Redirect } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { applyTrackDistances } from '@domain/boats/tripLog';
import type { Trip } from '@domain/records/collections';
import { useRecord } from '@/store/useRecords';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';

type Props = {
  id: string;
  /** Keeps `children` mounted after the trip is deleted, so that their form loses no input. */
  isEditor?: boolean;
  children(trip: Trip): ReactNode;
};

function useMeasuredTrip(id: string): Trip | undefined {
  const trip = useRecord('trips', id);
  const track = useRecord('tracks', id);
  return useMemo(
    () => (trip && track ? applyTrackDistances([trip], [track])[0] : trip),
    [trip, track],
  );
}

/**
 * Renders `children` only for an ended trip. An edit of an active trip could overwrite its end on
 * the recording device, and so restart it.
 */
export function EndedTripGuard({ id, isEditor, children }: Props) {
  const liveTrip = useMeasuredTrip(id);
  const retainedTrip = useRetainedValue(liveTrip);
  const trip = isEditor ? retainedTrip : liveTrip;

  if (!trip) return <MissingRecord recordType="trip" />;
  if (trip.state === 'active') return <Redirect href={`/trips?boatId=${trip.boatId}`} />;
  return children(trip);
}
