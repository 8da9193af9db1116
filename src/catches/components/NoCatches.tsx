import { NoRecords } from '@/ui/List';
import { EmptyState } from '@/ui/States';
import { openNewCatch } from '../catchRoutes';

export function NoCatches() {
  return (
    <NoRecords
      collection="catches"
      icon="fish"
      color="catches"
      title="No catches yet"
      message="Add one here, or tap the fish on the map when you land one. Both work offline."
      action={{ label: 'Add Catch', onPress: openNewCatch }}
    />
  );
}

export function NoMatchingCatches({ onClearFilters }: { onClearFilters(): void }) {
  return (
    <EmptyState
      icon="filter-variant"
      title="No matching catches"
      message="No catch fits this search and these filters."
      action={{ label: 'Clear Filters', onPress: onClearFilters }}
    />
  );
}
