import { useSnapshot } from 'valtio';
import { useAppStore } from '@/store/StoreContext';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { getLayerState } from '../layerState';

/** Returns the time on the slider, which is never in the past. */
export function useSelectedTimeMs(): number {
  const nowMs = useCorrectedNow();
  const { selectedTimeMs } = useSnapshot(getLayerState(useAppStore()));
  return Math.max(selectedTimeMs ?? nowMs, nowMs);
}
