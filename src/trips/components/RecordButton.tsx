import { router } from 'expo-router';
import { useState } from 'react';
import { useBoats } from '@/boats/hooks/useBoats';
import { useAppStore } from '@/store/StoreContext';
import { FloatingButton } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { OptionPicker } from '@/ui/OptionPicker';
import { useRecordedTrip } from '../hooks/useRecording';
import { requestRecordingPermission, useEndTrip, useStartTrip } from '../hooks/useTripControls';

/** The map's red dot, which starts a trip and then ends it. */
export function RecordButton() {
  const store = useAppStore();
  const boats = useBoats();
  const trip = useRecordedTrip();
  const startTrip = useStartTrip();
  const endTrip = useEndTrip();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const chooseBoat = useAction('Couldn’t start the trip', async () => {
    if (!(await requestRecordingPermission(store))) return;
    if (boats.length > 1) setIsPickerOpen(true);
    else if (boats[0]) await startTrip.run(boats[0]);
    else router.push('/trips');
  });

  if (trip) {
    return (
      <FloatingButton
        icon="stop"
        label="End Trip"
        color="danger"
        isFilled
        isPending={endTrip.isPending}
        onPress={() => endTrip.run(trip)}
      />
    );
  }
  return (
    <>
      <FloatingButton
        icon="record"
        label="Start Trip"
        color="danger"
        isPending={startTrip.isPending}
        onPress={chooseBoat.run}
      />
      {isPickerOpen && (
        <OptionPicker
          title="Which Boat?"
          options={boats.map((boat) => ({ value: boat, label: boat.name }))}
          onSelect={startTrip.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
