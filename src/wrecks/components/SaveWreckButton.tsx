import type { Wreck } from '@domain/wrecks';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { isWreckSaved, saveWreckAsSpot } from '../wreckSpots';

export function SaveWreckButton({ wreck }: { wreck: Wreck }) {
  const store = useAppStore();
  const playHaptic = useHaptics();
  const isSaved = isWreckSaved(useRecords('spots'), wreck);

  const save = useAction('Couldn’t save the spot', async () => {
    await saveWreckAsSpot(store, wreck);
    playHaptic('success');
  });

  return (
    <Button
      label={isSaved ? 'Saved' : 'Save as spot'}
      icon={isSaved ? 'check' : 'map-marker-plus'}
      isDisabled={isSaved}
      isPending={save.isPending}
      onPress={save.run}
    />
  );
}
