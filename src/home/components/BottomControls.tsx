import { router, usePathname } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CatchTray } from '@/catches/components/CatchTray';
import { QuickCatchButton } from '@/catches/components/QuickCatchButton';
import type { MapCamera } from '@/map/camera';
import { AboveSheet } from '@/map/components/AboveSheet';
import { LocateButton } from '@/map/components/LocateButton';
import { MAP_FOOTER_HEIGHT, MapFooter } from '@/map/components/MapFooter';
import { ZoomCapsule } from '@/map/components/ZoomCapsule';
import { MarkButton } from '@/navigation/components/MarkButton';
import { FloatingButton } from '@/ui/Floating';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '@/ui/theme/metrics';
import { LayerPanel } from '../layers/LayerPanel';
import { useLayerSelection } from '../layers/layerSelection';
import { MapSummary } from './MapSummary';

type Props = { camera: MapCamera; isUnderWay: boolean };

export const QUICK_CATCH_BUTTON_SIZE = 64;

// In a shorter window, the summary and a panel with a slider would cover the boat.
const MIN_HEIGHT_FOR_SLIDER_UNDER_WAY = 740;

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

export function BottomControls({ camera, isUnderWay }: Props) {
  const insets = useSafeAreaInsets();
  // Above a sheet, the larger controls would cover the selected position and the top controls.
  const pathname = usePathname();
  const isSheetOpen = pathname !== '/';
  const showsPanel = !isSheetOpen || pathname === '/layers';
  const { height } = useWindowDimensions();
  const hasRoomForSlider = !isUnderWay || height >= MIN_HEIGHT_FOR_SLIDER_UNDER_WAY;
  const bottom = insets.bottom + MAP_FOOTER_HEIGHT;

  return (
    <>
      <AboveSheet style={[styles.controls, { bottom }]}>
        <View style={styles.leftColumn}>
          {isUnderWay && !isSheetOpen && <MarkButton />}
          {!isSheetOpen && <CrosshairButton />}
          <FloatingButton icon="layers" label="Layers" onPress={() => router.navigate('/layers')} />
        </View>
        <View style={styles.centerColumn}>
          <MapSummary isHidden={isSheetOpen || !isUnderWay} isCompact />
          {showsPanel && <LayerPanel showsControls={!isSheetOpen && hasRoomForSlider} />}
        </View>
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
      {!isSheetOpen && <CatchTray style={[styles.tray, { bottom }]} />}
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
  tray: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  hidden: { display: 'none' },
});
