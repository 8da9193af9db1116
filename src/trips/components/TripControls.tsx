import { useMemo } from 'react';
import { View } from 'react-native';
import type { Boat, Trip } from '@domain/records/collections';
import { formatDateTime } from '@domain/time/timeText';
import { useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useRecordedTrip } from '../hooks/useRecording';
import { useEndTrip, useStartTrip } from '../hooks/useTripControls';
import { RecordingFailureBanner } from './RecordingFailureBanner';
import { RecordingReadings } from './RecordingReadings';

function EndTripButton({ trip }: { trip: Trip }) {
  const endTrip = useEndTrip();
  return (
    <Button
      variant="destructive"
      icon="stop"
      label="End Trip"
      isPending={endTrip.isPending}
      onPress={() => endTrip.runAction(trip)}
    />
  );
}

function RemoteTripSection({ trip }: { trip: Trip }) {
  const { nowMs, timeZone } = usePhoneTime();
  return (
    <Section variant="padded">
      <View accessible>
        <Text variant="rowTitle">Recording on another phone</Text>
        <Text variant="caption">Started {formatDateTime(trip.startAt, timeZone, nowMs)}</Text>
      </View>
      <EndTripButton trip={trip} />
    </Section>
  );
}

/** Start Trip, or every active trip that has to end before another can start on `boat`. */
export function TripControls({ boat }: { boat: Boat }) {
  const trips = useRecords('trips');
  const recordedTrip = useRecordedTrip();
  const startTrip = useStartTrip();
  const activeTrips = useMemo(
    () => trips.filter(({ boatId, state }) => boatId === boat.id && state === 'active'),
    [trips, boat.id],
  );

  if (!recordedTrip && activeTrips.length === 0) {
    return (
      <Button
        icon="record"
        label="Start Trip"
        isPending={startTrip.isPending}
        onPress={() => startTrip.runAction(boat)}
      />
    );
  }
  return (
    <>
      {activeTrips.length > 1 && (
        <Banner
          severity="warning"
          title={`${activeTrips.length} trips are under way`}
          message="Different phones started them. End each one to start a new trip, and delete any duplicate so it isn’t counted twice."
        />
      )}
      {recordedTrip && (
        <Section variant="padded">
          <RecordingReadings trip={recordedTrip} />
          <RecordingFailureBanner />
          <EndTripButton trip={recordedTrip} />
        </Section>
      )}
      {activeTrips
        .filter((trip) => trip !== recordedTrip)
        .map((trip) => (
          <RemoteTripSection key={trip.id} trip={trip} />
        ))}
    </>
  );
}
