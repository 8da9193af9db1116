import { router } from 'expo-router';
import { useState } from 'react';
import { findBoatLocation } from '@domain/boats/boatLocation';
import type { EngineLog } from '@domain/boats/engineLog';
import { buildPresentReadings, expandSharedValue } from '@domain/boats/engines';
import { createTripEntry } from '@domain/boats/fuelLog';
import { CLEARED_FUEL_FIELDS } from '@domain/boats/tripLog';
import { HOUR_MS } from '@domain/durations';
import type { Boat, Trip } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { useBoats, useEngines, useFuelLog } from '@/boats/boatRecords';
import { confirmDuplicateFuel } from '@/boats/fuelActions';
import { confirmReadings } from '@/boats/meterChecks';
import { keepDraftCoverage, mergeTripFuel } from '@/boats/tripFuelActions';
import { getDeviceId } from '@/store/session';
import { useAppStore } from '@/store/StoreContext';
import { useRecord, useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Editor } from '@/ui/forms/Editor';
import { TextField } from '@/ui/forms/TextField';
import { useEditor } from '@/ui/forms/useEditor';
import { useAction } from '@/ui/hooks/useAction';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { closeScreen } from '@/ui/navigation/presentation';
import { OptionPicker } from '@/ui/OptionPicker';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { useToast } from '@/ui/Toast';
import { createManualTrip, deleteTrip, undoTrim, updateTrip } from '../tripActions';
import { createTripFormSchema, READING_FIELD_NAMES, type TripValues } from '../tripForm';
import { formatTripDay, getTripTimeZone } from '../tripText';
import { FuelFields } from './FuelFields';
import { HourMeterFields } from './HourMeterFields';
import { TimeFields } from './TimeFields';

const DEFAULT_DURATION_MS = 4 * HOUR_MS;

/** A new trip has no `trip`. */
type Props = { trip?: Trip; hasJustEnded?: boolean };

function getDefaultValues(boat: Boat, engines: EngineLog[], nowMs: number, trip?: Trip) {
  if (!trip) {
    const times = { startAt: nowMs - DEFAULT_DURATION_MS, endAt: nowMs };
    return { boatId: boat.id, ...times, ...buildPresentReadings('startHours', engines) };
  }
  return {
    ...trip,
    ...expandSharedValue('startHours', engines, trip),
    ...expandSharedValue('endHours', engines, trip),
  };
}

function formatDeletionMessage(trip: Trip, boat: Boat, trips: readonly Trip[]): string {
  const otherTrips = trips.filter(({ id }) => id !== trip.id);
  const nextLocation = findBoatLocation(boat, otherTrips);
  const hasLocation = findBoatLocation(boat, trips)?.timeMs !== nextLocation?.timeMs;
  const outcome = nextLocation ? 'goes back to the one before' : 'is cleared';
  return joinText(
    [
      'Its track, engine hours and fuel are removed.',
      hasLocation && `The boat’s location came from this trip, so it ${outcome}.`,
      'Your catches stay in the log.',
    ],
    ' ',
  );
}

function TripEndedBanner({ trip }: { trip: Trip }) {
  const isOwnRecording = trip.recordingDeviceId === getDeviceId(useAppStore());
  return isOwnRecording && trip.endLat === undefined ? (
    <Banner
      severity="warning"
      message="Your trip is saved, but it ended with no GPS position. Check the distance below, and set the boat’s location yourself."
    />
  ) : (
    <Banner message="Your trip is saved. Add the end hours and any fuel now, or later from Trips." />
  );
}

/** Renders nothing for the owner of one boat. */
function BoatChoice({ boat, onSelect }: { boat: Boat; onSelect(boat: Boat): void }) {
  const boats = useBoats();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (boats.length < 2) return null;
  return (
    <>
      <Section>
        <Row title="Boat" value={boat.name} hasChevron onPress={() => setIsPickerOpen(true)} />
      </Section>
      {isPickerOpen && (
        <OptionPicker
          title="Boat"
          options={boats.map((value) => ({ value, label: value.name }))}
          value={boats.find(({ id }) => id === boat.id)}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function TripEditor({ savedBoat, trip, hasJustEnded }: Props & { savedBoat: Boat }) {
  const store = useAppStore();
  const { clock, ids } = store.services;
  const phoneTime = usePhoneTime();
  const showToast = useToast();
  const [selectedBoat, setSelectedBoat] = useState<Boat>();
  const boat = selectedBoat ?? savedBoat;
  const [identity] = useState(() => ({
    id: trip?.id ?? ids.createId(),
    createdAt: trip?.createdAt ?? clock.getTimeMs(),
  }));
  const engines = useEngines(boat);
  const fuelLog = useFuelLog(boat.id);
  const editor = useEditor({
    schema: createTripFormSchema(fuelLog, identity),
    defaultValues: getDefaultValues(boat, engines, identity.createdAt, trip),
  });
  const allTrips = useRecords('trips');
  const deletionMessage = trip && formatDeletionMessage(trip, savedBoat, allTrips);
  const trimUndo = useAction('Couldn’t undo', (previous: Trip) => undoTrim(store, previous));

  function selectBoat(nextBoat: Boat) {
    if (nextBoat.id === boat.id) return;
    setSelectedBoat(nextBoat);
    editor.setValue('boatId', nextBoat.id);
    if (boat.engineCount <= 1 && nextBoat.engineCount <= 1) return;
    // The readings cannot be assigned to the other boat's engines.
    for (const name of READING_FIELD_NAMES.flat()) editor.setValue(name, undefined);
  }

  function saveTrip(values: TripValues, initialValues: Partial<TripValues>) {
    return trip
      ? updateTrip(store, trip, { values, initialValues })
      : createManualTrip(store, identity, values);
  }

  async function saveValues(values: TripValues, initialValues: Partial<TripValues>) {
    const draft = { ...trip, ...values, ...identity, state: 'ended' as const };
    if (!(await confirmReadings(store, boat, 'trips', draft))) return 'cancelled';
    const duplicatePurchase = await confirmDuplicateFuel(
      store,
      fuelLog,
      createTripEntry(draft, engines),
    );
    if (duplicatePurchase === 'cancelled') return 'cancelled';

    if (duplicatePurchase) {
      await mergeTripFuel(store, draft, duplicatePurchase);
      await saveTrip({ ...values, ...CLEARED_FUEL_FIELDS }, initialValues);
      await keepDraftCoverage(store, boat.id, draft);
    } else {
      await saveTrip(values, initialValues);
    }

    if (trip && values.trackEndAt !== undefined && values.trackEndAt !== initialValues.trackEndAt) {
      const undo = { label: 'Undo', onPress: () => trimUndo.runAction(trip) };
      showToast({ message: 'Trip trimmed', actions: [undo] });
    }
  }

  const timeZone = trip ? getTripTimeZone(trip, phoneTime.timeZone) : phoneTime.timeZone;
  const timeFields = <TimeFields editor={editor} tripId={identity.id} timeZone={timeZone} />;
  // The fields that a recording fills in come after those that the user must enter.
  const isRecorded = trip?.recordingDeviceId !== undefined;
  const savedTitle = hasJustEnded ? 'Trip Ended' : 'Edit Trip';

  return (
    <Editor
      editor={editor}
      title={trip ? savedTitle : 'New Trip'}
      subtitle={boat.name}
      record={trip && { collection: 'trips', id: trip.id }}
      onSave={saveValues}
      onSaved={hasJustEnded ? () => router.replace(`/trips/detail?id=${identity.id}`) : closeScreen}
      deletion={
        trip && {
          label: 'Delete Trip',
          recordName: `Trip: ${formatTripDay(trip, phoneTime)}`,
          message: deletionMessage,
          onDelete: () => deleteTrip(store, trip.id),
          // Except directly after End Trip, the trip's detail is under the editor.
          onDeleted: hasJustEnded ? closeScreen : () => router.dismiss(2),
        }
      }
    >
      {trip && hasJustEnded && <TripEndedBanner trip={trip} />}
      {!isRecorded && timeFields}
      <HourMeterFields editor={editor} engines={engines} trip={trip} boatTrips={fuelLog.trips} />
      <FuelFields editor={editor} identity={identity} engines={engines} fuelLog={fuelLog} />
      {isRecorded && timeFields}
      {trip && <BoatChoice boat={boat} onSelect={selectBoat} />}
      <Section>
        <TextField
          editor={editor}
          name="notes"
          label="Notes"
          placeholder="Crew, seas, anything to fix"
          multiline
        />
      </Section>
    </Editor>
  );
}

export function TripEditorScreen({ boatId, ...props }: Props & { boatId: string }) {
  const boat = useRetainedValue(useRecord('boats', boatId));
  return boat ? <TripEditor {...props} savedBoat={boat} /> : <MissingRecord recordType="boat" />;
}
