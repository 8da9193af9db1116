import {
  calculateFillUps,
  countTripsSinceLastFill,
  hasFuel,
  indexFuelByTrip,
  type FuelTrip,
} from '@domain/boats/fuelEfficiency';
import type { Trip } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { SwitchField } from '@/ui/forms/ChoiceFields';
import { FieldFrame } from '@/ui/forms/FieldFrame';
import { NumberField } from '@/ui/forms/NumberField';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { Row } from '@/ui/Row';
import { Section, Separator } from '@/ui/Section';
import { getEarlierTrips, type TripValues } from '../tripForm';
import { describeTripFuel } from '../tripText';
import { TripFuelStats } from './TripFuelStats';

type TripEditorState = EditorState<TripValues>;

function useDraftTrip(editor: TripEditorState): FuelTrip {
  return {
    id: 'draft',
    startAt: useFieldValue(editor, 'startAt') ?? Infinity,
    startHours: useFieldValue(editor, 'startHours'),
    endHours: useFieldValue(editor, 'endHours'),
    distanceNm: useFieldValue(editor, 'distanceNm'),
    fuelGal: useFieldValue(editor, 'fuelGal'),
    fuelCoverage: useFieldValue(editor, 'fuelCoverage'),
    isPartialFill: useFieldValue(editor, 'isPartialFill'),
  };
}

function CoverageQuestion({ editor, tripCount }: { editor: TripEditorState; tripCount: number }) {
  const coverage = useFieldValue(editor, 'fuelCoverage');
  return (
    <Section title="What does this fuel cover?">
      <FieldFrame editor={editor} name="fuelCoverage" invalidMessage="Choose what this fuel covers">
        <Row
          title="All trips since the last fill-up"
          subtitle={`This one and ${formatCount(tripCount, 'earlier trip')} with no fuel`}
          isSelected={coverage === 'sinceLastFill'}
          onPress={() => editor.setValue('fuelCoverage', 'sinceLastFill')}
        />
        <Separator />
        <Row
          title="This trip only"
          subtitle="The tank was full when it started"
          isSelected={coverage === 'trip'}
          onPress={() => editor.setValue('fuelCoverage', 'trip')}
        />
      </FieldFrame>
    </Section>
  );
}

/** The fuel fields, with the efficiency that their present values give. */
export function FuelFields({
  editor,
  otherTrips,
}: {
  editor: TripEditorState;
  otherTrips: readonly Trip[];
}) {
  const draft = useDraftTrip(editor);
  const earlierTrips = getEarlierTrips(otherTrips, draft.startAt);
  const unfueledTripCount = countTripsSinceLastFill(earlierTrips);
  const fuel = indexFuelByTrip(calculateFillUps([...earlierTrips, draft]).slice(-1)).get(draft.id);

  return (
    <>
      <Section
        title="Fuel"
        footer={hasFuel(draft) ? undefined : 'Enter the fuel you added after this trip, if any.'}
      >
        <NumberField editor={editor} name="fuelGal" label="Fuel added" quantity="volume" />
        <NumberField
          editor={editor}
          name="fuelPrice"
          label="Fuel price"
          quantity="pricePerVolume"
        />
        <SwitchField
          editor={editor}
          name="isPartialFill"
          label="Partial fill"
          subtitle="The tank wasn’t topped off"
        />
      </Section>
      {hasFuel(draft) && unfueledTripCount > 0 && (
        <CoverageQuestion editor={editor} tripCount={unfueledTripCount} />
      )}
      {hasFuel(draft) && (unfueledTripCount === 0 || draft.fuelCoverage) && (
        <Section variant="plain" footer={describeTripFuel(draft, fuel)}>
          <TripFuelStats fuel={fuel} />
        </Section>
      )}
    </>
  );
}
