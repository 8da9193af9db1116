import { StyleSheet, View } from 'react-native';
import { useHaptics } from './hooks/useHaptics';
import type { Option } from './options';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { CARD_RADIUS, MIN_TARGET_SIZE, useTheme } from './theme';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useTheme();
  const playHaptic = useHaptics();

  function selectOption(option: Option<Value>) {
    playHaptic('selection');
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={({ pressed }) => [
              styles.segment,
              { borderColor: colors.fill },
              pressed && { backgroundColor: colors.pressed },
              isSelected && { backgroundColor: colors.action },
            ]}
          >
            <Text variant="label" align="center" color={isSelected ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CARD_RADIUS },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
    borderWidth: 3,
  },
});
