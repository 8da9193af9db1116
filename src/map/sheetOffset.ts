import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { proxy, useSnapshot } from 'valtio';
import type { AppStore } from '@/store/appStore';
import { defineSessionState } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import { getScreenOptions } from '@/ui/navigation/presentation';

// A taller sheet dims the map, so the controls stay behind it.
const MAX_HEIGHT_FRACTION = 0.5;

/** A valtio proxy with the detent of the focused sheet, or 0 when the focus is not on a sheet. */
export const getSheetState = defineSessionState(() => proxy({ heightFraction: 0 }));

const getDetentIndexesByRouteKey = defineSessionState(() => new Map<string, number>());

/** True for a full-screen page and for an editor, which leave none of the map visible. */
export function doesRouteCoverMap({ name }: { name: string }): boolean {
  const { presentation } = getScreenOptions(name);
  return presentation !== undefined && presentation !== 'formSheet';
}

/** Returns the Stack's `screenListeners` for `route`, which keep `getSheetState` current. */
export function createSheetListeners(store: AppStore, route: { key: string; name: string }) {
  const detentIndexes = getDetentIndexesByRouteKey(store);

  function publishDetent() {
    const { sheetAllowedDetents, sheetInitialDetentIndex = 0 } = getScreenOptions(route.name);
    const detents = Array.isArray(sheetAllowedDetents) ? sheetAllowedDetents : [];
    const index = detentIndexes.get(route.key) ?? sheetInitialDetentIndex;
    getSheetState(store).heightFraction = detents.at(index === 'last' ? -1 : index) ?? 0;
  }

  return {
    focus: publishDetent,
    sheetDetentChange({ data }: { data: { index: number } }) {
      detentIndexes.set(route.key, data.index);
      publishDetent();
    },
  };
}

/** Returns the height that the open sheet covers above the bottom safe-area inset. */
export function useSheetInset(): number {
  const { heightFraction } = useSnapshot(getSheetState(useAppStore()));
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const maxSheetHeight = height - insets.top - insets.bottom;
  return Math.min(heightFraction, MAX_HEIGHT_FRACTION) * maxSheetHeight;
}
