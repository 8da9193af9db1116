import { router, usePathname } from 'expo-router';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CatchTray, useTrayCatch } from '@/catches/components/CatchTray';
import { QuickCatchButton } from '@/catches/components/QuickCatchButton';
import type { MapCamera } from '@/map/camera';
import { LocateButton, ZoomCapsule } from '@/map/components/MapControls';
import { MAP_FOOTER_HEIGHT, MapFooter } from '@/map/components/MapFooter';
import { useSheetInset } from '@/map/sheetOffset';
import { MarkButton } from '@/navigation/components/MarkButton';
import { FloatingButton } from '@/ui/Floating';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '@/ui/theme';
import { CrosshairReadout } from '../layers/CrosshairReadout';
import { LayerPanel } from '../layers/LayerPanel';
import { useLayerSelection } from '../layers/layerSelection';
import { CameraPaddingView, QUICK_CATCH_BUTTON_SIZE } from './CameraPaddingView';
import { MapSummary } from './MapSummary';

type Props = { camera: MapCamera; isUnderWay: boolean };

// Under way in a shorter window, a panel with a slider would leave no room for the boat.
const MIN_HEIGHTS_FOR_SLIDER = { withSummary: 740, withReadout: 840 };

/** Raises controls that rest on the bottom safe-area inset by the height of the open sheet. */
function AboveSheet({ style, ...viewProps }: ViewProps) {
  const offset = useSheetInset();
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: withTiming(-offset) }] }),
    [offset],
  );

  return <Animated.View {...viewProps} pointerEvents="box-none" style={[style, offsetStyle]} />;
}

function CrosshairButton() {
  const { selection, updateSelection } = useLayerSelection();
  const isOn = selection.showsCrosshair;
  return (
    <FloatingButton
      icon="eyedropper-variant"
      label={isOn ? 'Hide crosshair' : 'Show crosshair'}
      color={isOn ? 'action' : 'text'}
      isFilled={isOn}
      onPress={() => updateSelection({ showsCrosshair: !isOn })}
    />
  );
}

function LayersButton() {
  return <FloatingButton icon="layers" label="Layers" onPress={() => router.navigate('/layers')} />;
}

export function BottomControls({ camera, isUnderWay }: Props) {
  const insets = useSafeAreaInsets();
  // Above a sheet, the larger controls would cover the selected position and the top controls.
  const pathname = usePathname();
  const isSheetOpen = pathname !== '/';
  const showsPanel = !isSheetOpen || pathname === '/layers';
  const { height } = useWindowDimensions();
  // The instruments take the readout's usual position at the top.
  const showsReadout = useLayerSelection().selection.showsCrosshair && isUnderWay && !isSheetOpen;
  const minHeight = MIN_HEIGHTS_FOR_SLIDER[showsReadout ? 'withReadout' : 'withSummary'];
  const hasRoomForSlider = !isUnderWay || height >= minHeight;
  const trayCatch = useTrayCatch();
  const isTrayOpen = trayCatch !== undefined && !isSheetOpen;
  const bottom = insets.bottom + MAP_FOOTER_HEIGHT;

  return (
    <>
      <AboveSheet style={[styles.controls, { bottom }]}>
        <View style={styles.leftColumn}>
          {!isTrayOpen && (
            <>
              {isUnderWay && !isSheetOpen && <MarkButton labelPosition="below" />}
              {!isSheetOpen && <CrosshairButton />}
              <LayersButton />
            </>
          )}
        </View>
        {!isTrayOpen && (
          <CameraPaddingView edge="bottom" offset={bottom} style={styles.centerColumn}>
            {showsReadout && <CrosshairReadout isNarrow />}
            <MapSummary isHidden={isSheetOpen || !isUnderWay} isUnderWay />
            {showsPanel && <LayerPanel showsControls={!isSheetOpen && hasRoomForSlider} />}
          </CameraPaddingView>
        )}
        <View style={styles.rightColumn}>
          <View style={isSheetOpen && styles.hidden}>
            <QuickCatchButton />
          </View>
          {!isSheetOpen && <ZoomCapsule camera={camera} />}
          <LocateButton camera={camera} />
          <FloatingButton icon="menu" label="Menu" onPress={() => router.navigate('/menu')} />
        </View>
        <MapFooter />
      </AboveSheet>
      {isTrayOpen && (
        <View style={[styles.tray, { bottom }]}>
          <View style={styles.trayButtons}>
            <LayersButton />
            {isUnderWay && <MarkButton labelPosition="beside" />}
          </View>
          <CameraPaddingView edge="bottom" offset={bottom}>
            <CatchTray catchRecord={trayCatch} />
          </CameraPaddingView>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
  },
  leftColumn: { gap: SCREEN_MARGIN, pointerEvents: 'box-none' },
  centerColumn: { flex: 1, maxWidth: 360, gap: 4, pointerEvents: 'box-none' },
  // The wide button is above the panel, so it takes none of the panel's width.
  rightColumn: {
    width: QUICK_CATCH_BUTTON_SIZE,
    marginLeft: MIN_TARGET_SIZE - QUICK_CATCH_BUTTON_SIZE,
    alignItems: 'flex-end',
    gap: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  tray: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: 6,
    pointerEvents: 'box-none',
  },
  trayButtons: { flexDirection: 'row', gap: 8, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
