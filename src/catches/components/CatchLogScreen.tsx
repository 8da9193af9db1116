import type { ListRenderItemInfo } from '@shopify/flash-list';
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
import { findDayAtIndex, formatCatchCount } from '../catchLog';
import { openNewCatch } from '../catchRoutes';
import { useFilteredCatches } from '../hooks/useFilteredCatches';
import { CatchFilterBar } from './CatchFilterBar';
import { CatchRow } from './CatchRow';
import { NoCatches } from './NoCatches';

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

export function CatchLogScreen() {
  const { clock } = useServices();
  const today = getLocalDate(useNow(), clock.getTimeZone());
  const { matches, filter, setFilter, countText, hasCatches } = useFilteredCatches();

  function renderCatch({ item, index }: ListRenderItemInfo<Catch>) {
    const day = findDayAtIndex(matches, index);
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
    <Sheet
      title="Catch Log"
      subtitle={hasCatches ? countText : undefined}
      left={hasCatches && <IconButton icon="plus" label="Add Catch" onPress={openNewCatch} />}
      toolbar={hasCatches && <CatchFilterBar filter={filter} onChange={setFilter} />}
    >
      <RecordList
        // A new filter starts at the top of the list.
        key={JSON.stringify(filter)}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={renderCatch}
        ListEmptyComponent={
          hasCatches ? <NoMatches onClearFilters={() => setFilter({})} /> : NoCatches
        }
      />
    </Sheet>
  );
}
