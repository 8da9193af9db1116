import { useWindowDimensions, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useAppStore } from '@/store/StoreContext';
import { getSheetState } from '../sheetOffset';

// A taller sheet dims the map, so the controls stay behind it.
const MAX_HEIGHT_FRACTION = 0.5;

/** Returns the height that the open sheet covers above the bottom safe-area inset. */
export function useSheetInset(): number {
  const { heightFraction } = useSnapshot(getSheetState(useAppStore()));
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const maxSheetHeight = height - insets.top - insets.bottom;
  return Math.min(heightFraction, MAX_HEIGHT_FRACTION) * maxSheetHeight;
}

/** Raises controls that rest on the bottom safe-area inset by the height of the open sheet. */
export function AboveSheet({ style, ...viewProps }: ViewProps) {
  const offset = useSheetInset();
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: withTiming(-offset) }] }),
    [offset],
  );

  return <Animated.View {...viewProps} pointerEvents="box-none" style={[style, offsetStyle]} />;
}
