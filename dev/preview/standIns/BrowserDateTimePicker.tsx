import type { ChangeEvent } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getInstantMs, getLocalDate, getTimeOfDayMs } from '@domain/time/localDates';
import { formatDate, formatTime } from '@domain/time/timeText';
import type { DateTimePickerProps } from '@/services/dialogs';

/** Looks like a phone's compact picker. A transparent input on top opens the browser's own. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, timeMs, timeZone, maxTimeMs = Infinity, appearance } = props;
  const date = getLocalDate(timeMs, timeZone);
  const timeOfDayMs = getTimeOfDayMs(timeMs, timeZone);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (!target.value) return;
    const selectedMs =
      mode === 'date'
        ? getInstantMs(target.value, timeOfDayMs, timeZone)
        : getInstantMs(date, target.valueAsNumber, timeZone);
    props.onChange(Math.min(selectedMs, maxTimeMs));
  }

  return (
    <View style={[styles.control, { backgroundColor: appearance.fillColor }]}>
      <Text style={[styles.value, { color: appearance.textColor }]}>
        {mode === 'date' ? formatDate(date) : formatTime(timeMs, timeZone)}
      </Text>
      <input
        type={mode}
        aria-label={props.accessibilityLabel}
        value={mode === 'date' ? date : new Date(timeOfDayMs).toISOString().slice(11, 16)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={handleChange}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 8 },
  value: { fontSize: 17 },
});
