import { router } from 'expo-router';
import { useState } from 'react';
import type { Position } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import { NearbyCatchesSection } from '@/catches/insights/components/NearbyCatchesSection';
import { ConditionsReport } from '@/conditions/components/ConditionsReport';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { useDeleteSpot } from '@/spots/hooks/useDeleteSpot';
import { setSpotTideStation } from '@/spots/spotActions';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { IconButton } from '@/ui/IconButton';
import { closeScreen } from '@/ui/navigation/closeScreen';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useSelectedPoint, type SelectionParams } from '../hooks/useSelectedPoint';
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

  function openEditor() {
    router.push({ pathname: '/spots/edit', params: spot ? { id: spot.id } : position });
  }

  return (
    <Sheet
      title={spot?.name ?? 'Conditions'}
      subtitle={formatCoordinates(position)}
      left={
        <IconButton
          icon={spot ? 'pencil' : 'map-marker-plus'}
          label={spot ? 'Edit spot' : 'Save spot'}
          onPress={openEditor}
        />
      }
    >
      <ScrollBody>
        <ConditionsReport
          position={position}
          tideStationId={spot ? spot.tideStationId : unsavedStationId}
          onTideStationChange={stationChange.run}
        >
          <SpotActions {...position} spotId={spot?.id} name={spot?.name ?? 'Selected point'} />
          {!!spot?.note && (
            <Section title="Note" variant="padded">
              <Text>{spot.note}</Text>
            </Section>
          )}
        </ConditionsReport>
        <NearbyCatchesSection position={position} />
        <Section title="Position">
          <CoordinatesRow position={position} />
        </Section>
        {spot && (
          <Button
            label="Delete spot"
            icon="trash-can-outline"
            variant="destructive"
            onPress={() => deletion.run(spot)}
          />
        )}
      </ScrollBody>
    </Sheet>
  );
}
