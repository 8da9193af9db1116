import { StyleSheet, View } from 'react-native';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { findNearestIndex } from '@/ui/charts/chartGeometry';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { PRESSED_OPACITY } from '@/ui/theme';
import type { LayerView } from '../hooks/useLayerView';
import { setCustomRange } from '../layerState';
import type { RangeControl } from '../layerTypes';
import { formatLayerValue } from '../legend';
import { moveRangeLimit } from '../scaleRanges';
import { Legend } from './Legend';
import { PanelText } from './PanelText';
import { StepSlider } from './StepSlider';

type Props = { view: LayerView; control: RangeControl };

type ToggleProps = Props & { isExpanded: boolean; onToggle(): void };

const LIMITS = ['min', 'max'] as const;

/** Spreads the colors over fewer values, so that a small change is visible. */
export function RangeSliders({ view, control }: Props) {
  const store = useAppStore();
  const { units } = useUnits();
  const { layer, scale } = view.scene;
  const stops = control.listStops(view.defaultRange, units);

  return (
    <View>
      {LIMITS.map((limit) => {
        const valueText = formatLayerValue(layer, scale[limit], units);
        return (
          <View key={limit}>
            <View aria-hidden style={styles.reading}>
              <PanelText variant="caption">{control.limitLabels[limit]}</PanelText>
              <PanelText variant="label">{valueText}</PanelText>
            </View>
            <StepSlider
              label={`${control.limitLabels[limit]} color`}
              valueText={valueText}
              index={findNearestIndex(stops, scale[limit])}
              stepCount={stops.length}
              onChange={(index) =>
                setCustomRange(store, layer.name, moveRangeLimit(scale, limit, stops, index))
              }
            />
          </View>
        );
      })}
      <Button
        variant="plain"
        label={control.resetLabel}
        isDisabled={!view.hasCustomRange}
        onPress={() => setCustomRange(store, layer.name, undefined)}
      />
    </View>
  );
}

/** A legend that is also the button that shows and hides its `RangeSliders`. */
export function AdjustableLegend({ view, control, isExpanded, onToggle }: ToggleProps) {
  const collapsedIcon = view.hasCustomRange ? 'lock' : 'tune-variant';
  return (
    <View>
      <Legend view={view} />
      {/* It covers the legend instead of containing it, so that screen readers reach both. */}
      <Pressable
        role="button"
        aria-label={control.label}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={({ pressed }) => [styles.toggle, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <Icon name={isExpanded ? 'chevron-down' : collapsedIcon} size={18} color="action" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
  // The negative margin lets the text overlap the empty top of the slider's 44-point target.
  reading: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -8 },
});
