import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import type { Catch } from '@domain/records/collections';
import { getLocalDate } from '@domain/time/localDates';
import { formatDay } from '@domain/time/timeText';
import { useServices } from '@/services/ServicesContext';
import { useNow } from '@/ui/hooks/useNow';
import { IconButton } from '@/ui/IconButton';
import { ListHeading } from '@/ui/List';
import { RecordList } from '@/ui/RecordList';
import { Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import { findDayAtIndex, formatCatchCount, listLogPages } from '../catchLog';
import { openNewCatch } from '../catchRoutes';
import { useFilteredCatches } from '../hooks/useFilteredCatches';
import { CatchFilterBar } from './CatchFilterBar';
import { CatchRow } from './CatchRow';
import { NoCatches } from './NoCatches';

const PRELOAD_SCREEN_COUNT = 3;

function NoMatches({ onClearFilters }: { onClearFilters(): void }) {
  return (
    <EmptyState
      icon="filter-variant"
      title="No matching catches"
      message="No catch fits these filters."
      action={{ label: 'Clear Filters', onPress: onClearFilters }}
    />
  );
}

function CatchList({
  catches,
  emptyState,
}: {
  catches: readonly Catch[];
  emptyState: ReactElement;
}) {
  const { clock } = useServices();
  const today = getLocalDate(useNow(), clock.getTimeZone());
  const [pageCount, setPageCount] = useState(1);
  const rows = useMemo(() => listLogPages(catches, pageCount), [catches, pageCount]);

  function renderCatch({ item, index }: ListRenderItemInfo<Catch>) {
    const day = findDayAtIndex(rows, index);
    return (
      <>
        {day && (
          <ListHeading
            title={`${formatDay(day.date, today)} · ${formatCatchCount(day.catchCount)}`}
          />
        )}
        <CatchRow catchRecord={item} />
      </>
    );
  }

  return (
    <RecordList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderCatch}
      onEndReached={() => rows.length < catches.length && setPageCount(pageCount + 1)}
      onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
      ListEmptyComponent={emptyState}
    />
  );
}

export function CatchLogScreen() {
  const { matches, filter, setFilter, countText, hasCatches } = useFilteredCatches();
  return (
    <Sheet
      title="Catch Log"
      subtitle={hasCatches ? countText : undefined}
      left={hasCatches && <IconButton icon="plus" label="Add Catch" onPress={openNewCatch} />}
      toolbar={hasCatches && <CatchFilterBar filter={filter} onChange={setFilter} />}
    >
      <CatchList
        // A new filter starts at the top of the list.
        key={JSON.stringify(filter)}
        catches={matches}
        emptyState={hasCatches ? <NoMatches onClearFilters={() => setFilter({})} /> : <NoCatches />}
      />
    </Sheet>
  );
}
