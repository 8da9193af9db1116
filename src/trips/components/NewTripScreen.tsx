import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { HOUR_MS } from '@domain/durations';
import type { Boat } from '@domain/records/collections';
import { useEngineHours } from '@/boats/hooks/useEngineHours';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Editor } from '@/ui/forms/Editor';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { useTripEditor } from '../hooks/useTripEditor';
import { createManualTrip } from '../tripActions';
import type { TripValues } from '../tripForm';
import { TripFields } from './TripFields';

const DEFAULT_DURATION_MS = 4 * HOUR_MS;

/** Moves `endAt` with `startAt` until the user sets it, so a backdated trip does not end today. */
function useDefaultEndTime(editor: EditorState<TripValues>, nowMs: number): void {
  const startAt = useFieldValue(editor, 'startAt');
  const endAt = useFieldValue(editor, 'endAt');
  const defaultEndAtRef = useRef(endAt);

  const moveEndTime = useEffectEvent((startMs: number) => {
    if (endAt !== defaultEndAtRef.current) return;
    defaultEndAtRef.current = Math.min(startMs + DEFAULT_DURATION_MS, nowMs);
    editor.setValue('endAt', defaultEndAtRef.current);
  });

  useEffect(() => {
    if (startAt !== undefined) moveEndTime(startAt);
  }, [startAt]);
}

function NewTripEditor({ boat }: { boat: Boat }) {
  const store = useAppStore();
  const [nowMs] = useState(() => store.services.clock.getTimeMs());
  const { editor, otherTrips } = useTripEditor({
    boatId: boat.id,
    startAt: nowMs - DEFAULT_DURATION_MS,
    endAt: nowMs,
    startHours: useEngineHours(boat),
  });
  useDefaultEndTime(editor, nowMs);

  return (
    <Editor
      editor={editor}
      title="New Trip"
      subtitle={boat.name}
      onSave={(values) => createManualTrip(store, boat.id, values)}
    >
      <TripFields editor={editor} otherTrips={otherTrips} />
    </Editor>
  );
}

export function NewTripScreen({ boatId }: { boatId: string }) {
  const boat = useRetainedValue(useRecord('boats', boatId));
  return boat ? <NewTripEditor boat={boat} /> : <MissingRecord recordType="boat" />;
}
