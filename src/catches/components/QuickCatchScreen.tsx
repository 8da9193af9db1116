import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { formatDateTime } from '@domain/time/timeText';
import { LocationPickerPage } from '@/map/components/LocationPicker';
import { useLocationPermission } from '@/map/hooks/useUserLocation';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { closeScreen } from '@/ui/navigation/presentation';
import { useToast } from '@/ui/Toast';
import { formatCatchCount } from '../catchLog';
import { useAnnounceCatch, useQuickCatchStatus } from '../hooks/useQuickCatch';
import {
  addDrafts,
  removeDrafts,
  updateDrafts,
  type DraftValues,
} from '../quickCatch/quickCatchActions';
import { SpeciesPrompt } from './SpeciesPrompt';

/** Asks for the species or the position that a quick catch lacks, and then closes itself. */
export function QuickCatchScreen() {
  const store = useAppStore();
  const { nowMs, timeZone } = usePhoneTime();
  const showToast = useToast();
  const announceCatch = useAnnounceCatch();
  const isLocationDenied = useLocationPermission() === 'denied';
  const { prompt } = useQuickCatchStatus();
  const hasPrompt = prompt !== undefined;
  const drafts = prompt?.drafts ?? [];
  const draftIds = drafts.map(({ id }) => id);

  const update = useAction('Couldn’t log the catch', async (values: DraftValues) =>
    announceCatch(await updateDrafts(store, draftIds, values)),
  );
  const restore = useAction('Couldn’t undo', () => addDrafts(store, drafts));
  const discard = useAction('Couldn’t cancel', async () => {
    await removeDrafts(store, draftIds);
    showToast({
      message: `${formatCatchCount(drafts.length)} discarded`,
      actions: [{ label: 'Undo', onPress: restore.runAction }],
    });
  });

  usePreventRemove(hasPrompt, () => void discard.runAction());
  useEffect(() => {
    if (!hasPrompt) closeScreen();
  }, [hasPrompt]);

  const [firstDraft] = drafts;
  if (!firstDraft) return null;
  const subtitle =
    drafts.length > 1
      ? formatCatchCount(drafts.length)
      : formatDateTime(firstDraft.caughtAt, timeZone, nowMs);

  return prompt?.missingField === 'species' ? (
    <SpeciesPrompt
      subtitle={subtitle}
      position={firstDraft.position}
      onSelect={(species) => update.runAction({ species })}
      onCancel={discard.runAction}
    />
  ) : (
    <LocationPickerPage
      title="Catch Location"
      subtitle={`${isLocationDenied ? 'Location is off' : 'No GPS'} · ${subtitle}`}
      onPick={(position) => update.runAction({ position })}
      onClose={discard.runAction}
    />
  );
}
