import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { proxy, ref, useSnapshot } from 'valtio';
import { sampleTile } from '@domain/conditions/tileSampling';
import type { Position } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import { MISSING_VALUE } from '@domain/text/numberText';
import { useConditionsSet } from '@/conditions/cache/useConditions';
import {
  calculateDepth,
  formatApproximateDepth,
  listPositionDepthKeys,
} from '@/conditions/calculations/depth';
import { sampleOceanColor } from '@/conditions/calculations/waterColor';
import { PanelText } from '@/conditions/layers/components/PanelText';
import type { LayerView } from '@/conditions/layers/hooks/useLayerView';
import { useViewTiles } from '@/conditions/layers/hooks/useViewTiles';
import { formatLayerValue } from '@/conditions/layers/legend';
import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';
import { findTileAt, listViewKeys, selectDepthLevel } from '@/conditions/layers/viewTiles';
import { Crosshair } from '@/map/components/MapControls';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { useRangeAndBearing } from '@/map/hooks/useUserLocation';
import { getViewCenter } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import type { AppStore } from '@/store/appStore';
import { defineSessionState } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import { FloatingCard } from '@/ui/Floating';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { PRESSED_OPACITY } from '@/ui/theme';
import { useSelectedLayerView } from './layerSelection';

const NARROW_COLUMNS = [{ width: '47%', paddingRight: 4 }, { width: '53%' }] as const;

/** A valtio proxy, so that a frame of a pan renders nothing but the readout. */
const getCrosshairState = defineSessionState(() => proxy<{ position?: Position }>({}));

export function moveCrosshair(store: AppStore, region: MapRegion): void {
  getCrosshairState(store).position = ref(getViewCenter(region));
}

/** Returns the tiles that the map shows, or else the images of the same day. */
function useImageTiles(layerId: 'sst' | 'chlorophyll', layerView: LayerView | null) {
  const isShown = layerView?.layer === OCEAN_LAYERS[layerId];
  const date = layerView?.step?.kind === 'pastImage' ? layerView.step.date : undefined;
  const { tiles } = useViewTiles(isShown ? undefined : layerId, useMapRegion(), date);
  return isShown ? layerView.tiles : tiles;
}

/** Reads the tiles of the view during a pan, and the fine tile once the map has stopped. */
function useCrosshairDepthFt(position: Position): number | undefined {
  const region = useMapRegion();
  const { getEntry } = useConditionsSet([
    ...listPositionDepthKeys(getViewCenter(region)),
    ...(selectDepthLevel(region) === 'overview' ? [] : listViewKeys('depth', region)),
  ]);
  return calculateDepth(position, getEntry)?.depthFt;
}

function useWaterReadings(position: Position) {
  const layerView = useSelectedLayerView();
  const { units } = useUnits();
  const sstTile = findTileAt(useImageTiles('sst', layerView), position);
  const sstF = sstTile && sampleTile(sstTile, 'sstF', position);
  const chlorophyllTile = findTileAt(useImageTiles('chlorophyll', layerView), position);
  const chlorophyllMgM3 = sampleOceanColor(chlorophyllTile, 'chlorophyllMgM3', position);
  const depthFt = useCrosshairDepthFt(position);
  const formatValue = (layerId: 'sst' | 'chlorophyll', value?: number) =>
    value === undefined ? undefined : formatLayerValue(OCEAN_LAYERS[layerId], value, units);

  return [
    {
      label: layerView?.step?.kind === 'forecastDay' ? 'Forecast SST' : 'SST',
      text: formatValue('sst', sstF),
    },
    { label: 'Chlorophyll', text: formatValue('chlorophyll', chlorophyllMgM3) },
    { label: 'Depth', text: depthFt ? formatApproximateDepth(depthFt, units) : undefined },
  ];
}

/** Reads the water at the center of the map. A tap on it drops a pin. */
export function CrosshairReadout({ isNarrow = false }: { isNarrow?: boolean }) {
  const openMapDetail = useOpenMapDetail();
  const region = useMapRegion();
  const position = useSnapshot(getCrosshairState(useAppStore())).position ?? getViewCenter(region);
  const waterReadings = useWaterReadings(position);
  const rangeAndBearing = useRangeAndBearing(position);
  const readings = [...waterReadings, { label: 'From you', text: rangeAndBearing }];
  const spokenReadings = readings.map(({ label, text }) => `${label} ${text ?? 'not available'}`);

  return (
    <Pressable
      role="button"
      aria-label={`At the crosshair: ${spokenReadings.join(', ')}`}
      onPress={() => openMapDetail({ pathname: '/pin', ...position })}
      style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
    >
      <FloatingCard isOpaque style={styles.card}>
        {(isNarrow ? readings : waterReadings).map(({ label, text = MISSING_VALUE }, index) => (
          <View key={label} style={isNarrow ? NARROW_COLUMNS[index % 2] : styles.wideReading}>
            <PanelText variant="axis">{label}</PanelText>
            <PanelText variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {text}
            </PanelText>
          </View>
        ))}
        {!isNarrow && (
          <View style={styles.footer}>
            <PanelText variant="axis" style={styles.coordinates}>
              {formatCoordinates(position)}
            </PanelText>
            <PanelText variant="axis" color="text">
              {rangeAndBearing}
            </PanelText>
            <Icon name="chevron-right" size={16} color="action" />
          </View>
        )}
      </FloatingCard>
    </Pressable>
  );
}

/** Marks the center of the Conditions Map while no sheet is open. */
export function MapCrosshair() {
  return usePathname() === '/' ? <Crosshair /> : null;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
    borderRadius: 18,
    paddingHorizontal: 9,
    paddingVertical: 6,
  },
  wideReading: { flexGrow: 1, paddingRight: 4 },
  footer: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  coordinates: { flex: 1 },
});
