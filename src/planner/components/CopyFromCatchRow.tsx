import { useState } from 'react';
import type { Catch } from '@domain/records/collections';
import { createSpotFinder } from '@/catches/catchSpots';
import { getCatchConditions } from '@/catches/snapshots/snapshotLookup';
import { getRecords } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { COPIED_FIELD_NAMES, formatCatchConditions, mergeCatchIntoPlan } from '../copyFromCatch';
import type { PlanValues } from '../planForm';
import { CatchPicker } from './CatchPicker';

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
    const spotId = createSpotFinder(getRecords(store, 'spots'))(catchRecord)?.id;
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
