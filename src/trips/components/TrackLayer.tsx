import { OutlinedPolyline } from '@/map/components/OutlinedPolyline';
import { useRecordedTrack } from '../hooks/useRecording';

/** The track that this device is recording. */
export function TrackLayer() {
  return <OutlinedPolyline points={useRecordedTrack().points} color="trips" />;
}
