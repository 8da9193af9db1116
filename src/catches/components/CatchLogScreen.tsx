import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import type { Catch } from '@domain/records/collections';
import { formatDay } from '@domain/time/timeText';
import { IconButton } from '@/ui/Button';
import { useToday } from '@/ui/hooks/useNow';
import { LinkBar } from '@/ui/LinkBar';
import { ListHeader, ListHeading, RecordList } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { SearchField } from '@/ui/TextInput';
import { findDayAtIndex, formatCatchCount, listLogPages } from '../catchLog';
import { openNewCatch } from '../catchRoutes';
import { useFilteredCatches } from '../hooks/useFilteredCatches';
import { CatchFilterBar } from './CatchFilterBar';
import { CatchRow } from './CatchRow';
import { NoCatches, NoMatchingCatches } from './NoCatches';

const PRELOAD_SCREEN_COUNT = 3;

const LINKS = [
  { label: 'Catch Map', icon: 'map', color: 'catches', href: '/catches/map' },
  { label: 'Personal Bests', icon: 'trophy', color: 'personalBests', href: '/catches/bests' },
  { label: 'What Works', icon: 'chart-bar', color: 'catches', href: '/catches/insights' },
  { label: 'Season Totals', icon: 'tally-mark-5', color: 'catches', href: '/catches/totals' },
  { label: 'Add from Photos', icon: 'image-plus', color: 'action', href: '/catches/from-photos' },
] as const;

function CatchLinks() {
  return (
    <ListHeader>
      <LinkBar links={LINKS} />
    </ListHeader>
  );
}

type ListProps = { catches: readonly Catch[]; hasLinks: boolean; emptyState: ReactElement };

function CatchList({ catches, hasLinks, emptyState }: ListProps) {
  const today = useToday();
  const [pageCount, setPageCount] = useState(1);
  const rows = listLogPages(catches, pageCount);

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
      ListHeaderComponent={hasLinks ? CatchLinks : undefined}
      ListEmptyComponent={emptyState}
    />
  );
}

export function CatchLogScreen() {
  const { matches, filter, appliedFilter, setFilter, countText, hasCatches } = useFilteredCatches();
  const toolbar = (
    <>
      <SearchField
        label="Search catches"
        placeholder="Species, bait, spot or notes"
        value={filter.query ?? ''}
        onChange={(query) => setFilter({ ...filter, query })}
      />
      <CatchFilterBar filter={filter} onChange={setFilter} />
    </>
  );
  return (
    <Sheet
      title="Catch Log"
      subtitle={hasCatches ? countText : undefined}
      left={hasCatches && <IconButton icon="plus" label="Add Catch" onPress={openNewCatch} />}
      toolbar={hasCatches && toolbar}
    >
      <CatchList
        // A new filter starts at the top of the list.
        key={JSON.stringify(appliedFilter)}
        catches={matches}
        hasLinks={!Object.values(appliedFilter).some(Boolean)}
        emptyState={
          hasCatches ? <NoMatchingCatches onClearFilters={() => setFilter({})} /> : <NoCatches />
        }
      />
    </Sheet>
  );
}
