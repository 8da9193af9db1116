import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Separator } from './Section';
import { Text } from './Text';
import { SCREEN_MARGIN } from './theme/metrics';

/** The virtualized body of a sheet. */
export function List<Item>({
  onRefresh,
  ...listProps
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // FlashList's default would leave a record added at the top scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
      // An Android sheet follows its first nested-scrolling view. That would be the refresh control,
      // which is always at its top, so the sheet would close instead of scrolling the list back up.
      onRefresh={Platform.OS === 'android' ? undefined : onRefresh}
      {...listProps}
    />
  );
}

/** The title of a group of rows in a list. */
export function ListHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="secondaryText" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 6 },
});
