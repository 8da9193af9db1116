import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { formatDateTime } from '@domain/time/timeText';
import { LocationPickerPage } from '@/map/components/LocationPicker';
import { useLocationPermission, useUserPosition } from '@/map/hooks/useUserLocation';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { closeScreen } from '@/ui/navigation/presentation';
import { filterOptions } from '@/ui/options';
import { ScrollBody } from '@/ui/ScrollBody';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { SearchField } from '@/ui/TextInput';
import { useToast } from '@/ui/Toast';
import { formatCatchCount } from '../catchLog';
import { useSpeciesOptions, useSuggestedSpecies } from '../hooks/useSuggestions';
import {
  addDrafts,
  removeDrafts,
  updateDrafts,
  type DraftValues,
} from '../quickCatch/quickCatchActions';
import { getSpeciesKey } from '../species/speciesNames';
import { useAnnounceCatch, useQuickCatchStatus } from './QuickCatchButton';

const MAX_MATCH_COUNT = 16;

type Props = {
  subtitle: string;
  position?: Position;
  onSelect(species: string): void;
  onCancel(): void;
};

/** Asks for a species, with buttons large enough for a wet thumb. */
function SpeciesPrompt({ subtitle, position, onSelect, onCancel }: Props) {
  const userPosition = useUserPosition() ?? undefined;
  const suggestedNames = useSuggestedSpecies(position ?? userPosition);
  const options = useSpeciesOptions();
  const [query, setQuery] = useState('');
  const typedText = query.trim();
  const names = typedText
    ? filterOptions(options, typedText)
        .slice(0, MAX_MATCH_COUNT)
        .map(({ value }) => value)
    : suggestedNames;
  const isCustomText =
    typedText !== '' && !names.some((name) => getSpeciesKey(name) === getSpeciesKey(typedText));

  return (
    <Sheet
      title="Which Species?"
      subtitle={subtitle}
      left={<HeaderButton label="Cancel" onPress={onCancel} />}
      right={null}
      onClose={onCancel}
      toolbar={
        <SearchField
          label="Search species"
          placeholder="Search or type your own"
          value={query}
          onChange={setQuery}
        />
      }
    >
      <ScrollBody>
        <View style={styles.grid}>
          {names.map((name) => (
            <Button
              key={name}
              variant="secondary"
              label={name}
              style={styles.button}
              onPress={() => onSelect(name)}
            />
          ))}
        </View>
        {isCustomText && (
          <Button label={`Use “${typedText}”`} onPress={() => onSelect(typedText)} />
        )}
      </ScrollBody>
    </Sheet>
  );
}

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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, flexBasis: '40%', minHeight: 88 },
});
