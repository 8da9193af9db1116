import { useDeferredValue, useMemo, useState } from 'react';
import { DISTRICTS, type DistrictId } from '@domain/notices/districts';
import { listActiveNotices } from '@domain/notices/notice';
import { useAppStore } from '@/store/StoreContext';
import { Chip, Chips } from '@/ui/Chips';
import { useNow } from '@/ui/hooks/useNow';
import { IconButton } from '@/ui/IconButton';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { describeGaps, formatUpdateStatus } from '../feedStatusText';
import { useDistrictNotices } from '../hooks/useDistrictNotices';
import { refreshNotices } from '../noticeCache';
import { FILTER_LABELS, filterNotices, listFilters, type NoticeFilter } from '../noticeFilters';
import { NoticeList } from './NoticeList';
import { NoCurrentNotices, NoMatchingNotices, NoticesUnavailable } from './NoticeStates';

type Props = { districtId: DistrictId; onChangeDistrict(): void };

export function DistrictSheet({ districtId, onChangeDistrict }: Props) {
  const store = useAppStore();
  const nowMs = useNow();
  const { status, content } = useDistrictNotices(districtId);
  const [selectedFilter, setSelectedFilter] = useState<NoticeFilter>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const notices = useMemo(() => listActiveNotices(content?.feeds ?? [], nowMs), [content, nowMs]);
  const matches = useMemo(
    () => filterNotices(notices, selectedFilter, deferredQuery),
    [notices, selectedFilter, deferredQuery],
  );
  const hasNotices = notices.length > 0;
  const warning = content ? describeGaps(content, nowMs) : '';
  const requestRefresh = () => void refreshNotices(store, districtId);

  function clearFilters() {
    setSelectedFilter('all');
    setQuery('');
  }

  function renderEmptyState() {
    if (hasNotices) return <NoMatchingNotices onShowAll={clearFilters} />;
    // Only a current and complete list may read as "no notices".
    if (status !== 'ready') return <NoticesUnavailable status={status} onRetry={requestRefresh} />;
    return warning ? null : <NoCurrentNotices />;
  }

  const toolbar = (
    <>
      {hasNotices && (
        <SearchField
          label="Search notices"
          placeholder="Inlet, bridge, buoy…"
          value={query}
          onChange={setQuery}
        />
      )}
      <Chips>
        <Chip label={DISTRICTS[districtId].name} hasMenu onPress={onChangeDistrict} />
        {hasNotices &&
          listFilters(notices, selectedFilter).map((filter) => (
            <Chip
              key={filter}
              label={FILTER_LABELS[filter]}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
      </Chips>
    </>
  );

  return (
    <Sheet
      title="Notices"
      subtitle={formatUpdateStatus({ status, content }, nowMs)}
      left={
        <IconButton
          icon="refresh"
          label="Refresh notices"
          isDisabled={status === 'loading'}
          onPress={requestRefresh}
        />
      }
      toolbar={toolbar}
    >
      <NoticeList
        notices={matches}
        selectionKey={`${districtId}/${selectedFilter}/${deferredQuery}`}
        nowMs={nowMs}
        warning={warning}
        // Until a refresh has finished, the connection may be one that only hangs.
        canLoadPages={status !== 'offline' && status !== 'loading'}
        emptyState={renderEmptyState()}
      />
    </Sheet>
  );
}
