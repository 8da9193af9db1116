import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { Notice } from '@domain/notices/notice';
import { Banner } from '@/ui/Banner';
import { List } from '@/ui/List';
import { ListHeader } from '@/ui/ListHeader';
import { useOpenWebPage } from '@/ui/hooks/useOpenWebPage';
import { getPageUrl } from '../noticeLinks';
import { NoticeListFooter } from './NoticeListFooter';
import { NoticeRow } from './NoticeRow';
import { NoticeSheet } from './NoticeSheet';

type Props = {
  notices: Notice[];
  /** Identifies the district and filters. A change returns the list to its top. */
  selectionKey: string;
  nowMs: number;
  warning: string;
  canLoadPages: boolean;
  emptyState: ReactElement | null;
};

export function NoticeList({
  notices,
  selectionKey,
  nowMs,
  warning,
  canLoadPages,
  emptyState,
}: Props) {
  const openWebPage = useOpenWebPage();
  const [selectedNotice, setSelectedNotice] = useState<Notice>();
  const listRef = useRef<FlashListRef<Notice>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [selectionKey]);

  function openNotice(notice: Notice) {
    const pageUrl = getPageUrl(notice);
    if (pageUrl && canLoadPages) void openWebPage(pageUrl);
    else setSelectedNotice(notice);
  }

  const header = (
    <ListHeader>
      <Banner severity="warning" title="Notices may be missing" message={warning} />
    </ListHeader>
  );

  return (
    <>
      <List
        ref={listRef}
        data={notices}
        keyExtractor={(notice) => notice.id}
        renderItem={({ item }) => (
          <NoticeRow
            notice={item}
            nowMs={nowMs}
            onPress={() => openNotice(item)}
            onLongPress={() => setSelectedNotice(item)}
          />
        )}
        ListHeaderComponent={warning ? header : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={NoticeListFooter}
      />
      {selectedNotice && (
        <NoticeSheet
          notice={selectedNotice}
          nowMs={nowMs}
          onClose={() => setSelectedNotice(undefined)}
        />
      )}
    </>
  );
}
