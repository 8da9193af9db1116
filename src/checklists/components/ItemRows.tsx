import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { ChecklistItem } from '@domain/records/collections';
import type { LocalDate } from '@domain/time/localDates';
import { ExpiryLabel } from '@/reminders/ExpiryBadge';
import { restoreRecords } from '@/store/additions';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { IconButton } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import { setItemsChecked } from '../itemActions';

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
});
