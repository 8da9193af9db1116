import { hasHoursOverlap } from '@domain/boats/tripLog';
import type { Trip } from '@domain/records/collections';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { NumberField } from '@/ui/forms/NumberField';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { Section } from '@/ui/Section';
import type { TripValues } from '../tripForm';
import { formatMeterReadings, formatTripDate } from '../tripText';

type Props = { editor: EditorState<TripValues>; otherTrips: readonly Trip[] };

/** An overlap does not block the save: a replaced hour meter repeats earlier readings. */
export function HourMeterFields({ editor, otherTrips }: Props) {
  const { clock } = useServices();
  const startHours = useFieldValue(editor, 'startHours');
  const endHours = useFieldValue(editor, 'endHours');
  const overlappingTrip = otherTrips.findLast((trip) =>
    hasHoursOverlap(trip, { startHours, endHours }),
  );

  return (
    <>
      <Section title="Hour meter">
        <NumberField editor={editor} name="startHours" label="Start hours" quantity="engineHours" />
        <NumberField editor={editor} name="endHours" label="End hours" quantity="engineHours" />
      </Section>
      {overlappingTrip && (
        <Banner
          severity="warning"
          message={`Your trip on ${formatTripDate(overlappingTrip, clock)} ran from ${formatMeterReadings(overlappingTrip)}. Check the readings so no hours count twice.`}
        />
      )}
    </>
  );
}
