import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Position } from '@domain/geo';
import type { PlaceKind } from '@domain/places/places';
import { formatNumber } from '@domain/text/numberText';
import { BASE_MAP_COLORS, type MapRegion, type MapViewProps } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';
import { IconButton } from '@/ui/Button';
import { FloatingCard } from '@/ui/Floating';
import { Row } from '@/ui/Row';
import { Separator } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN, useTheme } from '@/ui/theme';
import {
  attachView,
  beginGesture,
  getTargetRegion,
  setCameraRegion,
  type MapCamera,
} from '../camera';
import { useIsOffline } from '../hooks/useIsOffline';
import { createLabelSpace, LabelSpaceContext } from '../hooks/useLabelSpace';
import { MapContext, useMapRegion } from '../hooks/useMapRegion';
import { useLocationPermission } from '../hooks/useUserLocation';
import { listViewPlaces } from '../labelLayout';
import type { MarkerChoice } from '../markerGroups';
import { useSheetInset } from '../sheetOffset';
import { MapCredit } from './MapFooter';
import { MapLabels } from './MapLabels';
import { RasterOverlay } from './RasterOverlay';

// Google's map names the other kinds.
const ONLINE_PLACE_KINDS: PlaceKind[] = ['fishingGround'];
const OFFLINE_PLACE_KINDS: PlaceKind[] = ['fishingGround', 'inlet', 'bay', 'town'];

type Props = Pick<
  MapViewProps,
  | 'accessibilityLabel'
  | 'baseMap'
  | 'isStatic'
  | 'showsUserLocation'
  | 'onPress'
  | 'onLongPress'
  | 'children'
> & {
  camera: MapCamera;
  /** The children include a RasterOverlay, and the screen a MapFooter, in place of the map's own. */
  hasRasterOverlay?: boolean;
  /** Keeps the provider's logo above the open sheet. */
  isUnderSheets?: boolean;
  /** Receives the region during a gesture and at each stop, and the target during an animation. */
  onCameraMove?(region: MapRegion): void;
};

function PlaceLabels() {
  const region = useMapRegion();
  const { mode } = useTheme();
  const kinds = useIsOffline() ? OFFLINE_PLACE_KINDS : ONLINE_PLACE_KINDS;
  const listCandidates = useCallback(() => {
    const townStyle = { color: BASE_MAP_COLORS[mode].label };
    const waterStyle = { color: BASE_MAP_COLORS[mode].waterLabel, fontStyle: 'italic' } as const;
    return listViewPlaces(region, kinds).map((place) => ({
      position: place,
      text: place.name,
      ...(place.kind === 'town' ? townStyle : waterStyle),
    }));
  }, [region, kinds, mode]);
  return <MapLabels kind="place" listCandidates={listCandidates} />;
}

type ChoiceCardProps = { choices: MarkerChoice[]; onClose(): void };

/** A card and not a modal, because iOS cannot present a modal from a screen under an open sheet. */
function MarkerChoiceCard({ choices, onClose }: ChoiceCardProps) {
  function selectChoice(choice: MarkerChoice) {
    onClose();
    choice.onPress();
  }

  return (
    <FloatingCard isOpaque style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {formatNumber(choices.length)} at this spot
        </Text>
        <IconButton icon="close" label="Close list" color="secondaryText" onPress={onClose} />
      </View>
      <FlatList
        data={choices}
        initialNumToRender={20}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <Row
            title={item.title}
            subtitle={item.subtitle}
            icon={item.icon}
            iconColor={item.color}
            onPress={() => selectChoice(item)}
          />
        )}
      />
    </FloatingCard>
  );
}

/** Fills its parent. Children are markers, overlays and polylines, never plain views. */
export function ThemedMap({
  camera,
  hasRasterOverlay = false,
  isUnderSheets = false,
  showsUserLocation = true,
  onPress,
  onCameraMove,
  children,
  ...mapProps
}: Props) {
  const { MapView } = useServices().map;
  const { mode } = useTheme();
  const isOffline = useIsOffline();
  const permission = useLocationPermission();
  const insets = useSafeAreaInsets();
  const sheetHeight = useSheetInset();
  const bottomInset = insets.bottom + (isUnderSheets ? sheetHeight : 0);
  const [initialRegion] = useState(() => getTargetRegion(camera));
  const [labelSpace] = useState(createLabelSpace);
  const [choices, setChoices] = useState<MarkerChoice[] | null>(null);

  function handlePress(position: Position) {
    if (choices) setChoices(null);
    else onPress?.(position);
  }

  function handleCameraStop(region: MapRegion) {
    setCameraRegion(camera, region);
    onCameraMove?.(region);
  }

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <MapContext value={{ camera, showChoices: setChoices }}>
          <MapView
            {...mapProps}
            ref={(view) => attachView(camera, view)}
            initialRegion={initialRegion}
            themeMode={mode}
            showsUserLocation={showsUserLocation && !mapProps.isStatic && permission === 'granted'}
            bottomInset={mapProps.isStatic ? 0 : bottomInset}
            onGesture={() => beginGesture(camera)}
            onPress={handlePress}
            onCameraMove={onCameraMove && ((region) => onCameraMove(camera.target ?? region))}
            onRegionChange={handleCameraStop}
          >
            <LabelSpaceContext value={labelSpace}>
              {!hasRasterOverlay && <RasterOverlay />}
              {!mapProps.isStatic && <PlaceLabels />}
              {children}
            </LabelSpaceContext>
          </MapView>
        </MapContext>
        {isOffline && !hasRasterOverlay && (
          <MapCredit bottom={mapProps.isStatic ? 0 : bottomInset} />
        )}
      </View>
      {choices && <MarkerChoiceCard choices={choices} onClose={() => setChoices(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    // Above the map's controls, which are later siblings.
    zIndex: 2,
    top: '22%',
    left: SCREEN_MARGIN / 2,
    right: SCREEN_MARGIN / 2,
    maxHeight: '44%',
    padding: 0,
    paddingBottom: 12,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: 4, paddingLeft: SCREEN_MARGIN },
  title: { flex: 1 },
});
