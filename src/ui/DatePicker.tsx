import { HOUR_MS } from '@domain/durations';
import { getInstantMs, getLocalDate, type LocalDate } from '@domain/time/localDates';
import type { DateTimePickerProps } from '@/services/dialogs';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from './theme/useTheme';

const NOON_MS = 12 * HOUR_MS;

/** The platform's picker in the theme's colors. */
export function InstantPicker(props: Omit<DateTimePickerProps, 'appearance'>) {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const appearance = {
    isDark,
    textColor: colors.text,
    accentColor: colors.action,
    fillColor: colors.fill,
  };
  return <DateTimePicker {...props} appearance={appearance} />;
}

type Props = {
  label: string;
  date: LocalDate;
  maxDate?: LocalDate;
  onChange(date: LocalDate): void;
};

export function DatePicker({ label, date, maxDate, onChange }: Props) {
  const timeZone = useServices().clock.getTimeZone();
  return (
    <InstantPicker
      mode="date"
      accessibilityLabel={label}
      timeZone={timeZone}
      timeMs={getInstantMs(date, NOON_MS, timeZone)}
      maxTimeMs={maxDate ? getInstantMs(maxDate, NOON_MS, timeZone) : undefined}
      onChange={(timeMs) => onChange(getLocalDate(timeMs, timeZone))}
    />
  );
}
