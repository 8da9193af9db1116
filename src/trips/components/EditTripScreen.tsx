import { router } from 'expo-router';
import type { Trip } from '@domain/records/collections';
import { deleteRecord, updateRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Editor } from '@/ui/forms/Editor';
import { closeScreen } from '@/ui/navigation/closeScreen';
import { useTripEditor } from '../hooks/useTripEditor';
import { formatTripDay, getTripTimeZone } from '../tripText';
import { TripFields } from './TripFields';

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
      onSave={(values) => updateRecord(store, 'trips', trip.id, values)}
      onSaved={hasJustEnded ? () => router.replace(`/trips/detail?id=${trip.id}`) : closeScreen}
      deletion={{
        label: 'Delete Trip',
        recordName: `Trip: ${formatTripDay(trip, clock)}`,
        message: 'Its track, engine hours and fuel are removed. Your catches stay in the log.',
        onDelete: () => deleteRecord(store, 'trips', trip.id),
        onDeleted: hasJustEnded ? closeScreen : () => router.dismiss(2),
      }}
    >
      {hasJustEnded && (
        <Banner message="Your trip is saved. Add the end hours and any fuel to keep service and range up to date." />
      )}
      <TripFields
        editor={editor}
        isRecorded={trip.recordingDeviceId !== undefined}
        otherTrips={otherTrips}
        timeZone={getTripTimeZone(trip, clock)}
      />
    </Editor>
  );
}
