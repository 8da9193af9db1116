import { Pressable, StyleSheet, View } from 'react-native';
import { OCEAN_LAYER_IDS, OCEAN_LAYERS, type OceanLayerId } from '@/conditions/layers/oceanLayers';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Text } from '@/ui/Text';
import { CARD_RADIUS, MAX_FIXED_TEXT_SCALE, PRESSED_OPACITY } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/useTheme';
import { LayerPreview } from './LayerPreview';

type Props = { value: OceanLayerId | null; onChange(layerId: OceanLayerId | null): void };

const LAYER_CHOICES = [...OCEAN_LAYER_IDS, null];
const SQUARE_GAP = 8;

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
      <View style={styles.square}>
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
    marginHorizontal: SQUARE_GAP / 2,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  selection: { position: 'absolute', inset: 0, borderWidth: 4, borderRadius: CARD_RADIUS },
});
