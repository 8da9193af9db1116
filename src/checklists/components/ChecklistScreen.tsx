import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Checklist, ChecklistItem } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { useRecord, useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Button, IconButton } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useToday } from '@/ui/hooks/useNow';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { ProgressBar } from '@/ui/ProgressBar';
import { FormBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { moveItem, resetChecklist, setItemsChecked } from '../checklistActions';
import { calculateProgress, listSortedItems } from '../checklistContents';
import { ReorderableList } from '../reordering/ReorderableList';
import { useScrollControl } from '../reordering/useRowDrag';
import { AddItemRow, CheckableItemRow, EditableItemRow } from './ItemRows';

const SAFETY_FOOTER =
  'Tap Edit to give flares and extinguishers an expiry date. This list is a reminder, not proof of compliance: the rules depend on your boat and your state.';

type ProgressProps = { checklistId: string; items: readonly ChecklistItem[] };

/** Undo replaces the Reset button. A toast would cover the first item, which is checked next. */
function ChecklistProgress({ checklistId, items }: ProgressProps) {
  const store = useAppStore();
  const { checkedCount, fraction, label } = calculateProgress(items);
  const [resetIds, setResetIds] = useState<string[] | null>(null);
  if (resetIds && checkedCount > 0) setResetIds(null);

  const undo = useAction('Couldn’t undo the reset', (ids: string[]) =>
    setItemsChecked(store, ids, true),
  );
  const reset = useAction('Couldn’t reset the checklist', async () => {
    setResetIds(await resetChecklist(store, checklistId));
  });

  return (
    <View style={styles.progressRow}>
      <View style={styles.progress}>
        <Text variant="caption">{label}</Text>
        <ProgressBar fraction={fraction} label="Progress" color="checklists" />
      </View>
      {resetIds ? (
        <Button variant="plain" label="Undo Reset" onPress={() => undo.runAction(resetIds)} />
      ) : (
        <Button
          variant="plain"
          label="Reset"
          isDisabled={checkedCount === 0}
          onPress={reset.runAction}
        />
      )}
    </View>
  );
}

type SheetProps = { checklist: Checklist; isDeleted: boolean };

function ChecklistSheet({ checklist: { id, kind, title }, isDeleted }: SheetProps) {
  const store = useAppStore();
  const today = useToday();
  const allItems = useRecords('checklistItems');
  const items = useMemo(() => listSortedItems(allItems, id), [allItems, id]);
  const [isEditing, setIsEditing] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const scrollControl = useScrollControl();
  const move = useAction('Couldn’t move the item', (item: ChecklistItem, toIndex: number) =>
    moveItem(store, item, toIndex),
  );

  const toolbar = (
    <View style={styles.toolbar}>
      {isEditing ? (
        <Text variant="caption" style={styles.hint}>
          Tap an item to reword it or set an expiry date. Drag its handle to move it.
        </Text>
      ) : (
        <ChecklistProgress checklistId={id} items={items} />
      )}
      <IconButton icon="plus" label="Add an item" onPress={() => inputRef.current?.focus()} />
    </View>
  );

  return (
    <Sheet
      title={title}
      left={
        <HeaderButton
          label={isEditing ? 'Done' : 'Edit'}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
      toolbar={toolbar}
    >
      <FormBody {...scrollControl.bodyProps}>
        {isDeleted && <Banner severity="warning" message="This checklist was deleted." />}
        <Section footer={kind === 'safety' && !isEditing ? SAFETY_FOOTER : undefined}>
          {isEditing && items.length > 0 ? (
            <ReorderableList
              items={items}
              scrollControl={scrollControl}
              onMove={move.runAction}
              renderItem={(item) => <EditableItemRow item={item} today={today} />}
            />
          ) : (
            items.map((item) => <CheckableItemRow key={item.id} item={item} today={today} />)
          )}
          <AddItemRow
            checklistId={id}
            inputRef={inputRef}
            onInputMove={scrollControl.revealFocusedInput}
          />
        </Section>
        {isEditing && (
          <Button
            variant="secondary"
            label="Rename or Delete Checklist"
            onPress={() => router.navigate(`/checklists/edit?id=${id}`)}
          />
        )}
      </FormBody>
    </Sheet>
  );
}

export function ChecklistScreen({ id }: { id: string }) {
  const liveChecklist = useRecord('checklists', id);
  const checklist = useRetainedValue(liveChecklist);
  return checklist ? (
    <ChecklistSheet checklist={checklist} isDeleted={!liveChecklist} />
  ) : (
    <MissingRecord recordType="checklist" />
  );
}

const styles = StyleSheet.create({
  progressRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  progress: { flex: 1, gap: 6 },
  toolbar: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  hint: { flex: 1 },
});
