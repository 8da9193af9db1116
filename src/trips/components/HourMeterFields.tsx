import { roundHours } from '@domain/boats/engineHours';
import type { EngineLog } from '@domain/boats/engineLog';
import { getEngineFieldName } from '@domain/boats/engines';
import { getTripReadings, hasHoursOverlap } from '@domain/boats/tripLog';
import type { Trip } from '@domain/records/collections';
import { Banner } from '@/ui/Banner';
import { NumberField } from '@/ui/forms/NumberField';
import type { EditorState } from '@/ui/forms/useEditor';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { Section } from '@/ui/Section';
import { useTripDraft, type TripValues } from '../tripForm';
import { formatMeterReadings, formatTripDate } from '../tripText';

type Props = {
  editor: EditorState<TripValues>;
  engines: readonly EngineLog[];
  /** The stored version of the edited trip. */
  trip: Trip | undefined;
  boatTrips: readonly Trip[];
};

/** Counts the meter replacements up to the end of a trip. A new meter repeats earlier readings. */
function countNewMeters({ newMeters }: EngineLog, { endAt = 0 }: Pick<Trip, 'endAt'>): number {
  return newMeters.filter(({ timeMs }) => timeMs <= endAt).length;
}

export function HourMeterFields({ editor, engines, trip, boatTrips }: Props) {
  const phoneTimeZone = usePhoneTimeZone();
  const draft = useTripDraft(editor);
  const meters = engines.map((engine) => {
    const startName = getEngineFieldName('startHours', engine, trip);
    const endName = getEngineFieldName('endHours', engine, trip);
    return { engine, startName, endName, startHours: draft[startName], endHours: draft[endName] };
  });
  const overlappingTrip = boatTrips.findLast(
    (other) =>
      other.id !== trip?.id &&
      meters.some(
        (meter) =>
          hasHoursOverlap(getTripReadings(other, meter.engine), meter) &&
          countNewMeters(meter.engine, other) === countNewMeters(meter.engine, draft),
      ),
  );
  const [firstMeter, ...otherMeters] = meters;
  const firstRunHours = (firstMeter?.endHours ?? NaN) - (firstMeter?.startHours ?? NaN);

  function copyRunHours() {
    for (const { endName, startHours } of otherMeters) {
      if (startHours !== undefined)
        editor.setValue(endName, roundHours(startHours + firstRunHours));
    }
  }

  const canCopy = otherMeters.length > 0 && firstRunHours >= 0;
  return (
    <>
      <Section
        title="Hour meter"
        action={canCopy ? { label: 'Same Time for All', onPress: copyRunHours } : undefined}
      >
        {meters.flatMap(({ engine: { name }, startName, endName }) => [
          <NumberField
            key={startName}
            editor={editor}
            name={startName}
            label={name ? `${name} start` : 'Start hours'}
            quantity="engineHours"
          />,
          <NumberField
            key={endName}
            editor={editor}
            name={endName}
            label={name ? `${name} end` : 'End hours'}
            quantity="engineHours"
          />,
        ])}
      </Section>
      {overlappingTrip && (
        <Banner
          severity="warning"
          message={`Your trip on ${formatTripDate(overlappingTrip, phoneTimeZone)} has some of the same hours: ${formatMeterReadings(overlappingTrip, engines).join(', ')}. Check the readings.`}
        />
      )}
    </>
  );
}
