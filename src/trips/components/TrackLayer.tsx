import { useMemo } from 'react';
import type { TimedPosition } from '@domain/geo';
import { splitTrackAtGaps } from '@domain/tracks/trackParts';
import { OutlinedPolyline } from '@/map/components/OutlinedPolyline';
import { useRecordedTrack } from '../hooks/useRecording';

/** Draws no line where the phone had no fix for a long time. */
export function TrackLines({ points }: { points: readonly TimedPosition[] }) {
  const segments = useMemo(() => splitTrackAtGaps(points), [points]);
  return segments.map((segment, index) => (
    <OutlinedPolyline key={index} points={segment} color="trips" />
  ));
}

/** The track that this device is recording. */
export function TrackLayer() {
  return <TrackLines points={useRecordedTrack().points} />;
}
