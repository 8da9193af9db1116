import type { Spot } from '@domain/records/collections';
import { updateRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { IconButton } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';

export function FavoriteButton({ spot: { id, name, isFavorite } }: { spot: Spot }) {
  const store = useAppStore();
  const playHaptic = useHaptics();
  const toggle = useAction('Couldn’t change the favorite', () => {
    playHaptic('selection');
    return updateRecord(store, 'spots', id, { isFavorite: !isFavorite });
  });

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'personalBests' : 'secondaryText'}
      label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
      onPress={toggle.runAction}
    />
  );
}
