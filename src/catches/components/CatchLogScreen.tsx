import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import type { Catch } from '@domain/records/collections';
import { formatDay } from '@domain/time/timeText';
import { useToday } from '@/ui/hooks/useToday';
import { IconButton } from '@/ui/IconButton';
import { ListHeading } from '@/ui/List';
import { RecordList } from '@/ui/RecordList';
import { Sheet } from '@/ui/Sheet';
import { findDayAtIndex, formatCatchCount, listLogPages } from '../catchLog';
import { openNewCatch } from '../catchRoutes';
import { useFilteredCatches } from '../hooks/useFilteredCatches';
import { CatchFilterBar } from './CatchFilterBar';
import { CatchRow } from './CatchRow';
import { NoCatches, NoMatchingCatches } from './NoCatches';

const PRELOAD_SCREEN_COUNT = 3;

type ListProps = { catches: readonly Catch[]; emptyState: ReactElement };

function CatchList({ catches, emptyState }: ListProps) {
  const today = useToday();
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
        emptyState={
          hasCatches ? <NoMatchingCatches onClearFilters={() => setFilter({})} /> : <NoCatches />
        }
      />
    </Sheet>
  );
}
