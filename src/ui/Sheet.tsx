import { NavigationRouteContext } from 'expo-router/react-navigation';
import { useContext, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type ButtonProps } from './Button';
import { closeScreen, isFullScreenRoute } from './navigation/presentation';
import { Text } from './Text';
import { MAX_FIXED_TEXT_SCALE, MIN_TARGET_SIZE, SCREEN_MARGIN, useTheme } from './theme';
import { ToastOutlet } from './Toast';

type HeaderBarProps = { title: string; subtitle?: string; left?: ReactNode; right?: ReactNode };

function HeaderBar({ title, subtitle, left, right }: HeaderBarProps) {
  // Both sides take the width of the wider one, which keeps the title centered.
  const [sideWidth, setSideWidth] = useState(MIN_TARGET_SIZE);

  function measureSide({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSideWidth((width) => Math.max(width, layout.width));
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={[styles.left, { minWidth: sideWidth }]}>
          <View onLayout={measureSide} style={styles.actions}>
            {left}
          </View>
        </View>
        <Text
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.right, { minWidth: sideWidth }]}>
          <View onLayout={measureSide} style={styles.actions}>
            {right}
          </View>
        </View>
      </View>
      {!!subtitle && (
        <Text
          variant="caption"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** A text button for either side of the header. */
export function HeaderButton({ variant = 'plain', ...buttonProps }: ButtonProps) {
  return (
    <Button
      {...buttonProps}
      variant={variant}
      maxTextScale={MAX_FIXED_TEXT_SCALE}
      style={variant !== 'plain' && styles.filledButton}
    />
  );
}

type SheetProps = {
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

type ModalSheetProps = Omit<SheetProps, 'isFullScreen'> & { onClose(): void };

/** A sheet that is not a route, so it can return a value to its parent. Mount it to open it. */
export function ModalSheet(props: ModalSheetProps) {
  const { colors } = useTheme();
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={colors.page}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <Sheet {...props} isFullScreen={Platform.OS !== 'ios'} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 8, paddingBottom: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: MIN_TARGET_SIZE },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  filledButton: { minHeight: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2, marginRight: 8 },
  title: { flex: 1, marginVertical: 8 },
  subtitle: { paddingHorizontal: 8, marginTop: 2 },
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
