import { router } from 'expo-router';
import { useState } from 'react';
import type { Position } from '@domain/geo';
import { NearbyCatchesSection } from '@/catches/insights/components/NearbyCatchesSection';
import { ConditionsSheet } from '@/conditions/components/ConditionsSheet';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { FavoriteButton } from '@/spots/components/FavoriteButton';
import { useDeleteSpot } from '@/spots/hooks/useDeleteSpot';
import { setSpotTideStation } from '@/spots/spotActions';
import { useAppStore } from '@/store/StoreContext';
import { Button, IconButton } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { closeScreen } from '@/ui/navigation/presentation';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useSelectedPoint, type SelectionParams } from '../mapSelection';
import { SpotActions } from './SpotActions';

export function SpotDetailScreen(params: SelectionParams) {
  const store = useAppStore();
  const { position, spot } = useSelectedPoint(params);
  // Another tap on the map reuses this screen, so the choice is stored with its position.
  const [stationChoice, setStationChoice] = useState<{ position: Position; stationId: string }>();
  const unsavedStationId =
    stationChoice?.position === position ? stationChoice.stationId : undefined;
  const deletion = useDeleteSpot(closeScreen);
  const stationChange = useAction('Couldn’t save the tide station', async (stationId: string) => {
    if (spot) await setSpotTideStation(store, spot.id, stationId);
    else setStationChoice({ position, stationId });
  });

  const name = spot?.name ?? params.name;

  function openEditor() {
    const newSpotParams = { ...position, name, tideStationId: unsavedStationId };
    router.navigate({ pathname: '/spots/edit', params: spot ? { id: spot.id } : newSpotParams });
  }

  return (
    <ConditionsSheet
      title={name ?? 'Conditions'}
      headerButtons={
        <>
          <IconButton
            icon={spot ? 'pencil' : 'map-marker-plus'}
            label={spot ? 'Edit spot' : 'Save spot'}
            onPress={openEditor}
          />
          {spot && <FavoriteButton spot={spot} />}
        </>
      }
      position={position}
      depthFt={spot?.depthFt}
      tideStationId={spot ? spot.tideStationId : unsavedStationId}
      onTideStationChange={stationChange.runAction}
      onEditLimits={() => router.navigate('/best-times/limits')}
      renderActions={({ date, isNow }) => (
        <>
          <SpotActions
            {...position}
            spotId={spot?.id}
            name={name ?? 'Selected point'}
            date={isNow ? undefined : date}
          />
          {!!spot?.note && (
            <Section title="Note" variant="padded">
              <Text>{spot.note}</Text>
            </Section>
          )}
        </>
      )}
    >
      <NearbyCatchesSection position={position} />
      <Section>
        <CoordinatesRow position={position} />
      </Section>
      {spot && (
        <Button
          label="Delete spot"
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => deletion.runAction(spot)}
        />
      )}
    </ConditionsSheet>
  );
}
