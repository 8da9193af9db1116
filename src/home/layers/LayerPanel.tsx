import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { LayerStatus } from '@/conditions/layers/components/LayerStatus';
import { Legend } from '@/conditions/layers/components/Legend';
import { PanelText } from '@/conditions/layers/components/PanelText';
import { SstRangeControls } from '@/conditions/layers/components/SstRangeControls';
import { TimeSlider } from '@/conditions/layers/components/TimeSlider';
import type { LayerView } from '@/conditions/layers/hooks/useLayerView';
import { FloatingCard } from '@/ui/Floating';
import { Icon } from '@/ui/Icon';
import { PRESSED_OPACITY } from '@/ui/theme/metrics';

function AdjustableLegend({ view }: { view: LayerView }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <View>
        <Legend view={view} />
        {/* It covers the legend instead of containing it, so that screen readers reach both. */}
        <Pressable
          role="button"
          aria-label="Temperature range"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={({ pressed }) => [styles.toggle, pressed && { opacity: PRESSED_OPACITY }]}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'tune-variant'} size={18} color="action" />
        </Pressable>
      </View>
      {isExpanded && <SstRangeControls view={view} />}
    </>
  );
}

export function LayerPanel({ view }: { view: LayerView }) {
  const { layer, region, tiles, currentStations } = view;
  const hasTiles = tiles.length > 0;
  const hasStations = currentStations.length > 0;
  return (
    <FloatingCard style={styles.panel}>
      {layer.id === 'sst' && hasTiles ? <AdjustableLegend view={view} /> : <Legend view={view} />}
      <LayerStatus view={view} />
      {hasStations && <PanelText variant="axis">Labels: predicted tidal current</PanelText>}
      {((layer.isForecast && hasTiles) || hasStations) && <TimeSlider position={region} />}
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
  toggle: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
});
