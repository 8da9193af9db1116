import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Position } from '@domain/geo';
import { useServices } from '@/services/ServicesContext';
import { DiscGlyph, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { getDiscColors, MIN_TARGET_SIZE, useTheme, type DiscColor } from '@/ui/theme';
import { DISC_SIZE, NAME_SIZE, SELECTED_PIN_SIZE, type MarkerGlyph } from '../markerGroups';

const MARKER_LAYOUTS = {
  name: { anchor: 'bottom', zIndex: 9 },
  cluster: { anchor: 'center', zIndex: 10 },
  disc: { anchor: 'center', zIndex: 20 },
  pin: { anchor: 'bottom', zIndex: 30 },
} as const;

type MarkerProps = { position: Position; label: string; onPress?(): void };

type ShapedMarkerProps = MarkerProps & {
  shape: keyof typeof MARKER_LAYOUTS;
  /** Identifies `children`, which are rendered and rasterized only when it changes. */
  appearanceKey: string;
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
  onPress,
  shape,
  appearanceKey,
  children,
}: ShapedMarkerProps) {
  const { Marker } = useServices().map;
  const contentKey = [useTheme().mode, shape, appearanceKey].join();
  return (
    <Marker
      {...MARKER_LAYOUTS[shape]}
      position={position}
      accessibilityLabel={label}
      contentKey={contentKey}
      onPress={onPress}
    >
      <MarkerContent contentKey={contentKey}>{children}</MarkerContent>
    </Marker>
  );
}

type SurfaceProps = { color: DiscColor; style: StyleProp<ViewStyle>; children?: ReactNode };

/** A shape of `color` with a contrasting ring. */
function MarkerSurface({ color, style, children }: SurfaceProps) {
  const { fill, glyph } = getDiscColors(useTheme(), color);
  return (
    <View style={[styles.surface, style, { backgroundColor: fill, borderColor: glyph }]}>
      {children}
    </View>
  );
}

type DiscMarkerProps = MarkerProps &
  MarkerGlyph & {
    /** The number of items in a cluster. */
    count?: number;
    /** Up to two kinds of item that lie under the marker. */
    badges?: MarkerGlyph[];
  };

export function DiscMarker({
  icon,
  color,
  count = 1,
  badges = [],
  ...markerProps
}: DiscMarkerProps) {
  const shape = count > 1 ? 'cluster' : 'disc';
  const countText = count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
  const badgeKeys = badges.map((badge) => `${badge.icon} ${badge.color}`);

  return (
    <ShapedMarker
      {...markerProps}
      shape={shape}
      appearanceKey={[icon, color, countText, badgeKeys].join()}
    >
      <View style={styles.target}>
        <MarkerSurface color={color} style={styles[shape]}>
          <DiscGlyph name={icon} size={shape === 'cluster' ? 11 : 16} color={color} />
          {shape === 'cluster' && (
            <Text variant="label" color="onAccent" allowFontScaling={false} style={styles.text}>
              {countText}
            </Text>
          )}
        </MarkerSurface>
        {badges.map((badge, index) => (
          <MarkerSurface
            key={badgeKeys[index]}
            color={badge.color}
            style={[styles.badge, index === 0 ? styles.rightBadge : styles.leftBadge]}
          >
            <DiscGlyph name={badge.icon} size={11} color={badge.color} />
          </MarkerSurface>
        ))}
      </View>
    </ShapedMarker>
  );
}

type NameMarkerProps = Omit<MarkerProps, 'label'> & { name: string; offset?: number };

/**
 * Prints `name`, `offset` above `position`. It is a separate marker because a native marker takes
 * taps on its whole bitmap, and because the disc is then not rasterized again when the name appears.
 */
export function NameMarker({ name, offset, ...markerProps }: NameMarkerProps) {
  const { colors } = useTheme();
  return (
    <ShapedMarker {...markerProps} label={`Label: ${name}`} shape="name" appearanceKey={name}>
      <View style={{ paddingBottom: offset ?? NAME_SIZE.offset }}>
        <View style={[styles.name, { backgroundColor: colors.floating }]}>
          <Text
            aria-hidden
            variant="label"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.text}
          >
            {name}
          </Text>
        </View>
      </View>
    </ShapedMarker>
  );
}

type SelectedPinProps = MarkerProps & { color?: DiscColor; icon?: IconName };

export function SelectedPin({
  color = 'action',
  icon = 'circle-medium',
  ...markerProps
}: SelectedPinProps) {
  return (
    <ShapedMarker {...markerProps} shape="pin" appearanceKey={[icon, color].join()}>
      <View style={styles.pinFrame}>
        <View style={styles.target}>
          <MarkerSurface color={color} style={styles.pin} />
          <DiscGlyph name={icon} color={color} />
        </View>
      </View>
    </ShapedMarker>
  );
}

const styles = StyleSheet.create({
  // A native marker is clipped to its view, so the badges stay inside it.
  target: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderWidth: 2 },
  cluster: { height: 19, paddingLeft: 3, paddingRight: 5, gap: 1, borderWidth: 1 },
  text: { fontSize: 12, lineHeight: 15 },
  badge: { position: 'absolute', bottom: 0, width: 17, height: 17, borderWidth: 1 },
  rightBadge: { right: 1 },
  leftBadge: { left: 1 },
  name: {
    height: NAME_SIZE.height,
    maxWidth: NAME_SIZE.maxWidth,
    paddingHorizontal: NAME_SIZE.padding,
    borderRadius: 5,
    justifyContent: 'center',
  },
  // A circle with one square corner, rotated so that the corner points down.
  pin: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderWidth: 2,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  pinFrame: SELECTED_PIN_SIZE,
});
