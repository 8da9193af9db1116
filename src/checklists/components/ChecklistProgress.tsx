import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistItem } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { calculateProgress } from '../checklistSummaries';
import { resetChecklist, setItemsChecked } from '../itemActions';

type Props = { checklistId: string; items: readonly ChecklistItem[] };

/** Undo replaces the Reset button. A toast would cover the first item, which is checked next. */
export function ChecklistProgress({ checklistId, items }: Props) {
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
    <View style={styles.row}>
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

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  progress: { flex: 1, gap: 6 },
});
