import type { ReactNode, Ref } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useBodyStyle } from '../ScrollBody';

// Reserves space for suggestions or an error between the caret and the keyboard.
const KEYBOARD_GAP = 72;

type Props = Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> & {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentRef?: Ref<View>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A scrolling body that keeps the focused input above the keyboard. */
export function FormBody({ scrollRef, contentRef, contentStyle, children, ...scrollProps }: Props) {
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
