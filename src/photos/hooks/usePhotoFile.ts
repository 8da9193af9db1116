import { useEffect, useReducer, useState } from 'react';
import { subscribeToEvent } from '@/store/events';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { loadPhoto, type PhotoFile } from '../loadPhoto';

const LOADING_FILE: PhotoFile = { status: 'loading' };

/** Loads a photo, and tries again when its upload is announced or the phone reconnects. */
export function usePhotoFile(photoId: string): { file: PhotoFile; retryLoad(): void } {
  const store = useAppStore();
  const remoteHandle = useRecord('photos', photoId)?.remoteHandle;
  const [retryCount, retryLoad] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ requestKey: string; file: PhotoFile }>();
  // A list reuses a row for another photo, whose result must not be shown.
  const requestKey = `${photoId}/${retryCount}`;
  const file = result?.requestKey === requestKey ? result.file : LOADING_FILE;

  useEffect(() => {
    const controller = new AbortController();
    void loadPhoto(store, photoId, controller.signal).then((loadedFile) => {
      if (!controller.signal.aborted) setResult({ requestKey, file: loadedFile });
    });
    return () => controller.abort();
  }, [store, photoId, remoteHandle, requestKey]);

  useEffect(() => {
    if (file.status !== 'offline') return;
    return subscribeToEvent(store, 'reconnect', retryLoad);
  }, [store, file.status]);

  return { file, retryLoad };
}
