import { router } from 'expo-router';
import { memo } from 'react';
import type { Spot } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import { moveCamera } from '@/map/homeCamera';
import { useRangeAndBearing } from '@/map/hooks/useRangeAndBearing';
import { LON_SPANS } from '@/map/regions';
import { useAppStore } from '@/store/StoreContext';
import { showActionMenu } from '@/ui/actionMenu';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { useDeleteSpot } from '../hooks/useDeleteSpot';
import { useOpenSpot } from '../hooks/useOpenSpot';

export const SpotRow = memo(function SpotRow({ spot }: { spot: Spot }) {
  const store = useAppStore();
  const rangeAndBearing = useRangeAndBearing(spot);
  const openSpot = useOpenSpot();
  const deletion = useDeleteSpot();

  function showOnMap() {
    moveCamera(store, spot, LON_SPANS.spot, { isAboveSheet: true });
    openSpot(spot);
  }

  function showActions() {
    void showActionMenu(store.services.dialogs, spot.name, [
      { label: 'Edit Spot', onPress: () => router.push(`/spots/edit?id=${spot.id}`) },
      { label: 'Delete Spot', isDestructive: true, onPress: () => deletion.run(spot) },
    ]);
  }

  return (
    <Row
      icon="map-marker"
      iconColor="spots"
      title={spot.name}
      subtitle={rangeAndBearing ?? formatCoordinates(spot)}
      trailing={
        <IconButton
          icon="dots-horizontal"
          label={`Actions for ${spot.name}`}
          color="secondaryText"
          onPress={showActions}
        />
      }
      onPress={showOnMap}
      onLongPress={showActions}
    />
  );
});
