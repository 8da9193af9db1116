import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatDate } from '@domain/time/timeText';
import { sortNewestFirst } from '@/catches/catchOrder';
import { formatCatchSize } from '@/catches/catchText';
import { getCatchDate } from '@/catches/catchTimes';
import { CatchFilterBar } from '@/catches/components/CatchFilterBar';
import { NoMatchingCatches } from '@/catches/components/NoCatches';
import { useFilteredCatches } from '@/catches/hooks/useFilteredCatches';
import { useUnits } from '@/ui/hooks/useUnits';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { ModalSheet } from '@/ui/Sheet';

type Props = { onSelect(catchRecord: Catch): void; onClose(): void };

export function CatchPicker({ onSelect, onClose }: Props) {
  const { units } = useUnits();
  const { matches, filter, setFilter, countText } = useFilteredCatches();
  const rows = sortNewestFirst(matches);
  return (
    <ModalSheet
      title="Copy from Catch"
      subtitle={countText}
      toolbar={<CatchFilterBar filter={filter} onChange={setFilter} />}
      onClose={onClose}
    >
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row
            icon="fish"
            iconColor="catches"
            title={item.species}
            subtitle={joinText(
              [joinText([item.bait, item.technique]), formatDate(getCatchDate(item))],
              '\n',
            )}
            value={formatCatchSize(item, units, '\n')}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={<NoMatchingCatches onClearFilters={() => setFilter({})} />}
      />
    </ModalSheet>
  );
}
