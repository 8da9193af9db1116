import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { findNearestIndex } from '@/ui/charts/chartGeometry';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { PRESSED_OPACITY, useTheme } from '@/ui/theme';
import type { LayerView } from '../hooks/useLayerView';
import { isFromOceanModel, listShownEntries } from '../layerNotice';
import { setCustomRange } from '../layerState';
import type { RangeControl } from '../layerTypes';
import { formatLayerValue, getLayerUnit, listLegendTicks } from '../legend';
import { formatColor, getColorRamp } from '../palettes';
import { measureVisibleRanges, moveRangeLimit } from '../scaleRanges';
import { PanelText } from './PanelText';
import { StepSlider } from './StepSlider';

const BAR_HEIGHT = 10;
const BAR_MARGIN = 8;
const TICK_WIDTH = 48;

function ColorBar({ view, unit }: { view: LayerView; unit: string }) {
  const { mode } = useTheme();
  const { units } = useUnits();
  const { region } = view;
  const { layer, tiles, scale, timeMs } = view.scene;
  // Shading makes the colors of a survey approximate at any depth, not only beyond the ends.
  const visibleRange =
    layer.kind === 'survey'
      ? undefined
      : measureVisibleRanges(layer.field, tiles, region, timeMs)?.full;
  const ramp = getColorRamp(layer.colors, mode);
  const ticks = listLegendTicks(layer, scale, units, visibleRange);

  return (
    <View
      accessible
      role="img"
      aria-label={`Color scale from ${ticks[0]?.label} to ${ticks.at(-1)?.label} ${unit}`}
      style={styles.colorBar}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id="legend">
            {ramp.map((color, index) => (
              <Stop key={index} offset={index / (ramp.length - 1)} stopColor={formatColor(color)} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill="url(#legend)" />
      </Svg>
      <View style={styles.ticks}>
        {ticks.map(({ label, fraction, isClippedEnd }) => (
          <PanelText
            key={label}
            variant="axis"
            color="text"
            align="center"
            allowFontScaling={false}
            style={[
              styles.tick,
              { left: `${fraction * 100}%` },
              isClippedEnd && (fraction === 0 ? styles.clippedMin : styles.clippedMax),
            ]}
          >
            {label}
          </PanelText>
        ))}
      </View>
    </View>
  );
}

/** The age is that of the oldest image or model run in view, not of its download. */
export function Legend({ view }: { view: LayerView }) {
  const { layer } = view;
  const nowMs = useCorrectedNow();
  const unit = getLayerUnit(layer, useUnits().units);
  if (view.newestTiles.length === 0) return <PanelText variant="label">{layer.name}</PanelText>;

  const entries = listShownEntries(view);
  const hasAge = layer.kind !== 'survey' && entries.length > 0;
  const age = hasAge && formatAge(Math.min(...entries.map((entry) => entry.issuedAt)), nowMs);
  const isForecast = layer.kind === 'forecast' || view.step?.kind === 'forecastDay';
  const isImageMissing = !isForecast && entries.some(isFromOceanModel);
  const sources = entries.map((entry) => entry.source);
  return (
    <View style={styles.legend}>
      <View style={styles.header}>
        <PanelText variant="label">
          {layer.name}
          <PanelText variant="caption" style={styles.unit}>{` ${unit}`}</PanelText>
        </PanelText>
        {hasAge && (
          <PanelText
            variant="caption"
            aria-label={`${isForecast || isImageMissing ? 'Issued' : 'Imaged'} ${age}`}
          >
            {age}
          </PanelText>
        )}
      </View>
      <ColorBar view={view} unit={unit} />
      <PanelText variant="axis" style={layer.rangeControl && styles.sources}>
        {joinText([isImageMissing && 'No satellite image', layer.sourceLabel, ...sources])}
      </PanelText>
    </View>
  );
}

type RangeProps = { view: LayerView; control: RangeControl };

type ToggleProps = RangeProps & { isExpanded: boolean; onToggle(): void };

const LIMITS = ['min', 'max'] as const;

/** Spreads the colors over fewer values, so that a small change is visible. */
export function RangeSliders({ view, control }: RangeProps) {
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
  legend: { gap: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
  unit: { fontWeight: '400' },
  colorBar: { marginTop: 2, marginHorizontal: BAR_MARGIN, gap: 2 },
  ticks: { height: 16 },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
  clippedMin: { marginLeft: -BAR_MARGIN, textAlign: 'left', fontWeight: '600' },
  clippedMax: { marginLeft: BAR_MARGIN - TICK_WIDTH, textAlign: 'right', fontWeight: '600' },
  // Leaves room for the icon of an adjustable legend.
  sources: { marginRight: 20 },
  toggle: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
  // The negative margin lets the text overlap the empty top of the slider's 44-point target.
  reading: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -8 },
});
