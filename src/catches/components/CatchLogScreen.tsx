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
import {
  CatchFilterBar,
  NoCatches,
  useFilteredCatches,
  type FilteredCatches,
} from './CatchFilters';
import { CatchRow } from './CatchRow';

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

type ListProps = FilteredCatches & { emptyState: ReactElement };

function CatchList({ catches, filter, emptyState }: ListProps) {
  const today = useToday();
  const [pageCount, setPageCount] = useState(1);
  const rows = listLogPages(catches, pageCount);
  const isFiltered = Object.values(filter).some(Boolean);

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
      scrollResetKey={JSON.stringify(filter)}
      keyExtractor={({ id }) => id}
      renderItem={renderCatch}
      onEndReached={() => rows.length < catches.length && setPageCount(pageCount + 1)}
      ListHeaderComponent={isFiltered ? undefined : CatchLinks}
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
        catches={matches}
        filter={appliedFilter}
        emptyState={<NoCatches hasCatches={hasCatches} onClear={() => setFilter({})} />}
      />
    </Sheet>
  );
}
