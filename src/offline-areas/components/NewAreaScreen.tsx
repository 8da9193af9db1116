import { useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { COVERAGE_TEXT, isPositionCovered } from '@domain/conditions/coverage';
import type { Bounds } from '@domain/geo';
import { joinText } from '@domain/text/joinText';
import { showPosition } from '@/map/camera';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { LocateButton, ZoomCapsule } from '@/map/components/MapControls';
import { ThemedMap } from '@/map/components/ThemedMap';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { closeScreen } from '@/ui/navigation/presentation';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN, useTheme, type ThemeColor } from '@/ui/theme';
import { createArea, suggestAreaName } from '../areaActions';
import {
  calculateWidthNm,
  createFramingRegion,
  FRAME_FRACTION,
  getAreaCenter,
  getFramedBounds,
  hasFineDepths,
  isAreaTooLarge,
  MAX_AREA_WIDTH_NM,
  MAX_FINE_DEPTH_WIDTH_NM,
} from '../areaBounds';
import { BASE_MAP_NOTE, formatFileSize, formatWidth } from '../areaText';
import { estimateSizeBytes, listAreaKeys } from '../download/areaPlan';
import { getAreas } from '../offlineAreas';
import { AreaOutlines } from './AreaOutlines';

/** Covers a map, and dims it outside the square that `getFramedBounds` describes. */
function AreaFrame({ color }: { color: ThemeColor }) {
  const { colors } = useTheme();
  const [side, setSide] = useState(0);

  function measureMap({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSide(Math.min(layout.width, layout.height) * FRAME_FRACTION);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]} onLayout={measureMap}>
      <View style={styles.scrim} />
      <View style={styles.row}>
        <View style={styles.scrim} />
        <View style={[styles.frame, { width: side, height: side, borderColor: colors[color] }]} />
        <View style={styles.scrim} />
      </View>
      <View style={styles.scrim} />
    </View>
  );
}

/** The name, extent and estimated size of the framed area, above its Download button. */
function NewAreaPanel({ bounds }: { bounds: Bounds }) {
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const { units } = useUnits();
  // The panel stays on screen during the closing animation, when the new area already exists.
  const [existingAreas] = useState(() => getAreas(store));
  const [isSaved, setIsSaved] = useState(false);
  const spots = useRecords('spots');
  const nowMs = useNow();

  const isTooLarge = isAreaTooLarge(bounds);
  const sizeText = isTooLarge
    ? `Zoom in to ${formatWidth(MAX_AREA_WIDTH_NM, units)}`
    : `About ${formatFileSize(estimateSizeBytes(listAreaKeys(bounds, spots, nowMs)))}`;
  const width = `${formatWidth(calculateWidthNm(bounds), units)} across`;
  const depthNote = hasFineDepths(bounds)
    ? 'Includes close-up depths.'
    : `Zoom in to ${formatWidth(MAX_FINE_DEPTH_WIDTH_NM, units)} for close-up depths.`;
  const contents = isPositionCovered(getAreaCenter(bounds))
    ? joinText(['Every layer, forecasts, tides and notices.', !isTooLarge && depthNote], ' ')
    : COVERAGE_TEXT;

  const save = useAction('Couldn’t save the area', async () => {
    await createArea(store, bounds);
    setIsSaved(true);
    closeScreen();
  });

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={[
        styles.panelContent,
        { paddingBottom: insets.bottom + SCREEN_MARGIN },
      ]}
    >
      <Text variant="title" numberOfLines={1} color={isTooLarge ? 'danger' : 'text'}>
        {isTooLarge ? 'Too large to save' : suggestAreaName(bounds, existingAreas)}
      </Text>
      <Text aria-live="polite">{`${width} · ${sizeText}`}</Text>
      <Text variant="caption">{`${contents} ${BASE_MAP_NOTE}`}</Text>
      <Button
        label="Download"
        icon="download"
        isDisabled={isTooLarge || isSaved}
        isPending={save.isPending}
        onPress={save.runAction}
        style={styles.button}
      />
    </ScrollView>
  );
}

export function NewAreaScreen() {
  const homeRegion = useMapRegion();
  // This map is shorter than the Conditions Map, so that region would zoom it out.
  const camera = useMapCamera(() => createFramingRegion(homeRegion));
  const spots = useRecords('spots');
  const maxWidth = formatWidth(MAX_AREA_WIDTH_NM, useUnits().units);
  const { region } = useSnapshot(camera.state);
  const bounds = getFramedBounds(region);

  return (
    <Sheet title="Save an Area" subtitle={`Frame your trip, up to ${maxWidth} across`}>
      <View style={styles.map}>
        <ThemedMap camera={camera} accessibilityLabel="Map of the area to save">
          <AreaOutlines />
          <ClusteredMarkers
            items={spots}
            icon="map-marker"
            color="spots"
            pluralName="spots"
            getItemAppearance={(spot) => ({ label: spot.name })}
            onPressItem={(spot) => showPosition(camera, spot)}
          />
        </ThemedMap>
        <AreaFrame color={isAreaTooLarge(bounds) ? 'danger' : 'action'} />
        <View style={styles.controls}>
          <ZoomCapsule camera={camera} />
          <LocateButton camera={camera} />
        </View>
      </View>
      <NewAreaPanel bounds={bounds} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: { pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.35)' },
  frame: { borderWidth: 3 },
  controls: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    gap: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  panel: { flexGrow: 0, maxHeight: '50%' },
  panelContent: { padding: SCREEN_MARGIN, gap: 4 },
  button: { marginTop: 8 },
});
