import { StyleSheet, View } from 'react-native';
import type { Boat, Trip } from '@domain/records/collections';
import { formatDateTime } from '@domain/time/timeText';
import { useRecord, useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { Icon } from '@/ui/Icon';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useRecordedTrip, useRecordingSummary } from '../hooks/useRecording';
import { useEndTrip, useStartTrip } from '../hooks/useTripControls';
import { RecordingFailureBanner } from './RecordingAlert';

/** The status, elapsed time and distance of the trip that this device records. */
function RecordingReadings({ trip }: { trip: Trip }) {
  const boat = useRecord('boats', trip.boatId);
  const { status, duration, distance } = useRecordingSummary(trip);
  const isPaused = status === 'Paused';

  return (
    <View style={styles.readings}>
      <View style={styles.status}>
        <Icon
          name={isPaused ? 'pause' : 'record'}
          size={18}
          color={isPaused ? 'warning' : 'danger'}
        />
        <Text variant="label">{status}</Text>
        <Text variant="caption" align="right" numberOfLines={1} style={styles.boatName}>
          {boat?.name}
        </Text>
      </View>
      <View style={styles.values}>
        <Text variant="value">{duration}</Text>
        <Text variant="value">{distance}</Text>
      </View>
    </View>
  );
}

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
  const activeTrips = trips.filter(({ boatId, state }) => boatId === boat.id && state === 'active');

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

const styles = StyleSheet.create({
  readings: { gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: -3 },
  boatName: { flex: 1, marginLeft: 8 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
  },
});
