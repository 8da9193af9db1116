import type { Catch } from '@domain/records/collections';
import { formatDate } from '@domain/time/timeText';
import { sortNewestFirst } from '@/catches/catchOrder';
import { describeSize } from '@/catches/catchText';
import { getCatchDate } from '@/catches/catchTimes';
import { CatchFilterBar } from '@/catches/components/CatchFilterBar';
import { useFilteredCatches } from '@/catches/hooks/useFilteredCatches';
import { joinText } from '@/conditions/calculations/conditionsText';
import { useUnits } from '@/ui/hooks/useUnits';
import { List } from '@/ui/List';
import { ModalSheet } from '@/ui/ModalSheet';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/States';

type Props = { onSelect(catchRecord: Catch): void; onClose(): void };

export function CatchPicker({ onSelect, onClose }: Props) {
  const { units } = useUnits();
  const { matches, filter, setFilter, countText } = useFilteredCatches();
  return (
    <ModalSheet
      title="Copy from Catch"
      subtitle={countText}
      toolbar={<CatchFilterBar filter={filter} onChange={setFilter} />}
      onClose={onClose}
    >
      <List
        data={sortNewestFirst(matches)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row
            icon="fish"
            iconColor="catches"
            title={item.species}
            subtitle={joinText([formatDate(getCatchDate(item)), item.bait, item.technique])}
            value={describeSize(item, units, '\n')}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="filter-variant"
            title="No matching catches"
            message="Remove a filter."
          />
        }
      />
    </ModalSheet>
  );
}
