import { proxy, useSnapshot } from 'valtio';
import type { AppStore } from '@/store/appStore';
import { defineSessionState } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import { useCorrectedNow } from '@/ui/hooks/useNow';

/** The slider's position. With neither value, it follows the present. */
export type SelectedTime = {
  selectedTimeMs: number | null;
  /** The UTC day of an earlier image. */
  imageDate: string | null;
};

type LayerState = SelectedTime & {
  /** The ranges that the user has set, by layer name. */
  customRanges: Record<string, ValueRange | undefined>;
  hasDrawingFailed: boolean;
};

export const PRESENT_TIME: SelectedTime = { selectedTimeMs: null, imageDate: null };

/** A valtio proxy. It is not persisted: an old time or range would mislead at the next launch. */
export const getLayerState = defineSessionState(() =>
  proxy<LayerState>({ ...PRESENT_TIME, customRanges: {}, hasDrawingFailed: false }),
);

export function updateLayerState(store: AppStore, patch: Partial<LayerState>): void {
  Object.assign(getLayerState(store), patch);
}

/** With no `range`, the layer returns to its default range. */
export function setCustomRange(store: AppStore, layerName: string, range?: ValueRange): void {
  getLayerState(store).customRanges[layerName] = range;
}

/** Returns the time on the slider, which is never in the past. */
export function useSelectedTimeMs(): number {
  const nowMs = useCorrectedNow();
  const { selectedTimeMs } = useSnapshot(getLayerState(useAppStore()));
  return Math.max(selectedTimeMs ?? nowMs, nowMs);
}
