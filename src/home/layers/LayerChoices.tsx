import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { OCEAN_LAYER_IDS, OCEAN_LAYERS, type OceanLayerId } from '@/conditions/layers/oceanLayers';
import { formatColor, getColorRamp, LINE_COLORS } from '@/conditions/layers/palettes';
import { sampleRamp } from '@/map/raster/palette';
import { BASE_MAP_COLORS } from '@/services/mapView';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import {
  CARD_RADIUS,
  MAX_FIXED_TEXT_SCALE,
  PRESSED_OPACITY,
  useTheme,
  type ThemeMode,
} from '@/ui/theme';

type Props = { value: OceanLayerId | null; onChange(layerId: OceanLayerId | null): void };

const LAYER_CHOICES = [...OCEAN_LAYER_IDS, null];
const SQUARE_GAP = 8;

// Paths use a 100 by 100 view box.
const LAND_PATH = 'M0 0H46C44 9 35 10 33 18C31 25 22 19 17 25C12 31 21 35 14 43C10 48 5 49 0 56Z';
const ARROW_PATH = 'M0 7V-7M-4 -2L0 -7L4 -2';
const ARROW_CENTERS = ['78 30', '54 52', '30 76', '82 60', '60 82'];
const BAND_COUNT = 16;

/** Fills everything seaward of a curve that runs parallel to the coast. */
function createBandPath(fraction: number, curvature: number): string {
  const offset = 32 + fraction * 140;
  const bend = curvature * (0.4 + 0.6 * fraction);
  const curve = `C${offset - 33 + bend} 33 ${offset - 66 - bend} 66 ${offset - 100} 100`;
  return `M${offset} 0${curve}H200V0Z`;
}

function LayerArtwork({ layerId, mode }: { layerId: OceanLayerId; mode: ThemeMode }) {
  const { artwork, colors } = OCEAN_LAYERS[layerId];
  const { shore, offshore, curvature, arrowDeg } = artwork;
  const ramp = getColorRamp(colors, mode);
  const getFill = (fraction: number) =>
    formatColor(sampleRamp(ramp, shore + (offshore - shore) * fraction));
  const fractions = Array.from({ length: BAND_COUNT }, (_, index) => (index + 1) / BAND_COUNT);

  return (
    <>
      <Rect width={100} height={100} fill={getFill(0)} />
      {fractions.map((fraction) => (
        <Path key={fraction} d={createBandPath(fraction, curvature)} fill={getFill(fraction)} />
      ))}
      {arrowDeg !== undefined &&
        ARROW_CENTERS.map((center) => (
          <Path
            key={center}
            d={ARROW_PATH}
            transform={`translate(${center}) rotate(${arrowDeg})`}
            fill="none"
            stroke={LINE_COLORS[mode].light}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
    </>
  );
}

/** Draws a synthetic coast in the colors of `layerId`, or the bare base map. Fills its parent. */
function LayerPreview({ layerId }: { layerId: OceanLayerId | null }) {
  const { mode } = useTheme();
  const { water, land } = BASE_MAP_COLORS[mode];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Rect width={100} height={100} fill={water} />
      {layerId && <LayerArtwork layerId={layerId} mode={mode} />}
      <Path d={LAND_PATH} fill={land} />
    </Svg>
  );
}

function LayerChoice({ layerId, value, onChange }: Props & { layerId: OceanLayerId | null }) {
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const name = layerId ? OCEAN_LAYERS[layerId].name : 'None';
  const isSelected = layerId === value;

  function selectLayer() {
    playHaptic('selection');
    onChange(layerId);
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={selectLayer}
      style={({ pressed }) => [styles.choice, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <View style={[styles.square, { borderColor: colors.divider }]}>
        <LayerPreview layerId={layerId} />
        {isSelected && <View style={[styles.selection, { borderColor: colors.action }]} />}
      </View>
      <Text
        variant="label"
        align="center"
        color={isSelected ? 'action' : 'text'}
        // A word shrinks to fit instead of breaking.
        numberOfLines={name.split(' ').length}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {name}
      </Text>
    </Pressable>
  );
}

export function LayerChoices(props: Props) {
  return (
    <View role="radiogroup" aria-label="Ocean layer" style={styles.grid}>
      {LAYER_CHOICES.map((layerId) => (
        <LayerChoice key={layerId} layerId={layerId} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SQUARE_GAP / 2, rowGap: 12 },
  choice: { width: '25%', gap: 4 },
  square: {
    aspectRatio: 1,
    borderWidth: StyleSheet.hairlineWidth,
    marginHorizontal: SQUARE_GAP / 2,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  selection: { position: 'absolute', inset: 0, borderWidth: 4, borderRadius: CARD_RADIUS },
});
