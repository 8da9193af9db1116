import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CollectionName } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { requestSync } from '@/store/sync/syncNow';
import { useIsCollectionPulled } from '@/store/sync/syncProgress';
import { useSyncStatus } from '@/store/sync/syncStatus';
import { FAILURE_MESSAGES } from './errorText';
import { useAction } from './hooks/useAction';
import { Separator } from './Section';
import { EmptyState } from './States';
import { Text } from './Text';
import { SCREEN_MARGIN } from './theme';
import { useToast } from './Toast';

// FlashList estimates the layout of every item before it draws the first one.
const PAGE_SIZE = 500;
const PRELOAD_SCREEN_COUNT = 3;

const NO_CONTENT = {
  data: [],
  ListHeaderComponent: null,
  ListEmptyComponent: null,
  ListFooterComponent: null,
};

type ListProps<Item> = FlashListProps<Item> & {
  data: readonly Item[];
  /** A new value scrolls to the top. Unlike a new `key`, it keeps the mounted rows. */
  scrollResetKey?: string;
};

/** The virtualized body of a sheet. */
export function List<Item>({
  data,
  scrollResetKey,
  onRefresh,
  onEndReached,
  ...listProps
}: ListProps<Item>) {
  const insets = useSafeAreaInsets();
  // Only iOS has `automaticallyAdjustKeyboardInsets`.
  const keyboardInset = useKeyboardState(({ height }) => (Platform.OS === 'android' ? height : 0));
  // FlashList renders all visible rows in the task that mounts them, which would delay the sheet.
  const showsContent = useDeferredValue(true, false);
  const [maxItemCount, setMaxItemCount] = useState(PAGE_SIZE);
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);
  const hasNextPage = data.length > maxItemCount;

  function showNextPage() {
    setMaxItemCount(maxItemCount + PAGE_SIZE);
  }

  return (
    <FlashList
      ref={listRef}
      data={hasNextPage ? data.slice(0, maxItemCount) : data}
      onEndReached={hasNextPage ? showNextPage : onEndReached}
      onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // FlashList's default would leave a record added at the top scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={{
        paddingBottom: Math.max(insets.bottom, keyboardInset) + SCREEN_MARGIN,
      }}
      // An Android sheet follows its first nested-scrolling view. That would be the refresh control,
      // which is always at its top, so the sheet would close instead of scrolling the list back up.
      onRefresh={Platform.OS === 'android' ? undefined : onRefresh}
      {...listProps}
      {...(!showsContent && NO_CONTENT)}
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

/** Spaces the cards above a list's edge-to-edge rows. */
export function ListHeader({ children }: { children: ReactNode }) {
  return <View style={styles.header}>{children}</View>;
}

/** A list of the user's records. On iOS, pulling it down synchronizes them. */
export function RecordList<Item>(props: Omit<ListProps<Item>, 'onRefresh' | 'refreshing'>) {
  const store = useAppStore();
  const showToast = useToast();

  const refreshRecords = useAction('Couldn’t sync', async () => {
    await requestSync(store);
    const { failure } = store.syncStatus;
    if (failure === 'offline') showToast({ message: 'Offline. Changes are saved on this phone.' });
    else if (failure) showToast({ message: 'Couldn’t sync. See Sync in Settings.' });
  });

  return (
    <List {...props} onRefresh={refreshRecords.runAction} refreshing={refreshRecords.isPending} />
  );
}

type NoRecordsProps = ComponentProps<typeof EmptyState> & { collection: CollectionName };

/** The empty state of a list of `collection`, unless this phone has yet to get those records. */
export function NoRecords({ collection, ...emptyState }: NoRecordsProps) {
  const isPulled = useIsCollectionPulled(collection);
  const { failure } = useSyncStatus();
  if (isPulled) return <EmptyState {...emptyState} />;
  return (
    <EmptyState
      {...emptyState}
      icon={failure ? 'cloud-off-outline' : 'cloud-download-outline'}
      title={failure ? 'Waiting to get your records' : 'Getting your records'}
      message={
        failure
          ? FAILURE_MESSAGES[failure]
          : 'Anything saved in your account appears as it arrives.'
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 6 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 6, gap: 16 },
});
