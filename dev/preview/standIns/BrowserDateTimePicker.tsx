import type { ChangeEvent } from 'react';
import { getInstantMs, getLocalDate, getTimeOfDayMs } from '@domain/time/localDates';
import type { DateTimePickerProps } from '@/services/dialogs';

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
    <input
      type={mode}
      aria-label={props.accessibilityLabel}
      value={mode === 'date' ? date : new Date(timeOfDayMs).toISOString().slice(11, 16)}
      onChange={handleChange}
      style={{
        height: 44,
        padding: '0 8px',
        border: 0,
        borderRadius: 8,
        font: '16px system-ui',
        color: appearance.textColor,
        background: appearance.fillColor,
        colorScheme: appearance.isDark ? 'dark' : 'light',
      }}
    />
  );
}
