import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { useTheme } from '@/ui/theme';
import type { LayerView } from '../hooks/useLayerView';
import { isFromOceanModel, listShownEntries } from '../layerNotice';
import { getLayerUnit, listLegendTicks } from '../legend';
import { formatColor, getColorRamp } from '../palettes';
import { measureVisibleRanges } from '../scaleRanges';
import { PanelText } from './PanelText';

const BAR_HEIGHT = 10;
const BAR_MARGIN = 8;
const TICK_WIDTH = 48;

function ColorBar({ view, unit }: { view: LayerView; unit: string }) {
  const { mode } = useTheme();
  const { units } = useUnits();
  const { region } = view;
  const { layer, tiles, scale, timeMs } = view.scene;
  const visibleRange = useMemo(
    // Shading makes the colors of a survey approximate at any depth, not only beyond the ends.
    () =>
      layer.kind === 'survey'
        ? undefined
        : measureVisibleRanges(layer.field, tiles, region, timeMs)?.full,
    [layer, tiles, region, timeMs],
  );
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
});
