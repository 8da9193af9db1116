import { useEffect, useState } from 'react';
import { combineSubscriptions } from '@/store/backgroundTask';
import { subscribeToEvent, type StoreEvent } from '@/store/events';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { loadPhoto, type PhotoFile } from '../loadPhoto';
import type { PhotoVariant } from '../photoPaths';

const LOADING_FILE: PhotoFile = { status: 'loading' };
const ABSENT_FILE: PhotoFile = { status: 'absent' };

const RETRY_EVENTS: Record<PhotoFile['status'], StoreEvent[]> = {
  loading: ['reconnect'],
  failed: ['reconnect', 'foreground'],
  absent: [],
  ready: [],
};

/** Loads a photo, and tries again when its upload is announced and at each of `RETRY_EVENTS`. */
export function usePhotoFile(
  photoId: string | undefined,
  variant: PhotoVariant,
): { file: PhotoFile; retryLoad(): void } {
  const store = useAppStore();
  const remoteHandle = useRecord('photos', photoId)?.remoteHandle;
  // Replaced by a new object for each retry.
  const [attempt, setAttempt] = useState({ isManual: false });
  const [result, setResult] = useState<{ photoId: string; attempt: object; file: PhotoFile }>();
  // A list reuses a row for another photo, whose result must not be shown.
  const isCurrent = result?.attempt === attempt && result.photoId === photoId;
  const initialFile = photoId === undefined ? ABSENT_FILE : LOADING_FILE;
  const file = isCurrent ? result.file : initialFile;

  useEffect(() => {
    if (photoId === undefined) return;
    const controller = new AbortController();
    const { signal } = controller;
    void loadPhoto(store, photoId, { ...attempt, variant, signal }).then((loadedFile) => {
      if (!signal.aborted) setResult({ photoId, attempt, file: loadedFile });
    });
    return () => controller.abort();
  }, [store, photoId, variant, remoteHandle, attempt]);

  useEffect(() => {
    const retryAutomatically = () => setAttempt({ isManual: false });
    return combineSubscriptions(
      RETRY_EVENTS[file.status].map((event) => subscribeToEvent(store, event, retryAutomatically)),
    );
  }, [store, file.status]);

  return { file, retryLoad: () => setAttempt({ isManual: true }) };
}
