import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  getInstantMs,
  getLocalDate,
  getTimeOfDayMs,
  type LocalDate,
} from '@domain/time/localDates';
import { getZoneLabel } from '@domain/time/timeZones';
import { useServices } from '@/services/ServicesContext';
import { Button, IconButton } from '../Button';
import { DateAndTimePickers, DatePicker } from '../DatePicker';
import { usePhoneTimeZone } from '../hooks/useNow';
import { Text } from '../Text';
import { FieldFrame, InlineField } from './FieldFrame';
import { useField, type Field, type FieldProps } from './useEditor';

type PickerRowProps<Value> = {
  label: string;
  field: Field<Value>;
  createValue(): Value;
  children: ReactNode;
};

/** Native pickers cannot be empty, so an Add button replaces them until there is a value. */
function PickerRow<Value>({ label, field, createValue, children }: PickerRowProps<Value>) {
  const hasValue = field.value !== undefined;
  return (
    <InlineField label={label}>
      {hasValue ? (
        children
      ) : (
        <Button
          variant="plain"
          label="Add"
          accessibilityLabel={`Add ${label}`}
          onPress={() => field.setValue(createValue())}
        />
      )}
      {hasValue && field.isOptional && (
        <IconButton
          icon="close-circle"
          color="tertiaryText"
          label={`Clear ${label}`}
          onPress={() => field.setValue(undefined)}
        />
      )}
    </InlineField>
  );
}

type DateFieldProps<Values> = FieldProps<Values, LocalDate> & { maxDate?: LocalDate };

export function DateField<Values>({ editor, name, label, maxDate }: DateFieldProps<Values>) {
  const { clock } = useServices();
  const field: Field<LocalDate> = useField(editor, name);
  const getToday = () => getLocalDate(clock.getTimeMs(), clock.getTimeZone());

  return (
    <FieldFrame editor={editor} name={name} invalidMessage="Choose a valid date">
      <PickerRow label={label} field={field} createValue={getToday}>
        {field.value !== undefined && (
          <DatePicker
            label={label}
            date={field.value}
            maxDate={maxDate}
            onChange={field.setValue}
          />
        )}
      </PickerRow>
    </FieldFrame>
  );
}

/** While `isTyped`, a change of `timeZone` changes the instant and keeps the displayed time. */
function usePreservedLocalTime(field: Field<number>, timeZone: string, isTyped: boolean) {
  const timeMs = field.value;
  const displayedRef = useRef({ timeMs, timeZone });
  useEffect(() => {
    const previous = displayedRef.current;
    displayedRef.current = { timeMs, timeZone };
    const isOnlyZoneChanged = timeZone !== previous.timeZone && timeMs === previous.timeMs;
    if (!isTyped || !isOnlyZoneChanged || timeMs === undefined) return;
    const date = getLocalDate(timeMs, previous.timeZone);
    field.setValue(getInstantMs(date, getTimeOfDayMs(timeMs, previous.timeZone), timeZone));
  });
}

type DateTimeFieldProps<Values> = FieldProps<Values, number> & {
  /** Defaults to the phone's zone. Any other zone is named beside the time. */
  timeZone?: string;
  /** An edited time that is after both this and the present blocks the save. */
  maxTimeMs?: number;
  /** True if the user typed the initial value, as opposed to a clock recording it. */
  isInitiallyTyped?: boolean;
  /** Called after the user changed the value with the date picker or the time picker. */
  onChange?(timeMs: number, mode: 'date' | 'time'): void;
};

export function DateTimeField<Values>({
  editor,
  name,
  label,
  maxTimeMs,
  isInitiallyTyped = false,
  onChange,
  ...props
}: DateTimeFieldProps<Values>) {
  const { clock } = useServices();
  const field: Field<number> = useField(editor, name);
  const timeMs = field.value;
  const [initialTimeMs] = useState(timeMs);
  const phoneTimeZone = usePhoneTimeZone();
  const timeZone = props.timeZone ?? phoneTimeZone;
  const zoneLabel = timeMs !== undefined && getZoneLabel(timeMs, timeZone, phoneTimeZone);
  usePreservedLocalTime(field, timeZone, isInitiallyTyped || timeMs !== initialTimeMs);

  const { fieldRules } = editor;
  useEffect(() => {
    if (maxTimeMs === undefined) return;
    fieldRules.set(name, (value) =>
      value !== initialTimeMs && Number(value) > Math.max(maxTimeMs, clock.getTimeMs())
        ? 'This time is in the future. Check the date and time.'
        : undefined,
    );
    return () => void fieldRules.delete(name);
  }, [fieldRules, name, initialTimeMs, maxTimeMs, clock]);

  function changeValue(nextTimeMs: number, mode: 'date' | 'time') {
    field.setValue(nextTimeMs);
    onChange?.(nextTimeMs, mode);
  }

  return (
    <FieldFrame editor={editor} name={name} invalidMessage="Choose a valid date and time">
      <PickerRow label={label} field={field} createValue={() => clock.getTimeMs()}>
        {timeMs !== undefined && (
          <DateAndTimePickers
            label={label}
            timeMs={timeMs}
            timeZone={timeZone}
            maxTimeMs={maxTimeMs}
            onChange={changeValue}
          />
        )}
        {!!zoneLabel && <Text variant="caption">{zoneLabel}</Text>}
      </PickerRow>
    </FieldFrame>
  );
}
