import { proxy } from 'valtio';
import type { AppStore } from '@/store/appStore';
import { defineSessionState } from '@/store/sessionScope';
import type { ValueRange } from '@/ui/charts/chartGeometry';

type LayerState = {
  /** Null follows the present. */
  selectedTimeMs: number | null;
  /** Null fits the range to the visible water. */
  customSstRangeF: ValueRange | null;
  hasDrawingFailed: boolean;
};

/** A valtio proxy. It is not persisted: an old time or range would mislead at the next launch. */
export const getLayerState = defineSessionState(() =>
  proxy<LayerState>({ selectedTimeMs: null, customSstRangeF: null, hasDrawingFailed: false }),
);

export function updateLayerState(store: AppStore, patch: Partial<LayerState>): void {
  Object.assign(getLayerState(store), patch);
}
