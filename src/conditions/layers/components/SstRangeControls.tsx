import { StyleSheet, View } from 'react-native';
import { clampNumber } from '@domain/numbers';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import { useUnits } from '@/ui/hooks/useUnits';
import { useColorScale, type LayerView } from '../hooks/useLayerView';
import { updateLayerState } from '../layerState';
import {
  convertRangeToDisplay,
  convertRangeToStored,
  moveRangeLimit,
  RANGE_STEP,
} from '../sstRange';
import { PanelText } from './PanelText';
import { StepSlider } from './StepSlider';

const LIMIT_SLIDERS = [
  { limit: 'min', label: 'Coolest' },
  { limit: 'max', label: 'Warmest' },
] as const;

/** Spreads the colors over fewer degrees, so that a small change is visible. */
export function SstRangeControls({ view }: { view: LayerView }) {
  const store = useAppStore();
  const { units, formatQuantity } = useUnits();
  const rangeF = useColorScale(view);
  const fittedRangeF = view.fittedSstRangeF ?? view.layer.scale;
  const range = convertRangeToDisplay(rangeF, units);
  const fittedRange = convertRangeToDisplay(fittedRangeF, units);

  function changeLimit(limit: keyof ValueRange, value: number) {
    const customSstRangeF = convertRangeToStored(moveRangeLimit(range, limit, value), units);
    updateLayerState(store, { customSstRangeF });
  }

  return (
    <View>
      {LIMIT_SLIDERS.map(({ limit, label }) => (
        <View key={limit} style={styles.row}>
          <View aria-hidden style={styles.reading}>
            <PanelText variant="axis">{label}</PanelText>
            <PanelText variant="label">{formatQuantity('temperature', rangeF[limit])}</PanelText>
          </View>
          <View style={styles.slider}>
            <StepSlider
              {...fittedRange}
              label={`${label} color`}
              valueText={formatQuantity('temperature', rangeF[limit])}
              value={clampNumber(range[limit], fittedRange.min, fittedRange.max)}
              step={RANGE_STEP}
              onChange={(value) => changeLimit(limit, value)}
            />
          </View>
        </View>
      ))}
      <Button
        variant="plain"
        label="Fit to Visible Water"
        isDisabled={rangeF === fittedRangeF}
        onPress={() => updateLayerState(store, { customSstRangeF: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  reading: { minWidth: 60 },
  slider: { flex: 1 },
});
