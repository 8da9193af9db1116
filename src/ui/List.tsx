import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Separator } from './Section';
import { Text } from './Text';
import { SCREEN_MARGIN } from './theme/metrics';

export type ListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** A new value scrolls to the top. Unlike a new `key`, it keeps the mounted rows. */
  scrollResetKey?: string;
};

/** The virtualized body of a sheet. */
export function List<Item>({ ref, scrollResetKey, onRefresh, ...listProps }: ListProps<Item>) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current!);
  useLayoutEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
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
