import { router } from 'expo-router';
import { memo } from 'react';
import type { Spot } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import { showAboveSheet } from '@/map/homeCamera';
import { useRangeAndBearing } from '@/map/hooks/useUserLocation';
import { LON_SPANS } from '@/map/regions';
import { useAppStore } from '@/store/StoreContext';
import { showActionMenu } from '@/ui/dialogs';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { useDeleteSpot } from '../hooks/useDeleteSpot';
import { useOpenSpot } from '../hooks/useOpenSpot';
import { formatSpotAttributes, getSpotGlyph } from '../spotAppearance';
import { FavoriteButton } from './FavoriteButton';

/** The list calls this once for all of its rows. */
export function useSpotRowHandlers() {
  const store = useAppStore();
  const openSpot = useOpenSpot();
  const deleteSpot = useDeleteSpot().runAction;

  function showOnMap(spot: Spot) {
    showAboveSheet(store, spot, LON_SPANS.spot);
    openSpot(spot);
  }

  function showActions(spot: Spot) {
    void showActionMenu(store.services.dialogs, spot.name, [
      { label: 'Edit Spot', onPress: () => router.navigate(`/spots/edit?id=${spot.id}`) },
      { label: 'Delete Spot', isDestructive: true, onPress: () => deleteSpot(spot) },
    ]);
  }

  return { onPress: showOnMap, onLongPress: showActions };
}

type Props = ReturnType<typeof useSpotRowHandlers> & {
  spot: Spot;
  /** Defined while the user selects spots. A press then calls `onToggle`. */
  isChecked?: boolean;
  onToggle(id: string): void;
};

export const SpotRow = memo(function SpotRow(props: Props) {
  const { spot, isChecked, onToggle, onPress, onLongPress } = props;
  const { units } = useUnits();
  const rangeAndBearing = useRangeAndBearing(spot);
  const { icon, color } = getSpotGlyph(spot);
  const attributesText = formatSpotAttributes(spot, units);
  const subtitle = rangeAndBearing
    ? joinText([rangeAndBearing, attributesText])
    : joinText([formatCoordinates(spot), attributesText], '\n');
  const content = { icon, iconColor: color, title: spot.name, subtitle };

  if (isChecked !== undefined) {
    return <Row {...content} isChecked={isChecked} onPress={() => onToggle(spot.id)} />;
  }
  return (
    <Row
      {...content}
      trailing={<FavoriteButton spot={spot} />}
      onPress={() => onPress(spot)}
      onLongPress={() => onLongPress(spot)}
    />
  );
});
