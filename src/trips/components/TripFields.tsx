import type { Trip } from '@domain/records/collections';
import { DateTimeField } from '@/ui/forms/DateFields';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import type { EditorState } from '@/ui/forms/useEditor';
import { useNow } from '@/ui/hooks/useNow';
import { Section } from '@/ui/Section';
import type { TripValues } from '../tripForm';
import { FuelFields } from './FuelFields';
import { HourMeterFields } from './HourMeterFields';

type Props = {
  editor: EditorState<TripValues>;
  otherTrips: readonly Trip[];
  timeZone?: string;
  /** Moves the fields that a recording fills in below those that the user must enter. */
  isRecorded?: boolean;
};

export function TripFields({ editor, otherTrips, timeZone, isRecorded }: Props) {
  const nowMs = useNow();
  const timeAndDistance = (
    <Section>
      <DateTimeField
        editor={editor}
        name="startAt"
        label="Start"
        timeZone={timeZone}
        maxTimeMs={nowMs}
      />
      <DateTimeField
        editor={editor}
        name="endAt"
        label="End"
        timeZone={timeZone}
        maxTimeMs={nowMs}
      />
      <NumberField editor={editor} name="distanceNm" label="Distance" quantity="distance" />
    </Section>
  );

  return (
    <>
      {!isRecorded && timeAndDistance}
      <HourMeterFields editor={editor} otherTrips={otherTrips} />
      <FuelFields editor={editor} otherTrips={otherTrips} />
      {isRecorded && timeAndDistance}
      <Section>
        <TextField
          editor={editor}
          name="notes"
          label="Notes"
          placeholder="Crew, seas, anything to fix"
          multiline
        />
      </Section>
    </>
  );
}
