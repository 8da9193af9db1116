import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CollectionName } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { requestSync } from '@/store/sync/syncNow';
import { useIsCollectionPulled } from '@/store/sync/syncProgress';
import { useSyncStatus } from '@/store/sync/useSyncStatus';
import { FAILURE_MESSAGES } from './errorText';
import { useAction } from './hooks/useAction';
import { Separator } from './Section';
import { EmptyState } from './States';
import { Text } from './Text';
import { SCREEN_MARGIN } from './theme';
import { useToast } from './Toast';

type ListProps<Item> = FlashListProps<Item> & {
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
