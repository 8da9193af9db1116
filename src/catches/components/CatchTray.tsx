import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { splitIntoChunks } from '@domain/arrays';
import { MINUTE_MS } from '@domain/durations';
import type { Catch, RecordFields } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { useAppStore } from '@/store/StoreContext';
import { useRecord, useRecords } from '@/store/useRecords';
import { IconButton } from '@/ui/Button';
import { confirmDeletion } from '@/ui/dialogs';
import { FloatingCard } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { usePhoneTimeZone, useToday } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { KeypadKey } from '@/ui/KeypadKey';
import { HeaderButton } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, useTheme } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import { openCatch } from '../catchRoutes';
import { listCatchesOfDay } from '../catchTimes';
import { useSuggestedSpecies } from '../hooks/useSuggestions';
import { findExceededBest } from '../personalBests';
import {
  addCameraPhoto,
  deleteQuickCatch,
  updateQuickCatch,
} from '../quickCatch/quickCatchActions';
import { getTrayState, setTrayCatchId } from '../quickCatch/quickCatchDrafts';
import { getSpeciesKey, groupBySpecies } from '../species/speciesNames';
import { FractionKeys, LengthKeypad } from './LengthKeypad';
import { OtherSpeciesKey } from './SpeciesInputs';

const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
const VISIBLE_SPECIES_COUNT = 5;
const SPECIES_ROW_COUNT = 2;

type SpeciesKeysProps = {
  catchRecord: Catch;
  dayCatches: readonly Catch[];
  onSelect(species: string): void;
};

/** Today's species come first, in the order of their first catch, so that the keys stay put. */
function SpeciesKeys({ catchRecord, dayCatches, onSelect }: SpeciesKeysProps) {
  const suggestedNames = useSuggestedSpecies(catchRecord);
  const dayGroups = groupBySpecies(dayCatches).sort(
    (first, second) => first.items[0].caughtAt - second.items[0].caughtAt,
  );
  const dayNames = dayGroups.map(({ name }) => name);
  const [initialNames] = useState(() =>
    [...new Set([...dayNames, ...suggestedNames])].slice(0, VISIBLE_SPECIES_COUNT),
  );

  const keys = [...new Set([...initialNames, ...dayNames])].map((name) => {
    const speciesKey = getSpeciesKey(name);
    const count = dayGroups.find(({ key }) => key === speciesKey)?.items.length;
    return (
      <KeypadKey
        key={name}
        variant="words"
        label={name}
        count={count}
        accessibilityLabel={count ? `${name}, ${count} today` : name}
        isSelected={speciesKey === getSpeciesKey(catchRecord.species)}
        selectedColor="catches"
        onPress={() => onSelect(name)}
      />
    );
  });
  const otherKey = <OtherSpeciesKey key="picker" onSelect={onSelect} />;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.species}
    >
      {splitIntoChunks([...keys, otherKey], SPECIES_ROW_COUNT).map((column, index) => (
        <View key={index} style={styles.speciesColumn}>
          {column}
        </View>
      ))}
    </ScrollView>
  );
}

function useFieldSave<Name extends keyof RecordFields<'catches'>>(catchRecord: Catch, name: Name) {
  const store = useAppStore();
  return useAction('Couldn’t save', (value: Catch[Name]) =>
    updateQuickCatch(store, catchRecord, { [name]: value }),
  ).runAction;
}

function TrayContent({ catchRecord }: { catchRecord: Catch }) {
  const { species, lengthIn, photoIds, disposition, isPersonalBest } = catchRecord;
  const store = useAppStore();
  const { colors } = useTheme();
  const { units, formatQuantity } = useUnits();
  const showToast = useToast();
  const catches = useRecords('catches');
  const dayCatches = listCatchesOfDay(catches, useToday(), usePhoneTimeZone());
  const [isMeasuring, setIsMeasuring] = useState(false);
  const title = joinText([
    `${species} logged`,
    dayCatches.length > 1 && `${dayCatches.length}\u00a0today`,
  ]);
  const lengthText = lengthIn !== undefined && formatQuantity('fishLength', lengthIn);
  const isKept = disposition === 'kept';
  const cardStyle = [styles.card, { backgroundColor: colors.grouped }];

  useAnnouncement(title);
  useEffect(() => {
    const timer = setTimeout(() => setTrayCatchId(store, undefined), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [store, catchRecord]);

  // An action ignores calls while it is pending, so each field has its own.
  const saveSpecies = useFieldSave(catchRecord, 'species');
  const saveLength = useFieldSave(catchRecord, 'lengthIn');
  const saveDisposition = useFieldSave(catchRecord, 'disposition');
  const savePersonalBest = useFieldSave(catchRecord, 'isPersonalBest');
  const camera = useAction('Couldn’t add the photo', () => addCameraPhoto(store, catchRecord));
  const restore = useAction('Couldn’t restore the catch', (restoreCatch: () => Promise<void>) =>
    restoreCatch(),
  );
  const undo = useAction('Couldn’t undo', async () => {
    const message = 'Its photos are deleted too.';
    const hasPhoto = photoIds.length > 0 || camera.isPending;
    if (hasPhoto && !(await confirmDeletion(store.services.dialogs, species, message))) return;
    const restoreCatch = await deleteQuickCatch(store, catchRecord);
    const actions = [{ label: 'Restore', onPress: () => restore.runAction(restoreCatch) }];
    showToast({ message: `${species} removed`, actions: hasPhoto ? undefined : actions });
  });

  function selectLength(selectedLengthIn: number) {
    setIsMeasuring(false);
    void saveLength(selectedLengthIn);
  }

  if (isMeasuring) {
    return (
      <FloatingCard style={[cardStyle, styles.keypadCard]}>
        <LengthKeypad
          catchRecord={catchRecord}
          onSelect={selectLength}
          onClose={() => setIsMeasuring(false)}
        />
      </FloatingCard>
    );
  }
  return (
    <>
      {lengthIn !== undefined && (
        <FloatingCard style={[cardStyle, styles.row, styles.lengthCard]}>
          <FractionKeys lengthIn={lengthIn} onSelect={saveLength} />
          {(isPersonalBest || findExceededBest(catches, catchRecord, undefined, units)) && (
            <KeypadKey
              variant="words"
              icon="trophy"
              label={isPersonalBest ? 'Best' : 'Best?'}
              accessibilityLabel="Personal best"
              isSelected={isPersonalBest}
              selectedColor="personalBests"
              style={styles.bestKey}
              onPress={() => savePersonalBest(!isPersonalBest)}
            />
          )}
        </FloatingCard>
      )}
      <FloatingCard style={[cardStyle, styles.mainCard]}>
        <View style={styles.row}>
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.15} style={styles.title}>
            {title}
          </Text>
          <HeaderButton label="Undo" onPress={undo.runAction} />
          <IconButton
            icon="close"
            label="Close catch tray"
            color="secondaryText"
            onPress={() => setTrayCatchId(store, undefined)}
          />
        </View>
        <SpeciesKeys catchRecord={catchRecord} dayCatches={dayCatches} onSelect={saveSpecies} />
        <View style={[styles.row, styles.actions, { borderColor: colors.divider }]}>
          <KeypadKey
            variant="words"
            icon="ruler"
            label={lengthText || 'Length'}
            accessibilityLabel={joinText(['Add length', lengthText], ', ')}
            isSelected={lengthIn !== undefined}
            style={styles.action}
            onPress={() => setIsMeasuring(true)}
          />
          <KeypadKey
            variant="words"
            icon="camera"
            label="Photo"
            count={photoIds.length}
            isSelected={photoIds.length > 0}
            style={styles.action}
            onPress={camera.runAction}
          />
          <KeypadKey
            variant="words"
            icon={isKept ? 'check-circle' : 'circle-outline'}
            label="Kept"
            isSelected={isKept}
            style={styles.action}
            onPress={() => saveDisposition(isKept ? undefined : 'kept')}
          />
          <KeypadKey
            variant="words"
            icon="pencil"
            label="Edit"
            style={styles.action}
            onPress={() => openCatch(catchRecord)}
          />
        </View>
      </FloatingCard>
    </>
  );
}

/** Returns the catch of the open tray. */
export function useTrayCatch(): Catch | undefined {
  const { catchId } = useSnapshot(getTrayState(useAppStore()), { sync: true });
  return useRecord('catches', catchId);
}

/** Completes the latest quick catch. Each key saves at once. */
export function CatchTray({ catchRecord }: { catchRecord: Catch }) {
  return (
    <View style={styles.tray}>
      <TrayContent key={catchRecord.id} catchRecord={catchRecord} />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: 6, pointerEvents: 'box-none' },
  card: { padding: 4, borderRadius: 18 },
  // Leaves the map's right column of buttons uncovered.
  mainCard: { marginRight: MIN_TARGET_SIZE + 8 },
  // Also covers the badge of the quick catch button.
  keypadCard: { marginHorizontal: -6 },
  lengthCard: { alignSelf: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: 8 },
  species: { flexGrow: 1 },
  speciesColumn: { flexGrow: 1, width: 84 },
  actions: { marginTop: 3, paddingTop: 3, borderTopWidth: StyleSheet.hairlineWidth },
  action: { flex: 1, minHeight: 54 },
  bestKey: { width: 56 },
});
