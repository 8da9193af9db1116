import type { Position } from '@domain/geo';
import { MapPreview } from '@/map/components/MapPreview';
import { DiscMarker } from '@/map/components/markers';
import { OutlinedPolyline } from '@/map/components/OutlinedPolyline';

/** Either end is absent until the user has chosen it. */
export type DraftRoute = { dock?: Position; waypoints: Position[]; destination?: Position };

export function listDraftPoints({ dock, waypoints, destination }: DraftRoute): Position[] {
  return [dock, ...waypoints, destination].filter((point) => point !== undefined);
}

/** The children of a map that shows a run's route. */
export function RunRouteLayer({ route }: { route: DraftRoute }) {
  const { dock, waypoints, destination } = route;
  return (
    <>
      <OutlinedPolyline points={listDraftPoints(route)} color="plans" />
      {dock && <DiscMarker position={dock} label="Dock" color="boats" icon="anchor" />}
      {waypoints.map((waypoint, index) => (
        <DiscMarker
          key={index}
          position={waypoint}
          label={`Waypoint ${index + 1}`}
          color="plans"
          icon="circle-medium"
        />
      ))}
      {destination && (
        <DiscMarker position={destination} label="Destination" color="spots" icon="fish" />
      )}
    </>
  );
}

/** `route` must keep its identity while it is unchanged, because a new one moves the camera. */
export function RoutePreview({ route }: { route: DraftRoute }) {
  const points = listDraftPoints(route);
  if (points.length === 0) return null;
  return (
    <MapPreview accessibilityLabel="Map of the route" positions={points}>
      <RunRouteLayer route={route} />
    </MapPreview>
  );
}
