import { router } from 'expo-router';
import { memo, useRef, useState, type ReactNode, type RefObject } from 'react';
import {
  StyleSheet,
  View,
  type PressableProps,
  type TextInput as NativeTextInput,
} from 'react-native';
import { MAX_ITEM_TEXT_LENGTH } from '@domain/records/checklists';
import type { ChecklistItem } from '@domain/records/collections';
import type { LocalDate } from '@domain/time/localDates';
import { ExpiryLabel } from '@/reminders/ExpiryBadge';
import { restoreRecords } from '@/store/additions';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { Button, IconButton } from '@/ui/Button';
import { useExitGuard } from '@/ui/forms/useExitGuard';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { TextInput } from '@/ui/TextInput';
import { SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import { addItem, setItemsChecked } from '../checklistActions';

type Props = { item: ChecklistItem; today: LocalDate };

function openItemEditor({ id }: ChecklistItem) {
  router.navigate(`/checklists/item?id=${id}`);
}

function PressableItem({
  item,
  today,
  icon,
  ...pressableProps
}: Props & PressableProps & { icon?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [
        styles.item,
        !!icon && styles.inset,
        pressed && { backgroundColor: colors.pressed },
      ]}
    >
      {icon}
      <View style={styles.texts}>
        <Text color={item.checked ? 'secondaryText' : 'text'}>{item.text}</Text>
        {!!item.expiresOn && <ExpiryLabel expiresOn={item.expiresOn} today={today} />}
      </View>
    </Pressable>
  );
}

export const CheckableItemRow = memo(function CheckableItemRow({ item, today }: Props) {
  const store = useAppStore();
  const playHaptic = useHaptics();
  const toggle = useAction('Couldn’t save the check', () => {
    playHaptic('selection');
    return setItemsChecked(store, [item.id], !item.checked);
  });

  return (
    <View style={styles.row}>
      <PressableItem
        item={item}
        today={today}
        role="checkbox"
        aria-checked={item.checked}
        icon={
          item.checked ? (
            <Icon name="check-circle" size={28} color="checklists" />
          ) : (
            <Icon name="circle-outline" size={28} color="tertiaryText" />
          )
        }
        onPress={() => toggle.runAction()}
        onLongPress={() => openItemEditor(item)}
      />
    </View>
  );
});

export function EditableItemRow({ item, today }: Props) {
  const store = useAppStore();
  const showToast = useToast();
  const restoration = useAction('Couldn’t restore the item', () =>
    restoreRecords(store, 'checklistItems', [item]),
  );
  const deletion = useAction('Couldn’t delete the item', async () => {
    await deleteRecord(store, 'checklistItems', item.id);
    showToast({
      message: 'Item deleted',
      actions: [{ label: 'Undo', onPress: restoration.runAction }],
    });
  });

  return (
    <View style={[styles.row, styles.editableRow]}>
      <IconButton
        icon="minus-circle"
        color="danger"
        label={`Delete ${item.text}`}
        onPress={deletion.runAction}
      />
      <PressableItem item={item} today={today} role="button" onPress={() => openItemEditor(item)} />
    </View>
  );
}

type AddItemRowProps = {
  checklistId: string;
  inputRef: RefObject<NativeTextInput | null>;
  /** Called when an added item pushes the focused input down, possibly under the keyboard. */
  onInputMove(): void;
};

export function AddItemRow({ checklistId, inputRef, onInputMove }: AddItemRowProps) {
  const store = useAppStore();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const isFinishedRef = useRef(false);
  useExitGuard({ hasUnsavedChanges: hasText, isWriting: false, isFinishedRef });

  const addition = useAction('Couldn’t add the item', async () => {
    if (!hasText) return;
    await addItem(store, checklistId, text);
    // Keeps whatever was typed for the next item during the save.
    setText((currentText) => currentText.replace(text, ''));
  });

  return (
    <View style={styles.addRow} onLayout={() => inputRef.current?.isFocused() && onInputMove()}>
      <Icon name="plus" size={28} color="tertiaryText" />
      <TextInput
        ref={inputRef}
        aria-label="New item"
        placeholder="New item"
        value={text}
        maxLength={MAX_ITEM_TEXT_LENGTH}
        returnKeyType="done"
        // The keyboard stays open for the next item, and closes on an empty one.
        submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
        onChangeText={setText}
        onSubmitEditing={() => addition.runAction()}
        style={styles.input}
      />
      {hasText && <Button variant="plain" label="Add" onPress={addition.runAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  editableRow: { paddingLeft: 8, gap: 4 },
  item: {
    flex: 1,
    minHeight: 52,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  inset: { paddingHorizontal: SCREEN_MARGIN },
  texts: { flex: 1, gap: 4 },
  addRow: {
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  input: { flex: 1 },
});
