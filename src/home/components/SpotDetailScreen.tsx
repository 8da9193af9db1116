import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import type { LocalDate } from '@domain/time/localDates';
import { NearbyCatchesSection } from '@/catches/insights/components/NearbyCatchesSection';
import { ConditionsSheet } from '@/conditions/components/ConditionsSheet';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { GoToButton } from '@/navigation/components/GoToButton';
import { FavoriteButton } from '@/spots/components/FavoriteButton';
import { useDeleteSpot } from '@/spots/hooks/useDeleteSpot';
import { setSpotTideStation } from '@/spots/spotActions';
import { useAppStore } from '@/store/StoreContext';
import { Button, ButtonRow, IconButton } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { closeScreen } from '@/ui/navigation/presentation';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE } from '@/ui/theme';
import { useSelectedPoint, type SelectionParams } from '../mapSelection';

type ActionsProps = Position & { spotId?: string; name: string; date?: LocalDate };

const PLANNING_ACTIONS = [
  { label: 'Plan trip', pathname: '/plans/edit' },
  { label: 'Best times', pathname: '/best-times' },
  { label: 'Plan a run', pathname: '/runs/edit' },
] as const;

/** The planning screens open on `date`. Without one, Best Times ranks the whole week. */
function SpotActions({ name, date, ...params }: ActionsProps) {
  return (
    <View style={styles.rows}>
      <ButtonRow>
        <Button
          label="Log catch here"
          onPress={() => router.navigate({ pathname: '/catches/edit', params })}
        />
        <GoToButton name={name} {...params} />
      </ButtonRow>
      <ButtonRow>
        {PLANNING_ACTIONS.map(({ label, pathname }) => (
          <Button
            key={pathname}
            label={label}
            variant="secondary"
            style={styles.planningButton}
            onPress={() => router.navigate({ pathname, params: { ...params, date } })}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

export function SpotDetailScreen(params: SelectionParams) {
  const store = useAppStore();
  const { position, spot } = useSelectedPoint(params);
  // Another tap on the map reuses this screen, so each choice is stored under its position.
  const [stationIdsByPosition, setStationIdsByPosition] = useState<Record<string, string>>({});
  const positionKey = `${position.lat},${position.lon}`;
  const unsavedStationId = stationIdsByPosition[positionKey];
  const deletion = useDeleteSpot(closeScreen);
  const stationChange = useAction('Couldn’t save the tide station', async (stationId: string) => {
    if (spot) await setSpotTideStation(store, spot.id, stationId);
    else setStationIdsByPosition({ [positionKey]: stationId });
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

const styles = StyleSheet.create({
  rows: { gap: 8 },
  planningButton: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 6 },
});
