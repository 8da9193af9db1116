import { router } from 'expo-router';
import type { Boat, Trip } from '@domain/records/collections';
import { explainFixFailure } from '@/map/explainFixFailure';
import { requestLocationPermission } from '@/map/userLocation';
import type { AppStore } from '@/store/appStore';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/confirmations';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { endTrip, startTrip } from '../recording/recordingActions';
import { isRecordedByDevice } from '../recording/recordingState';

/** Resolves to true if location is allowed. Otherwise it explains why a trip needs it. */
export async function requestRecordingPermission(store: AppStore): Promise<boolean> {
  const isGranted = await requestLocationPermission(store);
  if (!isGranted) await explainFixFailure(store, 'denied', 'record a trip');
  return isGranted;
}

export function useStartTrip() {
  const store = useAppStore();
  const playHaptic = useHaptics();
  return useAction('Couldn’t start the trip', async (boat: Boat) => {
    if (!(await requestRecordingPermission(store))) return;
    await startTrip(store, boat);
    playHaptic('success');
  });
}

/** Asks for confirmation, ends the trip, then opens the editor for its hours and fuel. */
export function useEndTrip() {
  const store = useAppStore();
  const playHaptic = useHaptics();
  return useAction('Couldn’t end the trip', async (trip: Trip) => {
    const isConfirmed = await confirmAction(store.services.dialogs, {
      title: 'End this trip?',
      message: isRecordedByDevice(store, trip)
        ? 'Saltmark saves the track and marks the boat’s location here.'
        : 'Another phone is recording it, so end it there if you can. Otherwise that phone adds its track when it next syncs.',
      confirmLabel: 'End Trip',
      cancelLabel: 'Keep Recording',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playHaptic('warning');
    await endTrip(store, trip.id);
    router.push(`/trips/edit?id=${trip.id}&hasJustEnded=true`);
  });
}
