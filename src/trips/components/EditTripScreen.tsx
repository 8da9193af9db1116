import { router } from 'expo-router';
import type { Trip } from '@domain/records/collections';
import { saveChangedFields } from '@/store/editorSaves';
import { deleteRecord } from '@/store/records';
import { getDeviceId } from '@/store/session';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Editor } from '@/ui/forms/Editor';
import { closeScreen } from '@/ui/navigation/closeScreen';
import { useTripEditor } from '../hooks/useTripEditor';
import { formatTripDay, getTripTimeZone } from '../tripText';
import { TripFields } from './TripFields';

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

/** Opens over the trip's detail sheet, except directly after End Trip. */
export function EditTripScreen({ trip, hasJustEnded }: { trip: Trip; hasJustEnded?: boolean }) {
  const store = useAppStore();
  const { clock } = store.services;
  const boat = useRecord('boats', trip.boatId);
  const { editor, otherTrips } = useTripEditor(trip);

  return (
    <Editor
      editor={editor}
      title={hasJustEnded ? 'Trip Ended' : 'Edit Trip'}
      subtitle={boat?.name}
      record={{ collection: 'trips', id: trip.id }}
      onSave={(values, initialValues) =>
        saveChangedFields(store, 'trips', trip, { values, initialValues })
      }
      onSaved={hasJustEnded ? () => router.replace(`/trips/detail?id=${trip.id}`) : closeScreen}
      deletion={{
        label: 'Delete Trip',
        recordName: `Trip: ${formatTripDay(trip, clock)}`,
        message: 'Its track, engine hours and fuel are removed. Your catches stay in the log.',
        onDelete: () => deleteRecord(store, 'trips', trip.id),
        onDeleted: hasJustEnded ? closeScreen : () => router.dismiss(2),
      }}
    >
      {hasJustEnded && <TripEndedBanner trip={trip} />}
      <TripFields
        editor={editor}
        isRecorded={trip.recordingDeviceId !== undefined}
        otherTrips={otherTrips}
        timeZone={getTripTimeZone(trip, clock)}
      />
    </Editor>
  );
}
