import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import type { Trip } from '@domain/records/collections';
import { summarizeLiveTrack, type TrackSummary } from '@domain/tracks/liveTrack';
import { useAppStore } from '@/store/StoreContext';
import { useStoreValue } from '@/store/useStoreValue';
import { findRecordedTrip, getRecordingState } from '../recording/recordingState';

/** Returns the active trip that this device records. */
export function useRecordedTrip(): Trip | undefined {
  return useStoreValue('trips', findRecordedTrip);
}

export function useRecordingState() {
  return useSnapshot(getRecordingState(useAppStore()));
}

export function useRecordedTrack(): TrackSummary {
  const trip = useRecordedTrip();
  const { liveTrack } = useRecordingState();
  const points = liveTrack?.tripId === trip?.id ? liveTrack?.points : undefined;
  return useMemo(() => summarizeLiveTrack(points ?? []), [points]);
}
