import { useState } from 'react';
import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatDate } from '@domain/time/timeText';
import { findLocationSpot } from '@/catches/catchSpots';
import { formatCatchSize } from '@/catches/catchText';
import { getCatchDate, sortNewestFirst } from '@/catches/catchTimes';
import { CatchFilterBar, NoCatches, useFilteredCatches } from '@/catches/components/CatchFilters';
import { getCatchConditions } from '@/catches/snapshots/snapshotLookup';
import { getRecords } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useUnits } from '@/ui/hooks/useUnits';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { ModalSheet } from '@/ui/Sheet';
import {
  COPIED_FIELD_NAMES,
  formatCatchConditions,
  mergeCatchIntoPlan,
  type PlanValues,
} from '../planForm';

type Props = { onSelect(catchRecord: Catch): void; onClose(): void };

function CatchPicker({ onSelect, onClose }: Props) {
  const { units } = useUnits();
  const { matches, filter, setFilter, countText } = useFilteredCatches();
  const rows = sortNewestFirst(matches);
  return (
    <ModalSheet
      title="Copy from Catch"
      subtitle={countText}
      toolbar={<CatchFilterBar filter={filter} onChange={setFilter} />}
      onClose={onClose}
    >
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row
            icon="fish"
            iconColor="catches"
            title={item.species}
            subtitle={joinText(
              [joinText([item.bait, item.technique]), formatDate(getCatchDate(item))],
              '\n',
            )}
            value={formatCatchSize(item, units, '\n')}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={<NoCatches hasCatches onClear={() => setFilter({})} />}
      />
    </ModalSheet>
  );
}

export function CopyFromCatchRow({ editor }: { editor: EditorState<PlanValues> }) {
  const store = useAppStore();
  const { units } = useUnits();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentValues = {
    species: useFieldValue(editor, 'species'),
    spotId: useFieldValue(editor, 'spotId'),
    bait: useFieldValue(editor, 'bait'),
    technique: useFieldValue(editor, 'technique'),
    conditionsNote: useFieldValue(editor, 'conditionsNote'),
  };

  function copyCatch(catchRecord: Catch) {
    const snapshot = getCatchConditions(store, catchRecord);
    const conditionsText = formatCatchConditions(catchRecord, snapshot, units);
    const spotId = findLocationSpot(getRecords(store, 'spots'), catchRecord)?.id;
    const values = mergeCatchIntoPlan(currentValues, { ...catchRecord, spotId }, conditionsText);
    for (const name of COPIED_FIELD_NAMES) editor.setValue(name, values[name]);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Row
        icon="fish"
        iconColor="catches"
        title="Copy from catch"
        subtitle="Its bait, technique and conditions"
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <CatchPicker onSelect={copyCatch} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
