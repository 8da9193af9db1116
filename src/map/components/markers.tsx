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

function useMarkerAppearance(color: ThemeColor) {
  const { mode, colors } = useTheme();
  return {
    colorKey: `${mode}-${color}`,
    surface: { backgroundColor: colors[color], borderColor: colors.onAccent },
  };
}

export function DiscMarker({
  label,
  color,
  icon,
  ...markerProps
}: MarkerProps & { icon: IconName }) {
  const { Marker } = useServices().map;
  const { colorKey, surface } = useMarkerAppearance(color);

  return (
    <Marker
      {...markerProps}
      accessibilityLabel={label}
      contentKey={`${colorKey}-${icon}`}
      zIndex={Z_INDEXES.disc}
    >
      <View style={styles.target}>
        <View style={[styles.circle, styles.disc, surface]}>
          <Icon name={icon} size={18} color="onAccent" />
        </View>
      </View>
    </Marker>
  );
}

export function ClusterMarker({
  label,
  color,
  count,
  ...markerProps
}: MarkerProps & { count: number }) {
  const { Marker } = useServices().map;
  const { colorKey, surface } = useMarkerAppearance(color);
  const countText = count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;

  return (
    <Marker
      {...markerProps}
      accessibilityLabel={label}
      contentKey={`${colorKey}-${countText}`}
      zIndex={Z_INDEXES.cluster}
    >
      <View style={styles.target}>
        <View style={[styles.circle, styles.cluster, surface]}>
          <Text variant="label" color="onAccent" allowFontScaling={false}>
            {countText}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

type SelectedPinProps = Omit<MarkerProps, 'color'> & { color?: ThemeColor; icon?: IconName };

export function SelectedPin({
  label,
  color = 'action',
  icon = 'circle-medium',
  ...markerProps
}: SelectedPinProps) {
  const { Marker } = useServices().map;
  const { colorKey, surface } = useMarkerAppearance(color);

  return (
    <Marker
      {...markerProps}
      accessibilityLabel={label}
      anchor="bottom"
      contentKey={`${colorKey}-${icon}`}
      zIndex={Z_INDEXES.pin}
    >
      <View style={styles.pin}>
        <View style={[styles.circle, styles.pinShape, surface]} />
        <View style={styles.target}>
          <Icon name={icon} color="onAccent" />
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  disc: { width: 32, height: 32 },
  cluster: { width: 40, height: 40 },
  // The pin is a circle with one square corner, rotated so that the corner points down.
  pin: { width: MIN_TARGET_SIZE, height: Math.ceil((MIN_TARGET_SIZE / 2) * (1 + Math.SQRT2)) },
  pinShape: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
});
