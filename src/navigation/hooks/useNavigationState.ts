import { useSnapshot } from 'valtio';
import type { Position } from '@domain/geo';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { calculateDriftStart, type Drift } from '../drift';
import { getMotionState, getNavigationState, type Destination } from '../navigationState';

/** `line` leads from where the next drift should start to the mark that it then crosses. */
type DriftPlan = { drift: Drift; line?: [start: Position, mark: Position] };

function useNavigationState() {
  return useSnapshot(getNavigationState(useAppStore()));
}

/** A spot's present name and position override those that it had when Go To started. */
export function useDestination(): Destination | null {
  const { destination } = useNavigationState();
  const spot = useRecord('spots', destination?.spotId);
  if (!destination || !spot) return destination;
  return { ...destination, name: spot.name, lat: spot.lat, lon: spot.lon };
}

/** The mark is the destination or, if that is not nearby, the spot that Mark saved last. */
export function useDriftPlan(): DriftPlan | null {
  const { drift, lastMarkId } = useNavigationState();
  const destination = useDestination();
  const lastMark = useRecord('spots', lastMarkId);
  // A second target would distract from a person in the water.
  if (!drift || destination?.manOverboardAt !== undefined) return null;
  for (const mark of [destination, lastMark]) {
    const start = mark && calculateDriftStart(drift, mark);
    if (start) return { drift, line: [start, mark] };
  }
  return drift.isActive ? { drift } : null;
}

/** True if the boat has recently moved while the map followed it or Go To was running. */
export function useIsBoatMoving(): boolean {
  return useSnapshot(getMotionState(useAppStore())).isBoatMoving;
}
