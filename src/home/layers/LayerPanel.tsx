import { StyleSheet, View } from 'react-native';
import { DirectionArrow } from '@/conditions/components/DirectionArrow';
import { LayerStatus } from '@/conditions/layers/components/LayerStatus';
import { Legend } from '@/conditions/layers/components/Legend';
import { PanelText } from '@/conditions/layers/components/PanelText';
import { SstLegend } from '@/conditions/layers/components/SstLegend';
import { TimeSlider } from '@/conditions/layers/components/TimeSlider';
import type { LayerView } from '@/conditions/layers/hooks/useLayerView';
import { FloatingCard } from '@/ui/Floating';
import { useTheme } from '@/ui/theme/useTheme';

type Props = { view: LayerView; showsControls: boolean };

export function LayerPanel({ view, showsControls }: Props) {
  const { layer, region, tiles, currentStations } = view;
  const { colors } = useTheme();
  const hasTiles = tiles.length > 0;
  const hasStations = currentStations.length > 0;
  const hasRange = layer.id === 'sst' && hasTiles;
  const hasTime = (layer.isForecast && hasTiles) || hasStations;

  // The panel is opaque, because arrows and lines would show through its small text.
  return (
    <FloatingCard style={[styles.panel, { backgroundColor: colors.grouped }]}>
      {showsControls && hasRange ? <SstLegend view={view} /> : <Legend view={view} />}
      {hasStations && (
        <View style={styles.stationKey}>
          <DirectionArrow towardDeg={45} size={14} />
          <PanelText variant="axis">Predicted tidal current</PanelText>
        </View>
      )}
      <LayerStatus view={view} />
      {showsControls && hasTime && <TimeSlider position={region} />}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    maxWidth: 360,
    borderRadius: 18,
    paddingHorizontal: 12,
    paddingVertical: 10,
    gap: 4,
  },
  stationKey: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
