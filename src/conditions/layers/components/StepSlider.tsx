import Slider from '@react-native-community/slider';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import { MIN_TARGET_SIZE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/useTheme';

type Props = ValueRange & {
  label: string;
  /** What a screen reader says for `value`. */
  valueText: string;
  value: number;
  step: number;
  onChange(value: number): void;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A screen reader moves it one step at a time; the native slider alone would read a percentage. */
export function StepSlider({ label, valueText, value, min, max, step, onChange }: Props) {
  const { colors } = useTheme();

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    const nextValue = value + (nativeEvent.actionName === 'increment' ? step : -step);
    if (nextValue >= min && nextValue <= max) onChange(nextValue);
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
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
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
