import { useRecordedTrack } from '../hooks/useRecording';
import { TrackPolyline } from './TrackPolyline';

/** The track that this device is recording. */
export function TrackLayer() {
  return <TrackPolyline points={useRecordedTrack().points} />;
}
