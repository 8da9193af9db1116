import { router } from 'expo-router';
import type { TimedPosition } from '@domain/geo';
import type { Catch } from '@domain/records/collections';
import { splitTrackAtGaps } from '@domain/tracks/trackParts';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { DiscMarker } from '@/map/components/markers';
import { OutlinedPolyline } from '@/map/components/OutlinedPolyline';
import { useRecordedTrack } from '../hooks/useRecording';

/** Draws no line where the phone had no fix for a long time. */
function TrackLines({ points }: { points: readonly TimedPosition[] }) {
  const segments = splitTrackAtGaps(points);
  return segments.map((segment, index) => (
    <OutlinedPolyline key={index} points={segment} color="trips" />
  ));
}

/** The track that this device is recording. */
export function TrackLayer() {
  return <TrackLines points={useRecordedTrack().points} />;
}

type Props = { points: readonly TimedPosition[]; catches?: readonly Catch[] };

/** The children of a map that shows an ended trip. */
export function TripMapContent({ points, catches }: Props) {
  const endPoint = points.at(-1);
  return (
    <>
      <TrackLines points={points} />
      {endPoint && (
        <DiscMarker position={endPoint} label="End of trip" color="trips" icon="flag-checkered" />
      )}
      {catches && (
        <ClusteredMarkers
          items={catches}
          icon="fish"
          color="catches"
          pluralName="catches"
          getItemAppearance={({ species }) => ({ label: species })}
          onPressItem={({ id }) => router.navigate(`/catches/edit?id=${id}`)}
        />
      )}
    </>
  );
}
