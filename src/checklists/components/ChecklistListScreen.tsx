import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '@domain/time/localDates';
import { countByExpiryStatus } from '@/reminders/expiry';
import { ExpiryBadge } from '@/reminders/ExpiryBadge';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { IconButton } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useToday } from '@/ui/hooks/useNow';
import { NoRecords, RecordList } from '@/ui/List';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { LoadingState } from '@/ui/States';
import { addDefaultChecklists } from '../checklistActions';
import {
  calculateProgress,
  listChecklistSummaries,
  type ChecklistSummary,
} from '../checklistContents';

const KIND_ICONS = { safety: 'lifebuoy', sandbar: 'beach', custom: 'format-list-checks' } as const;

/**
 * Adds the templates on mount, and returns true while it does. Adding them here, not at sign-in,
 * gives a new phone time to pull the account's own versions first.
 */
export function useDefaultChecklists(): boolean {
  const store = useAppStore();
  const addition = useAction('Couldn’t add the built-in checklists', () =>
    addDefaultChecklists(store),
  );
  const addDefaults = useEffectEvent(addition.runAction);

  useEffect(() => {
    void addDefaults();
  }, []);

  return addition.isPending;
}

function openNewChecklist() {
  router.navigate('/checklists/edit');
}

export function ChecklistRow({ checklist, items, today }: ChecklistSummary & { today: LocalDate }) {
  const { checkedCount, fraction, label } = calculateProgress(items);
  const { expired, expiring } = countByExpiryStatus(items, today);
  return (
    <Row
      icon={KIND_ICONS[checklist.kind]}
      iconColor="checklists"
      title={checklist.title}
      subtitle={label}
      hasChevron
      onPress={() => router.navigate(`/checklists/detail?id=${checklist.id}`)}
      onLongPress={() => router.navigate(`/checklists/edit?id=${checklist.id}`)}
    >
      {checkedCount > 0 && (
        <View style={styles.detail}>
          <ProgressBar fraction={fraction} label="Progress" color="checklists" />
        </View>
      )}
      {expired + expiring > 0 && (
        <View style={[styles.detail, styles.badges]}>
          {expired > 0 && <ExpiryBadge status="expired" label={`${expired} expired`} />}
          {expiring > 0 && <ExpiryBadge status="expiring" label={`${expiring} expiring soon`} />}
        </View>
      )}
    </Row>
  );
}

function NoChecklists() {
  return (
    <NoRecords
      collection="checklists"
      icon={KIND_ICONS.custom}
      color="checklists"
      title="No checklists"
      message="Write your own, or start from the Safety or Sandbar list."
      action={{ label: 'New Checklist', onPress: openNewChecklist }}
    />
  );
}

export function ChecklistListScreen() {
  const isAddingDefaults = useDefaultChecklists();
  const today = useToday();
  const checklists = useRecords('checklists');
  const items = useRecords('checklistItems');
  const summaries = listChecklistSummaries(checklists, items);

  return (
    <Sheet
      title="Checklists"
      left={<IconButton icon="plus" label="Add checklist" onPress={openNewChecklist} />}
    >
      <RecordList
        data={summaries}
        keyExtractor={({ checklist }) => checklist.id}
        renderItem={({ item: summary }) => <ChecklistRow {...summary} today={today} />}
        ListEmptyComponent={isAddingDefaults ? <LoadingState /> : <NoChecklists />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: 4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
