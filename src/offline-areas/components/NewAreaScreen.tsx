import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSnapshot } from 'valtio';
import { showPosition } from '@/map/camera';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { LocateButton, ZoomCapsule } from '@/map/components/MapControls';
import { ThemedMap } from '@/map/components/ThemedMap';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useRecords } from '@/store/useRecords';
import { useUnits } from '@/ui/hooks/useUnits';
import { Sheet } from '@/ui/Sheet';
import { SCREEN_MARGIN, useTheme, type ThemeColor } from '@/ui/theme';
import {
  createFramingRegion,
  FRAME_FRACTION,
  getFramedBounds,
  isAreaTooLarge,
  MAX_AREA_WIDTH_NM,
} from '../areaBounds';
import { formatWidth } from '../areaText';
import { AreaOutlines } from './AreaOutlines';
import { NewAreaPanel } from './NewAreaPanel';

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

export function NewAreaScreen() {
  const homeRegion = useMapRegion();
  // This map is shorter than the Conditions Map, so that region would zoom it out.
  const camera = useMapCamera(() => createFramingRegion(homeRegion));
  const spots = useRecords('spots');
  const maxWidth = formatWidth(MAX_AREA_WIDTH_NM, useUnits().units);
  const { region } = useSnapshot(camera.state);
  const bounds = useMemo(() => getFramedBounds(region), [region]);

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
});
