import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useAppStore } from '@/store/StoreContext';
import { Icon } from '@/ui/Icon';
import { PRESSED_OPACITY } from '@/ui/theme/metrics';
import type { LayerView } from '../hooks/useLayerView';
import { getLayerState } from '../layerState';
import { Legend } from './Legend';
import { SstRangeControls } from './SstRangeControls';

/** A legend that opens the controls of its range when pressed. */
export function SstLegend({ view }: { view: LayerView }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { customSstRangeF } = useSnapshot(getLayerState(useAppStore()));
  const collapsedIcon = customSstRangeF ? 'lock' : 'tune-variant';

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
          <Icon name={isExpanded ? 'chevron-down' : collapsedIcon} size={18} color="action" />
        </Pressable>
      </View>
      {isExpanded && <SstRangeControls view={view} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
});
