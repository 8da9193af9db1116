import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { useTheme } from '@/ui/theme/useTheme';
import { useColorScale, type LayerView } from '../hooks/useLayerView';
import { listShownEntries } from '../layerNotice';
import { getLayerUnit, listLegendTicks } from '../legend';
import { formatColor, getColorRamp } from '../palettes';
import { PanelText } from './PanelText';

const BAR_HEIGHT = 10;
const TICK_WIDTH = 48;

function ColorBar({ view, unit }: { view: LayerView; unit: string }) {
  const { mode } = useTheme();
  const { units } = useUnits();
  const ramp = getColorRamp(view.layer.id, mode);
  const ticks = listLegendTicks(view.layer, useColorScale(view), units);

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
        {ticks.map(({ label, fraction }) => (
          <PanelText
            key={label}
            variant="axis"
            color="text"
            align="center"
            allowFontScaling={false}
            style={[styles.tick, { left: `${fraction * 100}%` }]}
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
  const entries = listShownEntries(view);
  if (entries.length === 0) return <PanelText variant="label">{layer.name}</PanelText>;

  const age = formatAge(Math.min(...entries.map((entry) => entry.issuedAt)), nowMs);
  const sources = entries.map((entry) => entry.source);
  return (
    <View style={styles.legend}>
      <View style={styles.header}>
        <PanelText variant="label">
          {layer.name}
          <PanelText variant="caption" style={styles.unit}>{` ${unit}`}</PanelText>
        </PanelText>
        <PanelText
          variant="caption"
          aria-label={`${layer.isForecast ? 'Issued' : 'Imaged'} ${age}`}
        >
          {age}
        </PanelText>
      </View>
      <ColorBar view={view} unit={unit} />
      <PanelText variant="axis">{joinText([layer.sourceLabel, ...sources])}</PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
  unit: { fontWeight: '400' },
  colorBar: { marginTop: 2, marginHorizontal: 8, gap: 2 },
  ticks: { height: 16 },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
