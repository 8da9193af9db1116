import { MINUTE_MS } from '@domain/durations';
import { Button, IconButton } from '@/ui/Button';
import { InstantPicker } from '@/ui/DatePicker';
import { InlineField } from '@/ui/forms/FieldFrame';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import type { PlanValues } from '../planForm';
import { getMinuteOfDay } from '../planTime';

const DEFAULT_START_MINUTE = 6 * 60;
const DEFAULT_END_MINUTE = 12 * 60;

type PickerProps = { label: string; minute: number; onChange(minute: number): void };

/** A clock time has no date or zone, so the picker edits it on the first day of the epoch, in UTC. */
function ClockTimePicker({ label, minute, onChange }: PickerProps) {
  return (
    <InstantPicker
      mode="time"
      timeZone="UTC"
      timeMs={minute * MINUTE_MS}
      accessibilityLabel={label}
      onChange={(timeMs) => onChange(getMinuteOfDay(timeMs, 'UTC'))}
    />
  );
}

export function WindowField({ editor }: { editor: EditorState<PlanValues> }) {
  const startMinute = useFieldValue(editor, 'windowStartMinute');
  const endMinute = useFieldValue(editor, 'windowEndMinute');

  function setWindow(nextStartMinute: number | undefined, nextEndMinute: number | undefined) {
    editor.setValue('windowStartMinute', nextStartMinute);
    editor.setValue('windowEndMinute', nextEndMinute);
  }

  if (startMinute === undefined || endMinute === undefined) {
    return (
      <InlineField label="Time">
        <Button
          variant="plain"
          label="Add"
          accessibilityLabel="Add Time"
          onPress={() => setWindow(DEFAULT_START_MINUTE, DEFAULT_END_MINUTE)}
        />
      </InlineField>
    );
  }
  return (
    <InlineField label="Time">
      <ClockTimePicker
        label="Start time"
        minute={startMinute}
        onChange={(minute) => setWindow(minute, endMinute)}
      />
      <ClockTimePicker
        label="End time"
        minute={endMinute}
        onChange={(minute) => setWindow(startMinute, minute)}
      />
      <IconButton
        icon="close-circle"
        color="tertiaryText"
        label="Clear Time"
        onPress={() => setWindow(undefined, undefined)}
      />
    </InlineField>
  );
}
