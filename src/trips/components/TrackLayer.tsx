import { useRecordedTrack } from '../hooks/useRecording';
import { TrackLine } from './TrackLine';

/** The track that this device is recording. */
export function TrackLayer() {
  return <TrackLine points={useRecordedTrack().points} />;
}
