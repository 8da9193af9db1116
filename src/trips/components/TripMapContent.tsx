import { router } from 'expo-router';
import type { TimedPosition } from '@domain/geo';
import type { Catch } from '@domain/records/collections';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { DiscMarker } from '@/map/components/markers';
import { TrackLines } from './TrackLayer';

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
