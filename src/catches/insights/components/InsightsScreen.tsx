import { useMemo } from 'react';
import type { Catch } from '@domain/records/collections';
import { useRecords } from '@/store/useRecords';
import { useUnits } from '@/ui/hooks/useUnits';
import { CatchSummarySheet } from '../../components/CatchSummarySheet';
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
  return <CatchSummarySheet title="What Works" Summary={Insights} />;
}
