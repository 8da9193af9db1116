import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { OCEAN_LAYER_IDS, OCEAN_LAYERS, type OceanLayerId } from '@/conditions/layers/oceanLayers';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Text } from '@/ui/Text';
import {
  CARD_RADIUS,
  MAX_FIXED_TEXT_SCALE,
  PRESSED_OPACITY,
  SCREEN_MARGIN,
} from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/useTheme';
import { LayerPreview } from './LayerPreview';

type Props = { value: OceanLayerId | null; onChange(layerId: OceanLayerId | null): void };

const CHOICES = [...OCEAN_LAYER_IDS, null];
const SQUARE_SIZE = 108;
const SQUARE_GAPS = [8, 14, 20, 26] as const;
const MIN_CUT_WIDTH = 16;

/** Selects a gap with which the screen's edge cuts a square, to show that the row scrolls. */
function selectGap(screenWidth: number): number {
  const cutsSquare = (gap: number) => {
    const visibleWidth = (screenWidth - SCREEN_MARGIN) % (SQUARE_SIZE + gap);
    return visibleWidth >= MIN_CUT_WIDTH && visibleWidth <= SQUARE_SIZE - MIN_CUT_WIDTH;
  };
  return SQUARE_GAPS.find(cutsSquare) ?? SQUARE_GAPS[0];
}

function LayerChoice({ layerId, value, onChange }: Props & { layerId: OceanLayerId | null }) {
  const { colors } = useTheme();
  const playHaptic = useHaptics();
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
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {layerId ? OCEAN_LAYERS[layerId].name : 'None'}
      </Text>
    </Pressable>
  );
}

/** Scrolls sideways through its parent's side margins, starting with the selected choice in view. */
export function LayerChoices(props: Props) {
  const gap = selectGap(useWindowDimensions().width);
  const [initialOffset] = useState(() => ({
    x: Math.max(CHOICES.indexOf(props.value) - 1.5, 0) * (SQUARE_SIZE + gap),
    y: 0,
  }));

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Ocean layer"
      // An Android sheet follows its first nested-scrolling child, which must be the body.
      nestedScrollEnabled={false}
      showsHorizontalScrollIndicator={false}
      contentOffset={initialOffset}
      style={styles.row}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, gap }}
    >
      {CHOICES.map((layerId) => (
        <LayerChoice key={layerId} layerId={layerId} {...props} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  choice: { width: SQUARE_SIZE, gap: 6 },
  square: { height: SQUARE_SIZE, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  selection: { position: 'absolute', inset: 0, borderWidth: 4, borderRadius: CARD_RADIUS },
});
