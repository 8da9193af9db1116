import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { floorToMultiple } from '@domain/numbers';
import { getDayRange, getInstantMs, getLocalDate, type LocalDate } from '@domain/time/localDates';
import type { DateTimePickerProps } from '@/services/dialogs';
import { useServices } from '@/services/ServicesContext';
import { usePhoneTimeZone } from './hooks/useNow';
import { useTheme } from './theme';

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
  const timeZone = usePhoneTimeZone();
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

type DateAndTimeProps = Pick<DateTimePickerProps, 'timeMs' | 'timeZone' | 'maxTimeMs'> & {
  label: string;
  onChange(timeMs: number, mode: DateTimePickerProps['mode']): void;
};

/**
 * `maxTimeMs` limits only the date, because a user can choose a late hour before an earlier day.
 * The caller must validate the result.
 */
export function DateAndTimePickers({ label, maxTimeMs, onChange, ...props }: DateAndTimeProps) {
  const { timeZone } = props;
  const lastDay = maxTimeMs && getDayRange(getLocalDate(maxTimeMs, timeZone), timeZone);
  return (
    <>
      <InstantPicker
        {...props}
        mode="date"
        accessibilityLabel={`${label} date`}
        maxTimeMs={lastDay && lastDay.endMs - 1}
        onChange={(timeMs) => onChange(timeMs, 'date')}
      />
      <InstantPicker
        {...props}
        mode="time"
        accessibilityLabel={`${label} time`}
        onChange={(timeMs) => onChange(floorToMultiple(timeMs, MINUTE_MS), 'time')}
      />
    </>
  );
}
