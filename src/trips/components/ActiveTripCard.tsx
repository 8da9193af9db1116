import { router } from 'expo-router';
import { Pressable, StyleSheet } from 'react-native';
import { FloatingCard } from '@/ui/Floating';
import { PRESSED_OPACITY } from '@/ui/theme/metrics';
import { useRecordedTrip, useRecordingState } from '../hooks/useRecording';
import { DeletedTripCard } from './DeletedTripCard';
import { RecordingFailureBanner } from './RecordingFailureBanner';
import { RecordingReadings } from './RecordingReadings';

/** The map's card for this device's recording. It renders nothing when there is none. */
export function ActiveTripCard() {
  const trip = useRecordedTrip();
  const [deletedTrip] = useRecordingState().deletedTrips;
  if (!trip) return deletedTrip && <DeletedTripCard trip={deletedTrip} />;

  return (
    <FloatingCard style={styles.card}>
      <Pressable
        role="button"
        accessibilityHint="Opens Trips"
        hitSlop={16}
        onPress={() => router.navigate(`/trips?boatId=${trip.boatId}`)}
        style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
      >
        <RecordingReadings trip={trip} />
      </Pressable>
      <RecordingFailureBanner />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
