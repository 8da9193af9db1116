import { router } from 'expo-router';
import { explainFixFailure } from '@/map/explainFixFailure';
import { deleteSpot } from '@/spots/spotActions';
import { useAppStore } from '@/store/StoreContext';
import { FloatingButton } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useToast } from '@/ui/Toast';
import { locateBoat, saveMark } from '../navigationActions';

type Props = { labelPosition: 'beside' | 'below' };

/** Saves the boat's position as a spot in one tap. */
export function MarkButton({ labelPosition }: Props) {
  const store = useAppStore();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const undo = useAction('Couldn’t undo the mark', (id: string) => deleteSpot(store, id));

  const mark = useAction('Couldn’t save the mark', async () => {
    const result = await locateBoat(store);
    if (result.status !== 'located') {
      return explainFixFailure(store, result.status, 'mark where you are');
    }
    const { id, isNew } = await saveMark(store, result.fix);
    playHaptic('success');
    const undoAction = { label: 'Undo', onPress: () => undo.runAction(id) };
    const editAction = { label: 'Edit', onPress: () => router.navigate(`/spots/edit?id=${id}`) };
    // Undo must not delete an earlier mark, which can have a name and a note by now.
    showToast(
      isNew
        ? { message: 'Position marked', actions: [undoAction, editAction] }
        : { message: 'Already marked here', actions: [editAction] },
    );
  });

  return (
    <FloatingButton
      icon="map-marker-plus"
      label="Mark"
      labelPosition={labelPosition}
      color="spots"
      isFilled
      isPending={mark.isPending}
      onPress={mark.runAction}
    />
  );
}
