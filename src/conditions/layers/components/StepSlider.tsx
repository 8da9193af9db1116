import Slider from '@react-native-community/slider';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { MIN_TARGET_SIZE, useTheme } from '@/ui/theme';

type Props = {
  label: string;
  /** What a screen reader says for the step at `index`. */
  valueText: string;
  index: number;
  stepCount: number;
  onChange(index: number): void;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A screen reader moves it one step at a time; the native slider alone would read a percentage. */
export function StepSlider({ label, valueText, index, stepCount, onChange }: Props) {
  const { colors } = useTheme();

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextIndex >= 0 && nextIndex < stepCount) onChange(nextIndex);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
    >
      <Slider
        importantForAccessibility="no-hide-descendants"
        tapToSeek
        value={index}
        minimumValue={0}
        maximumValue={stepCount - 1}
        step={1}
        onValueChange={onChange}
        minimumTrackTintColor={colors.action}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.action}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
});
