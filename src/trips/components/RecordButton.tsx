import { router } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Trip } from '@domain/records/collections';
import { useBoats } from '@/boats/boatRecords';
import { useAppStore } from '@/store/StoreContext';
import { IconButton } from '@/ui/Button';
import { FloatingButton, FloatingCard } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { OptionPicker } from '@/ui/OptionPicker';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE, MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/ui/theme';
import { useRecordedTrip, useRecordingSummary } from '../hooks/useRecording';
import { requestRecordingPermission, useEndTrip, useStartTrip } from '../hooks/useTripControls';

function StartTripButton() {
  const store = useAppStore();
  const boats = useBoats();
  const startTrip = useStartTrip();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const chooseBoat = useAction('Couldn’t start the trip', async () => {
    if (!(await requestRecordingPermission(store))) return;
    if (boats.length > 1) setIsPickerOpen(true);
    else if (boats[0]) await startTrip.runAction(boats[0]);
    else router.navigate('/trips');
  });

  return (
    <View>
      <FloatingButton
        icon="record"
        label="Start Trip"
        labelPosition="beside"
        color="danger"
        isPending={startTrip.isPending}
        onPress={chooseBoat.runAction}
      />
      {isPickerOpen && (
        <OptionPicker
          title="Which Boat?"
          options={boats.map((boat) => ({ value: boat, label: boat.name }))}
          onSelect={startTrip.runAction}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

function RecordingCapsule({ trip }: { trip: Trip }) {
  const endTrip = useEndTrip();
  const { status, duration, distance } = useRecordingSummary(trip);
  const isRecording = status === 'Recording';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE };

  return (
    <FloatingCard style={styles.capsule}>
      {endTrip.isPending ? (
        <ActivityIndicator style={styles.spinner} />
      ) : (
        <IconButton
          icon="stop"
          label="End Trip"
          color="danger"
          onPress={() => endTrip.runAction(trip)}
        />
      )}
      <Pressable
        role="button"
        accessibilityHint="Opens Trips"
        onPress={() => router.navigate(`/trips?boatId=${trip.boatId}`)}
        style={({ pressed }) => [styles.readings, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <Text variant="label" {...textProps}>
          {isRecording ? distance : status}
        </Text>
        <Text variant="axis" {...textProps}>
          {duration}
        </Text>
      </Pressable>
    </FloatingCard>
  );
}

/** The map's Start Trip button. During a trip it shows the distance and time, and ends the trip. */
export function RecordButton() {
  const trip = useRecordedTrip();
  return trip ? <RecordingCapsule trip={trip} /> : <StartTripButton />;
}

const styles = StyleSheet.create({
  capsule: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, padding: 0 },
  spinner: { width: MIN_TARGET_SIZE },
  readings: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingRight: 18,
  },
});
