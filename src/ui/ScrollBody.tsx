import type { ReactNode, Ref } from 'react';
import {
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from './theme';

/** Returns the margins and spacing of a sheet's scrolling content. */
export function useBodyStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: insets.bottom + 24,
    gap: 20,
  };
}

/** The scrolling body of a sheet. Without nested scrolling, an Android sheet takes every drag. */
export function ScrollBody({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const bodyStyle = useBodyStyle();
  return (
    <ScrollView
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[bodyStyle, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

// Reserves space for suggestions or an error between the caret and the keyboard.
const KEYBOARD_GAP = 72;

type FormBodyProps = Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> & {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentRef?: Ref<View>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A scrolling body that keeps the focused input above the keyboard. */
export function FormBody({
  scrollRef,
  contentRef,
  contentStyle,
  children,
  ...scrollProps
}: FormBodyProps) {
  const bodyStyle = useBodyStyle();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      ref={scrollRef}
      bottomOffset={KEYBOARD_GAP}
      nestedScrollEnabled
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={contentRef} collapsable={false} style={[bodyStyle, contentStyle]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
