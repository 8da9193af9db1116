import { router } from 'expo-router';
import { joinText } from '@domain/text/joinText';
import { formatCount, formatNumber } from '@domain/text/numberText';
import { focusPositions } from '@/map/camera';
import { getHomeCamera } from '@/map/homeCamera';
import { listAddedIds } from '@/store/additions';
import { getRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useStoreValue } from '@/store/useStoreValue';
import { Button, type ButtonAction } from '@/ui/Button';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { ScrollBody } from '@/ui/ScrollBody';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import type { LastImport } from '../importing/importActions';
import {
  formatItemCounts,
  IMPORTED_COLLECTIONS,
  sumItemCounts,
  type ImportedCollection,
} from '../importing/importItems';

function useAddedCount(collection: ImportedCollection, actionId: string): number {
  return useStoreValue(collection, (store) => listAddedIds(store, collection, actionId).length);
}

/** Counts what the store holds, which is only part of the plan after a stop or a failure. */
export function useImportSummary({ actionId, plannedCounts, status }: LastImport) {
  const savedCounts = {
    catches: useAddedCount('catches', actionId),
    spots: useAddedCount('spots', actionId),
    trips: useAddedCount('trips', actionId),
  };
  const isUnfinished = status === 'saving' || status === 'stopped';
  const countText = isUnfinished
    ? `${formatNumber(sumItemCounts(savedCounts))} of ${formatItemCounts(plannedCounts)}`
    : formatItemCounts(savedCounts);
  return {
    savedCounts,
    isUnfinished,
    title: countText ? `${countText} imported` : 'Nothing left to undo',
  };
}

function formatSkippedCounts({ duplicateCount, problemCount }: LastImport): string {
  const countText = joinText(
    [
      duplicateCount > 0 && formatCount(duplicateCount, 'duplicate'),
      problemCount > 0 && `${formatNumber(problemCount)} with a problem`,
    ],
    ' and ',
  );
  return countText ? `Skipped ${countText}.` : 'There were no duplicates or problems.';
}

type Props = {
  lastImport: LastImport;
  onResume(): void;
  onUndo(countText: string): void;
  onDone(): void;
};

export function ImportResult({ lastImport, onResume, onUndo, onDone }: Props) {
  const store = useAppStore();
  const { savedCounts, isUnfinished, title } = useImportSummary(lastImport);
  useAnnouncement(title);

  function listAddedRecords<Name extends ImportedCollection>(collection: Name) {
    return listAddedIds(store, collection, lastImport.actionId)
      .map((id) => getRecord(store, collection, id))
      .filter((record) => record !== undefined);
  }

  function showSpotsOnMap() {
    focusPositions(getHomeCamera(store), listAddedRecords('spots'));
    router.dismissTo('/');
  }

  const viewActions: Record<ImportedCollection, ButtonAction> = {
    catches: { label: 'Show Catch Log', onPress: () => router.replace('/catches') },
    spots: { label: 'Show on Map', onPress: showSpotsOnMap },
    trips: {
      label: 'Show Trips',
      onPress: () => router.replace(`/trips?boatId=${listAddedRecords('trips')[0]?.boatId}`),
    },
  };
  const savedCollection = IMPORTED_COLLECTIONS.find((collection) => savedCounts[collection] > 0);

  return (
    <Sheet
      title="Import"
      subtitle={lastImport.fileName}
      right={<HeaderButton label="Done" onPress={onDone} />}
      onClose={onDone}
    >
      <ScrollBody>
        {isUnfinished ? (
          <EmptyState
            icon="pause"
            color="warning"
            title={title}
            message="Continue now or later. Nothing is added twice."
            action={{ label: 'Import the Rest', onPress: onResume }}
          />
        ) : (
          <EmptyState
            icon="check"
            color="success"
            title={title}
            message={formatSkippedCounts(lastImport)}
            action={savedCollection && viewActions[savedCollection]}
          />
        )}
        {savedCollection && (
          <Button
            label="Undo Import"
            variant="plain"
            onPress={() => onUndo(formatItemCounts(savedCounts))}
          />
        )}
      </ScrollBody>
    </Sheet>
  );
}
