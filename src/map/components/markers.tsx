import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { useServices } from '@/services/ServicesContext';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE } from '@/ui/theme/metrics';
import type { ThemeColor } from '@/ui/theme/themes';
import { useTheme } from '@/ui/theme/useTheme';
import type { MarkerGlyph } from '../markerGroups';

const Z_INDEXES = { disc: 10, cluster: 20, pin: 30 };

type MarkerProps = { position: Position; label: string; color: ThemeColor; onPress?(): void };

type ShapedMarkerProps = MarkerProps & {
  shape: keyof typeof Z_INDEXES;
  /** Identifies `children`, which are rendered and redrawn only when it changes. */
  glyphKey: string;
  children: ReactNode;
};

/** A pan or a new tile renders every marker again, but changes the appearance of few. */
const MarkerContent = memo(
  function MarkerContent({ children }: { contentKey: string; children: ReactNode }) {
    return children;
  },
  (previous, next) => previous.contentKey === next.contentKey,
);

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
  const contentKey = [mode, color, shape, glyphKey].join();

  return (
    <Marker
      position={position}
      accessibilityLabel={label}
      anchor={shape === 'pin' ? 'bottom' : 'center'}
      zIndex={Z_INDEXES[shape]}
      contentKey={contentKey}
      onPress={onPress}
    >
      <MarkerContent contentKey={contentKey}>
        <View style={shape === 'pin' && styles.pinFrame}>
          <View style={styles.target}>
            <View style={[styles.circle, styles[shape], appearance]} />
            {children}
          </View>
        </View>
      </MarkerContent>
    </Marker>
  );
}

function MarkerBadge({ icon, color }: MarkerGlyph) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[color], borderColor: colors.onAccent }]}>
      <Icon name={icon} size={12} color="onAccent" />
    </View>
  );
}

type DiscMarkerProps = MarkerProps & {
  icon: IconName;
  /** The number of items in a cluster. */
  count?: number;
  /** Up to two other kinds of item that lie under the marker. */
  badges?: MarkerGlyph[];
};

export function DiscMarker({ icon, count = 1, badges = [], ...markerProps }: DiscMarkerProps) {
  const isCluster = count > 1;
  const countText = count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
  const glyphKey = [icon, countText, badges.map((badge) => [badge.icon, badge.color])].join();

  return (
    <ShapedMarker {...markerProps} shape={isCluster ? 'cluster' : 'disc'} glyphKey={glyphKey}>
      <Icon name={icon} size={isCluster ? 13 : 18} color="onAccent" />
      {isCluster && (
        <Text variant="label" color="onAccent" allowFontScaling={false} style={styles.count}>
          {countText}
        </Text>
      )}
      <View style={styles.badges}>
        {badges.map((badge) => (
          <MarkerBadge key={badge.icon} icon={badge.icon} color={badge.color} />
        ))}
      </View>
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
  // A native marker is clipped to its view, so the width includes the badges.
  target: {
    width: MIN_TARGET_SIZE + 10,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute', borderWidth: 2, borderRadius: MIN_TARGET_SIZE / 2 },
  disc: { width: 32, height: 32 },
  cluster: { width: 40, height: 40 },
  count: { lineHeight: 16, marginBottom: 2 },
  badges: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
  },
  badge: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A circle with one square corner, rotated so that the corner points down.
  pin: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  pinFrame: { height: Math.ceil((MIN_TARGET_SIZE / 2) * (1 + Math.SQRT2)) },
});
