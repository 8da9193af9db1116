import { router } from 'expo-router';
import { explainFixFailure } from '@/map/explainFixFailure';
import { requestLocationPermission } from '@/map/userLocation';
import type { AppStore } from '@/store/appStore';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { confirmAction } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { startGoTo } from '../navigationActions';
import { getNavigationState, type Destination } from '../navigationState';

/** Asks only if the change would end the guidance to a person in the water. */
export async function confirmDestinationChange(store: AppStore): Promise<boolean> {
  if (getNavigationState(store).destination?.manOverboardAt === undefined) return true;
  return confirmAction(store.services.dialogs, {
    title: 'Stop steering to the man overboard position?',
    message: 'That position stays in Saved Spots.',
    confirmLabel: 'Stop',
    cancelLabel: 'Keep Steering',
    isDestructive: true,
  });
}

/** Starts Go To, and closes the open sheets. */
export function GoToButton({ name, lat, lon, spotId }: Omit<Destination, 'manOverboardAt'>) {
  const store = useAppStore();
  const playHaptic = useHaptics();

  const goTo = useAction('Couldn’t start Go To', async () => {
    if (!(await requestLocationPermission(store))) {
      return explainFixFailure(store, 'denied', 'lead you there');
    }
    if (!(await confirmDestinationChange(store))) return;
    playHaptic('selection');
    startGoTo(store, { name, lat, lon, spotId });
    router.dismissTo('/');
  });

  return (
    <Button label="Go To" icon="navigation-variant" variant="secondary" onPress={goTo.runAction} />
  );
}
