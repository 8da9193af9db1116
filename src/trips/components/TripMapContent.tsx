import { router } from 'expo-router';
import type { Position } from '@domain/geo';
import type { Catch } from '@domain/records/collections';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { DiscMarker } from '@/map/components/markers';
import { OutlinedPolyline } from '@/map/components/OutlinedPolyline';

type Props = { points: readonly Position[]; catches: readonly Catch[] };

/** The children of a map that shows an ended trip. */
export function TripMapContent({ points, catches }: Props) {
  const endPoint = points.at(-1);
  return (
    <>
      <OutlinedPolyline points={points} color="trips" />
      {endPoint && (
        <DiscMarker position={endPoint} label="End of trip" color="trips" icon="flag-checkered" />
      )}
      <ClusteredMarkers
        items={catches}
        icon="fish"
        color="catches"
        pluralName="catches"
        describeItem={({ species }) => ({ label: species })}
        onPressItem={({ id }) => router.push(`/catches/edit?id=${id}`)}
      />
    </>
  );
}
