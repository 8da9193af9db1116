import type { TimedPosition } from '@domain/geo';
import type { Trip } from '@domain/records/collections';
import { MapControls } from '@/map/components/MapControls';
import { ThemedMap } from '@/map/components/ThemedMap';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { fitRegionToPositions } from '@/map/regions';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { Sheet } from '@/ui/Sheet';
import { ErrorState, LoadingState } from '@/ui/States';
import { useLoadedTrack, useTripCatches } from '../hooks/useTripContents';
import { formatTripDay, formatTripTimes } from '../tripText';
import { TripMapContent } from './TrackLayer';

function TripMap({ trip, points }: { trip: Trip; points: readonly TimedPosition[] }) {
  const camera = useMapCamera(() => fitRegionToPositions(points));
  const catches = useTripCatches(trip);
  return (
    <>
      <ThemedMap camera={camera} accessibilityLabel="Trip map">
        <TripMapContent points={points} catches={catches} />
      </ThemedMap>
      <MapControls camera={camera} />
    </>
  );
}

export function TripMapScreen({ trip }: { trip: Trip }) {
  const phoneTime = usePhoneTime();
  const { status, points } = useLoadedTrack(trip);
  return (
    <Sheet title={formatTripDay(trip, phoneTime)} subtitle={formatTripTimes(trip, phoneTime)}>
      {status === 'loading' && <LoadingState label="Loading track…" />}
      {status === 'failed' && (
        <ErrorState title="Couldn’t load the track" message="Open the trip again to retry." />
      )}
      {status === 'loaded' && <TripMap trip={trip} points={points} />}
    </Sheet>
  );
}
