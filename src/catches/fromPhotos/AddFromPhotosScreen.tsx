import { useEffect, useRef, useState } from 'react';
import type { PhotoTime } from '@domain/photoMetadata';
import { createDraftPicker, explainDenial } from '@/photos/draftPhotos';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { useExitGuard } from '@/ui/forms/useExitGuard';
import { useAction } from '@/ui/hooks/useAction';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { closeScreen } from '@/ui/navigation/presentation';
import { ScrollBody } from '@/ui/ScrollBody';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { EmptyState, LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { formatCatchCount } from '../catchLog';
import { useSuggestedSpecies } from '../hooks/useSuggestions';
import { PhotoCatchCard } from './PhotoCatchCard';
import {
  applyChoice,
  createPhotoCatches,
  getDraftTime,
  savePhotoCatches,
  type PhotoCatch,
} from './photoCatches';

/** Every photo stays in memory until it is saved. */
const MAX_PHOTO_COUNT = 30;
const SUGGESTED_KEY_COUNT = 5;

/** Returns a test for drafts that have the exact time of another catch, as a photo added twice has. */
function useDuplicateTest(drafts: readonly PhotoCatch[]): (draft: PhotoCatch) => boolean {
  const phoneTimeZone = usePhoneTimeZone();
  const catches = useRecords('catches');
  const draftIds = new Set(drafts.map(({ id }) => id));
  const loggedTimesMs = new Set(
    catches.filter(({ id }) => !draftIds.has(id)).map(({ caughtAt }) => caughtAt),
  );
  return (draft) => {
    const { caughtAt = NaN } = getDraftTime(draft, phoneTimeZone);
    return draft.time === draft.photo.metadata.time && loggedTimesMs.has(caughtAt);
  };
}

export function AddFromPhotosScreen() {
  const store = useAppStore();
  const showToast = useToast();
  const [picker] = useState(() => createDraftPicker(store));
  const [drafts, setDrafts] = useState<PhotoCatch[]>([]);
  const [saveFailure, setSaveFailure] = useState<string>();
  const isFinishedRef = useRef(false);
  const isDuplicate = useDuplicateTest(drafts);
  const newDrafts = drafts.filter((draft) => !isDuplicate(draft));
  const suggestedNames = useSuggestedSpecies(drafts.find(({ location }) => location)?.location);
  const chosenNames = drafts.flatMap(({ species }) => species ?? []);
  const speciesNames = [
    ...new Set([...suggestedNames.slice(0, SUGGESTED_KEY_COUNT), ...chosenNames]),
  ];
  useEffect(() => picker.openPicker(), [picker]);

  function changeDrafts(nextDrafts: PhotoCatch[]) {
    setDrafts(nextDrafts);
    setSaveFailure(undefined);
  }

  function changeTime(id: string, time: PhotoTime) {
    changeDrafts(drafts.map((draft) => (draft.id === id ? { ...draft, time } : draft)));
  }

  const pick = useAction('Couldn’t add the photos', async () => {
    const photos = await picker.pickDrafts('library', MAX_PHOTO_COUNT);
    if (photos === 'denied') await explainDenial(store, 'library');
    else changeDrafts(createPhotoCatches(store, photos));
  });

  const save = useAction(
    'Couldn’t save',
    async () => {
      // Save stays on screen during the closing animation.
      if (isFinishedRef.current) return;
      await savePhotoCatches(store, newDrafts);
      isFinishedRef.current = true;
      closeScreen();
      showToast({ message: `${formatCatchCount(newDrafts.length)} added` });
    },
    setSaveFailure,
  );
  useExitGuard({
    hasUnsavedChanges: newDrafts.length > 0,
    isWriting: save.isPending,
    isFinishedRef,
  });

  return (
    <Sheet
      title="Add from Photos"
      subtitle={drafts.length > 0 ? `${formatCatchCount(newDrafts.length)} to add` : undefined}
      left={<HeaderButton label="Cancel" onPress={closeScreen} />}
      right={
        <HeaderButton
          label="Save"
          variant="primary"
          isDisabled={newDrafts.length === 0 || save.isPending}
          onPress={save.runAction}
        />
      }
      toolbar={
        saveFailure && <Banner severity="error" title="Couldn’t save" message={saveFailure} />
      }
    >
      <ScrollBody contentContainerStyle={{ gap: 12 }}>
        {pick.isPending && <LoadingState label="Preparing photos…" />}
        {!pick.isPending && drafts.length === 0 && (
          <EmptyState
            icon="image-multiple"
            color="catches"
            title="One photo for each fish"
            message={`Choose up to ${MAX_PHOTO_COUNT}. Each becomes a catch with the photo’s own time and, if your phone provides it, position.`}
            action={{ label: 'Choose Photos', onPress: pick.runAction }}
          />
        )}
        {newDrafts.length > 1 && (
          <Text variant="caption">
            The first species or location that you pick fills every blank. Then change the ones that
            differ.
          </Text>
        )}
        {drafts.map((draft) => (
          <PhotoCatchCard
            key={draft.id}
            draft={draft}
            isDuplicate={isDuplicate(draft)}
            speciesNames={speciesNames}
            onSpeciesChange={(name) => changeDrafts(applyChoice(drafts, draft.id, 'species', name))}
            onLocationChange={(location) =>
              changeDrafts(applyChoice(drafts, draft.id, 'location', location))
            }
            onTimeChange={(time) => changeTime(draft.id, time)}
            onRemove={() => changeDrafts(drafts.filter((other) => other !== draft))}
          />
        ))}
      </ScrollBody>
    </Sheet>
  );
}
