import { useState } from 'react';
import { z } from 'zod';
import {
  calculateAverageEfficiency,
  calculateFuelTotals,
  divideIfPositive,
  isTrip,
  type FuelTotals,
} from '@domain/boats/fuelEfficiency';
import {
  calculateFuelChecksum,
  createPurchaseEntry,
  listEntriesSinceLastFill,
  selectCoveredEntries,
  type FillUp,
  type FuelPurchase,
} from '@domain/boats/fuelLog';
import { getTripPurchaseId } from '@domain/boats/tripLog';
import type { Boat } from '@domain/records/collections';
import { idField } from '@domain/records/fields';
import { fuelPurchaseFields } from '@domain/records/ledger';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { formatInstantDate } from '@domain/time/timeText';
import { saveBoatEntry } from '@/boats/boatActions';
import { useFuelLog } from '@/boats/boatRecords';
import { FuelStats } from '@/boats/components/BoatStats';
import { FuelCoveragePicker } from '@/boats/components/FuelCoveragePicker';
import { ReceiptFields, useDocumentPhotos } from '@/boats/components/ReceiptFields';
import { confirmDuplicateFuel } from '@/boats/fuelActions';
import { mergeTripFuel, moveTripFuel, pickTripFuel } from '@/boats/tripFuelActions';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { SwitchField } from '@/ui/forms/ChoiceFields';
import { DateTimeField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { useEditor, useFieldValue } from '@/ui/forms/useEditor';
import { useNow, usePhoneTimeZone } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { useRouteParams } from '@/ui/navigation/routeParams';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

// Beyond these, a fill-up between the trips was probably not logged.
const MAX_ECONOMY_TO_AVERAGE_RATIO = 1.4;
const MAX_FIRST_FILL_TRIP_COUNT = 3;

const MID_TRIP_NOTE = 'Fuel added during a trip counts toward the next full fill.';

/** With `tripId`, the new purchase replaces the fuel of that trip, which cannot hold a receipt. */
const paramsSchema = z.object({ tripId: idField.optional() });

type FuelValues = z.infer<typeof fuelPurchaseFields>;

/** True if the fuel can be taken to cover all the trips in `totals` without asking. */
function isCoveragePlausible({ trips, nmPerGal }: FuelTotals, otherFillUps: FillUp[]): boolean {
  const averageNmPerGal = calculateAverageEfficiency(otherFillUps).nmPerGal;
  return averageNmPerGal === undefined || nmPerGal === undefined
    ? trips.length <= MAX_FIRST_FILL_TRIP_COUNT
    : nmPerGal <= MAX_ECONOMY_TO_AVERAGE_RATIO * averageNmPerGal;
}

export function FuelEditor({ boat, record }: { boat: Boat; record?: FuelPurchase }) {
  const store = useAppStore();
  const timeZone = usePhoneTimeZone();
  const nowMs = useNow();
  const { formatQuantity } = useUnits();
  const fuelLog = useFuelLog(boat.id);
  const sourceTrip = useRecord('trips', useRouteParams(paramsSchema)?.tripId);
  const [id] = useState(() => record?.id ?? store.services.ids.createId());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const photos = useDocumentPhotos('fuelPurchase', id, record);
  const editor = useEditor({
    schema: fuelPurchaseFields,
    defaultValues: record ?? {
      boatId: boat.id,
      purchasedAt: nowMs,
      ...(sourceTrip && pickTripFuel(sourceTrip)),
    },
  });

  const fuelGal = useFieldValue(editor, 'fuelGal');
  const purchasedAt = useFieldValue(editor, 'purchasedAt') ?? nowMs;
  const isPartialFill = useFieldValue(editor, 'isPartialFill');
  const tripCount = useFieldValue(editor, 'fuelTripCount');
  const price = divideIfPositive(useFieldValue(editor, 'cost'), fuelGal);
  const draft = createPurchaseEntry({ id, purchasedAt, fuelGal });
  const entries = listEntriesSinceLastFill(fuelLog, draft);
  const isMidTrip = entries.at(-1)?.isMidTrip;
  const hasOwnCoverage = !isPartialFill && !isMidTrip && !sourceTrip;
  const totals = calculateFuelTotals(selectCoveredEntries(entries, tripCount));
  const coverageText = joinText([
    totals.trips.length > 0 ? formatCount(totals.trips.length, 'trip') : 'No trips, a top-off',
    !!totals.distanceNm && formatQuantity('distance', totals.distanceNm),
  ]);

  function selectTripCount(selectedCount: number) {
    editor.setValue('fuelTripCount', selectedCount);
    editor.setValue('fuelChecksum', calculateFuelChecksum(entries));
  }

  // Without the checksum of its present entries, the fill stays out of the range and the boat asks.
  function getChecksum(values: FuelValues): number | undefined {
    const otherFillUps = fuelLog.fillUps.filter(({ fill }) => fill.id !== id);
    const needsAnswer = values.fuelChecksum === undefined && hasOwnCoverage;
    return needsAnswer && isCoveragePlausible(totals, otherFillUps)
      ? calculateFuelChecksum(entries)
      : values.fuelChecksum;
  }

  async function saveValues(values: FuelValues, initialValues: Partial<FuelValues>) {
    const duplicate = sourceTrip ? undefined : await confirmDuplicateFuel(store, fuelLog, draft);
    if (duplicate === 'cancelled') return 'cancelled';
    const trip = sourceTrip ?? duplicate?.trip;
    const buildEdit = (photoIds: string[]) => ({
      values: { ...values, photoIds, fuelChecksum: getChecksum(values) },
      initialValues,
    });

    if (trip && !record) {
      return photos.savePhotos(
        (photoIds) => moveTripFuel(store, trip, buildEdit(photoIds)),
        getTripPurchaseId(trip.id),
      );
    }
    if (trip) await mergeTripFuel(store, trip, draft);
    await photos.savePhotos((photoIds) =>
      saveBoatEntry(store, 'fuelPurchases', record ?? id, buildEdit(photoIds)),
    );
  }

  return (
    <Editor
      editor={editor}
      title="Fuel"
      subtitle={boat.name}
      record={record && { collection: 'fuelPurchases', id }}
      hasOtherChanges={photos.hasChanges}
      onSave={saveValues}
      deletion={
        record && {
          label: 'Delete Fill-Up',
          recordName: `Fuel, ${formatInstantDate(record.purchasedAt, timeZone)}`,
          onDelete: () => deleteRecord(store, 'fuelPurchases', id),
        }
      }
    >
      <Section footer={price ? formatQuantity('pricePerVolume', price) : undefined}>
        <NumberField
          editor={editor}
          name="fuelGal"
          label="Fuel added"
          quantity="volume"
          autoFocus={!record && !sourceTrip}
        />
        <NumberField editor={editor} name="cost" label="Total cost" quantity="money" />
      </Section>
      <Section footer={isMidTrip ? MID_TRIP_NOTE : undefined}>
        <DateTimeField editor={editor} name="purchasedAt" label="When" maxTimeMs={nowMs} />
        <SwitchField
          editor={editor}
          name="isPartialFill"
          label="Partial fill"
          subtitle="The tank wasn’t topped off"
        />
        {hasOwnCoverage && fuelLog.trips.length > 0 && (
          <Row
            title="Covers"
            value={tripCount === 0 ? 'Not sure' : coverageText}
            hasChevron
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Section>
      {hasOwnCoverage && !!fuelGal && entries.some(isTrip) && <FuelStats totals={totals} />}
      <ReceiptFields editor={editor} photos={photos} collection="fuelPurchases" />
      {isPickerOpen && (
        <FuelCoveragePicker
          entries={entries}
          tripCount={tripCount ?? Math.max(totals.trips.length, 1)}
          onSelect={selectTripCount}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Editor>
  );
}
