import { router } from 'expo-router';
import type { Wreck } from '@domain/wrecks';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { saveWreckAsSpot } from '../wreckSpots';

/** Once the wreck is saved as `spotId`, the button opens that spot's editor. */
export function SaveWreckButton({ wreck, spotId }: { wreck: Wreck; spotId?: string }) {
  const store = useAppStore();
  const playHaptic = useHaptics();

  const save = useAction('Couldn’t save the spot', async () => {
    await saveWreckAsSpot(store, wreck);
    playHaptic('success');
  });

  if (spotId) {
    const openEditor = () => router.push({ pathname: '/spots/edit', params: { id: spotId } });
    return <Button label="Saved" icon="check" variant="secondary" onPress={openEditor} />;
  }
  return (
    <Button
      label="Save as spot"
      icon="map-marker-plus"
      isPending={save.isPending}
      onPress={save.run}
    />
  );
}
