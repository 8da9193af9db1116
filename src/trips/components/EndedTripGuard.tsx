import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import type { Trip } from '@domain/records/collections';
import { applyTrackDistances } from '@domain/tripLog';
import { useRecord } from '@/store/useRecords';
import { MissingRecord } from '@/ui/navigation/MissingRecord';

/**
 * Renders `children` only for an ended trip. An edit of an active trip could overwrite its end on
 * the recording device, and so restart it.
 */
export function EndedTripGuard({ id, children }: { id: string; children(trip: Trip): ReactNode }) {
  const storedTrip = useRecord('trips', id);
  const track = useRecord('tracks', id);
  const [trip] = storedTrip && track ? applyTrackDistances([storedTrip], [track]) : [storedTrip];

  if (!trip) return <MissingRecord recordType="trip" />;
  if (trip.state === 'active') return <Redirect href={`/trips?boatId=${trip.boatId}`} />;
  return children(trip);
}
