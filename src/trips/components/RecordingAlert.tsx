import { StyleSheet } from 'react-native';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { Button, ButtonRow } from '@/ui/Button';
import { FloatingCard } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { Text } from '@/ui/Text';
import { CARD_RADIUS } from '@/ui/theme';
import { useRecordedTrip, useRecordingState } from '../hooks/useRecording';
import { requestRecordingPermission } from '../hooks/useTripControls';
import {
  discardDeletedTrip,
  restoreDeletedTrip,
  resumeRecording,
} from '../recording/recordingActions';
import type { RecordingFailure } from '../recording/recordingState';
import type { TripReference } from '../recording/trackChunks';

const FAILURE_MESSAGES: Record<RecordingFailure, string> = {
  permissionDenied:
    'Recording is paused because location access is off. Your track so far is saved.',
  servicesDisabled: 'Recording is paused because Location is off on this phone.',
  approximate: 'Recording is paused because Precise Location is off for Saltmark.',
  locationUnavailable: 'Recording is paused. Check that location is turned on for this phone.',
  storageFull: 'This phone’s storage is full. Free up some space to save the rest of your track.',
};

export function RecordingFailureBanner() {
  const store = useAppStore();
  const { failure } = useRecordingState();
  const resume = useAction('Couldn’t resume recording', async () => {
    if (await requestRecordingPermission(store)) await resumeRecording(store);
  });

  if (!failure) return null;
  const action =
    failure === 'storageFull'
      ? undefined
      : { label: 'Resume Recording', onPress: resume.runAction };
  return <Banner severity="warning" message={FAILURE_MESSAGES[failure]} action={action} />;
}

function DeletedTripCard({ trip }: { trip: TripReference }) {
  const store = useAppStore();
  const restore = useAction('Couldn’t keep the trip', () => restoreDeletedTrip(store, trip));
  const discard = useAction('Couldn’t discard the trip', () => discardDeletedTrip(store, trip));
  const isPending = restore.isPending || discard.isPending;

  return (
    <FloatingCard style={styles.card}>
      <Text variant="headline">Recording stopped</Text>
      <Text variant="caption">
        This trip was deleted on another phone. Its track is still on this one.
      </Text>
      <ButtonRow>
        <Button
          variant="destructive"
          label="Discard"
          isDisabled={isPending}
          onPress={discard.runAction}
        />
        <Button label="Keep Trip" isDisabled={isPending} onPress={restore.runAction} />
      </ButtonRow>
    </FloatingCard>
  );
}

/** The map's card for a recording that needs attention. Otherwise it renders nothing. */
export function RecordingAlert() {
  const trip = useRecordedTrip();
  const { failure, deletedTrips } = useRecordingState();
  if (!trip) return deletedTrips[0] && <DeletedTripCard trip={deletedTrips[0]} />;
  if (!failure) return null;
  return (
    <FloatingCard style={styles.failureCard}>
      <RecordingFailureBanner />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  failureCard: { padding: 0, borderRadius: CARD_RADIUS },
});
