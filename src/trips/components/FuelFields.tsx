import type { Engine } from '@domain/boats/engines';
import { calculateFuelTotals, hasFuel } from '@domain/boats/fuelEfficiency';
import {
  countUnfueledTrips,
  createTripEntry,
  listEntriesSinceLastFill,
  selectCoveredEntries,
  type FuelLog,
  type FuelPurchase,
} from '@domain/boats/fuelLog';
import { getTripPurchaseId } from '@domain/boats/tripLog';
import { formatCount } from '@domain/text/numberText';
import { FuelStats } from '@/boats/components/BoatStats';
import { useRecord } from '@/store/useRecords';
import { SwitchField } from '@/ui/forms/ChoiceFields';
import { FieldFrame } from '@/ui/forms/FieldFrame';
import { NumberField } from '@/ui/forms/NumberField';
import type { EditorState } from '@/ui/forms/useEditor';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { Section, Separator } from '@/ui/Section';
import { useTripDraft, type TripIdentity, type TripValues } from '../tripForm';
import { formatFuelNote } from '../tripText';

type Props = {
  editor: EditorState<TripValues>;
  identity: TripIdentity;
  engines: readonly Engine[];
  fuelLog: FuelLog;
};

function CoverageQuestion({ editor, tripCount }: Pick<Props, 'editor'> & { tripCount: number }) {
  const { fuelCoverage, fuelTripCount } = useTripDraft(editor);
  const hasTripCount = fuelTripCount !== undefined;

  function selectCoverage(coverage: TripValues['fuelCoverage']) {
    editor.setValue('fuelCoverage', coverage);
    editor.setValue('fuelTripCount', undefined);
  }

  return (
    <Section title="What does this fuel cover?">
      <FieldFrame editor={editor} name="fuelCoverage" invalidMessage="Choose what this fuel covers">
        <Row
          title="All trips since the last fill-up"
          subtitle={`This one and ${formatCount(tripCount, 'earlier trip')} with no fuel`}
          isSelected={!hasTripCount && fuelCoverage === 'sinceLastFill'}
          onPress={() => selectCoverage('sinceLastFill')}
        />
        <Separator />
        <Row
          title="This trip only"
          subtitle="The tank was full when it started"
          isSelected={!hasTripCount && fuelCoverage === 'trip'}
          onPress={() => selectCoverage('trip')}
        />
      </FieldFrame>
      {hasTripCount && (
        <Row
          title={fuelTripCount === 0 ? 'Not sure' : formatCount(fuelTripCount, 'trip')}
          subtitle="As you chose on the boat’s page"
          isSelected
        />
      )}
    </Section>
  );
}

/** Stands in for the fields, because the purchase supersedes any fuel that the trip states. */
function MovedFuelSection({ purchase }: { purchase: FuelPurchase }) {
  const { formatQuantity } = useUnits();
  return (
    <Section title="Fuel" footer="To change it or add more fuel, go to the ledger.">
      <Row title="Fill-up in the ledger" value={formatQuantity('volume', purchase.fuelGal)} />
    </Section>
  );
}

/** The fuel fields, with the efficiency that their present values give. */
export function FuelFields({ editor, identity, engines, fuelLog }: Props) {
  const draft = { ...useTripDraft(editor), ...identity };
  const purchase = useRecord('fuelPurchases', getTripPurchaseId(identity.id));
  if (purchase) return <MovedFuelSection purchase={purchase} />;

  const entries = hasFuel(draft)
    ? listEntriesSinceLastFill(fuelLog, createTripEntry(draft, engines))
    : [];
  const unfueledTripCount = countUnfueledTrips(entries);
  const isAnswered =
    unfueledTripCount === 0 || !!draft.fuelCoverage || draft.fuelTripCount !== undefined;
  const totals = draft.isPartialFill
    ? undefined
    : calculateFuelTotals(selectCoveredEntries(entries, draft.fuelTripCount));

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
      {unfueledTripCount > 0 && <CoverageQuestion editor={editor} tripCount={unfueledTripCount} />}
      {hasFuel(draft) && isAnswered && (
        <Section variant="plain" footer={formatFuelNote(draft, totals)}>
          <FuelStats totals={totals} />
        </Section>
      )}
    </>
  );
}
