import { useEffect, useEffectEvent, useState } from 'react';
import type { Position } from '@domain/geo';
import { requestUserFix, type FixFailure } from '@/map/userLocation';
import { useAppStore } from '@/store/StoreContext';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { createCatchLocation, type CatchValues } from '../catchActions';
import type { CatchLocation } from '../catchSpots';

export type GpsStatus = 'idle' | 'locating' | FixFailure;

export type LocationEditor = ReturnType<typeof useCatchLocation>;

function useEditorPosition(editor: EditorState<CatchValues>): Position | undefined {
  const lat = useFieldValue(editor, 'lat');
  const lon = useFieldValue(editor, 'lon');
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** Sets the location fields of `editor`. An editor that opens with none requests a fix. */
export function useCatchLocation(editor: EditorState<CatchValues>) {
  const store = useAppStore();
  const position = useEditorPosition(editor);
  const [gpsStatus, setGpsStatus] = useState<GpsStatus>(position ? 'idle' : 'locating');
  const [isPreset] = useState(position !== undefined);
  const [isEdited, setIsEdited] = useState(false);

  function applyLocation({ lat, lon, spotId }: CatchLocation) {
    setGpsStatus('idle');
    editor.setValue('lat', lat);
    editor.setValue('lon', lon);
    editor.setValue('spotId', spotId);
  }

  const applyFix = useEffectEvent((fix: Position) => {
    const location = createCatchLocation(store, fix);
    // The first fix is a default value: closing the editor after it discards nothing of the user's.
    if (!position) editor.setDefaultValues(location);
    applyLocation(location);
  });

  function setLocation(location: CatchLocation) {
    setIsEdited(true);
    applyLocation(location);
  }

  function requestFix() {
    setIsEdited(true);
    setGpsStatus('locating');
  }

  // Choosing another location changes `gpsStatus`, so a late fix does not replace the choice.
  useEffect(() => {
    if (gpsStatus !== 'locating') return;
    let isActive = true;
    requestUserFix(store)
      .catch((error) => {
        store.services.logger.logError('Request a fix for a catch', error);
        return { status: 'unavailable' } as const;
      })
      .then((result) => {
        if (!isActive) return;
        if (result.status === 'located') applyFix(result.fix);
        else setGpsStatus(result.status);
      });
    return () => {
      isActive = false;
    };
  }, [store, gpsStatus]);

  return { position, gpsStatus, isPreset, isEdited, setLocation, requestFix };
}
