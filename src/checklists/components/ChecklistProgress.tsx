import { StyleSheet, View } from 'react-native';
import type { ChecklistItem } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/toast/ToastProvider';
import { calculateProgress } from '../checklistSummaries';
import { resetChecklist, setItemsChecked } from '../itemActions';

type Props = { checklistId: string; items: readonly ChecklistItem[] };

export function ChecklistProgress({ checklistId, items }: Props) {
  const store = useAppStore();
  const showToast = useToast();
  const { checkedCount, fraction, label } = calculateProgress(items);

  const undo = useAction('Couldn’t undo the reset', (ids: string[]) =>
    setItemsChecked(store, ids, true),
  );
  const reset = useAction('Couldn’t reset the checklist', async () => {
    const uncheckedIds = await resetChecklist(store, checklistId);
    showToast({
      message: 'Checklist reset',
      actions: [{ label: 'Undo', onPress: () => undo.run(uncheckedIds) }],
    });
  });

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="caption">{label}</Text>
        <ProgressBar fraction={fraction} label="Progress" color="checklists" />
      </View>
      <Button variant="plain" label="Reset" isDisabled={checkedCount === 0} onPress={reset.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  progress: { flex: 1, gap: 6 },
});
