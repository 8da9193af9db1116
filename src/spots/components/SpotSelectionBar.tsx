import { useState } from 'react';
import type { Spot } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import type { AppStore } from '@/store/appStore';
import { getRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Button, ButtonRow } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { OptionPicker } from '@/ui/OptionPicker';
import { useDeleteSpots } from '../hooks/useDeleteSpot';
import { useUndoableSpotChange } from '../hooks/useUndoableSpotChange';
import { moveSpots, undoSpotMove } from '../spotActions';
import { listSpotGroups } from '../spotList';

/** Passed in by the route, because exporting is a higher layer than spots. */
export type SpotExporter = (store: AppStore, spots: readonly Spot[]) => Promise<void>;

type Props = {
  selectedSpots: readonly Spot[];
  exportSpots: SpotExporter;
  /** Called after a move or a delete. */
  onFinished(): void;
};

function getStoredGroup(store: AppStore, { id }: Spot): string | undefined {
  return getRecord(store, 'spots', id)?.group;
}

/** Names the group as it is stored, which can differ in case from what the user typed. */
function formatMoveSummary(store: AppStore, movedSpots: readonly Spot[]): string {
  const group = movedSpots.map((spot) => getStoredGroup(store, spot)).find(Boolean);
  const countText = formatCount(movedSpots.length, 'spot');
  return group ? `Moved ${countText} to ${group}` : `Ungrouped ${countText}`;
}

function GroupPicker(pickerProps: { onSelect(group: string | null): void; onClose(): void }) {
  const groups = listSpotGroups(useRecords('spots'));
  return (
    <OptionPicker<string | null>
      {...pickerProps}
      title="Move to Group"
      options={[...groups, null].map((group) => ({ value: group, label: group ?? 'No group' }))}
      createCustomValue={(text) => text}
    />
  );
}

export function SpotSelectionBar({ selectedSpots, exportSpots, onFinished }: Props) {
  const store = useAppStore();
  const changeSpots = useUndoableSpotChange();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const move = useAction('Couldn’t move the spots', async (group: string | null) => {
    const isComplete = await changeSpots({
      spots: selectedSpots,
      applyChange: () => moveSpots(store, selectedSpots, group ?? undefined),
      undoChange: undoSpotMove,
      isChanged: (spot) => getStoredGroup(store, spot) !== spot.group,
      formatSummary: (movedSpots) => formatMoveSummary(store, movedSpots),
    });
    if (isComplete) onFinished();
  });
  const share = useAction('Couldn’t export', () => exportSpots(store, selectedSpots));
  const deletion = useDeleteSpots(onFinished);
  const isDisabled = selectedSpots.length === 0;

  return (
    <>
      <ButtonRow>
        <Button
          label="Move"
          variant="secondary"
          isDisabled={isDisabled}
          isPending={move.isPending}
          onPress={() => setIsPickerOpen(true)}
        />
        <Button
          label="Export"
          variant="secondary"
          isDisabled={isDisabled}
          isPending={share.isPending}
          onPress={share.runAction}
        />
        <Button
          label="Delete"
          variant="destructive"
          isDisabled={isDisabled}
          isPending={deletion.isPending}
          onPress={() => deletion.runAction(selectedSpots)}
        />
      </ButtonRow>
      {isPickerOpen && (
        <GroupPicker onSelect={move.runAction} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
