import NativeDateTimePicker from '@react-native-community/datetimepicker';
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
