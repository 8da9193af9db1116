import { useState } from 'react';
import type { Position } from '@domain/geo';
import { MAX_WAYPOINT_COUNT } from '@domain/records/runs';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import { LocationPicker } from '@/map/components/LocationPicker';
import { useSortedSpots } from '@/spots/hooks/useSortedSpots';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Badge } from '@/ui/Badge';
import { IconButton } from '@/ui/Button';
import { showActionMenu } from '@/ui/dialogs';
import { FieldFrame } from '@/ui/forms/FieldFrame';
import { TextField } from '@/ui/forms/TextField';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useUnits } from '@/ui/hooks/useUnits';
import { OptionPicker } from '@/ui/OptionPicker';
import { Row, type RowProps } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { doesLegCrossLand, listLegs, type Leg, type RunValues } from '../itinerary';
import { createNamedPosition, type NamedPosition } from '../runForm';
import { listDraftPoints, RunRouteLayer, RoutePreview, type DraftRoute } from './RouteMap';

type Props = { editor: EditorState<RunValues> };

/** A point that the user is choosing. */
type PointRequest = {
  title: string;
  initialPosition?: Position;
  onPick(point: NamedPosition): void;
};

function createPosition(lat: number | undefined, lon: number | undefined): Position | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

export function useDraftRoute(editor: EditorState<RunValues>): DraftRoute {
  const dockLat = useFieldValue(editor, 'dockLat');
  const dockLon = useFieldValue(editor, 'dockLon');
  const waypoints = useFieldValue(editor, 'waypoints');
  const destinationLat = useFieldValue(editor, 'destinationLat');
  const destinationLon = useFieldValue(editor, 'destinationLon');
  return {
    dock: createPosition(dockLat, dockLon),
    waypoints: waypoints ?? [],
    destination: createPosition(destinationLat, destinationLon),
  };
}

function SpotPicker({ title, onPick, onClose }: PointRequest & { onClose(): void }) {
  const spots = useSortedSpots(null);
  const options = spots.map((spot) => ({ value: spot, label: spot.name }));
  return <OptionPicker title={title} options={options} onSelect={onPick} onClose={onClose} />;
}

/** `leg` is the one that ends at the point. */
function PointRow({ leg, subtitle, ...rowProps }: RowProps & { leg?: Leg }) {
  const { formatQuantity } = useUnits();
  const legText = leg && `${formatQuantity('distance', leg.distanceNm)} leg`;
  return (
    <Row {...rowProps} subtitle={joinText([subtitle, legText], '\n')}>
      {leg && doesLegCrossLand(leg) && <Badge label="Crosses land" icon="alert" color="warning" />}
    </Row>
  );
}

/** The dock, the waypoints and the destination, under a map of them. */
export function RouteFields({ editor }: Props) {
  const store = useAppStore();
  const hasSpots = useRecords('spots').length > 0;
  const [mapRequest, setMapRequest] = useState<PointRequest>();
  const [spotRequest, setSpotRequest] = useState<PointRequest>();
  const route = useDraftRoute(editor);
  const { dock, waypoints, destination } = route;
  const legs = listLegs(listDraftPoints(route));
  const findLeg = (point: Position | undefined) => legs.find(({ to }) => to === point);

  function chooseEnd(end: 'dock' | 'destination', title: string) {
    function onPick({ name, lat, lon }: NamedPosition) {
      editor.setValue(`${end}Name`, name);
      editor.setValue(`${end}Lat`, lat);
      editor.setValue(`${end}Lon`, lon);
    }
    const request = { title, initialPosition: route[end], onPick };
    if (!hasSpots) return setMapRequest(request);
    void showActionMenu(store.services.dialogs, title, [
      { label: 'Saved Spot', onPress: () => setSpotRequest(request) },
      { label: 'Pick on Map', onPress: () => setMapRequest(request) },
    ]);
  }

  function spliceWaypoints(index: number, removedCount: number, ...inserted: Position[]) {
    const nextWaypoints = [...waypoints];
    nextWaypoints.splice(index, removedCount, ...inserted);
    editor.setValue('waypoints', nextWaypoints);
  }

  /** An `index` after the last waypoint adds one. */
  function chooseWaypoint(index: number) {
    setMapRequest({
      title: `Waypoint ${index + 1}`,
      initialPosition: waypoints[index] ?? waypoints.at(-1) ?? dock,
      onPick: ({ lat, lon }) => spliceWaypoints(index, 1, { lat, lon }),
    });
  }

  function renderWaypoint(waypoint: Position, index: number) {
    const title = `Waypoint ${index + 1}`;
    const previous = waypoints[index - 1];
    const controls = (
      <>
        {previous && (
          <IconButton
            icon="arrow-up"
            label={`Move ${title} up`}
            onPress={() => spliceWaypoints(index - 1, 2, waypoint, previous)}
          />
        )}
        <IconButton
          icon="close-circle"
          color="tertiaryText"
          label={`Remove ${title}`}
          onPress={() => spliceWaypoints(index, 1)}
        />
      </>
    );
    return (
      <PointRow
        key={`${index} ${waypoint.lat} ${waypoint.lon}`}
        icon="circle-medium"
        iconColor="plans"
        title={title}
        leg={findLeg(waypoint)}
        trailing={controls}
        onPress={() => chooseWaypoint(index)}
      />
    );
  }

  return (
    <>
      <RoutePreview route={route} />
      <Section footer="You come home the same way. Legs are straight lines, not a course to steer.">
        <FieldFrame editor={editor} name="dockLat" invalidMessage="Choose the dock">
          <PointRow
            icon="anchor"
            iconColor="boats"
            title="Dock"
            subtitle={dock ? formatCoordinates(dock) : 'Choose'}
            hasChevron
            onPress={() => chooseEnd('dock', 'Dock')}
          />
        </FieldFrame>
        {waypoints.map(renderWaypoint)}
        {waypoints.length < MAX_WAYPOINT_COUNT && (
          <Row
            icon="plus"
            title="Add waypoint"
            titleColor="action"
            onPress={() => chooseWaypoint(waypoints.length)}
          />
        )}
        <FieldFrame editor={editor} name="destinationLat" invalidMessage="Choose the destination">
          <PointRow
            icon="fish"
            iconColor="spots"
            title="Destination"
            subtitle={destination ? formatCoordinates(destination) : 'Choose'}
            leg={findLeg(destination)}
            hasChevron
            onPress={() => chooseEnd('destination', 'Destination')}
          />
        </FieldFrame>
        {dock && (
          <TextField editor={editor} name="dockName" label="Dock name" autoCapitalize="words" />
        )}
        {destination && (
          <TextField
            editor={editor}
            name="destinationName"
            label="Destination name"
            autoCapitalize="words"
          />
        )}
      </Section>
      {spotRequest && <SpotPicker {...spotRequest} onClose={() => setSpotRequest(undefined)} />}
      {mapRequest && (
        <LocationPicker
          {...mapRequest}
          onPick={(position) => mapRequest.onPick(createNamedPosition(store, position))}
          onClose={() => setMapRequest(undefined)}
        >
          <RunRouteLayer route={route} />
        </LocationPicker>
      )}
    </>
  );
}
