import type { ComponentType } from 'react';
import type { Catch } from '@domain/records/collections';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import type { CatchFilter } from '../catchLog';
import { useFilteredCatches } from '../hooks/useFilteredCatches';
import { CatchFilterBar } from './CatchFilterBar';
import { NoCatches, NoMatchingCatches } from './NoCatches';

type Props = {
  title: string;
  /** Receives at least one catch. */
  Summary: ComponentType<{ catches: readonly Catch[] }>;
  createInitialFilter?(catches: readonly Catch[]): CatchFilter;
};

/** A screen that summarizes the catches that match its filters. */
export function CatchSummarySheet({ title, Summary, createInitialFilter }: Props) {
  const { matches, filter, setFilter, countText, hasCatches } =
    useFilteredCatches(createInitialFilter);

  function renderContent() {
    if (!hasCatches) return <NoCatches />;
    if (matches.length > 0) return <Summary catches={matches} />;
    return <NoMatchingCatches onClearFilters={() => setFilter({})} />;
  }

  return (
    <Sheet
      title={title}
      subtitle={hasCatches ? countText : undefined}
      toolbar={hasCatches && <CatchFilterBar filter={filter} onChange={setFilter} />}
    >
      <ScrollBody>{renderContent()}</ScrollBody>
    </Sheet>
  );
}
