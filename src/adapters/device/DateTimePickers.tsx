import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
// eslint-disable-next-line no-restricted-imports -- An adapter cannot import src/ui.
import { Pressable, StyleSheet, Text } from 'react-native';
import { formatInstantDate, formatTime } from '@domain/time/timeText';
import type { DateTimePickerProps } from '@/services/dialogs';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, timeMs, timeZone, maxTimeMs, accessibilityLabel, appearance, onChange } = props;

  return (
    <NativeDateTimePicker
      display="compact"
      mode={mode}
      value={new Date(timeMs)}
      maximumDate={maxTimeMs === undefined ? undefined : new Date(maxTimeMs)}
      timeZoneName={timeZone}
      themeVariant={appearance.isDark ? 'dark' : 'light'}
      accentColor={appearance.accentColor}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

/** Android has only a dialog, so this draws the button that opens it. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, timeMs, timeZone, maxTimeMs, accessibilityLabel, appearance, onChange } = props;
  const valueText =
    mode === 'date' ? formatInstantDate(timeMs, timeZone) : formatTime(timeMs, timeZone);

  function openDialog() {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(timeMs),
      maximumDate: maxTimeMs === undefined ? undefined : new Date(maxTimeMs),
      timeZoneName: timeZone,
      onValueChange: (_event, date) => onChange(date.getTime()),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: valueText }}
      onPress={openDialog}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: appearance.fillColor },
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.value, { color: appearance.textColor }]}>{valueText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 10 },
  pressed: { opacity: 0.6 },
  value: { fontSize: 17, fontVariant: ['tabular-nums'] },
});
