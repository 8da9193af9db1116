import { router } from 'expo-router';
import type { Catch, Trip } from '@domain/records/collections';
import { MapPreview } from '@/map/components/MapPreview';
import { getDeviceId } from '@/store/session';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { LoadingState } from '@/ui/States';
import { useRecordingState } from '../hooks/useRecording';
import { useLoadedTrack } from '../hooks/useLoadedTrack';
import { RecordingFailureBanner } from './RecordingFailureBanner';
import { TripMapContent } from './TripMapContent';

export function TrackPreview({ trip, catches }: { trip: Trip; catches: readonly Catch[] }) {
  const store = useAppStore();
  const { status, points } = useLoadedTrack(trip);
  const { failure } = useRecordingState();

  if (status === 'loading') return <LoadingState label="Loading track…" />;
  if (status === 'failed')
    return (
      <Banner severity="warning" message="Couldn’t load the track. Open the trip again to retry." />
    );
  if (points.length > 0) {
    return (
      <MapPreview
        accessibilityLabel="Show track on map"
        positions={points}
        height={220}
        onPress={() => router.navigate(`/trips/map?id=${trip.id}`)}
      >
        <TripMapContent points={points} catches={catches} />
      </MapPreview>
    );
  }
  if (!trip.recordingDeviceId) return null;
  if (trip.recordingDeviceId !== getDeviceId(store)) {
    return <Banner message="No track has arrived from the phone that recorded this trip." />;
  }
  if (failure === 'storageFull') return <RecordingFailureBanner />;
  return <Banner message="No GPS positions were saved for this trip." />;
}
