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
import { FormBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { moveItem } from '../itemActions';
import { listSortedItems } from '../itemOrder';
import { ReorderableList } from '../reordering/ReorderableList';
import { useScrollControl } from '../reordering/useScrollControl';
import { AddItemRow } from './AddItemRow';
import { ChecklistProgress } from './ChecklistProgress';
import { CheckableItemRow, EditableItemRow } from './ItemRows';

const SAFETY_FOOTER =
  'Tap Edit to give flares and extinguishers an expiry date. This list is a reminder, not proof of compliance: the rules depend on your boat and your state.';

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
  toolbar: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  hint: { flex: 1 },
});
