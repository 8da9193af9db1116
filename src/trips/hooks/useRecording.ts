import { useSnapshot } from 'valtio';
import type { TimedPosition } from '@domain/geo';
import type { Trip } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { useStoreValue } from '@/store/useStoreValue';
import { findRecordedTrip, getRecordingState } from '../recording/recordingState';

const NO_POINTS: readonly TimedPosition[] = [];

/** Returns the active trip that this device records. */
export function useRecordedTrip(): Trip | undefined {
  return useStoreValue('trips', findRecordedTrip);
}

export function useRecordingState() {
  return useSnapshot(getRecordingState(useAppStore()));
}

export function useRecordedPoints(): readonly TimedPosition[] {
  const trip = useRecordedTrip();
  const { liveTrack } = useRecordingState();
  return liveTrack && liveTrack.tripId === trip?.id ? liveTrack.points : NO_POINTS;
}
