import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { useServices } from '@/services/ServicesContext';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE } from '@/ui/theme/metrics';
import type { ThemeColor } from '@/ui/theme/themes';
import { useTheme } from '@/ui/theme/useTheme';

const Z_INDEXES = { disc: 10, cluster: 20, pin: 30 };

type MarkerProps = { position: Position; label: string; color: ThemeColor; onPress?(): void };

type ShapedMarkerProps = MarkerProps & {
  shape: keyof typeof Z_INDEXES;
  /** Identifies `children`, so that the native bitmap is redrawn when they change. */
  glyphKey: string;
  children: ReactNode;
};

function ShapedMarker({
  position,
  label,
  color,
  onPress,
  shape,
  glyphKey,
  children,
}: ShapedMarkerProps) {
  const { Marker } = useServices().map;
  const { mode, colors } = useTheme();
  const appearance = { backgroundColor: colors[color], borderColor: colors.onAccent };

  return (
    <Marker
      position={position}
      accessibilityLabel={label}
      anchor={shape === 'pin' ? 'bottom' : 'center'}
      zIndex={Z_INDEXES[shape]}
      contentKey={[mode, color, glyphKey].join()}
      onPress={onPress}
    >
      <View style={shape === 'pin' && styles.pinFrame}>
        <View style={styles.target}>
          <View style={[styles.circle, styles[shape], appearance]} />
          {children}
        </View>
      </View>
    </Marker>
  );
}

export function DiscMarker({ icon, ...markerProps }: MarkerProps & { icon: IconName }) {
  return (
    <ShapedMarker {...markerProps} shape="disc" glyphKey={icon}>
      <Icon name={icon} size={18} color="onAccent" />
    </ShapedMarker>
  );
}

export function ClusterMarker({ count, ...markerProps }: MarkerProps & { count: number }) {
  const countText = count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;

  return (
    <ShapedMarker {...markerProps} shape="cluster" glyphKey={countText}>
      <Text variant="label" color="onAccent" allowFontScaling={false}>
        {countText}
      </Text>
    </ShapedMarker>
  );
}

type SelectedPinProps = Omit<MarkerProps, 'color'> & { color?: ThemeColor; icon?: IconName };

export function SelectedPin({
  color = 'action',
  icon = 'circle-medium',
  ...markerProps
}: SelectedPinProps) {
  return (
    <ShapedMarker {...markerProps} color={color} shape="pin" glyphKey={icon}>
      <Icon name={icon} color="onAccent" />
    </ShapedMarker>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute', borderWidth: 2, borderRadius: MIN_TARGET_SIZE / 2 },
  disc: { width: 32, height: 32 },
  cluster: { width: 40, height: 40 },
  // A circle with one square corner, rotated so that the corner points down.
  pin: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  pinFrame: { height: Math.ceil((MIN_TARGET_SIZE / 2) * (1 + Math.SQRT2)) },
});
