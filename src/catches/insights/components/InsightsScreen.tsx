import { useMemo } from 'react';
import type { Catch } from '@domain/records/collections';
import { useRecords } from '@/store/useRecords';
import { useUnits } from '@/ui/hooks/useUnits';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { CatchFilterBar } from '../../components/CatchFilterBar';
import { NoCatches, NoMatchingCatches } from '../../components/NoCatches';
import { useFilteredCatches } from '../../hooks/useFilteredCatches';
import { indexCatchConditions } from '../../snapshots/snapshotLookup';
import { calculateInsights } from '../calculateInsights';
import { InsightChart } from './InsightChart';
import { PatternSummary } from './PatternSummary';

function Insights({ catches }: { catches: readonly Catch[] }) {
  const { units } = useUnits();
  const snapshots = useRecords('catchConditions');
  const insights = useMemo(
    () => calculateInsights(catches, indexCatchConditions(catches, snapshots), units),
    [catches, snapshots, units],
  );
  return (
    <>
      <PatternSummary insights={insights} />
      {insights.map((insight) => (
        <InsightChart key={insight.title} insight={insight} totalCatchCount={catches.length} />
      ))}
    </>
  );
}

export function InsightsScreen() {
  const { matches, filter, setFilter, countText, hasCatches } = useFilteredCatches();

  function renderContent() {
    if (!hasCatches) return <NoCatches />;
    if (matches.length > 0) return <Insights catches={matches} />;
    return <NoMatchingCatches onClearFilters={() => setFilter({})} />;
  }

  return (
    <Sheet
      title="What Works"
      subtitle={hasCatches ? countText : undefined}
      toolbar={hasCatches && <CatchFilterBar filter={filter} onChange={setFilter} />}
    >
      <ScrollBody>{renderContent()}</ScrollBody>
    </Sheet>
  );
}
