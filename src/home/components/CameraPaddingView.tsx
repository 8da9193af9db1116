import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { setCameraPadding } from '@/map/camera';
import { getHomeCamera } from '@/map/homeCamera';
import { useDestination } from '@/navigation/navigationState';
import { useAppStore } from '@/store/StoreContext';
import { SCREEN_MARGIN } from '@/ui/theme';

/** The widest of the buttons along the sides of the map. */
export const QUICK_CATCH_BUTTON_SIZE = 64;

// How far a marker and its name extend from their position, in points.
const MARKER_EXTENTS = { top: 36, bottom: 22, side: 16 };
const DESTINATION_EXTENTS = { top: 74, bottom: 22, side: 56 };

type Props = ViewProps & {
  edge: 'top' | 'bottom';
  /** The view's distance from `edge` of the window. */
  offset: number;
};

/** A view over the Conditions Map that reports the part that it covers to the camera. */
export function CameraPaddingView({ edge, offset, style, ...viewProps }: Props) {
  const camera = getHomeCamera(useAppStore());
  const isSheetOpen = usePathname() !== '/';
  const extents = useDestination() ? DESTINATION_EXTENTS : MARKER_EXTENTS;
  const windowSize = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const edgeFraction = (offset + height + extents[edge]) / windowSize.height;
  const side = (SCREEN_MARGIN + QUICK_CATCH_BUTTON_SIZE + extents.side) / windowSize.width;

  useEffect(() => {
    if (!isSheetOpen) setCameraPadding(camera, { [edge]: edgeFraction, side });
  }, [camera, isSheetOpen, edge, edgeFraction, side]);

  return (
    <View
      {...viewProps}
      style={[styles.frame, style]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    />
  );
}

const styles = StyleSheet.create({
  // The frame of the catch tray extends over the map's buttons.
  frame: { pointerEvents: 'box-none' },
});
