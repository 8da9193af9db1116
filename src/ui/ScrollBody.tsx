import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from './theme/metrics';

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
