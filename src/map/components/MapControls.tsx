import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useSnapshot } from 'valtio';
import type { Position } from '@domain/geo';
import { useAppStore } from '@/store/StoreContext';
import { IconButton } from '@/ui/Button';
import { FloatingButton, FloatingCard } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { showPosition, stopFollowing, zoomCamera, zoomToPosition, type MapCamera } from '../camera';
import { explainFixFailure } from '../explainFixFailure';
import { followUser, getHomeCamera, getHomePosition } from '../homeCamera';
import { useLocationPermission } from '../hooks/useUserLocation';
import { LON_SPANS } from '../regions';
import { requestUserFix } from '../userLocation';

type LocateProps = { camera: MapCamera; onLocate?(position: Position): void };

/** On the Conditions Map it also follows the position, until it is pressed again. */
export function LocateButton({ camera, onLocate }: LocateProps) {
  const store = useAppStore();
  const permission = useLocationPermission();
  const { isFollowing } = useSnapshot(camera.state);

  const locate = useAction('Couldn’t find your position', async () => {
    const result = await requestUserFix(store);
    if (result.status === 'located') {
      const { lat, lon } = result.fix;
      zoomToPosition(camera, { lat, lon }, LON_SPANS.area);
      if (camera === getHomeCamera(store)) followUser(store);
      onLocate?.({ lat, lon });
      return;
    }

    if (result.status === 'denied' && camera === getHomeCamera(store)) {
      showPosition(camera, getHomePosition(store), LON_SPANS.area);
    }
    await explainFixFailure(store, result.status, 'show where you are on the map');
  });

  if (isFollowing) {
    return (
      <FloatingButton
        icon="navigation-variant"
        label="Stop following"
        color="action"
        isFilled
        onPress={() => stopFollowing(camera)}
      />
    );
  }
  return (
    <FloatingButton
      icon={permission === 'denied' ? 'crosshairs-off' : 'crosshairs-gps'}
      label="My position"
      isPending={locate.isPending}
      onPress={locate.runAction}
    />
  );
}

export function ZoomCapsule({ camera }: { camera: MapCamera }) {
  const { colors } = useTheme();

  return (
    <FloatingCard style={styles.capsule}>
      <IconButton icon="plus" label="Zoom in" color="text" onPress={() => zoomCamera(camera, 1)} />
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      <IconButton
        icon="minus"
        label="Zoom out"
        color="text"
        onPress={() => zoomCamera(camera, -1)}
      />
    </FloatingCard>
  );
}

/** The zoom and locate buttons, in the bottom right corner of a full-screen map. */
export function MapControls({ camera, onLocate }: LocateProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.column, { bottom: insets.bottom + SCREEN_MARGIN }]}>
      <ZoomCapsule camera={camera} />
      <LocateButton camera={camera} onLocate={onLocate} />
    </View>
  );
}

/** Marks the center of its parent. */
export function Crosshair() {
  const { colors } = useTheme();
  const shape = (
    <>
      <Circle r={16} />
      <Circle r={0.5} />
      <Path d="M0 -28V-9M0 9V28M-28 0H-9M9 0H28" />
    </>
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.crosshair]}>
      <Svg width={64} height={64} viewBox="-32 -32 64 64" fill="none" strokeLinecap="round">
        <G stroke={colors.onAccent} strokeWidth={6}>
          {shape}
        </G>
        <G stroke={colors.action} strokeWidth={3}>
          {shape}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { width: MIN_TARGET_SIZE, alignItems: 'center', padding: 0 },
  divider: { width: 24, height: StyleSheet.hairlineWidth },
  column: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    gap: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  crosshair: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
