import { NavigationRouteContext } from 'expo-router/react-navigation';
import { useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { closeScreen } from './navigation/closeScreen';
import { isFullScreenRoute } from './navigation/screenPresets';
import { SCREEN_MARGIN } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { ToastOutlet } from './toast/ToastOutlet';

export type SheetProps = {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  /** Replaces the Close button. */
  right?: ReactNode;
  /** Controls that stay under the header while the body scrolls. */
  toolbar?: ReactNode;
  onClose?(): void;
  /** Defaults to the presentation of the enclosing route. */
  isFullScreen?: boolean;
  children: ReactNode;
};

/**
 * The frame of every secondary screen. Android lays a sheet out at its largest detent and slides
 * it down, so nothing that must stay visible is pinned to the bottom or centered vertically.
 */
export function Sheet({
  title,
  subtitle,
  left,
  right,
  toolbar,
  onClose = closeScreen,
  isFullScreen,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const route = useContext(NavigationRouteContext);
  const isUnderStatusBar = isFullScreen ?? isFullScreenRoute(route?.name ?? '');
  const closeButton = (
    <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
  );

  // On iOS, react-native-screens overwrites the frame of a scroll view that is a direct child or
  // a first descendant of a form sheet. With these two views unflattened, the body is neither.
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View collapsable={false} style={{ paddingTop: isUnderStatusBar ? insets.top + 4 : 14 }}>
        {Platform.OS === 'android' && !isUnderStatusBar && (
          <View style={[styles.grabber, { backgroundColor: colors.tertiaryText }]} />
        )}
        <HeaderBar
          title={title}
          subtitle={subtitle}
          left={left}
          right={right === undefined ? closeButton : right}
        />
      </View>
      {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={[styles.body, { borderTopColor: colors.divider }]}>
        {children}
        <ToastOutlet style={styles.toast} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  grabber: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 32,
    height: 4,
    borderRadius: 2,
  },
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8, gap: 8 },
  toast: { position: 'absolute', top: 4, left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
