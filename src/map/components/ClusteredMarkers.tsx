import { Fragment } from 'react';
import { expandCluster } from '../camera';
import type { MapItem } from '../clusterItems';
import { useLabelObstacles, useReservedBoxes } from '../hooks/useLabelSpace';
import { useMapContext, useMapRegion } from '../hooks/useMapRegion';
import { useMarkerGroups, type MarkerLayer } from '../hooks/useMarkerGroups';
import {
  placeMarkerNames,
  stackMarkerGroups,
  type MarkerGroup,
  type MarkerStack,
} from '../markerGroups';
import { DiscMarker, NameMarker } from './markers';

// Catches are scattered around their spot by the drift. Within this span they are listed with it.
const MAX_LISTED_LON_SPAN = 0.015;
const MAX_BADGE_COUNT = 2;

/** Draws `groups` so that none hides another. Where they overlap, the earliest is on top. */
export function StackedMarkers({ groups }: { groups: readonly MarkerGroup[] }) {
  const { camera, showChoices } = useMapContext();
  const region = useMapRegion();
  const obstacles = useLabelObstacles('marker');
  const stacks = stackMarkerGroups(groups, region);
  const topGroups = stacks.map((stack) => stack[0]);
  const { namedGroups, boxes } = placeMarkerNames(topGroups, region, obstacles);
  useReservedBoxes('marker', boxes);

  function openStack(stack: MarkerStack) {
    const items = stack.flatMap((group) => group.items);
    const minLonSpan = stack.length > 1 ? MAX_LISTED_LON_SPAN : undefined;
    if (expandCluster(camera, items, minLonSpan)) return;

    const choices = stack.flatMap((group) => group.listChoices());
    if (choices.length > 1) showChoices(choices);
    else choices[0]?.onPress();
  }

  return stacks.map((stack) => {
    const [topGroup, ...coveredGroups] = stack;
    const { id, position, icon, color, items, name } = topGroup;
    const badgesByKind = new Map(coveredGroups.map((group) => [group.kind, group]));
    return (
      <Fragment key={id}>
        <DiscMarker
          position={position}
          icon={icon}
          color={color}
          count={items.length}
          badges={[...badgesByKind.values()].slice(0, MAX_BADGE_COUNT)}
          label={stack.map((group) => group.label).join(' and ')}
          onPress={() => openStack(stack)}
        />
        {name !== undefined && namedGroups.includes(topGroup) && (
          <NameMarker position={position} name={name} onPress={() => openStack(stack)} />
        )}
      </Fragment>
    );
  });
}

/** The markers of a map that has one kind of item. A child of ThemedMap. */
export function ClusteredMarkers<Item extends MapItem>(layer: MarkerLayer<Item>) {
  return <StackedMarkers groups={useMarkerGroups(layer)} />;
}
